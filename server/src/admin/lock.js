import {sql} from 'drizzle-orm';
import {runTransaction} from '../db/client.js';

/**
 * Calls `callback(tx)` in a transaction that excludes every other back-office
 * write, so the records that it validates against cannot change before it
 * commits. Calls from the app do not take this lock.
 */
export function runBackOfficeTransaction(db, callback) {
  return runTransaction(db, async tx => {
    await tx.execute(
      sql`select pg_advisory_xact_lock(hashtext('back_office'), 0)`,
    );
    return callback(tx);
  });
}
