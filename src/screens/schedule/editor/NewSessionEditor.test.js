import { screen, waitFor } from '@testing-library/react-native';
import { createErrorResponse, TIMEOUT_FAILURE } from '../../../testing/fakeApi';
import { pickValue } from '../../../testing/fakeDatePicker';
import { renderScreen, setOnline } from '../../../testing/renderScreen';
import { createConflictResponse, createSession, massage, pressControl, reformer } from '../../../testing/sessions';
import { createPage, members } from '../../../testing/team';
import { SessionEditorScreen } from '../SessionEditorScreen';

const CREATE_ROUTE = 'POST /sessions';

/** Opens the editor at 9:30 on 15 January with Reformer chosen. The first saves get `failures`, in order. */
async function renderEditor({ failures = [], responses, role } = {}) {
  const remainingFailures = [...failures];
  const result = await renderScreen(SessionEditorScreen, {
    role,
    params: { start: '2027-01-15T01:30:00Z' },
    responses: {
      'GET /services': createPage([reformer, massage]),
      'GET /staff-availability': createPage([]),
      [CREATE_ROUTE]: () => remainingFailures.shift() ?? createSession(),
      ...responses,
    },
  });
  await pressControl(result.user, 'Reformer', 'checkbox');
  const listBodies = () => result.api.listRequests(CREATE_ROUTE).map((request) => request.body);
  const expectLastBody = (fields) => waitFor(() => expect(listBodies().at(-1)).toMatchObject(fields));
  return { ...result, listBodies, expectLastBody };
}

async function chooseWeeklyRepeat(user) {
  await pressControl(user, /^Repeat:/);
  await pressControl(user, 'Weekly, a number of times', 'radio');
}

test('takes the title and the longest duration from the services', async () => {
  const { user, expectLastBody } = await renderEditor();
  await pressControl(user, 'Massage', 'checkbox');

  await pressControl(user, 'Save');

  await expectLastBody({ title: 'Reformer + Massage', end: '2027-01-15T03:00:00.000Z' });
});

test('opens the session after saving', async () => {
  const { user, navigations } = await renderEditor();

  await pressControl(user, 'Save');

  await waitFor(() => expect(navigations).toEqual([{ name: 'Session', params: { sessionId: 'session-1' } }]));
});

test('refuses an end before the start', async () => {
  const { user, listBodies } = await renderEditor();
  await pickValue(user, 'End time', '09:00');

  await pressControl(user, 'Save');

  expect(await screen.findByText('The end must be after the start')).toBeVisible();
  expect(listBodies()).toEqual([]);
});

test('says why a member is not bookable in the staff picker', async () => {
  const availability = { memberId: members.staff.id, isBookable: false, conflict: { kind: 'timeOff' } };
  const { user } = await renderEditor({ responses: { 'GET /staff-availability': createPage([availability]) } });

  await pressControl(user, /^Staff:/);

  expect(await screen.findByRole('checkbox', { name: /Noor Aziz/ })).toHaveTextContent(/Has time off/);
});

test('offers no override for unavailable staff', async () => {
  const failures = [createConflictResponse('staff_unavailable', [{ kind: 'rosteringOnly' }])];
  const { user } = await renderEditor({ failures });

  await pressControl(user, 'Save');

  expect(await screen.findByText('Rostered, but not available for booking')).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Save anyway' })).toBeNull();
});

test('refers staff to an admin for a roster change', async () => {
  const failures = [createConflictResponse('staff_unavailable', [{ kind: 'notRostered' }])];
  const { user } = await renderEditor({ failures, role: 'staff' });

  await pressControl(user, 'Save');

  expect(await screen.findByText(/ask an admin to change the roster/)).toBeVisible();
});

