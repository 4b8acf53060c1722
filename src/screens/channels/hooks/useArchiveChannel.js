import { useResultToast } from '../../../hooks/useResultToast';
import { useUpdateTeamChannelMutation } from '../../../redux/api/teamChannelsApi';

/** Returns `setArchived(isArchived)`, which reports its outcome in a toast. */
export function useArchiveChannel(channel) {
  const showResult = useResultToast();
  const [updateChannel, { isLoading }] = useUpdateTeamChannelMutation();

  function setArchived(archived) {
    const request = updateChannel({ channelId: channel.id, teamChannelUpdate: { archived } });
    return showResult(request, { successMessage: `#${channel.name} ${archived ? 'archived' : 'restored'}` });
  }

  return { setArchived, isLoading };
}
