import { act, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { buildSnippet } from '../components/chat/snippets';
import { createMessage } from '../testing/conversations';
import { NETWORK_FAILURE } from '../testing/fakeApi';
import { emitSocketConnect, emitSocketEvent } from '../testing/fakeSocket';
import {
  createDeferredResponse,
  createNamedConversation,
  findRow,
  listRowNames,
  renderInbox,
  SUMMARY,
} from '../testing/renderInbox';
import { advanceTime } from '../testing/renderScreen';
import { createPage } from '../testing/team';
import { SYNC_INTERVAL_MS } from './usePeriodicSync';

// A row calls buildSnippet once per render.
jest.mock('../components/chat/snippets', () => {
  const snippets = jest.requireActual('../components/chat/snippets');
  return { ...snippets, buildSnippet: jest.fn(snippets.buildSnippet) };
});

const SETTLE_DURATION_MS = 2000;
const NO_CHANGES = { timestamp: '2027-01-12T02:00:00Z', reset: false, conversations: [], messages: [] };

const createRows = () => ['Maya', 'Liam', 'Hana'].map((name, index) => createNamedConversation(name, index + 1));
const listRenderedIds = () => buildSnippet.mock.calls.map(([conversation]) => conversation.id);

async function emitUpdates(...conversations) {
  for (const conversation of conversations) {
    await emitSocketEvent('conversation:update', { conversation });
  }
  await advanceTime(SETTLE_DURATION_MS);
}

async function renderSettledInbox(responses) {
  const result = await renderInbox({
    conversations: createRows(),
    responses: { 'GET /sync': NO_CHANGES, ...responses },
  });
  await findRow('Hana');
  await advanceTime(SETTLE_DURATION_MS);
  buildSnippet.mockClear();
  return result;
}

test('renders only the row of a new message and refetches no list', async () => {
  const { api } = await renderSettledInbox();

  await emitSocketEvent('message:new', { message: createMessage({ conversationId: 'Hana' }) });
  await emitUpdates(createNamedConversation('Hana', 0, { unreadCount: 1, revision: 2 }));

  expect(listRowNames()).toEqual(['Hana', 'Maya', 'Liam']);
  expect(listRenderedIds()).toEqual(['Hana']);
  expect(api.listRequests('GET /conversations')).toHaveLength(1);
});

test('renders nothing for a repeated change', async () => {
  await renderSettledInbox();
  const change = createNamedConversation('Hana', 0, { revision: 2 });
  await emitUpdates(change);
  buildSnippet.mockClear();

  await emitUpdates(JSON.parse(JSON.stringify(change)));

  expect(listRenderedIds()).toEqual([]);
});

test('keeps a conversation archived when an older event arrives late', async () => {
  await renderSettledInbox();

  await emitUpdates(
    createNamedConversation('Maya', 1, { status: 'archived', revision: 3 }),
    createNamedConversation('Maya', 1, { revision: 2 }),
  );

  expect(listRowNames()).toEqual(['Liam', 'Hana']);
});

test('keeps an event that arrives while the list is being fetched', async () => {
  const response = createDeferredResponse();
  await renderInbox({ responses: { 'GET /conversations': response.handler } });

  await emitUpdates(createNamedConversation('Daniel', 0));
  await response.resolve(createPage(createRows()));

  await waitFor(() => expect(listRowNames()).toEqual(['Daniel', 'Maya', 'Liam', 'Hana']));
});

test('refreshes the counts once for a burst of changes', async () => {
  const { api } = await renderSettledInbox();
  api.responses['GET /conversations/summary'] = { ...SUMMARY, needsReplyCount: 2 };

  await emitUpdates(createNamedConversation('Daniel', 0), createNamedConversation('Sofia', 0));

  await screen.findByText('2 waiting for a reply');
  expect(api.listRequests('GET /conversations/summary')).toHaveLength(2);
});

test('applies the changes since the last server timestamp on reconnection', async () => {
  const { api } = await renderSettledInbox();
  await emitSocketConnect();
  api.responses['GET /sync'] = { ...NO_CHANGES, conversations: [createNamedConversation('Daniel', 0)] };

  await emitSocketConnect();

  await findRow('Daniel');
  expect(api.listRequests('GET /sync').map(({ params }) => params.since)).toEqual([null, NO_CHANGES.timestamp]);
  expect(api.listRequests('GET /conversations')).toHaveLength(1);
});

test('syncs on return to the foreground', async () => {
  AppState.addEventListener.mockClear();
  const { api } = await renderSettledInbox();

  await act(async () => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('active')));

  expect(api.listRequests('GET /sync')).toHaveLength(1);
});

test('syncs every minute', async () => {
  const { api } = await renderSettledInbox();

  await advanceTime(2 * SYNC_INTERVAL_MS);

  expect(api.listRequests('GET /sync')).toHaveLength(2);
});

test('refetches the list after a reset', async () => {
  const { api } = await renderSettledInbox({ 'GET /sync': { ...NO_CHANGES, reset: true } });
  api.responses['GET /conversations'] = createPage([createNamedConversation('Daniel', 0)]);

  await emitSocketConnect();

  await waitFor(() => expect(listRowNames()).toEqual(['Daniel']));
});

test('keeps the rows when a refresh fails', async () => {
  const { api } = await renderSettledInbox({ 'GET /sync': { ...NO_CHANGES, reset: true } });
  api.responses['GET /conversations'] = NETWORK_FAILURE;

  await emitSocketConnect();
  await advanceTime(SETTLE_DURATION_MS);

  expect(api.listRequests('GET /conversations')).toHaveLength(2);
  expect(listRowNames()).toEqual(['Maya', 'Liam', 'Hana']);
});

test('loads a list that had failed once the server is reachable', async () => {
  const { api } = await renderInbox({ responses: { 'GET /conversations': NETWORK_FAILURE, 'GET /sync': NO_CHANGES } });
  await screen.findByText("Couldn't load your conversations");
  await advanceTime(SETTLE_DURATION_MS);
  api.responses['GET /conversations'] = createPage(createRows());

  await emitSocketConnect();

  expect(await findRow('Maya')).toBeOnTheScreen();
});

test('prefetches a thread once, and then follows it through events', async () => {
  const route = 'GET /conversations/Maya/messages';
  const { api } = await renderSettledInbox({ [route]: createPage([createMessage({ conversationId: 'Maya' })]) });
  const message = createMessage({ id: 'message-2', conversationId: 'Maya', sequence: 2 });

  await emitSocketEvent('message:new', { message });
  await emitUpdates(createNamedConversation('Maya', 0, { lastMessage: message, revision: 2 }));
  await advanceTime(SETTLE_DURATION_MS);

  expect(api.listRequests(route)).toHaveLength(1);
});
