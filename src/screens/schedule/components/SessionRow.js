import { memo } from 'react';
import { ListRow } from '../../../components/ListRow';
import { useWorkspace } from '../../../hooks/useWorkspace';
import { formatHours, getSessionColor } from '../sessionText';
import { SeatTag } from './SeatTag';
import { ServiceDot } from './ServiceDot';

/** A session in a list of one day. `onSelect` receives the session. */
export const SessionRow = memo(function SessionRow({ session, onSelect }) {
  const { timeZone } = useWorkspace();
  return (
    <ListRow
      title={session.title}
      subtitle={[formatHours(session, timeZone), session.location].filter(Boolean).join(' · ')}
      leading={<ServiceDot color={getSessionColor(session)} />}
      trailing={<SeatTag availableSeatCount={session.availableSeatCount} />}
      onPress={() => onSelect(session)}
    />
  );
});
