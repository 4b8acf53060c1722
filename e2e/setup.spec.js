import { getButton, getField, getVisibleText } from './support/actions';
import { createColleague } from './support/api';
import { receiveConversation } from './support/conversations';
import { expect, test } from './support/fixtures';
import { connectChannel } from './support/meta';
import { chooseStaff, createService, getUpcomingMonday } from './support/schedule';

const EDITOR_PATH = `/session-editor?start=${getUpcomingMonday()}T02:00:00Z`;
const ADMIN_PATHS = [
  '/forms',
  '/forms/edit',
  '/customers/import',
  '/settings/ai-voice',
  '/settings/automatic-messages',
  '/settings/channels',
  '/settings/services',
  '/team',
  '/workspace',
];

test('a connected, empty inbox links the owner to the remaining setup', async ({ owner, openApp }) => {
  await connectChannel(owner);
  const page = await openApp(owner);

  await getButton(page, 'Add your services').click();

  await expect(getVisibleText(page, 'No services yet')).toBeVisible();
});

test('the first service is added from the session editor, which keeps its input', async ({ owner, openApp }) => {
  const page = await openApp(owner, EDITOR_PATH);
  await getField(page, 'Title').fill('Opening class');

  await getButton(page, 'Add a service').click();
  await getField(page, 'Name').fill('Reformer');
  await page.getByRole('radio', { name: /^Public/ }).click();
  await getButton(page, 'Save service').click();

  await expect(page.getByRole('checkbox', { name: 'Reformer' })).toBeVisible();
  await expect(getField(page, 'Title')).toHaveValue('Opening class');
});

test('a session rejected for availability is saved after adding hours from the rejection', async ({
  owner,
  openApp,
}) => {
  const colleague = await createColleague(owner);
  await createService(owner);
  const page = await openApp(owner, EDITOR_PATH);
  await page.getByRole('checkbox', { name: 'Reformer' }).click();
  await chooseStaff(page, colleague.name);
  await getButton(page, 'Save').click();

  await getButton(page, 'Open roster').click();
  await getButton(page, 'Add hours').click();
  await getButton(page, 'Save hours').click();
  await page.getByRole('dialog').waitFor({ state: 'detached' });
  await getButton(page, 'Back').click();
  await expect(getVisibleText(page, /Not on the roster/)).toBeHidden();
  await getButton(page, 'Save').click();

  await expect(getButton(page, 'Cancel session')).toBeVisible();
});

test('open slots without a public service links to the services', async ({ owner, openApp }) => {
  await createService(owner, { isPublic: false });
  const page = await openApp(owner, (await receiveConversation(owner)).path);
  await getButton(page, 'Open slots').click();

  await getButton(page, 'Open services').click();

  await expect(page.getByRole('heading', { name: 'Private' })).toBeVisible();
});

test('links to admin screens show staff a notice instead of the screen', async ({ owner, openApp }) => {
  const page = await openApp(await createColleague(owner));

  for (const path of ADMIN_PATHS) {
    await page.goto(path);

    await expect(page.getByRole('heading', { name: 'For owners and admins' }), path).toBeVisible();
  }
});
