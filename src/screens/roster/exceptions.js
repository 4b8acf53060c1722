import CalendarOff from 'lucide-react-native/icons/calendar-off';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import { hues } from '../../theme/tokens';
import { formatInZone, formatTimeRange } from '../../utils/time';
import { toWallDate, toWallTime } from '../../utils/wallClock';
import { DEFAULT_TIMES } from './blocks';

export const EXCEPTION_KINDS = {
  timeOff: { label: 'Time off', description: 'Block dates for leave or illness', icon: CalendarOff, hue: hues.coral },
  extra: { label: 'Extra availability', description: 'Take sessions on one date', icon: CalendarPlus, hue: hues.green },
};

function getLastInstant({ end }) {
  return Date.parse(end) - 1;
}

function isWholeDays({ start, end }, timeZone) {
  return [start, end].every((instant) => toWallTime(instant, timeZone) === '00:00');
}

/** "Mon 18 Jan", "Mon 18 Jan – Fri 22 Jan", "Mon 18 Jan, 9:00 – 12:00" or "Mon 18 Jan, 9:00 – Tue 19 Jan, 12:00". */
export function formatExceptionPeriod(exception, timeZone) {
  const { start, end } = exception;
  const lastInstant = getLastInstant(exception);
  const isSingleDay = toWallDate(start, timeZone) === toWallDate(lastInstant, timeZone);
  const formatInstants = (instants, pattern) =>
    instants.map((instant) => formatInZone(instant, timeZone, pattern)).join(' – ');
  if (isWholeDays(exception, timeZone)) {
    return formatInstants(isSingleDay ? [start] : [start, lastInstant], 'EEE d MMM');
  }
  return isSingleDay ? formatTimeRange(start, end, timeZone) : formatInstants([start, end], 'EEE d MMM, H:mm');
}

/** Returns the values of a new exception of `kind` on `date`. */
export function getNewExceptionValues(kind, date) {
  return { startDate: date, endDate: date, isAllDay: kind === 'timeOff', ...DEFAULT_TIMES, note: '' };
}

export function getExceptionValues(exception, timeZone) {
  const { kind, start, end, note } = exception;
  const isAllDay = kind === 'timeOff' && isWholeDays(exception, timeZone);
  return {
    startDate: toWallDate(start, timeZone),
    endDate: toWallDate(getLastInstant(exception), timeZone),
    isAllDay,
    ...(isAllDay ? DEFAULT_TIMES : { startTime: toWallTime(start, timeZone), endTime: toWallTime(end, timeZone) }),
    note,
  };
}
