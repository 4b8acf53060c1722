import { getButton } from './support/actions';
import { chooseFiles, createPhoto, expectImageLoaded } from './support/files';
import { expect, test } from './support/fixtures';
import { connectChannel, listSentMessages, receiveMessage } from './support/meta';

test("a workspace's own sticker reaches WhatsApp and stays in the thread after its removal", async ({
  owner,
  openApp,
}) => {
  const channel = await connectChannel(owner, 'whatsapp');
  await receiveMessage(channel, { text: 'See you Friday', name: 'Maya Tan' });
  const page = await openApp(owner);
  await getButton(page, /^Maya Tan/).click();

  await getButton(page, 'Stickers').click();
  await chooseFiles(page, 'Add your own', [createPhoto('Logo.png')]);
  await getButton(page, 'Logo sticker').click();
  await getButton(page, 'Send').click();

  await expect.poll(() => listSentMessages(channel)).toMatchObject([{ type: 'sticker' }]);
  await getButton(page, 'Stickers').click();
  await getButton(page, 'Edit').click();
  await getButton(page, 'Remove Logo').click();
  await getButton(page, 'Remove').click();
  await expect(getButton(page, 'Logo sticker')).toBeHidden();
  await page.reload();
  await expectImageLoaded(page.getByTestId('message-list'));
});
