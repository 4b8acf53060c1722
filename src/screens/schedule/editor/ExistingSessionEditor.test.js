import { screen, waitFor } from '@testing-library/react-native';
import { createErrorResponse } from '../../../testing/fakeApi';
import { emitSocketEvent } from '../../../testing/fakeSocket';
import { renderScreen } from '../../../testing/renderScreen';
import { createBooking, createSession, pressControl, reformer } from '../../../testing/sessions';
import { createPage } from '../../../testing/team';
import { SessionEditorScreen } from '../SessionEditorScreen';
import { useSessionUpdates } from '../hooks/useSessionUpdates';

const UPDATE_ROUTE = 'PUT /sessions/session-1';

function Background() {
  useSessionUpdates();
  return null;
}

async function renderEditor(fields) {
  let session = createSession({ bookings: [createBooking()], ...fields });
  const result = await renderScreen(SessionEditorScreen, {
    params: { sessionId: session.id },
    background: <Background />,
    responses: {
      'GET /services': createPage([reformer]),
      'GET /staff-availability': createPage([]),
      'GET /sessions/session-1': () => session,
      [UPDATE_ROUTE]: ({ body }) =>
        body.version === session.version ? session : createErrorResponse(409, 'version_conflict'),
    },
  });
  await screen.findByLabelText('Title');

  function changeOnServer(changes) {
    session = { ...session, ...changes };
    return emitSocketEvent('session:update', { sessions: [session] });
  }

  const expectLastBody = (body) =>
    waitFor(() => expect(result.api.listRequests(UPDATE_ROUTE).at(-1)).toMatchObject({ body }));
  return { ...result, changeOnServer, expectLastBody };
}

test('sends only the booking that changed, when another arrives meanwhile', async () => {
  const { user, changeOnServer, expectLastBody } = await renderEditor();
  await pressControl(user, 'Increase guests of Maya Tan');
  const formBooking = createBooking({ id: 'booking-2', customerId: 'customer-2', customerName: 'Sofia Reyes' });
  await changeOnServer({ bookings: [createBooking(), formBooking] });
  await screen.findByText('Sofia Reyes');

  await pressControl(user, 'Save');

  await expectLastBody({
    bookingChanges: { add: [], update: [{ bookingId: 'booking-1', guestCount: 1 }], cancel: [] },
  });
});

test('warns that the session is full while the attendees exceed the capacity', async () => {
  const { user } = await renderEditor({ capacity: 1 });

  await pressControl(user, 'Increase guests of Maya Tan');

  expect(screen.getByText(/^Session full: 2 places are needed/)).toBeVisible();
});

test("takes over a colleague's edit while nothing is edited", async () => {
  const { changeOnServer } = await renderEditor();

  await changeOnServer({ version: 2, title: 'Reformer Plus' });

  expect(await screen.findByDisplayValue('Reformer Plus')).toBeVisible();
});

test("keeps the user's edit and the colleague's after a version conflict is reloaded", async () => {
  const { user, changeOnServer, expectLastBody } = await renderEditor();
  await user.paste(screen.getByLabelText('Notes'), 'Bring socks');
  await changeOnServer({ version: 2, location: 'Studio 2' });
  await pressControl(user, 'Save');
  await screen.findByText('Changed by someone else, reload');
  await pressControl(user, 'Reload');
  await screen.findByDisplayValue('Studio 2');

  await pressControl(user, 'Save');

  await expectLastBody({ version: 2, location: 'Studio 2', notes: 'Bring socks' });
});

test('asks which dates of a series to change', async () => {
  const { user, expectLastBody } = await renderEditor({ followingCount: 3 });
  await user.paste(screen.getByLabelText('Title'), 'Reformer Plus');
  await pressControl(user, 'Save');

  await pressControl(user, /This and following/);

  await expectLastBody({ title: 'Reformer Plus', scope: 'following' });
});

test('changes only this date when only its attendees were edited', async () => {
  const { user, expectLastBody } = await renderEditor({ followingCount: 3 });
  await pressControl(user, 'Remove Maya Tan');

  await pressControl(user, 'Save');

  await expectLastBody({ scope: 'this', bookingChanges: { cancel: ['booking-1'] } });
});

test('makes a single session repeat', async () => {
  const { user, expectLastBody } = await renderEditor();
  await pressControl(user, /^Repeat:/);
  await pressControl(user, 'Weekly, until a date', 'radio');

  await pressControl(user, 'Save');

  await expectLastBody({ scope: 'this', repeat: { endDate: '2027-03-05' } });
});

test('offers no repeat for a session that has following ones', async () => {
  await renderEditor({ followingCount: 3 });

  expect(screen.queryByRole('button', { name: /^Repeat/ })).toBeNull();
});

test('asks before discarding edits', async () => {
  const { user } = await renderEditor();
  await user.paste(screen.getByLabelText('Title'), 'Reformer Plus');

  await pressControl(user, 'Back');

  expect(await screen.findByText('Discard changes?')).toBeVisible();
});
