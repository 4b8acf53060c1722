import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useEffect } from 'react';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { useDispatch } from 'react-redux';
import { draftChanged } from '../../redux/slices/drafts';
import { attemptFailed, messageQueued } from '../../redux/slices/outbox';
import { NETWORK_FAILURE } from '../../testing/fakeApi';
import { createNamedConversation, findRow, listRowNames, renderInbox } from '../../testing/renderInbox';
import { createPage, members } from '../../testing/team';

const EMPTY_WORKSPACE = { hasConversations: false, hasConnection: false };

const getButton = (name) => screen.getByRole('button', { name });
const getListParams = (api) => api.listRequests('GET /conversations').at(-1).params;

/** Renders Maya and Liam, with a server that applies each PATCH to Maya. */
async function renderTwoRows(responses) {
  let maya = createNamedConversation('Maya', 2);
  const patchMaya = ({ body }) => (maya = { ...maya, ...body, revision: maya.revision + 1 });
  const result = await renderInbox({
    conversations: [maya, createNamedConversation('Liam', 5)],
    responses: { 'PATCH /conversations/Maya': patchMaya, ...responses },
  });
  return { ...result, row: await findRow('Maya') };
}

function swipeFirstRow() {
  return act(async () => screen.UNSAFE_getAllByType(ReanimatedSwipeable)[0].props.onSwipeableOpen());
}

test('describes a row with its platform, unread count, last message and assignee', async () => {
  await renderInbox({
    conversations: [createNamedConversation('Maya', 2, { unreadCount: 2, assigneeId: members.owner.id })],
    summary: { needsReplyCount: 1 },
  });

  expect(await findRow('Maya')).toHaveAccessibleName(
    'Maya, WhatsApp, 2 unread, Hi, any slots Friday?, 2m, assigned to Jo Lim',
  );
  expect(screen.getByText('1 waiting for a reply')).toBeOnTheScreen();
});

test('shows unsent text as a draft', async () => {
  function DraftWriter() {
    const dispatch = useDispatch();
    useEffect(() => {
      dispatch(draftChanged({ threadId: 'Maya', text: 'We can move you to' }));
    }, [dispatch]);
    return null;
  }

  await renderInbox({ conversations: [createNamedConversation('Maya', 2)], background: <DraftWriter /> });

  expect(await screen.findByText('Draft: We can move you to')).toBeOnTheScreen();
});

test('offers an admin to connect a channel in an empty workspace', async () => {
  const { user, navigations } = await renderInbox({ summary: EMPTY_WORKSPACE });

  await user.press(await screen.findByRole('button', { name: 'Connect a channel' }));

  expect(navigations).toEqual([{ name: 'Connections' }]);
});

test('gives staff no connect button', async () => {
  await renderInbox({ summary: EMPTY_WORKSPACE, role: 'staff' });

  await screen.findByText('No conversations yet — connect a channel');
  expect(screen.queryByRole('button', { name: 'Connect a channel' })).toBeNull();
});

test('waits for the first message once a channel is connected', async () => {
  await renderInbox({ summary: { hasConversations: false } });

  expect(await screen.findByText('Waiting for your first message')).toBeOnTheScreen();
});

test('searches every status and opens a result at its matching message', async () => {
  const { api, user, navigations } = await renderTwoRows();
  const matchedMessage = { id: 'message-7', excerpt: 'Is there parking?', createdAt: '2026-12-01T02:00:00Z' };
  api.responses['GET /conversations'] = createPage([createNamedConversation('Zoë', 90, { matchedMessage })]);

  await user.paste(screen.getByLabelText('Search name, phone or message'), 'parking');
  await user.press(await findRow('Zoë'));

  expect(getListParams(api)).toEqual({ q: 'parking', cursor: null });
  expect(navigations).toEqual([{ name: 'Conversation', params: { conversationId: 'Zoë', messageId: 'message-7' } }]);
});

test('says when a search has no results', async () => {
  const { api, user } = await renderTwoRows();
  api.responses['GET /conversations'] = createPage([]);

  await user.paste(screen.getByLabelText('Search name, phone or message'), 'trampoline');

  expect(await screen.findByText('No results')).toBeOnTheScreen();
});

test('combines a chip with the filters of the sheet', async () => {
  const { api, user } = await renderTwoRows();

  await user.press(getButton('Mine'));
  await user.press(getButton('Filters'));
  await user.press(getButton('Instagram'));
  await user.press(screen.getByRole('switch', { name: 'Unread' }));

  const expectedFilters = { status: 'open', assignee: members.owner.id, platform: 'instagram', unread: true };
  expect(getListParams(api)).toEqual({ ...expectedFilters, cursor: null });
});

test('loads the next page at the end of the list', async () => {
  const firstPage = createPage([createNamedConversation('Maya', 2)], 'next');
  const secondPage = createPage([createNamedConversation('Liam', 5)]);

  await renderInbox({ responses: { 'GET /conversations': ({ params }) => (params.cursor ? secondPage : firstPage) } });

  await waitFor(() => expect(listRowNames()).toEqual(['Maya', 'Liam']));
});

test('archives on a swipe and restores the row on Undo', async () => {
  const { user } = await renderTwoRows();

  await swipeFirstRow();
  await waitFor(() => expect(listRowNames()).toEqual(['Liam']));
  await user.press(await screen.findByRole('button', { name: 'Undo' }));

  await waitFor(() => expect(listRowNames()).toEqual(['Maya', 'Liam']));
});

test('archives through a screen reader action', async () => {
  const { api, row } = await renderTwoRows();

  fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName: 'Archive' } });

  await screen.findByText('Conversation archived');
  expect(api.listRequests('PATCH /conversations/Maya')).toMatchObject([{ body: { status: 'archived' } }]);
});

test('restores the row and gives the reason when archiving fails', async () => {
  await renderTwoRows({ 'PATCH /conversations/Maya': NETWORK_FAILURE });

  await swipeFirstRow();

  await screen.findByText(/Can't reach Foyer/);
  expect(listRowNames()).toEqual(['Maya', 'Liam']);
});

test('marks a conversation unread from its menu', async () => {
  const unreadMaya = createNamedConversation('Maya', 2, { unreadCount: 3, revision: 2 });
  const { user, row } = await renderTwoRows({ 'POST /conversations/Maya/unread': unreadMaya });

  await user.longPress(row);
  await user.press(getButton('Mark unread'));

  expect(await screen.findByRole('button', { name: /^Maya, WhatsApp, 3 unread/ })).toBeOnTheScreen();
});

test('shows a team note that failed to send in the row of its conversation', async () => {
  function FailedNote() {
    const dispatch = useDispatch();
    useEffect(() => {
      const destination = { type: 'note', id: 'Maya' };
      dispatch(messageQueued({ id: 'a', threadId: 'Maya.note', destination, body: 'Call her back' }));
      dispatch(attemptFailed({ id: 'a', error: { code: 'forbidden' }, isPermanent: true }));
    }, [dispatch]);
    return null;
  }

  await renderInbox({ conversations: [createNamedConversation('Maya', 2)], background: <FailedNote /> });

  expect(await findRow('Maya')).toHaveAccessibleName(/Not sent, Call her back/);
});
