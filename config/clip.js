// The app only adds to the gallery. `photosPermission` stays unset, because it would replace the picker's text.
exports.clipPlugins = [
  [
    'expo-media-library',
    {
      savePhotosPermission: 'Outdo saves the 3D clips that you make to your photos.',
      granularPermissions: [],
    },
  ],
];
