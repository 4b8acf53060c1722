import { skipToken } from '@reduxjs/toolkit/query';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { FormSkeleton } from '../../components/Skeleton';
import { OFFLINE_MESSAGE } from '../../components/sessions/scheduleErrors';
import { useGetCustomerQuery, useGetSessionQuery, useListServicesQuery } from '../../redux/api/generated/endpoints';
import { ExistingSessionEditor } from './editor/ExistingSessionEditor';
import { NewSessionEditor } from './editor/NewSessionEditor';

/** Edits `sessionId`, or creates a session from the optional `start`, `staffId`, `customerId` and `conversationId`. */
export function SessionEditorScreen({ route }) {
  const { sessionId, start, staffId, customerId, conversationId } = route.params ?? {};
  const servicesQuery = useListServicesQuery();
  const sessionQuery = useGetSessionQuery(sessionId ? { sessionId } : skipToken);
  const customerQuery = useGetCustomerQuery(customerId ? { customerId } : skipToken);
  const pendingLoad = [
    sessionId && { query: sessionQuery, subject: 'this session' },
    customerId && { query: customerQuery, subject: 'this customer' },
    { query: servicesQuery, subject: 'your services' },
  ].find((load) => load && !load.query.currentData);

  if (pendingLoad) {
    return (
      <Screen>
        <ScreenHeader title={sessionId ? 'Edit session' : 'New session'} offlineMessage={OFFLINE_MESSAGE} />
        <QueryContent {...pendingLoad} skeleton={<FormSkeleton />} />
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
