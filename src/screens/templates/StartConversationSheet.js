import { useNavigation } from '@react-navigation/native';
import Phone from 'lucide-react-native/icons/phone';
import { EmptyState } from '../../components/EmptyState';
import { QueryContent } from '../../components/QueryContent';
import { Sheet } from '../../components/Sheet';
import { ListSkeleton } from '../../components/Skeleton';
import { useIsAdmin } from '../../hooks/useWorkspace';
import { useListConnectionsQuery } from '../../redux/api/generated/endpoints';
import { NoWhatsAppState } from '../connections/components/NoWhatsAppState';
import { filterWhatsAppConnections } from '../connections/connectionText';
import { FirstMessageComposer } from './components/FirstMessageComposer';

/** Writes to a customer on WhatsApp with a template, then opens the conversation. */
export function StartConversationSheet({ isVisible, onClose, customer }) {
  const navigation = useNavigation();
  const isAdmin = useIsAdmin();
  const connectionsQuery = useListConnectionsQuery();

  function closeAndNavigate(routeName, params) {
    onClose();
    navigation.navigate(routeName, params);
  }

  function renderContent({ items }) {
    const connections = filterWhatsAppConnections(items);
    if (connections.length === 0) {
      return <NoWhatsAppState onConnect={isAdmin ? () => closeAndNavigate('Connections') : undefined} />;
    }
    if (customer.phones.length === 0) {
      const openEditor = () => closeAndNavigate('CustomerEditor', { customerId: customer.id });
      return (
        <EmptyState
          icon={Phone}
          title="No phone number"
          message="WhatsApp needs this customer's mobile number."
          action={{ label: 'Add a number', onPress: openEditor }}
        />
      );
    }
    const openConversation = ({ conversationId }) => closeAndNavigate('Conversation', { conversationId });
    return <FirstMessageComposer customer={customer} connections={connections} onSent={openConversation} />;
  }

  return (
    <Sheet isVisible={isVisible} onClose={onClose} title="Message on WhatsApp">
      <QueryContent query={connectionsQuery} subject="your channels" skeleton={<ListSkeleton rowCount={3} />}>
        {renderContent}
      </QueryContent>
    </Sheet>
  );
}
