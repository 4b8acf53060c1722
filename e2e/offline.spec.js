import { getButton, getVisibleText, setOffline } from './support/actions';
import { expect, test } from './support/fixtures';

/** Resolves to the customer list of a device that has opened and left the record of Maya Tan. */
async function openWithCachedRecord(openApp, owner) {
  const customer = await owner.api.post('/customers', { name: 'Maya Tan', notes: 'Prefers mornings.' });
  const page = await openApp(owner, '/customers');
  await getButton(page, /Maya Tan/).click();
  await expect(getVisibleText(page, 'Prefers mornings.')).toBeVisible();
  await getButton(page, 'Back').click();
  return { customer, page };
}

test('a record stays readable offline after another customer is added', async ({ openApp, owner }) => {
  const { page } = await openWithCachedRecord(openApp, owner);
  await owner.api.post('/customers', { name: 'Ben Carter' });
  await expect(getButton(page, /Ben Carter/)).toBeVisible();

  await setOffline(page, true);
  await getButton(page, /Maya Tan/).click();

  await expect(getVisibleText(page, 'Prefers mornings.')).toBeVisible();
});

test("a customer deleted on another device leaves this device's storage", async ({ openApp, owner }) => {
  const { customer, page } = await openWithCachedRecord(openApp, owner);
  const readStorage = () => page.evaluate(() => JSON.stringify(localStorage));
  await expect.poll(readStorage).toContain('Prefers mornings.');

  await owner.api.delete(`/customers/${customer.id}`);

  await expect.poll(readStorage).not.toContain('Prefers mornings.');
});
