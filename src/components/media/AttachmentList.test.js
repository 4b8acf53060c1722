import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useAudioPlayer } from 'expo-audio';
import { useVideoPlayer } from 'expo-video';
import { createAttachment, createPickedFile } from '../../testing/fakeFiles';
import { renderScreen } from '../../testing/renderScreen';
import { AttachmentList } from './AttachmentList';

const mockPlayer = { play: jest.fn(), pause: jest.fn(), addListener: () => ({ remove: jest.fn() }) };
jest.mock('expo-audio', () => ({
  setAudioModeAsync: jest.fn(),
  useAudioPlayer: jest.fn(() => mockPlayer),
  useAudioPlayerStatus: () => ({ playing: true, currentTime: 3, duration: 18 }),
}));
jest.mock('expo-video', () => ({ VideoView: () => null, useVideoPlayer: jest.fn(() => mockPlayer) }));

const FRESH_URLS = {
  url: 'http://api.test/fresh',
  thumbnailUrl: 'http://api.test/fresh-thumbnail',
  playbackUrl: 'http://api.test/fresh-m4a',
};
const pdf = createAttachment({ kind: 'document', name: 'Letter.pdf', mime: 'application/pdf' });

async function renderList(attachments, { isReachable = true } = {}) {
  const entries = attachments.map((attachment) => [
    `GET /attachments/${attachment.id}`,
    { ...attachment, ...FRESH_URLS },
  ]);
  const responses = isReachable ? Object.fromEntries(entries) : {};
  const result = await renderScreen(() => <AttachmentList attachments={attachments} />, { responses });
  return { ...result, pressButton: async (name) => result.user.press(await screen.findByRole('button', { name })) };
}

const getImageSource = () => screen.getByTestId('attachment-image').props.source[0];
const failImage = () =>
  act(async () => fireEvent(screen.getByTestId('attachment-image'), 'error', { nativeEvent: {} }));

test('refreshes an expired thumbnail URL and keeps its cache key', async () => {
  await renderList([createAttachment()]);

  await failImage();

  expect(getImageSource()).toMatchObject({ uri: FRESH_URLS.thumbnailUrl, cacheKey: 'attachment-1.thumbnailUrl' });
});

test('stops when the refreshed URL fails too', async () => {
  await renderList([createAttachment()]);

  await failImage();
  await failImage();

  expect(screen.getByLabelText('Image unavailable')).toBeOnTheScreen();
});

test('previews a photo that is not uploaded yet', async () => {
  await renderList([createPickedFile()]);

  await waitFor(() => expect(getImageSource().uri).toBe('file:///picked/photo.jpg'));
});

test('opens the pressed photo full screen and moves to the next', async () => {
  const { pressButton } = await renderList(['a', 'b', 'c'].map((id) => createAttachment({ id, name: `${id}.jpg` })));

  await pressButton('View photo b.jpg');
  await pressButton('Next');

  expect(screen.getByText('3 of 3')).toBeOnTheScreen();
});

test('plays a video from a fresh URL', async () => {
  const { pressButton } = await renderList([createAttachment({ kind: 'video', name: 'tour.mp4' })]);

  await pressButton('Play video tour.mp4');

  await waitFor(() => expect(useVideoPlayer).toHaveBeenCalledWith(FRESH_URLS.url));
});

test('plays the M4A copy of an Ogg voice note', async () => {
  const { pressButton } = await renderList([
    createAttachment({ kind: 'audio', playbackUrl: 'expired', durationMs: 18_000 }),
  ]);

  await pressButton('Play voice message');

  await screen.findByText('0:03');
  expect(useAudioPlayer).toHaveBeenLastCalledWith(`cached:${FRESH_URLS.playbackUrl}`, expect.anything());
});

test('stops one voice note when another starts', async () => {
  const { user, pressButton } = await renderList(['a', 'b'].map((id) => createAttachment({ id, kind: 'audio' })));
  await user.press(screen.getAllByRole('button', { name: 'Play voice message' })[0]);

  await pressButton('Play voice message');

  expect(screen.getAllByRole('button', { name: 'Pause voice message' })).toHaveLength(1);
});

test('downloads a document and opens the share sheet', async () => {
  const { pressButton, services } = await renderList([pdf]);

  await pressButton('Open Letter.pdf');

  expect(services.files.shareFile).toHaveBeenCalledWith({
    uri: `cached:${FRESH_URLS.url}`,
    name: 'Letter.pdf',
    mime: 'application/pdf',
  });
});

test('says why a document cannot be downloaded', async () => {
  const { pressButton } = await renderList([pdf], { isReachable: false });

  await pressButton('Open Letter.pdf');

  expect(screen.getByText("Can't reach Foyer. Check your connection and try again.")).toBeOnTheScreen();
});

test.each([
  ['pending', 'Downloading…'],
  ['failed', "Couldn't be downloaded"],
])('describes a %s inbound file', async (status, expectedText) => {
  await renderList([createAttachment({ status, url: null })]);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
