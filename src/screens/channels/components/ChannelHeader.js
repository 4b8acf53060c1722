import Archive from 'lucide-react-native/icons/archive';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { ActionSheet } from '../../../components/ActionSheet';
import { IconButton } from '../../../components/IconButton';
import { ChatHeader, ChatTitle } from '../../../components/chat/ChatHeader';
import { useIsAdmin, useMembers } from '../../../hooks/useWorkspace';
import { formatCount } from '../../../utils/text';
import { useArchiveChannel } from '../hooks/useArchiveChannel';
import { ChannelIcon } from './ChannelIcon';
import { ChannelNameSheet } from './ChannelNameSheet';

function ChannelMenu({ channel }) {
  const [openSheet, setOpenSheet] = useState(null);
  const { setArchived } = useArchiveChannel(channel);
  const closeSheet = () => setOpenSheet(null);
  const actions = [
    { label: 'Rename', icon: Pencil, onPress: () => setOpenSheet('name') },
    !channel.archived && {
      label: 'Archive',
      description: 'Keeps its messages. You can restore it later.',
      icon: Archive,
      onPress: () => setArchived(true),
    },
  ];
  return (
    <>
      <IconButton icon={EllipsisVertical} label="Channel options" onPress={() => setOpenSheet('menu')} />
      <ActionSheet isVisible={openSheet === 'menu'} onClose={closeSheet} title={`#${channel.name}`} actions={actions} />
      <ChannelNameSheet isVisible={openSheet === 'name'} onClose={closeSheet} channel={channel} />
    </>
  );
}

export function ChannelHeader({ channel }) {
  const isAdmin = useIsAdmin();
  const memberCount = useMembers().length;
  return (
    <ChatHeader>
      <ChannelIcon channel={channel} size={40} />
      <ChatTitle
        title={channel.name}
        subtitle={channel.archived ? 'Archived' : `Team only · ${formatCount(memberCount, 'member')}`}
        style={styles.title}
      />
      {isAdmin && <ChannelMenu channel={channel} />}
    </ChatHeader>
  );
}

const styles = StyleSheet.create({ title: { paddingHorizontal: 10 } });
