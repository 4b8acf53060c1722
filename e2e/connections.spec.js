import { getButton, getField, getVisibleText } from './support/actions';
import { receiveConversation, sendText } from './support/conversations';
import { STAND_INS_URL } from './support/environment';
import { expect, test } from './support/fixtures';
import { getConversationRow } from './support/inbox';
import {
  connectChannel,
  createMetaAccount,
  injectFault,
  listSentMessages,
  receiveMessage,
  reviewTemplates,
  shareAccounts,
} from './support/meta';
import { bookAndSendNotices } from './support/notices';

const CHANNELS_PATH = '/settings/channels';
const TWO_DAYS_SECONDS = 2 * 24 * 60 * 60;

const getSentTexts = async (channel) => (await listSentMessages(channel)).map((message) => message.text);

test("connects WhatsApp through Meta's login and receives a message", async ({ openApp, owner }) => {
  const account = await createMetaAccount('whatsapp', { isRegistered: false });
  const page = await openApp(owner);
  await getButton(page, 'Connect a channel').click();
  await getButton(page, /^Connect WhatsApp/).click();

  await shareAccounts(page, [account]);

  await expect(page.getByText('Connected', { exact: true })).toBeVisible();
  await receiveMessage(account, { text: 'Hi, any slots Friday?' });
  await getButton(page, 'Back').click();
  await expect(getVisibleText(page, 'Hi, any slots Friday?')).toBeVisible();
});

test('connects the chosen one of two Pages', async ({ openApp, owner }) => {
  const pages = [await createMetaAccount('messenger'), await createMetaAccount('messenger', { name: 'Oak East' })];
  const page = await openApp(owner, CHANNELS_PATH);
  await getButton(page, /^Connect Messenger/).click();
  await shareAccounts(page, pages);

  await page.getByRole('radio', { name: 'Oak East' }).click();
  await getButton(page, 'Connect').click();

  await expect(page.getByText('Messenger connected')).toBeVisible();
  expect((await owner.api.get('/connections')).items).toMatchObject([{ name: 'Oak East' }]);
});

test('connects Instagram with a pasted token, then disconnects it', async ({ openApp, owner }) => {
  const account = await createMetaAccount('instagram');
  const page = await openApp(owner, CHANNELS_PATH);
  await getButton(page, /^Connect Instagram/).click();
  await getButton(page, 'Advanced: use an access token').click();
  await getField(page, 'Instagram account ID').fill(account.externalAccountId);
  await page.getByLabel('Access token', { exact: true }).fill(account.accessToken);
  await getButton(page, 'Connect').click();

  await getButton(page, 'Instagram options for @oakstudio').click();
  await getButton(page, 'Disconnect').click();
  await getButton(page.getByRole('alertdialog'), 'Disconnect').click();

  await expect(page.getByText('Disconnected', { exact: true })).toBeVisible();
});

test('a revoked token asks for Reconnect, after which the failed reply is sent', async ({ openApp, owner }) => {
  const { channel, path } = await receiveConversation(owner);
  const conversationPage = await openApp(owner, path);
  await injectFault(channel, { kind: 'revoked_token' });
  await sendText(conversationPage, 'Until 9');
  const settingsPage = await openApp(owner, CHANNELS_PATH);

  await getButton(settingsPage, 'Reconnect WhatsApp').click();
  await shareAccounts(settingsPage, [channel]);

  await expect(settingsPage.getByText('Connected', { exact: true })).toBeVisible();
  await getButton(conversationPage, /Retry/).click();
  await expect.poll(() => getSentTexts(channel)).toEqual(['Until 9']);
});

