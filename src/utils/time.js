import { TZDateMini } from '@date-fns/tz';
import { format } from 'date-fns/format';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Returns a Date whose getters, and date-fns functions, use `timeZone`. `instant` is an ISO string, Date or epoch. */
export function toZonedDate(instant, timeZone) {
  return new TZDateMini(new Date(instant).getTime(), timeZone);
}

export function formatInZone(instant, timeZone, pattern) {
  return format(toZonedDate(instant, timeZone), pattern);
}

/** "9:30" */
export function formatTime(instant, timeZone) {
  return formatInZone(instant, timeZone, 'H:mm');
}

/** "Fri 15 Jan, 9:30" */
export function formatDateTime(instant, timeZone) {
  return formatInZone(instant, timeZone, 'EEE d MMM, H:mm');
}

/** "Fri 15 Jan, 9:30 – 10:30" */
export function formatTimeRange(start, end, timeZone) {
  return `${formatDateTime(start, timeZone)} – ${formatTime(end, timeZone)}`;
}

/** Reads only the date's fields. differenceInCalendarDays repeats the zone lookup, which is slow on Hermes. */
function getDayNumber(zonedDate) {
  return Date.UTC(zonedDate.getFullYear(), zonedDate.getMonth(), zonedDate.getDate()) / DAY_MS;
}

function formatPastDay(instant, timeZone, currentTime, patterns) {
  const date = toZonedDate(instant, timeZone);
  const today = toZonedDate(currentTime, timeZone);
  const dayCount = getDayNumber(today) - getDayNumber(date);
  if (dayCount <= 0) {
    return format(date, patterns.today);
  }
  if (dayCount < 7) {
    return dayCount === 1 ? 'Yesterday' : format(date, patterns.thisWeek);
  }
  return format(date, date.getFullYear() === today.getFullYear() ? patterns.thisYear : 'd MMM yyyy');
}

/** The heading of a day of history: "Today", "Yesterday", "Monday", "Mon 4 Jan" or "4 Jan 2026". */
export function formatDayHeading(instant, timeZone, currentTime) {
  return formatPastDay(instant, timeZone, currentTime, { today: "'Today'", thisWeek: 'EEEE', thisYear: 'EEE d MMM' });
}

/** The time in a list row: "now", "14m", "9:12", "Yesterday", "Mon", "4 Jan" or "4 Jan 2026". */
export function formatListTime(instant, timeZone, currentTime) {
  const minuteCount = Math.floor((currentTime - new Date(instant).getTime()) / MINUTE_MS);
  if (minuteCount < 60) {
    return minuteCount < 1 ? 'now' : `${minuteCount}m`;
  }
  return formatPastDay(instant, timeZone, currentTime, { today: 'H:mm', thisWeek: 'EEE', thisYear: 'd MMM' });
}
