import { screen } from '@testing-library/react-native';
import { useEffect } from 'react';
import { useDispatch } from 'react-redux';
import { messageQueued } from '../redux/slices/outbox';
import { createErrorResponse, NETWORK_FAILURE } from '../testing/fakeApi';
import { renderInProviders } from '../testing/renderScreen';
import { createPage, workspace } from '../testing/team';
import { RootNavigator } from './RootNavigator';

function UnsentMessage() {
  const dispatch = useDispatch();
  useEffect(() => {
    dispatch(messageQueued({ id: 'a', threadId: 'thread-1', files: [] }));
  }, [dispatch]);
  return null;
}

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
