import { getButton } from './actions';

/** Opens the date or time field with `label` and selects `value`: "2027-01-15" or "09:30". */
export async function pickValue(page, label, value) {
  await getButton(page, new RegExp(`^${label}:`)).click();
  await page.getByLabel('Picker value').fill(value);
  await getButton(page, 'Done').last().click();
  await page.getByLabel('Picker value').waitFor({ state: 'detached' });
}
