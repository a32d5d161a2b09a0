import {inject} from 'vitest';
import {closeDatabase, createDatabase} from '../../src/db/client.js';
import {
  dropDatabase,
  generateDatabaseName,
  getDatabaseUrl,
  runMaintenanceStatement,
} from './postgres.js';

/** Creates an empty, migrated database. `close` drops it. */
export async function createTestDatabase() {
  const databaseName = generateDatabaseName();
  await runMaintenanceStatement(
    `create database ${databaseName} template ${inject('templateName')}`,
  );
  const databaseUrl = getDatabaseUrl(databaseName);
  const db = createDatabase(databaseUrl);

  async function close() {
    await closeDatabase(db);
    await dropDatabase(databaseName);
  }
  return {db, databaseUrl, close};
}
