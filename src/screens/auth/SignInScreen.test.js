import { screen } from '@testing-library/react-native';
import { createErrorResponse } from '../../testing/fakeApi';
import { renderScreen, setOnline } from '../../testing/renderScreen';
import { SignInScreen } from './SignInScreen';

async function submitCredentials(user) {
  await user.paste(screen.getByLabelText('Email'), 'jo@test.example');
  await user.paste(screen.getByLabelText('Password'), 'secret');
  await user.press(screen.getByRole('button', { name: 'Sign in' }));
}

test('keeps the email after a wrong password', async () => {
  const responses = { 'POST /auth/login': createErrorResponse(401, 'wrong_password') };
  const { user } = await renderScreen(SignInScreen, { responses });

  await submitCredentials(user);

  await screen.findByText(/email and password don't match/);
  expect(screen.getByLabelText('Email')).toHaveDisplayValue('jo@test.example');
});

test('says that the user is offline when there is no network', async () => {
  const { user } = await renderScreen(SignInScreen);
  await setOnline(false);

  await submitCredentials(user);

  expect(await screen.findByText(/You're offline/)).toBeVisible();
});

test('asks for the email before requesting a code', async () => {
  const { user } = await renderScreen(SignInScreen);

  await user.press(screen.getByRole('button', { name: 'Email me a code instead' }));

  expect(await screen.findByText('Enter an email address')).toBeVisible();
});

test('opens the code screen for a forgotten password', async () => {
  const { user, navigations } = await renderScreen(SignInScreen, { responses: { 'POST /auth/code/request': null } });
  await user.paste(screen.getByLabelText('Email'), ' jo@test.example ');

  await user.press(screen.getByRole('button', { name: 'Forgot password?' }));

  expect(navigations).toEqual([{ name: 'Code', params: { email: 'jo@test.example', isPasswordReset: true } }]);
});
