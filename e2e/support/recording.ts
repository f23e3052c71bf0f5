import type { Page } from '@playwright/test';
import type { ReplayRoute } from '../../dev/gateways/recording/replayFixes';
import type { ReplayCondition } from '../../dev/gateways/recording/RouteReplay';
import type { LocationAccess } from '../../src/gateways/recording.gateways';
import { COUNTDOWN_S } from '../../src/store/recording.store';
import { expect, fillField, findText, openLink, pressControl } from './fixtures';

export function setLocationAccess(page: Page, access: LocationAccess): Promise<void> {
  return page.evaluate((value) => window.outdoGateways.location.setAccess(value), access);
}

/** Moves the athlete along the route for `durationS` simulated seconds. */
export function advanceReplay(page: Page, durationS: number, condition: ReplayCondition = 'moving') {
  return page.evaluate(
    (options) => {
      const { routeReplay } = window.outdoGateways;
      routeReplay.state.setState({ condition: options.condition });
      return routeReplay.advanceBy(options.durationS);
    },
    { durationS, condition },
  );
}

/** Opens the recorder from any screen and starts the countdown. Only `advanceReplay` moves the clock. */
export async function startCountdown(page: Page, route: ReplayRoute, sport: 'run' | 'ride' = 'run') {
  await page.waitForFunction(() => window.outdoGateways?.routeReplay.state.persist.hasHydrated());
  await page.evaluate(
    (value) => window.outdoGateways.routeReplay.state.setState({ route: value, speedFactor: 0 }),
    route,
  );
  await openLink(page, `/record?sport=${sport}`);
  await pressControl(page, `Start ${sport}`);
  await expect(findText(page, 'Get ready')).toBeVisible();
}

export async function startRecording(page: Page, route: ReplayRoute, sport: 'run' | 'ride' = 'run') {
  await startCountdown(page, route, sport);
  await advanceReplay(page, COUNTDOWN_S);
}

export async function holdToFinish(page: Page): Promise<void> {
  const button = page.getByRole('button', { name: 'Hold to finish' });
  await button.hover();
  await page.mouse.down();
  await button.waitFor({ state: 'hidden' });
  await page.mouse.up();
}

interface RecordRunOptions extends ReplayRoute {
  title?: string;
  visibility?: 'Public' | 'Followers' | 'Private';
}

/**
 * Records and saves a run that ends about now, and leaves the page on the saved screen once it has synced.
 * "Done" there returns to the screen that was open before.
 */
export async function recordRun(
  page: Page,
  { title, visibility, ...route }: RecordRunOptions,
): Promise<void> {
  await startRecording(page, route);
  await advanceReplay(page, route.durationS);
  await holdToFinish(page);
  if (title) await fillField(page, 'Title', title);
  if (visibility) await pressControl(page, visibility, 'tab');
  await pressControl(page, 'Save run');
  await expect(findText(page, /^Synced$/)).toBeVisible();
}
