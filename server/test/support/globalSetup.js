import {closeDatabase, createDatabase} from '../../src/db/client.js';
import {describeError} from '../../src/db/errors.js';
import {migrateDatabase} from '../../src/db/migrate.js';
import {
  dropDatabase,
  generateDatabaseName,
  getDatabaseUrl,
  runMaintenanceStatement,
} from './postgres.js';

/** Creates the migrated template that each test database is cloned from. */
export default async function createTemplateDatabase(project) {
  const templateName = generateDatabaseName();
  const templateUrl = getDatabaseUrl(templateName);
  try {
    await runMaintenanceStatement(`create database ${templateName}`);
  } catch (error) {
    console.error(
      `Cannot create a test database on ${new URL(templateUrl).host}: ${describeError(error)}\n` +
        'Start PostgreSQL, or set DATABASE_URL to postgres://user:password@host:port/database for a user with CREATEDB.',
    );
    process.exit(1);
  }

  const db = createDatabase(templateUrl);
  await migrateDatabase(db);
  await closeDatabase(db);
  project.provide('templateName', templateName);
  return () => dropDatabase(templateName);
}
