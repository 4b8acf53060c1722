import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useOutboxSender } from '../../outbox/useOutboxSender';
import { SYNC_INTERVAL_MS } from '../../realtime/usePeriodicSync';
import { useResourceChanges } from '../../realtime/useResourceChanges';
import { createErrorResponse } from '../../testing/fakeApi';
import { emitSocketConnect, emitSocketEvent } from '../../testing/fakeSocket';
import { renderScreen, setOnline } from '../../testing/renderScreen';
import { createPage, members } from '../../testing/team';
import { createTeamChannel, createTeamMessage } from '../../testing/teamChannels';
import { TeamChannelScreen } from './TeamChannelScreen';
import { useTeamChannelSync } from './hooks/useTeamChannelSync';

const THREAD_ROUTE = 'GET /team-channels/channel-1/messages';
const SEND_ROUTE = 'POST /team-channels/channel-1/messages';
const READ_ROUTE = 'PUT /team-channels/channel-1/read-cursor';

function Sync() {
  useOutboxSender();
  useResourceChanges();
  useTeamChannelSync();
  return null;
}

const createThread = (...sequences) => createPage(sequences.map((sequence) => createTeamMessage({ sequence })));

async function renderChannel({ channel, role, responses } = {}) {
  const result = await renderScreen(TeamChannelScreen, {
    role,
    params: { channelId: 'channel-1' },
    background: <Sync />,
    responses: {
      'GET /team-channels': createPage([createTeamChannel({ lastSequence: 2, lastReadSequence: 2, ...channel })]),
      [THREAD_ROUTE]: createThread(2, 1),
      [READ_ROUTE]: null,
      [SEND_ROUTE]: ({ body }) => createTeamMessage({ ...body, sequence: 3, memberId: members.owner.id }),
      ...responses,
    },
  });
  await screen.findByText('Message 2');
  return result;
}

async function sendText(user, text) {
  await user.type(screen.getByLabelText('Message'), text);
  await user.press(screen.getByRole('button', { name: 'Send' }));
}

test('marks the unread messages and reports them as read', async () => {
  const { api } = await renderChannel({ channel: { lastReadSequence: 1, unreadCount: 1 } });

  await waitFor(() => expect(api.listRequests(READ_ROUTE).map(({ body }) => body)).toEqual([{ lastReadSequence: 2 }]));
  expect(screen.getByText('1 new message')).toBeOnTheScreen();
});

test('loads older pages until it can open at the first unread message', async () => {
  const pagesByCursor = { second: { ...createThread(20), nextCursor: 'third' }, third: createThread(2, 1) };
  const newestPage = { ...createThread(...Array.from({ length: 20 }, (_, index) => 40 - index)), nextCursor: 'second' };

  await renderChannel({
    channel: { lastSequence: 40, lastReadSequence: 1, unreadCount: 22 },
    responses: { [THREAD_ROUTE]: ({ params }) => pagesByCursor[params.cursor] ?? newestPage },
  });

  const [divider, firstUnreadMessage] = screen.getAllByText(/^(22 new messages|Message 2)$/);
  expect(divider).toHaveTextContent('22 new messages');
  expect(firstUnreadMessage).toHaveTextContent('Message 2');
});

test('opens with the loaded messages when an older page fails', async () => {
  const newestPage = { ...createThread(2), nextCursor: 'older' };

  await renderChannel({
    channel: { lastReadSequence: 0, unreadCount: 2 },
    responses: {
      [THREAD_ROUTE]: ({ params }) => (params.cursor ? createErrorResponse(503, 'unavailable') : newestPage),
    },
  });

  expect(await screen.findByRole('button', { name: 'Load earlier messages' })).toBeOnTheScreen();
});

test('shows a new message within the sync interval while the socket is down', async () => {
  const { api } = await renderChannel();
  api.responses['GET /team-channels'] = createPage([createTeamChannel({ lastSequence: 3, lastReadSequence: 2 })]);
  api.responses[THREAD_ROUTE] = createThread(3, 2, 1);

  await act(() => jest.advanceTimersByTimeAsync(SYNC_INTERVAL_MS));

  expect(await screen.findByText('Message 3')).toBeOnTheScreen();
});

test('shows a live message that mentions the member', async () => {
  await renderChannel();

  await emitSocketEvent('channel:message', {
    message: createTeamMessage({ sequence: 3, mentions: [members.owner.id] }),
  });

  expect(await screen.findByText('10:30 · Mentioned you')).toBeOnTheScreen();
});

test('fetches the messages that were missed while disconnected', async () => {
  const { api } = await renderChannel();
  api.responses[THREAD_ROUTE] = createThread(3, 2, 1);
  // RTK Query copies its subscriptions to the store after a delay.
  await act(() => jest.advanceTimersByTimeAsync(1000));

  await emitSocketConnect();

  expect(await screen.findByText('Message 3')).toBeOnTheScreen();
});

test('sends the id of a completed mention', async () => {
  const { api, user } = await renderChannel();
  await user.type(screen.getByLabelText('Message'), '@no');

  await user.press(screen.getByRole('button', { name: /Noor Aziz/ }));
  await user.press(screen.getByRole('button', { name: 'Send' }));

  await waitFor(() => expect(api.listRequests(SEND_ROUTE)).toHaveLength(1));
  expect(api.listRequests(SEND_ROUTE)[0].body).toMatchObject({ body: '@Noor Aziz', mentions: [members.staff.id] });
});

test('completes a mention after a deletion whose text and selection events arrive in one batch', async () => {
  const { user } = await renderChannel();
  const input = screen.getByLabelText('Message');
  await user.type(input, '@nox');
  await act(async () => {
    fireEvent.changeText(input, '@no');
    fireEvent(input, 'selectionChange', { nativeEvent: { selection: { start: 3, end: 3 } } });
  });

  await user.press(screen.getByRole('button', { name: /Noor Aziz/ }));

  expect(input).toHaveDisplayValue('@Noor Aziz ');
});

test('sends a message written offline after reconnecting', async () => {
  const { api, user } = await renderChannel();
  await setOnline(false);
  await sendText(user, 'On my way');
  await screen.findByText('Queued');

  await setOnline(true);

  await waitFor(() => expect(screen.queryByText('Queued')).toBeNull());
  expect([screen.getAllByText('On my way').length, api.listRequests(SEND_ROUTE).length]).toEqual([1, 1]);
});

test('explains a message that was refused because the channel was archived', async () => {
  const { user } = await renderChannel({ responses: { [SEND_ROUTE]: createErrorResponse(409, 'channel_archived') } });

  await sendText(user, 'Hello');

  expect(await screen.findByText('Not sent · This channel is archived')).toBeOnTheScreen();
});

test('gives staff no composer or controls in an archived channel', async () => {
  await renderChannel({ role: 'staff', channel: { archived: true } });

  expect(screen.queryByLabelText('Message')).toBeNull();
  expect(screen.queryByRole('button', { name: /Restore|Channel options/ })).toBeNull();
});

test('reports a channel that does not exist', async () => {
  await renderScreen(TeamChannelScreen, {
    params: { channelId: 'other' },
    responses: { 'GET /team-channels': createPage([]) },
  });

  expect(await screen.findByText("Can't find this channel")).toBeOnTheScreen();
});
