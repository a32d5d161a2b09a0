const js = require('@eslint/js');
const reactNativeConfig = require('@react-native/eslint-config/flat');
const globals = require('globals');

const DEV_IMPORTS = {
  group: ['**/dev/**'],
  message: 'The release must build without dev/.',
};

const DEVICE_IMPORTS = {
  group: [
    '@bam.tech/react-native-image-resizer',
    '@dr.pogodin/react-native-fs',
    '@notifee/react-native',
    '@react-native-async-storage/async-storage',
    '@react-native-community/geolocation',
    '@react-native-community/netinfo',
    'react-native-bootsplash',
    'react-native-config',
    'react-native-device-info',
    'react-native-encrypted-storage',
    'react-native-image-picker',
    'react-native-map-clustering',
    'react-native-maps',
    'react-native-nfc-manager',
    'react-native-permissions',
    'react-native-share',
    'react-native-vision-camera*',
    '**/services/*',
    '!**/services/useServices',
  ],
  message: 'Use the services object that the entry point passes to App.',
};

const SCREEN_IMPORTS = {
  group: ['**/screens/**', '**/navigation/**'],
  message: 'Shared modules must not import screens or navigators.',
};

const UI_IMPORTS = {
  regex: '^react(-native)?$|/(components|hooks)/',
  message: 'store/, sync/ and api/ must not import UI modules.',
};

function restrictImports(files, patterns) {
  return {
    files,
    ignores: ['**/*.test.js'],
    rules: {'no-restricted-imports': ['error', {patterns}]},
  };
}

module.exports = [
  {ignores: ['android/', 'ios/', 'server/', 'build/', 'src/api/schema.d.ts']},
  js.configs.recommended,
  ...reactNativeConfig,
  {
    files: ['**/*.mjs', '**/*.config.js', '**/*.test.js', 'test/**'],
    languageOptions: {globals: globals.node},
  },
  {files: ['dev/**', 'e2e/**'], languageOptions: {globals: globals.browser}},
  {files: ['test/**'], languageOptions: {globals: globals.jest}},
  restrictImports(['src/**'], [DEV_IMPORTS, DEVICE_IMPORTS]),
  restrictImports(
    ['index.js', 'src/services/**'],
    [DEV_IMPORTS, SCREEN_IMPORTS],
  ),
  restrictImports(
    ['src/{components,hooks,theme,utils}/**'],
    [DEV_IMPORTS, DEVICE_IMPORTS, SCREEN_IMPORTS],
  ),
  restrictImports(
    ['src/{api,store,sync}/**'],
    [DEV_IMPORTS, DEVICE_IMPORTS, SCREEN_IMPORTS, UI_IMPORTS],
  ),
];
