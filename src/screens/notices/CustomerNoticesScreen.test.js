import { screen } from '@testing-library/react-native';
import { createConnection } from '../../testing/connections';
import { createErrorResponse } from '../../testing/fakeApi';
import { renderScreen } from '../../testing/renderScreen';
import { createPage } from '../../testing/team';
import { CustomerNoticesScreen } from './CustomerNoticesScreen';

function createSettings({ status = 'notSubmitted', ...fields } = {}) {
  const kinds = ['confirmation', 'reminder', 'move', 'cancellation'];
  const templates = kinds.map((kind) => ({ kind, status, exampleText: 'Hi Maya' }));
  return { connectionId: null, enabledKinds: [], reminderLeadHours: 24, templates, ...fields };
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

  await user.press(await screen.findByRole('button', { name: 'Open Channels' }));

  expect(navigations).toEqual([{ name: 'Connections' }]);
});

test('opens the record of a customer who could not be reached', async () => {
  const item = {
    customerId: 'customer-1',
    customerName: 'Liam Walsh',
    sessionTitle: 'Barre',
    sessionStart: '2027-01-15T01:30:00Z',
    kind: 'move',
    reason: 'noPhone',
    conversationId: null,
  };
  const { navigations, user } = await renderNotices({ 'GET /unreached-customers': createPage([item]) });

  await user.press(await screen.findByText(/Barre, Fri 15 Jan, 9:30\s+Not told of the new time: no phone number/));

  expect(navigations).toEqual([{ name: 'Customer', params: { customerId: 'customer-1' } }]);
});
