import { screen } from '@testing-library/react-native';
import { createConversation } from '../../testing/conversations';
import { createCustomer } from '../../testing/customers';
import { createErrorResponse } from '../../testing/fakeApi';
import { renderScreen } from '../../testing/renderScreen';
import { CustomerEditorScreen } from './CustomerEditorScreen';

const pressSave = (user) => user.press(screen.getByRole('button', { name: 'Save' }));

test('requires a name', async () => {
  const { user } = await renderScreen(CustomerEditorScreen);

  await pressSave(user);

  expect(await screen.findByText("Enter the customer's name")).toBeVisible();
});

test('sends only the edited fields', async () => {
  const { api, user } = await renderScreen(CustomerEditorScreen, {
    params: { customerId: 'customer-1' },
    responses: { 'GET /customers/customer-1': createCustomer(), 'PATCH /customers/customer-1': createCustomer() },
  });

  await user.type(await screen.findByLabelText('Tags'), 'Member, VIP,');
  await user.press(screen.getByRole('switch'));
  await pressSave(user);

  await screen.findByText('Changes saved');
  expect(api.listRequests('PATCH /customers/customer-1')[0].body).toEqual({
    tags: ['Member', 'VIP'],
    isOptedOut: true,
    version: 1,
  });
});

test("keeps a colleague's notes and the user's own after a conflict", async () => {
  const { api, user } = await renderScreen(CustomerEditorScreen, {
    params: { customerId: 'customer-1' },
    responses: { 'GET /customers/customer-1': createCustomer() },
  });
  await user.paste(await screen.findByLabelText('Notes'), 'Mornings');
  api.responses['GET /customers/customer-1'] = createCustomer({ notes: 'Knee injury', version: 2 });
  api.responses['PATCH /customers/customer-1'] = ({ body }) =>
    body.version === 1 ? createErrorResponse(409, 'version_conflict') : createCustomer();
  await pressSave(user);

  await user.press(await screen.findByRole('button', { name: 'Reload' }));
  await screen.findByText(/^Reloaded/);
  await pressSave(user);

  await screen.findByText('Changes saved');
  const { body } = api.listRequests('PATCH /customers/customer-1')[1];
  expect(body).toEqual({ notes: 'Knee injury\n\nMornings', version: 2 });
});

test('marks a rejected phone and keeps the input', async () => {
  const rejection = createErrorResponse(422, 'validation_failed', { fieldErrors: { 'phones.0': 'invalid' } });
  const { user } = await renderScreen(CustomerEditorScreen, { responses: { 'POST /customers': rejection } });
  await user.type(screen.getByLabelText('Name'), 'Maya');
  await user.press(screen.getByRole('button', { name: 'Add another phone' }));
  await user.type(screen.getByLabelText('Phone 2'), '12');

  await pressSave(user);

  expect(await screen.findByText(/Check this number/)).toBeVisible();
  expect(screen.getByLabelText('Phone 2')).toHaveDisplayValue('12');
});

test("a new customer starts from the sender's details and is linked", async () => {
  const sender = { customerId: null, customerName: 'Maya', contactPhone: null, contactUsername: 'maya.moves' };
  const { api, user } = await renderScreen(CustomerEditorScreen, {
    params: { conversationId: 'conversation-1' },
    responses: {
      'GET /conversations/conversation-1': createConversation({ platform: 'instagram', ...sender }),
      'POST /customers': createCustomer(),
    },
  });
  await screen.findByLabelText('Name');

  await pressSave(user);

  await screen.findByText('Customer added');
  expect(api.listRequests('POST /customers')[0].body).toMatchObject({
    name: 'Maya',
    handles: [{ platform: 'instagram', externalId: 'maya.moves' }],
    conversationId: 'conversation-1',
  });
});

test('asks before discarding edits', async () => {
  const { user } = await renderScreen(CustomerEditorScreen);
  await user.type(screen.getByLabelText('Name'), 'Maya');

  await user.press(screen.getByRole('button', { name: 'Back' }));

  expect(await screen.findByText('Discard changes?')).toBeVisible();
});
