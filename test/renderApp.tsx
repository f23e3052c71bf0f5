import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createFakeGateways, type FakeGateways } from '../dev/gateways/createFakeGateways';
import { MemoryStorage } from '../dev/gateways/device.fakes';
import { MemoryServer } from '../dev/memoryServer/MemoryServer';
import { AppProviders } from '../src/AppProviders';
import { RootNavigator } from '../src/navigation/RootNavigator';
import type { RootRoutes } from '../src/routes';
import type { ApiSchemas } from '../src/services/api.types';
import { writeSession } from '../src/store/session.store';
import { buildAuthResult, buildOwnProfile } from './builders/users';

export interface TestDevice {
  server: MemoryServer;
  gateways: FakeGateways;
}

/** A phone with empty storage, and its in-memory server. */
export function createDevice(): TestDevice {
  const server = new MemoryServer();
  return { server, gateways: createFakeGateways(server, { storage: new MemoryStorage(), isBrowser: false }) };
}

export async function createSignedInDevice(
  profile: Partial<ApiSchemas['OwnProfile']> = {},
): Promise<TestDevice> {
  const device = createDevice();
  await writeSession(device.gateways, buildAuthResult(buildOwnProfile(profile)));
  return device;
}

async function renderRoutes(
  { gateways }: TestDevice,
  routes?: { name: string; params?: object }[],
): Promise<void> {
  render(
    <AppProviders gateways={gateways}>
      <RootNavigator initialState={routes && { routes }} />
    </AppProviders>,
  );
  // Lets the session and the cache load from storage.
  await act(() => Promise.resolve());
}

/** Starts the whole app on its first screen. */
export function renderApp(device: TestDevice): Promise<void> {
  return renderRoutes(device);
}

/** Starts the whole app with this screen on top of the tabs. */
export function renderScreen<Name extends keyof RootRoutes>(
  device: TestDevice,
  name: Name,
  params?: RootRoutes[Name],
): Promise<void> {
  return renderRoutes(device, name === 'Tabs' ? [{ name, params }] : [{ name: 'Tabs' }, { name, params }]);
}

/** Waits for the control with this accessible name, and presses it. */
export async function pressControl(name: string | RegExp, role = 'button'): Promise<void> {
  const control = await screen.findByRole(role, { name });
  // The handler's own promise is not awaited: it may wait for a dialog that the test answers next.
  await act(() => Promise.resolve(void fireEvent.press(control)));
}

export async function fillField(label: string, text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}
