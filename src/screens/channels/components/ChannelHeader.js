import Archive from 'lucide-react-native/icons/archive';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { View } from 'react-native';
import { ActionSheet } from '../../../components/ActionSheet';
import { IconButton } from '../../../components/IconButton';
import { BackButton } from '../../../components/ScreenHeader';
import { Text } from '../../../components/Text';
import { useIsAdmin, useMembers } from '../../../hooks/useWorkspace';
import { createStyles } from '../../../theme/ThemeProvider';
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
  const styles = useStyles();
  const isAdmin = useIsAdmin();
  const memberCount = useMembers().length;
  return (
    <View style={styles.header}>
      <BackButton />
      <ChannelIcon channel={channel} size={40} />
      <View style={styles.text}>
        <Text role="heading" variant="headline" weight={700} numberOfLines={1} maxFontSizeMultiplier={1.4}>
          {channel.name}
        </Text>
        <Text variant="caption" color="textSecondary" numberOfLines={1} maxFontSizeMultiplier={1.4}>
          {channel.archived ? 'Archived' : `Team only · ${formatCount(memberCount, 'member')}`}
        </Text>
      </View>
      {isAdmin && <ChannelMenu channel={channel} />}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  header: {
    alignItems: 'center',
    borderBottomColor: colors.border,
    borderBottomWidth: 1,
    flexDirection: 'row',
    minHeight: 60,
  },
  text: { flex: 1, paddingHorizontal: 10 },
}));
