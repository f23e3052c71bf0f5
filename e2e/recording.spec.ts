import type { Page } from '@playwright/test';
import { createAthlete, type TestAthlete } from './support/api';
import { API_URL } from './support/environment';
import { expect, findText, openLink, pressControl, test } from './support/fixtures';
import {
  advanceReplay,
  holdToFinish,
  recordRun,
  setLocationAccess,
  startRecording,
} from './support/recording';

const ROUTE = { distanceM: 1200, durationS: 360 };

async function listDistances(athlete: TestAthlete): Promise<number[]> {
  const { items } = await athlete.api.get('/users/{id}/activities', { path: { id: athlete.id } });
  return items.map(({ distanceM }) => Math.round(distanceM / 10) * 10);
}

async function finishRoute(page: Page): Promise<void> {
  await advanceReplay(page, ROUTE.durationS);
  await holdToFinish(page);
}

test('acceptance 2: with location denied, Record explains why and starts no timer', async ({ openApp }) => {
  const page = await openApp(await createAthlete('Ana Reis'));
  await setLocationAccess(page, 'denied');

  await pressControl(page, 'Record', 'tab');

  await expect(findText(page, 'Outdo needs your location')).toBeVisible();
  await expect(page.getByTestId('live-metrics')).toHaveCount(0);
  await expect(page.getByRole('button', { name: 'Start run' })).toHaveCount(0);
  await pressControl(page, 'Open settings');
  expect(await page.evaluate(() => window.outdoGateways.links.openedUrls)).toEqual(['app-settings:']);
});

test('acceptance 3: a 1.2 km run in 6 minutes shows 1.20 km at 5:00 /km', async ({ openApp }) => {
  const page = await openApp(await createAthlete('Ana Reis'));

  await startRecording(page, ROUTE);
  await finishRoute(page);

  await expect(page.getByRole('heading', { name: 'Your run' })).toBeVisible();
  await expect(findText(page, '1.20 km')).toBeVisible();
  await expect(findText(page, '5:00 /km')).toBeVisible();
});

test('acceptance 4: a run finished offline waits to sync, and syncs on reconnection', async ({ openApp }) => {
  const athlete = await createAthlete('Ana Reis');
  const page = await openApp(athlete);
  await startRecording(page, ROUTE);
  await page.context().setOffline(true);
  await finishRoute(page);

  await pressControl(page, 'Save run');
  await expect(findText(page, /^Waiting to sync$/)).toBeVisible();
  await expect(findText(page, "You're offline · 1 run waiting to sync")).toBeVisible();
  await page.context().setOffline(false);

  await expect(findText(page, /^Synced$/)).toBeVisible({ timeout: 30_000 });
  expect(await listDistances(athlete)).toEqual([1200]);
});

test('a reload in mid-recording loses no distance', async ({ openApp }) => {
  const athlete = await createAthlete('Ana Reis');
  const page = await openApp(athlete);
  await startRecording(page, ROUTE);
  await advanceReplay(page, 180);

  await page.reload();
  await expect(findText(page, '0.60 km')).toBeVisible();
  await pressControl(page, 'Resume');
  await expect(page.getByRole('button', { name: 'Pause' })).toBeVisible();
  await finishRoute(page);
  await pressControl(page, 'Save run');

  await expect.poll(() => listDistances(athlete)).toEqual([1200]);
});

test('a connection cut after the server stored the upload doubles nothing', async ({ openApp }) => {
  const athlete = await createAthlete('Ana Reis');
  const page = await openApp(athlete);
  const statuses: number[] = [];
  await page.route(`${API_URL}/activities`, async (route) => {
    const response = await route.fetch();
    statuses.push(response.status());
    await (statuses.length === 1 ? route.abort('connectionreset') : route.fulfill({ response }));
  });

  await recordRun(page, ROUTE);

  expect(statuses).toEqual([201, 200]);
  expect(await listDistances(athlete)).toEqual([1200]);
});

test('an unsent run opens after a reload, without the server', async ({ openApp }) => {
  const page = await openApp(await createAthlete('Ana Reis'));
  await startRecording(page, ROUTE);
  await page.route(`${API_URL}/**`, (route) => route.abort());
  await finishRoute(page);
  await pressControl(page, 'Save run');
  await expect(findText(page, 'Run saved')).toBeVisible();

  await page.reload();
  await openLink(page, '/record');
  await pressControl(page, /1\.20 km/);

  await expect(findText(page, 'Splits')).toBeVisible();
});

test('a minimised run keeps recording while the athlete uses other tabs', async ({ openApp }) => {
  const page = await openApp(await createAthlete('Ana Reis'));
  await startRecording(page, ROUTE);

  await pressControl(page, 'Minimise');
  await pressControl(page, 'Compete', 'tab');
  await advanceReplay(page, 90);

  await expect(page.getByRole('button', { name: /Back to your run/ })).toContainText('0.30 km');
});
