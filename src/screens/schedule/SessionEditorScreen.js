import { skipToken } from '@reduxjs/toolkit/query';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { OFFLINE_MESSAGE } from '../../components/sessions/scheduleErrors';
import { useGetCustomerQuery, useGetSessionQuery, useListServicesQuery } from '../../redux/api/generated/endpoints';
import { SessionSkeleton } from './components/SessionSkeleton';
import { ExistingSessionEditor } from './editor/ExistingSessionEditor';
import { NewSessionEditor } from './editor/NewSessionEditor';

/** Edits `sessionId`, or creates a session from the optional `start`, `staffId`, `customerId` and `conversationId`. */
export function SessionEditorScreen({ route }) {
  const { sessionId, start, staffId, customerId, conversationId } = route.params ?? {};
  const servicesQuery = useListServicesQuery();
  const sessionQuery = useGetSessionQuery(sessionId ? { sessionId } : skipToken);
  const customerQuery = useGetCustomerQuery(customerId ? { customerId } : skipToken);
  const requiredQueries = [servicesQuery, sessionId && sessionQuery, customerId && customerQuery].filter(Boolean);
  const pendingQuery = requiredQueries.find((query) => !query.currentData);

  if (pendingQuery) {
    return (
      <Screen>
        <ScreenHeader title={sessionId ? 'Edit session' : 'New session'} offlineMessage={OFFLINE_MESSAGE} />
        <QueryContent query={pendingQuery} subject="this session" skeleton={<SessionSkeleton />} />
      </Screen>
    );
  }

  const services = servicesQuery.currentData.items;
  return (
    <Screen>
      {sessionId ? (
        <ExistingSessionEditor
          key={sessionId}
          services={services}
          session={sessionQuery.currentData}
          refetchSession={sessionQuery.refetch}
        />
      ) : (
        <NewSessionEditor
          services={services}
          start={start}
          staffId={staffId}
          customer={customerQuery.currentData}
          conversationId={conversationId}
        />
      )}
    </Screen>
  );
}
