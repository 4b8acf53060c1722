import { readFile } from 'node:fs/promises';
import { getButton, getField, getVisibleText } from './support/actions';
import { receiveConversation } from './support/conversations';
import { buildCustomerCsv, chooseCsvFile } from './support/customers';
import { expect, test } from './support/fixtures';

test('a customer is added, edited and deleted', async ({ openApp, owner }) => {
  const page = await openApp(owner, '/customers');

  await getButton(page, 'Add customer').click();
  await getField(page, 'Name').fill('Maya Tan');
  await getField(page, 'Phone').fill('(0065) 8555-0117');
  await getButton(page, 'Save').click();
  await expect(getVisibleText(page, '+65 8555 0117')).toBeVisible();

  await getButton(page, 'Edit').click();
  await getField(page, 'Name').fill('Maya Lee');
  await getButton(page, 'Save').click();
  await expect(page.getByRole('heading', { name: 'Maya Lee' })).toBeVisible();

  await getButton(page, 'Delete customer').click();
  await getButton(page.getByRole('alertdialog'), 'Delete').click();
  await expect(getVisibleText(page, 'No customers yet')).toBeVisible();
});

test("an edit of a customer is saved together with a colleague's concurrent one", async ({ openApp, owner }) => {
  const customer = await owner.api.post('/customers', { name: 'Maya Tan', notes: 'Knee injury.' });
  const path = `/customers/${customer.id}`;
  const page = await openApp(owner, path);
  await getButton(page, 'Edit').click();
  await getField(page, 'Notes').fill('Knee injury. Prefers mornings.');
  await getButton(page, 'Add another phone').click();
  await getField(page, 'Phone 2').fill('8555 0117');
  await owner.api.patch(path, { name: 'Maya Lee', notes: 'Recovered.' });
  await getButton(page, 'Save').click();

  await getButton(page, 'Reload').click();
  await expect(getField(page, 'Name')).toHaveValue('Maya Lee');
  await getButton(page, 'Save').click();

  await expect
    .poll(() => owner.api.get(path))
    .toMatchObject({ name: 'Maya Lee', phones: ['+6585550117'], notes: 'Recovered.\n\nPrefers mornings.' });
});

test('an unknown sender becomes a customer', async ({ openApp, owner }) => {
  const { path } = await receiveConversation(owner, { name: 'Dan', phone: '+6585550142', text: 'Any slots Friday?' });
  const page = await openApp(owner, path);

  await getButton(page, /^Dan\b/).click();
  await getButton(page, /^New customer/).click();
  await getField(page, 'Name').fill('Daniel Okafor');
  await getButton(page, 'Save').click();

  await getButton(page, /^Daniel Okafor/).click();
  await expect(getButton(page, /^WhatsApp conversation, \+65 8555 0142.*Any slots Friday/)).toBeVisible();
});

test('an import of 10,000 customers shows its progress', async ({ openApp, owner }) => {
  const page = await openApp(owner, '/customers');
  await getButton(page, 'Import a spreadsheet').click();
  await chooseCsvFile(page, `${buildCustomerCsv(10_000)}\r\nBen Carter;6,58555E+09;`);
  await expect(getVisibleText(page, 'Row 10002')).toBeVisible({ timeout: 60_000 });

  await getButton(page, 'Import 10,000 customers').click();

  await expect(getVisibleText(page, /^Importing [1-9][\d,]* of 10,000$/)).toBeVisible();
  await getButton(page, 'Done').click({ timeout: 90_000 });
  await expect(page.getByText('10,000 customers', { exact: true })).toBeVisible();
});

test('an export is a UTF-8 file whose cells cannot run as formulas', async ({ openApp, owner }) => {
  await owner.api.post('/customers', { name: '=Zoë' });
  const page = await openApp(owner, '/customers');
  const downloadEvent = page.waitForEvent('download');

  await getButton(page, 'Import and export').click();
  await getButton(page, /^Export customers/).click();

  const content = await readFile(await (await downloadEvent).path(), 'utf8');
  expect(content).toMatch(/^\uFEFF"Name",.*\r\n"'=Zoë",/);
});
