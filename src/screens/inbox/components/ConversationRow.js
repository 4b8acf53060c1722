import Archive from 'lucide-react-native/icons/archive';
import { memo } from 'react';
import { useSelector } from 'react-redux';
import { Avatar } from '../../../components/Avatar';
import { ChatListRow } from '../../../components/chat/ChatListRow';
import { Snippet } from '../../../components/chat/Snippet';
import { buildSnippet } from '../../../components/chat/snippets';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { useMember, useWorkspace } from '../../../hooks/useWorkspace';
import { selectDraftText } from '../../../redux/slices/drafts';
import { selectPreviewEntry } from '../../../redux/slices/outbox';
import { useTheme } from '../../../theme/ThemeProvider';
import { PLATFORM_NAMES } from '../../../utils/platforms';
import { formatListTime } from '../../../utils/time';
import { getArchiveAction, getUnreadAction } from './ConversationMenu';
import { SwipeAction } from './SwipeAction';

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
  const { colors } = useTheme();
  const assignee = useMember(conversation.assigneeId);
  const draftText = useSelector((state) => selectDraftText(state, conversation.id));
  const outboxEntry = useSelector((state) => selectPreviewEntry(state, conversation.id));
  const shownInstant = conversation.matchedMessage?.createdAt ?? conversation.lastMessageAt;
  const time = formatListTime(shownInstant, useWorkspace().timeZone, useCurrentTime());
  const snippet = buildSnippet(conversation, { draftText, outboxEntry });
  const archiveAction = getArchiveAction(conversation, actions);
  const rowActions = [archiveAction, getUnreadAction(conversation, actions)].filter(Boolean);

  return (
    <SwipeAction {...archiveAction}>
      {(hasSwiped) => (
        <ChatListRow
          aria-label={buildAccessibilityLabel(conversation, { snippet, time, assignee })}
          accessibilityActions={rowActions.map(({ label }) => ({ name: label, label }))}
          onAccessibilityAction={({ nativeEvent }) =>
            rowActions.find(({ label }) => label === nativeEvent.actionName)?.onPress()
          }
          onPress={() => !hasSwiped && actions.open(conversation)}
          onLongPress={() => onOpenMenu(conversation)}
          leading={<Avatar name={conversation.customerName ?? ''} platform={conversation.platform} size={52} />}
          title={conversation.displayName}
          time={time}
          titleIcon={conversation.status === 'archived' && <Archive size={14} color={colors.textSecondary} />}
          unreadCount={conversation.unreadCount}
        >
          <Snippet
            {...snippet}
            isUnread={conversation.unreadCount > 0}
            searchText={conversation.matchedMessage ? searchText : ''}
          />
          {assignee && <Avatar name={assignee.name} size={22} />}
        </ChatListRow>
      )}
    </SwipeAction>
  );
});
