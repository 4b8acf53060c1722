import { screen } from '@testing-library/react-native';
import { Text } from '../components/Text';
import { useWorkspace } from '../hooks/useWorkspace';
import { NETWORK_FAILURE } from '../testing/fakeApi';
import { renderInProviders } from '../testing/renderScreen';
import { workspace } from '../testing/team';
import { WorkspaceGate } from './WorkspaceGate';

function WorkspaceName() {
  return <Text>{useWorkspace().name}</Text>;
}

function renderGate(responses) {
  return renderInProviders(
    <WorkspaceGate>
      <WorkspaceName />
    </WorkspaceGate>,
    { responses },
  );
}

test('opens from the stored cache when the server is unreachable after a restart', async () => {
  await renderGate();
  await screen.findByText('Oak Studio');
  screen.unmount();

  await renderGate({ 'GET /workspaces/current': NETWORK_FAILURE });

  expect(await screen.findByText('Oak Studio')).toBeVisible();
});

test('retries a first load that failed', async () => {
  const { api, user } = await renderGate({ 'GET /workspaces/current': NETWORK_FAILURE });
  const retryButton = await screen.findByRole('button', { name: 'Retry' });
  api.responses['GET /workspaces/current'] = workspace;

  await user.press(retryButton);

  expect(await screen.findByText('Oak Studio')).toBeVisible();
});
