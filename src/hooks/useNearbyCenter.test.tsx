import { renderHook, waitFor } from '@testing-library/react-native';
import type { PropsWithChildren } from 'react';
import { buildOwnProfile, LISBON, VIEWER_ID } from '../../test/builders/users';
import { createSignedInDevice, type TestDevice } from '../../test/renderApp';
import { AppProviders } from '../AppProviders';
import { AccountProvider } from '../navigation/AccountProvider';
import { StoredValue } from '../store/StoredValue';
import type { LocationToggle } from './useLocationSetting';
import { useNearbyCenter } from './useNearbyCenter';

async function createPermittedDevice(toggle: LocationToggle): Promise<TestDevice> {
  const device = await createSignedInDevice();
  await device.gateways.location.setAccess('granted');
  await new StoredValue(device.gateways.storage, `location-toggle.${VIEWER_ID}`, 1).write(toggle);
  return device;
}

async function waitForCenter({ gateways }: TestDevice) {
  const wrapper = ({ children }: PropsWithChildren) => (
    <AppProviders gateways={gateways}>
      <AccountProvider profile={buildOwnProfile()}>{children}</AccountProvider>
    </AppProviders>
  );
  const { result } = renderHook(useNearbyCenter, { wrapper });
  await waitFor(() => expect(result.current.center).not.toBeNull());
  return result.current.center;
}

it('gives the rounded device position while the toggle is on', async () => {
  expect(await waitForCenter(await createPermittedDevice('on'))).toEqual({ lat: 38.725, lon: -9.15 });
});

it('gives the home city, without reading the position, while the toggle is off', async () => {
  const device = await createPermittedDevice('off');

  expect(await waitForCenter(device)).toEqual({ lat: LISBON.lat, lon: LISBON.lon });
  expect(device.gateways.location.positionReadCount).toBe(0);
});

it('gives the home city when the phone finds no position', async () => {
  const device = await createPermittedDevice('on');
  device.gateways.location.getPosition = () => Promise.reject(new Error('no fix'));

  expect(await waitForCenter(device)).toEqual({ lat: LISBON.lat, lon: LISBON.lon });
});
