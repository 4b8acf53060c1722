import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { NETWORK_FAILURE } from '../../testing/fakeApi';
import { emitSocketEvent } from '../../testing/fakeSocket';
import { renderScreen, setOnline } from '../../testing/renderScreen';
import { createSession, pressControl, respondWithSessions } from '../../testing/sessions';
import { createPage, createTeamResponses, members } from '../../testing/team';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../utils/time';
import { ScheduleScreen } from './ScheduleScreen';
import { HOUR_HEIGHT } from './calendar/geometry';
import { useCalendarViewSync } from './hooks/useCalendarViewSync';
import { useSessionUpdates } from './hooks/useSessionUpdates';

const TODAY_START_MS = Date.parse('2027-01-12T00:00+08:00');

function Background() {
  useCalendarViewSync();
  useSessionUpdates();
  return null;
}

function createSessionAt(startMs, fields) {
  const [start, end] = [startMs, startMs + 20 * MINUTE_MS].map((time) => new Date(time).toISOString());
  return createSession({ start, end, ...fields });
}

const todaySession = createSessionAt(TODAY_START_MS + 11 * HOUR_MS);

async function renderSchedule({ sessions = [todaySession], view, responses } = {}) {
  const member = { ...createTeamResponses('owner')['GET /me'], ...view };
  const result = await renderScreen(ScheduleScreen, {
    background: <Background />,
    responses: {
      'GET /me': () => ({ ...member }),
      'PATCH /me': ({ body }) => ({ ...Object.assign(member, body) }),
      'GET /sessions': respondWithSessions(sessions),
      ...responses,
    },
  });
  await waitFor(() => expect(screen.queryByText('Loading sessions…')).toBeNull());
  return { ...result, member };
}

function scrollToHour(hour) {
  const scrollView = screen.getByTestId('calendar-hours');
  fireEvent(scrollView, 'layout', { nativeEvent: { layout: { height: 8 * HOUR_HEIGHT } } });
  fireEvent.scroll(scrollView, { nativeEvent: { contentOffset: { y: hour * HOUR_HEIGHT } } });
}

function swipeCalendar(translationX) {
  return act(async () => {
    fireGestureHandler(getByGestureTestId('range-swipe'), [{ translationX: 0 }, { translationX, velocityX: 0 }]);
    await jest.advanceTimersByTimeAsync(100);
  });
}

test('opens a session from its block', async () => {
  const { user, navigations } = await renderSchedule();

  await pressControl(user, 'Reformer Basics, Tue 12 Jan 11:00, 0 of 6 places taken');

  expect(navigations).toEqual([{ name: 'Session', params: { sessionId: 'session-1' } }]);
});

test("opens a new session at an empty slot's time in the workspace's zone", async () => {
  const { user, navigations } = await renderSchedule();

  await user.press(screen.getByTestId('slot-2027-01-13-14'));

  expect(navigations).toEqual([{ name: 'SessionEditor', params: { start: '2027-01-13T06:00:00.000Z' } }]);
});

test('draws the current-time line at the time of the workspace', async () => {
  await renderSchedule();

  expect(screen.getByTestId('current-time').props.style).toContainEqual({
    top: expect.closeTo((10 + 41 / 60) * HOUR_HEIGHT, -1),
  });
});

test("opens at the member's stored date and span", async () => {
  await renderSchedule({ view: { calendarSpan: 5, calendarAnchor: '2027-01-30' } });

  expect(screen.getByText('30 Jan – 3 Feb 2027')).toBeVisible();
});

test('stores the date after a swipe to the next days', async () => {
  const { member } = await renderSchedule();

  await swipeCalendar(-400);

  await waitFor(() => expect(member.calendarAnchor).toBe('2027-01-15'));
});

test('stays on the same days after a short drag', async () => {
  await renderSchedule();

  await swipeCalendar(-30);

  expect(screen.getByText('Today · 1 session')).toBeVisible();
});

test('follows the current date after Today', async () => {
  const { user, member } = await renderSchedule({ view: { calendarAnchor: '2027-03-01' } });

  await pressControl(user, 'Today');

  await waitFor(() => expect(member.calendarAnchor).toBeNull());
});

test('jumps to a date from the month grid', async () => {
  const { user } = await renderSchedule();
  await pressControl(user, 'Go to date');

  await pressControl(user, 'Monday 25 January 2027');

  expect(await screen.findByText('25 – 27 Jan 2027')).toBeVisible();
});

test('applies a span offline and stores it after reconnecting', async () => {
  const { user, member } = await renderSchedule();
  await setOnline(false);
  await pressControl(user, 'Days shown: 3');
  await pressControl(user, '7 days', 'radio');
  expect([screen.getByText('7 days'), member.calendarSpan]).toEqual([expect.anything(), 3]);

  await setOnline(true);

  await waitFor(() => expect(member.calendarSpan).toBe(7));
});

test("shows only the chosen member's sessions", async () => {
  const noorSession = { ...todaySession, id: 'session-2', title: 'Barre', staffIds: [members.staff.id] };
  const { user } = await renderSchedule({ sessions: [todaySession, noorSession] });
  await pressControl(user, /^Staff filter/);

  await pressControl(user, 'Noor Aziz', 'radio');

  expect(screen.getAllByRole('button', { name: /places taken/ })).toEqual([
    screen.getByRole('button', { name: /^Barre/ }),
  ]);
});

