import CheckCheck from 'lucide-react-native/icons/check-check';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { InsetDivider } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { UnreachedRow } from './components/UnreachedRow';
import { useUnreachedCustomers } from './hooks/useUnreachedCustomers';

export function UnreachedCustomersScreen({ route }) {
  const sessionId = route.params?.sessionId;
  const insets = useSafeAreaInsets();
  const { query } = useUnreachedCustomers(sessionId);
  return (
    <Screen>
      <ScreenHeader title="Couldn't be reached" />
      <PagedList
        query={query}
        subject="this list"
        keyExtractor={(item) => item.customerId}
        renderItem={({ item }) => <UnreachedRow item={item} showsSession={!sessionId} />}
        ItemSeparatorComponent={InsetDivider}
        contentContainerStyle={{ paddingBottom: insets.bottom }}
        emptyState={
          <EmptyState
            icon={CheckCheck}
            title="Nobody is left to contact"
            message="Customers who miss an automatic message show up here."
          />
        }
      />
    </Screen>
  );
}
