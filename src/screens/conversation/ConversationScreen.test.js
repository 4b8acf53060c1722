import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { CONVERSATION_PATH, pressButton, renderConversation } from '../../testing/conversationScreen';
import { createConversation, createMessage } from '../../testing/conversations';
import { createErrorResponse } from '../../testing/fakeApi';
import { emitSocketEvent } from '../../testing/fakeSocket';
import { advanceTime, renderScreen } from '../../testing/renderScreen';
import { members } from '../../testing/team';
import { ConversationScreen } from './ConversationScreen';

const UPDATE_ROUTE = `PATCH ${CONVERSATION_PATH}`;
const CLOSED_WINDOW = { lastInboundAt: '2027-01-10T00:00:00Z', replyWindowEndsAt: '2027-01-11T00:00:00Z' };

const acceptUpdate = ({ body }) => createConversation({ ...body, revision: 9 });

async function chooseMenuAction(user, name) {
  await pressButton(user, 'Conversation options');
  await pressButton(user, name);
}

test('opens the customer record from the header', async () => {
  const { user, navigations } = await renderConversation({ conversation: { customerId: 'customer-1' } });

  await pressButton(user, /^Maya Tan/);

  expect(navigations).toEqual([{ name: 'Customer', params: { customerId: 'customer-1' } }]);
});

test('offers to link an unknown sender from the header', async () => {
  const { user } = await renderConversation({ conversation: { customerId: null } });

  await pressButton(user, /^Maya Tan/);

  expect(await screen.findByText('Link to a customer')).toBeOnTheScreen();
});

test('assigns a colleague', async () => {
  const { user } = await renderConversation({ responses: { [UPDATE_ROUTE]: acceptUpdate } });
  await pressButton(user, 'Assign');

  await user.press(screen.getByRole('radio', { name: /Noor Aziz/ }));

  expect(await screen.findByRole('button', { name: `Assigned to ${members.staff.name}` })).toBeOnTheScreen();
});

test('archives the conversation, and undoes it after leaving the screen', async () => {
  const { api, user } = await renderConversation({ responses: { [UPDATE_ROUTE]: acceptUpdate } });
  await chooseMenuAction(user, 'Archive');

  await pressButton(user, 'Undo');
  await advanceTime(100);

  expect(api.listRequests(UPDATE_ROUTE).map(({ body }) => body.status)).toEqual(['archived', 'open']);
});

test('does not mark the conversation as read again after Mark unread', async () => {
  const unreadRoute = `POST ${CONVERSATION_PATH}/unread`;
  const { api, user } = await renderConversation({ responses: { [unreadRoute]: createConversation({ revision: 9 }) } });

  await chooseMenuAction(user, 'Mark unread');
  await advanceTime(2000);

  expect(api.requests.filter(({ route }) => /\/(un)?read$/.test(route)).at(-1).route).toBe(unreadRoute);
});

test('replaces the composer with templates when the WhatsApp window closes', async () => {
  await renderConversation({ conversation: { replyWindowEndsAt: '2027-01-12T10:42:00+08:00' } });

  await advanceTime(90_000);

  expect(screen.getByRole('button', { name: 'Choose a template' })).toBeOnTheScreen();
  expect(screen.queryByLabelText('Message')).toBeNull();
});

test('restores the composer when the customer writes again', async () => {
  await renderConversation({ conversation: CLOSED_WINDOW });

  await emitSocketEvent('conversation:update', { conversation: createConversation({ revision: 9 }) });

  expect(await screen.findByLabelText('Message')).toBeOnTheScreen();
});

test('allows replies in the 7-day window', async () => {
  const conversation = { ...CLOSED_WINDOW, platform: 'messenger', humanAgentWindowEndsAt: '2027-01-17T00:00:00Z' };

  await renderConversation({ conversation });

  expect(screen.getByText(/4 days left to reply$/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Message')).toBeOnTheScreen();
});

test('offers to open Instagram when its window is closed', async () => {
  const { user } = await renderConversation({ conversation: { ...CLOSED_WINDOW, platform: 'instagram' } });

  await pressButton(user, 'Open Instagram');

  expect(Linking.openURL).toHaveBeenCalledWith('https://www.instagram.com/direct/inbox/');
});

test('allows a note when the window is closed', async () => {
  const { user } = await renderConversation({ conversation: CLOSED_WINDOW });

  await pressButton(user, 'Add team note');

  expect(screen.getByLabelText('Team note')).toBeOnTheScreen();
});

test('does not offer a quoted reply when the window is closed', async () => {
  const { user } = await renderConversation({ conversation: CLOSED_WINDOW, messages: [createMessage({ body: 'Hi' })] });

  await user.longPress(screen.getByText('Hi'));

  expect(screen.getByRole('button', { name: 'Copy text' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Reply' })).toBeNull();
});

test('takes an admin to Channels to reconnect', async () => {
  const { user, navigations } = await renderConversation({ connectionStatus: 'error' });

  await pressButton(user, 'Reconnect');

  expect(navigations).toMatchObject([{ name: 'Connections' }]);
});

test('tells staff that an admin must reconnect', async () => {
  await renderConversation({ connectionStatus: 'disconnected', role: 'staff' });

  expect(screen.getByText(/until an admin reconnects it/)).toBeOnTheScreen();
});

test('shows no reply window in the header while the channel is disconnected', async () => {
  await renderConversation({ connectionStatus: 'disconnected' });

  expect(screen.getByText(/^(WhatsApp · d|D)isconnected$/)).toBeOnTheScreen();
});

test('titles the actions of a note as a team note', async () => {
  const note = createMessage({ body: 'Knee injury', direction: 'internal', kind: 'internalNote' });
  const { user } = await renderConversation({ messages: [note] });

  await user.longPress(screen.getByText('Knee injury'));

  expect(screen.getByRole('heading', { name: 'Team note' })).toBeOnTheScreen();
});

test('says that a missing conversation cannot be found', async () => {
  const responses = { [`GET ${CONVERSATION_PATH}`]: createErrorResponse(404, 'not_found') };

  await renderScreen(ConversationScreen, { params: { conversationId: 'conversation-1' }, responses });

  expect(await screen.findByText("Can't find this conversation")).toBeOnTheScreen();
});
