import {drizzle} from 'drizzle-orm/node-postgres';
import pg from 'pg';

const POOL_SIZE = 10;
const CONNECTION_TIMEOUT_MS = 5000;
const KEEP_ALIVE_DELAY_MS = 10000;

const databaseByConnection = new WeakMap();

function wrapClient(client) {
  return drizzle({client, casing: 'snake_case'});
}

// A lost connection rejects its queries and leaves the pool. It also emits
// 'error', which terminates the process unless the event has a listener.
function ignoreConnectionError() {}

export function getConnectionOptions(databaseUrl) {
  return {
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
    options: '-c TimeZone=UTC',
  };
}

/** Returns a Drizzle database on a connection pool. It connects on first use. */
export function createDatabase(databaseUrl) {
  const pool = new pg.Pool({
    ...getConnectionOptions(databaseUrl),
    max: POOL_SIZE,
  });
  pool.on('error', ignoreConnectionError);
  pool.on('connect', client => client.on('error', ignoreConnectionError));
  return wrapClient(pool);
}

export function closeDatabase(db) {
  return db.$client.end();
}

/**
 * Calls `callback(tx)` in a transaction and returns its result.
 *
 * Unlike `db.transaction`, it returns the connection to the pool when BEGIN
 * fails, and passes the same `tx` object for a connection every time, so that
 * prepared queries are built once per connection.
 */
export async function runTransaction(db, callback) {
  const connection = await db.$client.connect();
  try {
    if (!databaseByConnection.has(connection)) {
      databaseByConnection.set(connection, wrapClient(connection));
    }
    const tx = databaseByConnection.get(connection);
    return await tx.transaction(() => callback(tx));
  } finally {
    connection.release();
  }
}
