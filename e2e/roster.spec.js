import { getButton, getField, getVisibleText, openTab, setOffline } from './support/actions';
import { createColleague } from './support/api';
import { pickValue } from './support/datePicker';
import { expect, test } from './support/fixtures';

const MONDAY_BLOCK = { weekday: 0, startTime: '09:00', endTime: '17:00', forBooking: true, forRostering: true };
const MONDAY_DATE = '2099-01-05';

function createService(owner) {
  return owner.api.post('/services', { name: 'Barre', durationMin: 60, colour: '#F472B6' });
}

test('an admin adds a service and retires it', async ({ owner, openApp }) => {
  const page = await openApp(owner);
  await openTab(page, 'Profile');
  await getButton(page, /^Services/).click();
  await getButton(page, 'Add a service').click();
  await getField(page, 'Name').fill('Reformer');
  await getField(page, 'Duration in minutes').fill('50');
  await page.getByRole('radio', { name: /^Public/ }).click();
  await getButton(page, 'Save service').click();

  await getButton(page, /Reformer\s*50 min/).click();
  await getButton(page, 'Retire service').click();
  await getButton(page, 'Retire').click();

  await expect(page.getByRole('heading', { name: 'Retired' })).toBeVisible();
});

test("hours that an admin adds and copies appear on the staff member's open roster", async ({ owner, openApp }) => {
  const staffPage = await openApp(await createColleague(owner), '/roster');
  await expect(getVisibleText(staffPage, /Ask an admin/)).toBeVisible();
  const page = await openApp(owner, '/roster');
  await getButton(page, 'Noor').click();

  await getButton(page, 'Add hours on Monday').click();
  await pickValue(page, 'End', '12:00');
  await page.getByRole('radio', { name: /Available for rostering/ }).click();
  await getButton(page, 'Save hours').click();
  await getButton(page, 'Monday hours').click();
  await getButton(page, 'Copy to other days').click();
  await page.getByRole('checkbox', { name: 'Thursday' }).click();
  await getButton(page, 'Copy hours').click();

  await expect(getButton(staffPage, 'Thursday, 9:00 – 12:00, Available for rostering')).toBeVisible();
});

test('time off lists its sessions until they are cancelled', async ({ owner, openApp }) => {
  await owner.api.post(`/members/${owner.id}/roster`, MONDAY_BLOCK);
  const session = await owner.api.post('/sessions', {
    title: 'Morning Barre',
    serviceIds: [(await createService(owner)).id],
    start: `${MONDAY_DATE}T10:00+08:00`,
    end: `${MONDAY_DATE}T11:00+08:00`,
    staffIds: [owner.id],
    capacity: 8,
  });
  const page = await openApp(owner, '/roster');

  await getButton(page, 'Add').click();
  await getButton(page, /^Time off/).click();
  await pickValue(page, 'First day', MONDAY_DATE);
  await getButton(page, 'Add time off').click();

  await expect(getButton(page, /Morning Barre\s*Mon 5 Jan, 10:00 – 11:00/)).toBeVisible();
  await getButton(page.getByRole('dialog', { name: 'Sessions that need cover' }), 'Close').click();
  await expect(getVisibleText(page, '1 session needs cover')).toBeVisible();
  await owner.api.post(`/sessions/${session.id}/cancel`, {});
  await expect(getVisibleText(page, '1 session needs cover')).toBeHidden();
});

test('an admin extends time off', async ({ owner, openApp }) => {
  const period = { start: `${MONDAY_DATE}T00:00+08:00`, end: '2099-01-06T00:00+08:00' };
  await owner.api.post(`/members/${owner.id}/availability-exceptions`, { kind: 'timeOff', ...period });
  const page = await openApp(owner, '/roster');
  await getButton(page, /^Mon 5 Jan/).click();
  await pickValue(page, 'Last day', '2099-01-07');

  await getButton(page, 'Save time off').click();

  await expect(getButton(page, /^Mon 5 Jan – Wed 7 Jan/)).toBeVisible();
});

test('a roster change made offline is refused and can be saved after reconnecting', async ({ owner, openApp }) => {
  const page = await openApp(owner, '/roster');
  await getButton(page, 'Add hours on Tuesday').click();
  await setOffline(page, true);
  await getButton(page, 'Save hours').click();
  await expect(page.getByRole('alert')).toContainText("You're offline");

  await setOffline(page, false);
  await getButton(page, 'Save hours').click();

  await expect(getButton(page, /^Tuesday, 9:00 – 17:00/)).toBeVisible();
});
