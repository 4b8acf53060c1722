import { getButton, getField } from './actions';
import { chooseFiles } from './files';

/** Chooses a file with `content` on the import screen. */
export function chooseCsvFile(page, content) {
  const file = { name: 'members.csv', mimeType: 'text/csv', buffer: Buffer.from(content) };
  return chooseFiles(page, /^Choose (a|another) file/, [file]);
}

export function buildCustomerCsv(rowCount) {
  const rows = Array.from({ length: rowCount }, (_, index) => `Customer ${index};${85_000_000 + index};Member`);
  return ['Name;Phone;Tags', ...rows].join('\r\n');
}

/** Adds a field of `typeName` in the form builder, and waits for the sheet that covers the screen to close. */
export async function addFormField(page, typeName) {
  await getButton(page, 'Add a field').click();
  const sheet = page.getByRole('dialog', { name: 'Add a field' });
  await getButton(sheet, new RegExp(`^${typeName}`)).click();
  await sheet.waitFor({ state: 'detached' });
}

export async function fillVisitorDetails(page, { name, phone }) {
  await getField(page, 'Your name').fill(name);
  await getField(page, 'Mobile number').fill(phone);
}
