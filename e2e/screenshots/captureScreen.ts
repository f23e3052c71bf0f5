import path from 'node:path';
import AxeBuilder from '@axe-core/playwright';
import { type CDPSession, expect, type Page } from '@playwright/test';
import { ROOT_DIRECTORY } from '../support/environment';

const LAYOUT_DELAY_MS = 350;

const DEVICES = {
  standard: { size: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 }, textScale: 1 },
  small: { size: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 }, textScale: 1 },
  'large-text': { size: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 }, textScale: 1.3 },
};
type DeviceName = keyof typeof DEVICES;

/** `SCREENSHOT_DEVICES=standard,small` captures only those devices. */
const deviceNames = (process.env.SCREENSHOT_DEVICES?.split(',') ?? Object.keys(DEVICES)) as DeviceName[];
const sessions = new WeakMap<Page, CDPSession>();

/** Saves the screen as screenshots/<device>/<name>.png, and fails on a serious accessibility violation. */
export async function captureScreen(page: Page, name: string, { isLoading = false } = {}): Promise<void> {
  if (!isLoading)
    await expect(page.getByRole('progressbar', { name: 'Loading', exact: true })).toHaveCount(0);
  for (const deviceName of deviceNames) {
    await emulateDevice(page, deviceName);
    await page.screenshot({ path: path.join(ROOT_DIRECTORY, 'screenshots', deviceName, `${name}.png`) });
  }
  if (deviceNames.at(-1) !== 'standard') await emulateDevice(page, 'standard');

  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ iframes: false, resultTypes: ['violations'] })
    .analyze();
  const seriousViolations = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0]?.html.slice(0, 160)} ${nodes[0]?.failureSummary}`);
  expect.soft(seriousViolations, `accessibility of ${name}`).toEqual([]);
}

async function emulateDevice(page: Page, deviceName: DeviceName): Promise<void> {
  const { size, insets, textScale } = DEVICES[deviceName];
  const session = sessions.get(page) ?? (await page.context().newCDPSession(page));
  sessions.set(page, session);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
  await page.setViewportSize(size);
  await page.waitForTimeout(LAYOUT_DELAY_MS);
  if (await page.evaluate(scaleText, textScale)) await page.waitForTimeout(LAYOUT_DELAY_MS);
}

/** Runs in the page, and does what a phone's text size setting does. Returns whether any text changed. */
function scaleText(scale: number): boolean {
  const scaledElements = [...document.querySelectorAll<HTMLElement>('[data-original-style]')];
  for (const element of scaledElements) {
    Object.assign(element.style, JSON.parse(element.dataset.originalStyle ?? '{}'));
    delete element.dataset.originalStyle;
  }
  if (scale === 1) return scaledElements.length > 0;

  // Icons and avatar initials keep their size on a phone, and both are hidden from screen readers.
  const measurements = [
    ...document.querySelectorAll<HTMLElement>('[dir="auto"], [dir="auto"] span, input, textarea'),
  ]
    .filter((element) => !element.closest('[aria-hidden="true"]'))
    .map((element) => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      return { element, fontSizePx: parseFloat(fontSize), lineHeightPx: parseFloat(lineHeight) };
    });
  for (const { element, fontSizePx, lineHeightPx } of measurements) {
    element.dataset.originalStyle = JSON.stringify({
      fontSize: element.style.fontSize,
      lineHeight: element.style.lineHeight,
    });
    element.style.fontSize = `${fontSizePx * scale}px`;
    if (lineHeightPx) element.style.lineHeight = `${lineHeightPx * scale}px`;
  }
  return true;
}
