export {buildFixtures, TAG_IDS} from './fixtures.mjs';
export {renderApp, submitSignInForm} from './renderApp';
export {setUpTestServer} from './setUpTestServer';
export {emitLayoutEvents, sendSystemBack, setAppState} from './systemEvents';
export * from './interactions';
export * from './scenarios.mjs';
export * from './steps';
