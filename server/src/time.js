import {DateTime} from 'luxon';

/** Returns the calendar date of `time` in `timeZone`, as YYYY-MM-DD. */
export function getLocalDate(time, timeZone) {
  return DateTime.fromJSDate(time, {zone: timeZone}).toISODate();
}

/** Returns the inclusive `start` and exclusive `end` of a day in `timeZone`. */
export function getDayRange(calendarDate, timeZone) {
  const start = DateTime.fromISO(calendarDate, {zone: timeZone});
  const end = start.plus({days: 1}).startOf('day');
  return {start: start.toJSDate(), end: end.toJSDate()};
}

/**
 * Returns the time that a phone reported, or `now` when that time is absent, in
 * the future, or before any of the `notBefore` times.
 */
export function resolvePhoneTime(timestamp, {notBefore, now}) {
  const time = new Date(timestamp ?? now);
  const isPlausible = time <= now && notBefore.every(limit => time >= limit);
  return isPlausible ? time : now;
}
