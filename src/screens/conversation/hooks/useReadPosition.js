import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { shallowEqual } from 'react-redux';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useIsScreenVisible } from '../../../hooks/useIsScreenVisible';
import { useMarkConversationReadMutation, useUpdateReadCursorMutation } from '../../../redux/api/conversationsApi';

export const SAVE_DELAY_MS = 1000;

/** Saves the cursor once scrolling pauses, and at once when `isEnabled` ends or the screen closes. */
function useSavedReadCursor(conversationId, { scrollMessageId, lastReadMessageId }, isEnabled) {
  const [updateReadCursor] = useUpdateReadCursorMutation();
  const savedCursorRef = useRef(null);
  const saveCursor = useEffectEvent(() => {
    const readCursorUpdate = { scrollMessageId, lastReadMessageId };
    if (lastReadMessageId && !shallowEqual(readCursorUpdate, savedCursorRef.current)) {
      savedCursorRef.current = readCursorUpdate;
      updateReadCursor({ conversationId, readCursorUpdate });
    }
  });

  useEffect(() => {
    const timer = isEnabled ? setTimeout(() => saveCursor(), SAVE_DELAY_MS) : undefined;
    return () => clearTimeout(timer);
  }, [isEnabled, lastReadMessageId, scrollMessageId]);

  useEffect(() => (isEnabled ? () => saveCursor() : undefined), [isEnabled]);
}

function getReadCursor(view, newestMessageId) {
  // Outbox entries follow every message that the server has.
  return view?.isAtEnd || view?.lastMessage.outboxEntry
    ? { scrollMessageId: null, lastReadMessageId: newestMessageId }
    : { scrollMessageId: view?.firstMessage.id, lastReadMessageId: view?.lastMessage.id };
}

/**
 * Marks the thread as read while its end is on screen, and saves the read cursor if `savesCursor`.
 * Returns the `onViewChange` handler of the MessageList with `listKey`; the view of a replaced list is ignored.
 */
export function useReadPosition({ conversationId, listKey, newestMessageId, isEnabled, savesCursor }) {
  const [markConversationRead] = useMarkConversationReadMutation();
  const isOnline = useIsOnline();
  const isActive = useIsScreenVisible() && isOnline && isEnabled;
  const [view, setView] = useState(null);
  const readCursor = getReadCursor(view?.listKey === listKey ? view : null, newestMessageId);
  const isEndVisible = readCursor.scrollMessageId === null;

  useSavedReadCursor(conversationId, readCursor, isActive && savesCursor);

  useEffect(() => {
    if (isActive && isEndVisible && newestMessageId) {
      markConversationRead({ conversationId, conversationReadMark: { lastReadMessageId: newestMessageId } });
    }
  }, [conversationId, isActive, isEndVisible, markConversationRead, newestMessageId]);

  return (listView) => setView({ ...listView, listKey });
}