test('lets an admin override an overlap', async () => {
  const failures = [createConflictResponse('staff_overlap', [{ kind: 'staffOverlap' }])];
  const { user, expectLastBody } = await renderEditor({ failures });
  await pressControl(user, 'Save');

  await pressControl(user, 'Save anyway');

  await expectLastBody({ overrideOverlap: true, overrideRoomConflict: false });
});

test('tells staff that only an admin can override an overlap', async () => {
  const failure = createConflictResponse('staff_overlap', [{ kind: 'staffOverlap' }], { canOverrideOverlap: false });
  const { user } = await renderEditor({ role: 'staff', failures: [failure] });

  await pressControl(user, 'Save');

  expect(await screen.findByText(/^Only an admin can/)).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Save anyway' })).toBeNull();
});

test('lets anyone accept a room that is in use', async () => {
  const conflicts = [{ kind: 'roomOverlap', memberId: null }];
  const failure = createConflictResponse('room_conflict', conflicts, { canOverrideOverlap: false });
  const { user, expectLastBody } = await renderEditor({ role: 'staff', failures: [failure] });
  await pressControl(user, 'Save');

  await pressControl(user, 'Save anyway');

  await expectLastBody({ overrideOverlap: false, overrideRoomConflict: true });
});

test('shows that the session is full when the server refuses the seats', async () => {
  const failure = createErrorResponse(409, 'session_full', { details: { availableSeatCount: 1 } });
  const { user } = await renderEditor({ failures: [failure] });

  await pressControl(user, 'Save');

  expect(await screen.findByText('Session full: only 1 place left')).toBeVisible();
});

test('blocks saving offline', async () => {
  await renderEditor();

  await setOnline(false);

  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test('repeats a timed-out save with the same client id', async () => {
  const { user, listBodies } = await renderEditor({ failures: [TIMEOUT_FAILURE] });
  await pressControl(user, 'Save');
  await screen.findByText('That took too long. Try again.');

  await pressControl(user, 'Save');

  await waitFor(() => expect(listBodies()).toHaveLength(2));
  expect(listBodies()[1].clientSessionId).toBe(listBodies()[0].clientSessionId);
});

test('repeats on the chosen weekdays', async () => {
  const { user, expectLastBody } = await renderEditor();
  await chooseWeeklyRepeat(user);
  await pressControl(user, 'Monday', 'checkbox');
  await pressControl(user, 'Wednesday', 'checkbox');

  await pressControl(user, 'Save');

  await expectLastBody({ repeat: { count: 8, weekdays: [0, 2] } });
});

test('keeps the weekday of the start selected', async () => {
  const { user } = await renderEditor();
  await chooseWeeklyRepeat(user);

  await pressControl(user, 'Friday', 'checkbox');

  expect(screen.getByRole('checkbox', { name: 'Friday' })).toBeChecked();
});

test('lists the failing dates of a repeat before saving', async () => {
  const conflict = { kind: 'timeOff', date: '2027-01-22', memberId: members.staff.id };
  const occurrences = [
    { date: '2027-01-15', conflicts: [] },
    { date: '2027-01-22', conflicts: [conflict] },
  ];
  const { user } = await renderEditor({ responses: { 'POST /series-previews': createPage(occurrences) } });

  await chooseWeeklyRepeat(user);

  expect(await screen.findByText('Fri 22 Jan')).toBeVisible();
});

test('keeps skipped dates when it then overrides an overlap', async () => {
  const failures = [
    createConflictResponse('staff_unavailable', [{ kind: 'timeOff', date: '2027-01-22' }, { kind: 'staffOverlap' }]),
    createConflictResponse('staff_overlap', [{ kind: 'staffOverlap' }]),
  ];
  const { user, expectLastBody } = await renderEditor({ failures });
  await chooseWeeklyRepeat(user);
  await pressControl(user, 'Save');
  await pressControl(user, 'Skip 1 date and save');

  await pressControl(user, 'Save anyway');

  await expectLastBody({ repeat: { count: 8 }, skippedDates: ['2027-01-22'], overrideOverlap: true });
});
