import Archive from 'lucide-react-native/icons/archive';
import { memo } from 'react';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { Avatar } from '../../../components/Avatar';
import { CountBadge } from '../../../components/CountBadge';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { useMember, useWorkspace } from '../../../hooks/useWorkspace';
import { selectDraftText } from '../../../redux/slices/drafts';
import { selectOutboxEntries } from '../../../redux/slices/outbox';
import { createStyles, useTheme } from '../../../theme/ThemeProvider';
import { PLATFORM_NAMES } from '../../../utils/platforms';
import { formatListTime } from '../../../utils/time';
import { buildSnippet } from '../snippets';
import { getArchiveAction, getUnreadAction } from './ConversationMenu';
import { Snippet } from './Snippet';
import { SwipeAction } from './SwipeAction';

/** Returns an entry that has failed, or else the last queued reply. */
function selectUnsentEntry(state, conversationId) {
  const entries = selectOutboxEntries(state).filter(
    (entry) => entry.threadId === conversationId && (entry.error || entry.destination.type === 'reply'),
  );
  return entries.find((entry) => entry.error) ?? entries.at(-1);
}

function buildAccessibilityLabel(conversation, { snippet, time, assignee }) {
  const parts = [
    conversation.displayName,
    PLATFORM_NAMES[conversation.platform],
    conversation.unreadCount > 0 && `${conversation.unreadCount} unread`,
    snippet.isDraft ? 'Draft' : snippet.statusMark?.label,
    snippet.text,
    time,
    assignee && `assigned to ${assignee.name}`,
    conversation.status === 'archived' && 'archived',
  ];
  return parts.filter(Boolean).join(', ');
}

export const ConversationRow = memo(function ConversationRow({ conversation, searchText, actions, onOpenMenu }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const assignee = useMember(conversation.assigneeId);
  const draftText = useSelector((state) => selectDraftText(state, conversation.id));
  const outboxEntry = useSelector((state) => selectUnsentEntry(state, conversation.id));
  const shownInstant = conversation.matchedMessage?.createdAt ?? conversation.lastMessageAt;
  const time = formatListTime(shownInstant, useWorkspace().timeZone, useCurrentTime());
  const snippet = buildSnippet(conversation, { draftText, outboxEntry });
  const isUnread = conversation.unreadCount > 0;
  const archiveAction = getArchiveAction(conversation, actions);
  const rowActions = [archiveAction, getUnreadAction(conversation, actions)].filter(Boolean);

  return (
    <SwipeAction {...archiveAction}>
      {(hasSwiped) => (
        <Touchable
          aria-label={buildAccessibilityLabel(conversation, { snippet, time, assignee })}
          accessibilityActions={rowActions.map(({ label }) => ({ name: label, label }))}
          onAccessibilityAction={({ nativeEvent }) =>
            rowActions.find(({ label }) => label === nativeEvent.actionName)?.onPress()
          }
          onPress={() => !hasSwiped && actions.open(conversation)}
          onLongPress={() => onOpenMenu(conversation)}
          style={styles.row}
        >
          <Avatar name={conversation.customerName ?? ''} platform={conversation.platform} size={52} />
          <View style={styles.content}>
            <View style={styles.line}>
              <Text variant="headline" weight={isUnread ? 700 : 600} numberOfLines={1} style={styles.name}>
                {conversation.displayName}
              </Text>
              {conversation.status === 'archived' && <Archive size={14} color={colors.textSecondary} />}
              <Text variant="caption" weight={isUnread ? 600 : 500} color={isUnread ? 'accentText' : 'textSecondary'}>
                {time}
              </Text>
            </View>
            <View style={styles.line}>
              <Snippet {...snippet} isUnread={isUnread} searchText={conversation.matchedMessage ? searchText : ''} />
              {assignee && <Avatar name={assignee.name} size={22} />}
              <CountBadge count={conversation.unreadCount} />
            </View>
          </View>
        </Touchable>
      )}
    </SwipeAction>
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
    paddingVertical: spacing.md,
  },
  line: { alignItems: 'center', flexDirection: 'row', gap: 6, minHeight: 22 },
  name: { flex: 1, textAlign: 'left' },
}));
