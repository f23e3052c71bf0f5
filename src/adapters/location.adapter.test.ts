import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';
import { locationAdapter } from './location.adapter';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-location', () => ({
  ...jest.requireActual<object>('expo-location'),
  getForegroundPermissionsAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(),
  hasStartedLocationUpdatesAsync: jest.fn(),
  startLocationUpdatesAsync: jest.fn(),
  stopLocationUpdatesAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
}));

const location = jest.mocked(Location);
const [taskName = '', taskExecutor] = jest.mocked(defineTask).mock.calls[0] ?? [];
const isIos = Platform.OS === 'ios';

async function runTask(overrides: Partial<Location.LocationObjectCoords> = {}): Promise<void> {
  const coords = {
    latitude: 38.712345678,
    longitude: -9.1,
    altitude: 41.26,
    accuracy: 4.04,
    altitudeAccuracy: 3,
    heading: 0,
    speed: 3,
    ...overrides,
  };
  const data = { locations: [{ coords, timestamp: 1000.4 }] };
  await taskExecutor?.({ data, error: null, executionInfo: { eventId: 'event-1', taskName } });
}

function setPermission(status: Location.PermissionStatus, isPrecise = true): void {
  const granted = status === Location.PermissionStatus.GRANTED;
  const androidAccuracy = isPrecise ? 'fine' : 'coarse';
  location.getForegroundPermissionsAsync.mockResolvedValue({
    status,
    granted,
    canAskAgain: true,
    expires: 'never',
    ...(isIos
      ? { ios: { scope: granted ? 'whenInUse' : 'none', accuracy: isPrecise ? 'full' : 'reduced' } }
      : { android: { accuracy: granted ? androidAccuracy : 'none' } }),
  });
}

beforeEach(() => {
  jest.clearAllMocks();
  location.hasServicesEnabledAsync.mockResolvedValue(true);
});

it.each([
  ['granted', Location.PermissionStatus.GRANTED, true],
  ['approximate', Location.PermissionStatus.GRANTED, false],
  ['denied', Location.PermissionStatus.DENIED, true],
  ['undetermined', Location.PermissionStatus.UNDETERMINED, false],
])('reports %s access', async (expectedAccess, status, isPrecise) => {
  setPermission(status, isPrecise);

  expect(await locationAdapter.getAccess()).toBe(expectedAccess);
});

it('reports switched-off services ahead of a denial', async () => {
  setPermission(Location.PermissionStatus.DENIED);
  location.hasServicesEnabledAsync.mockResolvedValue(false);

  expect(await locationAdapter.getAccess()).toBe('servicesOff');
});

it('starts the task as a foreground service that the system does not pause', async () => {
  await locationAdapter.startTracking('track-1');

  const [startedTaskName, options] = location.startLocationUpdatesAsync.mock.calls[0] ?? [];
  expect(startedTaskName).toBe(taskName);
  expect(options).toMatchObject({
    accuracy: Location.Accuracy.BestForNavigation,
    distanceInterval: 0,
    pausesUpdatesAutomatically: false,
    foregroundService: { notificationTitle: 'Outdo is recording' },
  });
});

it('stores rounded fixes from the task, with no listener attached', async () => {
  await locationAdapter.startTracking('track-2');

  await runTask();

  expect(await locationAdapter.readTrack('track-2')).toEqual([
    { lat: 38.7123457, lon: -9.1, t: 1000, altM: 41.3, accuracyM: 4 },
  ]);
});

it("stores the platform's missing altitude and accuracy as null", async () => {
  await locationAdapter.startTracking('track-3');

  await runTask(
    isIos ? { accuracy: -1, altitudeAccuracy: -1 } : { accuracy: 0, altitude: 0, altitudeAccuracy: 0 },
  );

  expect(await locationAdapter.readTrack('track-3')).toMatchObject([{ altM: null, accuracyM: null }]);
});

it('stops a task that runs while no track is open', async () => {
  location.hasStartedLocationUpdatesAsync.mockResolvedValueOnce(false).mockResolvedValueOnce(true);
  await locationAdapter.stopTracking();

  await runTask();

  expect(location.stopLocationUpdatesAsync.mock.calls).toEqual([[taskName]]);
});

it('removes a watch that was cancelled before it started', async () => {
  const remove = jest.fn();
  location.watchPositionAsync.mockResolvedValue({ remove });

  locationAdapter.watchPosition(jest.fn())();
  await jest.advanceTimersByTimeAsync(0);

  expect(remove).toHaveBeenCalledTimes(1);
});
