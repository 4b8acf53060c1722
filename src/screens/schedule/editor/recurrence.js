import { limits } from '../../../redux/api/generated/limits';
import { addDaysToDate, countDaysBetween, toWallDate } from '../../../utils/wallClock';
import { DAYS_PER_WEEK, getWeekday } from '../../../utils/weekdays';
import { formatCountError, parseCount } from './counts';

const COUNT_LIMITS = limits.Recurrence.count;
const DEFAULT_COUNT = 8;

/** `repeatWeekdays` is in addition to the weekday of the start. A null `repeatEndDate` follows the start. */
export const DEFAULT_REPEAT_VALUES = {
  repeatMode: 'never',
  repeatWeekdays: [],
  repeatCount: String(DEFAULT_COUNT),
  repeatEndDate: null,
};

/** The field name and the message for each repeat mode that has a limit. */
export const REPEAT_ERRORS = {
  count: ['repeatCount', formatCountError(COUNT_LIMITS)],
  date: ['repeatEndDate', `Choose a date that gives ${COUNT_LIMITS.minimum} to ${COUNT_LIMITS.maximum} sessions`],
};

/** A session that exists can start a series, or extend the one that it ends. */
export function isRepeatable(session) {
  return session.status === 'scheduled' && session.followingCount === 0;
}

export function getRepeatEndDate({ start, repeatEndDate }, timeZone) {
  return repeatEndDate ?? addDaysToDate(toWallDate(start, timeZone), (DEFAULT_COUNT - 1) * DAYS_PER_WEEK);
}

function countDatesUntilEnd(values, timeZone) {
  const startDate = toWallDate(values.start, timeZone);
  const startWeekday = getWeekday(startDate);
  const dayCount = countDaysBetween(startDate, getRepeatEndDate(values, timeZone));
  return [...new Set([startWeekday, ...values.repeatWeekdays])]
    .map((weekday) => (weekday - startWeekday + DAYS_PER_WEEK) % DAYS_PER_WEEK)
    .reduce((dateCount, dayOffset) => dateCount + Math.floor((dayCount - dayOffset) / DAYS_PER_WEEK) + 1, 0);
}

/** Returns the number of dates, including the start, or NaN if the repeat fields are outside their limits. */
export function countOccurrences(values, timeZone) {
  if (values.repeatMode === 'never') {
    return 1;
  }
  const countText = values.repeatMode === 'count' ? values.repeatCount : String(countDatesUntilEnd(values, timeZone));
  return parseCount(countText, COUNT_LIMITS);
}

/** Returns the API's Recurrence, or null for a single session. */
export function toRecurrence(values, timeZone) {
  const { repeatMode, repeatWeekdays: weekdays, repeatCount } = values;
  if (repeatMode === 'never') {
    return null;
  }
  return repeatMode === 'count'
    ? { weekdays, count: Number(repeatCount) }
    : { weekdays, endDate: getRepeatEndDate(values, timeZone) };
}
