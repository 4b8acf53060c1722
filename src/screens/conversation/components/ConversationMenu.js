import { useNavigation } from '@react-navigation/native';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Link from 'lucide-react-native/icons/link';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState } from 'react';
import { ActionSheet } from '../../../components/ActionSheet';
import { IconButton } from '../../../components/IconButton';
import { BookSheet } from '../../booking/BookSheet';
import { getArchiveAction, getUnreadAction } from '../../inbox/components/ConversationMenu';
import { useConversationActions } from '../../inbox/hooks/useConversationActions';

export function ConversationMenu({ conversation, onOpenCustomer, onLinkCustomer }) {
  const navigation = useNavigation();
  const { toggleArchived, toggleUnread } = useConversationActions();
  const [isVisible, setIsVisible] = useState(false);
  const [isBooking, setIsBooking] = useState(false);
  const { customerId, status, unreadCount } = conversation;

  function addGoBack(action) {
    return () => {
      action(conversation);
      navigation.goBack();
    };
  }

  // Archiving and marking unread both mean that the user is done here.
  const actions = {
    toggleArchived: status === 'open' ? addGoBack(toggleArchived) : toggleArchived,
    toggleUnread: unreadCount === 0 ? addGoBack(toggleUnread) : toggleUnread,
  };
  const menuActions = [
    customerId && { label: 'View customer', icon: UserRound, onPress: onOpenCustomer },
    { label: customerId ? 'Link to another customer' : 'Link or add customer', icon: Link, onPress: onLinkCustomer },
    { label: 'Book a session', icon: CalendarPlus, onPress: () => setIsBooking(true) },
    getUnreadAction(conversation, actions),
    getArchiveAction(conversation, actions),
  ];

  return (
    <>
      <IconButton icon={EllipsisVertical} label="Conversation options" onPress={() => setIsVisible(true)} />
      <ActionSheet
        isVisible={isVisible}
        onClose={() => setIsVisible(false)}
        title="Conversation"
        actions={menuActions}
      />
      <BookSheet isVisible={isBooking} onClose={() => setIsBooking(false)} conversation={conversation} />
    </>
  );
}
