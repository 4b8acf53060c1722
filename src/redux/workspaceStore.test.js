import AsyncStorage from '@react-native-async-storage/async-storage';
import { createCustomer } from '../testing/customers';
import { createErrorResponse, NETWORK_FAILURE } from '../testing/fakeApi';
import { createSession } from '../testing/sessions';
import { flushPromises, openWorkspaceStore } from '../testing/workspaceStore';
import { DAY_MS } from '../utils/time';
import { baseApi, refetchSubscribedQueries } from './api/baseApi';
import { generatedApi } from './api/generated/endpoints';
import { draftFilesAdded } from './slices/drafts';
import { messageQueued, selectOutboxEntries } from './slices/outbox';

const { cancelBooking, getCustomer, getSession } = generatedApi.endpoints;
const CUSTOMER_ROUTE = 'GET /customers/customer-1';
const SESSION_ROUTE = 'GET /sessions/session-1';
const CUSTOMER_ARGS = { customerId: 'customer-1' };
const SESSION_ARGS = { sessionId: 'session-1' };
const ANDROID_VALUE_LIMIT_BYTES = 2_000_000;

const fetchCustomer = (store, args = CUSTOMER_ARGS) => store.dispatch(getCustomer.initiate(args, { subscribe: false }));
const getCachedCustomer = (store) => getCustomer.select(CUSTOMER_ARGS)(store.getState()).data;

async function openWithCachedCustomer() {
  const scope = await openWorkspaceStore({ [CUSTOMER_ROUTE]: createCustomer() });
  await fetchCustomer(scope.store);
  return scope;
}

function restartStore({ closeStore }) {
  closeStore();
  return openWorkspaceStore({});
}

describe('the stored cache', () => {
  test('restores a query after a restart', async () => {
    const { store } = await restartStore(await openWithCachedCustomer());

    expect(getCachedCustomer(store)).toEqual(createCustomer());
  });

  test('drops a restored query when its tag is invalidated', async () => {
    const { store } = await restartStore(await openWithCachedCustomer());

    store.dispatch(baseApi.util.invalidateTags(['customers']));

    expect(getCachedCustomer(store)).toBeUndefined();
  });

  test('omits a record that the server no longer has', async () => {
    const scope = await openWithCachedCustomer();
    scope.api.responses[CUSTOMER_ROUTE] = createErrorResponse(404, 'not_found');
    await scope.store.dispatch(getCustomer.initiate(CUSTOMER_ARGS, { forceRefetch: true }));

    const { store } = await restartStore(scope);

    expect(getCachedCustomer(store)).toBeUndefined();
  });

  test('omits a query that was last fetched over 7 days ago, although the app has restarted since', async () => {
    const firstScope = await openWithCachedCustomer();
    firstScope.closeStore();
    jest.setSystemTime(Date.now() + 8 * DAY_MS);

    const { store } = await restartStore(await openWorkspaceStore({}));

    expect(getCachedCustomer(store)).toBeUndefined();
  });

  test("fills at least half of Android's value limit and stays below it, with three-byte characters", async () => {
    const { api, store, persistor } = await openWorkspaceStore({});
    for (let index = 0; index < 200; index += 1) {
      api.responses[`GET /customers/${index}`] = createCustomer({ notes: '好'.repeat(5000) });
      await fetchCustomer(store, { customerId: String(index) });
    }

    await persistor.flush();

    const storedCache = await AsyncStorage.getItem('workspace.user-1.workspace-1.persist:api');
    const { size: byteCount } = new Blob([storedCache]);
    expect(byteCount).toBeGreaterThan(ANDROID_VALUE_LIMIT_BYTES / 2);
    expect(byteCount).toBeLessThan(ANDROID_VALUE_LIMIT_BYTES);
  });
});

describe('a failed mutation', () => {
  async function getSessionAfterFailure(failure) {
    const { store } = await openWorkspaceStore({
      [SESSION_ROUTE]: createSession(),
      'POST /bookings/booking-1/cancel': failure,
    });
    await store.dispatch(getSession.initiate(SESSION_ARGS, { subscribe: false }));
    await store.dispatch(cancelBooking.initiate({ bookingId: 'booking-1', cancellation: {} }));
    return getSession.select(SESSION_ARGS)(store.getState()).data;
  }

  test.each([
    ['unreachable', NETWORK_FAILURE],
    ['unavailable', createErrorResponse(503, 'unavailable')],
  ])('keeps the cache when the server is %s', async (_name, failure) => {
    expect(await getSessionAfterFailure(failure)).toEqual(createSession());
  });

  test('invalidates the cache when the server refuses it', async () => {
    expect(await getSessionAfterFailure(createErrorResponse(409, 'booking_changed'))).toBeUndefined();
  });
});

describe('refetchSubscribedQueries', () => {
  test('repeats a first request that was in flight, since its response may predate the change', async () => {
    const { api, store } = await openWorkspaceStore({ [CUSTOMER_ROUTE]: createCustomer() });
    store.dispatch(getCustomer.initiate(CUSTOMER_ARGS));

    store.dispatch(refetchSubscribedQueries(['customers']));
    await flushPromises();

    expect(api.listRequests(CUSTOMER_ROUTE)).toHaveLength(2);
  });

  test('skips a query without a subscriber', async () => {
    const { api, store } = await openWithCachedCustomer();

    store.dispatch(refetchSubscribedQueries(['customers']));
    await flushPromises();

    expect(api.listRequests(CUSTOMER_ROUTE)).toHaveLength(1);
  });
});

test('losing access deletes the files of drafts and unsent messages', async () => {
  const { httpClient, services, store } = await openWorkspaceStore({});
  store.dispatch(messageQueued({ id: 'a', threadId: 'thread-1', files: [{ uri: 'outbox:queued.jpg' }] }));
  store.dispatch(draftFilesAdded({ threadId: 'thread-1', files: [{ uri: 'outbox:draft.jpg' }] }));

  httpClient.leaveWorkspace();

  expect(services.files.deleteFile.mock.calls).toEqual([['outbox:queued.jpg'], ['outbox:draft.jpg']]);
});

test('an expired sign-in keeps the outbox for the next sign-in', async () => {
  const unauthorized = createErrorResponse(401, 'unauthorized');
  const scope = await openWorkspaceStore({ [CUSTOMER_ROUTE]: unauthorized, 'POST /auth/refresh': unauthorized });
  scope.store.dispatch(messageQueued({ id: 'a', threadId: 'thread-1' }));
  await fetchCustomer(scope.store);
  expect(scope.deviceStore.getState().auth.user).toBeNull();

  const { store } = await restartStore(scope);

  expect(selectOutboxEntries(store.getState())).toMatchObject([{ id: 'a' }]);
});
