import {mkdir, rm} from 'node:fs/promises';
import {resolveProjectPath} from '../../scripts/paths.js';
import {SetupError} from '../../scripts/setupError.mjs';
import {DEMO_ACCOUNTS} from '../demoData/index.mjs';
import {
  createDatabaseIfAbsent,
  DATABASE_URL,
  dropDatabase,
  getDatabaseName,
  queryDatabase,
} from './database.mjs';
import {
  assertServerInstalled,
  LOCAL_TIME_ZONE,
  migrateDatabase,
} from './serverProcess.mjs';

export function getDevSettings() {
  return {
    databaseUrl: DATABASE_URL,
    timeZone: process.env.TIME_ZONE || LOCAL_TIME_ZONE,
    photoDirectory: resolveProjectPath(
      'dev/.data',
      `photos-${encodeURIComponent(getDatabaseName(DATABASE_URL))}`,
    ),
  };
}

async function listUsernames(databaseUrl) {
  const rows = await queryDatabase(databaseUrl, 'select username from users');
  return rows.map(row => row.username);
}

async function isDatabaseEmpty(databaseUrl) {
  // Every other record refers to a row of one of these tables.
  const rows = await queryDatabase(
    databaseUrl,
    `select 1 from companies union all select 1 from users
     union all select 1 from entities union all select 1 from tariffs limit 1`,
  );
  return rows.length === 0;
}

async function isDatabaseDisposable(databaseUrl) {
  const tables = await queryDatabase(
    databaseUrl,
    "select tablename from pg_tables where schemaname = 'public'",
  );
  if (!tables.some(table => table.tablename === 'trap_jobs')) {
    return tables.length === 0;
  }
  const usernames = await listUsernames(databaseUrl);
  return (
    DEMO_ACCOUNTS.every(({username}) => usernames.includes(username)) ||
    isDatabaseEmpty(databaseUrl)
  );
}

/** Creates and migrates the database, and seeds it when it is empty. */
export async function prepareDevDatabase(settings) {
  assertServerInstalled();
  await createDatabaseIfAbsent(settings.databaseUrl);
  await migrateDatabase(settings.databaseUrl);
  await mkdir(settings.photoDirectory, {recursive: true});

  if (await isDatabaseEmpty(settings.databaseUrl)) {
    console.log('Seeding the demo data…');
    // The seed imports the server's packages, so it loads after the check above.
    const {seedDemoData} = await import('../seed.mjs');
    await seedDemoData(settings);
  }
}

export async function deleteDevDatabase({databaseUrl, photoDirectory}) {
  await createDatabaseIfAbsent(databaseUrl);
  if (!(await isDatabaseDisposable(databaseUrl))) {
    throw new SetupError(
      `Database "${getDatabaseName(databaseUrl)}" holds data and lacks the demo accounts, so it was not reset.\nSet DATABASE_URL to another database.`,
    );
  }
  await dropDatabase(databaseUrl);
  await rm(photoDirectory, {recursive: true, force: true});
}
