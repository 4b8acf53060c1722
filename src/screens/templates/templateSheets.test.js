import { screen } from '@testing-library/react-native';
import { createConnection } from '../../testing/connections';
import { createErrorResponse, TIMEOUT_FAILURE } from '../../testing/fakeApi';
import { renderScreen } from '../../testing/renderScreen';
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
  await screen.findByText('That took too long. Try again.');

  await pressSend(user);

  const [firstRequest, secondRequest] = api.listRequests(START_ROUTE);
  expect(secondRequest.body).toEqual(firstRequest.body);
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
