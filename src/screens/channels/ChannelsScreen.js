import Hash from 'lucide-react-native/icons/hash';
import { useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { Chip, ChipRow } from '../../components/Chip';
import { EmptyState } from '../../components/EmptyState';
import { FLOATING_BUTTON_CLEARANCE, FloatingButton } from '../../components/FloatingButton';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/TabHeader';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { useIsAdmin } from '../../hooks/useWorkspace';
import { useListTeamChannelsQuery } from '../../redux/api/teamChannelsApi';
import { formatCount } from '../../utils/text';
import { ChannelNameSheet } from './components/ChannelNameSheet';
import { ChannelRow } from './components/ChannelRow';
import { countUnreadMessages } from './hooks/useUnreadChannelCount';

const getActivityTime = ({ lastMessage }) => (lastMessage ? Date.parse(lastMessage.createdAt) : 0);
const renderChannel = ({ item }) => <ChannelRow channel={item} />;

function ChannelList({ channels, refetch }) {
  const isAdmin = useIsAdmin();
  const refreshControl = usePullToRefresh(refetch);
  const [isArchiveSelected, setIsArchiveSelected] = useState(false);
  const hasArchivedChannels = channels.some(({ archived }) => archived);
  const isArchiveShown = isArchiveSelected && hasArchivedChannels;
  const shownChannels = channels
    .filter(({ archived }) => archived === isArchiveShown)
    .sort((first, second) => getActivityTime(second) - getActivityTime(first));

  return (
    <>
      {hasArchivedChannels && (
        <ChipRow>
          <Chip label="Active" isSelected={!isArchiveShown} onPress={() => setIsArchiveSelected(false)} />
          <Chip label="Archived" isSelected={isArchiveShown} onPress={() => setIsArchiveSelected(true)} />
        </ChipRow>
      )}
      <FlatList
        data={shownChannels}
        renderItem={renderChannel}
        refreshControl={refreshControl}
        contentContainerStyle={styles.list}
        ListEmptyComponent={
          <EmptyState
            icon={Hash}
            title="No channels yet"
            message={isAdmin ? 'Tap + to create a channel for your team.' : 'Ask an admin to create one for your team.'}
          />
        }
      />
    </>
  );
}

export function ChannelsScreen({ navigation }) {
  const isAdmin = useIsAdmin();
  const query = useListTeamChannelsQuery();
  const [isCreating, setIsCreating] = useState(false);
  const unreadCount = countUnreadMessages(query.data?.items);

  return (
    <Screen>
      <TabHeader
        title="Channels"
        subtitle={unreadCount > 0 ? formatCount(unreadCount, 'unread message') : 'Only your team sees these'}
      />
      <QueryContent query={query} subject="team channels">
        {({ items }) => <ChannelList channels={items} refetch={query.refetch} />}
      </QueryContent>
      {isAdmin && <FloatingButton label="New channel" onPress={() => setIsCreating(true)} />}
      <ChannelNameSheet
        isVisible={isCreating}
        onClose={() => setIsCreating(false)}
        onSaved={({ id }) => navigation.navigate('TeamChannel', { channelId: id })}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ list: { flexGrow: 1, paddingBottom: FLOATING_BUTTON_CLEARANCE } });
