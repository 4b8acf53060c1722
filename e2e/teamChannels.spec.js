import { getButton, getField, getVisibleText, openTab, setOffline } from './support/actions';
import { createColleague } from './support/api';
import { chooseFiles, createPhoto, expectImageLoaded, PDF_FILE } from './support/files';
import { expect, test } from './support/fixtures';

async function openGeneralChannel(openApp, member) {
  const page = await openApp(member, '/channels');
  await getButton(page, /^general/).click();
  return page;
}

test('a mention reaches a colleague live, and reading it clears the counts', async ({ owner, openApp }) => {
  const colleaguePage = await openApp(await createColleague(owner), '/channels');
  await expect(getButton(colleaguePage, 'general, No messages yet')).toBeVisible();
  const page = await openGeneralChannel(openApp, owner);

  await getField(page, 'Message').pressSequentially('Can you cover, @no');
  await getButton(page, /Noor Aziz/).click();
  await getButton(page, 'Send').click();

  await expect(colleaguePage.getByRole('tab', { name: /Channels.*1 unread/ })).toBeVisible();
  await getButton(colleaguePage, /Notifications.*1 unread/).click();
  await getVisibleText(colleaguePage, 'Jo Lim in #general').click();
  await expect(getVisibleText(colleaguePage, 'Mentioned you')).toBeVisible();
  await getButton(colleaguePage, 'Back').click();
  await getButton(colleaguePage, 'Back').click();
  await expect(getButton(colleaguePage, /^general, Jo: Can you cover, @Noor Aziz/)).toBeVisible();
  await expect(colleaguePage.getByRole('tab', { name: /unread/ })).toHaveCount(0);
});

test('a channel opens at the first of more unread messages than a page holds', async ({ owner, openApp }) => {
  const colleague = await createColleague(owner);
  const [channel] = (await owner.api.get('/team-channels')).items;
  for (let index = 1; index <= 70; index += 1) {
    await owner.api.post(`/team-channels/${channel.id}/messages`, { body: `Update ${index}` });
  }

  const page = await openGeneralChannel(openApp, colleague);

  await expect(page.getByText('70 new messages')).toBeInViewport();
  await expect(page.getByText('Update 1', { exact: true })).toBeInViewport();
});

test('a colleague views a photo and opens a document sent to a channel', async ({ owner, openApp }) => {
  const colleaguePage = await openGeneralChannel(openApp, await createColleague(owner));
  const page = await openGeneralChannel(openApp, owner);

  await getButton(page, 'Add to message').click();
  await chooseFiles(page, 'Files', [createPhoto('room.png'), PDF_FILE]);
  await expect(getButton(page, `Remove ${PDF_FILE.name}`)).toBeVisible();
  await getButton(page, 'Send').click();

  await expectImageLoaded(getButton(colleaguePage, 'View photo room.png'));
  const download = colleaguePage.waitForEvent('download');
  await getButton(colleaguePage, `Open ${PDF_FILE.name}`).click();
  expect((await download).suggestedFilename()).toBe(PDF_FILE.name);
});

test('a photo queued offline survives a restart and is sent once', async ({ owner, openApp }) => {
  const page = await openGeneralChannel(openApp, owner);
  await getButton(page, 'Add to message').click();
  await chooseFiles(page, 'Photos and videos', [createPhoto('room.png')]);
  await setOffline(page, true);
  await getButton(page, 'Send').click();
  await expect(getVisibleText(page, 'Queued')).toBeVisible();
  const url = page.url();

  await page.goto('about:blank');
  await page.context().setOffline(false);
  await page.goto(url);

  const [channel] = (await owner.api.get('/team-channels')).items;
  const listMessages = async () => (await owner.api.get(`/team-channels/${channel.id}/messages`)).items;
  await expect.poll(listMessages).toMatchObject([{ attachments: [{ name: 'room.png' }] }]);
});

test('an admin creates, archives and restores a channel for the team', async ({ owner, openApp }) => {
  const colleaguePage = await openApp(await createColleague(owner), '/channels');
  const page = await openApp(owner);
  await openTab(page, 'Channels');

  await getButton(page, 'New channel').click();
  await getField(page, 'Channel name').fill('Front Desk');
  await getButton(page, 'Create channel').click();
  await getButton(colleaguePage, /^front-desk/).click();
  await getButton(page, 'Channel options').click();
  await getButton(page, /^Archive/).click();

  await expect(getVisibleText(colleaguePage, 'An admin can restore it')).toBeVisible();
  await getButton(page, 'Restore').click();
  await expect(getField(colleaguePage, 'Message')).toBeVisible();
});
