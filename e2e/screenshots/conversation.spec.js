import { getButton, getField, getVisibleText, setOffline } from '../support/actions';
import { createColleague } from '../support/api';
import { attachPhotos, receiveConversation, sendText } from '../support/conversations';
import { expect } from '../support/fixtures';
import { injectFault } from '../support/meta';
import { captureNarrowScreen, captureScreen, logInToSeed, test } from './capture';

const RARE_MESSAGES = [
  { body: 'Is this still on? www.oak.example/trial', details: { referral: { title: 'Free trial class' } } },
  { body: 'So pretty!', kind: 'storyReply', editedAt: '2027-01-01T00:00:00Z' },
  { body: '', kind: 'contactCard', details: { contactCards: [{ name: 'Wei Ling', phones: ['+65 8555 0100'] }] } },
  { body: '', kind: 'unsupported' },
  { body: '', deletedAt: '2027-01-01T00:00:00Z' },
  { body: 'Jo booked Mat Pilates, Thu 12:00', direction: 'internal', kind: 'bookingEvent', details: {} },
  { body: 'مرحبا، أراك يوم الخميس', direction: 'out' },
  { body: 'Bring grip socks!', direction: 'out', status: 'queued', scheduledAt: '2027-01-14T01:00:00Z' },
];

async function openSeededConversation(openApp, name) {
  const member = await logInToSeed();
  const { items } = await member.api.get(`/conversations?q=${name}`);
  const page = await openApp(member, `/conversations/${items[0].id}`);
  await page.getByTestId('message-list').waitFor();
  return page;
}

async function captureSheet(page, name, ...buttonNames) {
  for (const buttonName of buttonNames) {
    await getButton(page, buttonName).click();
  }
  await captureScreen(page, `conversation-${name}`);
  await getButton(page, 'Close').click();
  await page.getByRole('dialog').waitFor({ state: 'detached' });
}

test('conversation and its sheets', async ({ openApp }) => {
  const page = await openSeededConversation(openApp, 'Maya');
  await getButton(page, 'Draft with AI').click();
  await expect(getButton(page, 'Send')).toBeEnabled();
  await captureScreen(page, 'conversation');
  await captureNarrowScreen(page, 'conversation');
  await captureSheet(page, 'assignee', /^Assigned to/);
  await captureSheet(page, 'menu', 'Conversation options');
  await captureSheet(page, 'add', 'Add to message');
  await captureSheet(page, 'saved-replies', 'Add to message', 'Saved reply');
  await captureSheet(page, 'send-later', 'Add to message', 'Send later');
  await getVisibleText(page, 'Looks lovely!').click({ delay: 800 });
  await captureScreen(page, 'conversation-message-actions');
  await getButton(page, 'Reply').click();
  await attachPhotos(page, 2);
  await captureScreen(page, 'conversation-quote-and-files');
  await getButton(page, 'Add to message').click();
  await getButton(page, 'Team note').click();
  await getField(page, 'Team note').fill('Over to you @');
  await captureScreen(page, 'conversation-note');
});

test('deleting a note', async ({ openApp }) => {
  const page = await openSeededConversation(openApp, 'Maya');
  await getVisibleText(page, /^Knee injury/).click({ delay: 800 });
  await captureScreen(page, 'conversation-note-actions');
  await getButton(page, 'Delete').click();
  await captureScreen(page, 'conversation-delete-note');
});

test('template with a link button', async ({ owner, openApp }) => {
  const { channel, path } = await receiveConversation(owner, { secondsAgo: 200_000 });
  const page = await openApp(owner, path);
  await getButton(page, 'Choose a template').click();
  await getButton(page, /^Invoice ready/).waitFor();
  await captureNarrowScreen(page, 'templates');
  await getButton(page, /^Invoice ready/).click();
  await getField(page, 'Link for “Pay now”').fill('A17');
  await captureScreen(page, 'template-link');
  await injectFault(channel, { kind: 'error', operation: 'template', code: 190 });
  await getButton(page, 'Send template').click();
  await getButton(page, 'Reconnect').waitFor();
  await captureScreen(page, 'conversation-disconnected');
});

test('closed reply window', async ({ openApp }) => {
  const page = await openSeededConversation(openApp, 'Priya');
  await captureScreen(page, 'conversation-closed-window');
  await captureNarrowScreen(page, 'conversation-closed-window');
});

test('location and reaction', async ({ openApp }) => {
  await captureScreen(await openSeededConversation(openApp, 'Liam'), 'conversation-location');
});

test('failed and queued messages', async ({ owner, openApp }) => {
  const name = 'Alexandria Wolfeschlegelstein-Tan';
  const { channel, conversation, path } = await receiveConversation(owner, { name });
  const colleague = await createColleague(owner);
  const page = await openApp(owner, path);
  await injectFault(channel, { kind: 'error', code: 131026 });
  await sendText(page, 'Would 12:30 work instead?');
  await getButton(page, 'Retry').waitFor();
  await getButton(page, 'Stickers').click();
  await getButton(page, 'Thank you sticker').click();
  await getButton(page, 'Send').click();
  await colleague.api.post(`/conversations/${conversation.id}/typing`);
  await captureScreen(page, 'conversation-typing');
  await setOffline(page, true);
  await sendText(page, 'See you Thursday');
  await captureScreen(page, 'conversation-offline');
  await captureNarrowScreen(page, 'conversation-offline');
});

test('rare kinds of message', async ({ owner, openApp }) => {
  const { conversation, path } = await receiveConversation(owner, { platform: 'instagram' });
  const [message] = (await owner.api.get(`/conversations/${conversation.id}/messages`)).items;
  const items = RARE_MESSAGES.map((fields, index) => ({ ...message, ...fields, id: `rare-${index}` })).reverse();
  const page = await openApp(owner, '/profile');
  await page.route('**/messages', async (route) => route.fulfill({ response: await route.fetch(), json: { items } }));
  await page.goto(path);
  await getVisibleText(page, 'Bring grip socks!').waitFor();
  await captureScreen(page, 'conversation-rare-kinds');
});
