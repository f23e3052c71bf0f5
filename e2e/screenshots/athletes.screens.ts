import type { Route } from '@playwright/test';
import { CITY_IDS, createAthlete, signInAthlete } from '../support/api';
import { API_URL } from '../support/environment';
import { expect, fillField, findText, openLink, pressControl, test } from '../support/fixtures';
import { captureScreen } from './captureScreen';

test('athlete search and inbox', async ({ openApp }) => {
  const maya = await signInAthlete('maya@outdo.test');
  const page = await openApp(maya, '/discover');
  await expect(findText(page, 'Ana Reis')).toBeVisible();
  await captureScreen(page, 'athletes/discover');
  await pressControl(page, 'Lisbon');
  await captureScreen(page, 'athletes/discover-city');
  await pressControl(page, 'Close');
  await fillField(page, 'Search athletes', 'xyz');
  await expect(findText(page, 'Nobody found')).toBeVisible();
  await captureScreen(page, 'athletes/discover-empty');

  await pressControl(page, /^Notifications/);
  await captureScreen(page, 'athletes/notifications');
  await openLink(page, `/athletes/${maya.id}/followers`);
  await expect(page.getByRole('tab', { name: 'Followers' })).toBeVisible();
  await captureScreen(page, 'athletes/followers');
});

test('list states', async ({ openApp }) => {
  const page = await openApp(await createAthlete('Nora Quint', { cityId: CITY_IDS.berlin }));
  const heldRoute = new Promise<Route>((resolve) => void page.route(`${API_URL}/notifications`, resolve));
  await pressControl(page, 'Notifications');
  await captureScreen(page, 'athletes/notifications-loading', { isLoading: true });
  await page.route(`${API_URL}/notifications`, (route) => route.abort());
  await (await heldRoute).abort();
  await expect(findText(page, "Can't connect")).toBeVisible({ timeout: 30_000 });
  await captureScreen(page, 'athletes/notifications-error');
  await page.unrouteAll();
  await pressControl(page, 'Retry');
  await expect(findText(page, 'All quiet')).toBeVisible();
  await captureScreen(page, 'athletes/notifications-empty');
});

test('settings', async ({ openApp }) => {
  const profile = { cityId: CITY_IDS.berlin };
  const athlete = await createAthlete('Nils Brandt', { ...profile, defaultVisibility: 'followers' });
  for (const name of ['Maximiliane Alexandra von Hohenzollern-Sigmaringen', '山田 太郎', 'فاطمة الزهراء']) {
    await (await createAthlete(name, profile)).api.put('/users/{id}/follow', { path: { id: athlete.id } });
  }
  await athlete.api.put('/users/{id}/block', { path: { id: (await createAthlete('Max Grob', profile)).id } });
  const page = await openApp(athlete, '/settings');
  await expect(findText(page, 'Default visibility')).toBeVisible();
  await captureScreen(page, 'settings/overview');

  await pressControl(page, /^Default visibility/);
  await captureScreen(page, 'settings/visibility');
  await pressControl(page, 'Close');
  for (const title of [
    'Follow requests',
    'Blocked athletes',
    'Change password',
    'Data credits',
    'Delete account',
  ]) {
    await pressControl(page, title);
    await captureScreen(page, `settings/${title.toLowerCase().replace(' ', '-')}`);
    await pressControl(page, 'Back');
  }
  await pressControl(page, 'Sign out');
  await captureScreen(page, 'settings/sign-out');
});
