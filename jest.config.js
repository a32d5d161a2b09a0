const {availableParallelism} = require('node:os');

// These packages publish ES modules, JSX or TypeScript, which Metro also transforms.
const UNTRANSPILED_PACKAGES = [
  '@gorhom/[^/]+',
  '@react-native[^/]*/[^/]+',
  '@react-navigation/[^/]+',
  '@reduxjs/toolkit',
  '@shopify/flash-list',
  '[^/]*react-native[^/]*',
  'color[^/]*',
  'immer',
  'kdbush',
  'react-redux',
  'standard-navigation',
  'supercluster',
  'uuid',
];

function createProject(platform, ignoredPaths = []) {
  return {
    displayName: platform,
    preset: '@react-native/jest-preset',
    haste: {defaultPlatform: platform, platforms: [platform, 'native']},
    roots: ['<rootDir>/src', '<rootDir>/test'],
    testMatch: ['**/*.test.js'],
    testPathIgnorePatterns: ignoredPaths,
    resolver: '<rootDir>/test/jest/resolver.js',
    transform: {'\\.mjs$': 'babel-jest'},
    transformIgnorePatterns: [
      `/node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')})/)`,
    ],
    setupFiles: [
      'react-native-gesture-handler/jestSetup',
      '@shopify/flash-list/jestSetup',
    ],
    setupFilesAfterEnv: ['<rootDir>/test/jest/setup.js'],
  };
}

module.exports = {
  projects: [
    // Nothing in test/offline depends on the platform, so it runs once.
    createProject('ios', ['<rootDir>/test/offline/']),
    createProject('android'),
  ],
  // Each worker also runs a server. Jest's default on two cores is one worker.
  maxWorkers: Math.max(2, Math.floor(availableParallelism() / 2)),
  testTimeout: 60_000,
};
