import {getTrapDueTime, getTrapStatus} from '@trapline/domain';

/** @param {import('../../store/slices/registry').CachedTrap} trap */
export function getTrapSchedule(trap, now) {
  const dueAt = getTrapDueTime(trap.lastCleanedAt, trap.cleaningIntervalDays);
  return {dueAt, status: getTrapStatus(dueAt, now)};
}
