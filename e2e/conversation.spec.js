import { getButton, getField, getVisibleText, setOffline } from './support/actions';
import { createColleague } from './support/api';
import { attachPhotos, receiveConversation, sendText } from './support/conversations';
import { expect, test } from './support/fixtures';
import { listSentMessages, markRead, receiveMessage } from './support/meta';

async function sendPhotosAndSticker(page) {
  await attachPhotos(page, 3);
  await getButton(page, 'Stickers').click();
  await getButton(page, 'Thank you sticker').click();
  await getButton(page, 'Send').click();
}

async function listReplies(owner, conversation) {
  const { items } = await owner.api.get(`/conversations/${conversation.id}/messages`);
  return items.filter(({ direction }) => direction === 'out');
}

async function listSentTexts(channel) {
  return (await listSentMessages(channel)).map(({ text }) => text);
}

function getStatus(page, name) {
  return page.getByTestId('message-list').getByRole('img', { name, exact: true });
}

const PHOTOS_AND_STICKER = [{ attachments: [{}, {}, {}], gifUrl: expect.stringContaining('thank-you') }];

for (const platform of ['whatsapp', 'messenger']) {
  test(`delivers three photos and a sticker as one message on ${platform}`, async ({ owner, openApp }) => {
    const { conversation, path } = await receiveConversation(owner, { platform });
    const page = await openApp(owner, path);

    await sendPhotosAndSticker(page);

    await expect(getStatus(page, 'Delivered')).toBeVisible({ timeout: 30_000 });
    await expect(getButton(page, /^View photo/)).toHaveCount(3);
    expect(await listReplies(owner, conversation)).toMatchObject(PHOTOS_AND_STICKER);
  });
}

test('shows three photos and a sticker as sent and then read on instagram', async ({ owner, openApp }) => {
  const { channel, conversation, path } = await receiveConversation(owner, { platform: 'instagram' });
  const page = await openApp(owner, path);
  await sendPhotosAndSticker(page);
  await expect(getStatus(page, 'Sent')).toBeVisible({ timeout: 30_000 });

  await markRead(channel);

  await expect(getVisibleText(page, /· Read$/)).toBeVisible();
  expect(await listReplies(owner, conversation)).toMatchObject(PHOTOS_AND_STICKER);
});

test('refuses an eleventh attachment', async ({ owner, openApp }) => {
  const page = await openApp(owner, (await receiveConversation(owner)).path);

  await attachPhotos(page, 11);

  await expect(page.getByRole('alert')).toHaveText('You can attach up to 10 files to one message.');
  await expect(getButton(page, /^Remove photo/)).toHaveCount(10);
});

test('fills the composer with an editable AI draft and sends nothing', async ({ owner, openApp }) => {
  await owner.api.put('/ai-voice', { tone: 'Warm and brief' });
  const { conversation, path } = await receiveConversation(owner);
  const page = await openApp(owner, path);

  await getButton(page, 'Draft with AI').click();
  await expect(getField(page, 'Message')).toHaveValue(/save you a place\?$/);
  await getField(page, 'Message').press('ControlOrMeta+End');
  await getField(page, 'Message').pressSequentially(' Jo');

  await expect(getField(page, 'Message')).toHaveValue(/save you a place\? Jo$/);
  expect(await listReplies(owner, conversation)).toEqual([]);
});

test('queues text while offline and sends it after reconnecting', async ({ owner, openApp }) => {
  const { channel, path } = await receiveConversation(owner);
  const page = await openApp(owner, path);
  await getField(page, 'Message').waitFor();
  await setOffline(page, true);
  await sendText(page, 'See you Thursday');
  await expect(getVisibleText(page.getByTestId('message-list'), 'Queued')).toBeVisible();

  await setOffline(page, false);

  await expect(getStatus(page, 'Delivered')).toBeVisible();
  expect(await listSentTexts(channel)).toEqual(['See you Thursday']);
});

