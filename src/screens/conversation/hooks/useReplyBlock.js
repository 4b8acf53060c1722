import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { useListConnectionsQuery } from '../../../redux/api/generated/endpoints';
import { getReplyDeadline } from '../replyWindow';

/** Returns why no free-form reply can be sent: 'connection' or 'window'. Returns null if one can. */
export function useReplyBlock(conversation) {
  const currentTime = useCurrentTime();
  const { data: connections } = useListConnectionsQuery();
  const connection = connections?.items.find(({ id }) => id === conversation.connectionId);
  if (connection && connection.status !== 'connected') {
    return 'connection';
  }
  return getReplyDeadline(conversation) <= currentTime ? 'window' : null;
}
