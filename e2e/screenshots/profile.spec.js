import { getButton, getVisibleText, signIn } from '../support/actions';
import { createAccount } from '../support/api';
import { captureNarrowScreen, captureScreen, logInToSeed, test } from './capture';

const SCREENS = [
  { name: 'profile', path: '/profile', text: 'Preferences' },
  { name: 'preferences', path: '/preferences', text: 'Session alerts' },
  { name: 'account', path: '/account', text: 'Change password' },
  { name: 'password', path: '/account/password', text: 'New password' },
  { name: 'notifications', path: '/notifications', text: 'Mark all read' },
];

for (const { name, path, text } of SCREENS) {
  test(name, async ({ openApp }) => {
    const page = await openApp(await logInToSeed(), path);
    await getVisibleText(page, text).first().waitFor();
    await captureScreen(page, name);
    await captureNarrowScreen(page, name);
  });
}

test('empty notifications', async ({ openApp, owner }) => {
  const page = await openApp(owner, '/notifications');
  await getVisibleText(page, "You're all caught up").waitFor();
  await captureScreen(page, 'notifications-empty');
});

test('team', async ({ openApp }) => {
  const owner = await logInToSeed();
  await owner.api.post('/invitations', { email: 'lee.park@oakstudio.example', role: 'staff' });
  const page = await openApp(owner, '/team');
  await getVisibleText(page, 'Pending invitations').waitFor();
  await captureScreen(page, 'team');
  await getButton(page, 'Invite a teammate').click();
  await captureScreen(page, 'team-invite');
  await getButton(page, 'Close').click();
  await getButton(page, /^Tom Chen/).click();
  await captureScreen(page, 'team-member');
  await getButton(page, 'Remove from team').click();
  await captureScreen(page, 'team-remove');
});

test('ownership transfer', async ({ openApp }) => {
  const page = await openApp(await logInToSeed(), '/team');
  await getButton(page, /^Tom Chen/).click();
  await getButton(page, 'Make owner').click();
  await captureScreen(page, 'team-transfer');
});

test('profile of a staff member', async ({ openApp }) => {
  const page = await openApp(await logInToSeed('staff'), '/profile');
  await getVisibleText(page, 'Preferences').waitFor();
  await captureScreen(page, 'profile-staff');
  await getButton(page, /^Preferences/).click();
  await getButton(page, 'Sign out').click();
  await captureScreen(page, 'sign-out');
});

test('pending invitation', async ({ openApp, owner }) => {
  await owner.api.post('/invitations', { email: 'lee.park@oakstudio.example', role: 'staff' });
  const page = await openApp(owner, '/team');
  await getButton(page, /^lee\.park/).click();
  await captureScreen(page, 'team-invitation-menu');
});

test('leaving a workspace', async ({ openApp }) => {
  const page = await openApp(await logInToSeed('staff'), '/account');
  await getButton(page, 'Leave workspace').click();
  await captureScreen(page, 'account-leave');
});

test('received invitation', async ({ openApp, owner }) => {
  const account = await createAccount();
  await owner.api.post('/invitations', { email: account.email, role: 'staff' });
  const page = await openApp(null);
  await signIn(page, account);
  await getButton(page, /^Oak Studio/).click();
  await captureScreen(page, 'invitation');
});

test('business details', async ({ openApp }) => {
  const page = await openApp(await logInToSeed(), '/workspace');
  await getButton(page, 'Delete workspace').waitFor();
  await captureScreen(page, 'workspace-settings');
  await getButton(page, 'Delete workspace').click();
  await captureScreen(page, 'workspace-delete');
});
