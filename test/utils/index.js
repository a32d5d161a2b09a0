export {buildFixtures, getPastTimestamp, TAG_IDS} from './fixtures.mjs';
export {renderApp, submitSignInForm} from './renderApp';
export {setUpTestServer} from './setUpTestServer';
export {emitLayoutEvents, pressAndroidBack, setAppState} from './systemEvents';
export * from './interactions';
export * from './scenarios.mjs';
export * from './steps';
