const isInbound = (message) => message.direction === 'in';

/** The team's count covers a first visit and a conversation that was marked unread. */
function listUnreadMessages(messages, { lastReadMessageId, teamUnreadCount }) {
  const lastReadIndex = messages.findIndex(({ id }) => id === lastReadMessageId);
  const ownUnreadCount = lastReadIndex < 0 ? 0 : messages.slice(lastReadIndex + 1).filter(isInbound).length;
  const unreadCount = Math.max(ownUnreadCount, teamUnreadCount);
  return unreadCount > 0 ? messages.filter(isInbound).slice(-unreadCount) : [];
}

/** `around` is the message that the thread must be loaded around, because `latestMessages` lacks it. */
export function createAnchor(messageId, latestMessages) {
  const isLoaded = !messageId || latestMessages.some(({ id }) => id === messageId);
  return { messageId, around: isLoaded ? undefined : messageId };
}

/**
 * Decides where a thread opens: at `targetMessageId`, the member's scroll position, the first unread message or the end.
 * `latestMessages` are oldest first. Returns `{ anchor, unread }`.
 */
export function getOpeningPosition({ latestMessages, readCursor, teamUnreadCount, targetMessageId }) {
  const unreadMessages = listUnreadMessages(latestMessages, { ...readCursor, teamUnreadCount });
  const firstMessageId = unreadMessages[0]?.id;
  return {
    anchor: createAnchor(targetMessageId ?? readCursor?.scrollMessageId ?? firstMessageId, latestMessages),
    unread: { firstMessageId, count: unreadMessages.length },
  };
}
