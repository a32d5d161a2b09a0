export {DEMO_ACCOUNTS, DEMO_PASSWORD} from './accounts.mjs';
export {DEMO_TAGS} from './tags.mjs';
export {DEFAULT_POSITION, TOWN_CENTER} from './town.mjs';
