import { screen } from '@testing-library/react-native';
import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { createMessage } from '../../testing/conversations';
import { emitSocketEvent } from '../../testing/fakeSocket';
import { createDeferredResponse, InboxSync } from '../../testing/renderInbox';
import { advanceTime, renderScreen } from '../../testing/renderScreen';
import { createPage } from '../../testing/team';
import { flattenThread, useThreadInfiniteQuery } from './messagesApi';

const ROUTE = 'GET /conversations/conversation-1/messages';

const createNumberedMessage = (sequence, fields) =>
  createMessage({ id: `message-${sequence}`, sequence, body: String(sequence), ...fields });

function ThreadScreen({ route }) {
  const query = useThreadInfiniteQuery({ conversationId: 'conversation-1', ...route.params });
  const bodies = flattenThread(query.currentData)?.map(({ body }) => body) ?? [];
  return (
    <>
      <Text>{`Thread: ${bodies.join(' ')}`}</Text>
      <Button label="Older" onPress={() => query.fetchNextPage()} />
      <Button label="Newer" onPress={() => query.fetchPreviousPage()} />
    </>
  );
}

async function renderThread(page, params) {
  const result = await renderScreen(ThreadScreen, { params, background: <InboxSync />, responses: { [ROUTE]: page } });
  await screen.findByText(/^Thread: \d/);
  return result;
}

async function emitMessages(...messages) {
  for (const message of messages) {
    await emitSocketEvent('message:status', { message });
  }
  await advanceTime(100);
}

test('keeps the newer copy of a message when events arrive out of order', async () => {
  await renderThread(createPage([createNumberedMessage(1)]));

  await emitMessages(createNumberedMessage(2, { body: 'edited', revision: 2 }), createNumberedMessage(2));

  expect(screen.getByText('Thread: edited 1')).toBeOnTheScreen();
});

test('ignores a message of another conversation', async () => {
  await renderThread(createPage([createNumberedMessage(1)]));

  await emitMessages(createNumberedMessage(2, { conversationId: 'conversation-2' }));

  expect(screen.getByText('Thread: 1')).toBeOnTheScreen();
});

test('hides a cancelled scheduled message', async () => {
  const scheduled = createNumberedMessage(2, { scheduledAt: '2027-01-12T05:00:00Z' });
  await renderThread(createPage([scheduled, createNumberedMessage(1)]));

  await emitMessages({ ...scheduled, deletedAt: '2027-01-12T02:41:00Z', revision: 2 }, scheduled);

  expect(screen.getByText('Thread: 1')).toBeOnTheScreen();
});

test('keeps a message that arrives while an older page is being fetched', async () => {
  const { api, user } = await renderThread(createPage([createNumberedMessage(2)], 'older'));
  const response = createDeferredResponse();
  api.responses[ROUTE] = response.handler;

  await user.press(screen.getByRole('button', { name: 'Older' }));
  await emitMessages(createNumberedMessage(3));
  await response.resolve(createPage([createNumberedMessage(1)]));

  expect(await screen.findByText('Thread: 3 2 1')).toBeOnTheScreen();
});

test('leaves no gap between a page around an old message and a new message', async () => {
  const aroundPage = { ...createPage([createNumberedMessage(1)]), newerCursor: 'newer' };
  const { api, user } = await renderThread(aroundPage, { around: 'message-1' });
  api.responses[ROUTE] = createPage([createNumberedMessage(3), createNumberedMessage(2)], 'older');

  await emitMessages(createNumberedMessage(3));
  expect(screen.getByText('Thread: 1')).toBeOnTheScreen();
  await user.press(screen.getByRole('button', { name: 'Newer' }));

  await screen.findByText('Thread: 3 2 1');
  expect(api.listRequests(ROUTE).map(({ params }) => params)).toEqual([{ around: 'message-1' }, { after: 'newer' }]);
});
