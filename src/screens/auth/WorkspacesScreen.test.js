import { screen } from '@testing-library/react-native';
import { UnsentMessage } from '../../testing/UnsentMessage';
import { renderScreen } from '../../testing/renderScreen';
import { createPage, workspace } from '../../testing/team';
import { WorkspacesScreen } from './WorkspacesScreen';

test('asks a user without a workspace for the business name', async () => {
  const { user } = await renderScreen(WorkspacesScreen, { responses: { 'GET /workspaces': createPage([]) } });

  await user.press(await screen.findByRole('button', { name: 'Create workspace' }));

  expect(await screen.findByText('Enter the name of your business')).toBeVisible();
});

test('sends later requests to the chosen workspace', async () => {
  const workspaces = [
    { ...workspace, role: 'owner' },
    { id: 'workspace-2', name: 'Elm Clinic', role: 'staff' },
  ];
  const { api, user } = await renderScreen(WorkspacesScreen, {
    responses: { 'GET /workspaces': createPage(workspaces) },
  });

  await user.press(await screen.findByRole('button', { name: /Elm Clinic/ }));

  await screen.findByText('Current');
  expect(api.listRequests('GET /me').at(-1).headers['X-Workspace-Id']).toBe('workspace-2');
});

test('warns that switching delays the unsent messages', async () => {
  const responses = { 'GET /workspaces': createPage([{ ...workspace, role: 'owner' }]) };

  await renderScreen(WorkspacesScreen, { responses, background: <UnsentMessage /> });

  expect(await screen.findByText('If you switch, 1 unsent message will wait until you come back.')).toBeVisible();
});
