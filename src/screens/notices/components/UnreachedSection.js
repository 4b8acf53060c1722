import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Avatar } from '../../../components/Avatar';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { Section } from '../../../components/Section';
import { useWorkspace } from '../../../hooks/useWorkspace';
import { useSocketEvent } from '../../../realtime/RealtimeProvider';
import { formatDateTime } from '../../../utils/time';
import { describeMissedNotice } from '../noticeText';

const PAGE_SIZE = 5;

/** The customers of `query` who missed an automatic message. Renders nothing if there are none. */
export function UnreachedSection({ query, showsSession = false }) {
  const navigation = useNavigation();
  const { timeZone } = useWorkspace();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const items = query.currentData?.items ?? [];

  useSocketEvent('message:status', ({ message }) => {
    const isListed = items.some((item) => item.conversationId === message.conversationId);
    if (isListed || message.status === 'failed') {
      query.refetch();
    }
  });
  useSocketEvent('session:update', () => items.length > 0 && query.refetch());

  if (items.length === 0) {
    const hasFailed = query.error && query.error.code !== 'offline';
    const action = { label: 'Retry', onPress: () => query.refetch() };
    return <Banner tone="warning" message={hasFailed && "Couldn't check who missed a message."} action={action} />;
  }

  function formatSubtitle(item) {
    const sessionText = `${item.sessionTitle}, ${formatDateTime(item.sessionStart, timeZone)}\n`;
    return (showsSession ? sessionText : '') + describeMissedNotice(item);
  }

  function openContact({ conversationId, customerId }) {
    return conversationId
      ? navigation.navigate('Conversation', { conversationId })
      : navigation.navigate('Customer', { customerId });
  }

  return (
    <Section title={`Couldn't be reached (${items.length})`}>
      <Card>
        {items.slice(0, visibleCount).map((item) => (
          <ListRow
            key={item.customerId}
            leading={<Avatar name={item.customerName} />}
            title={item.customerName}
            subtitle={formatSubtitle(item)}
            subtitleLineCount={4}
            onPress={() => openContact(item)}
          />
        ))}
        {items.length > visibleCount && (
          <Button variant="link" label="Show more" onPress={() => setVisibleCount(visibleCount * 3)} />
        )}
      </Card>
    </Section>
  );
}
