import {randomBytes} from 'node:crypto';
import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {
  createDatabaseIfAbsent,
  dropDatabase,
  getDatabaseUrl,
  queryDatabase,
} from '../../dev/backend/database.mjs';
import {
  migrateDatabase,
  runServerScript,
  startServerProcess,
} from '../../dev/backend/serverProcess.mjs';
import {createHttpClient, createUserClient} from './apiClient.mjs';
import {buildFixtures} from './fixtures.mjs';

const DEADLOCK_DETECTED = '40P01';

async function createApiKey(environment) {
  const stdout = await runServerScript(
    'src/admin/cli.js',
    ['api-key', 'create', 'test'],
    environment,
  );
  return stdout.trim();
}

async function deleteRecords(databaseUrl) {
  const tables = await queryDatabase(
    databaseUrl,
    "select tablename from pg_tables where schemaname = 'public' and tablename <> 'api_keys'",
  );
  const tableList = tables.map(table => table.tablename).join(', ');
  try {
    await queryDatabase(databaseUrl, `truncate ${tableList} restart identity`);
  } catch (error) {
    // The server may still be handling a request of the previous test.
    if (error.code !== DEADLOCK_DETECTED) {
      throw error;
    }
    await deleteRecords(databaseUrl);
  }
}

/** @param {{url: string, apiKey: string, databaseUrl: string, photoDirectory: string, timeZone: string}} connection */
export function connectToServer(connection) {
  const {url, apiKey, databaseUrl} = connection;
  const password = randomBytes(8).toString('hex');
  const admin = createHttpClient(`${url}/admin`, {'X-API-Key': apiKey});

  function importRows(resource, rows) {
    return admin.post(`/imports/${resource}`, {
      rows: resource === 'users' ? rows.map(row => ({password, ...row})) : rows,
    });
  }

  /** Replaces all records with the fixtures. Each key of `overrides` replaces one resource's rows. */
  async function loadFixtures(overrides) {
    await deleteRecords(databaseUrl);
    const rowsByResource = {...buildFixtures(), ...overrides};
    for (const [resource, rows] of Object.entries(rowsByResource)) {
      if (rows.length > 0) {
        await importRows(resource, rows);
      }
    }
  }

  return {
    ...connection,
    password,
    admin,
    importRows,
    loadFixtures,
    signIn: username => createUserClient(url, {username, password}),
    runSql: (statement, values) =>
      queryDatabase(databaseUrl, statement, values),
  };
}

/** Starts the real server on an empty database and photo directory. `stop` deletes both. */
export async function startTestServer({timeZone}) {
  const databaseUrl = getDatabaseUrl(
    `trapline_test_${randomBytes(8).toString('hex')}`,
  );
  await createDatabaseIfAbsent(databaseUrl);
  const photoDirectory = await mkdtemp(path.join(tmpdir(), 'trapline-photos-'));
  const environment = {
    DATABASE_URL: databaseUrl,
    PHOTO_DIRECTORY: photoDirectory,
    TIME_ZONE: timeZone,
    HOST: '127.0.0.1',
    PORT: '0',
  };

  async function deleteData() {
    await dropDatabase(databaseUrl);
    await rm(photoDirectory, {recursive: true, force: true});
  }

  try {
    await migrateDatabase(databaseUrl);
    const apiKey = await createApiKey(environment);
    const {url, stop} = await startServerProcess(environment);
    const connection = {url, apiKey, databaseUrl, photoDirectory, timeZone};
    // After SIGTERM the server would wait for the sockets of aborted calls.
    return {
      ...connectToServer(connection),
      connection,
      stop: () => stop('SIGKILL').finally(deleteData),
    };
  } catch (error) {
    await deleteData();
    throw error;
  }
}
