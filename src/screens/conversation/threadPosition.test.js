import { fireEvent, screen } from '@testing-library/react-native';
import {
  CONVERSATION_PATH,
  createThreadPage,
  pressButton,
  renderConversation,
  THREAD_ROUTE,
} from '../../testing/conversationScreen';
import { createMessage } from '../../testing/conversations';
import { NETWORK_FAILURE } from '../../testing/fakeApi';
import { emitSocketEvent } from '../../testing/fakeSocket';
import { advanceTime } from '../../testing/renderScreen';
import { SAVE_DELAY_MS } from './hooks/useReadPosition';

const READ_ROUTE = `POST ${CONVERSATION_PATH}/read`;
const SAVE_CURSOR_ROUTE = `PUT ${CONVERSATION_PATH}/read-cursor`;
const ROW_HEIGHT = 60;

function createMessages(firstIndex, count) {
  return Array.from({ length: count }, (_, offset) => {
    const index = firstIndex + offset;
    const createdAt = new Date(Date.parse('2027-01-01T00:00:00Z') + index * 1000).toISOString();
    return createMessage({ id: `m${index}`, sequence: index, body: `Message ${index}`, createdAt });
  });
}

/** Serves messages 900 to 949 as the latest page, and messages 100 to 149 around any other message. */
function answerThread({ params }) {
  return params.around
    ? createThreadPage(createMessages(100, 50), { newerCursor: 'newer' })
    : createThreadPage(createMessages(900, 50));
}

async function scrollToRow(index) {
  fireEvent.scroll(screen.getByTestId('message-list'), { nativeEvent: { contentOffset: { y: index * ROW_HEIGHT } } });
  await advanceTime(SAVE_DELAY_MS + 200);
}

test('mounts only the rows near the end of a thread of 10,000 messages', async () => {
  await renderConversation({ messages: createMessages(0, 10_000) });

  expect(screen.getByText('Message 9999')).toBeOnTheScreen();
  expect(screen.getAllByText(/^Message \d+$/).length).toBeLessThan(40);
});

test("counts the messages after the member's read cursor as new", async () => {
  await renderConversation({
    conversation: { unreadCount: 0 },
    messages: createMessages(0, 5),
    readCursor: { lastReadMessageId: 'm1' },
  });

  expect(screen.getByText('3 new messages')).toBeOnTheScreen();
});

test('keeps the new messages line after marking the thread as read', async () => {
  const { api } = await renderConversation({ conversation: { unreadCount: 2 }, messages: createMessages(0, 5) });

  await advanceTime(SAVE_DELAY_MS);

  expect(api.listRequests(READ_ROUTE).map(({ body }) => body)).toEqual([{ lastReadMessageId: 'm4' }]);
  expect(screen.getByText('2 new messages')).toBeOnTheScreen();
});

test('marks a message that arrives on screen as read', async () => {
  const { api } = await renderConversation({ messages: createMessages(0, 2) });

  await emitSocketEvent('message:new', { message: createMessages(2, 1)[0] });
  await advanceTime(100);

  expect(api.listRequests(READ_ROUTE).at(-1).body).toEqual({ lastReadMessageId: 'm2' });
});

test('opens at the saved scroll position without marking later messages as read', async () => {
  const { api } = await renderConversation({
    readCursor: { scrollMessageId: 'm110' },
    responses: { [THREAD_ROUTE]: answerThread },
  });

  expect(await screen.findByText('Message 110')).toBeOnTheScreen();
  expect(api.listRequests(READ_ROUTE)).toEqual([]);
});

test('opens at the new messages line if the unread messages fill more than a page', async () => {
  await renderConversation({
    conversation: { unreadCount: 839 },
    readCursor: { firstUnreadMessageId: 'm111' },
    responses: { [THREAD_ROUTE]: answerThread },
  });

  expect(await screen.findByText('839 new messages')).toBeOnTheScreen();
});

test('saves the scroll position once scrolling pauses', async () => {
  const { api } = await renderConversation({ conversation: { unreadCount: 0 }, messages: createMessages(0, 50) });

  await scrollToRow(0);

  expect(api.listRequests(SAVE_CURSOR_ROUTE).at(-1).body).toMatchObject({ scrollMessageId: 'm0' });
});

test('highlights a search match without saving its position', async () => {
  const { api } = await renderConversation({
    params: { messageId: 'm120' },
    responses: { [THREAD_ROUTE]: answerThread },
  });

  await advanceTime(SAVE_DELAY_MS);

  expect(screen.getByTestId('highlighted-message')).toHaveTextContent(/Message 120/);
  expect(api.listRequests(SAVE_CURSOR_ROUTE)).toEqual([]);
});

test('jumps from a search match to the latest message', async () => {
  const { user } = await renderConversation({
    params: { messageId: 'm110' },
    responses: { [THREAD_ROUTE]: answerThread },
  });

  await pressButton(user, 'Jump to latest');

  expect(await screen.findByText('Message 949')).toBeOnTheScreen();
});

test('shows the latest messages if the saved position cannot be loaded', async () => {
  await renderConversation({
    readCursor: { scrollMessageId: 'm110' },
    responses: { [THREAD_ROUTE]: (request) => (request.params.around ? NETWORK_FAILURE : answerThread(request)) },
  });

  expect(await screen.findByText('Message 949')).toBeOnTheScreen();
});

test.each([
  ['older', 'cursor', { nextCursor: 'next' }, createMessages(0, 2), 'Message 0'],
  ['newer', 'after', { newerCursor: 'next' }, createMessages(4, 2), 'Message 5'],
])('loads the %s page at the edge of the list', async (name, parameter, cursors, messages, expectedText) => {
  const answerPage = ({ params }) =>
    params[parameter] ? createThreadPage(messages) : createThreadPage(createMessages(2, 2), cursors);

  await renderConversation({ responses: { [THREAD_ROUTE]: answerPage } });

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('offers a button instead of repeating a failed page request', async () => {
  const answerPage = ({ params }) =>
    params.cursor ? NETWORK_FAILURE : createThreadPage(createMessages(2, 2), { nextCursor: 'older' });
  const { api } = await renderConversation({ responses: { [THREAD_ROUTE]: answerPage } });

  await advanceTime(5000);

  expect(screen.getByRole('button', { name: 'Load earlier messages' })).toBeOnTheScreen();
  expect(api.listRequests(THREAD_ROUTE).filter(({ params }) => params.cursor)).toHaveLength(1);
});

test('opens a quoted message that is not loaded', async () => {
  const replyTo = { id: 'm120', direction: 'in', kind: 'standard', body: 'An old question', isDeleted: false };
  const answerPage = (request) =>
    request.params.around ? answerThread(request) : createThreadPage([createMessage({ replyTo })]);
  const { user } = await renderConversation({ responses: { [THREAD_ROUTE]: answerPage } });

  await pressButton(user, /An old question/);

  expect(await screen.findByTestId('highlighted-message')).toHaveTextContent(/Message 120/);
});
