import { screen } from '@testing-library/react-native';
import { createErrorResponse } from '../../testing/fakeApi';
import { renderScreen } from '../../testing/renderScreen';
import { AccountScreen } from './AccountScreen';
import { PasswordScreen } from './PasswordScreen';

test('asks before discarding an edited name', async () => {
  const { user } = await renderScreen(AccountScreen);
  await user.paste(screen.getByLabelText('Your name'), 'Joanne Lim');

  await user.press(screen.getByRole('button', { name: 'Back' }));

  expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
});

test('reports a wrong current password under its field', async () => {
  const responses = {
    'GET /account/password': { hasPassword: true, requiresCurrentPassword: true },
    'PUT /account/password': createErrorResponse(401, 'wrong_password'),
  };
  const { user } = await renderScreen(PasswordScreen, { responses });
  await user.paste(await screen.findByLabelText('New password'), 'a long new password');

  await user.press(screen.getByRole('button', { name: 'Save password' }));

  expect(await screen.findByText(/isn't your current password/)).toBeVisible();
});
