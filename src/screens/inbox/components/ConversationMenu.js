import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import MessageSquareCheck from 'lucide-react-native/icons/message-square-check';
import MessageSquareDot from 'lucide-react-native/icons/message-square-dot';
import UserRoundCheck from 'lucide-react-native/icons/user-round-check';
import UserRoundMinus from 'lucide-react-native/icons/user-round-minus';
import { ActionSheet } from '../../../components/ActionSheet';
import { useCurrentMember } from '../../../hooks/useWorkspace';

export function getArchiveAction(conversation, actions) {
  const onPress = () => actions.toggleArchived(conversation);
  return conversation.status === 'open'
    ? { label: 'Archive', icon: Archive, onPress }
    : { label: 'Unarchive', icon: ArchiveRestore, onPress };
}

/** Returns null for a conversation without messages. */
export function getUnreadAction(conversation, actions) {
  const onPress = () => actions.toggleUnread(conversation);
  if (!conversation.lastMessage) {
    return null;
  }
  return conversation.unreadCount > 0
    ? { label: 'Mark read', icon: MessageSquareCheck, onPress }
    : { label: 'Mark unread', icon: MessageSquareDot, onPress };
}

function getAssignAction(conversation, actions, memberId) {
  return conversation.assigneeId === memberId
    ? { label: 'Unassign me', icon: UserRoundMinus, onPress: () => actions.assign(conversation, null) }
    : { label: 'Assign to me', icon: UserRoundCheck, onPress: () => actions.assign(conversation, memberId) };
}

/** `conversation` is null until a row has been long-pressed. */
export function ConversationMenu({ conversation, isVisible, onClose, actions }) {
  const memberId = useCurrentMember().id;
  const menuActions = conversation
    ? [getUnreadAction, getAssignAction, getArchiveAction].map((getAction) =>
        getAction(conversation, actions, memberId),
      )
    : [];
  return (
    <ActionSheet isVisible={isVisible} onClose={onClose} title={conversation?.displayName} actions={menuActions} />
  );
}
