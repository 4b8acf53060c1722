import { screen } from '@testing-library/react-native';
import { createConnection } from '../../testing/connections';
import { createErrorResponse } from '../../testing/fakeApi';
import { renderScreen } from '../../testing/renderScreen';
import { createPage } from '../../testing/team';
import { CustomerNoticesScreen } from './CustomerNoticesScreen';
import { UnreachedCustomersScreen } from './UnreachedCustomersScreen';

function createSettings({ status = 'notSubmitted', ...fields } = {}) {
  const kinds = ['confirmation', 'reminder', 'move', 'cancellation'];
  const templates = kinds.map((kind) => ({ kind, status, exampleText: 'Hi Maya' }));
  return { connectionId: null, enabledKinds: [], reminderLeadHours: 24, templates, ...fields };
}

function createUnreached(index = 0) {
  return {
    customerId: `customer-${index}`,
    customerName: `Customer ${index}`,
    sessionTitle: 'Barre',
    sessionStart: '2027-01-15T01:30:00Z',
    kind: 'move',
    reason: 'noPhone',
    conversationId: null,
  };
}

function renderNotices(responses) {
  return renderScreen(CustomerNoticesScreen, {
    responses: {
      'GET /connections': createPage([createConnection()]),
      'GET /notice-settings': createSettings(),
      'GET /unreached-customers': createPage([]),
      ...responses,
    },
  });
}

test('shows the review status after reminders are turned on', async () => {
  const { api, user } = await renderNotices();
  api.responses['PUT /notice-settings'] = ({ body }) => {
    api.responses['GET /notice-settings'] = createSettings({ ...body, status: 'pending' });
    return api.responses['GET /notice-settings'];
  };

  await user.press(await screen.findByRole('switch', { name: /Reminders/ }));

  expect(await screen.findByText('In review')).toBeVisible();
  expect(api.listRequests('PUT /notice-settings')[0].body).toMatchObject({ enabledKinds: ['reminder'] });
});

test('reverts the switch when saving fails', async () => {
  const { user } = await renderNotices({ 'PUT /notice-settings': createErrorResponse(503, 'meta_unavailable') });

  await user.press(await screen.findByRole('switch', { name: /Reminders/ }));

  await screen.findByText(/WhatsApp isn't responding/);
  expect(screen.getByRole('switch', { name: /Reminders/ })).not.toBeChecked();
});

test('leads to Channels when WhatsApp is not connected', async () => {
  const { navigations, user } = await renderNotices({ 'GET /connections': createPage([]) });

  await user.press(await screen.findByRole('button', { name: 'Connect a channel' }));

  expect(navigations).toEqual([{ name: 'Connections' }]);
});

test('opens the record of a customer who could not be reached', async () => {
  const { navigations, user } = await renderNotices({ 'GET /unreached-customers': createPage([createUnreached()]) });

  await user.press(await screen.findByText(/Barre, Fri 15 Jan, 9:30\s+Not told of the new time: no phone number/));

  expect(navigations).toEqual([{ name: 'Customer', params: { customerId: 'customer-0' } }]);
});

test('leads to the whole list when more than three customers could not be reached', async () => {
  const items = Array.from({ length: 4 }, (item, index) => createUnreached(index));
  const { navigations, user } = await renderNotices({ 'GET /unreached-customers': createPage(items) });

  await user.press(await screen.findByRole('button', { name: 'See all' }));

  expect(navigations).toEqual([{ name: 'UnreachedCustomers', params: {} }]);
});

test('loads the next page of the unreached customers of a session', async () => {
  const respondWithPage = ({ params }) =>
    params.cursor ? createPage([createUnreached(1)]) : { items: [createUnreached(0)], nextCursor: 'next' };

  await renderScreen(UnreachedCustomersScreen, {
    params: { sessionId: 'session-1' },
    responses: { 'GET /sessions/session-1/unreached-customers': respondWithPage },
  });

  expect(await screen.findByText('Customer 1')).toBeVisible();
});
