import { View } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollContent } from '../../components/ScrollContent';
import { Section } from '../../components/Section';
import { Skeleton, SkeletonBlock } from '../../components/Skeleton';
import { Tag } from '../../components/Tag';
import { Text } from '../../components/Text';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { useStaleFallback } from '../../hooks/useStaleFallback';
import {
  useGetCustomerBookingSummaryQuery,
  useGetCustomerQuery,
  useListConversationsQuery,
  useListCustomerBookingsQuery,
} from '../../redux/api/generated/endpoints';
import { createStyles } from '../../theme/ThemeProvider';
import { ContactSection } from './components/ContactSection';
import { ConversationsSection } from './components/ConversationsSection';
import { CustomerActions } from './components/CustomerActions';
import { RecordActions } from './components/RecordActions';
import { UpcomingSection } from './components/UpcomingSection';

const UPCOMING_PREVIEW_COUNT = 3;

export function CustomerScreen({ navigation, route }) {
  const styles = useStyles();
  const { customerId } = route.params;
  const customerQuery = useStaleFallback(useGetCustomerQuery({ customerId }));
  const conversationsQuery = useStaleFallback(useListConversationsQuery({ customerId }));
  const upcomingQuery = useStaleFallback(
    useListCustomerBookingsQuery({ customerId, period: 'upcoming', limit: UPCOMING_PREVIEW_COUNT }),
  );
  const summaryQuery = useStaleFallback(useGetCustomerBookingSummaryQuery({ customerId }));
  const refreshControl = usePullToRefresh(() => {
    [conversationsQuery, upcomingQuery, summaryQuery].forEach((query) => query.refetch());
    return customerQuery.refetch();
  });
  const canEdit = customerQuery.currentData && customerQuery.error?.code !== 'not_found';
  const editAction = { label: 'Edit', onPress: () => navigation.navigate('CustomerEditor', { customerId }) };

  return (
    <Screen>
      <ScreenHeader action={canEdit ? editAction : undefined} />
      <QueryContent query={customerQuery} subject="this customer" skeleton={<CustomerSkeleton />}>
        {(customer) => (
          <ScrollContent refreshControl={refreshControl} contentStyle={styles.content}>
            <View style={styles.identity}>
              <Avatar name={customer.name} size={84} />
              <Text role="heading" variant="title" isCentered selectable>
                {customer.name}
              </Text>
              <View style={styles.tags}>
                {customer.tags.map((tag) => (
                  <Tag key={tag} label={tag} />
                ))}
                {customer.isOptedOut && <Tag label="No automatic messages" tone="warning" />}
              </View>
            </View>
            <CustomerActions customer={customer} conversationsQuery={conversationsQuery} />
            <ConversationsSection customer={customer} query={conversationsQuery} />
            <UpcomingSection customerId={customerId} query={upcomingQuery} summary={summaryQuery.currentData} />
            {customer.notes ? (
              <Section title="Notes">
                <Card isPadded>
                  <Text selectable>{customer.notes}</Text>
                </Card>
              </Section>
            ) : null}
            <ContactSection customer={customer} />
            <RecordActions customer={customer} />
          </ScrollContent>
        )}
      </QueryContent>
    </Screen>
  );
}

function CustomerSkeleton() {
  const styles = useStyles();
  return (
    <Skeleton style={styles.skeleton}>
      <SkeletonBlock width={84} height={84} radius={42} />
      <SkeletonBlock width="45%" height={20} />
      <SkeletonBlock height={64} radius={18} />
      <SkeletonBlock height={120} radius={18} />
      <SkeletonBlock height={64} radius={18} />
    </Skeleton>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  content: { paddingTop: 0 },
  identity: { alignItems: 'center', gap: spacing.sm },
  tags: { alignSelf: 'stretch', flexDirection: 'row', flexWrap: 'wrap', gap: 6, justifyContent: 'center' },
  skeleton: { alignItems: 'center', gap: spacing.xl, paddingHorizontal: spacing.lg },
}));
