import { screen, waitFor } from '@testing-library/react-native';
import { useSelector } from 'react-redux';
import { Text } from '../../components/Text';
import { selectDraftText } from '../../redux/slices/drafts';
import { createConversation } from '../../testing/conversations';
import { createErrorResponse, TIMEOUT_FAILURE } from '../../testing/fakeApi';
import { renderScreen } from '../../testing/renderScreen';
import { createBooking, createSession, pressControl, reformer, respondWithSessions } from '../../testing/sessions';
import { createPage, members } from '../../testing/team';
import { BookSheet } from './BookSheet';
import { BookingChips } from './BookingChips';
import { NextBookingBanner } from './NextBookingBanner';
import { toSlot } from './slots';

const BOOK_ROUTE = 'POST /sessions/session-1/bookings';
const PHONE = '+6585550142';
const maya = { id: 'customer-1', name: 'Maya Tan', phones: [PHONE] };
const mia = { id: 'customer-2', name: 'Mia Tan', phones: [PHONE] };

function createResponses({ session = createSession(), phoneMatches = [maya] } = {}) {
  return {
    'GET /customers/customer-1': maya,
    'GET /customers': createPage(phoneMatches),
    'POST /customers': maya,
    'GET /services': createPage([reformer]),
    'GET /sessions': respondWithSessions([session]),
    'GET /sessions/session-1': session,
    'GET /open-slots': createPage([{ ...toSlot(session), title: undefined }]),
    [BOOK_ROUTE]: createBooking(),
  };
}

async function renderChips({ customerId = maya.id, responses, ...options } = {}) {
  const conversation = createConversation({ customerId, displayName: 'Maya Tan', contactPhone: PHONE });
  function Subject() {
    const draftText = useSelector((state) => selectDraftText(state, conversation.id));
    return (
      <>
        <Text testID="draft">{draftText}</Text>
        <BookingChips conversation={conversation} />
      </>
    );
  }
  const result = await renderScreen(Subject, { responses: { ...createResponses(options), ...responses } });
  const expectBodies = (route, bodies) =>
    waitFor(() => expect(result.api.listRequests(route).map((request) => request.body)).toMatchObject(bodies));
  return { ...result, expectBodies };
}

async function openSession(user) {
  await pressControl(user, 'Book');
  await pressControl(user, /Reformer Basics/);
}

/** An open sheet hides the draft from accessibility queries. */
function expectDraft(pattern) {
  return waitFor(() => expect(screen.getByTestId('draft', { includeHiddenElements: true })).toHaveTextContent(pattern));
}

test('inserts the ticked times into the composer', async () => {
  const { user } = await renderChips();
  await pressControl(user, 'Open slots');
  await pressControl(user, /^Offer Reformer/, 'checkbox');

  await pressControl(user, 'Insert 1 slot');

  await expectDraft(/Fri 15 Jan: 9:30 \(6 places left\)/);
});

test('books a free time with the chosen member', async () => {
  const staffIds = [members.admin.id, members.staff.id];
  const freeTime = { ...toSlot(createSession()), sessionId: null, availableSeatCount: null, staffIds };
  const route = 'POST /open-slots/bookings';
  const responses = { 'GET /open-slots': createPage([freeTime]), [route]: createSession() };
  const { user, expectBodies } = await renderChips({ responses });
  await pressControl(user, 'Open slots');
  await pressControl(user, /^Book Reformer/);
  await pressControl(user, 'Noor Aziz', 'radio');

  await pressControl(user, 'Confirm booking');

  await expectBodies(route, [{ staffId: members.staff.id, start: freeTime.start, customerId: maya.id }]);
});

test("books a customer who shares the sender's phone, linked to the conversation", async () => {
  const { user, expectBodies } = await renderChips({ phoneMatches: [maya, mia] });
  await openSession(user);
  await pressControl(user, 'Mia Tan', 'radio');

  await pressControl(user, 'Confirm booking');

  await expectBodies(BOOK_ROUTE, [{ customerId: mia.id, conversationId: 'conversation-1' }]);
  await expectDraft(/^Mia is booked/);
});

test('shows no toast over the conversation after a single booking', async () => {
  const { user } = await renderChips();
  await openSession(user);

  await pressControl(user, 'Confirm booking');

  await expectDraft(/^Maya is booked/);
  expect(screen.queryByText('Booked Maya Tan', { includeHiddenElements: true })).toBeNull();
});

