import { screen } from '@testing-library/react-native';
import { createErrorResponse } from '../../testing/fakeApi';
import { renderScreen } from '../../testing/renderScreen';
import { createPage } from '../../testing/team';
import { FormEditorScreen } from './FormEditorScreen';

const fieldDefaults = { required: false, options: [], allowGuests: false, maxGuests: 1, serviceIds: [] };
const goalField = { ...fieldDefaults, key: 'goal', type: 'text', label: 'Goal' };
const levelField = { ...fieldDefaults, key: 'level', type: 'choice', label: 'Level', options: ['New', 'Regular'] };
const form = {
  id: 'form-1',
  title: 'Intake',
  description: '',
  active: true,
  fields: [goalField, levelField],
  version: 1,
};
const services = [
  { id: 'service-1', name: 'Reformer', isPublic: true, isRetired: false },
  { id: 'service-2', name: 'Massage', isPublic: false, isRetired: false },
  { id: 'service-3', name: 'Spin', isPublic: true, isRetired: true },
];

async function renderBuilder() {
  let savedForm = form;
  const { api, user } = await renderScreen(FormEditorScreen, {
    params: { formId: 'form-1' },
    responses: {
      'GET /forms/form-1': () => savedForm,
      'PUT /forms/form-1': ({ body }) =>
        body.version === savedForm.version ? savedForm : createErrorResponse(409, 'version_conflict'),
      'GET /services': createPage(services),
    },
  });
  await screen.findByLabelText('Title');
  const pressButton = (name) => user.press(screen.getByRole('button', { name }));
  const changeOnServer = (changes) => (savedForm = { ...savedForm, ...changes });
  return {
    changeOnServer,
    pressButton,
    user,
    listSavedForms: () => api.listRequests('PUT /forms/form-1').map(({ body }) => body),
  };
}

test('saves reordered fields with their settings', async () => {
  const { listSavedForms, pressButton, user } = await renderBuilder();
  await pressButton(/^Level/);
  await user.press(screen.getByRole('switch', { name: 'Required' }));
  await pressButton('Move Level up');

  await pressButton('Save');

  await screen.findByText('Form saved');
  expect(listSavedForms()[0].fields).toEqual([{ ...levelField, required: true }, goalField]);
});

test('saves without a removed field', async () => {
  const { listSavedForms, pressButton } = await renderBuilder();
  await pressButton(/^Goal/);
  await pressButton('Remove Goal');

  await pressButton('Save');

  await screen.findByText('Form saved');
  expect(listSavedForms()[0].fields).toEqual([levelField]);
});

test("keeps the user's edit and a colleague's new field after a version conflict is reloaded", async () => {
  const { changeOnServer, listSavedForms, pressButton, user } = await renderBuilder();
  const ageField = { ...goalField, key: 'age', label: 'Age' };
  await pressButton(/^Goal/);
  await user.paste(screen.getByLabelText('Question'), 'Aim');
  changeOnServer({ version: 2, fields: [goalField, levelField, ageField] });
  await pressButton('Save');
  await screen.findByText('Changed by someone else, reload');
  await pressButton('Reload');
  await screen.findByRole('button', { name: /^Age/ });

  await pressButton('Save');

  await screen.findByText('Form saved');
  expect(listSavedForms().at(-1)).toMatchObject({ version: 2, fields: [{ label: 'Aim' }, levelField, ageField] });
});

test('refuses a repeated option', async () => {
  const { listSavedForms, pressButton, user } = await renderBuilder();
  await pressButton(/^Level/);
  await user.paste(screen.getByLabelText('Options'), 'New\n New ');

  await pressButton('Save');

  expect(await screen.findByText('Remove the repeated option')).toBeVisible();
  expect(listSavedForms()).toEqual([]);
});

test('says that an input is invalid while its field is collapsed', async () => {
  const { pressButton, user } = await renderBuilder();
  await pressButton(/^Goal/);
  await user.clear(screen.getByLabelText('Question'));
  await pressButton(/^Level/);

  await pressButton('Save');

  expect(await screen.findByText('Check the fields marked in red.')).toBeVisible();
});

test('a session picker offers only public, active services', async () => {
  const { pressButton } = await renderBuilder();

  await pressButton('Add a field');
  await pressButton(/^Session picker/);

  expect(await screen.findByRole('checkbox')).toHaveAccessibleName('Reformer');
});

test('says that a form without a session picker takes no bookings', async () => {
  await renderBuilder();

  expect(screen.getByText('To take bookings, add a Session picker.')).toBeVisible();
});

test('a session picker needs a service', async () => {
  const { pressButton } = await renderBuilder();
  await pressButton('Add a field');
  await pressButton(/^Session picker/);

  await pressButton('Save');

  expect(await screen.findByText('Choose at least one service')).toBeVisible();
});
