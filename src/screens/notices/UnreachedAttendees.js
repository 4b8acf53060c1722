import { UnreachedSection } from './components/UnreachedSection';
import { useUnreachedCustomers } from './hooks/useUnreachedCustomers';

export function UnreachedAttendees({ sessionId }) {
  return <UnreachedSection sessionId={sessionId} {...useUnreachedCustomers(sessionId)} />;
}
