import { useEffect, useMemo, useState } from 'react';
import { useDispatch } from 'react-redux';
import { useCurrentMember } from '../../../hooks/useWorkspace';
import { refetchSubscribedQueries } from '../../../redux/api/baseApi';
import { flattenPages } from '../../../redux/api/pagedQuery';
import { useTeamThreadInfiniteQuery } from '../../../redux/api/teamChannelsApi';

/** Returns the loaded ones among the messages that `channel.unreadCount` counts. */
function listUnreadMessages(messages, { lastReadSequence, lastSequence, unreadCount }, memberId) {
  const isUnread = (message) =>
    message.memberId !== memberId && message.sequence > lastReadSequence && message.sequence <= lastSequence;
  return unreadCount > 0 ? messages.filter(isUnread).slice(-unreadCount) : [];
}

/**
 * Returns the `query` of a channel's thread, its `messages` (oldest first), and the `unread` prop of its MessageList,
 * which describes the moment at which the screen opened. `isOpening` lasts until the first unread message is loaded.
 */
export function useTeamThread(channel) {
  const dispatch = useDispatch();
  const memberId = useCurrentMember().id;
  const query = useTeamThreadInfiniteQuery({ channelId: channel.id });
  const { currentData, fetchNextPage, hasNextPage, isError, isFetching } = query;
  const messages = useMemo(() => flattenPages(currentData)?.reverse() ?? [], [currentData]);
  const [openedChannel] = useState(channel);
  const [isOpening, setIsOpening] = useState(true);

  const unreadMessages = listUnreadMessages(messages, openedChannel, memberId);
  const isOutdated = Boolean(currentData) && (messages.at(-1)?.sequence ?? 0) < channel.lastSequence;
  const isUnreadMissing = unreadMessages.length < openedChannel.unreadCount && (isOutdated || hasNextPage);
  if (isOpening && (isError || (currentData && !isUnreadMissing))) {
    setIsOpening(false);
  }

  const olderCursor = isOpening && !isOutdated && !isFetching && currentData?.pages.at(-1).nextCursor;
  useEffect(() => {
    if (olderCursor) {
      fetchNextPage();
    }
  }, [fetchNextPage, olderCursor]);

  // The channel list is polled, so it reveals the messages whose events never arrived.
  useEffect(() => {
    if (isOutdated) {
      dispatch(refetchSubscribedQueries(['teamMessages']));
    }
  }, [channel.lastSequence, dispatch, isOutdated]);

  const unread = unreadMessages[0] && { firstMessageId: unreadMessages[0].id, count: openedChannel.unreadCount };
  return { query, messages, unread, isOpening };
}
