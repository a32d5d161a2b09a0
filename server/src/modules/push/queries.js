import {and, eq, gt, lte, max, or, sql} from 'drizzle-orm';
import {pushMessages, users} from '../../db/schema/index.js';

export const PUSH_CHANNEL = 'push_messages';

/** Sends `payload` to the ticket's driver and to the other drivers of its tanker. */
export async function publishTicketMessage(tx, {ticket, payload, now}) {
  const drivers = await tx
    .select({id: users.id})
    .from(users)
    .where(
      and(
        eq(users.role, 'driver'),
        eq(users.companyId, ticket.companyId),
        or(eq(users.id, ticket.driverId), eq(users.tankerId, ticket.tankerId)),
      ),
    );
  if (drivers.length === 0) {
    return;
  }
  // PostgreSQL delivers notifications when the transaction commits.
  for (const driver of drivers) {
    await tx.execute(sql`select pg_notify(${PUSH_CHANNEL}, ${driver.id})`);
  }
  // The lock makes messages commit in id order, so that a cursor skips none.
  await tx.execute(
    sql`select pg_advisory_xact_lock(hashtext(${PUSH_CHANNEL}))`,
  );
  await tx
    .insert(pushMessages)
    .values(drivers.map(({id}) => ({driverId: id, payload, createdAt: now})));
}

export async function findLatestMessageId(db) {
  const [{id}] = await db.select({id: max(pushMessages.id)}).from(pushMessages);
  return id ?? 0;
}

export function findDriverMessages(db, {driverId, afterId, latestId, limit}) {
  return db
    .select({id: pushMessages.id, payload: pushMessages.payload})
    .from(pushMessages)
    .where(
      and(
        eq(pushMessages.driverId, driverId),
        gt(pushMessages.id, afterId),
        lte(pushMessages.id, latestId),
      ),
    )
    .orderBy(pushMessages.id)
    .limit(limit);
}
