import { screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { Linking } from 'react-native';
import { CONVERSATION_PATH, createReply, pressButton, renderConversation } from '../../testing/conversationScreen';
import { createMessage } from '../../testing/conversations';
import { createErrorResponse } from '../../testing/fakeApi';
import { createAttachment } from '../../testing/fakeFiles';
import { emitSocketEvent } from '../../testing/fakeSocket';
import { members } from '../../testing/team';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

const RETRY_ROUTE = `POST ${CONVERSATION_PATH}/messages/failed/retry`;
const failedReply = createReply({ id: 'failed', status: 'failed', failureCode: 'platform_unavailable' });

const renderMessage = (message, options) => renderConversation({ messages: [message], ...options });

beforeEach(() => Linking.openURL.mockClear());

test.each([
  ['location', { kind: 'location', details: { location: { latitude: 1.3, longitude: 103.8, name: 'Cafe' } } }, 'Cafe'],
  ['contact card', { details: { contactCards: [{ name: 'Wei Ling', phones: ['+65 8555 0100'] }] } }, '+65 8555 0100'],
  ['story reply', { kind: 'storyReply' }, 'Replied to your story'],
  ['story mention', { kind: 'storyMention' }, 'Mentioned you in a story'],
  ['ad referral', { details: { referral: { title: 'Free trial class' } } }, 'Free trial class'],
  ['shared post', { details: { link: { url: 'https://oak.example/reel' } } }, 'https://oak.example/reel'],
  ['reaction', { reaction: '👍' }, '👍'],
  ['edit', { editedAt: '2027-01-12T02:40:00Z' }, /^Edited/],
  ['unsend', { deletedAt: '2027-01-12T02:40:00Z' }, 'This message was unsent'],
  ['unsupported kind', { kind: 'unsupported' }, /can't be shown here/],
  ['document', { attachments: [createAttachment({ kind: 'document', name: 'Letter.pdf' })] }, 'Letter.pdf'],
  ['note', { direction: 'internal', kind: 'internalNote', senderMemberId: members.admin.id }, 'Team note · Ari'],
])('shows a %s', async (name, fields, expectedText) => {
  await renderMessage(createMessage(fields));

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test.each([
  ['a template', { kind: 'template' }, /^Jo · Template/],
  ["a reply from the platform's app", { senderMemberId: null }, /^WhatsApp app/],
  ['an automatic notice', { senderMemberId: null, clientMessageId: 'notice' }, /^Automatic/],
  ['a read reply', { status: 'read' }, /Read$/],
  ['an unconfirmed reply', { status: 'failed', failureCode: 'unconfirmed' }, /may have been delivered/],
])('captions %s', async (name, fields, expectedText) => {
  await renderMessage(createReply(fields));

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('updates the status of a reply from an event', async () => {
  const reply = createReply();
  await renderMessage(reply);

  await emitSocketEvent('message:status', { message: { ...reply, status: 'delivered', revision: 9 } });

  expect(await screen.findByLabelText('Delivered')).toBeOnTheScreen();
});

test('opens a link in a message', async () => {
  const { user } = await renderMessage(createMessage({ body: 'See www.oak.example.' }));

  await user.press(screen.getByRole('link', { name: 'www.oak.example' }));

  expect(Linking.openURL).toHaveBeenCalledWith('https://www.oak.example');
});

test('does not link a shared URL that is not a web address', async () => {
  await renderMessage(createMessage({ details: { link: { title: 'Prize', url: 'tel:1900' } } }));

  expect(screen.queryByRole('link')).toBeNull();
});

test('copies the text of a message', async () => {
  const { user } = await renderMessage(createMessage({ body: 'Unit 04-12' }));
  await user.longPress(screen.getByText('Unit 04-12'));

  await pressButton(user, 'Copy text');

  expect(setStringAsync).toHaveBeenCalledWith('Unit 04-12');
});

test('opens the session of a booking event', async () => {
  const fields = { direction: 'internal', kind: 'bookingEvent', body: 'Jo booked Mat', details: { sessionId: 's1' } };
  const { user, navigations } = await renderMessage(createMessage(fields));

  await pressButton(user, 'Jo booked Mat');

  expect(navigations).toEqual([{ name: 'Session', params: { sessionId: 's1' } }]);
});

test('retries a reply that the platform did not accept', async () => {
  const responses = { [RETRY_ROUTE]: { ...failedReply, status: 'queued', failureCode: null, revision: 9 } };
  const { user } = await renderMessage(failedReply, { responses });

  await pressButton(user, 'Retry');

  expect(await screen.findByLabelText('Sending')).toBeOnTheScreen();
});

test('explains a refused retry', async () => {
  const responses = { [RETRY_ROUTE]: createErrorResponse(409, 'reply_window_closed') };
  const { user } = await renderMessage(failedReply, { responses });

  await pressButton(user, 'Retry');

  expect(await screen.findByText('The time to reply is over')).toBeOnTheScreen();
});
