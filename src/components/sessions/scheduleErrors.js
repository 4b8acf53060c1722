import { getErrorMessage } from '../../utils/errorMessages';
import { formatCount } from '../../utils/text';

export const OFFLINE_MESSAGE = "You're offline. Reconnect to make changes.";

const MESSAGES_BY_CODE = {
  already_booked: 'This customer is already booked on that session.',
  booking_changed: 'Someone else cancelled or moved this booking.',
  offline: OFFLINE_MESSAGE,
  session_closed: 'This session was cancelled or has ended.',
  session_not_started: "A no-show can't be recorded before the session starts.",
  staff_overlap: 'That time was just taken. Choose another.',
  staff_unavailable: 'That time is no longer bookable. Choose another.',
  waitlist_full: 'The waitlist is full.',
};

/** "Session full", with the remaining seats if a smaller party would fit. */
export function formatSessionFull(availableSeatCount) {
  return availableSeatCount > 0
    ? `Session full: only ${formatCount(availableSeatCount, 'place')} left`
    : 'Session full';
}

export function getScheduleErrorMessage(error) {
  if (error.code === 'session_full') {
    return formatSessionFull(error.details.availableSeatCount);
  }
  if (error.code === 'capacity_below_bookings') {
    return `Capacity can't be less than the ${formatCount(error.details.usedSeatCount, 'place')} already booked.`;
  }
  if (error.fieldErrors?.serviceIds) {
    return "A retired service can't be used for new sessions. Choose another.";
  }
  return getErrorMessage(error, MESSAGES_BY_CODE);
}
