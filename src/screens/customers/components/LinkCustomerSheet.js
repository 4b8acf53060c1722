import { useNavigation } from '@react-navigation/native';
import Unlink from 'lucide-react-native/icons/unlink';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { Sheet } from '../../../components/Sheet';
import { useResultToast } from '../../../hooks/useResultToast';
import { useUpdateConversationMutation } from '../../../redux/api/conversationsApi';
import { hues } from '../../../theme/tokens';
import { CustomerSearchList } from './CustomerSearchList';
import { NewCustomerRow } from './NewCustomerRow';

/** Links `conversation` to an existing or a new customer, or unlinks it. */
export function LinkCustomerSheet({ isVisible, onClose, conversation }) {
  const navigation = useNavigation();
  const showResult = useResultToast();
  const [updateConversation] = useUpdateConversationMutation();

  function saveLink(customerId, successMessage) {
    onClose();
    const request = updateConversation({ conversationId: conversation.id, conversationUpdate: { customerId } });
    return showResult(request, { successMessage });
  }

  function openEditor() {
    onClose();
    navigation.navigate('CustomerEditor', { conversationId: conversation.id });
  }

  const renderActions = () => (
    <>
      <NewCustomerRow subtitle="Start from this sender's details" onPress={openEditor} />
      {conversation.customerId ? (
        <ListRow
          title={`Unlink from ${conversation.displayName}`}
          leading={<IconTile icon={Unlink} hue={hues.coral} size={44} />}
          hasChevron={false}
          isFullWidth
          onPress={() => saveLink(null, 'Conversation unlinked')}
        />
      ) : null}
    </>
  );

  return (
    <Sheet isVisible={isVisible} onClose={onClose} title="Link to a customer" isTall>
      <CustomerSearchList
        suggestedPhone={conversation.contactPhone}
        excludedIds={[conversation.customerId]}
        onSelect={(customer) => saveLink(customer.id, `Linked to ${customer.name}`)}
        renderActions={renderActions}
      />
    </Sheet>
  );
}
