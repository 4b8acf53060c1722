import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollContent } from '../../components/ScrollContent';
import { CardSkeleton } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { useGetNoticeSettingsQuery, useListConnectionsQuery } from '../../redux/api/generated/endpoints';
import { NoWhatsAppState } from '../connections/components/NoWhatsAppState';
import { filterWhatsAppConnections } from '../connections/connectionText';
import { NoticeSettingsForm } from './components/NoticeSettingsForm';
import { UnreachedSection } from './components/UnreachedSection';
import { useUnreachedCustomers } from './hooks/useUnreachedCustomers';

export function CustomerNoticesScreen({ navigation }) {
  const settingsQuery = useGetNoticeSettingsQuery();
  const connectionsQuery = useListConnectionsQuery();
  const unreachedCustomers = useUnreachedCustomers();
  const refreshControl = usePullToRefresh(() => {
    unreachedCustomers.query.refetch();
    return settingsQuery.refetch();
  });

  function renderSettings(settings, connections) {
    if (!settings.connectionId && connections.length === 0) {
      return <NoWhatsAppState onConnect={() => navigation.navigate('Connections')} />;
    }
    return (
      <ScrollContent refreshControl={refreshControl}>
        <Text color="textSecondary">
          Foyer can message customers on WhatsApp about their bookings. Each message shows in their conversation.
        </Text>
        <UnreachedSection {...unreachedCustomers} />
        <NoticeSettingsForm settings={settings} connections={connections} />
      </ScrollContent>
    );
  }

  return (
    <Screen>
      <ScreenHeader title="Automatic messages" offlineMessage="You're offline. Reconnect to make changes." />
      <QueryContent query={settingsQuery} subject="these settings" skeleton={<CardSkeleton />}>
        {(settings) => (
          <QueryContent query={connectionsQuery} subject="your channels" skeleton={<CardSkeleton />}>
            {({ items }) => renderSettings(settings, filterWhatsAppConnections(items))}
          </QueryContent>
        )}
      </QueryContent>
    </Screen>
  );
}
