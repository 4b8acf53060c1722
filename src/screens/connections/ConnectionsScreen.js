import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Unplug from 'lucide-react-native/icons/unplug';
import { useState } from 'react';
import { ActionSheet } from '../../components/ActionSheet';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { PlatformIcon } from '../../components/PlatformIcon';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollContent } from '../../components/ScrollContent';
import { Section } from '../../components/Section';
import { CardSkeleton } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { useListConnectionsQuery } from '../../redux/api/generated/endpoints';
import { PLATFORM_NAMES, PLATFORMS } from '../../utils/platforms';
import { ConnectionCard } from './components/ConnectionCard';
import { PLATFORM_GUIDES } from './connectionText';
import { useDisconnect } from './hooks/useDisconnect';

export function ConnectionsScreen({ navigation }) {
  const query = useListConnectionsQuery();
  const refreshControl = usePullToRefresh(query.refetch);
  const { disconnect, pendingConnectionId } = useDisconnect();
  const [menu, setMenu] = useState({ isVisible: false, connection: null });

  function reconnect({ platform, externalAccountId, businessAccountId }) {
    navigation.navigate('ConnectChannel', { platform, externalAccountId, businessAccountId });
  }

  function renderConnections({ items }) {
    return (
      <ScrollContent refreshControl={refreshControl}>
        <Text color="textSecondary">
          {items.length > 0
            ? 'Messages to these accounts arrive in the inbox for the whole team.'
            : 'Connect the accounts your customers write to. Their messages arrive in one inbox for the whole team.'}
        </Text>
        {items.map((connection) => (
          <ConnectionCard
            key={connection.id}
            connection={connection}
            isBusy={connection.id === pendingConnectionId}
            onReconnect={() => reconnect(connection)}
            onOpenMenu={() => setMenu({ isVisible: true, connection })}
          />
        ))}
        <Section title="Add a channel">
          <Card>
            {PLATFORMS.map((platform) => (
              <ListRow
                key={platform}
                leading={<PlatformIcon platform={platform} />}
                title={`Connect ${PLATFORM_NAMES[platform]}`}
                subtitle={PLATFORM_GUIDES[platform].summary}
                onPress={() => navigation.navigate('ConnectChannel', { platform })}
              />
            ))}
          </Card>
        </Section>
      </ScrollContent>
    );
  }

  return (
    <Screen>
      <ScreenHeader title="Channels" />
      <QueryContent query={query} subject="your channels" skeleton={<CardSkeleton />}>
        {renderConnections}
      </QueryContent>
      <ActionSheet
        isVisible={menu.isVisible}
        onClose={() => setMenu({ ...menu, isVisible: false })}
        title={PLATFORM_NAMES[menu.connection?.platform]}
        actions={[
          { label: 'Reconnect', icon: RefreshCw, onPress: () => reconnect(menu.connection) },
          menu.connection?.status !== 'disconnected' && {
            label: 'Disconnect',
            icon: Unplug,
            isDestructive: true,
            onPress: () => disconnect(menu.connection),
          },
        ]}
      />
    </Screen>
  );
}
