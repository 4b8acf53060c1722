import CalendarOff from 'lucide-react-native/icons/calendar-off';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import { hues } from '../../theme/tokens';
import { formatInZone, formatTimeRange } from '../../utils/time';
import { toWallDate, toWallTime } from '../../utils/wallClock';

export const EXCEPTION_KINDS = {
  timeOff: { label: 'Time off', description: 'Block dates for leave or illness', icon: CalendarOff, hue: hues.coral },
  extra: { label: 'Extra availability', description: 'Take sessions on one date', icon: CalendarPlus, hue: hues.green },
};

/** "Mon 18 Jan", "Mon 18 Jan – Fri 22 Jan", "Mon 18 Jan, 9:00 – 12:00" or "Mon 18 Jan, 9:00 – Tue 19 Jan, 12:00". */
export function formatExceptionPeriod({ start, end }, timeZone) {
  const lastInstant = Date.parse(end) - 1;
  const isSingleDay = toWallDate(start, timeZone) === toWallDate(lastInstant, timeZone);
  const isAllDay = [start, end].every((instant) => toWallTime(instant, timeZone) === '00:00');
  const formatInstants = (instants, pattern) =>
    instants.map((instant) => formatInZone(instant, timeZone, pattern)).join(' – ');
  if (isAllDay) {
    return formatInstants(isSingleDay ? [start] : [start, lastInstant], 'EEE d MMM');
  }
  return isSingleDay ? formatTimeRange(start, end, timeZone) : formatInstants([start, end], 'EEE d MMM, H:mm');
}
