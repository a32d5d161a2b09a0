import pg from 'pg';
import {SetupError} from '../../scripts/setupError.mjs';

export const DATABASE_URL =
  process.env.DATABASE_URL || 'postgres://localhost:5432/trapline';

const URL_FORMAT = 'postgres://user:password@host:5432/trapline';
const CONNECTION_TIMEOUT_MS = 5000;
const INSUFFICIENT_PRIVILEGE = '42501';

function parseDatabaseUrl(databaseUrl) {
  const url = URL.parse(databaseUrl);
  if (!url?.protocol.startsWith('postgres') || url.pathname.length <= 1) {
    throw new SetupError(`DATABASE_URL must have the form ${URL_FORMAT}`);
  }
  return url;
}

export function getDatabaseName(databaseUrl) {
  return decodeURIComponent(parseDatabaseUrl(databaseUrl).pathname.slice(1));
}

/** Returns the URL of `databaseName` on the server that DATABASE_URL names. */
export function getDatabaseUrl(databaseName) {
  const url = parseDatabaseUrl(DATABASE_URL);
  url.pathname = `/${databaseName}`;
  return url.href;
}

function describeConnectionError(error, {host, port}) {
  return error.code === 'ECONNREFUSED'
    ? `PostgreSQL is not running at ${host}:${port}.\nStart it, or set DATABASE_URL to ${URL_FORMAT}`
    : `Cannot log in to PostgreSQL at ${host}:${port}: ${error.message}\nSet DATABASE_URL to ${URL_FORMAT}`;
}

/** Runs one statement on its own connection and resolves with the rows. */
export async function queryDatabase(databaseUrl, statement, values) {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  try {
    await client.connect().catch(error => {
      throw new SetupError(describeConnectionError(error, client));
    });
    const {rows} = await client.query(statement, values);
    return rows;
  } catch (error) {
    if (error.code === INSUFFICIENT_PRIVILEGE) {
      throw new SetupError(
        `PostgreSQL user "${client.user}": ${error.message}.\nSet DATABASE_URL to a user that has CREATEDB and owns the database.`,
      );
    }
    throw error;
  } finally {
    await client.end();
  }
}

function queryMaintenanceDatabase(statement, values) {
  return queryDatabase(getDatabaseUrl('postgres'), statement, values);
}

export async function assertPostgresAvailable() {
  await queryMaintenanceDatabase('select 1');
}

export async function createDatabaseIfAbsent(databaseUrl) {
  const name = getDatabaseName(databaseUrl);
  const rows = await queryMaintenanceDatabase(
    'select 1 from pg_database where datname = $1',
    [name],
  );
  if (rows.length === 0) {
    await queryMaintenanceDatabase(
      `create database ${pg.escapeIdentifier(name)}`,
    );
  }
}

// "with (force)" fails for a non-superuser while an autovacuum worker is connected.
export async function dropDatabase(databaseUrl) {
  const name = getDatabaseName(databaseUrl);
  await queryMaintenanceDatabase(
    'select pg_terminate_backend(pid) from pg_stat_activity where datname = $1 and usename = current_user',
    [name],
  );
  await queryMaintenanceDatabase(
    `drop database if exists ${pg.escapeIdentifier(name)}`,
  );
}
