import {getTrapDueTime, getTrapStatus} from '@trapline/domain';
import {isUuid} from '../../formats.js';
import {buildPage, createCursorError} from '../../pagination.js';
import {
  countSyncEntities,
  countSyncTraps,
  findOldestTransactionStart,
  findSyncEntities,
  findSyncTraps,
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
  // Reading this after the rows would miss a transaction that commits in between.
  const nextUpdatedSince = await findOldestTransactionStart(db);
  const [rows, totalCount] = await Promise.all([
    findRows(db, {updatedSince, cursor, limit: limit + 1}),
    countRows(db, updatedSince),
  ]);
  return {
    ...buildPage(rows, limit, row => row.id),
    totalCount,
    nextUpdatedSince,
  };
}

export function listEntities(db, {query}) {
  return readSyncPage(db, query, {
    findRows: findSyncEntities,
    countRows: countSyncEntities,
  });
}

export async function listTraps(db, {query, now}) {
  const page = await readSyncPage(db, query, {
    findRows: findSyncTraps,
    countRows: countSyncTraps,
  });
  return {...page, items: page.items.map(trap => addTrapStatus(trap, now))};
}
