import {normalizeDigits} from '@trapline/domain';
import {DateTime, FixedOffsetZone, Info} from 'luxon';
import {catchCellError, CellError} from '../errors.js';
import {collapseSpaces, convertCellToText} from './text.js';

const MIN_YEAR = 1970;
const MAX_YEAR = 2099;
const MONTH_COUNT = 12;
const MONTH_NAMES = Info.months('long', {locale: 'en'}).map(name =>
  name.toLowerCase(),
);

// `first` and `second` are the day and the month, in either order.
const DATE_PATTERNS = [
  /^(?<year>\d{4})[-/.](?<month>\d\d?)[-/.](?<day>\d\d?)$/,
  /^(?<year>\d{4})(?<month>\d\d)(?<day>\d\d)$/,
  /^(?<first>\d\d?)[-/.](?<second>\d\d?)[-/.](?<year>\d{4}|\d\d)$/,
  /^(?<day>\d\d?)(st|nd|rd|th)?[-/ ](?<monthName>[a-z]{3,9})\.?,?[-/ ](?<year>\d{4}|\d\d)$/,
  /^(?<monthName>[a-z]{3,9})\.? (?<day>\d\d?)(st|nd|rd|th)?,? (?<year>\d{4})$/,
];
const WEEKDAY_PREFIX = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*,? /;
const TIME_SUFFIX =
  /(t|,? )(?<hour>\d\d?):(?<minute>\d\d)(:(?<second>\d\d)([.,](?<fraction>\d+))?)? ?(?<meridiem>am|pm)? ?(?<utc>z|utc|gmt)?((?<offsetHours>[+-](1[0-4]|0?\d)):?(?<offsetMinutes>[0-5]\d)?)?$/;
// A visit window such as 08:00-10:00 also reads as a time with a UTC offset.
const TIME_RANGE = / \d\d?:\d\d-\d\d?:\d\d$/;
const SERIAL_NUMBER = /^\d{5}([.,]\d+)?$/;

// An .xlsx date has no time zone: the reader returns its wall-clock time as
// UTC, with the rounding error of a fraction of a day.
function formatSpreadsheetDate(date) {
  const epochSeconds = Math.round(date.getTime() / 1000);
  return DateTime.fromSeconds(epochSeconds, {zone: 'utc'}).toFormat(
    'yyyy-MM-dd HH:mm:ss',
  );
}

function matchDateTime(cell) {
  const text = normalizeDigits(
    cell instanceof Date
      ? formatSpreadsheetDate(cell)
      : collapseSpaces(convertCellToText(cell)),
  ).toLowerCase();
  const timeMatch = TIME_SUFFIX.exec(text);
  const dateText = text.slice(0, timeMatch?.index).replace(WEEKDAY_PREFIX, '');
  const datePattern = DATE_PATTERNS.find(pattern => pattern.test(dateText));
  return {date: datePattern?.exec(dateText).groups, time: timeMatch?.groups};
}

function getImpliedDateOrder({first, second} = {}) {
  const isFirstDay = Number(first) > MONTH_COUNT;
  const isSecondDay = Number(second) > MONTH_COUNT;
  if (isFirstDay === isSecondDay) {
    return undefined;
  }
  return isFirstDay ? 'dmy' : 'mdy';
}

function resolveDayAndMonth(date, dateOrder) {
  const {day, month, monthName, first, second} = date;
  if (monthName) {
    const index = MONTH_NAMES.findIndex(name => name.startsWith(monthName));
    return [day, index + 1];
  }
  if (month) {
    return [day, month];
  }
  const order = dateOrder ?? getImpliedDateOrder(date);
  if (!order && Number(first) !== Number(second)) {
    throw new CellError(
      'The order of day and month is ambiguous; pass --date-order dmy or mdy (dateOrder in the API)',
    );
  }
  return order === 'mdy' ? [second, first] : [first, second];
}

function resolveDate(date, dateOrder) {
  const [day, month] = resolveDayAndMonth(date, dateOrder).map(Number);
  return {year: Number(date.year.padStart(4, '20')), month, day};
}

function resolveTime({hour, minute, second = 0, fraction = '', meridiem}) {
  if (meridiem && Number(hour) > 12) {
    throw new CellError('Expected an hour from 1 to 12 with AM or PM');
  }
  const meridiemHours = meridiem === 'pm' ? 12 : 0;
  return {
    hour: meridiem ? (Number(hour) % 12) + meridiemHours : Number(hour),
    minute: Number(minute),
    second: Number(second),
    millisecond: Number(fraction.padEnd(3, '0').slice(0, 3)),
  };
}

function resolveZone({utc, offsetHours, offsetMinutes = '00'} = {}, timeZone) {
  if (offsetHours) {
    return FixedOffsetZone.parseSpecifier(`UTC${offsetHours}:${offsetMinutes}`);
  }
  return utc ? 'utc' : timeZone;
}

function parseDateTime(cell, {timeZone, dateOrder}) {
  const {date, time} = matchDateTime(cell);
  if (!date) {
    throw new CellError(
      SERIAL_NUMBER.test(convertCellToText(cell))
        ? 'The value is a spreadsheet serial number; format the column as a date'
        : 'Expected a date such as 2026-03-14 or 2026-03-14 08:30',
    );
  }
  if (TIME_RANGE.test(convertCellToText(cell))) {
    throw new CellError(
      'Expected one time, not a time range; write a UTC offset after the seconds, as in 08:00:00-05:00',
    );
  }
  const units = {
    ...resolveDate(date, dateOrder),
    ...(time && resolveTime(time)),
  };
  const zone = resolveZone(time, timeZone);
  const dateTime = DateTime.fromObject(units, {zone});
  if (!dateTime.isValid) {
    throw new CellError(
      `The date or time does not exist (read as day ${units.day}, month ${units.month})`,
    );
  }
  if (units.year < MIN_YEAR || units.year > MAX_YEAR) {
    throw new CellError(`Expected a year from ${MIN_YEAR} to ${MAX_YEAR}`);
  }
  return dateTime;
}

function isValidDate(cell) {
  return (
    catchCellError(() => parseDateTime(cell, {timeZone: 'utc'})) !== undefined
  );
}

/**
 * Returns the date order that the valid dates in `cells` imply, or undefined
 * when they imply neither order or both.
 */
export function inferDateOrder(cells) {
  const dateOrders = new Set();
  for (const cell of cells) {
    const dateOrder = getImpliedDateOrder(matchDateTime(cell).date);
    if (dateOrder && !dateOrders.has(dateOrder) && isValidDate(cell)) {
      dateOrders.add(dateOrder);
    }
  }
  return dateOrders.size === 1 ? [...dateOrders][0] : undefined;
}

/** Returns a Date. A time with no offset is in `options.timeZone`. */
export function parseTimestamp(cell, options) {
  return parseDateTime(cell, options).toJSDate();
}

export function parsePastTimestamp(cell, options) {
  const timestamp = parseTimestamp(cell, options);
  if (timestamp > options.now) {
    throw new CellError('The date is in the future');
  }
  return timestamp;
}

/** Returns YYYY-MM-DD. Refuses a time that is on another day in `options.timeZone`. */
export function parseCalendarDate(cell, options) {
  const dateTime = parseDateTime(cell, options);
  const writtenDate = dateTime.toISODate();
  const localDate = dateTime.setZone(options.timeZone).toISODate();
  if (localDate !== writtenDate) {
    throw new CellError(
      `The time is on ${localDate} in ${options.timeZone}; write ${localDate} or ${writtenDate} with no time`,
    );
  }
  return writtenDate;
}
