import {persistReducer, persistStore} from 'redux-persist';
import {AppError} from '../../utils/errors';
import {createChunkedStorage} from './chunkedStorage';
import {createKeyWriter} from './keyWriter';
import {migrateState, STORED_FORMATS} from './storedFormats';

function createWriteError(keys, cause) {
  return new AppError('storage_write_failed', {
    message: `Cannot write keys "${keys}": ${cause.message}`,
    cause,
  });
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
  let persistor = null;
  let isStopped = false;

  function persistSlice({name, reducer}, {blacklist} = {}) {
    const writer = createKeyWriter(state => writeObject(name, state));
    writersByKey.set(name, writer);

    return persistReducer(
      {
        key: name,
        version: STORED_FORMATS[name].version,
        blacklist,
        storage: {setItem: (_, state) => writer.setState(state)},
        getStoredState: writer.getStoredState,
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
      if (stored !== null) {
        writersByKey.get(key).setStoredState(migrateState(stored, format));
      }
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
    if (isStopped) {
      throw createWriteError(keys, new Error('The store is shut down'));
    }
    persistor.flush();
    const results = await Promise.allSettled(
      keys.map(key => writersByKey.get(key).flushState()),
    );
    const failure = results.find(({status}) => status === 'rejected');
    if (failure) {
      throw createWriteError(keys, failure.reason);
    }
  }

  function flushAllKeys() {
    return flushKeys(...writersByKey.keys());
  }

  function stopPersisting() {
    isStopped = true;
    persistor?.pause();
    persistor?.flush();
  }

  return {persistSlice, restoreState, flushKeys, flushAllKeys, stopPersisting};
}
