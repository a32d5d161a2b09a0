import {createCursorError} from '../../pagination.js';
import {getCrewDriverId} from '../auth/crew.js';
import {findDriverMessages, findLatestMessageId} from './queries.js';

const PAGE_SIZE = 100;
const MESSAGE_ID = /^\d{1,15}$/;

async function readMessages(db, driverId, afterId) {
  const latestId = await findLatestMessageId(db);
  const rows = await findDriverMessages(db, {
    driverId,
    afterId,
    latestId,
    limit: PAGE_SIZE,
  });
  return {
    items: rows.map(row => row.payload),
    nextCursor: String(rows.length === PAGE_SIZE ? rows.at(-1).id : latestId),
  };
}

/** Returns the messages after `cursor`, waiting up to `timeoutMs` for the first. */
export async function pollPushMessages(
  db,
  {user, cursor, pushListener, timeoutMs, signal},
) {
  if (cursor === undefined) {
    return {items: [], nextCursor: String(await findLatestMessageId(db))};
  }
  if (!MESSAGE_ID.test(cursor)) {
    throw createCursorError(cursor);
  }
  const driverId = getCrewDriverId(user);

  let stopWaiting;
  const waitEnded = new Promise(resolve => {
    stopWaiting = resolve;
  });
  // The subscription precedes the first read, so no notification is missed.
  const unsubscribe = pushListener.subscribe(driverId, stopWaiting);
  const timer = setTimeout(stopWaiting, timeoutMs);
  signal.addEventListener('abort', stopWaiting);
  try {
    const page = await readMessages(db, driverId, Number(cursor));
    if (page.items.length > 0) {
      return page;
    }
    await waitEnded;
    return signal.aborted
      ? page
      : await readMessages(db, driverId, Number(page.nextCursor));
  } finally {
    clearTimeout(timer);
    unsubscribe();
  }
}
