import { screen } from '@testing-library/react-native';
import { createConnection } from '../../testing/connections';
import { createErrorResponse, TIMEOUT_FAILURE } from '../../testing/fakeApi';
import { advanceTime, renderScreen } from '../../testing/renderScreen';
import { createPage } from '../../testing/team';
import { createTemplate, fillTemplate, TEMPLATES_ROUTE } from '../../testing/templates';
import { StartConversationSheet } from './StartConversationSheet';
import { TemplateSheet } from './TemplateSheet';

const START_ROUTE = 'POST /customers/customer-1/template-messages';
const template = createTemplate();
const conversation = { id: 'conversation-1', connectionId: 'connection-1', customerName: 'Maya Tan' };
const customer = { id: 'customer-1', name: 'Maya Tan', phones: ['+651', '+652'], displayPhones: ['+65 1', '+65 2'] };

function renderSheet(Sheet, props, responses) {
  return renderScreen(() => <Sheet isVisible onClose={jest.fn()} {...props} />, {
    responses: {
      'GET /connections': createPage([createConnection()]),
      [TEMPLATES_ROUTE]: createPage([template]),
      ...responses,
    },
  });
}

const pressSend = (user) => user.press(screen.getByRole('button', { name: 'Send template' }));

/** Sends a first message that gets `response`, unmounts the app and resolves to the request. */
async function restartAfterSending(response) {
  const { api, user } = await renderSheet(StartConversationSheet, { customer }, { [START_ROUTE]: response });
  await fillTemplate(user, 'Friday');
  await pressSend(user);
  await advanceTime(100);
  screen.unmount();
  return api.listRequests(START_ROUTE)[0];
}

test("previews the typed value after the customer's first name", async () => {
  const { user } = await renderSheet(TemplateSheet, { conversation });

  await fillTemplate(user, 'Friday');

  expect(screen.getByText('Hi Maya, about Friday.')).toBeVisible();
});

test('sends nothing while a value is blank', async () => {
  const { api, user } = await renderSheet(StartConversationSheet, { customer });
  await fillTemplate(user, ' ');

  await pressSend(user);

  expect(await screen.findByText('Fill this in')).toBeVisible();
  expect(api.listRequests(START_ROUTE)).toHaveLength(0);
});

test('repeats a timed-out first message with the same clientMessageId', async () => {
  const { api, user } = await renderSheet(StartConversationSheet, { customer }, { [START_ROUTE]: TIMEOUT_FAILURE });
  await fillTemplate(user, 'Friday');
  await pressSend(user);

  await user.press(await screen.findByRole('button', { name: 'Try again' }));

  const [firstRequest, secondRequest] = api.listRequests(START_ROUTE);
  expect(secondRequest.body).toEqual(firstRequest.body);
});

test('repeats an unconfirmed first message with the same clientMessageId after a restart', async () => {
  const firstRequest = await restartAfterSending(TIMEOUT_FAILURE);
  const { api, user } = await renderSheet(StartConversationSheet, { customer });

  await user.press(await screen.findByRole('button', { name: 'Try again' }));

  expect(api.listRequests(START_ROUTE)[0].body).toEqual(firstRequest.body);
});

test('offers the templates once an unconfirmed first message is discarded', async () => {
  await restartAfterSending(TIMEOUT_FAILURE);
  const { user } = await renderSheet(StartConversationSheet, { customer });

  await user.press(await screen.findByRole('button', { name: 'Write another message' }));

  expect(await screen.findByRole('button', { name: /Follow up/ })).toBeVisible();
});

test.each([
  ['an accepted', { id: 'message-1', conversationId: 'conversation-1' }],
  ['a refused', createErrorResponse(409, 'template_unavailable')],
])('offers the templates again after %s first message', async (_name, response) => {
  await restartAfterSending(response);

  await renderSheet(StartConversationSheet, { customer });

  expect(await screen.findByRole('button', { name: /Follow up/ })).toBeVisible();
});

test('keeps the values of a refused first message', async () => {
  const responses = { [START_ROUTE]: createErrorResponse(422, 'meta_token_rejected') };
  const { user } = await renderSheet(StartConversationSheet, { customer }, responses);
  await fillTemplate(user, 'Friday');

  await pressSend(user);

  await screen.findByText(/needs to be reconnected/);
  expect(screen.getByLabelText('Blank 2')).toHaveDisplayValue('Friday');
});

test('sends the value of a link button', async () => {
  const linkParameters = [{ key: 'button_0', label: 'Pay now', urlPrefix: 'https://oak.example/pay/' }];
  const responses = {
    [TEMPLATES_ROUTE]: createPage([createTemplate({ linkParameters })]),
    [START_ROUTE]: { id: 'message-1' },
  };
  const { api, user } = await renderSheet(StartConversationSheet, { customer }, responses);
  await fillTemplate(user, 'Friday');
  await user.paste(screen.getByLabelText('Link for “Pay now”'), 'A17');

  await pressSend(user);

  expect(api.listRequests(START_ROUTE)[0].body.values).toContainEqual({ key: 'button_0', text: 'A17' });
});

test('says why a template with a media header is unavailable', async () => {
  const items = [createTemplate({ isSupported: false, unsupportedFeature: 'mediaHeader' })];

  await renderSheet(TemplateSheet, { conversation }, { [TEMPLATES_ROUTE]: createPage(items) });

  expect(await screen.findByText(/can't send a template with a photo, video or file/)).toBeVisible();
});

test('loads the next page of templates', async () => {
  const listPage = ({ params }) =>
    params.cursor ? createPage([{ ...template, id: '2', name: 'say_hello' }]) : createPage([template], 'next');
  const { user } = await renderSheet(TemplateSheet, { conversation }, { [TEMPLATES_ROUTE]: listPage });

  await user.press(await screen.findByRole('button', { name: 'Load more' }));

  expect(await screen.findByText('Say hello')).toBeVisible();
});

test('explains a rejected token instead of the list', async () => {
  await renderSheet(
    TemplateSheet,
    { conversation },
    { [TEMPLATES_ROUTE]: createErrorResponse(422, 'meta_token_rejected') },
  );

  expect(await screen.findByRole('alert')).toHaveTextContent(/needs to be reconnected/);
});

test('starts a conversation with the chosen phone and opens it', async () => {
  const responses = { [START_ROUTE]: { id: 'message-1', conversationId: 'conversation-1' } };
  const { api, navigations, user } = await renderSheet(StartConversationSheet, { customer }, responses);
  await user.press(await screen.findByRole('button', { name: '+65 2' }));
  await fillTemplate(user, 'Friday');

  await pressSend(user);

  expect(api.listRequests(START_ROUTE)[0].body).toMatchObject({ phone: '+652', connectionId: 'connection-1' });
  expect(navigations).toEqual([{ name: 'Conversation', params: { conversationId: 'conversation-1' } }]);
});

test('asks for a number when the customer has none', async () => {
  await renderSheet(StartConversationSheet, { customer: { ...customer, phones: [] } });

  expect(await screen.findByRole('button', { name: 'Add a number' })).toBeVisible();
});
