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

export async function setOffline(page, isOffline) {
  await page.context().setOffline(isOffline);
  // NetInfo listens to this event, which Chromium's offline emulation does not always fire.
  await page.evaluate(() => navigator.connection.dispatchEvent(new Event('change')));
}
