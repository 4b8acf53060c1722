import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { EmptyState } from '../../../components/EmptyState';
import { QueryContent } from '../../../components/QueryContent';
import { SessionRow } from '../../../components/sessions/SessionRow';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { useSessionsInRangeQuery } from '../../../redux/api/sessionsApi';
import { useDayRange } from '../hooks/useDayRange';
import { DayChips } from './DayChips';
import { DayList } from './DayList';

/** The body of a tall sheet that chooses one of the sessions that have not ended and pass `isOffered`. */
export function UpcomingSessions({ isOffered = () => true, emptyMessage, onSelect }) {
  const range = useDayRange();
  const currentTime = useCurrentTime();
  const query = useSessionsInRangeQuery({ start: range.start, end: range.end });
  return (
    <>
      <DayChips range={range} />
      <QueryContent query={query} subject="sessions">
        {(sessions) => (
          <DayList
            items={sessions.filter((session) => Date.parse(session.end) > currentTime && isOffered(session))}
            getKey={(session) => session.id}
            renderRow={(session) => <SessionRow session={session} onSelect={onSelect} />}
            emptyState={<EmptyState icon={CalendarDays} title="No sessions" message={emptyMessage} />}
          />
        )}
      </QueryContent>
    </>
  );
}
