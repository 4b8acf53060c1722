import fc from 'fast-check';
import { createBooking } from '../../../testing/sessions';
import {
  addAttendee,
  listAttendees,
  NO_ATTENDEE_CHANGES,
  removeAttendee,
  setGuestCount,
  toBookingChanges,
} from './attendeeChanges';

const NO_BOOKING_CHANGES = { add: [], update: [], cancel: [] };
const booking = createBooking();
const maya = { id: booking.customerId, name: booking.customerName };
const [mayaAttendee] = listAttendees(NO_ATTENDEE_CHANGES, [booking]);

test('keeps the booking of a customer who is removed and added again', () => {
  const changes = addAttendee(removeAttendee(NO_ATTENDEE_CHANGES, mayaAttendee), maya, [booking]);

  expect(toBookingChanges(changes, [booking])).toEqual(NO_BOOKING_CHANGES);
});

test('does not add a customer who booked meanwhile', () => {
  expect(toBookingChanges(addAttendee(NO_ATTENDEE_CHANGES, maya), [booking])).toEqual(NO_BOOKING_CHANGES);
});

test('does not update a booking that was cancelled meanwhile', () => {
  expect(toBookingChanges(setGuestCount(NO_ATTENDEE_CHANGES, mayaAttendee, 2), [])).toEqual(NO_BOOKING_CHANGES);
});

function applyEdit(changes, [customerId, guestCount], bookings) {
  const attendee = listAttendees(changes, bookings).find((item) => item.customerId === customerId);
  if (!attendee) {
    return addAttendee(changes, { id: customerId, name: customerId }, bookings);
  }
  return guestCount === null ? removeAttendee(changes, attendee) : setGuestCount(changes, attendee, guestCount);
}

function applyOnServer(bookings, { add, update, cancel }) {
  const keptBookings = bookings.filter(({ id }) => !cancel.includes(id));
  return [...add, ...keptBookings.map((kept) => ({ ...kept, ...update.find((item) => item.bookingId === kept.id) }))];
}

test('sends changes that produce the attendees on screen, after any edits', () => {
  const bookings = ['a', 'b'].map((customerId) => createBooking({ id: `booking-${customerId}`, customerId }));
  const editArbitrary = fc.tuple(fc.constantFrom('a', 'b', 'c', 'd'), fc.constantFrom(null, 0, 1, 2));
  const listParties = (items) => items.map(({ customerId, guestCount }) => [customerId, guestCount]);

  const property = fc.property(fc.array(editArbitrary), (edits) => {
    const changes = edits.reduce((previous, edit) => applyEdit(previous, edit, bookings), NO_ATTENDEE_CHANGES);

    const savedBookings = applyOnServer(bookings, toBookingChanges(changes, bookings));

    expect(listParties(savedBookings)).toEqual(listParties(listAttendees(changes, bookings)));
  });

  fc.assert(property, { seed: 7, numRuns: 200 });
});
