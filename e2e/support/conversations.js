import { readFileSync } from 'node:fs';
import { getButton, getField } from './actions';
import { expect } from './fixtures';
import { connectChannel, receiveMessage } from './meta';

/** Connects a channel and receives its first message. Resolves to `{ channel, conversation, path }`. */
export async function receiveConversation(owner, { platform = 'whatsapp', ...message } = {}) {
  const channel = await connectChannel(owner, platform);
  await receiveMessage(channel, { name: 'Maya Tan', text: 'Hi, any slots Friday?', ...message });
  const listConversations = async () => (await owner.api.get(`/conversations?platform=${platform}`)).items;
  await expect.poll(listConversations).toHaveLength(1);
  const [conversation] = await listConversations();
  return { channel, conversation, path: `/conversations/${conversation.id}` };
}

export async function attachPhotos(page, count) {
  const buffer = readFileSync('assets/icon.png');
  const files = Array.from({ length: count }, (_, index) => ({
    name: `photo-${index}.png`,
    mimeType: 'image/png',
    buffer,
  }));
  await getButton(page, 'Add to message').click();
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), getButton(page, 'Photos and videos').click()]);
  await chooser.setFiles(files);
  await getButton(page, `Remove ${files[Math.min(count, 10) - 1].name}`).waitFor();
}

export async function sendText(page, text) {
  await getField(page, 'Message').fill(text);
  await getButton(page, 'Send').click();
}
