import { screen } from '@testing-library/react-native';
import { createErrorResponse, NETWORK_FAILURE } from '../../testing/fakeApi';
import { renderScreen } from '../../testing/renderScreen';
import { createPage } from '../../testing/team';
import { hues } from '../../theme/tokens';
import { ServiceEditorScreen } from './ServiceEditorScreen';

const service = { id: 'service-1', name: 'Reformer', durationMin: 45, colour: hues.cyan, isPublic: false, version: 1 };
const UPDATE_ROUTE = `PATCH /services/${service.id}`;

async function renderEditor({ serviceId, createResponse = service } = {}) {
  const responses = {
    'GET /services': createPage([service]),
    'POST /services': createResponse,
    [UPDATE_ROUTE]: service,
  };
  const result = await renderScreen(ServiceEditorScreen, { params: { serviceId }, responses });
  await screen.findByLabelText('Name');
  return result;
}

async function saveNewService(user) {
  await user.paste(screen.getByLabelText('Name'), 'Barre');
  await user.press(screen.getByRole('radio', { name: /Private/ }));
  await user.press(screen.getByRole('button', { name: 'Save service' }));
}

test('creates a service in an unused color', async () => {
  const { api, user } = await renderEditor();

  await saveNewService(user);

  await screen.findByText('Service saved');
  expect(api.listRequests('POST /services')[0].body).toEqual({
    name: 'Barre',
    durationMin: 60,
    colour: hues.violet,
    isPublic: false,
  });
});

test('requires a choice between public and private for a new service', async () => {
  const { user } = await renderEditor();
  await user.paste(screen.getByLabelText('Name'), 'Barre');

  await user.press(screen.getByRole('button', { name: 'Save service' }));

  expect(await screen.findByText('Choose Public or Private')).toBeVisible();
});

test('saves a changed color and visibility', async () => {
  const { api, user } = await renderEditor({ serviceId: service.id });
  await user.press(screen.getByRole('radio', { name: 'pink' }));
  await user.press(screen.getByRole('radio', { name: /Public/ }));

  await user.press(screen.getByRole('button', { name: 'Save service' }));

  await screen.findByText('Service saved');
  expect(api.listRequests(UPDATE_ROUTE)[0].body).toMatchObject({ durationMin: 45, colour: hues.pink, isPublic: true });
});

test.each(['4', '721', '1.5'])('rejects the duration %s', async (duration) => {
  const { user } = await renderEditor();
  await user.paste(screen.getByLabelText('Duration in minutes'), duration);

  await saveNewService(user);

  expect(await screen.findByText('Enter a whole number of minutes from 5 to 720')).toBeVisible();
});

test.each([
  [createErrorResponse(409, 'service_name_taken'), /already has this name/],
  [NETWORK_FAILURE, /Can't reach Foyer/],
])('keeps the input and gives the reason when saving fails (%#)', async (createResponse, expectedMessage) => {
  const { user } = await renderEditor({ createResponse });

  await saveNewService(user);

  expect(await screen.findByText(expectedMessage)).toBeVisible();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Barre');
});

test("keeps a colleague's change and the user's own after a conflict", async () => {
  const { api, user } = await renderEditor({ serviceId: service.id });
  await user.paste(screen.getByLabelText('Duration in minutes'), '50');
  api.responses['GET /services'] = createPage([{ ...service, name: 'Tower', version: 2 }]);
  api.responses[UPDATE_ROUTE] = ({ body }) =>
    body.version === 2 ? body : createErrorResponse(409, 'version_conflict');
  await user.press(screen.getByRole('button', { name: 'Save service' }));

  await user.press(await screen.findByRole('button', { name: 'Reload' }));
  await screen.findByDisplayValue('Tower');
  await user.press(screen.getByRole('button', { name: 'Save service' }));

  await screen.findByText('Service saved');
  expect(api.listRequests(UPDATE_ROUTE)[1].body).toMatchObject({ name: 'Tower', durationMin: 50 });
});

test('retires a service after confirmation', async () => {
  const { api, user } = await renderEditor({ serviceId: service.id });
  await user.press(screen.getByRole('button', { name: 'Retire service' }));

  await user.press(screen.getByRole('button', { name: 'Retire' }));

  await screen.findByText('Service retired');
  expect(api.listRequests(UPDATE_ROUTE)[0].body).toEqual({ isRetired: true });
});

test('asks before discarding changes', async () => {
  const { user } = await renderEditor();
  await user.paste(screen.getByLabelText('Name'), 'Barre');

  await user.press(screen.getByRole('button', { name: 'Back' }));

  expect(await screen.findByText('Discard changes?')).toBeVisible();
});
