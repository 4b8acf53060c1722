import { getButton, getField, getVisibleText } from '../support/actions';
import { addFormField, fillVisitorDetails } from '../support/customers';
import { API_URL } from '../support/environment';
import { captureNarrowScreen, captureScreen, logInToSeed, test } from './capture';

test('forms and builder', async ({ openApp }) => {
  const page = await openApp(await logInToSeed(), '/forms');
  await getButton(page, /Book a trial class/).waitFor();
  await captureScreen(page, 'forms');
  await getButton(page, /Book a trial class/).click();
  await getVisibleText(page, 'Amelia Koh').waitFor();
  await captureScreen(page, 'form-submissions');
  await getButton(page, 'Edit').click();
  await captureScreen(page, 'form-builder');
  await getButton(page, /^Choose a session/).click();
  await getButton(page, 'Remove Choose a session').scrollIntoViewIfNeeded();
  await captureScreen(page, 'form-builder-picker');
  await captureNarrowScreen(page, 'form-builder-picker');
  await getButton(page, 'Add a field').click();
  await captureScreen(page, 'form-builder-types');
});

test('first form', async ({ openApp, owner }) => {
  const page = await openApp(owner, '/forms');
  await getVisibleText(page, 'No forms yet').waitFor();
  await captureScreen(page, 'forms-empty');
  await getButton(page, 'Create a form').click();
  await addFormField(page, 'Choice');
  await getButton(page, 'Save').click();
  await captureScreen(page, 'form-builder-errors');
  await getField(page, 'Title').fill('Enquiry');
  await getField(page, 'Question').fill('Level');
  await getField(page, 'Options').fill('Beginner\nAdvanced');
  await getButton(page, 'Save').click();
  await getVisibleText(page, 'No submissions yet').waitFor();
  await page.getByText('Form saved').waitFor({ state: 'hidden' });
  await captureNarrowScreen(page, 'form-empty');
});

test('concurrent edit of a form', async ({ openApp, owner }) => {
  const form = await owner.api.post('/forms', { title: 'Enquiry' });
  const page = await openApp(owner, `/forms/edit?formId=${form.id}`);
  await getField(page, 'Title').fill('Ask us anything');
  await owner.api.put(`/forms/${form.id}`, { ...form, description: 'We reply within a day.' });
  await getButton(page, 'Save').click();
  await getButton(page, 'Reload').waitFor();
  await captureNarrowScreen(page, 'form-builder-conflict');
});

test('public form', async ({ page }) => {
  await page.goto(`${API_URL}/f/trial`);
  await fillVisitorDetails(page, { name: 'Elena Reyes', phone: '8555' });
  await page
    .getByRole('radio', { name: /[3-9] left/ })
    .first()
    .check();
  await captureScreen(page, 'public-form');
  await page.getByText('Later times').first().click();
  await getButton(page, 'Add a guest').click();
  await getButton(page, 'Book 2 places').scrollIntoViewIfNeeded();
  await captureScreen(page, 'public-form-guests');
  await getButton(page, 'Book 2 places').click();
  await captureNarrowScreen(page, 'public-form-error');
  await fillVisitorDetails(page, { name: 'Elena Reyes', phone: '8555 0164' });
  await getButton(page, 'Book 2 places').click();
  await captureScreen(page, 'public-form-confirmation');
  await page.goto(`${API_URL}/f/open-day`);
  await captureScreen(page, 'public-form-closed');
});
