import { screen } from '@testing-library/react-native';
import { createErrorResponse } from '../../testing/fakeApi';
import { renderScreen } from '../../testing/renderScreen';
import { workspace } from '../../testing/team';
import { WorkspaceSettingsScreen } from './WorkspaceSettingsScreen';

test('saves a new name with the unchanged time zone and country', async () => {
  const { api, user } = await renderScreen(WorkspaceSettingsScreen, {
    responses: { 'PUT /workspaces/current': workspace },
  });
  await user.paste(screen.getByLabelText('Business name'), ' Oak Pilates ');

  await user.press(screen.getByRole('button', { name: 'Save' }));

  await screen.findByText('Business details saved');
  expect(api.listRequests('PUT /workspaces/current')[0].body).toEqual({
    name: 'Oak Pilates',
    timeZone: 'Asia/Singapore',
    country: 'SG',
    version: 1,
  });
});

test("shows a colleague's change after a conflict and a reload", async () => {
  const responses = { 'PUT /workspaces/current': createErrorResponse(409, 'version_conflict') };
  const { api, user } = await renderScreen(WorkspaceSettingsScreen, { responses });
  await user.paste(screen.getByLabelText('Business name'), 'Oak Pilates');
  api.responses['GET /workspaces/current'] = { ...workspace, country: 'MY', version: 2 };
  await user.press(screen.getByRole('button', { name: 'Save' }));

  await user.press(await screen.findByRole('button', { name: 'Reload' }));

  expect(await screen.findByText('Malaysia')).toBeVisible();
  expect(screen.getByLabelText('Business name')).toHaveDisplayValue('Oak Pilates');
});

test('does not offer an admin to delete the workspace', async () => {
  await renderScreen(WorkspaceSettingsScreen, { role: 'admin' });

  expect(screen.getByLabelText('Business name')).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Delete workspace' })).toBeNull();
});
