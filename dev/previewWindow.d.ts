import type { FakeGateways } from './gateways/createFakeGateways';

declare global {
  interface Window {
    /** The preview's stand-ins, through which Playwright acts as the device. */
    outdoGateways: FakeGateways;
    /** Set by Playwright before the page loads. */
    outdoOptions?: { apiUrl: string; isPanelHidden: boolean };
  }
}
