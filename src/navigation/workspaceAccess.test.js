import { screen } from '@testing-library/react-native';
import { UnsentMessage } from '../testing/UnsentMessage';
import { createErrorResponse, NETWORK_FAILURE } from '../testing/fakeApi';
import { renderInProviders } from '../testing/renderScreen';
import { createPage, workspace } from '../testing/team';
import { RootNavigator } from './RootNavigator';

function renderRoot(workspaceResponse, background) {
  const responses = {
    'GET /workspaces/current': workspaceResponse,
    'GET /workspaces': createPage([{ ...workspace, id: 'workspace-2', name: 'Elm Clinic', role: 'staff' }]),
  };
  return renderInProviders(
    <>
      {background}
      <RootNavigator />
    </>,
    { responses },
  );
}

test('offers the other workspaces when the selected one fails to load', async () => {
  const { user } = await renderRoot(NETWORK_FAILURE);

  await user.press(await screen.findByRole('button', { name: 'Switch workspace' }));

  expect(await screen.findByText('Elm Clinic')).toBeVisible();
});

test('offers to sign out when the selected workspace fails to load', async () => {
  const { user } = await renderRoot(NETWORK_FAILURE);

  await user.press(await screen.findByRole('button', { name: 'Sign out' }));

  expect(await screen.findByText('Sign out?')).toBeVisible();
});

test('says how many unsent messages were deleted when access is lost', async () => {
  await renderRoot(createErrorResponse(404, 'workspace_not_found'), <UnsentMessage />);

  expect(await screen.findByText(/^You no longer have access.* 1 unsent message was deleted/)).toBeVisible();
});
