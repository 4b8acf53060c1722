import { memo } from 'react';
import { useWorkspace } from '../../hooks/useWorkspace';
import { ListRow } from '../ListRow';
import { SeatTag } from './SeatTag';
import { ServiceDot } from './ServiceDot';
import { formatHours, getSessionColor } from './sessionText';

/** A session in a sheet's list of one day. `onSelect` receives the session. */
export const SessionRow = memo(function SessionRow({ session, onSelect }) {
  const { timeZone } = useWorkspace();
  return (
    <ListRow
      title={session.title}
      subtitle={[formatHours(session, timeZone), session.location].filter(Boolean).join(' · ')}
      leading={<ServiceDot color={getSessionColor(session)} />}
      trailing={<SeatTag availableSeatCount={session.availableSeatCount} />}
      isFullWidth
      onPress={() => onSelect(session)}
    />
  );
});
