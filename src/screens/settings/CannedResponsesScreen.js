import { useNavigation } from '@react-navigation/native';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollContent } from '../../components/ScrollContent';
import { CardSkeleton } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { useListCannedResponsesQuery } from '../../redux/api/generated/endpoints';

export function CannedResponsesScreen() {
  const navigation = useNavigation();
  const query = useListCannedResponsesQuery();
  const refreshControl = usePullToRefresh(query.refetch);
  const openEditor = (response) => navigation.navigate('CannedResponseEditor', { response });

  return (
    <Screen>
      <ScreenHeader title="Saved replies" action={{ label: 'Add', onPress: () => openEditor() }} />
      <QueryContent query={query} subject="your saved replies" skeleton={<CardSkeleton />}>
        {({ items }) =>
          items.length === 0 ? (
            <EmptyState
              icon={MessageSquareText}
              title="No saved replies yet"
              message="Write the answers you give every day once, and the whole team can insert them."
              action={{ label: 'Add a saved reply', onPress: () => openEditor() }}
            />
          ) : (
            <ScrollContent refreshControl={refreshControl}>
              <Text color="textSecondary">The whole team shares these, and can insert them in any conversation.</Text>
              <Card>
                {items.map((item) => (
                  <ListRow key={item.id} title={item.title} subtitle={item.body} onPress={() => openEditor(item)} />
                ))}
              </Card>
            </ScrollContent>
          )
        }
      </QueryContent>
    </Screen>
  );
}
