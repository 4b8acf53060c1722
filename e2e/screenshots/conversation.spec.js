import { getButton, getField, getVisibleText, setOffline } from '../support/actions';
import { createColleague } from '../support/api';
import { attachPhotos, receiveConversation, sendText } from '../support/conversations';
import { test } from '../support/fixtures';
import { injectFault } from '../support/meta';
import { captureNarrowScreen, captureScreen, logInToSeed } from './capture';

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
  await getButton(page, 'Send').and(page.locator(':not([aria-disabled])')).waitFor();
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
