import { act, screen } from '@testing-library/react-native';
import { useStore } from 'react-redux';
import { QueryContent } from '../components/QueryContent';
import { Text } from '../components/Text';
import { generatedApi, useGetCustomerQuery } from '../redux/api/generated/endpoints';
import { createCustomer } from '../testing/customers';
import { createErrorResponse, NETWORK_FAILURE } from '../testing/fakeApi';
import { renderScreen, setOnline } from '../testing/renderScreen';
import { useStaleFallback } from './useStaleFallback';

const CUSTOMER_ROUTE = 'GET /customers/customer-1';
const CUSTOMER_ARGS = { customerId: 'customer-1' };

function CustomerName() {
  const query = useStaleFallback(useGetCustomerQuery(CUSTOMER_ARGS));
  return <QueryContent query={query}>{({ name }) => <Text>{name}</Text>}</QueryContent>;
}

/** Caches and invalidates the customer, and then shows it while the server gives `response`. */
async function openInvalidatedCustomer({ isOnline, response }) {
  const getStore = jest.fn();
  function Subject({ route }) {
    getStore.mockReturnValue(useStore());
    return route.params?.isOpen ? <CustomerName /> : null;
  }
  const { api } = await renderScreen(Subject, { responses: { [CUSTOMER_ROUTE]: createCustomer() } });
  await act(async () => {
    await getStore().dispatch(generatedApi.endpoints.getCustomer.initiate(CUSTOMER_ARGS, { subscribe: false }));
    getStore().dispatch(generatedApi.util.invalidateTags(['customers']));
  });
  api.responses[CUSTOMER_ROUTE] = response;
  await setOnline(isOnline);
  await act(async () => screen.UNSAFE_getByType(Subject).props.navigation.setParams({ isOpen: true }));
}

test('shows an invalidated record offline', async () => {
  await openInvalidatedCustomer({ isOnline: false, response: NETWORK_FAILURE });

  expect(await screen.findByText('Maya Tan')).toBeVisible();
});

test('does not show an invalidated record online', async () => {
  await openInvalidatedCustomer({ isOnline: true, response: createErrorResponse(503, 'unavailable') });

  await screen.findByRole('button', { name: 'Retry' });

  expect(screen.queryByText('Maya Tan')).toBeNull();
});
