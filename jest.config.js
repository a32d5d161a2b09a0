const {availableParallelism} = require('node:os');
const {getMiddayTimeZone} = require('./test/utils/middayTimeZone');

process.env.TZ = getMiddayTimeZone();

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
    // These directories render no screen of the app, so they run once.
    createProject('ios', ['<rootDir>/test/(demo|fakes|native|offline)/']),
    createProject('android'),
  ],
  // Each worker also runs a server. Jest's default on two cores is one worker,
  // and more than six could exceed PostgreSQL's default of 100 connections.
  maxWorkers: Math.min(6, Math.max(2, Math.floor(availableParallelism() / 2))),
  globalSetup: '<rootDir>/test/jest/globalSetup.mjs',
  globalTeardown: '<rootDir>/test/jest/globalTeardown.mjs',
  testTimeout: 60_000,
};
