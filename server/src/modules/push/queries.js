import {and, eq, gt, lte, max, or, sql} from 'drizzle-orm';
import {definePreparedQuery} from '../../db/preparedQuery.js';
import {pushMessages, users} from '../../db/schema/index.js';

export const PUSH_CHANNEL = 'push_messages';

/** Sends `payload` to the ticket's driver and to the other drivers of its tanker. */
export async function publishTicketMessage(tx, {ticket, payload, now}) {
  const isRecipient = and(
    eq(users.role, 'driver'),
    eq(users.companyId, ticket.companyId),
    or(eq(users.id, ticket.driverId), eq(users.tankerId, ticket.tankerId)),
  );
  // The lock makes messages commit in id order, so that a cursor skips none. It
  // blocks every other publisher, so this is the last statement of a transaction.
  // PostgreSQL delivers the notifications when the transaction commits.
  await tx.execute(sql`
    insert into ${pushMessages} (driver_id, payload, created_at)
    select ${users.id}, ${JSON.stringify(payload)}, ${now}
    from pg_advisory_xact_lock(hashtext(${PUSH_CHANNEL})), ${users}
    where ${isRecipient}
    returning pg_notify(${PUSH_CHANNEL}, driver_id::text)
  `);
}

const queryLatestMessageId = definePreparedQuery('latest_message_id', db =>
  db.select({id: max(pushMessages.id)}).from(pushMessages),
);

export async function findLatestMessageId(db) {
  const [{id}] = await queryLatestMessageId(db);
  return id ?? 0;
}

/** Takes `{driverId, afterId, latestId, limit}`. */
export const findDriverMessages = definePreparedQuery('driver_messages', db =>
  db
    .select({id: pushMessages.id, payload: pushMessages.payload})
    .from(pushMessages)
    .where(
      and(
        eq(pushMessages.driverId, sql.placeholder('driverId')),
        gt(pushMessages.id, sql.placeholder('afterId')),
        lte(pushMessages.id, sql.placeholder('latestId')),
      ),
    )
    .orderBy(pushMessages.id)
    .limit(sql.placeholder('limit')),
);
