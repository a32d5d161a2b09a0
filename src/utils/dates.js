import moment from 'moment';

const CALENDAR_DATE_FORMAT = 'YYYY-MM-DD';
const LATE_AFTER_MINUTES = 30;
const STALE_AFTER_HOURS = 24;

// API values are formatted in the "en" locale because "ar" substitutes its own digits.

/** Returns the phone's local day of `time` as YYYY-MM-DD. */
export function toCalendarDate(time) {
  return moment(time).locale('en').format(CALENDAR_DATE_FORMAT);
}

/** Returns an ISO 8601 timestamp with the phone's UTC offset. */
export function toApiTimestamp(time) {
  return moment(time).locale('en').format('YYYY-MM-DDTHH:mm:ss.SSSZ');
}

export function addDays(calendarDate, dayCount) {
  return moment
    .utc(calendarDate)
    .add(dayCount, 'days')
    .locale('en')
    .format(CALENDAR_DATE_FORMAT);
}

export function isOnDate(time, calendarDate) {
  return time !== null && toCalendarDate(time) === calendarDate;
}

export function isRequestLate(request, now) {
  return (
    request.status === 'assigned' &&
    moment(now).diff(request.scheduledAt, 'minutes', true) > LATE_AFTER_MINUTES
  );
}

export function isTicketStale(ticket, now) {
  return (
    ticket.status === 'pending' &&
    moment(now).diff(ticket.createdAt, 'hours', true) > STALE_AFTER_HOURS
  );
}
