import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollContent } from '../../components/ScrollContent';
import { OFFLINE_MESSAGE } from '../../components/sessions/scheduleErrors';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { useStaleFallback } from '../../hooks/useStaleFallback';
import { useGetSessionQuery } from '../../redux/api/generated/endpoints';
import { UnreachedAttendees } from '../notices/UnreachedAttendees';
import { SessionSkeleton } from './components/SessionSkeleton';
import { Attendees } from './detail/Attendees';
import { CancelSessionButton } from './detail/CancelSessionButton';
import { SessionSummary } from './detail/SessionSummary';
import { Waitlist } from './detail/Waitlist';

export function SessionScreen({ navigation, route }) {
  const { sessionId } = route.params;
  const query = useStaleFallback(useGetSessionQuery({ sessionId }));
  const refreshControl = usePullToRefresh(query.refetch);
  const isEditable = query.currentData && query.currentData.status !== 'cancelled';
  const editAction = { label: 'Edit', onPress: () => navigation.navigate('SessionEditor', { sessionId }) };

  return (
    <Screen>
      <ScreenHeader title="Session" action={isEditable && editAction} offlineMessage={OFFLINE_MESSAGE} />
      <QueryContent query={query} subject="this session" skeleton={<SessionSkeleton />}>
        {(session) => (
          <ScrollContent key={session.id} refreshControl={refreshControl}>
            <SessionSummary session={session} />
            <UnreachedAttendees sessionId={session.id} />
            <Attendees session={session} />
            {session.status === 'scheduled' && session.waitlist.length > 0 && <Waitlist session={session} />}
            {session.status === 'scheduled' && <CancelSessionButton session={session} />}
          </ScrollContent>
        )}
      </QueryContent>
    </Screen>
  );
}
