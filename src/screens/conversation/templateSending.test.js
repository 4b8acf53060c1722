import { act, fireEvent, screen } from '@testing-library/react-native';
import { RETRY_DELAY_MS } from '../../outbox/sender';
import { acceptSend, CONVERSATION_PATH, pressButton, renderConversation } from '../../testing/conversationScreen';
import { createErrorResponse, TIMEOUT_FAILURE } from '../../testing/fakeApi';
import { advanceTime, setOnline } from '../../testing/renderScreen';
import { createPage } from '../../testing/team';
import { createTemplate, fillTemplate, TEMPLATES_ROUTE } from '../../testing/templates';

const SEND_TEMPLATE_ROUTE = `POST ${CONVERSATION_PATH}/template-messages`;
const RENDERED_TEXT = 'Hi Maya, about Friday.';

const acceptTemplate = (request) => acceptSend(request, { kind: 'template', body: RENDERED_TEXT });
const listSentBodies = (api) => api.listRequests(SEND_TEMPLATE_ROUTE).map(({ body }) => body);

function renderWithTemplate(sendResponse = acceptTemplate) {
  const responses = { [TEMPLATES_ROUTE]: createPage([createTemplate()]), [SEND_TEMPLATE_ROUTE]: sendResponse };
  return renderConversation({ responses });
}

async function composeTemplate(user) {
  await pressButton(user, 'Add to message');
  await pressButton(user, 'Template');
  await fillTemplate(user, 'Friday');
}

test('shows a template as queued while offline', async () => {
  const { user } = await renderWithTemplate();
  await composeTemplate(user);
  await setOnline(false);

  await pressButton(user, 'Send template');

  expect(await screen.findByText('Queued')).toBeOnTheScreen();
  expect(screen.getByText(RENDERED_TEXT)).toBeOnTheScreen();
});

test('sends a queued template after a restart', async () => {
  const { user } = await renderWithTemplate();
  await composeTemplate(user);
  await setOnline(false);
  await pressButton(user, 'Send template');
  await advanceTime(100);
  screen.unmount();

  const { api } = await renderWithTemplate();

  expect(listSentBodies(api)).toMatchObject([{ name: 'follow_up', values: [{ text: 'Maya' }, { text: 'Friday' }] }]);
});

test('repeats a timed-out template with the same clientMessageId', async () => {
  const { api, user } = await renderWithTemplate(TIMEOUT_FAILURE);
  await composeTemplate(user);

  await pressButton(user, 'Send template');
  await advanceTime(RETRY_DELAY_MS + 100);

  const [firstBody, secondBody] = listSentBodies(api);
  expect(secondBody).toEqual(firstBody);
});

test('queues one template for a double tap', async () => {
  const { user } = await renderWithTemplate();
  await composeTemplate(user);
  await setOnline(false);
  const button = screen.getByRole('button', { name: 'Send template' });

  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });

  expect(await screen.findAllByText('Queued')).toHaveLength(1);
});

test('keeps the composer text when a template is sent', async () => {
  const { user } = await renderWithTemplate();
  await user.paste(screen.getByLabelText('Message'), 'One more thing');
  await composeTemplate(user);

  await pressButton(user, 'Send template');

  await screen.findByLabelText('Sent');
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('One more thing');
});

test('keeps an overlong template in its form', async () => {
  const { api, user } = await renderWithTemplate();
  api.responses[TEMPLATES_ROUTE] = createPage([createTemplate({ body: `Hi {{1}}, ${'x'.repeat(1010)}{{2}}` })]);
  await composeTemplate(user);

  await pressButton(user, 'Send template');

  expect(await screen.findByText('Too long for WhatsApp. Remove 1 character')).toBeOnTheScreen();
  expect(listSentBodies(api)).toEqual([]);
});

test('explains a refused template under its bubble', async () => {
  const { user } = await renderWithTemplate(createErrorResponse(409, 'template_unavailable'));
  await composeTemplate(user);

  await pressButton(user, 'Send template');

  expect(await screen.findByText('Not sent · WhatsApp no longer allows this template')).toBeOnTheScreen();
});
