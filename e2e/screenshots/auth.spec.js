import { getButton, getField, signIn, signInWithCode } from '../support/actions';
import { createAccount } from '../support/api';
import { captureNarrowScreen, captureScreen, logInToSeed, test } from './capture';

test('sign-in', async ({ openApp }) => {
  const page = await openApp(null);
  await getField(page, 'Email').fill('jo@example.com');
  await captureScreen(page, 'sign-in');
  await getButton(page, 'Email me a code instead').click();
  await page.getByLabel('Code digit').first().fill('123456');
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'sign-in-wrong-code');
  await captureNarrowScreen(page, 'sign-in-wrong-code');
});

test('forgotten password', async ({ openApp, owner }) => {
  const page = await openApp(null);
  await signInWithCode(page, owner.email, 'Forgot password?');
  await page.getByLabel('New password').waitFor();
  await captureScreen(page, 'password-reset');
});

test('create workspace', async ({ openApp }) => {
  const page = await openApp(null);
  await signIn(page, await createAccount());
  await getField(page, 'Business name').fill('Oak Studio');
  await captureScreen(page, 'create-workspace');
  await getButton(page, /^Time zone/).click();
  await captureScreen(page, 'create-workspace-time-zone');
});

test('workspace chooser', async ({ openApp }) => {
  const page = await openApp(await logInToSeed(), '/workspaces');
  await getButton(page, 'New workspace').waitFor();
  await captureScreen(page, 'workspaces');
});
