import { screen } from '@testing-library/react-native';
import { renderScreen } from '../../testing/renderScreen';
import { CannedResponseEditorScreen } from './CannedResponseEditorScreen';

const RESPONSE = { id: 'reply-1', title: 'Welcome', body: 'Hi {name}' };

const getButton = (name) => screen.getByRole('button', { name });

test('creates a reply that contains the name placeholder', async () => {
  const route = 'POST /canned-responses';
  const { api, user } = await renderScreen(CannedResponseEditorScreen, { responses: { [route]: RESPONSE } });

  await user.paste(screen.getByLabelText('Title'), 'Welcome');
  await user.paste(screen.getByLabelText('Reply'), 'Hi');
  await user.press(getButton("Add customer's name"));
  await user.press(getButton('Save'));

  await screen.findByText('Reply saved');
  expect(api.listRequests(route)[0].body).toEqual({ title: 'Welcome', body: 'Hi {name}' });
});

test('requires a title', async () => {
  const { user } = await renderScreen(CannedResponseEditorScreen);

  await user.press(getButton('Save'));

  expect(await screen.findByText('Enter a title')).toBeOnTheScreen();
});

test('deletes a reply after confirmation', async () => {
  const route = 'DELETE /canned-responses/reply-1';
  const options = { params: { response: RESPONSE }, responses: { [route]: null } };
  const { api, user } = await renderScreen(CannedResponseEditorScreen, options);

  await user.press(getButton('Delete reply'));
  expect(api.listRequests(route)).toEqual([]);
  await user.press(getButton('Delete'));

  expect(await screen.findByText('Reply deleted')).toBeOnTheScreen();
});
