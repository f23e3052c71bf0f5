import { uploadRun } from '../support/activities';
import { createAthlete, signInAthlete } from '../support/api';
import { API_URL } from '../support/environment';
import { expect, findText, openLink, pressControl, scrollToText, test } from '../support/fixtures';
import { captureScreen } from './captureScreen';

test('own profile', async ({ openApp }) => {
  const page = await openApp(await signInAthlete('maya@outdo.test'), '/profile');
  await expect(findText(page, /^(This|Last) week$/)).toBeVisible();
  await captureScreen(page, 'profile/own');
  await scrollToText(page, 'My bookings', 'start');
  await captureScreen(page, 'profile/personal-bests');

  await pressControl(page, 'Sport: Run');
  await pressControl(page.getByRole('dialog'), 'Tennis');
  await pressControl(page, 'Months', 'checkbox');
  await scrollToText(page, /^(This|Last) month$/, 'start');
  await captureScreen(page, 'profile/match-record');

  for (const tabName of ['Activities', 'Results', 'Posts']) {
    await pressControl(page, tabName, 'tab');
    await captureScreen(page, `profile/${tabName.toLowerCase()}`);
  }
  await pressControl(page, 'Edit profile');
  await captureScreen(page, 'profile/edit');
  await pressControl(page, 'Add or remove sports');
  await captureScreen(page, 'profile/edit-sports');
});

test('badges', async ({ openApp }) => {
  const maya = await signInAthlete('maya@outdo.test');
  const page = await openApp(maya, `/athletes/${maya.id}/badges`);
  await expect(findText(page, 'Next up')).toBeVisible();
  await captureScreen(page, 'badges/list');
  await pressControl(page, '10 km, unlocked');
  await captureScreen(page, 'badges/unlocked');
  await pressControl(page, 'Close');
  await pressControl(page, /^Four digits, locked/);
  await captureScreen(page, 'badges/locked');
  await pressControl(page, 'Close');
  await scrollToText(page, 'Global achievements', 'start');
  await captureScreen(page, 'badges/coming-later');
});

test("another athlete's profile", async ({ openApp }) => {
  const rui = await signInAthlete('rui@outdo.test');
  const page = await openApp(await signInAthlete('maya@outdo.test'), `/athletes/${rui.id}`);
  await expect(findText(page, /^(This|Last) week$/)).toBeVisible();
  await captureScreen(page, 'profile/athlete');
  await pressControl(page, 'More options');
  await captureScreen(page, 'profile/athlete-menu');
  await pressControl(page, 'Close');

  const hiddenAthlete = await createAthlete('Maximiliana Wolfeschlegelstein de Albuquerque Sá', {
    defaultVisibility: 'followers',
    sports: [
      { sport: 'ride', level: 'advanced' },
      { sport: 'swimming', level: 'beginner' },
    ],
  });
  await openLink(page, `/athletes/${hiddenAthlete.id}`);
  await expect(findText(page, "These records aren't public")).toBeVisible();
  await captureScreen(page, 'profile/athlete-hidden');
});

test('a new profile and its first badge', async ({ openApp }) => {
  const [athlete, follower] = [
    await createAthlete('Nora Quint', { defaultVisibility: 'followers' }),
    await createAthlete('Otto Lang'),
  ];
  await follower.api.put('/users/{id}/follow', { path: { id: athlete.id } });
  const page = await openApp(athlete, '/profile');
  await expect(findText(page, 'Your progress starts here')).toBeVisible();
  await captureScreen(page, 'profile/own-empty');
  await pressControl(page, 'Results', 'tab');
  await captureScreen(page, 'profile/results-empty');

  await pressControl(page, 'Progress', 'tab');
  await uploadRun(athlete, { distanceM: 10_500 });
  await expect(page.getByRole('status', { name: '3 badges unlocked' })).toBeVisible();
  await captureScreen(page, 'badges/celebration');
});

test('a profile while loading and when it is not available', async ({ openApp }) => {
  const [athlete, blocker] = [await createAthlete('Nora Quint'), await createAthlete('Otto Lang')];
  await blocker.api.put('/users/{id}/block', { path: { id: athlete.id } });
  const page = await openApp(athlete, `/athletes/${blocker.id}`);
  await expect(findText(page, 'Not available')).toBeVisible();
  await captureScreen(page, 'profile/athlete-unavailable');

  await page.route(`${API_URL}/users/${athlete.id}`, () => undefined);
  await openLink(page, '/profile');
  await captureScreen(page, 'profile/loading', { isLoading: true });
});
