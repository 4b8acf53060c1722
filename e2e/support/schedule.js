import { getButton, getVisibleText } from './actions';

const DAY_MS = 24 * 60 * 60 * 1000;
/** Test workspaces are in Singapore, which has no clock changes. */
const UTC_OFFSET = '+08:00';

/** Returns the wall-clock date of a Monday that is at least two days ahead. */
export function getUpcomingMonday() {
  const dates = Array.from({ length: 7 }, (_, index) => new Date(Date.now() + (index + 3) * DAY_MS));
  return dates
    .find((date) => date.getUTCDay() === 1)
    .toISOString()
    .slice(0, 10);
}

export function createService(owner, fields) {
  return owner.api.post('/services', {
    name: 'Reformer',
    durationMin: 60,
    colour: '#17CBE8',
    isPublic: true,
    ...fields,
  });
}

/** Adds a roster block on Mondays from 9:00 to 12:00. */
export function addMondayBlock(owner, member, { forBooking = true } = {}) {
  const block = { weekday: 0, startTime: '09:00', endTime: '12:00', forBooking, forRostering: true };
  return owner.api.post(`/members/${member.id}/roster`, block);
}

/** Creates a session on the upcoming Monday from 10:00 to 11:00, with a new service unless `serviceIds` is given. */
export async function createMondaySession(owner, { serviceIds, ...fields } = {}) {
  return owner.api.post('/sessions', {
    title: 'Reformer Basics',
    serviceIds: serviceIds ?? [(await createService(owner)).id],
    start: `${getUpcomingMonday()}T10:00${UTC_OFFSET}`,
    end: `${getUpcomingMonday()}T11:00${UTC_OFFSET}`,
    capacity: 6,
    ...fields,
  });
}

export function getDialog(page, name) {
  return page.getByRole('dialog', { name, exact: true });
}

/** Waits for the sheet to close, because it covers the screen until then. */
export async function chooseStaff(page, name) {
  await getButton(page, /^Staff:/).click();
  await page.getByRole('checkbox', { name }).click();
  await getButton(page, 'Done').click();
  await getDialog(page, 'Staff').waitFor({ state: 'detached' });
}

export async function addAttendee(page, name) {
  await getButton(page, 'Add attendee').click();
  await getVisibleText(getDialog(page, 'Add an attendee'), name).click();
  await getDialog(page, 'Add an attendee').waitFor({ state: 'detached' });
}
