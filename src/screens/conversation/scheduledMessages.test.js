import { screen } from '@testing-library/react-native';
import { MAX_FILE_COUNT } from '../../components/media/fileChecks';
import {
  CONVERSATION_PATH,
  createReply,
  pressButton,
  renderConversation,
  SEND_ROUTE,
} from '../../testing/conversationScreen';
import { createAttachment, createPickedFile } from '../../testing/fakeFiles';
import { advanceTime } from '../../testing/renderScreen';

const CANCEL_ROUTE = `POST ${CONVERSATION_PATH}/messages/later/cancel`;
const STICKER_URL = 'http://api.test/stickers/wave.gif';
const photo = createAttachment();

function renderScheduledMessage(fields) {
  const scheduledAt = '2027-01-12T09:00:00Z';
  const scheduled = createReply({ id: 'later', body: 'Reminder', status: 'queued', scheduledAt, ...fields });
  const cancelled = { ...scheduled, deletedAt: '2027-01-12T02:41:00Z', revision: 9 };
  const responses = { [CANCEL_ROUTE]: cancelled, [`GET /attachments/${photo.id}`]: photo };
  return renderConversation({ messages: [scheduled], responses });
}

test('cancelling moves the text from the thread to the composer', async () => {
  const { user } = await renderScheduledMessage();

  await pressButton(user, 'Cancel');

  expect(await screen.findByDisplayValue('Reminder')).toBeOnTheScreen();
  expect(screen.queryByText(/^Sends/)).toBeNull();
});

test('cancelling returns the sticker to the composer', async () => {
  const { api, user } = await renderScheduledMessage({ gifUrl: STICKER_URL });
  await pressButton(user, 'Cancel');
  await screen.findByDisplayValue('Reminder');

  await pressButton(user, 'Send');

  expect(api.listRequests(SEND_ROUTE)).toMatchObject([{ body: { gifUrl: STICKER_URL } }]);
});

test('cancelling returns the files to the composer', async () => {
  const { user } = await renderScheduledMessage({ attachments: [photo] });

  await pressButton(user, 'Cancel');

  expect(await screen.findByRole('button', { name: 'Remove photo.jpg' })).toBeOnTheScreen();
});

test('a stalled download does not prevent the cancellation', async () => {
  const { services, user } = await renderScheduledMessage({ attachments: [photo] });
  services.files.downloadFile.mockReturnValue(new Promise(() => {}));

  await pressButton(user, 'Cancel');
  await advanceTime(10_000);

  expect(await screen.findByText("Cancelled. Its files couldn't be kept, so attach them again.")).toBeOnTheScreen();
});

test('returned files that exceed the limit of one message disable Send', async () => {
  const { services, user } = await renderScheduledMessage({ attachments: [photo] });
  const files = Array.from({ length: MAX_FILE_COUNT }, (_, index) => createPickedFile({ name: `${index}.jpg` }));
  services.mediaPicker.pickFromLibrary.mockResolvedValue({ files });
  await pressButton(user, 'Add to message');
  await pressButton(user, 'Photos and videos');
  await screen.findByRole('button', { name: `Remove ${files.at(-1).name}` });

  await pressButton(user, 'Cancel');

  await screen.findByText('Too many files to send. Remove 1 file.');
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});
