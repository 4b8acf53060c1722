import { screen } from '@testing-library/react-native';
import { createConnection } from '../../testing/connections';
import { renderScreen } from '../../testing/renderScreen';
import { createPage } from '../../testing/team';
import { ConnectionsScreen } from './ConnectionsScreen';

function renderConnections(connection) {
  const responses = { 'GET /connections': createPage([connection]), 'DELETE /connections/connection-1': null };
  return renderScreen(ConnectionsScreen, { responses });
}

test('offers to reconnect the account whose token was rejected', async () => {
  const { navigations, user } = await renderConnections(createConnection({ status: 'error' }));

  await user.press(await screen.findByRole('button', { name: 'Reconnect WhatsApp' }));

  const params = { platform: 'whatsapp', externalAccountId: '101', businessAccountId: '401' };
  expect(navigations).toEqual([{ name: 'ConnectChannel', params }]);
});

test('explains a disabled account without offering to reconnect it', async () => {
  await renderConnections(createConnection({ status: 'error', errorReason: 'account_disabled' }));

  expect(await screen.findByRole('alert')).toHaveTextContent(/Meta has disabled this account/);
  expect(screen.queryByRole('button', { name: 'Reconnect WhatsApp' })).toBeNull();
});

test("offers to reconnect before the access ends, with the date in the workspace's zone", async () => {
  await renderConnections(createConnection({ accessEndsAt: '2027-01-20T20:00:00Z' }));

  expect(await screen.findByText(/access ends on 21 January/)).toBeVisible();
  expect(screen.getByRole('button', { name: 'Reconnect WhatsApp' })).toBeVisible();
});

test('disconnects only after confirmation', async () => {
  const { api, user } = await renderConnections(createConnection());
  await user.press(await screen.findByRole('button', { name: /WhatsApp options/ }));
  await user.press(screen.getByRole('button', { name: 'Disconnect' }));
  expect(api.listRequests('DELETE /connections/connection-1')).toHaveLength(0);

  await user.press(await screen.findByRole('button', { name: 'Disconnect' }));

  expect(await screen.findByText('WhatsApp disconnected')).toBeVisible();
});
