import { useNavigation } from '@react-navigation/native';
import { Avatar } from '../../../components/Avatar';
import { ListRow } from '../../../components/ListRow';
import { useWorkspace } from '../../../hooks/useWorkspace';
import { formatDateTime } from '../../../utils/time';
import { describeMissedNotice } from '../noticeText';

/** Opens the thread of a message that can be retried, and otherwise the customer's record. */
export function UnreachedRow({ item, showsSession }) {
  const navigation = useNavigation();
  const { timeZone } = useWorkspace();
  const { conversationId, customerId, customerName, sessionStart, sessionTitle } = item;
  const sessionLine = showsSession ? `${sessionTitle}, ${formatDateTime(sessionStart, timeZone)}\n` : '';

  const openContact = () =>
    conversationId
      ? navigation.navigate('Conversation', { conversationId })
      : navigation.navigate('Customer', { customerId });

  return (
    <ListRow
      leading={<Avatar name={customerName} />}
      title={customerName}
      subtitle={sessionLine + describeMissedNotice(item)}
      subtitleLineCount={4}
      onPress={openContact}
    />
  );
}
