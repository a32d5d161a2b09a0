import moment from 'moment';
import {formatNumber, i18n, LANGUAGES} from '../languages/i18n';
import {addDays, toCalendarDate} from './dates';

// Each function that takes `time` accepts a timestamp, epoch milliseconds or YYYY-MM-DD.

function formatMoment(time, formatKey) {
  return moment(time).locale(i18n.language).format(i18n.t(formatKey));
}

function getRelativeDayName(time, now) {
  const today = toCalendarDate(now);
  const keysByDate = {
    [addDays(today, -1)]: 'common.yesterday',
    [today]: 'common.today',
    [addDays(today, 1)]: 'common.tomorrow',
  };
  const key = keysByDate[toCalendarDate(time)];
  return key && i18n.t(key);
}

export function formatTime(time) {
  return formatMoment(time, 'formats.time');
}

/** For example "8 Jan 2027". */
export function formatDate(time) {
  return formatMoment(time, 'formats.date');
}

/** For example "8 Jan", with the year when it is ten months or more away. */
export function formatShortDate(time, now) {
  return Math.abs(moment(now).diff(time, 'months')) < 10
    ? formatMoment(time, 'formats.shortDate')
    : formatDate(time);
}

/** For example "Friday, 8 January". */
export function formatWeekdayDate(time) {
  return formatMoment(time, 'formats.weekdayDate');
}

/** For example "Today" or "Monday, 11 January". */
export function formatDay(time, now) {
  return getRelativeDayName(time, now) ?? formatWeekdayDate(time);
}

/** For example "Today, 8 Jan" or "Monday, 4 Jan". */
export function formatDayWithDate(time, now) {
  const day =
    getRelativeDayName(time, now) ?? formatMoment(time, 'formats.weekday');
  return i18n.t('formats.dayAndDate', {day, date: formatShortDate(time, now)});
}

/** For example "Today, 08:30" or "11 Jan, 08:30". */
export function formatDayAndTime(time, now) {
  return i18n.t('formats.dayAndTime', {
    day: getRelativeDayName(time, now) ?? formatShortDate(time, now),
    time: formatTime(time),
  });
}

/** The time alone for today, otherwise the day and time. */
export function formatRecentTime(time, now) {
  return toCalendarDate(time) === toCalendarDate(now)
    ? formatTime(time)
    : formatDayAndTime(time, now);
}

/** For example "14 min", "26 h" or "4 days". */
export function formatElapsedTime(time, now) {
  const minuteCount = Math.max(0, moment(now).diff(time, 'minutes'));
  const hourCount = Math.floor(minuteCount / 60);
  if (hourCount === 0) {
    return i18n.t('units.minutes', {value: minuteCount});
  }
  return hourCount < 72
    ? i18n.t('units.hours', {value: hourCount})
    : i18n.t('units.days', {count: Math.floor(hourCount / 24)});
}

export function formatLitres(litres) {
  return i18n.t('units.litres', {value: litres});
}

export function formatCubicMetres(decimalText) {
  return i18n.t('units.cubicMetres', {value: Number(decimalText)});
}

export function formatAmount(decimalText) {
  return formatNumber(Number(decimalText), 2);
}

export function formatRate(decimalText, currency) {
  return i18n.t('units.rate', {amount: formatAmount(decimalText), currency});
}

export function formatDistance(metres) {
  const roundedMetres = Math.round(metres / 10) * 10;
  return roundedMetres < 1000
    ? i18n.t('units.metres', {value: roundedMetres})
    : i18n.t('units.kilometres', {value: Math.round(metres / 100) / 10});
}

/** Joins the non-empty parts into one line. */
export function joinDetails(...parts) {
  const texts = parts.filter(Boolean);
  // A middle dot looks like the Arabic-Indic zero. The right-to-left marks keep
  // a part in Latin script from reordering its neighbours.
  return LANGUAGES[i18n.language].isRtl
    ? texts.map(text => `\u200f${text}\u200f`).join(' – ')
    : texts.join(' · ');
}

/** For example "500 L · Last cleaned 6 Dec". */
export function formatTrapSummary({capacityL, lastCleanedAt}, now) {
  const lastCleaning = lastCleanedAt
    ? i18n.t('trap.lastCleaned', {date: formatShortDate(lastCleanedAt, now)})
    : i18n.t('trap.neverCleaned');
  return joinDetails(formatLitres(capacityL), lastCleaning);
}