test('creates an unknown sender once, also when the first booking fails', async () => {
  const responses = { [BOOK_ROUTE]: createErrorResponse(503, 'unavailable') };
  const { user, expectBodies } = await renderChips({ customerId: null, phoneMatches: [], responses });
  await openSession(user);
  await pressControl(user, 'Confirm booking');
  await screen.findByText(/isn't responding/);

  await pressControl(user, 'Confirm booking');

  await expectBodies(BOOK_ROUTE, [{ customerId: maya.id }, { customerId: maya.id }]);
  await expectBodies('POST /customers', [{ name: 'Maya Tan', phones: [PHONE], conversationId: 'conversation-1' }]);
});

test('offers the confirmation when a booking was stored but its response was lost', async () => {
  const { api, user } = await renderChips({ responses: { [BOOK_ROUTE]: TIMEOUT_FAILURE } });
  await openSession(user);
  await pressControl(user, 'Confirm booking');
  await screen.findByText(/took too long/);
  api.responses[BOOK_ROUTE] = createErrorResponse(409, 'already_booked');
  api.responses['GET /sessions/session-1'] = createSession({ bookings: [createBooking({ guestCount: 1 })] });
  await pressControl(user, 'Confirm booking');

  await pressControl(user, 'Write a confirmation');

  await expectDraft(/^Maya is booked for Reformer on Fri 15 Jan at 9:30, with 1 guest/);
});

test('does not preselect an unknown sender when the customers with their phone failed to load', async () => {
  const { user } = await renderChips({ customerId: null, responses: { 'GET /customers': TIMEOUT_FAILURE } });

  await openSession(user);

  expect(await screen.findByRole('button', { name: 'Confirm booking' })).toBeDisabled();
});

test("prefers the customer with an unlinked sender's name and phone", async () => {
  const { user, expectBodies } = await renderChips({ customerId: null, phoneMatches: [mia, maya] });
  await openSession(user);

  await pressControl(user, 'Confirm booking');

  await expectBodies(BOOK_ROUTE, [{ customerId: maya.id }]);
  await expectBodies('POST /customers', []);
});

test('adds no confirmation when the last seat was just taken', async () => {
  const refusal = createErrorResponse(409, 'session_full', { details: { availableSeatCount: 0 } });
  const { user } = await renderChips({ responses: { [BOOK_ROUTE]: refusal } });
  await openSession(user);

  await pressControl(user, 'Confirm booking');

  expect(await screen.findByText('Session full')).toBeVisible();
  await expectDraft('');
});

test('offers the waitlist when the guests do not fit', async () => {
  const route = 'POST /sessions/session-1/waitlist';
  const session = createSession({ capacity: 1 });
  const { user, expectBodies } = await renderChips({ session, responses: { [route]: session } });
  await openSession(user);
  await pressControl(user, 'Increase guests');

  await pressControl(user, 'Add to waitlist');

  await expectBodies(route, [{ customerId: maya.id, guestCount: 1 }]);
});

test('confirms every booked date of a series', async () => {
  const result = { bookedCount: 4, alreadyBookedCount: 0, fullSessionStarts: [] };
  const responses = { 'POST /sessions/session-1/series-bookings': result };
  const { user } = await renderChips({ session: createSession({ followingCount: 3 }), responses });
  await openSession(user);

  await pressControl(user, 'Book all remaining (4 dates)');

  await expectDraft(/4 sessions from 15 Jan/);
});

test('opens a new session for the customer of a record', async () => {
  const Subject = () => <BookSheet isVisible onClose={() => {}} customerId={maya.id} />;
  const { user, navigations } = await renderScreen(Subject, { responses: createResponses() });
  await screen.findByRole('radio', { name: 'Maya Tan' });

  await pressControl(user, 'New session');

  await waitFor(() => expect(navigations).toEqual([{ name: 'SessionEditor', params: { customerId: maya.id } }]));
});

test("shows the customer's next booking", async () => {
  const Subject = () => <NextBookingBanner customerId={maya.id} />;
  const responses = { 'GET /customers/customer-1/booking-summary': { nextBooking: { session: createSession() } } };

  await renderScreen(Subject, { responses });

  expect(await screen.findByRole('button', { name: /^Next:/ })).toHaveTextContent('Next: Fri 9:30 · Reformer Basics');
});
