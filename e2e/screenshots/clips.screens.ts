import { uploadRun } from '../support/activities';
import { createAthlete, signInAthlete } from '../support/api';
import { API_URL } from '../support/environment';
import { EXPORT_TIMEOUT_MS, openClipCreator } from '../support/clips';
import { expect, findText, pressControl, test } from '../support/fixtures';
import { captureScreen } from './captureScreen';

/** Far from every demo route. */
const REMOTE_ORIGIN = { lat: 41.15, lon: -8.61 };

test.describe.configure({ timeout: 2 * EXPORT_TIMEOUT_MS });

test('creating a clip', async ({ openApp }) => {
  const page = await openApp(await signInAthlete('maya@outdo.test'), '/activities');
  await page
    .getByRole('button', { name: /River loop/ })
    .first()
    .click();
  await openClipCreator(page);
  await captureScreen(page, 'clips/map');
  await pressControl(page, 'Photo', 'tab');
  await captureScreen(page, 'clips/photo');
  await pressControl(page, 'Route privacy');
  await captureScreen(page, 'clips/privacy');
  await pressControl(page, 'Close');
  await pressControl(page, 'Video', 'tab');
  await pressControl(page, 'Satellite', 'tab');
  await captureScreen(page, 'clips/satellite');

  await page.evaluate(() => (window.outdoGateways.gallery.isAllowed = false));
  await pressControl(page, 'Save');
  await expect(findText(page, /^[1-9]\d%$/)).toBeVisible({ timeout: EXPORT_TIMEOUT_MS });
  await captureScreen(page, 'clips/exporting');
  await expect(findText(page, 'Open Settings')).toBeVisible({ timeout: EXPORT_TIMEOUT_MS });
  await captureScreen(page, 'clips/gallery-denied');
  await pressControl(page, 'Open Settings');
  await page.evaluate(() => (window.outdoGateways.gallery.isAllowed = true));
  await pressControl(page, 'Save');
  await captureScreen(page, 'clips/saved');
});

test('clip problems', async ({ openApp }) => {
  const athlete = await createAthlete('Vera Pinto');
  const { id } = await uploadRun(athlete, {
    origin: REMOTE_ORIGIN,
    title: '<b>Harbour</b> "tempo" to the lighthouse and back',
    waypoints: [
      [0, 0],
      [900, 300],
      [1300, 1200],
      [2200, 1500],
      [2500, 700],
    ],
  });
  const page = await openApp(athlete, `/activities/${id}`);
  await page.evaluate(() => (window.outdoGateways.clipDevice.hasTiles = false));
  await openClipCreator(page);
  await captureScreen(page, 'clips/no-map');

  await pressControl(page, 'Save');
  await page.evaluate(() => {
    window.outdoGateways.clipDevice.hasEncoder = false;
    window.outdoGateways.clipDevice.event$.next({ type: 'crashed' });
  });
  await captureScreen(page, 'clips/interrupted');
  await pressControl(page, 'Close');
  await captureScreen(page, 'clips/crashed');
  await pressControl(page, 'Save');
  await expect(findText(page, 'Make a photo')).toBeVisible();
  await captureScreen(page, 'clips/no-encoder');
});

test('a route that is loading, unavailable or hidden', async ({ openApp }) => {
  const athlete = await createAthlete('Nuno Braga');
  const { id } = await uploadRun(athlete, { origin: REMOTE_ORIGIN, distanceM: 300 });
  const page = await openApp(athlete, `/activities/${id}`);
  const trackUrl = `${API_URL}/activities/${id}/track`;
  let releaseRequests = (): void => undefined;
  const release = new Promise<void>((resolve) => (releaseRequests = resolve));
  await page.route(trackUrl, (route) => release.then(() => route.abort()));
  await pressControl(page, 'Create 3D clip');
  await captureScreen(page, 'clips/loading', { isLoading: true });

  releaseRequests();
  await expect(findText(page, "Can't connect")).toBeVisible();
  await captureScreen(page, 'clips/error');
  await page.unroute(trackUrl);
  await pressControl(page, 'Retry');
  await expect(findText(page, 'Route hidden')).toBeVisible();
  await captureScreen(page, 'clips/route-hidden');
});
