import { getButton, getField, getVisibleText } from '../support/actions';
import { buildCustomerCsv, chooseCsvFile } from '../support/customers';
import { captureNarrowScreen, captureScreen, logInToSeed, test } from './capture';

test('customer list and record', async ({ openApp }) => {
  const page = await openApp(await logInToSeed(), '/customers');
  await getButton(page, /Aisha Rahman/).waitFor();
  await captureScreen(page, 'customers');
  await getField(page, 'Search name, phone or tag').fill('maya');
  await getButton(page, /Aisha Rahman/).waitFor({ state: 'detached' });
  await getButton(page, /Maya Tan/).click();
  await getButton(page, /^Past \(/).waitFor();
  await captureScreen(page, 'customer');
  await captureNarrowScreen(page, 'customer');
  await getButton(page, /^Past \(/).click();
  await getVisibleText(page, 'Attended').first().waitFor();
  await captureScreen(page, 'customer-sessions');
  await captureNarrowScreen(page, 'customer-sessions');
  await getButton(page, 'Back').click();
  await getButton(page, 'Delete customer').click();
  await captureScreen(page, 'customer-delete');
  await getButton(page, 'Cancel').click();
  await getButton(page, 'Merge a duplicate').click();
  await captureScreen(page, 'customer-merge');
  await getButton(page, 'Close').click();
  await getButton(page, 'Edit').click();
  await getButton(page, 'Add another phone').click();
  await getField(page, 'Phone 2').fill('8555');
  await getButton(page, 'Save').click();
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'customer-editor');
});

test('linking a conversation', async ({ openApp }) => {
  const member = await logInToSeed();
  const { items } = await member.api.get('/conversations');
  const conversation = items.find(({ customerId }) => !customerId);
  const page = await openApp(member, `/conversations/${conversation.id}`);
  await getVisibleText(page, conversation.displayName).first().click();
  await getButton(page, /Aisha Rahman/).waitFor();
  await captureScreen(page, 'customer-link');
});

test('record without details', async ({ openApp, owner }) => {
  const customer = await owner.api.post('/customers', { name: 'Wei Chen', isOptedOut: true });
  const page = await openApp(owner, `/customers/${customer.id}`);
  await getVisibleText(page, 'Nothing booked.').waitFor();
  await captureScreen(page, 'customer-empty');
  await getButton(page, 'Merge a duplicate').click();
  await getVisibleText(page, 'Nobody to choose').waitFor();
  await captureScreen(page, 'customer-merge-empty');
});

test('import', async ({ openApp, owner }) => {
  const page = await openApp(owner, '/customers');
  await getVisibleText(page, 'No customers yet').waitFor();
  await captureScreen(page, 'customers-empty');
  await getButton(page, 'Import and export').click();
  await captureScreen(page, 'customers-menu');
  await getButton(page, /^Import customers/).click();
  await captureNarrowScreen(page, 'customer-import');
  await chooseCsvFile(page, Buffer.from('Name\nZoë', 'latin1'));
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'customer-import-encoding');
  await chooseCsvFile(
    page,
    `${buildCustomerCsv(9999)}\nCustomer 1;85000001\nWei Chen\nWei Chen\nBen Carter;6,58555E+09\n;8555 0117`,
  );
  await getVisibleText(page, 'Rows left out').waitFor({ timeout: 60_000 });
  await captureScreen(page, 'customer-import-preview');
  await captureNarrowScreen(page, 'customer-import-preview');
  await getButton(page, 'Import 10,000 customers').click();
  await getVisibleText(page, /^Importing [1-9],/).waitFor();
  await captureScreen(page, 'customer-import-progress');
  await getButton(page, 'Done').waitFor({ timeout: 90_000 });
  await captureScreen(page, 'customer-import-done');
});
