import { useSocketEvent } from '../../../realtime/RealtimeProvider';
import { useUnreachedCustomerPagesInfiniteQuery } from '../../../redux/api/noticesApi';
import { flattenPages } from '../../../redux/api/pagedQuery';

/** The customers who missed an automatic message about `sessionId`, or without it about any session. */
export function useUnreachedCustomers(sessionId) {
  const query = useUnreachedCustomerPagesInfiniteQuery({ sessionId });
  const items = flattenPages(query.currentData) ?? [];

  useSocketEvent('message:status', ({ message }) => {
    const isListed = items.some((item) => item.conversationId === message.conversationId);
    if (isListed || message.status === 'failed') {
      query.refetch();
    }
  });
  useSocketEvent('session:update', () => items.length > 0 && query.refetch());

  return { query, items };
}
