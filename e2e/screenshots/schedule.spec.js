import { getButton, getField, setOffline } from '../support/actions';
import { createColleague } from '../support/api';
import { receiveConversation } from '../support/conversations';
import { pickValue } from '../support/datePicker';
import { addMondayBlock, chooseStaff, createMondaySession, getDialog } from '../support/schedule';
import { captureNarrowScreen, captureScreen, logInToSeed, setTimeOfDay, test } from './capture';

const HALF_HOUR_MS = 30 * 60 * 1000;
const WEEK_MS = 7 * 24 * 60 * 60 * 1000;

async function closeSheet(page) {
  const sheetCount = await page.getByRole('dialog').count();
  await getButton(page, 'Close').last().click();
  await page
    .getByRole('dialog')
    .nth(sheetCount - 1)
    .waitFor({ state: 'detached' });
}

async function listSeededSessions(member) {
  const [start, end] = [0, WEEK_MS].map((offsetMs) => new Date(Date.now() + offsetMs).toISOString());
  return (await member.api.get(`/sessions?start=${start}&end=${end}`)).items;
}

test('calendar', async ({ openApp }) => {
  const member = await logInToSeed('admin');
  await member.api.patch('/me', { calendarSpan: 3, calendarAnchor: null });
  const page = await openApp(member, '/schedule');
  await setTimeOfDay(page, '10:41');
  await page.reload();
  await getButton(page, /^Mat Pilates/)
    .first()
    .waitFor();
  await captureScreen(page, 'schedule');
  await getButton(page, /^Today, /).click();
  await captureScreen(page, 'schedule-day');
  await captureNarrowScreen(page, 'schedule-day');
  await closeSheet(page);
  await getButton(page, 'Go to date').click();
  await captureScreen(page, 'schedule-date');
  await closeSheet(page);
  await getButton(page, /^Staff filter/).click();
  await captureScreen(page, 'schedule-staff');
  await closeSheet(page);
  await getButton(page, /^Days shown/).click();
  await captureScreen(page, 'schedule-span');
  await closeSheet(page);
  for (const span of [7, 9]) {
    await getButton(page, /^Days shown/).click();
    await page.getByRole('radio', { name: `${span} days` }).click();
    await captureScreen(page, `schedule-${span}-days`);
  }
  await captureNarrowScreen(page, 'schedule-9-days');
});

test('calendar at night', async ({ openApp }) => {
  const page = await openApp(await logInToSeed('staff'), '/schedule');
  await setTimeOfDay(page, '00:30');
  await page.reload();
  await getButton(page, /places taken$/)
    .first()
    .waitFor();
  await captureScreen(page, 'schedule-night');
});

test('empty calendar', async ({ owner, openApp }) => {
  const page = await openApp(owner, '/schedule');
  await getButton(page, /^Days shown/).waitFor();
  await captureScreen(page, 'schedule-empty');
  await page.goto('/session-editor');
  await getButton(page, 'Back').waitFor();
  await captureScreen(page, 'session-editor-no-service');
});

test('session', async ({ openApp }) => {
  const member = await logInToSeed();
  const sessions = await listSeededSessions(member);
  const session = sessions.find(({ services }) => services.map(({ name }) => name).join() === 'Reformer,Stretch');
  const page = await openApp(member, `/sessions/${session.id}`);
  await getButton(page, 'Edit').waitFor();
  await captureScreen(page, 'session');
  await captureNarrowScreen(page, 'session');
  await getButton(page, /^Maya Tan/).click();
  await captureScreen(page, 'session-booking');
  await getButton(page, 'Move to another session').click();
  await captureScreen(page, 'session-move');
  await closeSheet(page);
  await getButton(page, 'Cancel session').click();
  await captureScreen(page, 'session-cancel-scope');
  await closeSheet(page);
  await getButton(page, 'Edit').click();
  await captureScreen(page, 'session-editor');
  await captureNarrowScreen(page, 'session-editor');
  await getButton(page, /^Staff:/).click();
  await captureScreen(page, 'session-editor-staff');
  await closeSheet(page);
  await getField(page, 'Capacity').fill('3');
  await getField(page, 'Notes').scrollIntoViewIfNeeded();
  await setOffline(page, true);
  await captureScreen(page, 'session-editor-offline');
});

test('waitlist', async ({ openApp }) => {
  const member = await logInToSeed();
  const sessions = await listSeededSessions(member);
  const session = sessions.findLast(({ availableSeatCount, capacity }) => availableSeatCount === 0 && capacity > 1);
  const page = await openApp(member, `/sessions/${session.id}`);
  await getButton(page, 'Cancel session').scrollIntoViewIfNeeded();
  await captureScreen(page, 'session-waitlist');
  await getButton(page, 'Add to waitlist').click();
  await getButton(page.getByRole('dialog'), /Aisha Rahman/).click();
  await captureScreen(page, 'session-full');
});

