import { formatDay, formatSeriesWeekdays } from '../../components/sessions/sessionText';
import { formatCount, getFirstName } from '../../utils/text';
import { formatInZone, formatTime } from '../../utils/time';
import { formatWallDate } from '../../utils/wallClock';
import { groupByDate } from './slots';

// Text for customers names services, never a session's title, which can be private.

function formatOfferedTime({ start, availableSeatCount }, timeZone) {
  const seats = availableSeatCount === null ? '' : ` (${formatCount(availableSeatCount, 'place')} left)`;
  return formatTime(start, timeZone) + seats;
}

/** Lists `slots` for a customer, by service and then by day. */
export function formatOffer(slots, timeZone) {
  const sortedSlots = [...slots].sort((first, second) => Date.parse(first.start) - Date.parse(second.start));
  const serviceNames = [...new Set(sortedSlots.map((slot) => slot.serviceName))];
  const paragraphs = serviceNames.map((serviceName) => {
    const serviceSlots = sortedSlots.filter((slot) => slot.serviceName === serviceName);
    const lines = groupByDate(serviceSlots, timeZone).map(([date, daySlots]) => {
      const times = daySlots.map((slot) => formatOfferedTime(slot, timeZone));
      return `• ${formatWallDate(date, 'EEE d MMM')}: ${times.join(', ')}`;
    });
    return [`Open times for ${serviceName}:`, ...lines].join('\n');
  });
  return paragraphs.join('\n\n');
}

function formatFullDates(fullSessionStarts, timeZone) {
  return fullSessionStarts.map((start) => formatDay(start, timeZone)).join(', ');
}

/** Tells staff what "Book all remaining" did. */
export function formatSeriesResult({ bookedCount, fullSessionStarts }, timeZone) {
  const fullDates = formatFullDates(fullSessionStarts, timeZone);
  return `Booked ${formatCount(bookedCount, 'date')}.${fullDates && ` Full: ${fullDates}.`}`;
}

/**
 * Confirms a booking to a customer. `name` is the attendee, who can be the sender's child.
 * `dateCount`, `followingWeekdays` and `fullSessionStarts` describe a series.
 */
export function formatConfirmation(outcome, timeZone) {
  const { slot, name, guestCount, isWaitlisted, dateCount = 1, followingWeekdays, fullSessionStarts = [] } = outcome;
  // A customer who was created from a bare phone number has no name to use.
  const subject = /\p{L}/u.test(name) ? `${getFirstName(name)} is` : "You're";
  const guests = guestCount > 0 ? `, with ${formatCount(guestCount, 'guest')}` : '';
  const time = `${formatDay(slot.start, timeZone)} at ${formatTime(slot.start, timeZone)}`;
  if (isWaitlisted) {
    return `${subject} on the waitlist for ${slot.serviceName} on ${time}${guests}. We'll tell you if a place opens.`;
  }
  const fullDates = formatFullDates(fullSessionStarts, timeZone);
  const weekdays = formatSeriesWeekdays({ start: slot.start, followingWeekdays }, timeZone);
  const weeklyTime = `${weekdays} at ${formatTime(slot.start, timeZone)}`;
  const seriesDates = `${formatCount(dateCount, 'session')} from ${formatInZone(slot.start, timeZone, 'd MMM')}`;
  const dates = dateCount > 1 || fullDates ? `${weeklyTime}, ${seriesDates}` : time;
  const exceptions = fullDates && ` Not included, as already full: ${fullDates}.`;
  return `${subject} booked for ${slot.serviceName} on ${dates}${guests}.${exceptions} See you then!`;
}
