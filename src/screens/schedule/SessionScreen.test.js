import { screen, waitFor } from '@testing-library/react-native';
import { limits } from '../../redux/api/generated/limits';
import { createErrorResponse } from '../../testing/fakeApi';
import { renderScreen, setOnline } from '../../testing/renderScreen';
import { createBooking, createSession, pressControl, respondWithSessions } from '../../testing/sessions';
import { createPage } from '../../testing/team';
import { SessionScreen } from './SessionScreen';

const STARTED_PERIOD = { start: '2027-01-12T02:30:00Z', end: '2027-01-12T03:30:00Z' };
const SERIES = { seriesId: 'series-1', followingCount: 3 };
const BOOKED_SERIES = { ...SERIES, followingBookingCounts: { 'customer-1': 3 } };

async function renderSession(fields, responses) {
  const session = createSession({ bookings: [createBooking()], ...fields });
  const result = await renderScreen(SessionScreen, {
    params: { sessionId: session.id },
    responses: { 'GET /sessions/session-1': session, ...responses },
  });
  await screen.findByText(session.title);
  const expectBody = (route, body) => waitFor(() => expect(result.api.listRequests(route)).toMatchObject([{ body }]));
  return { ...result, expectBody };
}

test('counts guests among the places taken', async () => {
  await renderSession({ bookings: [createBooking({ guestCount: 2 })] });

  expect(screen.getByText('3 of 6 places taken')).toBeVisible();
});

test('names the end date of a session that crosses midnight', async () => {
  await renderSession({ start: '2027-01-15T15:00:00Z', end: '2027-01-15T17:00:00Z' });

  expect(screen.getByText('Ends Sat 16 Jan')).toBeVisible();
});

test('names every weekday of a series', async () => {
  await renderSession({ ...SERIES, followingWeekdays: [0] });

  expect(screen.getByText('Repeats on Mondays and Fridays')).toBeVisible();
});

test('checks an attendee in with one press', async () => {
  const route = 'PUT /bookings/booking-1/attendance';
  const { user, expectBody } = await renderSession(STARTED_PERIOD, { [route]: createBooking() });

  await pressControl(user, 'Check in Maya Tan', 'checkbox');

  await expectBody(route, { attendance: 'checkedIn' });
});

test('records a no-show once the session has started', async () => {
  const route = 'PUT /bookings/booking-1/attendance';
  const { user, expectBody } = await renderSession(STARTED_PERIOD, { [route]: createBooking() });
  await pressControl(user, /Maya Tan/);

  await pressControl(user, 'No-show');

  await expectBody(route, { attendance: 'noShow' });
});

test('adds a second guest before the session has been refetched', async () => {
  const route = 'PATCH /bookings/booking-1';
  const { api, user } = await renderSession({}, { [route]: ({ body }) => createBooking(body) });
  api.responses['GET /sessions/session-1'] = () => new Promise(() => {});
  await pressControl(user, /Maya Tan/);
  await pressControl(user, 'Increase guests');
  await screen.findByText('1');

  await pressControl(user, 'Increase guests');

  await waitFor(() => expect(api.listRequests(route).at(-1).body).toEqual({ guestCount: 2 }));
});

test('says that the session is full when a guest does not fit', async () => {
  const refusal = createErrorResponse(409, 'session_full', { details: { availableSeatCount: 0 } });
  const { user } = await renderSession({ capacity: 1 }, { 'PATCH /bookings/booking-1': refusal });
  await pressControl(user, /Maya Tan/);

  await pressControl(user, 'Increase guests');

  expect(await screen.findByText('Session full')).toBeVisible();
});

test('cancels a booking and the following ones after confirmation', async () => {
  const route = 'POST /bookings/booking-1/cancel';
  const { user, expectBody } = await renderSession(BOOKED_SERIES, { [route]: createBooking() });
  await pressControl(user, /Maya Tan/);
  await pressControl(user, 'Cancel booking');
  await pressControl(user, /This and following/);

  await pressControl(user, 'Cancel booking');

  await expectBody(route, { scope: 'following' });
});

test('skips the scope choice when the attendee has no later booking in the series', async () => {
  const { user } = await renderSession(SERIES);
  await pressControl(user, /Maya Tan/);

  await pressControl(user, 'Cancel booking');

  expect(await screen.findByText('Cancel this booking?')).toBeVisible();
});

test('omits Book all remaining for an attendee who is booked on every later date', async () => {
  const { user } = await renderSession(BOOKED_SERIES);

  await pressControl(user, /Maya Tan/);

  await screen.findByText('Cancel booking');
  expect(screen.queryByText('Book all remaining')).toBeNull();
});

test('names the dates that were full after booking all remaining', async () => {
  const result = { bookedCount: 2, alreadyBookedCount: 1, fullSessionStarts: ['2027-01-22T01:30:00Z'] };
  const { user } = await renderSession(SERIES, { 'POST /sessions/session-1/series-bookings': result });
  await pressControl(user, /Maya Tan/);

  await pressControl(user, /Book all remaining/);

  expect(await screen.findByText('Booked 2 dates. Full: Fri 22 Jan.')).toBeVisible();
});

