import { useListUnreachedAttendeesQuery } from '../../redux/api/generated/endpoints';
import { UnreachedSection } from './components/UnreachedSection';

export function UnreachedAttendees({ sessionId }) {
  return <UnreachedSection query={useListUnreachedAttendeesQuery({ sessionId })} />;
}
