import { screen } from '@testing-library/react-native';
import { createErrorResponse } from '../../testing/fakeApi';
import { renderScreen } from '../../testing/renderScreen';
import { createPage } from '../../testing/team';
import { CannedResponseEditorScreen } from './CannedResponseEditorScreen';

const RESPONSE = { id: 'reply-1', title: 'Welcome', body: 'Hi {name}', version: 1 };

const getButton = (name) => screen.getByRole('button', { name });

function renderExistingResponse(responses) {
  return renderScreen(CannedResponseEditorScreen, {
    params: { response: RESPONSE },
    responses: { 'GET /canned-responses': createPage([RESPONSE]), ...responses },
  });
}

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

test("shows a colleague's change after a conflict and a reload", async () => {
  const conflict = createErrorResponse(409, 'version_conflict');
  const { api, user } = await renderExistingResponse({ 'PUT /canned-responses/reply-1': conflict });
  await user.paste(screen.getByLabelText('Title'), 'Greeting');
  api.responses['GET /canned-responses'] = createPage([{ ...RESPONSE, body: 'Hello', version: 2 }]);
  await user.press(getButton('Save'));

  await user.press(await screen.findByRole('button', { name: 'Reload' }));

  expect(await screen.findByDisplayValue('Hello')).toBeVisible();
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Greeting');
});

test('deletes a reply after confirmation', async () => {
  const route = 'DELETE /canned-responses/reply-1';
  const { api, user } = await renderExistingResponse({ [route]: null });

  await user.press(getButton('Delete reply'));
  expect(api.listRequests(route)).toEqual([]);
  await user.press(getButton('Delete'));

  expect(await screen.findByText('Reply deleted')).toBeOnTheScreen();
});