test('sends the outbox with its attachment, in order, after a restart', async ({ owner, openApp }) => {
  const { conversation, path } = await receiveConversation(owner);
  const page = await openApp(owner, path);
  await getField(page, 'Message').waitFor();
  await setOffline(page, true);
  await attachPhotos(page, 1);
  await sendText(page, 'First');
  await sendText(page, 'Second');
  await page.waitForFunction(() =>
    Object.entries(localStorage).some(([key, value]) => key.endsWith('outbox') && value.includes('Second')),
  );

  await page.goto('about:blank');
  await page.context().setOffline(false);
  await page.goto('/');

  await expect
    .poll(() => listReplies(owner, conversation))
    .toMatchObject([{ body: 'Second' }, { body: 'First', attachments: [{ kind: 'image' }] }]);
});

/** Receives "Question 0" to "Question 90", which is more than a page. */
async function receiveLongConversation(owner) {
  const { channel, path } = await receiveConversation(owner, { text: 'Question 0', secondsAgo: 100 });
  for (let index = 1; index <= 90; index += 1) {
    await receiveMessage(channel, { name: 'Maya Tan', text: `Question ${index}`, secondsAgo: 100 - index });
  }
  await expect.poll(async () => (await owner.api.get(path)).unreadCount, { timeout: 60_000 }).toBe(91);
  return path;
}

test('opens at the first of more unread messages than a page holds', async ({ owner, openApp }) => {
  const path = await receiveLongConversation(owner);

  const page = await openApp(owner, path);

  await expect(getVisibleText(page, '91 new messages')).toBeInViewport();
});

test('restores the scroll position on another device', async ({ owner, openApp }) => {
  const path = await receiveLongConversation(owner);
  const firstPage = await openApp(owner, path);
  await getVisibleText(firstPage, '91 new messages').waitFor();
  await getButton(firstPage, 'Jump to latest').click();
  await expect(firstPage.getByTestId('message-list').getByText('Question 90')).toBeInViewport();
  await firstPage.mouse.move(195, 400);
  const earlyMessage = firstPage.getByText('Question 15', { exact: true });
  await expect(async () => {
    await firstPage.mouse.wheel(0, -400);
    await expect(earlyMessage).toBeInViewport({ timeout: 500 });
  }).toPass();
  const { items } = await owner.api.get(`${path}/messages?limit=100`);
  const earlyIds = items.slice(-16).map(({ id }) => id);
  const getSavedId = async () => (await owner.api.get(`${path}/read-cursor`)).scrollMessageId;
  await expect.poll(async () => earlyIds.includes(await getSavedId())).toBe(true);

  const secondPage = await openApp(owner, path);

  await expect(secondPage.getByText('Question 15', { exact: true })).toBeInViewport();
  await expect(getButton(secondPage, 'Jump to latest')).toBeVisible();
});

test("removes a deleted note from a colleague's open thread", async ({ owner, openApp }) => {
  const { conversation, path } = await receiveConversation(owner);
  await owner.api.post(`/conversations/${conversation.id}/notes`, { body: 'Owes us for two classes' });
  const colleaguePage = await openApp(await createColleague(owner), path);
  await getVisibleText(colleaguePage, 'Owes us for two classes').waitFor();
  const page = await openApp(owner, path);

  await getVisibleText(page, 'Owes us for two classes').click({ delay: 800 });
  await getButton(page, 'Delete').click();
  await getButton(page, 'Delete note').click();

  await expect(getVisibleText(colleaguePage, 'Owes us for two classes')).toBeHidden();
});

test('sends a template that was queued offline once', async ({ owner, openApp }) => {
  const { channel, path } = await receiveConversation(owner, { secondsAgo: 200_000 });
  const page = await openApp(owner, path);
  await getButton(page, 'Choose a template').click();
  await getButton(page, /^Say hello/).click();
  await setOffline(page, true);
  await getButton(page, 'Send template').dblclick();
  await getVisibleText(page, 'Queued').waitFor();

  await setOffline(page, false);

  await getStatus(page, 'Delivered').waitFor();
  expect(await listSentTexts(channel)).toEqual(['Hello! Is now a good time to chat?']);
});