test('books a chosen customer', async () => {
  const route = 'POST /sessions/session-1/bookings';
  const customer = { id: 'customer-2', name: 'Hana Sato', phones: [], displayPhones: [], tags: [] };
  const responses = { 'GET /customers': createPage([customer]), [route]: createBooking() };
  const { user, expectBody } = await renderSession({}, responses);
  await pressControl(user, 'Add');
  await pressControl(user, /Hana Sato/);

  await pressControl(user, 'Confirm booking');

  await expectBody(route, { customerId: customer.id, guestCount: 0 });
});

describe('with the largest capacity booked', () => {
  const capacity = limits.SessionCreate.capacity.maximum;
  const bookings = Array.from({ length: capacity }, (_, index) =>
    createBooking({ id: `booking-${index}`, customerId: `customer-${index}`, customerName: `Runner ${index}` }),
  );

  test('mounts only the first rows of the whole list', async () => {
    const { user } = await renderSession({ capacity, bookings });

    await pressControl(user, `Show all ${capacity}`);

    expect(screen.getAllByText(/^Runner/, { includeHiddenElements: true })).toHaveLength(40);
  });

  test('checks in an attendee who is found by name', async () => {
    const route = 'PUT /bookings/booking-499/attendance';
    const fields = { ...STARTED_PERIOD, capacity, bookings };
    const { user, expectBody } = await renderSession(fields, { [route]: bookings.at(-1) });
    await pressControl(user, `Show all ${capacity}`);
    await user.paste(screen.getByLabelText('Search by name'), '499');

    await pressControl(user, 'Check in Runner 499', 'checkbox');

    await expectBody(route, { attendance: 'checkedIn' });
  });
});

describe('moving a booking', () => {
  const route = 'POST /bookings/booking-1/move';
  const targets = [
    createSession({ id: 'session-2', title: 'Barre', capacity: 2 }),
    createSession({ id: 'session-3', title: 'Physio', capacity: 1 }),
  ];

  async function openMoveSheet() {
    const responses = { 'GET /sessions': respondWithSessions(targets), [route]: createBooking() };
    const result = await renderSession({ bookings: [createBooking({ guestCount: 1 })] }, responses);
    await pressControl(result.user, /Maya Tan/);
    await pressControl(result.user, 'Move to another session');
    await screen.findByText('Barre');
    return result;
  }

  test('omits sessions that cannot hold the guests', async () => {
    await openMoveSheet();

    expect(screen.queryByText('Physio')).toBeNull();
  });

  test('moves it in one request', async () => {
    const { user, expectBody } = await openMoveSheet();
    await pressControl(user, /Barre/);

    await pressControl(user, 'Move');

    await expectBody(route, { sessionId: 'session-2' });
  });
});

describe('the waitlist', () => {
  const waitlist = [
    { id: 'entry-1', customerId: 'customer-3', customerName: 'Liam Walsh', guestCount: 5, fits: false },
    { id: 'entry-2', customerId: 'customer-2', customerName: 'Hana Sato', guestCount: 0, fits: true },
  ];

  test('books a customer who fits with one press', async () => {
    const { user } = await renderSession({ waitlist }, { 'POST /waitlist-entries/entry-2/book': createBooking() });

    await pressControl(user, 'Book Hana Sato');

    expect(await screen.findByText('Booked Hana Sato')).toBeVisible();
  });

  test('opens the record of a waiting customer', async () => {
    const { user, navigations } = await renderSession({ waitlist });

    await pressControl(user, /^Hana Sato/);

    expect(navigations).toEqual([{ name: 'Customer', params: { customerId: 'customer-2' } }]);
  });

  test('is not offered for a full session that has ended', async () => {
    const customer = { id: 'customer-2', name: 'Hana Sato', phones: [], displayPhones: [], tags: [] };
    const { user } = await renderSession(
      { capacity: 1, status: 'completed' },
      { 'GET /customers': createPage([customer]) },
    );
    await pressControl(user, 'Add');

    await pressControl(user, /Hana Sato/);

    await screen.findByText('Session full');
    expect(screen.queryByRole('button', { name: 'Add to waitlist' })).toBeNull();
  });

  test('has no Book button for a party that does not fit', async () => {
    await renderSession({ waitlist });

    expect(screen.queryByRole('button', { name: 'Book Liam Walsh' })).toBeNull();
  });
});

describe('cancelling the session', () => {
  const route = 'POST /sessions/session-1/cancel';

  test('cancels only this date of a series when asked to', async () => {
    const { user, expectBody } = await renderSession(SERIES, { [route]: createSession() });
    await pressControl(user, 'Cancel session');
    await pressControl(user, /This one/);

    await pressControl(user, 'Cancel session');

    await expectBody(route, { scope: 'this' });
  });

  test('sends nothing offline', async () => {
    const { api, user } = await renderSession({}, { [route]: createSession() });
    await setOnline(false);
    await pressControl(user, 'Cancel session');

    await pressControl(user, 'Cancel session');

    await waitFor(() => expect(screen.getAllByText(/You're offline/)).toHaveLength(2));
    expect(api.listRequests(route)).toEqual([]);
  });

  test('leaves a cancelled session without Edit', async () => {
    await renderSession({ status: 'cancelled' });

    expect(screen.queryByRole('button', { name: 'Edit' })).toBeNull();
  });
});
