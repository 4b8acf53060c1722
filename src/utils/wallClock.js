import { TZDateMini } from '@date-fns/tz';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { DAY_MS, formatInZone } from './time';

// A wall-clock date is "2027-01-15" and a wall-clock time is "09:30". Neither has a time zone.

export function toWallDate(instant, timeZone) {
  return formatInZone(instant, timeZone, 'yyyy-MM-dd');
}

export function toWallTime(instant, timeZone) {
  return formatInZone(instant, timeZone, 'HH:mm');
}

/** Returns the ISO instant of `date` and `time` in `timeZone`. A time that a clock change skips moves forward. */
export function toInstant(date, time, timeZone) {
  const [year, month, day] = date.split('-').map(Number);
  const [hour, minute] = time.split(':').map(Number);
  return new Date(new TZDateMini(year, month - 1, day, hour, minute, timeZone).getTime()).toISOString();
}

export function addDaysToDate(date, dayCount) {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

export function listDates(startDate, dayCount) {
  return Array.from({ length: dayCount }, (_, index) => addDaysToDate(startDate, index));
}

/** Negative if `endDate` is before `startDate`. */
export function countDaysBetween(startDate, endDate) {
  return (Date.parse(endDate) - Date.parse(startDate)) / DAY_MS;
}

/** "Fri 15 Jan 2027", or any date-fns `pattern`. */
export function formatWallDate(date, pattern = 'EEE d MMM yyyy') {
  return format(parseISO(`${date}T12:00`), pattern);
}

/** "9:30" for "09:30" or "09:30:00". */
export function formatWallTime(time) {
  return time.slice(0, 5).replace(/^0/, '');
}