test('starts a new session with the member of the staff filter', async () => {
  const { user, navigations } = await renderSchedule();
  await pressControl(user, /^Staff filter/);
  await pressControl(user, 'Noor Aziz', 'radio');

  await pressControl(user, 'New session');

  expect(navigations).toEqual([{ name: 'SessionEditor', params: { staffId: members.staff.id } }]);
});

test("opens the day's list from the sessions that do not fit side by side", async () => {
  const sessions = Array.from({ length: 6 }, (_, index) => ({ ...todaySession, id: `session-${index}` }));
  const { user } = await renderSchedule({ sessions, view: { calendarSpan: 9 } });

  await pressControl(user, /more sessions/);

  expect(screen.getAllByText('11:00 – 11:20')).toHaveLength(6);
});

test("shows the next day's sessions in the day's list", async () => {
  const { user } = await renderSchedule({ sessions: [createSessionAt(TODAY_START_MS + DAY_MS + 9 * HOUR_MS)] });
  await pressControl(user, /^Today, /);

  await pressControl(user, 'Next day, Wed 13');

  expect(await screen.findByText('9:00 – 9:20')).toBeVisible();
});

test("starts a new session on the date of the day's list", async () => {
  const { user, navigations } = await renderSchedule();
  await pressControl(user, 'Wednesday 13 January');

  await pressControl(user, 'Add a session');

  expect(navigations).toEqual([{ name: 'SessionEditor', params: { start: '2027-01-13T01:00:00.000Z' } }]);
});

test('does not call a day empty when its sessions failed to load', async () => {
  const { user } = await renderSchedule({ responses: { 'GET /sessions': NETWORK_FAILURE } });

  await pressControl(user, /^Today, /);

  expect(await screen.findByText("Couldn't load this day")).toBeVisible();
});

test.each([
  [0, 11, 7],
  [0, 5, 5],
  [14, 5, 12],
])('at %d:00 with a session at %d:00 opens at %d:00', async (currentHour, sessionHour, expectedHour) => {
  jest.setSystemTime(TODAY_START_MS + currentHour * HOUR_MS);
  await renderSchedule({ sessions: [createSessionAt(TODAY_START_MS + sessionHour * HOUR_MS)] });

  fireEvent(screen.getByTestId('calendar-hours'), 'contentSizeChange');

  expect(ScrollView.prototype.scrollTo.mock.lastCall[0].y).toBe(expectedHour * HOUR_HEIGHT);
});

test('shows a session that a colleague adds', async () => {
  const { api } = await renderSchedule({ sessions: [] });
  api.responses['GET /sessions'] = respondWithSessions([todaySession]);

  await emitSocketEvent('session:update', { sessions: [todaySession] });

  expect(await screen.findByText('Today · 1 session')).toBeVisible();
});

test('loads every page of a range', async () => {
  const secondSession = { ...todaySession, id: 'session-2' };
  const respond = ({ params }) => (params.cursor ? createPage([secondSession]) : createPage([todaySession], 'next'));

  await renderSchedule({ responses: { 'GET /sessions': respond } });

  expect(screen.getByText('Today · 2 sessions')).toBeVisible();
});

test('says that days which are not saved on the phone could not be loaded offline', async () => {
  const { user } = await renderSchedule({ responses: { 'GET /sessions': NETWORK_FAILURE } });
  await setOnline(false);

  await pressControl(user, 'Retry');

  expect(await screen.findByText("Couldn't load these days")).toBeVisible();
});

test('keeps the loaded days when the others fail to load', async () => {
  const respond = (request) =>
    Date.parse(request.params.start) > TODAY_START_MS ? NETWORK_FAILURE : respondWithSessions([todaySession])(request);

  await renderSchedule({ view: { calendarSpan: 9 }, responses: { 'GET /sessions': respond } });

  expect(screen.getByText("Couldn't load some of these days.")).toBeVisible();
  expect(screen.queryByText("Couldn't load these days")).toBeNull();
});

test('offers Retry when the sessions fail to load', async () => {
  const { api, user } = await renderSchedule({ responses: { 'GET /sessions': NETWORK_FAILURE } });
  api.responses['GET /sessions'] = respondWithSessions([todaySession]);

  await pressControl(user, 'Retry');

  expect(await screen.findByText('Today · 1 session')).toBeVisible();
});

describe('with 500 sessions in 9 days', () => {
  const sessions = Array.from({ length: 500 }, (_, index) =>
    createSessionAt(TODAY_START_MS + (index % 9) * DAY_MS + Math.floor(index / 9) * 25 * MINUTE_MS, {
      id: `session-${index}`,
    }),
  );

  function listMountedHours() {
    const blocks = screen.getAllByLabelText(/places taken/, { includeHiddenElements: true });
    return blocks.map((block) => Number(block.props.accessibilityLabel.match(/(\d+):\d\d/)[1]));
  }

  test('mounts only the sessions near the viewport', async () => {
    await renderSchedule({ sessions, view: { calendarSpan: 9 } });

    scrollToHour(0);

    const hours = listMountedHours();
    expect({ count: hours.length, lastHour: Math.max(...hours) }).toEqual({ count: 216, lastHour: 9 });
  });

  test('unmounts the sessions that scroll away', async () => {
    await renderSchedule({ sessions, view: { calendarSpan: 9 } });

    scrollToHour(16);

    expect(Math.min(...listMountedHours())).toBe(13);
  });

  test('mounts none of them while they are in the next range', async () => {
    await renderSchedule({ sessions, view: { calendarSpan: 9, calendarAnchor: '2027-01-03' } });

    expect(screen.queryAllByLabelText(/places taken/, { includeHiddenElements: true })).toEqual([]);
  });
});
