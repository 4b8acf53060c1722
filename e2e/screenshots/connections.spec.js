import { getButton, getField } from '../support/actions';
import { receiveConversation } from '../support/conversations';
import { test } from '../support/fixtures';
import { connectChannel, createMetaAccount, injectFault, reviewTemplates, shareAccounts } from '../support/meta';
import { captureNarrowScreen, captureScreen } from './capture';

test('channels', async ({ openApp, owner }) => {
  const page = await openApp(owner, '/settings/channels');
  await getButton(page, /^Connect WhatsApp/).waitFor();
  await captureScreen(page, 'connections-empty');
  const whatsApp = await connectChannel(owner);
  await connectChannel(owner, 'instagram');
  const name = 'Oak Studio Pilates, Yoga and Physiotherapy at Tiong Bahru';
  const messenger = await owner.api.post('/connections', await createMetaAccount('messenger', { name }));
  await owner.api.delete(`/connections/${messenger.id}`);
  await injectFault(whatsApp, { kind: 'revoked_token' });
  // The request fails, which is how the server learns of the revocation.
  await Promise.allSettled([owner.api.get(`/connections/${whatsApp.id}/templates`)]);
  await getButton(page, 'Reconnect WhatsApp').waitFor();
  await captureScreen(page, 'connections');
  await captureNarrowScreen(page, 'connections');
});

test('connect a channel', async ({ openApp, owner }) => {
  const page = await openApp(owner, '/settings/channels');
  await getButton(page, /^Connect WhatsApp/).click();
  await captureScreen(page, 'connect-channel');
  const eastFields = { name: 'Oak East', phone: '+65 6555 0101' };
  await shareAccounts(page, [await createMetaAccount('whatsapp'), await createMetaAccount('whatsapp', eastFields)]);
  await page.getByText('Choose an account').waitFor();
  await captureScreen(page, 'connect-channel-accounts');
  await getButton(page, 'Advanced: use an access token').click();
  await captureScreen(page, 'connect-channel-token');
});

test('templates', async ({ openApp, owner }) => {
  const { path } = await receiveConversation(owner, { secondsAgo: 200_000 });
  const page = await openApp(owner, path);
  await getButton(page, 'Choose a template').click();
  await getButton(page, /^Spot available/).waitFor();
  await captureScreen(page, 'templates');
  await getButton(page, /^Spot available/).click();
  await getField(page, 'Day').fill('Friday');
  await captureScreen(page, 'template-form');
  await captureNarrowScreen(page, 'template-form');
});

test('automatic messages', async ({ openApp, owner }) => {
  const page = await openApp(owner, '/settings/automatic-messages');
  await getButton(page, 'Open Channels').waitFor();
  await captureScreen(page, 'notices-no-channel');
  const channel = await owner.api.post('/connections', await createMetaAccount('whatsapp', { isManual: true }));
  await page.getByRole('switch', { name: /Confirmations/ }).click();
  await page.getByText('In review').waitFor();
  await reviewTemplates(channel);
  await page.getByRole('switch', { name: /Reminders/ }).click();
  await page.getByText('Approved by WhatsApp').waitFor();
  await captureScreen(page, 'notices');

  const service = await owner.api.post('/services', { name: 'Reformer', durationMin: 60, colour: '#17CBE8' });
  const customer = await owner.api.post('/customers', { name: 'Liam Walsh' });
  const [start, end] = [72, 73].map((hours) => new Date(Date.now() + hours * 3_600_000).toISOString());
  const fields = { title: 'Reformer Basics', serviceIds: [service.id], start, end, capacity: 5 };
  const session = await owner.api.post('/sessions', { ...fields, bookings: [{ customerId: customer.id }] });
  await page.getByText('Liam Walsh').waitFor({ timeout: 200_000 });
  await captureScreen(page, 'notices-unreached');
  await captureNarrowScreen(page, 'notices-unreached');
  const sessionPage = await openApp(owner, `/sessions/${session.id}`);
  await sessionPage.getByText('no phone number').waitFor();
  await captureScreen(sessionPage, 'session-unreached');
});
