import {loadDatabaseUrl} from '../config.js';
import {closeDatabase, createDatabase} from './client.js';
import {describeError} from './errors.js';
import {migrateDatabase} from './migrate.js';

try {
  const db = createDatabase(loadDatabaseUrl());
  await migrateDatabase(db).finally(() => closeDatabase(db));
  console.log('The database schema is up to date.');
} catch (error) {
  console.error(`Migration failed: ${describeError(error)}`);
  process.exitCode = 1;
}
