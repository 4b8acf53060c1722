import { useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useIsScreenVisible } from '../../../hooks/useIsScreenVisible';
import { markChannelRead } from '../../../redux/api/teamChannelsApi';

/** Marks `channel` as read while the end of `messages` (oldest first) is on screen. Returns MessageList's `onViewChange`. */
export function useChannelReadPosition(channel, messages) {
  const dispatch = useDispatch();
  const isOnline = useIsOnline();
  const isScreenVisible = useIsScreenVisible();
  const [isAtEnd, setIsAtEnd] = useState(false);
  const newestSequence = messages.at(-1)?.sequence ?? 0;
  const isReadPending = isOnline && isScreenVisible && isAtEnd && newestSequence > channel.lastReadSequence;

  useEffect(() => {
    if (isReadPending) {
      dispatch(markChannelRead(channel.id, newestSequence));
    }
  }, [channel.id, dispatch, isReadPending, newestSequence]);

  return (view) => setIsAtEnd(view.isAtEnd);
}
