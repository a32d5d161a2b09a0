import {DateTime} from 'luxon';

/** Formats `date` as `YYYY-MM-DD HH:mm:ss`, which spreadsheets read as a time. */
export function formatLocalTime(date, timeZone) {
  return DateTime.fromJSDate(date, {zone: timeZone}).toFormat(
    'yyyy-MM-dd HH:mm:ss',
  );
}
