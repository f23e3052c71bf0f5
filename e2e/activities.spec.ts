import type { Page } from '@playwright/test';
import { uploadRun } from './support/activities';
import { createAthlete, type TestAthlete } from './support/api';
import { expect, fillField, findText, openLink, pressControl, test } from './support/fixtures';
import { recordRun } from './support/recording';

/** Cities that no other test uses, so that their routes and rankings hold only this file's data. */
const BERGEN = { cityId: 3161732, origin: { lat: 60.393, lon: 5.324 } };
const TALLINN = { cityId: 588409, origin: { lat: 59.437, lon: 24.753 } };

async function createSegment(creator: TestAthlete, origin: { lat: number; lon: number }) {
  const run = await uploadRun(creator, { origin, distanceM: 3000 });
  return creator.api.post('/segments', {
    body: { activityId: run.id, name: 'Harbour straight', startDistanceM: 1000, endDistanceM: 2000 },
  });
}

const findChart = (page: Page) => page.getByRole('img', { name: /Elevation chart/ });

test('acceptance 5: a public run appears on a segment leaderboard, and leaves it and the ranking when made private', async ({
  openApp,
}) => {
  const rui = await createAthlete('Rui Costa', { cityId: BERGEN.cityId });
  const ana = await createAthlete('Ana Reis', { cityId: BERGEN.cityId });
  const segment = await createSegment(rui, BERGEN.origin);
  const listRankedNames = async () => {
    const { items } = await rui.api.get('/rankings', { query: { sport: 'run', metric: 'distance' } });
    return items.map(({ user }) => user?.displayName);
  };
  const ruiPage = await openApp(rui, `/segments/${segment.id}`);
  await expect(findText(ruiPage, 'You hold the record')).toBeVisible();

  const run = await uploadRun(ana, { origin: BERGEN.origin, distanceM: 3000, durationS: 750 });
  await expect(findText(ruiPage, '0:50 behind Ana')).toBeVisible();
  expect(await listRankedNames()).toContain('Ana Reis');

  const anaPage = await openApp(ana, `/activities/${run.id}`);
  await expect(findText(anaPage, 'Harbour straight')).toBeVisible();
  await pressControl(anaPage, 'More');
  await pressControl(anaPage, /Edit/);
  await pressControl(anaPage, /Private/, 'radio');
  await pressControl(anaPage, 'Save changes');

  await expect(findText(anaPage, "Private, so it doesn't count")).toBeVisible();
  await expect(findText(ruiPage, 'You hold the record')).toBeVisible();
  await expect(ruiPage.getByText('Ana')).toHaveCount(0);
  expect(await listRankedNames()).toEqual(['Rui Costa']);
});

test("a trimmed run becomes a nearby route that finds another athlete's earlier run", async ({ openApp }) => {
  const rui = await createAthlete('Rui Costa', { cityId: TALLINN.cityId });
  const ana = await createAthlete('Ana Reis', { cityId: TALLINN.cityId });
  await uploadRun(ana, { origin: TALLINN.origin, distanceM: 3000, durationS: 750 });
  await uploadRun(rui, { origin: TALLINN.origin, distanceM: 3000 });
  const page = await openApp(rui, '/discover/routes');

  await pressControl(page, 'Create a route');
  await pressControl(page, /Morning run/);
  await fillField(page, 'Name', 'Old town dash');
  const slider = page.getByTestId('trim-slider');
  await slider.scrollIntoViewIfNeeded();
  const { x, y, width } = (await slider.boundingBox()) ?? { x: 0, y: 0, width: 0 };
  await page.mouse.move(x + 0.3 * width, y + 20);
  await page.mouse.down();
  await page.mouse.move(x, y + 20, { steps: 5 });
  await page.mouse.up();
  await pressControl(page, 'Keep it hidden');
  await expect(page.getByText('0.00 km', { exact: true })).toHaveCount(0);
  await pressControl(page, 'Create route');

  await expect(findText(page, /behind Ana/)).toBeVisible();
  const anaPage = await openApp(ana, '/discover/routes');
  await pressControl(anaPage, /Old town dash/);
  await expect(findText(anaPage, 'You hold the record')).toBeVisible();
});

test('scrubbing the chart of a 10-hour ride marks the position on the map', async ({ openApp }) => {
  const rui = await createAthlete('Rui Costa');
  const ride = await uploadRun(rui, { sport: 'ride', distanceM: 250_000, durationS: 36_000, intervalS: 1 });
  const page = await openApp(rui, `/activities/${ride.id}`);

  await findChart(page).hover();
  await page.mouse.down();

  await expect(findText(page, /m at 12\d\.\d km/)).toBeVisible();
  await expect(page.getByTestId('marker-cursor').first()).toBeVisible();
});

test('a recorded run is listed, and leaves the list when deleted', async ({ openApp }) => {
  const page = await openApp(await createAthlete('Ana Reis'));
  await recordRun(page, { distanceM: 1200, durationS: 360, title: 'Lunch loop' });
  await pressControl(page, 'Done');
  await openLink(page, '/activities');

  await pressControl(page, /Lunch loop.*5:00/);
  await expect(findChart(page)).toBeVisible();
  await pressControl(page, 'More');
  await pressControl(page, /Delete/);
  await expect(findText(page, 'Delete this run?')).toBeVisible();
  await pressControl(page, 'Delete');

  await expect(findText(page, 'No activities yet')).toBeVisible();
});
