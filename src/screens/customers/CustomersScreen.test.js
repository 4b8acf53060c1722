import { screen, waitFor } from '@testing-library/react-native';
import { createCustomer } from '../../testing/customers';
import { renderScreen } from '../../testing/renderScreen';
import { createPage } from '../../testing/team';
import { CustomersScreen } from './CustomersScreen';

const responses = {
  'GET /customers': ({ params }) => createPage(params.q ? [] : [createCustomer()]),
  'GET /customers/count': { count: 1 },
};

test('opens the pressed customer', async () => {
  const { navigations, user } = await renderScreen(CustomersScreen, { responses });

  await user.press(await screen.findByRole('button', { name: /Maya Tan/ }));

  expect(navigations).toEqual([{ name: 'Customer', params: { customerId: 'customer-1' } }]);
});

test('distinguishes a search without results from an empty list', async () => {
  const { user } = await renderScreen(CustomersScreen, { responses });

  await user.type(screen.getByLabelText('Search name, phone or tag'), 'zed');

  expect(await screen.findByText('No results')).toBeVisible();
});

test('hides import and export from staff', async () => {
  await renderScreen(CustomersScreen, { responses, role: 'staff' });

  await screen.findByText('Maya Tan');

  expect(screen.queryByRole('button', { name: 'Import and export' })).toBeNull();
});

test.each(['Name', '\uFEFFName'])('shares the export %j with exactly one byte-order mark', async (text) => {
  const { services, user } = await renderScreen(CustomersScreen, {
    responses: { ...responses, 'POST /customer-exports': text },
  });

  await user.press(screen.getByRole('button', { name: 'Import and export' }));
  await user.press(screen.getByRole('button', { name: /Export customers/ }));

  const expectedFile = { name: 'customers-2027-01-12.csv', mime: 'text/csv', text: '\uFEFFName' };
  await waitFor(() => expect(services.files.shareText).toHaveBeenCalledWith(expectedFile));
});
