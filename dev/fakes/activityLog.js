import {createEmitter} from './emitter';

/** Records what the app asks of the device, for tests and the dev panel. */
export function createActivityLog() {
  const entries = [];
  const {emit, subscribe} = createEmitter();
  return {
    subscribe,
    /** @param {'request' | 'response' | 'notification' | 'pdf' | 'link'} kind */
    addEntry(kind, details) {
      entries.push({kind, details});
      emit({kind, details});
    },
    getEntries: kind =>
      entries.filter(entry => entry.kind === kind).map(entry => entry.details),
  };
}
