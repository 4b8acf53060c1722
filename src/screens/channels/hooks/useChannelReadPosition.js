import { useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useIsScreenVisible } from '../../../hooks/useIsScreenVisible';
import { useCurrentMember } from '../../../hooks/useWorkspace';
import { markChannelRead } from '../../../redux/api/teamChannelsApi';

/**
 * Marks `channel` as read while the end of `messages` (oldest first) is on screen. Returns the `onViewChange` and
 * `unread` props of its MessageList; `unread` describes the moment at which the screen opened.
 */
export function useChannelReadPosition(channel, messages) {
  const dispatch = useDispatch();
  const memberId = useCurrentMember().id;
  const isOnline = useIsOnline();
  const isScreenVisible = useIsScreenVisible();
  const [openedChannel] = useState(channel);
  const [isAtEnd, setIsAtEnd] = useState(false);
  const newestSequence = messages.at(-1)?.sequence ?? 0;
  const isReadPending = isOnline && isScreenVisible && isAtEnd && newestSequence > channel.lastReadSequence;

  useEffect(() => {
    if (isReadPending) {
      dispatch(markChannelRead(channel.id, newestSequence));
    }
  }, [channel.id, dispatch, isReadPending, newestSequence]);

  const { unreadCount, lastSequence } = openedChannel;
  const receivedMessages = messages.filter(
    (message) => message.memberId !== memberId && message.sequence <= lastSequence,
  );
  const unreadMessages = receivedMessages.filter(({ sequence }) => sequence > openedChannel.lastReadSequence);
  const firstUnreadMessage = unreadCount > 0 ? unreadMessages.slice(-unreadCount)[0] : undefined;
  return {
    onViewChange: (view) => setIsAtEnd(view.isAtEnd),
    unread: firstUnreadMessage && { firstMessageId: firstUnreadMessage.id, count: unreadCount },
  };
}
