import { useDispatch } from 'react-redux';
import { useCurrentMember } from '../../../hooks/useWorkspace';
import { useSocketEvent } from '../../../realtime/RealtimeProvider';
import { usePeriodicSync } from '../../../realtime/usePeriodicSync';
import { refetchSubscribedQueries } from '../../../redux/api/baseApi';
import { applyChannelRead, applyTeamMessage } from '../../../redux/api/teamChannelsApi';

export function useTeamChannelSync() {
  const dispatch = useDispatch();
  const memberId = useCurrentMember().id;
  useSocketEvent('channel:message', ({ message }) =>
    dispatch(applyTeamMessage(message, { isOwn: message.memberId === memberId })),
  );
  useSocketEvent('channel:read', (event) => dispatch(applyChannelRead(event)));
  usePeriodicSync(() => dispatch(refetchSubscribedQueries(['teamChannels'])));
}
