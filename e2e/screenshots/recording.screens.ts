import { DateTime } from 'luxon';
import { createAthlete, signInAthlete } from '../support/api';
import { API_URL } from '../support/environment';
import { expect, fillField, findText, openLink, pressControl, test } from '../support/fixtures';
import {
  advanceReplay,
  holdToFinish,
  setLocationAccess,
  startCountdown,
  startRecording,
} from '../support/recording';
import { captureScreen } from './captureScreen';

const ROUTE = { distanceM: 6400, durationS: 1920 };

test('location that cannot record', async ({ openApp }) => {
  const page = await openApp(await createAthlete('Ana Reis'));
  const states = [
    ['denied', 'denied', 'Outdo needs your location'],
    ['approximate', 'approximate', 'Outdo needs your precise location'],
    ['servicesOff', 'switched-off', "Your phone's location is off"],
  ] as const;
  for (const [access, name, title] of states) {
    await setLocationAccess(page, access);
    await pressControl(page, 'Record', 'tab');
    await expect(findText(page, title)).toBeVisible();
    await captureScreen(page, `recording/location-${name}`);
    await pressControl(page, 'Close');
  }
});

test('the recorder before the start', async ({ openApp }) => {
  const page = await openApp(await signInAthlete('maya@outdo.test'), '/record');
  await expect(findText(page, 'GPS good')).toBeVisible();
  await captureScreen(page, 'recording/ready');
  await pressControl(page, 'Close');

  await startCountdown(page, ROUTE);
  await captureScreen(page, 'recording/countdown');
  await advanceReplay(page, 15);
  await holdToFinish(page);
  await captureScreen(page, 'recording/discard');
});

test('a run in progress', async ({ openApp }) => {
  const page = await openApp(await signInAthlete('maya@outdo.test'));
  await startRecording(page, ROUTE);
  await advanceReplay(page, 1500);
  await captureScreen(page, 'recording/live');
  await advanceReplay(page, 20, 'noSignal');
  await captureScreen(page, 'recording/no-signal');
  await advanceReplay(page, 10, 'standing');
  await captureScreen(page, 'recording/auto-paused');
  await advanceReplay(page, 20);
  await pressControl(page, 'Minimise');
  await captureScreen(page, 'recording/minimised');
  await pressControl(page, /Back to your run/);
  await pressControl(page, 'Pause');
  await captureScreen(page, 'recording/paused');

  await page.reload();
  await expect(findText(page, /your run is safe/)).toBeVisible();
  await captureScreen(page, 'recording/recovered');
  await pressControl(page, 'Save');
  await fillField(page, 'Title', 'Avenida loop');
  await captureScreen(page, 'recording/summary');
});

test('a long ride in progress', async ({ openApp }) => {
  const page = await openApp(await createAthlete('Ana Reis'));
  await startRecording(page, { distanceM: 300_000, durationS: 40_000 }, 'ride');
  await advanceReplay(page, 36_000);
  await captureScreen(page, 'recording/long-ride');
});

test('a run that counts in a challenge', async ({ openApp }) => {
  const athlete = await createAthlete('Ana Reis');
  const today = DateTime.now().setZone('Europe/Lisbon');
  const [startDate, endDate] = [today.toFormat('yyyy-MM-dd'), today.plus({ days: 6 }).toFormat('yyyy-MM-dd')];
  await athlete.api.post('/challenges', {
    body: {
      title: '20K week',
      sport: 'run',
      type: 'distanceTotal',
      targetValue: 20_000,
      startDate,
      endDate,
      access: 'invite',
    },
  });
  const page = await openApp(athlete);
  await startRecording(page, ROUTE);
  await advanceReplay(page, 1752);
  await expect(page.getByRole('progressbar', { name: 'Progress in 20K week' })).toBeVisible();
  await captureScreen(page, 'recording/live-challenge');
  await advanceReplay(page, ROUTE.durationS);
  await holdToFinish(page);
  await pressControl(page, 'Save run');
  const badgeCard = page.getByText(/badges unlocked/i);
  await badgeCard.waitFor();
  await badgeCard.waitFor({ state: 'hidden' });
  await captureScreen(page, 'recording/saved');
});

test('a run that has not synced', async ({ openApp }) => {
  const page = await openApp(await createAthlete('Ana Reis'));
  await startRecording(page, ROUTE);
  await advanceReplay(page, ROUTE.durationS);
  await holdToFinish(page);
  await page.context().setOffline(true);
  await pressControl(page, 'Save run');
  await expect(findText(page, 'Run saved')).toBeVisible();
  await captureScreen(page, 'recording/saved-offline');
  await pressControl(page, /^View run/);
  await captureScreen(page, 'recording/pending-activity');

  await page.route(`${API_URL}/activities`, (route) =>
    route.fulfill({
      status: 400,
      json: { code: 'points_in_future', message: 'points.0.t is in the future' },
    }),
  );
  await page.context().setOffline(false);
  await expect(findText(page, "Couldn't sync")).toBeVisible();
  await captureScreen(page, 'recording/pending-activity-refused');
  await openLink(page, '/record');
  await captureScreen(page, 'recording/ready-with-unsent');
});
