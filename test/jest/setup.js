const {configure} = require('@testing-library/react-native');
const {AppState} = require('react-native');
const {setUpTests} = require('react-native-reanimated');

const IGNORED_WARNINGS = [
  // @react-navigation/stack causes it on import.
  'InteractionManager has been deprecated',
  // @gorhom/bottom-sheet: the test renderer has no native node handles.
  "Couldn't find the scrollable node handle id",
];

// Jest raises it to 100, and React captures a stack for each element.
Error.stackTraceLimit = 10;

// Hermes has no Intl.PluralRules, so tests run on the polyfill that phones use.
delete Intl.PluralRules;
require('intl-pluralrules');

setUpTests();

const printWarning = console.warn;
console.warn = (message, ...args) => {
  if (!IGNORED_WARNINGS.some(text => String(message).includes(text))) {
    printWarning(message, ...args);
  }
};

// Queries wait for responses from a real server.
configure({asyncUtilTimeout: 20_000});

beforeEach(() => {
  // Real responses and timers update the app between a test's steps, outside act().
  global.IS_REACT_ACT_ENVIRONMENT = false;
  AppState.currentState = 'active';
});
