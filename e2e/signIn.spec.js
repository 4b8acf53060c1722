import { getButton, getField, requestCode, setOffline, signIn } from './support/actions';
import { createAccount } from './support/api';
import { expect, test } from './support/fixtures';

test('a typed code from the email signs the user in', async ({ openApp, owner }) => {
  const page = await openApp(null);
  const code = await requestCode(page, owner.email);

  await page.keyboard.type(code, { delay: 50 });

  await expect(page.getByRole('heading', { name: 'Inbox' })).toBeVisible();
});

test('a pasted code signs the user in', async ({ openApp, owner }) => {
  const page = await openApp(null);
  const code = await requestCode(page, owner.email);

  await page.keyboard.insertText(code);

  await expect(page.getByRole('heading', { name: 'Inbox' })).toBeVisible();
});

test('a wrong code is reported', async ({ openApp, owner }) => {
  const page = await openApp(null);
  const code = await requestCode(page, owner.email);

  await page.keyboard.insertText(code === '000000' ? '111111' : '000000');

  await expect(page.getByRole('alert')).toContainText('wrong code');
});

test('signing in without a network says that the user is offline', async ({ openApp, owner }) => {
  const page = await openApp(null);
  await getField(page, 'Email').waitFor();
  await setOffline(page, true);

  await signIn(page, owner);

  await expect(page.getByRole('alert')).toContainText("You're offline");
});

test('the sign-in survives a restart', async ({ openApp, owner }) => {
  const page = await openApp(null);
  await signIn(page, owner);
  await page.getByRole('heading', { name: 'Inbox' }).waitFor();

  await page.reload();

  await expect(page.getByRole('heading', { name: 'Inbox' })).toBeVisible();
});

test('revoking the sign-in returns the open app to the sign-in screen', async ({ openApp, owner }) => {
  const page = await openApp(owner);
  await page.getByRole('heading', { name: 'Inbox' }).waitFor();

  await owner.api.post('/auth/logout', { refreshToken: owner.login.refreshToken });

  await expect(page.getByRole('heading', { name: 'Welcome to Foyer' })).toBeVisible();
});

test('choosing a time zone by city also selects its country', async ({ openApp }) => {
  const page = await openApp(null);
  await signIn(page, await createAccount());
  await getButton(page, /^Time zone/).click();
  await getField(page, 'Search city or country').fill('mumbai');

  await page.getByRole('radio', { name: 'Kolkata' }).click();

  await expect(getButton(page, 'Country: India')).toBeVisible();
});
