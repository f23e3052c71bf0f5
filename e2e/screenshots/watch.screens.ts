import type { Page } from '@playwright/test';
import { createAthlete } from '../support/api';
import { expect, findText, pressControl, scrollToText, test } from '../support/fixtures';
import { createMatch, submitResult } from '../support/matches';
import { openWatchFace, scoreWatchMatch, waitForWatchContext } from '../support/watch';
import { captureScreen } from './captureScreen';

async function captureAtText(page: Page, text: string, name: string): Promise<void> {
  await scrollToText(page, text);
  await captureScreen(page, name);
}

async function createAthleteWithMatch() {
  const [ana, rui] = await Promise.all([createAthlete('Ana Reis'), createAthlete('Rui Costa')]);
  return { ana, rui, match: await createMatch([[ana], [rui]]) };
}

test('watch status in Settings', async ({ openApp }) => {
  const { ana } = await createAthleteWithMatch();
  const page = await openApp(ana, '/settings');
  await captureAtText(page, 'Tennis v Rui Costa', 'watch/ready');

  await page.evaluate(() => window.outdoGateways.watch.setStatus('notInstalled'));
  await captureAtText(page, "Outdo isn't on your watch yet", 'watch/not-installed');

  await page.evaluate(() => window.outdoGateways.watch.setStatus('notPaired'));
  await captureAtText(page, 'No Apple Watch paired', 'watch/not-paired');
});

test('results that did not reach the server', async ({ openApp }) => {
  const { ana, rui, match } = await createAthleteWithMatch();
  const page = await openApp(ana, '/settings');
  await waitForWatchContext(page, match.id);
  await page.context().setOffline(true);
  await scoreWatchMatch(page, match.id, '111110000000' + '11000000');
  await captureAtText(page, 'Waiting to sync', 'watch/score-waiting');

  await submitResult(rui, match);
  await page.context().setOffline(false);
  await captureAtText(page, 'Someone already entered a score', 'watch/score-refused');

  await page.evaluate(() => window.outdoGateways.watch.deliverFile('result', '{"version":2}'));
  await captureAtText(page, "from your watch didn't save", 'watch/result-failed');
});

test('the stand-in watch', async ({ openApp }) => {
  const page = await openApp((await createAthleteWithMatch()).ana);
  const face = await openWatchFace(page);
  await captureAtText(page, 'Keep score', 'watch/stand-in-home');

  await pressControl(face, 'Keep score');
  await pressControl(face, 'Score for You');
  await captureScreen(page, 'watch/stand-in-scorer');
  await pressControl(face, 'Finish');

  await pressControl(face, 'Run');
  await expect(findText(face, /^0\.[3-9]/)).toBeVisible();
  await pressControl(face, 'Pause');
  await captureScreen(page, 'watch/stand-in-run');
});
