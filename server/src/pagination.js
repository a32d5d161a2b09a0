import {sql} from 'drizzle-orm';
import {ApiError} from './errors.js';
import {isTimestamp, isUuid} from './formats.js';

export function createCursorError(cursor) {
  return new ApiError(
    'invalid_request',
    `cursor "${cursor}" is not a nextCursor of this list`,
  );
}

/** Returns the cursor of a list that is ordered by a timestamp and then by id. */
export function encodeCursor(time, id) {
  return Buffer.from(`${time.toISOString()} ${id}`).toString('base64url');
}

/** Returns the placeholder values of `isBeforeCursor` and `isAfterCursor`. */
export function decodeCursor(cursor) {
  if (cursor === undefined) {
    return {};
  }
  const [cursorTime, cursorId] = Buffer.from(cursor, 'base64url')
    .toString()
    .split(' ');
  if (!isTimestamp(cursorTime) || !isUuid(cursorId)) {
    throw createCursorError(cursor);
  }
  return {cursorTime: new Date(cursorTime), cursorId};
}

const CURSOR_ROW = sql`(${sql.placeholder('cursorTime')}, ${sql.placeholder('cursorId')})`;

export function isBeforeCursor(timeColumn, idColumn) {
  return sql`(${timeColumn}, ${idColumn}) < ${CURSOR_ROW}`;
}

export function isAfterCursor(timeColumn, idColumn) {
  return sql`(${timeColumn}, ${idColumn}) > ${CURSOR_ROW}`;
}

/** Builds a page from up to `limit + 1` rows; the extra row signals a next page. */
export function buildPage(rows, limit, getCursor) {
  const items = rows.slice(0, limit);
  return {
    items,
    nextCursor: rows.length > limit ? getCursor(items.at(-1)) : null,
  };
}
