import { act, screen } from '@testing-library/react-native';
import { useInboxSync } from '../realtime/useInboxSync';
import { useResourceChanges } from '../realtime/useResourceChanges';
import { InboxScreen } from '../screens/inbox/InboxScreen';
import { createConversation } from './conversations';
import { renderScreen } from './renderScreen';
import { createPage } from './team';

const ROW_NAME_PATTERN = /, (WhatsApp|Instagram|Messenger), /;

export const SUMMARY = { unreadCount: 0, needsReplyCount: 0, hasConversations: true, hasConnection: true };

/** Creates a conversation whose id is `name`, with its last message `ageMinutes` ago. */
export function createNamedConversation(name, ageMinutes, fields) {
  const lastMessageAt = new Date(Date.now() - ageMinutes * 60_000).toISOString();
  return createConversation({ id: name, displayName: name, customerName: name, lastMessageAt, ...fields });
}

export function InboxSync() {
  useResourceChanges();
  useInboxSync();
  return null;
}

export function renderInbox({ conversations = [], summary, responses, ...options } = {}) {
  return renderScreen(InboxScreen, {
    background: <InboxSync />,
    responses: {
      'GET /conversations': createPage(conversations),
      'GET /conversations/summary': { ...SUMMARY, ...summary },
      ...responses,
    },
    ...options,
  });
}

export function findRow(name) {
  return screen.findByRole('button', { name: new RegExp(`^${name}, `) });
}

/** Returns the names of the rendered rows, top to bottom. Recycling makes the tree's order differ from the layout's. */
export function listRowNames() {
  const getTop = (element) => (element ? (element.props.style?.top ?? getTop(element.parent)) : 0);
  return screen
    .queryAllByRole('button', { name: ROW_NAME_PATTERN })
    .sort((first, second) => getTop(first) - getTop(second))
    .map((row) => row.props.accessibilityLabel.split(',')[0]);
}

/** Returns a response that stays pending until its `resolve` is called. */
export function createDeferredResponse() {
  let resolve;
  const promise = new Promise((resolvePromise) => {
    resolve = resolvePromise;
  });
  return { handler: () => promise, resolve: (body) => act(async () => resolve(body)) };
}
