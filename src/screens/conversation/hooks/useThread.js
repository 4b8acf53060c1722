import { useEffect, useMemo, useState } from 'react';
import { useGetReadCursorQuery } from '../../../redux/api/conversationsApi';
import { flattenThread, useThreadInfiniteQuery } from '../../../redux/api/messagesApi';
import { createAnchor, getOpeningPosition } from '../openingPosition';

function useOldestFirst({ currentData }) {
  return useMemo(() => flattenThread(currentData)?.reverse() ?? [], [currentData]);
}

/** True once both queries have succeeded or failed since the screen opened. */
function useIsRefreshed({ refetch: refetchFirst }, { refetch: refetchSecond }) {
  const [isRefreshed, setIsRefreshed] = useState(false);
  useEffect(() => {
    // Each call joins the request that mounting has started.
    Promise.all([refetchFirst(), refetchSecond()]).then(() => setIsRefreshed(true));
  }, [refetchFirst, refetchSecond]);
  return isRefreshed;
}

/**
 * Loads the part of a thread to show. Cached data opens at once; the opening position follows the server's read
 * cursor until `isPositionFinal`, and is then fixed, so that marking the thread as read does not move it.
 */
export function useThread(conversation, targetMessageId) {
  const conversationId = conversation.id;
  const cursorQuery = useGetReadCursorQuery({ conversationId });
  const latestQuery = useThreadInfiniteQuery({ conversationId });
  const latestMessages = useOldestFirst(latestQuery);
  const isRefreshed = useIsRefreshed(cursorQuery, latestQuery);
  const [finalPosition, setFinalPosition] = useState(null);
  const [chosenAnchor, setChosenAnchor] = useState(null);

  const position =
    finalPosition ??
    getOpeningPosition({
      latestMessages,
      readCursor: cursorQuery.currentData,
      teamUnreadCount: conversation.unreadCount,
      targetMessageId,
    });
  if (!finalPosition && isRefreshed && latestQuery.currentData && !latestQuery.isFetching && !cursorQuery.isFetching) {
    setFinalPosition(position);
  }

  const anchor = chosenAnchor ?? position.anchor;
  const needsAroundQuery = Boolean(anchor.around && latestQuery.currentData);
  const aroundQuery = useThreadInfiniteQuery({ conversationId, around: anchor.around }, { skip: !needsAroundQuery });
  // Without a network, or if the anchor was deleted, the latest messages are still shown.
  const isAround = needsAroundQuery && Boolean(aroundQuery.currentData || !aroundQuery.isError);
  const query = isAround ? aroundQuery : latestQuery;

  return {
    query,
    messages: useOldestFirst(query),
    isAround,
    anchorMessageId: anchor.messageId,
    unread: position.unread,
    isPositionFinal: finalPosition !== null,
    /** Reopens the thread at `messageId`, or at its end without one. */
    openAt: (messageId) => setChosenAnchor(createAnchor(messageId, latestMessages)),
  };
}
