import { limits } from '../../../redux/api/generated/limits';
import { addDaysToDate, countDaysBetween, formatWallDate, toInstant } from '../../../utils/wallClock';

const { minimum: MIN_SPAN, maximum: MAX_SPAN } = limits.CurrentMemberUpdate.calendarSpan;
const EPOCH_DATE = '1970-01-01';

export const SPANS = Array.from({ length: MAX_SPAN - MIN_SPAN + 1 }, (_, index) => MIN_SPAN + index);

export function toDayNumber(date) {
  return countDaysBetween(EPOCH_DATE, date);
}

/**
 * Returns the `{ start, end }` instants of the fixed chunk of days that contains `date`.
 * Fixed chunks let every span and start date share cached responses. A visible range touches at most two.
 */
export function getChunkRange(date, timeZone) {
  const startDate = addDaysToDate(EPOCH_DATE, Math.floor(toDayNumber(date) / MAX_SPAN) * MAX_SPAN);
  return {
    start: toInstant(startDate, '00:00', timeZone),
    end: toInstant(addDaysToDate(startDate, MAX_SPAN), '00:00', timeZone),
  };
}

/** "12 – 18 Jan 2027" or "29 Jan – 4 Feb 2027". */
export function formatDateRange(startDate, endDate) {
  const isSameMonth = startDate.slice(0, 7) === endDate.slice(0, 7);
  return `${formatWallDate(startDate, isSameMonth ? 'd' : 'd MMM')} – ${formatWallDate(endDate, 'd MMM yyyy')}`;
}
