const {configure} = require('@testing-library/react-native');
const {AppState} = require('react-native');
const {setUpTests} = require('react-native-reanimated');

// Hermes has no Intl.PluralRules, so tests run on the polyfill that phones use.
delete Intl.PluralRules;
require('intl-pluralrules');

setUpTests();

// @react-navigation/stack causes this warning on import, once per test file.
const printWarning = console.warn;
console.warn = (message, ...args) => {
  if (!String(message).startsWith('InteractionManager has been deprecated')) {
    printWarning(message, ...args);
  }
};

// Queries wait for responses from a real server.
configure({asyncUtilTimeout: 10_000});

beforeEach(() => {
  // Real responses and timers update the app between a test's steps, outside act().
  global.IS_REACT_ACT_ENVIRONMENT = false;
  AppState.currentState = 'active';
});
