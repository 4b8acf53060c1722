import { screen } from '@testing-library/react-native';
import { hues } from '../theme/tokens';
import { createErrorResponse } from './fakeApi';
import { createPage, members } from './team';

const SERVICE_DEFAULTS = { isPublic: true, isRetired: false };
export const reformer = { ...SERVICE_DEFAULTS, id: 'reformer', name: 'Reformer', colour: hues.cyan, durationMin: 45 };
export const massage = { ...SERVICE_DEFAULTS, id: 'massage', name: 'Massage', colour: hues.violet, durationMin: 90 };

export function createBooking(fields) {
  return {
    id: 'booking-1',
    sessionId: 'session-1',
    customerId: 'customer-1',
    customerName: 'Maya Tan',
    guestCount: 0,
    source: 'staff',
    conversationId: null,
    platform: null,
    contactConversationId: null,
    status: 'booked',
    bookedById: members.admin.id,
    attendance: null,
    ...fields,
  };
}

/** A SessionDetail on Friday 15 January from 9:30 to 10:30 in the workspace's zone. Seats follow `bookings`. */
export function createSession({ bookings = [], capacity = 6, ...fields } = {}) {
  const usedSeatCount = bookings.reduce((seatCount, booking) => seatCount + 1 + booking.guestCount, 0);
  return {
    id: 'session-1',
    title: 'Reformer Basics',
    serviceIds: [reformer.id],
    services: [reformer],
    start: '2027-01-15T01:30:00Z',
    end: '2027-01-15T02:30:00Z',
    staffIds: [],
    location: '',
    capacity,
    usedSeatCount,
    availableSeatCount: capacity - usedSeatCount,
    status: 'scheduled',
    seriesId: null,
    version: 1,
    notes: '',
    bookings,
    waitlist: [],
    followingCount: 0,
    followingBookingCounts: {},
    followingWeekdays: [],
    ...fields,
  };
}

/** Answers GET /sessions with those of `sessions` that overlap the requested range. */
export function respondWithSessions(sessions) {
  return ({ params }) =>
    createPage(
      sessions.filter(
        ({ start, end }) => Date.parse(start) < Date.parse(params.end) && Date.parse(end) > Date.parse(params.start),
      ),
    );
}

/** A refusal with `code` that lists `conflicts`, each for the staff member on 15 January unless it says otherwise. */
export function createConflictResponse(code, conflicts, { canOverrideOverlap = true } = {}) {
  const defaults = { date: '2027-01-15', memberId: members.staff.id, session: createSession({ title: 'Barre' }) };
  const details = { canOverrideOverlap, conflicts: conflicts.map((conflict) => ({ ...defaults, ...conflict })) };
  return createErrorResponse(409, code, { details });
}

/** Presses the last control with `role` and `name`, which is the one in the topmost sheet or dialog. */
export async function pressControl(user, name, role = 'button') {
  await user.press((await screen.findAllByRole(role, { name })).at(-1));
}
