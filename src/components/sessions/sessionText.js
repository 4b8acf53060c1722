import { formatCount } from '../../utils/text';
import { formatInZone, formatTime } from '../../utils/time';
import { toWallDate } from '../../utils/wallClock';
import { formatWeekdays, getWeekday } from '../../utils/weekdays';

export function getSessionColor(session) {
  return session.services[0].colour;
}

export function joinServiceNames(services) {
  return services.map((service) => service.name).join(' + ');
}

/** "4/6", or "Full" for a group session without seats. */
export function formatOccupancy({ usedSeatCount, capacity }) {
  return usedSeatCount >= capacity && capacity > 1 ? 'Full' : `${usedSeatCount}/${capacity}`;
}

export function formatSeatsTaken({ usedSeatCount, capacity }) {
  return `${usedSeatCount} of ${formatCount(capacity, 'place')} taken`;
}

/** "+2 guests" */
export function formatGuests(guestCount) {
  return `+${formatCount(guestCount, 'guest')}`;
}

/** "9:30 – 10:30" */
export function formatHours({ start, end }, timeZone) {
  return `${formatTime(start, timeZone)} – ${formatTime(end, timeZone)}`;
}

/** "Fri 15 Jan" */
export function formatDay(instant, timeZone) {
  return formatInZone(instant, timeZone, 'EEE d MMM');
}

/** "Mondays and Fridays": the weekdays of the session at `start` and of those that follow it. */
export function formatSeriesWeekdays({ start, followingWeekdays = [] }, timeZone) {
  return formatWeekdays([getWeekday(toWallDate(start, timeZone)), ...followingWeekdays]);
}

export function getCustomerName(booking) {
  return booking.customerName ?? 'Unknown customer';
}
