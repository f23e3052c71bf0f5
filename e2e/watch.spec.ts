import { createAthlete, type TestAthlete } from './support/api';
import { expect, findText, openLink, pressControl, test } from './support/fixtures';
import { createMatch, submitResult } from './support/matches';
import {
  openWatchFace,
  recordWatchRun,
  scoreWatchMatch,
  setWatchInRange,
  waitForWatchContext,
  waitForWatchSync,
} from './support/watch';

async function listActivities(athlete: TestAthlete) {
  return (await athlete.api.get('/users/{id}/activities', { path: { id: athlete.id } })).items;
}

function expectOneActivity(athlete: TestAthlete): Promise<void> {
  return expect.poll(() => listActivities(athlete)).toHaveLength(1);
}

test('acceptance 12: a run recorded on the watch while the phone is away appears after reconnecting', async ({
  openApp,
}) => {
  const athlete = await createAthlete('Ana Reis');
  const page = await openApp(athlete);
  await waitForWatchContext(page);
  await setWatchInRange(page, false);
  await recordWatchRun(page);
  expect(await listActivities(athlete)).toEqual([]);

  await setWatchInRange(page, true);

  await expect(findText(page, 'Your run arrived from your watch.')).toBeVisible();
  await expectOneActivity(athlete);
  await openLink(page, `/activities/${(await listActivities(athlete))[0]?.id}`);
  await expect(findText(page, /^Watch$/)).toBeVisible();
  await expect(findText(page, /^1\.20/)).toBeVisible();
  await waitForWatchSync(page);
});

test('a repeated transfer gives one activity', async ({ openApp }) => {
  const athlete = await createAthlete('Ana Reis');
  const page = await openApp(athlete);
  await waitForWatchContext(page);
  await setWatchInRange(page, false);
  await recordWatchRun(page);

  await page.evaluate(() => {
    window.outdoGateways.watch.setInRange(true);
    window.outdoGateways.watch.transferOutbox();
  });

  await waitForWatchSync(page);
  await expectOneActivity(athlete);
});

test('a lost acknowledgement is sent again, and gives one activity', async ({ openApp }) => {
  const athlete = await createAthlete('Ana Reis');
  const page = await openApp(athlete);
  await waitForWatchContext(page);
  await page.evaluate(() => window.outdoGateways.watch.state.setState({ isDroppingContexts: true }));
  await recordWatchRun(page);
  await expectOneActivity(athlete);
  expect(await page.evaluate(() => window.outdoGateways.watch.state.getState().outbox)).toHaveLength(1);

  await page.evaluate(() => {
    window.outdoGateways.watch.state.setState({ isDroppingContexts: false });
    window.outdoGateways.watch.transferOutbox();
  });

  await waitForWatchSync(page);
  await expectOneActivity(athlete);
});

test('a restart between the upload and the acknowledgement gives one activity', async ({ openApp }) => {
  const athlete = await createAthlete('Ana Reis');
  const page = await openApp(athlete);
  await page.evaluate(() => {
    const { storage } = window.outdoGateways;
    const setItem = storage.setItem.bind(storage);
    storage.setItem = (key, value) =>
      key.startsWith('watch-inbox.') ? new Promise(() => undefined) : setItem(key, value);
  });
  await recordWatchRun(page);
  await expectOneActivity(athlete);
  expect(await page.evaluate(() => window.outdoGateways.watch.listFileNames())).toHaveLength(1);

  await page.reload();

  await expect(findText(page, 'Your run arrived from your watch.')).toBeVisible();
  await waitForWatchSync(page);
  await expectOneActivity(athlete);
});

test('a started match is scored on the watch face, and the opponent is asked to confirm', async ({
  openApp,
}) => {
  const [ana, rui] = await Promise.all([createAthlete('Ana Reis'), createAthlete('Rui Costa')]);
  const scheduledAt = new Date(Date.now() - 30 * 60_000).toISOString();
  const { id } = await createMatch([[ana], [rui]], { scheduledAt, setFormat: 'shortSets', maxSetCount: 1 });
  const page = await openApp(ana);
  const face = await openWatchFace(page);

  await pressControl(face, 'Keep score');
  for (const label of ['Score for Rui Costa', 'Score for Rui Costa', 'Undo']) await pressControl(face, label);
  for (let gameCount = 0; gameCount < 4; gameCount++) await pressControl(face, 'Score for You');
  await pressControl(face, 'Finish');

  await expect(findText(page, 'Score sent from your watch.')).toBeVisible();
  expect(await rui.api.get('/matches/{id}', { path: { id } })).toMatchObject({
    score: [{ periods: [4] }, { periods: [1] }],
    viewerActions: expect.arrayContaining(['confirm']),
  });
});

test('a score that differs from the one already entered is kept and explained', async ({ openApp }) => {
  const [ana, rui] = await Promise.all([createAthlete('Ana Reis'), createAthlete('Rui Costa')]);
  const match = await createMatch([[ana], [rui]]);
  const page = await openApp(ana);
  await waitForWatchContext(page, match.id);
  await setWatchInRange(page, false);
  await scoreWatchMatch(page, match.id, '000000000000');
  await submitResult(rui, match);

  await setWatchInRange(page, true);
  await expect(findText(page, "The score from your watch wasn't accepted.")).toBeVisible();
  await page.goto('/settings');

  await expect(findText(page, 'Someone already entered a score')).toBeVisible();
});
