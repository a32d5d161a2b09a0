import {getTrapDueTime, getTrapStatus} from '@trapline/domain';
import {isUuid} from '../../formats.js';
import {buildPage, createCursorError} from '../../pagination.js';
import {
  ENTITY_SYNC_QUERIES,
  findOldestTransactionStart,
  TRAP_SYNC_QUERIES,
} from './queries.js';

export function addTrapStatus(trap, now) {
  const dueAtMs = getTrapDueTime(
    trap.lastCleanedAt?.getTime() ?? null,
    trap.cleaningIntervalDays,
  );
  return {...trap, status: getTrapStatus(dueAtMs, now.getTime())};
}

async function readSyncPage(db, query, {findRows, countRows}) {
  const {updatedSince, cursor, limit} = query;
  if (cursor !== undefined && !isUuid(cursor)) {
    throw createCursorError(cursor);
  }
  const filters = updatedSince
    ? {updatedSince: new Date(updatedSince)}
    : {isActive: true};
  // Reading this after the rows would miss a transaction that commits in between.
  const nextUpdatedSince = await findOldestTransactionStart(db);
  const [rows, [{totalCount}]] = await Promise.all([
    findRows(db, {...filters, cursor, limit: limit + 1}),
    countRows(db, filters),
  ]);
  return {
    ...buildPage(rows, limit, row => row.id),
    totalCount,
    nextUpdatedSince,
  };
}

export function listEntities(db, {query}) {
  return readSyncPage(db, query, ENTITY_SYNC_QUERIES);
}

export async function listTraps(db, {query, now}) {
  const page = await readSyncPage(db, query, TRAP_SYNC_QUERIES);
  return {...page, items: page.items.map(trap => addTrapStatus(trap, now))};
}