test('sends a template when the reply window is closed', async ({ openApp, owner }) => {
  const { channel, path } = await receiveConversation(owner, { secondsAgo: TWO_DAYS_SECONDS });
  const page = await openApp(owner, path);
  await getButton(page, 'Choose a template').click();
  await getButton(page, /^Follow up/).click();
  await getField(page, 'Blank 2').fill('a Friday class');

  await getButton(page, 'Send template').click();

  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(getVisibleText(page, /^Hi Maya, sorry we missed you.*a Friday class/)).toBeVisible();
  await expect.poll(() => getSentTexts(channel)).toEqual([expect.stringContaining('help with a Friday class?')]);
});

test("starts a WhatsApp conversation from a customer's record", async ({ openApp, owner }) => {
  const channel = await connectChannel(owner);
  const customer = await owner.api.post('/customers', { name: 'Hana Sato', phones: ['8555 0117'] });
  const page = await openApp(owner, `/customers/${customer.id}`);
  await getButton(page, 'Message').click();
  await getButton(page, /^Say hello/).click();

  await getButton(page, 'Send template').click();

  await expect(page).toHaveURL(/conversations/);
  await expect.poll(() => listSentMessages(channel)).toMatchObject([{ recipientId: '6585550117', type: 'template' }]);
});

test('approved confirmations reach customers, and staff see who was not reached', async ({ openApp, owner }) => {
  const channel = await owner.api.post('/connections', await createMetaAccount('whatsapp', { isManual: true }));
  const page = await openApp(owner, '/settings/automatic-messages');
  await page.getByRole('switch', { name: /Confirmations/ }).click();
  await expect(page.getByText('In review')).toBeVisible();
  await reviewTemplates(channel);
  await getButton(page, 'Check approval').click();
  await expect(page.getByText('Approved by WhatsApp')).toBeVisible();

  await bookAndSendNotices(owner, [{ name: 'Maya Tan', phones: ['8555 0117'] }, { name: 'Liam Walsh' }]);

  await expect
    .poll(() => getSentTexts(channel))
    .toEqual([expect.stringMatching(/^Hi Maya, your booking .* confirmed/)]);
  await expect(getButton(page, /Liam Walsh.*no phone number/)).toBeVisible();
});

test("the simulator's page plays the customer", async ({ openApp, owner, page: simulatorPage }) => {
  const channel = await connectChannel(owner, 'messenger');
  await simulatorPage.goto(`${STAND_INS_URL}/meta/?account_id=${channel.externalAccountId}`);
  await getField(simulatorPage, 'Name, if new').fill('Maya Tan');
  await getField(simulatorPage, 'Text').fill('Is there parking?');
  await getButton(simulatorPage, 'Send').click();
  const page = await openApp(owner);
  await getConversationRow(page, 'Maya Tan').click();
  await sendText(page, 'Yes, free');
  await expect.poll(() => getSentTexts(channel)).toEqual(['Yes, free']);

  await simulatorPage.reload();
  await getButton(simulatorPage, '👍').click();

  await expect(getVisibleText(page, '👍')).toBeVisible();
});

test('a first message whose response was lost is sent once', async ({ openApp, owner }) => {
  const channel = await connectChannel(owner);
  const customer = await owner.api.post('/customers', { name: 'Hana Sato', phones: ['8555 0117'] });
  const page = await openApp(owner, `/customers/${customer.id}`);
  const dropResponse = (route) => route.fetch().then(() => route.abort());
  await page.route(/template-messages$/, dropResponse, { times: 1 });
  await getButton(page, 'Message').click();
  await getButton(page, /^Say hello/).click();
  await getButton(page, 'Send template').click();
  await getButton(page, 'Try again').waitFor();
  await getButton(page, 'Close').click();
  await page.getByRole('dialog').waitFor({ state: 'detached' });

  await getButton(page, 'New conversation').click();
  await getButton(page, 'Try again').click();

  await page.waitForURL(/conversations/);
  const [conversation] = (await owner.api.get('/conversations')).items;
  expect((await owner.api.get(`/conversations/${conversation.id}/messages`)).items).toHaveLength(1);
  await expect.poll(() => listSentMessages(channel)).toHaveLength(1);
});
