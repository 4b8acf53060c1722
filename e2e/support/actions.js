import { expect } from '@playwright/test';
import { listMails } from './api';

export function getButton(scope, name) {
  return scope.getByRole('button', { name, exact: typeof name === 'string' });
}

export function getField(scope, name) {
  return scope.getByRole('textbox', { name, exact: true });
}

/** Screens under the current one stay in the document, so this ignores hidden text. */
export function getVisibleText(scope, text) {
  return scope.getByText(text).filter({ visible: true });
}

export function openTab(page, name) {
  return page.getByRole('tab', { name }).click();
}

export async function signIn(page, { email, password }) {
  await getField(page, 'Email').fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await getButton(page, 'Sign in').click();
}

/** Requests a sign-in code with the button named `buttonName`, and resolves to the code from the email. */
export async function requestCode(page, email, buttonName = 'Email me a code instead') {
  const findCode = async () =>
    (await listMails(email)).map(({ subject }) => subject.match(/^\d{6}/)?.[0]).find(Boolean);
  await getField(page, 'Email').fill(email);
  await getButton(page, buttonName).click();
  await expect.poll(findCode).toBeDefined();
  await expect(page.getByLabel('Code digit').first()).toBeFocused();
  return findCode();
}

export async function signInWithCode(page, email, buttonName) {
  await page.keyboard.insertText(await requestCode(page, email, buttonName));
}

export async function setOffline(page, isOffline) {
  await page.context().setOffline(isOffline);
  // NetInfo listens to this event, which Chromium's offline emulation does not always fire.
  await page.evaluate(() => navigator.connection.dispatchEvent(new Event('change')));
}
