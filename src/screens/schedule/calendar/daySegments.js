import { DAY_MS, MINUTE_MS, toZonedDate } from '../../../utils/time';
import { addDaysToDate, toInstant } from '../../../utils/wallClock';
import { MINUTES_PER_DAY, MINUTES_PER_HOUR } from './geometry';

/** The duration whose height fits one line of text. */
const MIN_SEGMENT_MINUTES = 20;

export function getWallMinute(instant, timeZone) {
  const date = toZonedDate(instant, timeZone);
  return date.getHours() * MINUTES_PER_HOUR + date.getMinutes();
}

/**
 * Returns `{ session, startMinute, endMinute }` for the part of each session that lies in the wall-clock `date`.
 * Minutes are positions on the hour labels, so they differ from elapsed time on the day of a clock change.
 */
export function listDaySegments(sessions, date, timeZone) {
  const dayStart = Date.parse(toInstant(date, '00:00', timeZone));
  const dayEnd = Date.parse(toInstant(addDaysToDate(date, 1), '00:00', timeZone));
  const hasClockChange = dayEnd - dayStart !== DAY_MS;

  function toMinute(instant) {
    const time = Math.max(Date.parse(instant), dayStart);
    if (time >= dayEnd) {
      return MINUTES_PER_DAY;
    }
    // A zone lookup goes through the Intl polyfill, which is too slow to call for every session.
    return hasClockChange ? getWallMinute(time, timeZone) : (time - dayStart) / MINUTE_MS;
  }

  return sessions
    .filter(({ start, end }) => Date.parse(start) < dayEnd && Date.parse(end) > dayStart)
    .map((session) => {
      const startMinute = Math.min(toMinute(session.start), MINUTES_PER_DAY - MIN_SEGMENT_MINUTES);
      return { session, startMinute, endMinute: Math.max(toMinute(session.end), startMinute + MIN_SEGMENT_MINUTES) };
    });
}
