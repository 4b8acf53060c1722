import Archive from 'lucide-react-native/icons/archive';
import { Banner } from '../../../components/Banner';
import { Composer } from '../../../components/chat/Composer';
import { useCurrentMember, useIsAdmin, useMembers } from '../../../hooks/useWorkspace';
import { limits } from '../../../redux/api/generated/limits';
import { useArchiveChannel } from '../hooks/useArchiveChannel';

function ArchivedNotice({ channel }) {
  const isAdmin = useIsAdmin();
  const { setArchived, isLoading } = useArchiveChannel(channel);
  return (
    <Banner
      isFullWidth
      tone="neutral"
      icon={Archive}
      message={isAdmin ? 'This channel is archived.' : 'This channel is archived. An admin can restore it.'}
      action={isAdmin && { label: 'Restore', isBusy: isLoading, onPress: () => setArchived(false) }}
    />
  );
}

export function ChannelFooter({ channel, onQueue }) {
  const currentMember = useCurrentMember();
  const colleagues = useMembers().filter(({ id }) => id !== currentMember.id);
  if (channel.archived) {
    return <ArchivedNotice channel={channel} />;
  }
  return (
    <Composer
      threadId={channel.id}
      destination={{ type: 'teamChannel', id: channel.id }}
      maxLength={limits.TeamMessageCreate.body.maxLength}
      mentionableMembers={colleagues}
      attachOptions={{}}
      inputProps={{ placeholder: 'Message your team' }}
      onQueue={onQueue}
    />
  );
}
