import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { CountBadge } from '../../../components/CountBadge';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { useCurrentMember, useMember, useWorkspace } from '../../../hooks/useWorkspace';
import { selectDraftText } from '../../../redux/slices/drafts';
import { selectOutboxEntries } from '../../../redux/slices/outbox';
import { createStyles } from '../../../theme/ThemeProvider';
import { describePreview } from '../../../utils/messagePreviews';
import { getFirstName } from '../../../utils/text';
import { formatListTime } from '../../../utils/time';
import { Snippet } from '../../inbox/components/Snippet';
import { buildSnippet } from '../../inbox/snippets';
import { ChannelIcon } from './ChannelIcon';

function useSnippet({ id, lastMessage, unreadCount }) {
  const currentMember = useCurrentMember();
  const author = useMember(lastMessage?.memberId);
  const draftText = useSelector((state) => selectDraftText(state, id));
  const outboxEntry = useSelector((state) => selectOutboxEntries(state).find(({ threadId }) => threadId === id));
  const authorName = author?.id === currentMember.id ? 'You' : getFirstName(author?.name ?? 'Colleague');
  const preview = lastMessage && { body: `${authorName}: ${describePreview(lastMessage).text}` };
  return buildSnippet({ lastMessage: preview, unreadCount }, { draftText, outboxEntry });
}

export const ChannelRow = memo(function ChannelRow({ channel }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { timeZone } = useWorkspace();
  const currentTime = useCurrentTime();
  const snippet = useSnippet(channel);
  const { id: channelId, name, lastMessage, archived } = channel;
  const unreadCount = archived ? 0 : channel.unreadCount;
  const isUnread = unreadCount > 0;
  const time = lastMessage ? formatListTime(lastMessage.createdAt, timeZone, currentTime) : '';
  const labelParts = [
    name,
    isUnread && `${unreadCount} unread`,
    snippet.isDraft ? 'Draft' : snippet.statusMark?.label,
    snippet.text,
    time,
  ];

  return (
    <Touchable
      aria-label={labelParts.filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('TeamChannel', { channelId })}
      style={styles.row}
    >
      <ChannelIcon channel={channel} size={52} />
      <View style={styles.content}>
        <View style={styles.line}>
          <Text variant="headline" weight={isUnread ? 700 : 600} numberOfLines={1} style={styles.name}>
            {name}
          </Text>
          <Text variant="caption" weight={isUnread ? 600 : 500} color={isUnread ? 'accentText' : 'textSecondary'}>
            {time}
          </Text>
        </View>
        <View style={styles.line}>
          <Snippet {...snippet} isUnread={isUnread} />
          <CountBadge count={unreadCount} />
        </View>
      </View>
    </Touchable>
  );
});

const useStyles = createStyles(({ colors, spacing }) => ({
  row: { alignItems: 'center', flexDirection: 'row', gap: spacing.md, paddingHorizontal: spacing.lg },
  content: {
    borderBottomColor: colors.border,
    borderBottomWidth: 1,
    flex: 1,
    gap: 2,
    justifyContent: 'center',
    minHeight: 76,
  },
  line: { alignItems: 'center', flexDirection: 'row', gap: 6, minHeight: 22 },
  name: { flex: 1, textAlign: 'left' },
}));
