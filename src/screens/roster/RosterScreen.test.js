import { screen } from '@testing-library/react-native';
import { createErrorResponse } from '../../testing/fakeApi';
import { pickValue } from '../../testing/fakeDatePicker';
import { renderScreen } from '../../testing/renderScreen';
import { members } from '../../testing/team';
import { RosterScreen } from './RosterScreen';

const MEMBER_PATH = `/members/${members.staff.id}`;
const CREATE_ROUTE = `POST ${MEMBER_PATH}/roster`;
const BLOCK_NAME = 'Monday, 9:00 – 12:00, Available for rostering';

const block = {
  id: 'block-1',
  weekday: 0,
  startTime: '09:00',
  endTime: '12:00',
  forBooking: false,
  forRostering: true,
};
const period = { start: '2099-01-05T02:00:00Z', end: '2099-01-05T03:00:00Z' };
const session = { id: 'session-1', title: 'Barre', services: [], usedSeatCount: 3, ...period };
const emptyRoster = { blocks: [], exceptions: [], affectedSessions: [] };
const roster = {
  ...emptyRoster,
  blocks: [block],
  exceptions: [{ id: 'exception-1', kind: 'extra', note: '', ...period }],
};

async function renderRoster(responses, { role = 'owner', memberId = members.staff.id } = {}) {
  const result = await renderScreen(RosterScreen, {
    role,
    params: { memberId },
    responses: { [`GET ${MEMBER_PATH}/roster`]: roster, ...responses },
  });
  await screen.findByRole('button', { name: 'Monday hours' });
  const pressButton = async (name) => result.user.press(await screen.findByRole('button', { name }));
  return { ...result, pressButton, getBody: (route) => result.api.listRequests(route)[0].body };
}

test('shows staff their own roster without editing controls', async () => {
  const { pressButton } = await renderRoster({}, { role: 'staff', memberId: members.owner.id });

  await pressButton(BLOCK_NAME);

  expect(screen.getByText('9:00 – 12:00')).toBeVisible();
  expect(screen.queryByRole('button', { name: /Add|Remove|Copy/ })).toBeNull();
});

test('switches to the roster of another member', async () => {
  const { pressButton } = await renderRoster({ [`GET /members/${members.admin.id}/roster`]: emptyRoster });

  await pressButton('Ari');

  expect(await screen.findByText(/No weekly hours yet/)).toBeVisible();
});

test('adds a block that ends at midnight to the pressed day', async () => {
  const { user, pressButton, getBody } = await renderRoster({ [CREATE_ROUTE]: roster });
  await pressButton('Add hours on Friday');
  await pickValue(user, 'End', '00:00');
  await user.press(screen.getByRole('radio', { name: /Available for booking/ }));

  await pressButton('Save hours');

  await screen.findByText('Hours saved');
  expect(getBody(CREATE_ROUTE)).toEqual({
    weekday: 4,
    startTime: '09:00',
    endTime: '24:00',
    forBooking: true,
    forRostering: false,
  });
});

test('rejects an end before the start', async () => {
  const { user, pressButton } = await renderRoster();
  await pressButton(BLOCK_NAME);
  await pickValue(user, 'End', '08:00');

  await pressButton('Save hours');

  expect(await screen.findByText('Must be after the start')).toBeVisible();
});

test('names the block that a new one overlaps', async () => {
  const details = { startTime: '09:00', endTime: '12:00' };
  const { pressButton } = await renderRoster({
    [CREATE_ROUTE]: createErrorResponse(409, 'roster_block_overlap', { details }),
  });
  await pressButton('Add hours on Monday');

  await pressButton('Save hours');

  expect(await screen.findByText(/This overlaps 9:00 – 12:00/)).toBeVisible();
});

test('lists the sessions that removing a block affects, and opens one', async () => {
  const changedRoster = { ...emptyRoster, affectedSessions: [session] };
  const { pressButton, navigations } = await renderRoster({ 'DELETE /roster-blocks/block-1': changedRoster });
  await pressButton(BLOCK_NAME);
  await pressButton('Remove hours');
  await pressButton('Remove');

  await pressButton(/Barre/);

  expect(navigations).toEqual([{ name: 'Session', params: { sessionId: session.id } }]);
});

test('copies a day to the selected days', async () => {
  const route = `${CREATE_ROUTE}/copy`;
  const { user, pressButton, getBody } = await renderRoster({ [route]: roster });
  await pressButton('Monday hours');
  await pressButton('Copy to other days');
  await user.press(screen.getByRole('checkbox', { name: 'Tuesday' }));
  await user.press(screen.getByRole('checkbox', { name: 'Friday' }));

  await pressButton('Copy hours');

  await screen.findByText('Hours copied');
  expect(getBody(route)).toEqual({ sourceWeekday: 0, targetWeekdays: [1, 4] });
});

test('adds whole days of time off in the workspace time zone', async () => {
  const route = `POST ${MEMBER_PATH}/availability-exceptions`;
  const { user, pressButton, getBody } = await renderRoster({ [route]: roster });
  await pressButton('Add');
  await pressButton(/Time off/);
  await pickValue(user, 'First day', '2099-01-05');

  await pressButton('Add time off');

  await screen.findByText('Time off added');
  expect(getBody(route)).toEqual({
    kind: 'timeOff',
    start: '2099-01-04T16:00:00.000Z',
    end: '2099-01-05T16:00:00.000Z',
    note: '',
  });
});

test('keeps a typed note when the sheet is closed and opened again', async () => {
  const { user, pressButton } = await renderRoster();
  await pressButton('Add');
  await pressButton(/Time off/);
  await user.paste(screen.getByLabelText('Note'), 'Wedding');
  await pressButton('Close');

  await pressButton('Add');
  await pressButton(/Time off/);

  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Wedding');
});

test('changes the last day of time off', async () => {
  const route = 'PUT /availability-exceptions/exception-2';
  const timeOff = {
    id: 'exception-2',
    kind: 'timeOff',
    start: '2099-01-04T16:00Z',
    end: '2099-01-05T16:00Z',
    note: 'Flu',
  };
  const { user, pressButton, getBody } = await renderRoster({
    [`GET ${MEMBER_PATH}/roster`]: { ...emptyRoster, exceptions: [timeOff] },
    [route]: roster,
  });
  await pressButton(/Flu/);
  await pickValue(user, 'Last day', '2099-01-07');

  await pressButton('Save time off');

  await screen.findByText('Time off saved');
  expect(getBody(route)).toEqual({
    kind: 'timeOff',
    start: '2099-01-04T16:00:00.000Z',
    end: '2099-01-07T16:00:00.000Z',
    note: 'Flu',
  });
});

test("switches to another day inside a day's sheet", async () => {
  const { user, pressButton } = await renderRoster();
  await pressButton('Tuesday hours');

  await user.press(screen.getByRole('radio', { name: 'Monday' }));

  expect(screen.getByText('9:00 – 12:00')).toBeVisible();
});

test('removes extra availability after confirmation', async () => {
  const { pressButton } = await renderRoster({ 'DELETE /availability-exceptions/exception-1': emptyRoster });
  await pressButton(/Extra availability/);
  await pressButton('Remove extra availability');

  await pressButton('Remove');

  expect(await screen.findByText('Extra availability removed')).toBeVisible();
});
