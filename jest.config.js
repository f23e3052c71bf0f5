const transformedPackages = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  '@shopify',
  '@gorhom',
  '@kingstinct',
  'd3-',
  'internmap',
  'standard-navigation',
];

const createProject = (platform, testMatch) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/test'],
  testMatch,
  resolver: 'react-native-worklets/jest/resolver.js',
  transform: { '\\.mjs$': 'babel-jest' },
  // A timer fires only while a test waits, so its state update is inside `act`, and none keeps a worker alive.
  fakeTimers: { enableGlobally: true, doNotFake: ['nextTick', 'queueMicrotask'] },
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  transformIgnorePatterns: [`/node_modules/(?!${transformedPackages.join('|')})`],
});

module.exports = {
  testTimeout: 60_000,
  // Each test file loads the whole app, so a worker is replaced once it has grown this large.
  workerIdleMemoryLimit: '1500MB',
  projects: [
    createProject('ios', ['**/*.test.ts?(x)']),
    createProject('android', ['**/src/adapters/**/*.test.ts?(x)']),
  ],
};
