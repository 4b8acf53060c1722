import { getButton, getField } from '../support/actions';
import { receiveConversation } from '../support/conversations';
import { connectChannel, createMetaAccount, injectFault, reviewTemplates, shareAccounts } from '../support/meta';
import { bookAndSendNotices } from '../support/notices';
import { captureNarrowScreen, captureScreen, test } from './capture';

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
  await getButton(page, /^Instagram options/).click();
  await captureScreen(page, 'connections-menu');
  await getButton(page, 'Disconnect').click();
  await captureScreen(page, 'connections-disconnect');
});

test('channel problems', async ({ openApp, owner }) => {
  const [whatsApp, instagram] = [await connectChannel(owner), await connectChannel(owner, 'instagram')];
  const items = [
    { ...instagram, accessEndsAt: new Date(Date.now() + 10 * 86_400_000).toISOString() },
    { ...whatsApp, status: 'error', errorReason: 'account_disabled' },
  ];
  const routes = [[/\/connections$/, (route) => route.fulfill({ json: { items } })]];
  const page = await openApp(owner, '/settings/channels', { routes });
  await getButton(page, 'Reconnect Instagram').waitFor();
  await captureScreen(page, 'connections-problems');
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

test('first message', async ({ openApp, owner }) => {
  await connectChannel(owner);
  const customer = await owner.api.post('/customers', { name: 'Hana Sato', phones: ['8555 0117', '8555 0118'] });
  const page = await openApp(owner, `/customers/${customer.id}`);
  await getButton(page, 'Message').click();
  await getButton(page, /^Follow up/).waitFor();
  await captureScreen(page, 'first-message');
});

test('automatic messages', async ({ openApp, owner }) => {
  const page = await openApp(owner, '/settings/automatic-messages');
  await getButton(page, 'Connect a channel').waitFor();
  await captureScreen(page, 'notices-no-channel');
  const channel = await owner.api.post('/connections', await createMetaAccount('whatsapp', { isManual: true }));
  await page.getByRole('switch', { name: /Confirmations/ }).click();
  await page.getByText('In review').waitFor();
  await reviewTemplates(channel);
  await page.getByRole('switch', { name: /Reminders/ }).click();
  await page.getByText('Approved by WhatsApp').waitFor();
  await captureScreen(page, 'notices');

  const session = await bookAndSendNotices(owner, [{ name: 'Liam Walsh' }]);
  await page.getByText('Liam Walsh').waitFor();
  await captureScreen(page, 'notices-unreached');
  await captureNarrowScreen(page, 'notices-unreached');
  const sessionPage = await openApp(owner, `/sessions/${session.id}`);
  await sessionPage.getByText('no phone number').waitFor();
  await captureScreen(sessionPage, 'session-unreached');
});
