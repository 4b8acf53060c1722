import { screen } from '@testing-library/react-native';
import { renderScreen } from '../../testing/renderScreen';
import { createPage } from '../../testing/team';
import { ProfileScreen } from './ProfileScreen';

test('tells an admin that a channel needs attention', async () => {
  const responses = { 'GET /connections': createPage([{ status: 'error' }, { status: 'connected' }]) };

  await renderScreen(ProfileScreen, { role: 'admin', responses });

  expect(await screen.findByText('1 needs attention')).toBeVisible();
});

test('shows staff no settings', async () => {
  await renderScreen(ProfileScreen, { role: 'staff' });

  expect(await screen.findByText('Preferences')).toBeVisible();
  expect(screen.queryByText('Settings')).toBeNull();
});
