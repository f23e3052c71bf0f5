import type { Page } from '@playwright/test';
import { expect, pressControl } from './fixtures';

/** Waits until the watch has the account and, if `itemId` is given, that upcoming item. */
export async function waitForWatchContext(page: Page, itemId?: string): Promise<void> {
  await page.waitForFunction((id) => {
    const { context } = window.outdoGateways.watch.state.getState();
    return context?.account && (!id || context.upcoming.some((item) => item.id === id));
  }, itemId);
}

export function setWatchInRange(page: Page, isInRange: boolean): Promise<void> {
  return page.evaluate((value) => window.outdoGateways.watch.setInRange(value), isInRange);
}

/** Finishes a 1.2 km run of 6 minutes. */
export async function recordWatchRun(page: Page): Promise<void> {
  await waitForWatchContext(page);
  await page.evaluate(() =>
    window.outdoGateways.watch.finishActivity('run', { distanceM: 1200, durationS: 360 }),
  );
}

/** Each digit of `gameWinners` is the team that won a game. */
export function scoreWatchMatch(page: Page, matchId: string, gameWinners: string): Promise<void> {
  const events = [...gameWinners].map((digit) => ({ teamIndex: Number(digit), increment: 1 }));
  return page.evaluate((match) => window.outdoGateways.watch.finishMatch(match.matchId, match.events), {
    matchId,
    events,
  });
}

/** Waits until the watch has its acknowledgements and the phone has no received file left. */
export async function waitForWatchSync(page: Page): Promise<void> {
  const countResults = () => {
    const { outbox, receivedFiles } = window.outdoGateways.watch.state.getState();
    return outbox.length + Object.keys(receivedFiles).length;
  };
  await expect.poll(() => page.evaluate(countResults)).toBe(0);
}

/** Reloads with the dev panel open, and returns the watch face in it. */
export async function openWatchFace(page: Page) {
  await page.addInitScript(() => Object.assign(window.outdoOptions ?? {}, { isPanelHidden: false }));
  await page.reload();
  await pressControl(page, 'Dev panel');
  return page.getByTestId('watch-face');
}
