import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useIsScreenVisible } from '../../../hooks/useIsScreenVisible';
import { useMarkConversationReadMutation, useUpdateReadCursorMutation } from '../../../redux/api/conversationsApi';

export const SAVE_DELAY_MS = 1000;

/** Saves `readCursor` once scrolling pauses, and at once when `isEnabled` ends or the screen closes. */
function useSavedReadCursor(conversationId, readCursor, isEnabled) {
  const [updateReadCursor] = useUpdateReadCursorMutation();
  const savedCursorRef = useRef(null);
  const saveCursor = useEffectEvent(() => {
    if (readCursor && readCursor.scrollMessageId !== savedCursorRef.current?.scrollMessageId) {
      savedCursorRef.current = readCursor;
      updateReadCursor({ conversationId, readCursorUpdate: readCursor });
    }
  });

  useEffect(() => {
    const timer = isEnabled ? setTimeout(() => saveCursor(), SAVE_DELAY_MS) : undefined;
    return () => clearTimeout(timer);
  }, [isEnabled, readCursor]);

  useEffect(() => (isEnabled ? () => saveCursor() : undefined), [isEnabled]);
}

/**
 * Marks the thread as read while its end is on screen, and saves the scroll position if `savesScrollPosition`.
 * Returns the `onViewChange` handler of MessageList.
 */
export function useReadPosition({ conversationId, newestMessageId, isEnabled, savesScrollPosition }) {
  const [markConversationRead] = useMarkConversationReadMutation();
  const isOnline = useIsOnline();
  const isActive = useIsScreenVisible() && isOnline && isEnabled;
  const [readCursor, setReadCursor] = useState(null);
  const isEndVisible = readCursor?.scrollMessageId === null;

  useSavedReadCursor(conversationId, readCursor, isActive && savesScrollPosition);

  useEffect(() => {
    if (isActive && isEndVisible && newestMessageId) {
      markConversationRead({ conversationId, conversationReadMark: { lastReadMessageId: newestMessageId } });
    }
  }, [conversationId, isActive, isEndVisible, markConversationRead, newestMessageId]);

  return function handleViewChange({ firstMessage, lastMessage, isAtEnd }) {
    // The server does not know outbox entries, which follow all of its messages.
    const isPastMessages = isAtEnd || Boolean(lastMessage.outboxEntry);
    setReadCursor(
      isPastMessages ? { scrollMessageId: null } : { scrollMessageId: firstMessage.id, lastReadMessageId: lastMessage.id },
    );
  };
}
