import { uploadRun } from '../support/activities';
import { CITY_IDS, createAthlete, signInAthlete } from '../support/api';
import { API_URL } from '../support/environment';
import { expect, fillField, findText, openLink, pressControl, scrollToText, test } from '../support/fixtures';
import { captureScreen } from './captureScreen';

/** Far from every demo route. */
const REMOTE_ORIGIN = { lat: 41.15, lon: -8.61 };

test('own activities', async ({ openApp }) => {
  const page = await openApp(await signInAthlete('maya@outdo.test'), '/activities');
  await expect(findText(page, 'River loop')).toBeVisible();
  await captureScreen(page, 'activities/list');

  await page
    .getByRole('button', { name: /River loop/ })
    .first()
    .click();
  await expect(findText(page, 'Routes on the way')).toBeVisible();
  await captureScreen(page, 'activities/detail');
  await scrollToText(page, 'Splits');
  await page.getByRole('img', { name: /Pace chart/ }).hover();
  await page.mouse.down();
  await captureScreen(page, 'activities/detail-scrubbing');
  await page.mouse.up();
  await scrollToText(page, 'Notes');
  await captureScreen(page, 'activities/detail-end');

  await pressControl(page, 'Share');
  await captureScreen(page, 'activities/share');
  await pressControl(page, 'Close');
  await pressControl(page, 'More');
  await captureScreen(page, 'activities/menu');
  await pressControl(page, /Delete/);
  await captureScreen(page, 'activities/delete');
  await pressControl(page, 'Keep it');
  await pressControl(page, 'More');
  await pressControl(page, /Edit/);
  await captureScreen(page, 'activities/edit');
});

test("another athlete's activities", async ({ openApp }) => {
  const maya = await signInAthlete('maya@outdo.test');
  const rui = await signInAthlete('rui@outdo.test');
  const { items } = await maya.api.get('/users/{id}/activities', {
    path: { id: rui.id },
    query: { sport: 'ride' },
  });
  const page = await openApp(maya, `/activities/${items[0]?.id}`);
  await expect(findText(page, 'Splits')).toBeVisible();
  await captureScreen(page, 'activities/other-athlete');

  const athlete = await createAthlete('Kai Moreno', { cityId: CITY_IDS.reykjavik });
  const shortRun = await uploadRun(athlete, {
    origin: REMOTE_ORIGIN,
    distanceM: 350,
    title: 'Around the block',
  });
  await openLink(page, `/activities/${shortRun.id}`);
  await expect(findText(page, 'Route hidden')).toBeVisible();
  await captureScreen(page, 'activities/route-hidden');

  await athlete.api.delete('/activities/{id}', { path: { id: shortRun.id } });
  await page.goto(`/activities/${shortRun.id}`);
  await expect(findText(page, 'Not available')).toBeVisible({ timeout: 45_000 });
  await captureScreen(page, 'activities/not-available');
});

test('empty, loading and excluded activities', async ({ openApp }) => {
  const athlete = await createAthlete('Kai Moreno', { cityId: CITY_IDS.reykjavik });
  const page = await openApp(athlete, '/activities');
  await expect(findText(page, 'No activities yet')).toBeVisible();
  await captureScreen(page, 'activities/list-empty');
  await openLink(page, '/discover/routes');
  await expect(findText(page, 'No routes here yet')).toBeVisible();
  await captureScreen(page, 'routes/list-empty');

  const run = await uploadRun(athlete, {
    origin: REMOTE_ORIGIN,
    durationS: 600,
    title: 'Forgot to stop my watch on the bus home',
  });
  await page.route(`${API_URL}/activities/${run.id}`, () => undefined);
  await openLink(page, `/activities/${run.id}`);
  await captureScreen(page, 'activities/detail-loading', { isLoading: true });
  await page.unrouteAll();
  await page.goto(`/activities/${run.id}`);
  await expect(findText(page, /too fast for a run/)).toBeVisible();
  await captureScreen(page, 'activities/too-fast');

  const segment = await athlete.api.post('/segments', {
    body: { activityId: run.id, name: 'Bus lane', startDistanceM: 1000, endDistanceM: 2000 },
  });
  await openLink(page, `/segments/${segment.id}`);
  await scrollToText(page, 'No times yet');
  await captureScreen(page, 'routes/detail-empty');
});

test('routes', async ({ openApp }) => {
  const page = await openApp(await signInAthlete('maya@outdo.test'), '/discover/routes');
  await expect(findText(page, 'Avenida climb')).toBeVisible();
  await captureScreen(page, 'routes/list');
  await pressControl(page, 'Map');
  await pressControl(page, 'Avenida climb');
  await captureScreen(page, 'routes/map');

  await pressControl(page, /Avenida climb.*athletes/);
  await expect(findText(page, 'Leaderboard')).toBeVisible();
  await captureScreen(page, 'routes/detail');
  await scrollToText(page, 'Leaderboard', 'start');
  await captureScreen(page, 'routes/leaderboard');
  await pressControl(page, /Your best is/);
  await expect(findText(page, 'Progress')).toBeVisible();
  await captureScreen(page, 'routes/own-times');

  await openLink(page, '/discover/routes');
  await pressControl(page, 'List');
  await pressControl(page, 'Create a route');
  await captureScreen(page, 'routes/pick-activity');
  await page
    .getByRole('button', { name: /River loop/ })
    .first()
    .click();
  await fillField(page, 'Name', 'Down to the docks');
  await captureScreen(page, 'routes/create');
  await pressControl(page, 'Move start back');
  await expect(findText(page, 'Show where you started')).toBeVisible();
  await captureScreen(page, 'routes/create-hidden-part');
});
