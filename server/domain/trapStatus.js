export const MS_PER_DAY = 24 * 60 * 60 * 1000;
export const DUE_WINDOW_MS = 7 * MS_PER_DAY;

/**
 * Returns the end of a trap's cleaning interval in epoch milliseconds, or
 * -Infinity for a trap that has never been cleaned.
 *
 * @param {number | null} lastCleanedAtMs
 * @param {number} cleaningIntervalDays
 */
export function getTrapDueTime(lastCleanedAtMs, cleaningIntervalDays) {
  return lastCleanedAtMs === null
    ? -Infinity
    : lastCleanedAtMs + cleaningIntervalDays * MS_PER_DAY;
}

/** @returns {'ok' | 'due' | 'overdue'} */
export function getTrapStatus(dueAtMs, nowMs) {
  if (nowMs > dueAtMs) {
    return 'overdue';
  }
  return dueAtMs - nowMs < DUE_WINDOW_MS ? 'due' : 'ok';
}
