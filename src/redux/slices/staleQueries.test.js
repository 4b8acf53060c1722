import { createCustomer } from '../../testing/customers';
import { flushPromises, openWorkspaceStore } from '../../testing/workspaceStore';
import { generatedApi } from '../api/generated/endpoints';
import { selectStaleData, staleQueriesErased } from './staleQueries';

const { deleteCustomer, getCustomer } = generatedApi.endpoints;
const CUSTOMER_ARGS = { customerId: 'customer-1' };

const invalidateCustomers = (store) => store.dispatch(generatedApi.util.invalidateTags(['customers']));
const getStaleCustomer = (store) => selectStaleData(store.getState(), 'getCustomer({"customerId":"customer-1"})');

async function openWithCachedCustomer() {
  const scope = await openWorkspaceStore({
    'GET /customers/customer-1': createCustomer(),
    'DELETE /customers/customer-1': {},
  });
  await scope.store.dispatch(getCustomer.initiate(CUSTOMER_ARGS, { subscribe: false }));
  return scope;
}

test('keeps an invalidated query across a restart', async () => {
  const { closeStore, store } = await openWithCachedCustomer();
  invalidateCustomers(store);
  closeStore();

  const restarted = await openWorkspaceStore({});

  expect(getStaleCustomer(restarted.store)).toEqual(createCustomer());
});

test('erases its entries when this device deletes a customer', async () => {
  const { store } = await openWithCachedCustomer();
  invalidateCustomers(store);

  await store.dispatch(deleteCustomer.initiate(CUSTOMER_ARGS));
  await flushPromises();

  expect(getStaleCustomer(store)).toBeUndefined();
});

test('does not keep a query that was fetched before an erasure and invalidated after it', async () => {
  const { store } = await openWithCachedCustomer();
  store.dispatch(staleQueriesErased());

  invalidateCustomers(store);

  expect(getStaleCustomer(store)).toBeUndefined();
});
