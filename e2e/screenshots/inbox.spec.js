import { getButton, getField, setOffline } from '../support/actions';
import { getConversationRow, startSwipe } from '../support/inbox';
import { connectChannel } from '../support/meta';
import { captureNarrowScreen, captureScreen, logInToSeed, test } from './capture';

test('inbox', async ({ openApp }) => {
  const page = await openApp(await logInToSeed());
  await getConversationRow(page, 'Maya Tan').waitFor();
  await captureScreen(page, 'inbox');
  await captureNarrowScreen(page, 'inbox');
  await getButton(page, 'Filters').click();
  await captureScreen(page, 'inbox-filters');
  await getButton(page, 'Close').click();
  await page.getByRole('dialog').waitFor({ state: 'detached' });
  await getConversationRow(page, 'Sofia Reyes').click({ delay: 800 });
  await captureScreen(page, 'inbox-menu');
  await getButton(page, 'Close').click();
  await page.getByRole('dialog').waitFor({ state: 'detached' });
  await setOffline(page, true);
  await captureScreen(page, 'inbox-offline');
  await setOffline(page, false);
  await page.getByText(/^You're offline/).waitFor({ state: 'hidden' });
  await startSwipe(page, getConversationRow(page, 'Liam Walsh'));
  await captureScreen(page, 'inbox-swipe');
});

test('inbox search', async ({ openApp }) => {
  const page = await openApp(await logInToSeed());
  await getField(page, 'Search name, phone or message').fill('class');
  await getConversationRow(page, 'Marcus Lee').waitFor();
  await captureScreen(page, 'inbox-search');
  await getField(page, 'Search name, phone or message').fill('trampoline');
  await page.getByText('No results').waitFor();
  await captureScreen(page, 'inbox-no-results');
});

test('empty inbox', async ({ openApp, owner }) => {
  const page = await openApp(owner);
  await getButton(page, 'Connect a channel').waitFor();
  await captureScreen(page, 'inbox-empty');
  await connectChannel(owner);
  await page.getByText('Waiting for your first message').waitFor();
  await captureScreen(page, 'inbox-connected');
});

test('AI voice', async ({ openApp }) => {
  const page = await openApp(await logInToSeed(), '/settings/ai-voice');
  await getField(page, 'Tone').waitFor();
  await captureScreen(page, 'ai-voice');
});

test('saved replies', async ({ openApp }) => {
  const page = await openApp(await logInToSeed(), '/settings/saved-replies');
  await getButton(page, /^Directions/).waitFor();
  await captureScreen(page, 'saved-replies');
  await getButton(page, /^Directions/).click();
  await captureScreen(page, 'saved-reply-editor');
});
