import {createAsyncStorage} from '@react-native-async-storage/async-storage';

// Changing the name opens an empty database and orphans the unsynced records.
const DATABASE_NAME = 'trapline';

/** @returns {import('./types').KeyValueStorage} */
export function createKeyValueStorage() {
  return createAsyncStorage(DATABASE_NAME);
}
