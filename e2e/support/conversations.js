import { getButton, getField } from './actions';
import { chooseFiles, createPhoto } from './files';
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
  const files = Array.from({ length: count }, (_, index) => createPhoto(`photo-${index}.png`));
  await getButton(page, 'Add to message').click();
  await chooseFiles(page, 'Photos and videos', files);
  await getButton(page, `Remove ${files[Math.min(count, 10) - 1].name}`).waitFor();
}

export async function sendText(page, text) {
  await getField(page, 'Message').fill(text);
  await getButton(page, 'Send').click();
}
