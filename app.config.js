const { clipPlugins } = require('./config/clip');
const { mapPlugins } = require('./config/map');
const { mediaPlugins } = require('./config/media');
const { recordingPermissions, recordingPlugins } = require('./config/recording');
const { withoutUnusedCapabilities } = require('./config/capabilities');
const { watchPlugins } = require('./config/watch');

const BACKGROUND_COLOR = '#0B0B12';
const APPLICATION_ID = 'app.outdo.mobile';

module.exports = {
  name: 'Outdo',
  slug: 'outdo',
  scheme: 'outdo',
  version: '1.0.0',
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: BACKGROUND_COLOR,
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    appleTeamId: process.env.APPLE_TEAM_ID,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: BACKGROUND_COLOR },
    allowBackup: false,
    permissions: recordingPermissions,
    blockedPermissions: [
      'RECORD_AUDIO',
      'SYSTEM_ALERT_WINDOW',
      'READ_EXTERNAL_STORAGE',
      'READ_MEDIA_AUDIO',
      'READ_MEDIA_IMAGES',
      'READ_MEDIA_VIDEO',
      'READ_MEDIA_VISUAL_USER_SELECTED',
    ].map((name) => `android.permission.${name}`),
  },
  plugins: [
    // The first plugin edits the native files last.
    withoutUnusedCapabilities,
    'expo-font',
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 160, backgroundColor: BACKGROUND_COLOR },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: '#FF6B3D' }],
    // Health Connect requires Android 8.
    ['expo-build-properties', { android: { minSdkVersion: 26 } }],
    ...recordingPlugins,
    ...mapPlugins,
    ...mediaPlugins,
    ...clipPlugins,
    ...watchPlugins,
  ],
};
