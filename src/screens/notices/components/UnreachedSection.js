import { useNavigation } from '@react-navigation/native';
import { Banner } from '../../../components/Banner';
import { Card } from '../../../components/Card';
import { Section } from '../../../components/Section';
import { UnreachedRow } from './UnreachedRow';

const PREVIEW_COUNT = 3;

/** The first `items` of a useUnreachedCustomers result. Renders nothing if there are none. */
export function UnreachedSection({ query, items, sessionId }) {
  const navigation = useNavigation();

  if (items.length === 0) {
    const hasFailed = query.error && query.error.code !== 'offline';
    const action = { label: 'Retry', onPress: () => query.refetch() };
    return <Banner tone="warning" message={hasFailed && "Couldn't check who missed a message."} action={action} />;
  }

  const listAction = { label: 'See all', onPress: () => navigation.navigate('UnreachedCustomers', { sessionId }) };

  return (
    <Section
      title={`Couldn't be reached (${items.length}${query.hasNextPage ? '+' : ''})`}
      action={items.length > PREVIEW_COUNT && listAction}
    >
      <Card>
        {items.slice(0, PREVIEW_COUNT).map((item) => (
          <UnreachedRow key={item.customerId} item={item} showsSession={!sessionId} />
        ))}
      </Card>
    </Section>
  );
}
