import { getCustomerName } from '../../../components/sessions/sessionText';

/**
 * The editor holds changes, never the attendee list, so a booking that is made meanwhile appears and survives the save.
 * `added` has `{ customerId, name, guestCount }`, `guestCounts` is keyed by booking id, `cancelledIds` has booking ids.
 */
export const NO_ATTENDEE_CHANGES = { added: [], guestCounts: {}, cancelledIds: [] };

/** Drops changes that the current `bookings` have made pointless, and that the server would refuse. */
function listApplicableChanges({ added, guestCounts, cancelledIds }, bookings) {
  const keptBookings = bookings.filter((booking) => !cancelledIds.includes(booking.id));
  return {
    additions: added.filter(({ customerId }) => !keptBookings.some((booking) => booking.customerId === customerId)),
    keptBookings,
    updatedBookings: keptBookings.filter(({ id, guestCount }) => (guestCounts[id] ?? guestCount) !== guestCount),
    cancelledBookings: bookings.filter((booking) => cancelledIds.includes(booking.id)),
  };
}

/** Returns `{ customerId, bookingId?, name, guestCount }` for each attendee after `changes`, additions first. */
export function listAttendees(changes, bookings) {
  const { additions, keptBookings } = listApplicableChanges(changes, bookings);
  const bookedAttendees = keptBookings.map((booking) => ({
    customerId: booking.customerId,
    bookingId: booking.id,
    name: getCustomerName(booking),
    guestCount: changes.guestCounts[booking.id] ?? booking.guestCount,
  }));
  return [...additions, ...bookedAttendees];
}

export function countSeats(attendees) {
  return attendees.reduce((seatCount, attendee) => seatCount + 1 + attendee.guestCount, 0);
}

/** A customer whose booking was removed in this edit gets that booking back. */
export function addAttendee(changes, customer, bookings = []) {
  const booking = bookings.find(({ customerId }) => customerId === customer.id);
  return booking
    ? { ...changes, cancelledIds: changes.cancelledIds.filter((id) => id !== booking.id) }
    : { ...changes, added: [...changes.added, { customerId: customer.id, name: customer.name, guestCount: 0 }] };
}

export function removeAttendee(changes, { customerId, bookingId }) {
  return {
    ...changes,
    added: changes.added.filter((attendee) => attendee.customerId !== customerId),
    cancelledIds: bookingId ? [...changes.cancelledIds, bookingId] : changes.cancelledIds,
  };
}

export function setGuestCount(changes, { customerId, bookingId }, guestCount) {
  if (bookingId) {
    return { ...changes, guestCounts: { ...changes.guestCounts, [bookingId]: guestCount } };
  }
  const updateAttendee = (attendee) => (attendee.customerId === customerId ? { ...attendee, guestCount } : attendee);
  return { ...changes, added: changes.added.map(updateAttendee) };
}

/** Returns the API's BookingChanges. */
export function toBookingChanges(changes, bookings) {
  const { additions, updatedBookings, cancelledBookings } = listApplicableChanges(changes, bookings);
  return {
    add: additions.map(({ customerId, guestCount }) => ({ customerId, guestCount })),
    update: updatedBookings.map(({ id }) => ({ bookingId: id, guestCount: changes.guestCounts[id] })),
    cancel: cancelledBookings.map(({ id }) => id),
  };
}
