import {getDayRange, getLocalDate} from '../../server/src/time.js';

const MS_PER_MINUTE = 60_000;
const SCHEDULE_STEP_MS = 15 * MS_PER_MINUTE;
const SHIFT_DURATION_MS = 240 * MS_PER_MINUTE;

export function addMinutes(date, minutes) {
  return new Date(date.getTime() + minutes * MS_PER_MINUTE);
}

export function floorToQuarterHour(date) {
  return new Date(date - (date % SCHEDULE_STEP_MS));
}

/** Converts the relative times of the demo data to times in `timeZone`. */
export function createClock({now, timeZone}) {
  const currentDate = getLocalDate(now, timeZone);
  const today = getDayRange(currentDate, timeZone);
  const shiftScale = Math.min(1, (now - today.start) / SHIFT_DURATION_MS);

  /** Returns the YYYY-MM-DD date that is `dayOffset` days after today. */
  function getDate(dayOffset) {
    const utcDate = new Date(currentDate);
    utcDate.setUTCDate(utcDate.getUTCDate() + dayOffset);
    return utcDate.toISOString().slice(0, 10);
  }

  function getTimeOnDay(dayOffset, hour) {
    return addMinutes(
      getDayRange(getDate(dayOffset), timeZone).start,
      hour * 60,
    );
  }

  /** `minutesAgo` is at most 240. Before 04:00 it is scaled down to stay within today. */
  function getEarlierTime(minutesAgo) {
    return addMinutes(now, -minutesAgo * shiftScale);
  }

  /** Returns a quarter hour, at the latest the last one of today. */
  function getLaterTime(minutesAhead) {
    const timeMs = Math.min(addMinutes(now, minutesAhead), today.end - 1);
    return floorToQuarterHour(new Date(timeMs));
  }

  return {now, getDate, getTimeOnDay, getEarlierTime, getLaterTime};
}
