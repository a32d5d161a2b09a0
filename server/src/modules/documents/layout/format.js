import {DateTime} from 'luxon';

const LOCALE = 'en-US';
const DATE_FORMAT = 'd MMM yyyy';

const numberFormat = new Intl.NumberFormat(LOCALE, {maximumFractionDigits: 4});
const moneyFormat = new Intl.NumberFormat(LOCALE, {minimumFractionDigits: 2});
const signedFormat = new Intl.NumberFormat(LOCALE, {
  maximumFractionDigits: 1,
  signDisplay: 'exceptZero',
});

function convertToZone(date, timeZone) {
  return DateTime.fromJSDate(date, {zone: timeZone, locale: LOCALE});
}

export function formatDate(date, timeZone) {
  return convertToZone(date, timeZone).toFormat(DATE_FORMAT);
}

export function formatTime(date, timeZone) {
  return convertToZone(date, timeZone).toFormat('HH:mm');
}

export function formatDateTime(date, timeZone) {
  return `${formatDate(date, timeZone)}, ${formatTime(date, timeZone)}`;
}

/** @param {string} calendarDate YYYY-MM-DD */
export function formatCalendarDate(calendarDate) {
  return DateTime.fromISO(calendarDate, {zone: 'utc', locale: LOCALE}).toFormat(
    DATE_FORMAT,
  );
}

export function formatLitres(litres) {
  return `${numberFormat.format(litres)} L`;
}

export function formatCubicMetres(volumeM3) {
  return `${numberFormat.format(volumeM3)} m³`;
}

/** @param {string} amount A decimal string, which Intl formats without rounding. */
export function formatMoney(amount, currency) {
  return `${currency} ${moneyFormat.format(amount)}`;
}

export function formatSignedPercent(percent) {
  return `${signedFormat.format(percent)}%`;
}
