import {eq} from 'drizzle-orm';
import {defineWriteQuery} from '../../db/preparedQuery.js';
import {idempotencyKeys} from '../../db/schema/index.js';

const executeInsert = defineWriteQuery(
  'insert_idempotency_key',
  (db, columns) =>
    db.insert(idempotencyKeys).values(columns).onConflictDoNothing(),
);

/**
 * Returns false when `key.recordId` exists. If an open transaction has inserted
 * it, the statement waits for that transaction's outcome.
 */
export async function insertIdempotencyKey(tx, key) {
  const {rowCount} = await executeInsert(tx, key);
  return rowCount === 1;
}

export async function findIdempotencyKey(tx, recordId) {
  const [key] = await tx
    .select()
    .from(idempotencyKeys)
    .where(eq(idempotencyKeys.recordId, recordId));
  return key;
}
