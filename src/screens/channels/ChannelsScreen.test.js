import { screen, waitFor } from '@testing-library/react-native';
import { createErrorResponse } from '../../testing/fakeApi';
import { emitSocketEvent } from '../../testing/fakeSocket';
import { renderScreen } from '../../testing/renderScreen';
import { createPage, members } from '../../testing/team';
import { createTeamChannel, createTeamMessage } from '../../testing/teamChannels';
import { ChannelsScreen } from './ChannelsScreen';
import { useTeamChannelSync } from './hooks/useTeamChannelSync';

const LIST_ROUTE = 'GET /team-channels';

function Sync() {
  useTeamChannelSync();
  return null;
}

async function renderChannels({ channels = [createTeamChannel()], role, responses } = {}) {
  const result = await renderScreen(ChannelsScreen, {
    role,
    background: <Sync />,
    responses: { [LIST_ROUTE]: createPage(channels), ...responses },
  });
  await screen.findByText('front-desk');
  return result;
}

const emitMessage = (fields) => emitSocketEvent('channel:message', { message: createTeamMessage(fields) });

async function createChannel(user, name) {
  await user.press(screen.getByRole('button', { name: 'New channel' }));
  await user.type(screen.getByLabelText('Channel name'), name);
  await user.press(screen.getByRole('button', { name: 'Create channel' }));
}

test("counts a colleague's message once, without refetching the list", async () => {
  const { api } = await renderChannels();

  await emitMessage();
  await emitMessage();

  await screen.findByRole('button', { name: 'front-desk, 1 unread, Ari: Message 1, 11m' });
  expect(api.listRequests(LIST_ROUTE)).toHaveLength(1);
});

test("does not count the member's own message", async () => {
  await renderChannels();

  await emitMessage({ memberId: members.owner.id });

  expect(await screen.findByRole('button', { name: 'front-desk, You: Message 1, 11m' })).toBeOnTheScreen();
});

test('refetches the list when a sequence was skipped', async () => {
  const { api } = await renderChannels();
  api.responses[LIST_ROUTE] = createPage([createTeamChannel({ lastSequence: 3, unreadCount: 3 })]);

  await emitMessage({ sequence: 3 });

  expect(await screen.findByText('3 unread messages')).toBeOnTheScreen();
});

test('clears the count when the member reads on another device', async () => {
  await renderChannels({ channels: [createTeamChannel({ lastSequence: 2, unreadCount: 2 })] });

  await emitSocketEvent('channel:read', { channelId: 'channel-1', lastReadSequence: 2 });

  expect(await screen.findByRole('button', { name: 'front-desk, No messages yet' })).toBeOnTheScreen();
});

test('lists archived channels under their own filter', async () => {
  const archivedChannel = createTeamChannel({ id: 'channel-2', name: 'open-day', archived: true });
  const { user } = await renderChannels({ channels: [createTeamChannel(), archivedChannel] });
  expect(screen.queryByText('open-day')).toBeNull();

  await user.press(screen.getByRole('button', { name: 'Archived' }));

  expect(screen.getByText('open-day')).toBeOnTheScreen();
});

test('opens the channel that an admin creates', async () => {
  const responses = { 'POST /team-channels': createTeamChannel({ id: 'channel-2' }) };
  const { user, navigations } = await renderChannels({ responses });

  await createChannel(user, 'Supplies');

  await waitFor(() => expect(navigations).toEqual([{ name: 'TeamChannel', params: { channelId: 'channel-2' } }]));
});

test('keeps a taken name in its field, with the reason', async () => {
  const responses = { 'POST /team-channels': createErrorResponse(409, 'channel_name_taken') };
  const { user } = await renderChannels({ responses });

  await createChannel(user, 'General');

  await screen.findByText('Another channel has this name. It may be archived.');
  expect(screen.getByLabelText('Channel name')).toHaveDisplayValue('General');
});

test('offers staff no way to create a channel', async () => {
  await renderChannels({ role: 'staff' });

  expect(screen.queryByRole('button', { name: 'New channel' })).toBeNull();
});
