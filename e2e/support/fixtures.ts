import { test as baseTest, type BrowserContext, expect, type Locator, type Page } from '@playwright/test';
import { setServerClockOffset, type TestAthlete } from './api';
import { API_URL } from './environment';

/** Chromium logs these itself for a refused or offline request, which tests cause on purpose. */
const NETWORK_LOG_PATTERN = /Failed to load resource|WebSocket connection to/;

/** Opens the app on a new phone, signed in as `athlete` or signed out, at a deep link path. */
type OpenApp = (athlete: TestAthlete | null, path?: string) => Promise<Page>;

export const test = baseTest.extend<{ openApp: OpenApp }>({
  openApp: async ({ browser }, provideFixture) => {
    const contexts: BrowserContext[] = [];
    const consoleProblems: string[] = [];

    await provideFixture(async (athlete, path = '/') => {
      const context = await browser.newContext();
      contexts.push(context);
      const page = await context.newPage();
      page.on('pageerror', (error) => consoleProblems.push(error.stack ?? error.message));
      page.on('console', (message) => {
        if (message.type() === 'error' && !NETWORK_LOG_PATTERN.test(message.text()))
          consoleProblems.push(message.text());
      });
      await page.addInitScript(prepareDevice, { apiUrl: API_URL, session: athlete?.session });
      await page.goto(path);
      return page;
    });

    await setServerClockOffset(0);
    await Promise.all(contexts.map((context) => context.close()));
    expect(consoleProblems).toEqual([]);
  },
});

/** Runs in the page before each load. The session is stored once, so that a reload keeps later changes. */
function prepareDevice({ apiUrl, session }: { apiUrl: string; session?: TestAthlete['session'] }): void {
  if (window !== window.top) return;
  window.outdoOptions = { apiUrl, isPanelHidden: true };
  if (!session || localStorage.getItem('is-prepared')) return;
  const { user, ...tokens } = session;
  localStorage.setItem('session.tokens', JSON.stringify(tokens));
  localStorage.setItem('session.profile', JSON.stringify(user));
  localStorage.setItem('is-prepared', 'true');
}

type Role = Parameters<Page['getByRole']>[0];

/** Presses the control with exactly this accessible name, on the focused screen. */
export function pressControl(
  scope: Page | Locator,
  name: string | RegExp,
  role: Role = 'button',
): Promise<void> {
  return scope.getByRole(role, { name, exact: true }).last().click();
}

export function fillField(scope: Page | Locator, label: string, text: string): Promise<void> {
  return scope.getByLabel(label, { exact: true }).filter({ visible: true }).fill(text);
}

/** Screens below the focused one stay in the page, hidden, so text is looked up among the visible. */
export function findText(scope: Page | Locator, text: string | RegExp): Locator {
  return scope.getByText(text).filter({ visible: true }).first();
}

export function scrollToText(
  page: Page,
  text: string | RegExp,
  block: 'start' | 'center' = 'center',
): Promise<void> {
  return findText(page, text).evaluate(
    (element, position) => element.scrollIntoView({ block: position }),
    block,
  );
}

export function openLink(page: Page, path: string): Promise<void> {
  return page.evaluate((linkPath) => window.outdoGateways.links.openLink(linkPath), path);
}

export { expect };
