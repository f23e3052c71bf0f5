// The system picker needs neither the camera nor the microphone.
exports.mediaPlugins = [
  [
    'expo-image-picker',
    {
      photosPermission:
        'Outdo uses the photos and videos that you choose for posts, messages and your profile.',
      cameraPermission: false,
      microphonePermission: false,
    },
  ],
  ['expo-video', { supportsBackgroundPlayback: false, supportsPictureInPicture: false }],
];
