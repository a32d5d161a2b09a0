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
export async function runMaintenanceStatement(statement) {
  const client = new pg.Client(getDatabaseUrl('postgres'));
  try {
    await client.connect();
    await client.query(statement);
  } finally {
    await client.end();
  }
}

export function dropDatabase(databaseName) {
  return runMaintenanceStatement(`drop database ${databaseName} with (force)`);
}
