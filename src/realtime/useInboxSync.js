import { useDispatch } from 'react-redux';
import { applyConversation } from '../redux/api/conversationsApi';
import { CUSTOMER_DATA_TAGS, customersApi } from '../redux/api/customersApi';
import { invalidateLiveQueries, refetchFailedLiveQueries, refetchLiveQueries } from '../redux/api/liveQueries';
import { applyMessage } from '../redux/api/messagesApi';
import { staleQueriesErased } from '../redux/slices/staleQueries';
import { selectDeletedCustomerCount, selectSyncTimestamp, syncCompleted } from '../redux/slices/sync';
import { useResync, useSocketEvent } from './RealtimeProvider';
import { usePeriodicSync } from './usePeriodicSync';

/** Removes the cached data that can name a deleted customer. Without `reset`, the changes update the live queries. */
function eraseCustomerData(dispatch, { reset }) {
  dispatch(staleQueriesErased());
  dispatch(customersApi.util.invalidateTags(CUSTOMER_DATA_TAGS));
  if (reset) {
    dispatch(invalidateLiveQueries());
  }
}

async function syncChanges(dispatch, getState, { httpClient }) {
  const { data } = await httpClient.sendRequest({ url: '/sync', params: { since: selectSyncTimestamp(getState()) } });
  if (!data) {
    return;
  }
  data.messages.forEach((message) => dispatch(applyMessage(message)));
  data.conversations.forEach((conversation) => dispatch(applyConversation(conversation)));
  dispatch(data.reset ? refetchLiveQueries() : refetchFailedLiveQueries());
  if (selectSyncTimestamp(getState()) && data.deletedCustomerCount > selectDeletedCustomerCount(getState())) {
    eraseCustomerData(dispatch, data);
  }
  dispatch(syncCompleted(data));
}

/** Keeps the cached conversations and threads up to date. */
export function useInboxSync() {
  const dispatch = useDispatch();

  useSocketEvent('message:new', ({ message }) => dispatch(applyMessage(message)));
  useSocketEvent('message:status', ({ message }) => dispatch(applyMessage(message)));
  useSocketEvent('conversation:update', ({ conversation }) => dispatch(applyConversation(conversation)));
  // A bulk change, such as unassigning a removed member, is announced without its rows.
  useSocketEvent('resource:change', ({ tags }) => tags.includes('conversations') && dispatch(syncChanges));
  useResync(() => dispatch(syncChanges));
  usePeriodicSync(() => dispatch(syncChanges));
}
