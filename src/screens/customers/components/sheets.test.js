import { screen, waitFor } from '@testing-library/react-native';
import { createConversation } from '../../../testing/conversations';
import { createCustomer } from '../../../testing/customers';
import { renderScreen } from '../../../testing/renderScreen';
import { createPage } from '../../../testing/team';
import { CustomerPickerSheet } from './CustomerPickerSheet';
import { LinkCustomerSheet } from './LinkCustomerSheet';

const maya = createCustomer();
const ben = createCustomer({ id: 'customer-2', name: 'Ben Carter' });
const conversation = createConversation({ id: 'conversation-1', customerId: null, contactPhone: '+6585550117' });
const responses = {
  'GET /customers': ({ params }) => createPage(params.phone ? [maya] : [ben, maya]),
  'POST /customers': ({ body }) => createCustomer({ id: 'customer-3', ...body }),
  'PATCH /conversations/conversation-1': conversation,
};

function renderSheet(SheetComponent, props) {
  return renderScreen(() => <SheetComponent isVisible onClose={() => {}} {...props} />, { responses });
}

test('lists customers who share the phone first, and once', async () => {
  await renderSheet(CustomerPickerSheet, { suggestedPhone: '+6585550117' });

  await screen.findByText('Same phone');

  expect(screen.getAllByText(/Maya Tan|Ben Carter/).map((text) => text.props.children)).toEqual([
    'Maya Tan',
    'Ben Carter',
  ]);
});

test('adds a customer from the search text and the suggested phone', async () => {
  const onSelect = jest.fn();
  const { user } = await renderSheet(CustomerPickerSheet, { suggestedPhone: '+6585550117', onSelect });
  await user.type(await screen.findByLabelText('Search name, phone or tag'), 'Ethan');
  await waitFor(() => expect(screen.queryByText('Same phone')).toBeNull());

  await user.press(screen.getByRole('button', { name: 'New customer' }));
  await user.press(screen.getByRole('button', { name: 'Add customer' }));

  const expectedCustomer = expect.objectContaining({ name: 'Ethan', phones: ['+6585550117'] });
  await waitFor(() => expect(onSelect).toHaveBeenCalledWith(expectedCustomer));
});

test('links a conversation to an existing customer', async () => {
  const { api, user } = await renderSheet(LinkCustomerSheet, { conversation });

  await user.press(await screen.findByText('Ben Carter'));

  await screen.findByText('Linked to Ben Carter');
  expect(api.listRequests('PATCH /conversations/conversation-1')[0].body).toEqual({ customerId: 'customer-2' });
});

test('unlinks a linked conversation', async () => {
  const { api, user } = await renderSheet(LinkCustomerSheet, {
    conversation: { ...conversation, customerId: maya.id },
  });

  await user.press(await screen.findByText(/^Unlink/));

  await screen.findByText('Conversation unlinked');
  expect(api.listRequests('PATCH /conversations/conversation-1')[0].body).toEqual({ customerId: null });
});
