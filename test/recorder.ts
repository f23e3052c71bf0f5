import { act, screen } from '@testing-library/react-native';
import type { LocationFix } from '../src/gateways/recording.gateways';
import { COUNTDOWN_S } from '../src/store/recording.store';
import { buildActivity } from './builders/activities';
import { buildFixes, START_TIME_MS } from './builders/recording';
import { createSignedInDevice, pressControl, renderScreen, type TestDevice } from './renderApp';

export const emitFixes = (device: TestDevice, fixes: LocationFix[]) =>
  act(() => device.gateways.location.emitFixes(fixes));

/** Starts a run on the Record screen, and emits one fix a second for `durationS`. */
export async function recordRun(durationS: number, profile = {}): Promise<TestDevice> {
  const device = await createSignedInDevice(profile);
  device.server.handle('post', '/activities', () => buildActivity());
  await renderScreen(device, 'Record');
  device.gateways.location.simulatedTimeMs = START_TIME_MS - COUNTDOWN_S * 1000;
  await pressControl('Start run');
  await screen.findByText('Get ready');
  await emitFixes(device, buildFixes(0, durationS));
  return device;
}

export async function finishRecording(): Promise<void> {
  await pressControl('Pause');
  await pressControl('Finish');
}

export async function saveAndGetUpload(device: TestDevice) {
  await pressControl('Save run');
  await screen.findByText('Synced');
  return device.server.listRequests('post', '/activities')[0]?.body;
}
