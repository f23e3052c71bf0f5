import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { PermissionsAndroid, Platform } from 'react-native';
import type { LocationAccess, LocationFix, LocationGateway } from '../gateways/recording.gateways';
import { colors } from '../theme/tokens';
import { fileAdapter } from './file.adapter';
import { TrackLog } from './TrackLog';

const TASK_NAME = 'record-track';
const ANDROID_13_API_LEVEL = 33;
const MAX_POSITION_AGE_MS = 5 * 60_000;

const FIX_OPTIONS: Location.LocationOptions = {
  accuracy: Location.Accuracy.BestForNavigation,
  distanceInterval: 0,
  timeInterval: 1000,
};

const TASK_OPTIONS: Location.LocationTaskOptions = {
  ...FIX_OPTIONS,
  activityType: Location.ActivityType.Fitness,
  // By default iOS stops the updates when the athlete stands still, and does not restart them.
  pausesUpdatesAutomatically: false,
  showsBackgroundLocationIndicator: true,
  foregroundService: {
    notificationTitle: 'Outdo is recording',
    notificationBody: 'Tap to see your distance and pace.',
    notificationColor: colors.accent,
  },
};

const trackLog = new TrackLog(fileAdapter);

// The system can run this task in a process that never mounts React, so it is defined at module scope.
defineTask<{ locations: Location.LocationObject[] }>(TASK_NAME, async ({ data, error }) => {
  if (error) return;
  const isStored = await trackLog.appendFixes(data.locations.map(toFix));
  if (!isStored) await stopUpdates();
});

async function stopUpdates(): Promise<void> {
  if (await Location.hasStartedLocationUpdatesAsync(TASK_NAME))
    await Location.stopLocationUpdatesAsync(TASK_NAME);
}

/** Without this permission Android 13 hides the foreground service's notification, but still records. */
async function requestNotificationPermission(): Promise<void> {
  if (Platform.OS === 'android' && Platform.Version >= ANDROID_13_API_LEVEL)
    await PermissionsAndroid.request(PermissionsAndroid.PERMISSIONS.POST_NOTIFICATIONS);
}

function roundToDigits(value: number, fractionDigitCount: number): number {
  return Number(value.toFixed(fractionDigitCount));
}

/** A missing value is 0 on Android. On iOS its accuracy is negative. */
function toFix({ coords, timestamp }: Location.LocationObject): LocationFix {
  const { latitude, longitude, altitude, accuracy, altitudeAccuracy } = coords;
  const hasAltitude = Platform.OS === 'ios' ? (altitudeAccuracy ?? 0) > 0 : altitude !== 0;
  return {
    lat: roundToDigits(latitude, 7),
    lon: roundToDigits(longitude, 7),
    t: Math.round(timestamp),
    altM: hasAltitude && altitude !== null ? roundToDigits(altitude, 1) : null,
    accuracyM: accuracy !== null && accuracy > 0 ? roundToDigits(accuracy, 1) : null,
  };
}

async function toAccess(permission: Location.LocationPermissionResponse): Promise<LocationAccess> {
  // iOS reports every app as denied while location services are off, so they are checked first.
  if (!(await Location.hasServicesEnabledAsync())) return 'servicesOff';
  if (permission.status === Location.PermissionStatus.UNDETERMINED) return 'undetermined';
  if (permission.android?.accuracy === 'coarse') return 'approximate';
  if (!permission.granted) return 'denied';
  return permission.ios?.accuracy === 'reduced' ? 'approximate' : 'granted';
}

export const locationAdapter: LocationGateway = {
  getAccess: async () => toAccess(await Location.getForegroundPermissionsAsync()),
  requestAccess: async () => toAccess(await Location.requestForegroundPermissionsAsync()),

  async getPosition() {
    const { coords } =
      (await Location.getLastKnownPositionAsync({ maxAge: MAX_POSITION_AGE_MS })) ??
      (await Location.getCurrentPositionAsync({
        accuracy: Location.Accuracy.Balanced,
        mayShowUserSettingsDialog: false,
      }));
    return { lat: coords.latitude, lon: coords.longitude };
  },

  watchPosition(listener) {
    // A watch that fails reports no fixes, which the recorder shows as a missing signal.
    const subscription = Location.watchPositionAsync(FIX_OPTIONS, (location) =>
      listener(toFix(location)),
    ).catch(() => null);
    return () => void subscription.then((startedSubscription) => startedSubscription?.remove());
  },

  async startTracking(trackId) {
    await requestNotificationPermission();
    await trackLog.openTrack(trackId);
    await Location.startLocationUpdatesAsync(TASK_NAME, TASK_OPTIONS);
  },

  async stopTracking() {
    await stopUpdates();
    await trackLog.closeTrack();
  },

  onTrackedFixes: (listener) => trackLog.onFixes(listener),
  readTrack: (trackId) => trackLog.readTrack(trackId),
  deleteTrack: (trackId) => trackLog.deleteTrack(trackId),
  getCurrentTimeMs: () => Date.now(),
};
