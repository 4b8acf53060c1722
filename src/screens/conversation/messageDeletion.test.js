import { screen } from '@testing-library/react-native';
import { CONVERSATION_PATH, createReply, pressButton, renderConversation } from '../../testing/conversationScreen';
import { createMessage } from '../../testing/conversations';
import { createErrorResponse } from '../../testing/fakeApi';
import { emitSocketEvent } from '../../testing/fakeSocket';
import { advanceTime } from '../../testing/renderScreen';

const DELETE_ROUTE = `DELETE ${CONVERSATION_PATH}/messages/message-2`;
const BODY = 'Owes us for two classes';
const note = createReply({ id: 'message-2', sequence: 2, body: BODY, direction: 'internal', kind: 'internalNote' });
const failedReply = {
  ...note,
  direction: 'out',
  kind: 'standard',
  status: 'failed',
  failureCode: 'rate_limited',
  isUndelivered: true,
};

const markDeleted = (message) => ({ ...message, body: '', deletedAt: message.createdAt, revision: 2 });

function renderWithMessage(message, { deleteResponse = markDeleted(message), ...options } = {}) {
  const responses = { [DELETE_ROUTE]: deleteResponse };
  return renderConversation({ messages: [createMessage(), message], responses, ...options });
}

test('deletes a note after confirmation', async () => {
  const { user } = await renderWithMessage(note);
  await user.longPress(screen.getByText(BODY));
  await pressButton(user, 'Delete');

  await pressButton(user, 'Delete note');
  await advanceTime(100);

  expect(screen.queryByText(BODY)).toBeNull();
});

test('deletes a failed reply after confirmation', async () => {
  const { user } = await renderWithMessage(failedReply);
  await pressButton(user, 'Delete');

  await pressButton(user, 'Delete message');
  await advanceTime(100);

  expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
});

test('leaves no placeholder for a note that another device deleted', async () => {
  await renderWithMessage(note);

  await emitSocketEvent('message:status', { message: markDeleted(note) });
  await advanceTime(100);

  expect(screen.queryByText(/Owes us|unsent/)).toBeNull();
});

test("offers staff no deletion of a colleague's message", async () => {
  await renderWithMessage(failedReply, { role: 'staff' });

  expect(screen.queryByRole('button', { name: 'Delete' })).toBeNull();
});

test('offers no deletion of a partly delivered reply', async () => {
  await renderWithMessage({ ...failedReply, isUndelivered: false });

  expect(screen.queryByRole('button', { name: 'Delete' })).toBeNull();
});

test('explains a deletion that the server refuses', async () => {
  const deleteResponse = createErrorResponse(409, 'message_not_deletable');
  const { user } = await renderWithMessage(failedReply, { deleteResponse });
  await pressButton(user, 'Delete');

  await pressButton(user, 'Delete message');

  expect(await screen.findByText(/may have some of this message/)).toBeOnTheScreen();
});
