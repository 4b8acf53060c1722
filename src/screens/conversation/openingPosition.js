const isInbound = (message) => message.direction === 'in';

/** The team's count covers a first visit and a conversation that was marked unread. */
function countUnreadMessages(messages, { lastReadMessageId, teamUnreadCount }) {
  const lastReadIndex = messages.findIndex(({ id }) => id === lastReadMessageId);
  const ownUnreadCount = lastReadIndex < 0 ? 0 : messages.slice(lastReadIndex + 1).filter(isInbound).length;
  return Math.max(ownUnreadCount, teamUnreadCount);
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
  const { lastReadMessageId, scrollMessageId, firstUnreadMessageId } = readCursor ?? {};
  const count = countUnreadMessages(latestMessages, { lastReadMessageId, teamUnreadCount });
  // The server's id covers more unread messages than are loaded.
  const firstMessageId =
    count > 0 ? (latestMessages.filter(isInbound).at(-count)?.id ?? firstUnreadMessageId) : undefined;
  return {
    anchor: createAnchor(targetMessageId ?? scrollMessageId ?? firstMessageId ?? undefined, latestMessages),
    unread: { firstMessageId, count },
  };
}
