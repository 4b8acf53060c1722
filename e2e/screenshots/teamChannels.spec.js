import { getButton, getField, setOffline } from '../support/actions';
import { chooseFiles, createPhoto, PDF_FILE } from '../support/files';
import { captureNarrowScreen, captureScreen, logInToSeed, test } from './capture';

test('team channels', async ({ openApp }) => {
  const page = await openApp(await logInToSeed(), '/channels');
  await getButton(page, /^front-desk/).waitFor();
  await captureScreen(page, 'channels');
  await captureNarrowScreen(page, 'channels');

  await getButton(page, 'New channel').click();
  await getField(page, 'Channel name').fill('General');
  await getButton(page, 'Create channel').click();
  await captureScreen(page, 'channels-new');
  await getButton(page, 'Close').click();

  await getButton(page, /^front-desk/).click();
  await captureScreen(page, 'channel');
  await captureNarrowScreen(page, 'channel');
  await getField(page, 'Message').pressSequentially('Yes. @');
  await captureScreen(page, 'channel-mention');
  await getButton(page, 'Channel options').click();
  await captureScreen(page, 'channel-menu');
  await getButton(page, 'Rename').click();
  await captureScreen(page, 'channel-rename');
  await getButton(page, 'Close').click();
  await getButton(page, 'Back').click();

  await getButton(page, 'Archived').click();
  await getButton(page, /^open-day/).click();
  await captureScreen(page, 'channel-archived');
});

test('empty channel', async ({ owner, openApp }) => {
  const page = await openApp(owner, '/channels');
  await getButton(page, /^general/).click();
  await captureScreen(page, 'channel-empty');
});

test('attachments', async ({ openApp }) => {
  const page = await openApp(await logInToSeed('staff'), '/channels');
  await getButton(page, /^instructors/).click();
  await getButton(page, 'Play voice message').click();
  await getButton(page, 'Pause voice message').waitFor();
  await captureNarrowScreen(page, 'media-voice');
  await getButton(page, 'Back').click();

  await getButton(page, /^general/).click();
  await getButton(page, /^View photo/)
    .nth(1)
    .click();
  await captureScreen(page, 'media-viewer');
  await getButton(page, 'Close viewer').click();

  await getButton(page, 'Add to message').click();
  await captureScreen(page, 'media-attach');
  const oversizedFile = { name: 'Studio tour.mp4', mimeType: 'video/mp4', buffer: Buffer.alloc(26 * 1024 * 1024) };
  await chooseFiles(page, 'Files', [createPhoto('a.png'), createPhoto('b.png'), PDF_FILE, oversizedFile]);
  await captureScreen(page, 'media-refused');
  await getButton(page, 'Close').click();
  await captureScreen(page, 'media-tray');

  await setOffline(page, true);
  await getButton(page, 'Send').click();
  await captureScreen(page, 'media-queued');
});

test('stickers', async ({ openApp }) => {
  const page = await openApp(await logInToSeed());
  await getButton(page, /^Maya Tan/)
    .first()
    .click();
  await getButton(page, 'Stickers').click();
  await getButton(page, 'Thank you sticker').waitFor();
  await captureScreen(page, 'stickers');
  await chooseFiles(page, 'Add your own', [createPhoto('Logo.png')]);
  await getButton(page, 'Edit').click();
  await captureNarrowScreen(page, 'stickers-edit');
});
