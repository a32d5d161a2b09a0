import {eq} from 'drizzle-orm';
import {idempotencyKeys} from '../../db/schema/index.js';

/**
 * Returns false when `key.recordId` exists. If an open transaction has inserted
 * it, the statement waits for that transaction's outcome.
 */
export async function insertIdempotencyKey(tx, key) {
  const {rowCount} = await tx
    .insert(idempotencyKeys)
    .values(key)
    .onConflictDoNothing();
  return rowCount === 1;
}

export async function findIdempotencyKey(tx, recordId) {
  const [key] = await tx
    .select()
    .from(idempotencyKeys)
    .where(eq(idempotencyKeys.recordId, recordId));
  return key;
}
