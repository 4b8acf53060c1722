import { getButton, getField, getVisibleText, setOffline, signIn } from './support/actions';
import { createAccount, createColleague } from './support/api';
import { receiveConversation, sendText } from './support/conversations';
import { expect, test } from './support/fixtures';
import { getConversationRow, startSwipe } from './support/inbox';
import { connectChannel, receiveMessage } from './support/meta';

const DELIVERY_TIMEOUT_MS = 5000;

test('opens a new workspace on the connect-channel empty state', async ({ openApp }) => {
  const page = await openApp(null);
  await signIn(page, await createAccount());

  await getField(page, 'Business name').fill('Oak Studio');
  await getButton(page, 'Create workspace').click();

  await expect(page.getByText('No conversations yet — connect a channel')).toBeVisible();
  await expect(getButton(page, 'Connect a channel')).toBeVisible();
});

test('shows an inbound WhatsApp message within 5 seconds, unread and notified', async ({ owner, openApp }) => {
  const channel = await connectChannel(owner, 'whatsapp');
  const page = await openApp(owner);
  await page.getByText('Waiting for your first message').waitFor();

  await receiveMessage(channel, { name: 'Maya Tan', text: 'Hi, any slots Friday?' });

  await expect(getConversationRow(page, 'Maya Tan')).toHaveAccessibleName(/1 unread, Hi, any slots Friday\?/, {
    timeout: DELIVERY_TIMEOUT_MS,
  });
  await expect(getButton(page, 'Notifications, 1 unread')).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Inbox, 1 unread' })).toBeVisible();
});

test('moves an archived conversation back to open when the customer writes again', async ({ owner, openApp }) => {
  const { channel } = await receiveConversation(owner);
  const page = await openApp(owner);
  await startSwipe(page, getConversationRow(page, 'Maya Tan'));
  await page.mouse.up();
  await expect(page.getByText('Conversation archived')).toBeVisible();
  await expect(getVisibleText(page, 'All caught up')).toBeVisible();

  await receiveMessage(channel, { name: 'Maya Tan', text: 'One more thing' });

  await expect(getConversationRow(page, 'Maya Tan')).toContainText('One more thing');
});

test('shows a colleague the message and the reply without refreshing', async ({ owner, openApp }) => {
  const channel = await connectChannel(owner, 'whatsapp');
  const ownerPage = await openApp(owner);
  const colleaguePage = await openApp(await createColleague(owner));
  await colleaguePage.getByText('Waiting for your first message').waitFor();

  await receiveMessage(channel, { name: 'Maya Tan', text: 'Hi, any slots Friday?' });
  await expect(getConversationRow(colleaguePage, 'Maya Tan')).toContainText('Hi, any slots Friday?');
  await getConversationRow(ownerPage, 'Maya Tan').click();
  await sendText(ownerPage, 'Yes, at 9:30');

  await expect(getConversationRow(colleaguePage, 'Maya Tan')).toContainText('Yes, at 9:30');
});

test('opens a search result at the matching message', async ({ owner, openApp }) => {
  const { channel } = await receiveConversation(owner, { text: 'Is there parking nearby?', secondsAgo: 600 });
  for (let index = 1; index <= 40; index += 1) {
    await receiveMessage(channel, { name: 'Maya Tan', text: `Later message ${index}`, secondsAgo: 300 - index });
  }
  const page = await openApp(owner);
  await expect(getConversationRow(page, 'Maya Tan')).toContainText('Later message 40');

  await getField(page, 'Search name, phone or message').fill('PARK');
  await getButton(page, /^Maya Tan.*parking/).click();

  await expect(page.getByTestId('message-list').getByText('Is there parking nearby?')).toBeInViewport();
});

test('opens a thread offline that was never opened before', async ({ owner, openApp }) => {
  const { conversation } = await receiveConversation(owner);
  const page = await openApp(owner);
  await (await page.waitForResponse(`**/conversations/${conversation.id}/messages*`)).finished();

  await setOffline(page, true);
  await getConversationRow(page, 'Maya Tan').click();

  await expect(page.getByTestId('message-list').getByText('Hi, any slots Friday?')).toBeVisible();
});

test('shows a message that arrived while offline after reconnecting', async ({ owner, openApp }) => {
  const { channel, conversation } = await receiveConversation(owner);
  const page = await openApp(owner);
  await getConversationRow(page, 'Maya Tan').waitFor();
  await setOffline(page, true);
  await receiveMessage(channel, { name: 'Maya Tan', text: 'Or Saturday?' });
  await expect.poll(() => owner.api.get(`/conversations/${conversation.id}`)).toMatchObject({ unreadCount: 2 });

  await setOffline(page, false);

  await expect(getConversationRow(page, 'Maya Tan')).toContainText('Or Saturday?');
});
