import { useNavigation } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Link from 'lucide-react-native/icons/link';
import MessageSquareDot from 'lucide-react-native/icons/message-square-dot';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState } from 'react';
import { ActionSheet } from '../../../components/ActionSheet';
import { IconButton } from '../../../components/IconButton';
import { useToast } from '../../../components/Toast';
import { useMarkConversationUnreadMutation, useUpdateConversationMutation } from '../../../redux/api/conversationsApi';
import { getErrorMessage } from '../../../utils/errorMessages';

export function ConversationMenu({ conversation, onOpenCustomer, onLinkCustomer }) {
  const navigation = useNavigation();
  const showToast = useToast();
  const [updateConversation] = useUpdateConversationMutation();
  const [markConversationUnread] = useMarkConversationUnreadMutation();
  const [isVisible, setIsVisible] = useState(false);
  const { id: conversationId, customerId } = conversation;

  /** Resolves to true if `request` succeeded. */
  async function reportResult(request, successToast) {
    const { error } = await request;
    showToast(error ? { tone: 'danger', message: getErrorMessage(error) } : successToast);
    return !error;
  }

  async function leaveAfter(request, successToast) {
    if ((await reportResult(request, successToast)) && navigation.isFocused()) {
      navigation.goBack();
    }
  }

  const saveStatus = (status) => updateConversation({ conversationId, conversationUpdate: { status } });
  const reopenConversation = () => reportResult(saveStatus('open'), { message: 'Moved to Open' });
  const archiveConversation = () =>
    leaveAfter(saveStatus('archived'), { message: 'Conversation archived', action: { label: 'Undo', onPress: reopenConversation } });
  const markUnread = () => leaveAfter(markConversationUnread({ conversationId }), { message: 'Marked as unread' });

  const actions = [
    customerId && { label: 'View customer', icon: UserRound, onPress: onOpenCustomer },
    { label: customerId ? 'Link to another customer' : 'Link or add customer', icon: Link, onPress: onLinkCustomer },
    { label: 'Mark unread', icon: MessageSquareDot, onPress: markUnread },
    conversation.status === 'archived'
      ? { label: 'Unarchive', icon: ArchiveRestore, onPress: reopenConversation }
      : { label: 'Archive', icon: Archive, onPress: archiveConversation },
  ];

  return (
    <>
      <IconButton icon={EllipsisVertical} label="Conversation options" onPress={() => setIsVisible(true)} />
      <ActionSheet isVisible={isVisible} onClose={() => setIsVisible(false)} title="Conversation" actions={actions} />
    </>
  );
}
