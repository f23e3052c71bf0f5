import * as Location from 'expo-location';
import { PermissionsAndroid, Platform } from 'react-native';
import { locationAdapter } from './location.adapter';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-location', () => ({
  ...jest.requireActual<object>('expo-location'),
  startLocationUpdatesAsync: jest.fn(),
}));

const requestPermission = jest.spyOn(PermissionsAndroid, 'request');
const getPlatformVersion = jest.spyOn(Platform, 'Version', 'get');

beforeEach(() => {
  jest.clearAllMocks();
  requestPermission.mockResolvedValue('denied');
  getPlatformVersion.mockReturnValue(33);
});

it('asks for the notification permission at the start of a recording, on Android only', async () => {
  await locationAdapter.startTracking('track-1');

  const expectedCalls = Platform.OS === 'android' ? [['android.permission.POST_NOTIFICATIONS']] : [];
  expect(requestPermission.mock.calls).toEqual(expectedCalls);
});

it('does not ask before Android 13', async () => {
  getPlatformVersion.mockReturnValue(32);

  await locationAdapter.startTracking('track-1');

  expect(requestPermission).not.toHaveBeenCalled();
});

it('records when the notification permission is refused', async () => {
  await locationAdapter.startTracking('track-1');

  expect(Location.startLocationUpdatesAsync).toHaveBeenCalledTimes(1);
});
