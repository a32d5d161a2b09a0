import {persistReducer, persistStore} from 'redux-persist';
import {AppError} from '../../utils/errors';
import {createSerialTask} from '../../utils/serialTask';
import {createChunkedStorage} from './chunkedStorage';
import {migrateState, STORED_FORMATS} from './storedFormats';

// Writes one key in order, skips states that a later one supersedes, and
// repeats a failed write at the next flush.
function createKeyWriter(writeState) {
  let latestState = null;
  let writtenState = null;

  const flushState = createSerialTask(async () => {
    const state = latestState;
    if (state !== writtenState) {
      await writeState(state);
      writtenState = state;
    }
  });

  function setState(state) {
    // redux-persist passes the same mutable object on every write.
    latestState = {...state};
    // flushKeys reports failures to the callers that depend on the write.
    return flushState().catch(() => {});
  }

  return {setState, flushState};
}

/**
 * Connects redux-persist to `storage` without its two data-loss defaults: it
 * overwrites a key that it could not read, and its flush hides failed writes.
 *
 * @param {import('../../services/types').KeyValueStorage} storage
 */
export function createPersistence(storage) {
  const {readObject, writeObject} = createChunkedStorage(storage);
  const writersByKey = new Map();
  const restoredStatesByKey = new Map();
  let persistor = null;

  function persistSlice({name, reducer}, {blacklist} = {}) {
    const writer = createKeyWriter(state => writeObject(name, state));
    writersByKey.set(name, writer);

    async function takeRestoredState() {
      const state = restoredStatesByKey.get(name);
      restoredStatesByKey.delete(name);
      return state;
    }

    return persistReducer(
      {
        key: name,
        version: STORED_FORMATS[name].version,
        blacklist,
        storage: {setItem: (_, state) => writer.setState(state)},
        getStoredState: takeRestoredState,
        serialize: false,
        timeout: 0,
      },
      reducer,
    );
  }

  async function readKey(key) {
    const format = STORED_FORMATS[key];
    try {
      const stored = await readObject(key);
      restoredStatesByKey.set(
        key,
        stored === null ? undefined : migrateState(stored, format),
      );
    } catch (cause) {
      if (!format.isDisposable) {
        throw new AppError('storage_read_failed', {
          message: `Cannot read key "${key}": ${cause.message}`,
          cause,
        });
      }
    }
  }

  /** Starts persisting only after every key has been read, so a rejection leaves storage untouched. */
  async function restoreState(store) {
    await Promise.all([...writersByKey.keys()].map(readKey));
    await new Promise(resolve => {
      persistor = persistStore(store, null, resolve);
    });
  }

  /** Resolves when the current state of each key is on disk. */
  async function flushKeys(...keys) {
    persistor.flush();
    try {
      await Promise.all(keys.map(key => writersByKey.get(key).flushState()));
    } catch (cause) {
      throw new AppError('storage_write_failed', {
        message: `Cannot write keys "${keys}": ${cause.message}`,
        cause,
      });
    }
  }

  function stopPersisting() {
    persistor?.pause();
    persistor?.flush();
  }

  return {persistSlice, restoreState, flushKeys, stopPersisting};
}