test('repeat with a conflict', async ({ owner, openApp }) => {
  const colleague = await createColleague(owner);
  await addMondayBlock(owner, colleague);
  const session = await createMondaySession(owner, { staffIds: [colleague.id] });
  const page = await openApp(owner, `/session-editor?start=${session.start}`);
  await page.getByRole('checkbox', { name: 'Reformer' }).click();
  await pickValue(page, 'Start time', '10:30');
  await chooseStaff(page, colleague.name);
  await getButton(page, /^Repeat:/).click();
  await page.getByRole('radio', { name: 'Weekly, until a date' }).click();
  await getDialog(page, 'Repeat').waitFor({ state: 'detached' });
  await page.getByRole('checkbox', { name: 'Friday' }).click();
  await getButton(page, /^Show more/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'session-editor-repeat');
  await captureNarrowScreen(page, 'session-editor-repeat');
  await getButton(page, 'Save').click();
  await captureScreen(page, 'session-editor-unavailable');
  await closeSheet(page);
  await page.getByRole('checkbox', { name: 'Friday' }).click();
  await getButton(page, /^Repeat until/).click();
  await captureScreen(page, 'date-picker');
  await getButton(page, 'Cancel').click();
  await getButton(page, 'Save').click();
  await captureScreen(page, 'session-editor-overlap');
});

test('booking from a conversation', async ({ openApp }) => {
  const member = await logInToSeed();
  const [conversation] = (await member.api.get('/conversations?q=Maya')).items;
  const page = await openApp(member, `/conversations/${conversation.id}`);
  await getButton(page, 'Book').click();
  await captureScreen(page, 'book');
  await captureNarrowScreen(page, 'book');
  await closeSheet(page);
  await getButton(page, 'Open slots').click();
  await captureNarrowScreen(page, 'open-slots');
  await page.getByRole('checkbox').nth(1).click();
  await captureScreen(page, 'open-slots');
  await page
    .getByRole('button', { name: /^Book \w/ })
    .first()
    .click();
  await captureScreen(page, 'open-slots-confirm');
  await closeSheet(page);
  await getButton(page, 'Insert 1 slot').click();
  await getDialog(page, 'Open slots').waitFor({ state: 'detached' });
  await captureScreen(page, 'open-slots-inserted');
});

test('check-in', async ({ owner, openApp }) => {
  const [start, end] = [-1, 1].map((direction) => new Date(Date.now() + direction * HALF_HOUR_MS).toISOString());
  const names = ['Maya Tan', 'Wolfeschlegelsteinhausen Bergerdorff-Montgomery', '陈美玲'];
  const customers = await Promise.all(names.map((name) => owner.api.post('/customers', { name })));
  const bookings = customers.map(({ id }, index) => ({ customerId: id, guestCount: index }));
  const session = await createMondaySession(owner, { start, end, bookings, capacity: 30, notes: 'Bring grip socks.' });
  const page = await openApp(owner, `/sessions/${session.id}`);
  await page.getByRole('checkbox', { name: 'Check in Maya Tan' }).click();
  await captureScreen(page, 'session-check-in');
  await captureNarrowScreen(page, 'session-check-in', getButton(page, /^Wolfe/));
  await getButton(page, 'Edit').click();
  await captureNarrowScreen(page, 'session-editor-attendees', getButton(page, /^Remove Wolfe/));
});

test('a large session, cancelled', async ({ owner, openApp }) => {
  const names = Array.from({ length: 40 }, (_, index) => `Runner ${index + 1}`);
  const customers = await Promise.all(names.map((name) => owner.api.post('/customers', { name })));
  const bookings = customers.map(({ id }) => ({ customerId: id }));
  const session = await createMondaySession(owner, { bookings, capacity: 500 });
  const page = await openApp(owner, `/sessions/${session.id}`);
  await getButton(page, 'Show all 40').click();
  await captureScreen(page, 'session-all-attendees');
  await getButton(getDialog(page, 'Attendees'), /^Runner/)
    .first()
    .click();
  await captureScreen(page, 'session-all-attendees-booking');
  await closeSheet(page);
  await closeSheet(page);
  await getButton(page, 'Cancel session').click();
  await captureScreen(page, 'session-cancel');
  await getButton(page.getByRole('alertdialog'), 'Cancel session').click();
  await page.getByText('This session was cancelled.').scrollIntoViewIfNeeded();
  await captureScreen(page, 'session-cancelled');
});

test('open slots without a service', async ({ owner, openApp }) => {
  const page = await openApp(owner, (await receiveConversation(owner)).path);
  await getButton(page, 'Open slots').click();
  await captureScreen(page, 'open-slots-empty');
});
