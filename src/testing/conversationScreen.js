import { screen } from '@testing-library/react-native';
import { useOutboxSender } from '../outbox/useOutboxSender';
import { useInboxSync } from '../realtime/useInboxSync';
import { ConversationScreen } from '../screens/conversation/ConversationScreen';
import { createConversation, createMessage } from './conversations';
import { advanceTime, renderScreen } from './renderScreen';
import { createPage, members } from './team';

export const CONVERSATION_PATH = '/conversations/conversation-1';
export const SEND_ROUTE = `POST ${CONVERSATION_PATH}/messages`;
export const THREAD_ROUTE = `GET ${CONVERSATION_PATH}/messages`;

function Background() {
  useInboxSync();
  useOutboxSender();
  return null;
}

export function createReply(fields) {
  return createMessage({ direction: 'out', status: 'sent', senderMemberId: members.owner.id, ...fields });
}

/** Answers a send request as the server does. */
export function acceptSend({ body: { clientMessageId, body, scheduledAt } }, fields) {
  const createdAt = new Date().toISOString();
  const status = scheduledAt ? 'queued' : 'sent';
  return createReply({ id: `accepted-${body}`, clientMessageId, body, scheduledAt, status, createdAt, ...fields });
}

export function createThreadPage(messages, cursors) {
  return { ...createPage([...messages].reverse()), newerCursor: null, ...cursors };
}

/** Renders the Conversation screen with its background work. `messages` are oldest first. */
export async function renderConversation({
  conversation: fields,
  messages = [createMessage()],
  readCursor,
  connectionStatus = 'connected',
  params,
  responses,
  ...options
} = {}) {
  const conversation = createConversation(fields);
  const result = await renderScreen(ConversationScreen, {
    params: { conversationId: conversation.id, ...params },
    background: <Background />,
    responses: {
      'GET /connections': createPage([{ id: conversation.connectionId, status: connectionStatus }]),
      [`GET ${CONVERSATION_PATH}`]: conversation,
      [`GET ${CONVERSATION_PATH}/read-cursor`]: { lastReadMessageId: null, scrollMessageId: null, ...readCursor },
      [`PUT ${CONVERSATION_PATH}/read-cursor`]: ({ body }) => body,
      [`POST ${CONVERSATION_PATH}/read`]: { ...conversation, unreadCount: 0, revision: conversation.revision + 1 },
      [THREAD_ROUTE]: createThreadPage(messages),
      [SEND_ROUTE]: acceptSend,
      ...responses,
    },
    ...options,
  });
  await screen.findByTestId('message-list');
  await advanceTime(100);
  return { ...result, conversation };
}

export async function pressButton(user, name) {
  await user.press(await screen.findByRole('button', { name }));
}

export async function sendText(user, text) {
  await user.paste(screen.getByLabelText('Message'), text);
  await pressButton(user, 'Send');
}
