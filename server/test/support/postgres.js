import {randomBytes} from 'node:crypto';
import pg from 'pg';

const SERVER_URL =
  process.env.DATABASE_URL || 'postgres://localhost:5432/postgres';

export function generateDatabaseName() {
  return `trapline_test_${randomBytes(8).toString('hex')}`;
}

export function getDatabaseUrl(databaseName) {
  const url = new URL(SERVER_URL);
  url.pathname = `/${databaseName}`;
  return url.href;
}

// The database that DATABASE_URL names may not exist yet, so statements run in
// the maintenance database.
export async function runMaintenanceStatement(statement, values) {
  const client = new pg.Client(getDatabaseUrl('postgres'));
  try {
    await client.connect();
    await client.query(statement, values);
  } finally {
    await client.end();
  }
}

// "with (force)" fails for a non-superuser while an autovacuum worker is connected.
export async function dropDatabase(databaseName) {
  await runMaintenanceStatement(
    'select pg_terminate_backend(pid) from pg_stat_activity where datname = $1 and usename = current_user',
    [databaseName],
  );
  await runMaintenanceStatement(`drop database ${databaseName}`);
}
