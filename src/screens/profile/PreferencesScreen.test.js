import { screen, waitFor } from '@testing-library/react-native';
import { useMemberTheme } from '../../hooks/useMemberTheme';
import { createFakePush } from '../../testing/fakeServices';
import { renderScreen } from '../../testing/renderScreen';
import { PreferencesScreen } from './PreferencesScreen';

const sendNoResponse = () => new Promise(() => {});

function MemberTheme() {
  useMemberTheme();
  return null;
}

test('applies the theme to native views before the server answers', async () => {
  const { services, user } = await renderScreen(PreferencesScreen, {
    background: <MemberTheme />,
    responses: { 'PATCH /me': sendNoResponse },
  });

  await user.press(screen.getByRole('radio', { name: 'Dark' }));

  await waitFor(() => expect(services.applyColorScheme).toHaveBeenLastCalledWith('dark'));
});

test('turning a kind off mutes it on the server', async () => {
  const { api, user } = await renderScreen(PreferencesScreen, { responses: { 'PATCH /me': sendNoResponse } });

  await user.press(screen.getByRole('switch', { name: 'Mentions' }));

  expect(api.listRequests('PATCH /me')[0].body).toEqual({ mutedNotificationKinds: ['mention'] });
});

test('staff have no switch for form answers', async () => {
  await renderScreen(PreferencesScreen, { role: 'staff' });

  expect(screen.queryByRole('switch', { name: 'Form answers' })).toBeNull();
});

test('restores a switch whose change was not saved', async () => {
  const { user } = await renderScreen(PreferencesScreen);

  await user.press(screen.getByRole('switch', { name: 'Mentions' }));

  await screen.findByText(/Can't reach Foyer/);
  expect(screen.getByRole('switch', { name: 'Mentions' })).toBeChecked();
});

test('links to the system settings when notifications are denied', async () => {
  await renderScreen(PreferencesScreen, { services: { push: createFakePush({ isGranted: false }) } });

  expect(await screen.findByRole('button', { name: 'Settings' })).toBeVisible();
});
