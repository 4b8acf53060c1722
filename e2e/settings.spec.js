import { getButton, getField, getVisibleText } from './support/actions';
import { expect, test } from './support/fixtures';
import { receiveStopReply } from './support/notices';
import { createService } from './support/schedule';

test("a customer's STOP shows in the thread and on their record", async ({ openApp, owner }) => {
  const { customer, path } = await receiveStopReply(owner);
  const page = await openApp(owner, path);
  await expect(getVisibleText(page, 'The customer turned automatic messages off')).toBeVisible();

  await page.goto(`/customers/${customer.id}`);

  await expect(getVisibleText(page, 'No automatic messages')).toBeVisible();
});

test("an edit of a service is saved together with a colleague's concurrent one", async ({ openApp, owner }) => {
  const service = await createService(owner);
  const page = await openApp(owner, '/settings/services');
  await getButton(page, /^Reformer/).click();
  await getField(page, 'Duration in minutes').fill('50');
  await owner.api.patch(`/services/${service.id}`, { name: 'Tower' });
  await getButton(page, 'Save service').click();

  await getButton(page, 'Reload').click();
  await expect(getField(page, 'Name')).toHaveValue('Tower');
  await getButton(page, 'Save service').click();

  await expect(getButton(page, /^Tower.*50 min/)).toBeVisible();
});
