import { getButton, getField, getVisibleText } from './support/actions';
import { addFormField, fillVisitorDetails } from './support/customers';
import { expect, test } from './support/fixtures';
import { createMondaySession, createService } from './support/schedule';

test('a form booking with a guest fills the session, and the next one fails with "Session full"', async ({
  browser,
  owner,
  page,
}) => {
  const customer = await owner.api.post('/customers', { name: 'Maya Tan' });
  const session = await createMondaySession(owner, {
    capacity: 5,
    bookings: [{ customerId: customer.id, guestCount: 2 }],
  });
  const picker = {
    key: 'session',
    label: 'Session',
    type: 'sessionPicker',
    required: true,
    serviceIds: session.serviceIds,
  };
  const form = await owner.api.post('/forms', {
    title: 'Trial',
    fields: [{ ...picker, allowGuests: true, maxGuests: 2 }],
  });
  const scriptlessPage = await browser.newPage({ javaScriptEnabled: false });
  for (const [visitorPage, name] of [
    [page, 'Sofia Reyes'],
    [scriptlessPage, 'Ben Carter'],
  ]) {
    await visitorPage.goto(form.publicUrl);
    await fillVisitorDetails(visitorPage, { name, phone: '8555 0163' });
    await visitorPage.getByRole('radio', { name: /Reformer.*10:00 – 11:00.*2 left/ }).check();
  }

  await getButton(page, 'Add a guest').click();
  await getButton(page, 'Book 2 places').click();
  await expect(page.getByRole('heading', { name: 'You’re booked' })).toBeVisible();
  await getButton(scriptlessPage, 'Book').click();

  await expect(scriptlessPage.getByText('Session full')).toBeVisible();
  await expect(getField(scriptlessPage, 'Your name')).toHaveValue('Ben Carter');
  expect((await owner.api.get(`/sessions/${session.id}`)).usedSeatCount).toBe(5);
  await scriptlessPage.close();
});

test('an enquiry reaches the bell and opens its answers', async ({ openApp, owner, page }) => {
  const form = await owner.api.post('/forms', { title: 'Enquiry' });
  const ownerPage = await openApp(owner, '/notifications');

  await page.goto(form.publicUrl);
  await fillVisitorDetails(page, { name: 'Sofia Reyes', phone: '8555 0163' });
  await getButton(page, 'Send').click();

  await getButton(ownerPage, /Sofia Reyes sent a form/).click();
  await expect(getButton(ownerPage, /Sofia Reyes.*\+65 8555 0163/)).toBeVisible();
});

test('an admin builds a form and reads what a visitor submits without JavaScript', async ({
  browser,
  openApp,
  owner,
}) => {
  await createMondaySession(owner, { serviceIds: [(await createService(owner, { name: 'Barre' })).id] });
  const page = await openApp(owner, '/forms');
  await getButton(page, 'Create a form').click();
  await getField(page, 'Title').fill('Trial <b>class</b>');
  await addFormField(page, 'Session picker');
  await page.getByRole('checkbox', { name: 'Barre' }).click();
  await addFormField(page, 'Choice');
  await getField(page, 'Question').fill('Level');
  await getField(page, 'Options').fill('Beginner\nAdvanced');
  await getButton(page, 'Move Level up').click();
  await getButton(page, 'Save').click();
  await expect(getVisibleText(page, 'No submissions yet')).toBeVisible();

  const visitorPage = await browser.newPage({ javaScriptEnabled: false });
  await visitorPage.goto((await owner.api.get('/forms')).items[0].publicUrl);
  await expect(visitorPage.getByRole('heading')).toHaveText('Trial <b>class</b>');
  await expect(visitorPage.locator('legend')).toHaveText([/Level/, /Choose a session/]);
  await fillVisitorDetails(visitorPage, { name: 'Sofia Reyes', phone: '8555 0163' });
  await visitorPage.getByRole('radio', { name: 'Advanced' }).check();
  await visitorPage.getByRole('radio', { name: /Barre/ }).check();
  await getButton(visitorPage, 'Book').click();

  await expect(getButton(page, /Sofia Reyes/)).toBeVisible();
  await expect(getVisibleText(page, 'Advanced')).toBeVisible();
  await expect(getVisibleText(page, /^Barre, Mon .*10:00 – 11:00$/)).toBeVisible();
  await visitorPage.close();
});
