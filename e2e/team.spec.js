import { randomUUID } from 'node:crypto';
import { getButton, getField, getVisibleText, openTab, signIn, signInWithCode } from './support/actions';
import { createColleague } from './support/api';
import { expect, test } from './support/fixtures';

const DARK_BACKGROUND = 'rgb(2, 4, 6)';
const TAB_NAMES = ['Inbox', 'Schedule', 'Customers', 'Channels', 'Profile'];

/** Returns the color of the nearest opaque element behind the bell, which is the current tab's background. */
function getTabBackground(page) {
  return getButton(page, /^Notifications/).evaluate((bell) => {
    let element = bell.parentElement;
    while (getComputedStyle(element).backgroundColor === 'rgba(0, 0, 0, 0)') {
      element = element.parentElement;
    }
    return getComputedStyle(element).backgroundColor;
  });
}

test('the dark theme applies to every tab and persists after a restart', async ({ openApp, owner }) => {
  const page = await openApp(owner, '/profile');
  await getButton(page, /^Preferences/).click();
  await page.getByRole('radio', { name: 'Dark' }).click();
  await expect.poll(async () => (await owner.api.get('/me')).theme).toBe('dark');
  await getButton(page, 'Back').click();

  for (const name of TAB_NAMES) {
    await openTab(page, name);
    await expect.poll(() => getTabBackground(page)).toBe(DARK_BACKGROUND);
  }
  await page.reload();

  await expect.poll(() => getTabBackground(page)).toBe(DARK_BACKGROUND);
});

test('the theme follows the member to another device', async ({ openApp, owner }) => {
  await owner.api.patch('/me', { theme: 'dark' });

  const page = await openApp(owner);

  await expect.poll(() => getTabBackground(page)).toBe(DARK_BACKGROUND);
});

test('an invited person signs in with a code and joins the team', async ({ openApp, owner }) => {
  const email = `${randomUUID()}@e2e.example`;
  const ownerPage = await openApp(owner, '/team');
  await getButton(ownerPage, 'Invite a teammate').click();
  await getField(ownerPage, 'Email').fill(email);
  await getButton(ownerPage, 'Send invitation').click();
  await expect(getVisibleText(ownerPage, 'Pending invitations')).toBeVisible();

  const page = await openApp(null);
  await signInWithCode(page, email);
  await getButton(page, /^Oak Studio/).click();
  await getField(page, 'Your name').fill('Lee Park');
  await getButton(page, 'Join workspace').click();

  await expect(page.getByRole('heading', { name: 'Inbox' })).toBeVisible();
  await expect(getButton(ownerPage, /^Lee Park/)).toBeVisible();
});

test("a removed member's open app leaves the workspace", async ({ openApp, owner }) => {
  const staffPage = await openApp(await createColleague(owner));
  await staffPage.getByRole('heading', { name: 'Inbox' }).waitFor();
  const ownerPage = await openApp(owner, '/team');

  await getButton(ownerPage, /^Noor Aziz/).click();
  await getButton(ownerPage, 'Remove from team').click();
  await getButton(ownerPage, 'Remove').click();

  await expect(staffPage.getByRole('heading', { name: 'Create workspace' })).toBeVisible();
});

test('a forgotten password is replaced after a code sign-in', async ({ openApp, owner }) => {
  const password = randomUUID();
  const page = await openApp(null);
  await signInWithCode(page, owner.email, 'Forgot password?');
  await page.getByLabel('New password').fill(password);
  await getButton(page, 'Save password').click();
  await page.getByRole('heading', { name: 'Inbox' }).waitFor();

  const otherPage = await openApp(null);
  await signIn(otherPage, { email: owner.email, password });

  await expect(otherPage.getByRole('heading', { name: 'Inbox' })).toBeVisible();
});

test('switching workspace leaves nothing of the previous one', async ({ openApp, owner }) => {
  await owner.api.post('/customers', { name: 'Maya Tan' });
  await owner.api.post('/workspaces', { name: 'Elm Clinic', timeZone: 'Europe/London', country: 'GB' });
  const page = await openApp(owner, '/customers');
  await getVisibleText(page, 'Maya Tan').waitFor();
  await openTab(page, 'Profile');
  await getButton(page, /^Workspaces/).click();

  await getButton(page, /^Elm Clinic/).click();

  await openTab(page, 'Customers');
  await expect(getVisibleText(page, /No customers yet/)).toBeVisible();
  await expect(page.getByText(/Maya Tan|Oak Studio/)).toHaveCount(0);
});

test('signing out erases the cached workspace', async ({ openApp, owner }) => {
  const page = await openApp(owner, '/preferences');
  const getStoredText = () => page.evaluate(() => JSON.stringify(localStorage));
  await expect.poll(getStoredText).toContain('Oak Studio');

  await getButton(page, 'Sign out').click();
  await getButton(page.getByRole('alertdialog'), 'Sign out').click();

  await page.getByRole('heading', { name: 'Welcome to Foyer' }).waitFor();
  expect(await getStoredText()).not.toContain('Oak Studio');
});

test('the owner deletes the workspace by typing its name', async ({ openApp, owner }) => {
  const page = await openApp(owner, '/workspace');
  await getButton(page, 'Delete workspace').click();
  await getField(page, 'Type “Oak Studio” to confirm').fill('oak studio');

  await getButton(page, 'Delete for everyone').click();

  await expect(page.getByRole('heading', { name: 'Create workspace' })).toBeVisible();
});
