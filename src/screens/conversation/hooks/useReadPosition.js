import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useIsScreenVisible } from '../../../hooks/useIsScreenVisible';
import { useMarkConversationReadMutation, useUpdateReadCursorMutation } from '../../../redux/api/conversationsApi';

export const SAVE_DELAY_MS = 1000;

/** A late webhook can place the last message to arrive before the end of the thread. */
function findLastArrival(messages) {
  return messages.reduce((latest, message) => (message.sequence > latest.sequence ? message : latest), messages[0]);
}

/** Saves `scrollMessageId` once scrolling pauses, and at once when `isEnabled` ends or the screen closes. */
function useSavedScrollPosition(conversationId, scrollMessageId, isEnabled) {
  const [updateReadCursor] = useUpdateReadCursorMutation();
  const savedIdRef = useRef(undefined);
  const savePosition = useEffectEvent(() => {
    if (scrollMessageId !== undefined && scrollMessageId !== savedIdRef.current) {
      savedIdRef.current = scrollMessageId;
      updateReadCursor({ conversationId, readCursorUpdate: { scrollMessageId } });
    }
  });

  useEffect(() => {
    const timer = isEnabled ? setTimeout(() => savePosition(), SAVE_DELAY_MS) : undefined;
    return () => clearTimeout(timer);
  }, [isEnabled, scrollMessageId]);

  useEffect(() => (isEnabled ? () => savePosition() : undefined), [isEnabled]);
}

/**
 * Marks the thread as read while its end is on screen, and saves the scroll position if `savesScrollPosition`.
 * `messages` are the server's. Returns the `onViewChange` handler of MessageList.
 */
export function useReadPosition({ conversationId, messages, isEnabled, savesScrollPosition }) {
  const [markConversationRead] = useMarkConversationReadMutation();
  const isOnline = useIsOnline();
  const isActive = useIsScreenVisible() && isOnline && isEnabled;
  // Undefined until the list has reported its view; null at the end of the thread.
  const [scrollMessageId, setScrollMessageId] = useState(undefined);
  const lastReadMessageId = scrollMessageId === null ? findLastArrival(messages)?.id : undefined;

  useSavedScrollPosition(conversationId, scrollMessageId, isActive && savesScrollPosition);

  useEffect(() => {
    if (isActive && lastReadMessageId) {
      markConversationRead({ conversationId, conversationReadMark: { lastReadMessageId } });
    }
  }, [conversationId, isActive, lastReadMessageId, markConversationRead]);

  return function handleViewChange({ firstMessage, isAtEnd }) {
    setScrollMessageId(isAtEnd || firstMessage.outboxEntry ? null : firstMessage.id);
  };
}
