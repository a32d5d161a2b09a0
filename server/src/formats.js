import {z} from 'zod';

const UUID_PATTERN = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;

// Within these years, a time in any zone has the four-digit year that both
// PostgreSQL and RFC 3339 accept.
const MIN_YEAR = 1000;
const MAX_YEAR = 9998;

const timestampSchema = z.iso.datetime({offset: true});
const calendarDateSchema = z.iso.date();

function hasSupportedYear(text) {
  const year = Number(text.slice(0, 4));
  return year >= MIN_YEAR && year <= MAX_YEAR;
}

/** Accepts only the form that PostgreSQL returns, so that ids compare as strings. */
export function isUuid(text) {
  return UUID_PATTERN.test(text);
}

export function isTimestamp(text) {
  return timestampSchema.safeParse(text).success && hasSupportedYear(text);
}

export function isCalendarDate(text) {
  return calendarDateSchema.safeParse(text).success && hasSupportedYear(text);
}
