import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollContent } from '../../components/ScrollContent';
import { CardSkeleton } from '../../components/Skeleton';
import { Tag } from '../../components/Tag';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { useListFormsQuery } from '../../redux/api/generated/endpoints';
import { hues } from '../../theme/tokens';
import { formatCount } from '../../utils/text';

export function FormsScreen({ navigation }) {
  const query = useListFormsQuery();
  const refreshControl = usePullToRefresh(query.refetch);
  const openEditor = () => navigation.navigate('FormEditor');

  return (
    <Screen>
      <ScreenHeader title="Forms" action={{ label: 'Add', 'aria-label': 'Add form', onPress: openEditor }} />
      <QueryContent query={query} subject="your forms" skeleton={<CardSkeleton />}>
        {({ items }) => (
          <ScrollContent refreshControl={refreshControl}>
            {items.length === 0 ? (
              <EmptyState
                icon={ClipboardList}
                title="No forms yet"
                message="Share a link, and customers can book a session or answer your questions themselves."
                action={{ label: 'Create a form', onPress: openEditor }}
              />
            ) : (
              <Card>
                {items.map((form) => (
                  <ListRow
                    key={form.id}
                    icon={ClipboardList}
                    hue={hues.pink}
                    title={form.title}
                    subtitle={formatCount(form.submissionCount, 'submission')}
                    trailing={form.active ? null : <Tag label="Closed" tone="neutral" />}
                    onPress={() => navigation.navigate('Form', { formId: form.id })}
                  />
                ))}
              </Card>
            )}
          </ScrollContent>
        )}
      </QueryContent>
    </Screen>
  );
}
