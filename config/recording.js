exports.recordingPermissions = [
  // expo-task-manager delivers fixes through a persisted job, which Android refuses without it.
  'android.permission.RECEIVE_BOOT_COMPLETED',
  'android.permission.health.READ_HEART_RATE',
];

exports.recordingPlugins = [
  [
    'expo-location',
    {
      locationWhenInUsePermission:
        'Outdo uses your location to record your runs and rides, and to show routes and venues near you.',
      // Tracking starts in the foreground, so the "while using" permission covers a locked screen.
      locationAlwaysAndWhenInUsePermission: false,
      locationAlwaysPermission: false,
      motionUsagePermission: false,
      isIosBackgroundLocationEnabled: true,
      isAndroidForegroundServiceEnabled: true,
      androidForegroundServiceIcon: './assets/notification-icon.png',
    },
  ],
  [
    '@kingstinct/react-native-healthkit',
    {
      NSHealthShareUsageDescription:
        'Outdo adds your heart rate to the runs and rides that you record. Only you can see it.',
      NSHealthUpdateUsageDescription: false,
      background: false,
    },
  ],
  'react-native-health-connect',
];
