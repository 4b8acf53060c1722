import { useNavigation } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import CheckCheck from 'lucide-react-native/icons/check-check';
import ListFilter from 'lucide-react-native/icons/list-filter';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import SearchX from 'lucide-react-native/icons/search-x';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '../../../components/EmptyState';
import { PlatformIcon } from '../../../components/PlatformIcon';
import { ListSkeleton } from '../../../components/Skeleton';
import { useIsAdmin } from '../../../hooks/useWorkspace';
import { PLATFORMS } from '../../../utils/platforms';
import { countSheetFilters } from '../filters';
import { SetupLinks } from './SetupLinks';

const CHANNELS_MESSAGE = 'Messages from WhatsApp, Instagram and Messenger arrive here for the whole team.';

function ConnectChannelState() {
  const navigation = useNavigation();
  const isAdmin = useIsAdmin();
  return (
    <EmptyState
      icon={MessagesSquare}
      title={'No conversations yet —\nconnect a channel'}
      message={isAdmin ? CHANNELS_MESSAGE : `${CHANNELS_MESSAGE} Ask an owner or admin to connect one.`}
      action={isAdmin && { label: 'Connect a channel', onPress: () => navigation.navigate('Connections') }}
    >
      <View aria-hidden style={styles.platforms}>
        {PLATFORMS.map((platform) => (
          <PlatformIcon key={platform} platform={platform} size={32} />
        ))}
      </View>
    </EmptyState>
  );
}

function FirstMessageState() {
  const isAdmin = useIsAdmin();
  return (
    <>
      <EmptyState
        icon={MessagesSquare}
        title="Waiting for your first message"
        message="You're connected. Send your business a message from your own phone to try it."
      />
      {isAdmin && <SetupLinks />}
    </>
  );
}

function describeEmptyView(params, onReset) {
  if (params.q) {
    const action = { label: 'Show open conversations', variant: 'secondary', onPress: onReset };
    const message = `No name, phone number or message here matches “${params.q}”.`;
    return { icon: SearchX, tone: 'neutral', title: 'No results', message, action };
  }
  if (params.assignee || countSheetFilters(params) > 0) {
    const action = { label: 'Reset filters', variant: 'secondary', onPress: onReset };
    const message = 'No conversations match these filters.';
    return { icon: ListFilter, tone: 'neutral', title: 'No results', message, action };
  }
  if (params.status === 'archived') {
    const message = 'Swipe a conversation to the left to archive it. It comes back when the customer writes again.';
    return { icon: Archive, tone: 'neutral', title: 'Nothing archived', message };
  }
  return {
    icon: CheckCheck,
    title: 'All caught up',
    message: 'Every conversation is archived. New messages appear here.',
  };
}

/** Tells an empty workspace, with or without a connection, from a view that matches nothing. */
export function EmptyInbox({ summaryQuery: { data: summary, isLoading }, params, onReset }) {
  if (isLoading) {
    return <ListSkeleton />;
  }
  if (summary?.hasConversations !== false) {
    return <EmptyState {...describeEmptyView(params, onReset)} />;
  }
  if (!summary.hasConnection) {
    return <ConnectChannelState />;
  }
  return <FirstMessageState />;
}

const styles = StyleSheet.create({ platforms: { flexDirection: 'row', gap: 8 } });
