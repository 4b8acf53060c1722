import { getButton, getField, getVisibleText, openTab, signIn } from './support/actions';
import { createColleague } from './support/api';
import { pickValue } from './support/datePicker';
import { expect, test } from './support/fixtures';
import {
  addAttendee,
  addMondayBlock,
  chooseStaff,
  createMondaySession,
  createService,
  getDialog,
  getUpcomingMonday,
} from './support/schedule';

async function openEditor(openApp, member, session) {
  const page = await openApp(member, `/sessions/${session.id}`);
  await getButton(page, 'Edit').click();
  await getField(page, 'Title').waitFor();
  return page;
}

test('a member with only a rostering block cannot be assigned to a session in it', async ({ owner, openApp }) => {
  await addMondayBlock(owner, await createColleague(owner), { forBooking: false });
  await createService(owner);
  const page = await openApp(owner, '/schedule');
  await getButton(page, 'New session').click();
  await page.getByRole('checkbox', { name: 'Reformer' }).click();
  await pickValue(page, 'Start date', getUpcomingMonday());
  await pickValue(page, 'Start time', '10:00');
  await chooseStaff(page, 'Noor Aziz');

  await getButton(page, 'Save').click();

  await expect(getDialog(page, 'Not available for booking')).toContainText('Rostered, but not available for booking');
  const day = `start=${getUpcomingMonday()}T00:00Z&end=${getUpcomingMonday()}T23:00Z`;
  expect((await owner.api.get(`/sessions?${day}`)).items).toEqual([]);
});

test("both services of a session show on its detail and in the customer's history", async ({ owner, openApp }) => {
  await createService(owner, { name: 'Physio', durationMin: 45 });
  await createService(owner, { name: 'Massage', durationMin: 90 });
  await owner.api.post('/customers', { name: 'Maya Tan' });
  const page = await openApp(owner, `/session-editor?start=${getUpcomingMonday()}T02:00:00Z`);
  await page.getByRole('checkbox', { name: 'Physio' }).click();
  await page.getByRole('checkbox', { name: 'Massage' }).click();
  await getField(page, 'Title').fill('Recovery');
  await addAttendee(page, 'Maya Tan');

  await getButton(page, 'Save').click();

  await expect(getVisibleText(page, '10:00 – 11:30')).toBeVisible();
  await expect(getVisibleText(page, /^(Physio|Massage)$/)).toHaveCount(2);
  await getButton(page, /^Maya Tan/).click();
  await getButton(page, 'View customer').click();
  await expect(getButton(page, /Recovery/)).toContainText(/Physio.*Massage/);
});

test('the calendar opens with the chosen span after signing in on another device', async ({ owner, openApp }) => {
  const firstDevice = await openApp(owner, '/schedule');
  await getButton(firstDevice, 'Days shown: 3').click();
  await firstDevice.getByRole('radio', { name: '7 days' }).click();
  await openTab(firstDevice, 'Profile');
  await getButton(firstDevice, /^Preferences/).click();
  await getButton(firstDevice, 'Sign out').click();
  await getButton(firstDevice.getByRole('alertdialog'), 'Sign out').click();
  await getField(firstDevice, 'Email').waitFor();

  const secondDevice = await openApp(null);
  await signIn(secondDevice, owner);
  await openTab(secondDevice, 'Schedule');

  await expect(getButton(secondDevice, 'Days shown: 7')).toBeVisible();
  await expect(getButton(secondDevice, /day \d+ \w+$/)).toHaveCount(7);
});

test('a swipe shows the next days, with a session that a colleague adds', async ({ owner, openApp }) => {
  const previousFriday = new Date(Date.parse(getUpcomingMonday()) - 3 * 24 * 60 * 60 * 1000);
  await owner.api.patch('/me', { calendarAnchor: previousFriday.toISOString().slice(0, 10) });
  const page = await openApp(owner, '/schedule');
  await getButton(page, /Friday/).waitFor();

  await page.mouse.move(340, 450);
  await page.mouse.down();
  await page.mouse.move(90, 450, { steps: 12 });
  await page.mouse.up();
  await createMondaySession(owner);

  await getButton(page, /^Monday/).click();
  await expect(getButton(page.getByRole('dialog'), /Reformer Basics/)).toContainText('10:00 – 11:00');
});

test('a booking made while the editor is open survives the save', async ({ owner, openApp }) => {
  const session = await createMondaySession(owner);
  const sofia = await owner.api.post('/customers', { name: 'Sofia Reyes' });
  await owner.api.post('/customers', { name: 'Maya Tan' });
  const page = await openEditor(openApp, owner, session);
  await getField(page, 'Title').fill('Reformer Plus');
  await addAttendee(page, 'Maya Tan');

  await owner.api.post(`/sessions/${session.id}/bookings`, { customerId: sofia.id, guestCount: 1 });
  await getButton(page, 'Save').click();

  await expect(page.getByRole('heading', { name: 'Reformer Plus' })).toBeVisible();
  const { bookings } = await owner.api.get(`/sessions/${session.id}`);
  expect(bookings.map((booking) => booking.customerName)).toEqual(['Sofia Reyes', 'Maya Tan']);
});

test('a single session becomes a class on three weekdays', async ({ owner, openApp }) => {
  const page = await openEditor(openApp, owner, await createMondaySession(owner, { location: 'Studio 1' }));
  await getButton(page, /^Repeat:/).click();
  await page.getByRole('radio', { name: 'Weekly, a number of times' }).click();
  await getDialog(page, 'Repeat').waitFor({ state: 'detached' });
  await page.getByRole('checkbox', { name: 'Wednesday' }).click();
  await page.getByRole('checkbox', { name: 'Friday' }).click();

  await getButton(page, 'Save').click();

  await expect(getVisibleText(page, 'Repeats on Mondays, Wednesdays and Fridays')).toBeVisible();
});

test('a concurrent edit is refused until the session is reloaded', async ({ owner, openApp }) => {
  const session = await createMondaySession(owner);
  const page = await openEditor(openApp, owner, session);
  await getField(page, 'Title').fill('Reformer Plus');
  const colleague = await createColleague(owner);
  await colleague.api.put(`/sessions/${session.id}`, { ...session, location: 'Studio 2' });

  await getButton(page, 'Save').click();

  await expect(getVisibleText(page, 'Changed by someone else, reload')).toBeVisible();
  await getButton(page, 'Reload').click();
  await expect(getField(page, 'Room or location')).toHaveValue('Studio 2');
  await getButton(page, 'Save').click();
  await expect
    .poll(() => owner.api.get(`/sessions/${session.id}`))
    .toMatchObject({ title: 'Reformer Plus', location: 'Studio 2' });
});
