import { getButton, getField } from '../support/actions';
import { captureNarrowScreen, captureScreen, logInToSeed, test } from './capture';

async function closeSheet(page) {
  await getButton(page, 'Close').click();
  await page.getByRole('dialog').waitFor({ state: 'detached' });
}

async function captureDialog(page, buttonName, name) {
  await getButton(page, buttonName).click();
  await captureScreen(page, name);
  await getButton(page.getByRole('alertdialog'), 'Cancel').click();
}

test('services', async ({ openApp }) => {
  const page = await openApp(await logInToSeed(), '/settings/services');
  await getButton(page, /^Barre/).waitFor();
  await captureScreen(page, 'services');
  await getButton(page, /^Barre/).click();
  await captureScreen(page, 'service-editor');
  await captureDialog(page, 'Retire service', 'service-retire');
  await getField(page, 'Duration in minutes').fill('0');
  await getButton(page, 'Save service').click();
  await captureNarrowScreen(page, 'service-editor-error');
});

test('roster', async ({ openApp }) => {
  const page = await openApp(await logInToSeed(), '/roster');
  await getButton(page, 'Monday hours').waitFor();
  await captureScreen(page, 'roster');
  await captureNarrowScreen(page, 'roster');
  await getButton(page, /^Monday, 13:00/).click();
  await captureScreen(page, 'roster-block');
  await captureNarrowScreen(page, 'roster-block');
  await captureDialog(page, 'Remove hours', 'roster-block-remove');
  await closeSheet(page);
  await getButton(page, 'Monday hours').click();
  await captureScreen(page, 'roster-day');
  await captureNarrowScreen(page, 'roster-day');
  await getButton(page, 'Copy to other days').click();
  await page.getByRole('checkbox', { name: 'Thursday' }).click();
  await captureScreen(page, 'roster-copy');
});

test('time off', async ({ openApp }) => {
  const page = await openApp(await logInToSeed(), '/roster');
  await getButton(page, 'Noor').click();
  await getButton(page, 'View').click();
  await captureScreen(page, 'roster-affected-sessions');
  await closeSheet(page);
  await getButton(page, /Family wedding/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'roster-exceptions');
  await captureNarrowScreen(page, 'roster-exceptions', getButton(page, /Family wedding/));
  await getButton(page, /Family wedding/).click();
  await captureScreen(page, 'roster-time-off-edit');
  await captureDialog(page, 'Remove time off', 'roster-time-off-remove');
  await closeSheet(page);
  await getButton(page, 'Add').click();
  await captureScreen(page, 'roster-add');
  await getButton(page, /^Time off/).click();
  await captureScreen(page, 'roster-time-off');
  await closeSheet(page);
  await getButton(page, 'Add').click();
  await getButton(page, /^Extra availability/).click();
  await captureScreen(page, 'roster-extra-availability');
});

test('roster of a staff member', async ({ openApp }) => {
  const page = await openApp(await logInToSeed('staff'), '/roster');
  await getButton(page, 'Monday hours').waitFor();
  await captureScreen(page, 'roster-staff');
});

test('empty services and roster', async ({ owner, openApp }) => {
  const page = await openApp(owner, '/settings/services');
  await getButton(page, 'Add a service').waitFor();
  await captureScreen(page, 'services-empty');
  await page.goto('/roster');
  await getButton(page, 'Add hours').waitFor();
  await captureScreen(page, 'roster-empty');
});
