module.exports = {
  dependencies: {
    // Android has no watch app, and this library's Android module does not match its own specification.
    'react-native-watch-connectivity': { platforms: { android: null } },
  },
};
