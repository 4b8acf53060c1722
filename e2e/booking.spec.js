import { getButton, getField, getVisibleText } from './support/actions';
import { receiveConversation } from './support/conversations';
import { expect, test } from './support/fixtures';
import { listSentMessages } from './support/meta';
import { addMondayBlock, createMondaySession, createService } from './support/schedule';

test('an inbound question becomes a booked seat and a sent confirmation in four taps', async ({ owner, openApp }) => {
  const session = await createMondaySession(owner);
  const { channel, path } = await receiveConversation(owner, { name: 'Maya Tan', text: 'Hi, any slots Monday?' });
  const page = await openApp(owner, path);

  await getButton(page, 'Open slots').click();
  await getButton(page, /^Book Reformer/).click();
  await getButton(page, 'Confirm booking').click();
  await getButton(page, 'Send').click();

  await expect
    .poll(() => listSentMessages(channel))
    .toMatchObject([{ text: expect.stringMatching(/^Maya is booked for Reformer on Mon \d+ \w+ at 10:00\./) }]);
  const { bookings } = await owner.api.get(`/sessions/${session.id}`);
  expect(bookings).toMatchObject([{ customerName: 'Maya Tan', source: 'conversation' }]);
  await expect(getVisibleText(page, /^Next: .* Reformer Basics/)).toBeVisible();
});

test('booking a free time creates its session', async ({ owner, openApp }) => {
  await createService(owner, { name: 'Physio', durationMin: 45 });
  await addMondayBlock(owner, owner);
  const page = await openApp(owner, (await receiveConversation(owner)).path);
  await getButton(page, 'Open slots').click();
  await getButton(page, 'Physio').click();

  await getButton(page, /^Book Physio/)
    .first()
    .click();
  await getButton(page, 'Confirm booking').click();

  await getButton(page, /^Next: .* Physio/).click();
  await expect(getVisibleText(page, '1 of 1 place taken')).toBeVisible();
  await expect(getVisibleText(page, 'Booked from WhatsApp')).toBeVisible();
});

test('Book opens a new session for the sender and keeps the typed reply', async ({ owner, openApp }) => {
  await createService(owner);
  const page = await openApp(owner, (await receiveConversation(owner)).path);
  await getField(page, 'Message').fill('Of course!');
  await getButton(page, 'Book').click();

  await getButton(page, 'New session').click();
  await page.getByRole('checkbox', { name: 'Reformer' }).click();
  await getButton(page, 'Save').click();

  await expect(getField(page, 'Message')).toHaveValue(/^Of course!\n\nMaya is booked for Reformer/);
});
