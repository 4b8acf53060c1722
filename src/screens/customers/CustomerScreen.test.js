import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { createConversation } from '../../testing/conversations';
import { createCustomer } from '../../testing/customers';
import { createErrorResponse, NETWORK_FAILURE } from '../../testing/fakeApi';
import { emitSocketEvent } from '../../testing/fakeSocket';
import { InboxSync } from '../../testing/renderInbox';
import { renderScreen } from '../../testing/renderScreen';
import { createPage } from '../../testing/team';
import { CustomerScreen } from './CustomerScreen';
import { CustomerSessionsScreen } from './CustomerSessionsScreen';

const CUSTOMER_PATH = '/customers/customer-1';
const booking = {
  id: 'booking-1',
  guestCount: 1,
  status: 'booked',
  attendance: null,
  session: {
    id: 'session-1',
    title: 'Reformer Basics',
    start: '2027-01-15T01:30:00Z',
    status: 'scheduled',
    services: ['Reformer', 'Stretch'].map((name) => ({ name, colour: '#17CBE8' })),
  },
};

async function renderCustomer({ component = CustomerScreen, role, responses } = {}) {
  const result = await renderScreen(component, {
    role,
    background: <InboxSync />,
    params: { customerId: 'customer-1' },
    responses: {
      [`GET ${CUSTOMER_PATH}`]: createCustomer(),
      [`GET ${CUSTOMER_PATH}/bookings`]: createPage([booking]),
      [`GET ${CUSTOMER_PATH}/booking-summary`]: { pastCount: 12 },
      'GET /conversations': createPage([createConversation({ id: 'conversation-1' })]),
      ...responses,
    },
  });
  await screen.findByText('Reformer Basics');
  return result;
}

test('shows every service of a booking, in the workspace time zone', async () => {
  await renderCustomer();

  expect(screen.getByText('Fri 15 Jan, 9:30 · +1 guest Reformer, Stretch')).toBeVisible();
});

test.each([
  [{ attendance: 'checkedIn' }, 'Attended'],
  [{ attendance: 'noShow' }, 'No-show'],
  [{ session: { ...booking.session, status: 'cancelled' } }, 'Cancelled'],
])('labels past booking %# with its outcome', async (fields, label) => {
  const responses = { [`GET ${CUSTOMER_PATH}/bookings`]: createPage([{ ...booking, ...fields }]) };

  await renderCustomer({ component: CustomerSessionsScreen, responses });

  expect(screen.getByText(label)).toBeVisible();
});

test('Message opens the latest conversation', async () => {
  const { navigations, user } = await renderCustomer();

  await user.press(screen.getByRole('button', { name: 'Message' }));

  expect(navigations).toEqual([{ name: 'Conversation', params: { conversationId: 'conversation-1' } }]);
});

test('Call asks which of several phones to dial', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue();
  const customer = createCustomer({ phones: ['+6585550117', '+6585550118'], displayPhones: ['First', 'Second'] });
  const { user } = await renderCustomer({ responses: { [`GET ${CUSTOMER_PATH}`]: customer } });

  await user.press(screen.getByRole('button', { name: 'Call' }));
  await user.press(screen.getAllByRole('button', { name: 'Second' })[0]);

  expect(openUrl).toHaveBeenCalledWith('tel:+6585550118');
});

test('a failed section offers Retry while the rest of the record shows', async () => {
  await renderCustomer({ responses: { 'GET /conversations': NETWORK_FAILURE } });

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeVisible();
});

test('cancelling the confirmation deletes nothing', async () => {
  const { api, user } = await renderCustomer();

  await user.press(screen.getByRole('button', { name: 'Delete customer' }));
  await user.press(screen.getByRole('button', { name: 'Cancel' }));

  expect(api.listRequests(`DELETE ${CUSTOMER_PATH}`)).toEqual([]);
});

test('explains a merge that exceeds the limits', async () => {
  const responses = {
    'GET /customers': createPage([createCustomer(), createCustomer({ id: 'customer-2', name: 'Maya T' })]),
    [`POST ${CUSTOMER_PATH}/merge`]: createErrorResponse(409, 'merge_exceeds_limits'),
  };
  const { api, user } = await renderCustomer({ responses });

  await user.press(screen.getByRole('button', { name: 'Merge a duplicate' }));
  await user.press(await screen.findByText('Maya T'));
  await user.press(screen.getByRole('button', { name: 'Merge' }));

  expect(await screen.findByText(/too many phones, tags or notes/)).toBeVisible();
  expect(api.listRequests(`POST ${CUSTOMER_PATH}/merge`)[0].body).toEqual({ duplicateId: 'customer-2' });
});

test('hides merging from staff', async () => {
  await renderCustomer({ role: 'staff' });

  expect(screen.queryByRole('button', { name: 'Merge a duplicate' })).toBeNull();
});

test('lists a conversation that starts while the record is open', async () => {
  await renderCustomer({ responses: { 'GET /conversations': createPage([]) } });

  await emitSocketEvent('conversation:update', { conversation: createConversation({ customerId: 'customer-1' }) });

  expect(await screen.findByText(/Hi, any slots Friday/)).toBeVisible();
});
