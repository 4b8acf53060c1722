function listUnreadMessages(messages, { lastReadMessageId, teamUnreadCount }) {
  const inboundMessages = messages.filter((message) => message.direction === 'in');
  const lastReadMessage = messages.find((message) => message.id === lastReadMessageId);
  const ownUnreadCount = inboundMessages.filter(({ sequence }) => sequence > lastReadMessage?.sequence).length;
  const unreadCount = Math.max(ownUnreadCount, teamUnreadCount);
  return unreadCount > 0 ? inboundMessages.slice(-unreadCount) : [];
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
