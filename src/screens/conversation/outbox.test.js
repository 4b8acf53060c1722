import { screen } from '@testing-library/react-native';
import { RETRY_DELAY_MS } from '../../outbox/sender';
import { acceptSend, pressButton, renderConversation, SEND_ROUTE, sendText } from '../../testing/conversationScreen';
import { createErrorResponse, NETWORK_FAILURE, TIMEOUT_FAILURE } from '../../testing/fakeApi';
import { createAttachment, createPickedFile } from '../../testing/fakeFiles';
import { emitSocketEvent } from '../../testing/fakeSocket';
import { advanceTime, setOnline } from '../../testing/renderScreen';

const UPLOAD_ROUTE = 'POST /attachments';
const ALL_RETRIES_MS = 4 * RETRY_DELAY_MS;

const listSentBodies = (api) => api.listRequests(SEND_ROUTE).map(({ body }) => body);

/** Answers the uploads in turn: an id for a success, or else the given response. */
function answerUploads(...results) {
  return () => {
    const result = results.shift();
    return typeof result === 'string' ? createAttachment({ id: result }) : result;
  };
}

async function attachPhotos({ services, user }, ...names) {
  services.mediaPicker.pickFromLibrary.mockResolvedValue({ files: names.map((name) => createPickedFile({ name })) });
  await pressButton(user, 'Add to message');
  await pressButton(user, 'Photos and videos');
  await screen.findByRole('button', { name: `Remove ${names.at(-1)}` });
}

async function renderFailedSend() {
  const context = await renderConversation({ responses: { [SEND_ROUTE]: TIMEOUT_FAILURE } });
  await sendText(context.user, 'See you');
  await advanceTime(ALL_RETRIES_MS);
  return context;
}

test('queues a message for as long as the device is offline', async () => {
  const { api, user } = await renderConversation();
  await setOnline(false);

  await sendText(user, 'See you');
  await advanceTime(ALL_RETRIES_MS);

  expect(screen.getByText('Queued')).toBeOnTheScreen();
  expect(listSentBodies(api)).toEqual([]);
});

test('sends queued messages in order after reconnecting', async () => {
  const { api, user } = await renderConversation();
  await setOnline(false);
  await sendText(user, 'First');
  await sendText(user, 'Second');

  await setOnline(true);
  await advanceTime(100);

  expect(listSentBodies(api).map(({ body }) => body)).toEqual(['First', 'Second']);
  expect(screen.queryByText('Queued')).toBeNull();
});

test('sends a queued message and its attachment after a restart', async () => {
  const context = await renderConversation();
  await setOnline(false);
  await attachPhotos(context, 'a.jpg');
  await sendText(context.user, 'Our room');
  await advanceTime(100);
  screen.unmount();

  const { api } = await renderConversation({ responses: { [UPLOAD_ROUTE]: answerUploads('upload-a') } });

  expect(listSentBodies(api)).toMatchObject([{ body: 'Our room', attachmentIds: ['upload-a'] }]);
});

test('opens a cached thread after a restart without a network', async () => {
  const { api } = await renderConversation();
  await advanceTime(2000);
  screen.unmount();
  const responses = Object.fromEntries(Object.keys(api.responses).map((route) => [route, NETWORK_FAILURE]));

  await renderConversation({ responses });

  expect(screen.getByText('Hi, any slots Friday?')).toBeOnTheScreen();
  expect(screen.getByLabelText('Message')).toBeOnTheScreen();
});

test('shows the reason after three failures with one clientMessageId', async () => {
  const { api } = await renderFailedSend();

  const ids = listSentBodies(api).map(({ clientMessageId }) => clientMessageId);
  expect(ids).toEqual([ids[0], ids[0], ids[0]]);
  expect(screen.getByText("Not sent · Foyer didn't respond")).toBeOnTheScreen();
});

test('sends a failed message on Retry', async () => {
  const { api, user } = await renderFailedSend();
  api.responses[SEND_ROUTE] = acceptSend;

  await pressButton(user, 'Retry');

  expect(await screen.findByLabelText('Sent')).toBeOnTheScreen();
});

test('deletes a failed message after confirmation', async () => {
  const { user } = await renderFailedSend();
  await pressButton(user, 'Delete');

  await pressButton(user, 'Delete message');

  expect(screen.queryByText('See you')).toBeNull();
});

test('shows one bubble when the response was lost but the event arrives', async () => {
  const { api } = await renderFailedSend();

  await emitSocketEvent('message:new', { message: acceptSend(api.listRequests(SEND_ROUTE)[0]) });

  await screen.findByLabelText('Sent');
  expect(screen.getAllByText('See you')).toHaveLength(1);
  expect(screen.queryByText(/Not sent/)).toBeNull();
});

test('explains a permanent refusal at once', async () => {
  const responses = { [SEND_ROUTE]: createErrorResponse(409, 'connection_unavailable') };
  const { api, user } = await renderConversation({ responses });

  await sendText(user, 'See you');

  expect(await screen.findByText('Not sent · WhatsApp is disconnected')).toBeOnTheScreen();
  expect(listSentBodies(api)).toHaveLength(1);
});

test('does not upload a file again when a later upload fails', async () => {
  const responses = { [UPLOAD_ROUTE]: answerUploads('upload-a', TIMEOUT_FAILURE, 'upload-b') };
  const context = await renderConversation({ responses });
  await attachPhotos(context, 'a.jpg', 'b.jpg');

  await pressButton(context.user, 'Send');
  await advanceTime(ALL_RETRIES_MS);

  expect(listSentBodies(context.api)).toMatchObject([{ attachmentIds: ['upload-a', 'upload-b'] }]);
});

test('deletes the copy of a file once its message is sent', async () => {
  const context = await renderConversation({ responses: { [UPLOAD_ROUTE]: answerUploads('upload-a') } });
  await attachPhotos(context, 'a.jpg');

  await sendText(context.user, 'Our room');
  await screen.findByLabelText('Sent');

  expect(context.services.files.deleteFile).toHaveBeenCalledWith('outbox:a.jpg');
});

describe('cancelling an upload', () => {
  async function cancelUpload() {
    let finishUpload;
    const upload = new Promise((resolve) => {
      finishUpload = () => resolve(createAttachment());
    });
    const context = await renderConversation({ responses: { [UPLOAD_ROUTE]: () => upload } });
    await attachPhotos(context, 'a.jpg');
    await sendText(context.user, 'Our room');
    await screen.findByText('Uploading 1 of 1 · 0%');
    await pressButton(context.user, 'Cancel');
    finishUpload();
    await advanceTime(ALL_RETRIES_MS);
    return context;
  }

  test('sends nothing', async () => {
    const { api } = await cancelUpload();

    expect(listSentBodies(api)).toEqual([]);
  });

  test('returns the text to the composer', async () => {
    await cancelUpload();

    expect(screen.getByLabelText('Message')).toHaveDisplayValue('Our room');
  });

  test('returns the file to the composer', async () => {
    const { services } = await cancelUpload();

    expect(screen.getByRole('button', { name: 'Remove a.jpg' })).toBeOnTheScreen();
    expect(services.files.deleteFile).not.toHaveBeenCalled();
  });
});
