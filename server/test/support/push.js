import {sql} from 'drizzle-orm';
import {expect} from 'vitest';
import {getRecord} from './scenarios.js';

// Under the server's 25 s, so that only a notification ends a poll in time.
const POLL_TIMEOUT_MS = 15000;

export async function getPushCursor(actor) {
  const {nextCursor} = await getRecord(actor, '/push-messages');
  return nextCursor;
}

/**
 * Starts a long poll and resolves once the server has read the message table
 * and is waiting. `page` is a promise of the response body.
 */
export async function startPushPoll(db, actor) {
  const cursor = await getPushCursor(actor);
  const {rows} = await db.execute(sql`select now()`);
  const page = actor.api
    .get('/push-messages')
    .query({cursor})
    .timeout(POLL_TIMEOUT_MS)
    .then(response => response.body);

  const countMessageReads = async () => {
    const {rowCount} = await db.execute(sql`
      select from pg_stat_activity
      where datname = current_database() and state = 'idle'
        and query_start > ${rows[0].now} and query like '%"payload" from "push_messages"%'
    `);
    return rowCount;
  };
  await expect.poll(countMessageReads).toBe(1);
  return {page};
}
