import { getButton, getField } from '../support/actions';
import { pickValue } from '../support/datePicker';
import { createMondaySession, getDialog } from '../support/schedule';
import { captureNarrowScreen, captureScreen, test } from './capture';

const HOUR_MS = 60 * 60 * 1000;

/** Creates a session on the upcoming Monday in which Maya Tan is booked. */
async function createBookedSession(owner, fields) {
  const customer = await owner.api.post('/customers', { name: 'Maya Tan' });
  return createMondaySession(owner, { bookings: [{ customerId: customer.id }], ...fields });
}

test('new session', async ({ owner, openApp }) => {
  const session = await createMondaySession(owner, { location: 'Studio 1' });
  const page = await openApp(owner, `/session-editor?start=${session.start}`);
  await page.getByRole('checkbox', { name: 'Reformer' }).waitFor();
  await captureScreen(page, 'session-new');
  await getField(page, 'Room or location').fill('Studio 1');
  await getButton(page, 'Save').click();
  await captureScreen(page, 'session-new-errors');
  await page.getByRole('checkbox', { name: 'Reformer' }).click();
  await pickValue(page, 'Start time', '10:30');
  await getButton(page, 'Save').click();
  await getDialog(page, 'Room already in use').waitFor();
  await captureScreen(page, 'session-editor-room');
});

test('repeating an existing session', async ({ owner, openApp }) => {
  const page = await openApp(owner, `/sessions/${(await createBookedSession(owner)).id}`);
  await getButton(page, 'Edit').click();
  await getButton(page, /^Repeat:/).click();
  await captureScreen(page, 'session-editor-repeat-options');
  await page.getByRole('radio', { name: 'Weekly, a number of times' }).click();
  await getDialog(page, 'Repeat').waitFor({ state: 'detached' });
  await page.getByText(/dates, the last on/).waitFor();
  await getField(page, 'Notes').scrollIntoViewIfNeeded();
  await captureScreen(page, 'session-editor-repeat-existing');
  await getButton(page, 'Back').click();
  await captureScreen(page, 'session-editor-discard');
});

test('editing a series', async ({ owner, openApp }) => {
  const session = await createMondaySession(owner, { repeat: { count: 4 } });
  const page = await openApp(owner, `/sessions/${session.id}`);
  await getButton(page, 'Edit').click();
  await getField(page, 'Capacity').fill('8');
  await getButton(page, 'Save').click();
  await captureScreen(page, 'session-editor-scope');
});

test('adding an attendee', async ({ owner, openApp }) => {
  await owner.api.post('/customers', { name: 'Sofia Reyes', phones: ['+6585550163'] });
  const session = await createBookedSession(owner, { repeat: { count: 4 } });
  const page = await openApp(owner, `/sessions/${session.id}`);
  await getButton(page, 'Add').click();
  await captureScreen(page, 'session-attendee-picker');
  await getButton(page.getByRole('dialog'), /Sofia Reyes/).click();
  await getDialog(page, 'Add an attendee').waitFor({ state: 'detached' });
  await captureScreen(page, 'session-attendee-form');
});

test('cancelling a booking in a series', async ({ owner, openApp }) => {
  const session = await createBookedSession(owner, { repeat: { count: 4 } });
  const page = await openApp(owner, `/sessions/${session.id}`);
  await getButton(page, /^Maya Tan/).click();
  await getButton(page, 'Cancel booking').click();
  await captureScreen(page, 'session-booking-cancel-scope');
  await getButton(page, /^This one/).click();
  await captureScreen(page, 'session-booking-cancel');
});

test('moving a booking', async ({ owner, openApp }) => {
  const [start, end] = [2, 3].map((hourCount) => new Date(Date.now() + hourCount * HOUR_MS).toISOString());
  const session = await createBookedSession(owner);
  await createMondaySession(owner, { title: 'Barre', serviceIds: [session.services[0].id], start, end });
  const page = await openApp(owner, `/sessions/${session.id}`);
  await getButton(page, /^Maya Tan/).click();
  await getButton(page, 'Move to another session').click();
  await getButton(page, /Barre/).click();
  await captureScreen(page, 'session-move-confirm');
});

test('a waitlist entry that fits', async ({ owner, openApp }) => {
  const session = await createBookedSession(owner, { capacity: 1 });
  const customer = await owner.api.post('/customers', { name: 'Sofia Reyes' });
  await owner.api.post(`/sessions/${session.id}/waitlist`, { customerId: customer.id });
  const page = await openApp(owner, `/sessions/${session.id}`);
  await getButton(page, /^Maya Tan/).click();
  await getButton(page, 'Cancel booking').click();
  await getButton(page.getByRole('alertdialog'), 'Cancel booking').click();
  await getButton(page, 'Book Sofia Reyes').waitFor();
  await page.getByText('Booking cancelled').waitFor({ state: 'detached' });
  await captureNarrowScreen(page, 'session-waitlist-fits');
  await getButton(page, 'Remove Sofia Reyes').click();
  await captureScreen(page, 'session-waitlist-remove');
});
