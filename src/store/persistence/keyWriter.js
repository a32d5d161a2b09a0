import {createSerialTask} from '../../utils/serialTask';

function hasSameValues(state, otherState) {
  return Object.keys(state).every(
    name => name === '_persist' || state[name] === otherState?.[name],
  );
}

/**
 * Writes one key in order, skips states that are stored already or that a later
 * one supersedes, and repeats a failed write at the next flush.
 */
export function createKeyWriter(writeState) {
  let latestState = {};
  let storedState;

  const flushState = createSerialTask(async () => {
    const state = latestState;
    if (!hasSameValues(state, storedState)) {
      // The stored value is unknown after a failed write.
      storedState = undefined;
      await writeState(state);
      storedState = state;
    }
  });

  function setState(state) {
    // redux-persist passes the same mutable object on every write.
    latestState = {...state};
    // flushKeys reports failures to the callers that depend on the write.
    return flushState().catch(() => {});
  }

  return {
    setState,
    flushState,
    getStoredState: async () => storedState,
    setStoredState(state) {
      storedState = state;
    },
  };
}
