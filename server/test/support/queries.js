import {eq, sql} from 'drizzle-orm';
import {expect, onTestFinished} from 'vitest';
import {auditEvents} from '../../src/db/schema/index.js';

export async function findRow(db, table, id) {
  const [row] = await db.select().from(table).where(eq(table.id, id));
  return row;
}

export function findAuditEvents(db, recordId) {
  return db
    .select()
    .from(auditEvents)
    .where(eq(auditEvents.recordId, recordId))
    .orderBy(auditEvents.id);
}

/** Runs `statement` in a transaction that stays open until `commit` is called. */
export async function openTransaction(db, statement, values) {
  const connection = await db.$client.connect();
  onTestFinished(() => connection.release(true));
  await connection.query('begin');
  await connection.query(statement, values);
  return {commit: () => connection.query('commit')};
}

/** Holds a request's row lock, which blocks every job for it, until `commit`. */
export function lockRequestRow(db, requestId) {
  return openTransaction(db, 'select from requests where id = $1 for update', [
    requestId,
  ]);
}

/** Resolves when one statement in the database is waiting for a lock. */
export async function waitForBlockedStatement(db) {
  const countBlockedStatements = async () => {
    const {rowCount} = await db.execute(sql`
      select from pg_stat_activity
      where datname = current_database() and wait_event_type = 'Lock'
    `);
    return rowCount;
  };
  await expect.poll(countBlockedStatements).toBe(1);
}
