import { getButton, openTab } from '../support/actions';
import { createColleague } from '../support/api';
import { getConversationRow } from '../support/inbox';
import { connectChannel, receiveMessage } from '../support/meta';
import { addMondayBlock, createMondaySession, createService, getUpcomingMonday } from '../support/schedule';
import { captureScreen, NARROW_VIEWPORT, setTimeOfDay, test } from './capture';

const LONG_NAME = 'Alexandria Wolfeschlegelstein-Montgomery';
const LONG_TITLE = 'Prenatal and postnatal reformer for returning beginners';
const SENDERS = [
  { name: '陈美玲', phone: '+6585550101', text: '请问星期六上午有普拉提课吗？我想带我的妹妹一起来 🙏' },
  { name: 'فاطمة عبد الرحمن', phone: '+6585550102', text: 'مرحبا، هل يوجد مكان في حصة يوم الجمعة صباحا؟' },
  { name: LONG_NAME, phone: '+6585550103', text: `Is this it? https://oak.example/${'timetable'.repeat(8)}` },
];

async function fillWorkspace(owner) {
  const name = 'Oak Studio Pilates, Yoga and Physiotherapy at Tiong Bahru';
  await owner.api.put('/workspaces/current', { name, timeZone: 'Asia/Singapore', country: 'SG' });
  const member = await createColleague(owner, { name: 'Nurul Aisyah binte Mohamed Abdul Rahman', role: 'admin' });
  await addMondayBlock(owner, member);
  await owner.api.post('/team-channels', { name: 'weekend-front-desk-and-cover-requests' });
  const channel = await connectChannel(owner);
  const bookings = [];
  for (const sender of SENDERS) {
    const tags = ['Unlimited monthly membership', '产后恢复'];
    const customer = await owner.api.post('/customers', { name: sender.name, phones: [sender.phone], tags });
    bookings.push({ customerId: customer.id, guestCount: 1 });
    await receiveMessage(channel, sender);
  }
  const serviceIds = [(await createService(owner, { name: LONG_TITLE })).id];
  const location = 'The upstairs studio behind the reception desk';
  await createMondaySession(owner, { title: LONG_TITLE, serviceIds, staffIds: [member.id], location, bookings });
  await member.api.patch('/me', { calendarAnchor: getUpcomingMonday() });
  return member;
}

test('long names, Chinese and Arabic on the smallest phone', async ({ openApp, owner }) => {
  const page = await openApp(await fillWorkspace(owner));
  await page.setViewportSize(NARROW_VIEWPORT);
  const captureDetail = async (button, name) => {
    await button.click();
    await getButton(page, 'Back').waitFor();
    await captureScreen(page, `long-${name}`);
    await getButton(page, 'Back').click();
  };

  await getConversationRow(page, LONG_NAME).waitFor();
  await captureScreen(page, 'long-inbox');
  await captureDetail(getButton(page, /^Notifications/), 'notifications');
  await captureDetail(getConversationRow(page, LONG_NAME), 'conversation');
  await captureDetail(getConversationRow(page, SENDERS[1].name), 'conversation-arabic');

  // The calendar opens near the current time, and the session is at 10:00.
  await setTimeOfDay(page, '10:41');
  await page.reload();
  const tabs = [
    { tabName: 'Schedule', rowName: /^Prenatal/, detailName: 'session' },
    { tabName: 'Customers', rowName: /Alexandria/, detailName: 'customer' },
    { tabName: 'Channels', rowName: /^weekend/, detailName: 'channel' },
    { tabName: 'Profile', rowName: /^Team/, detailName: 'team' },
  ];
  for (const { tabName, rowName, detailName } of tabs) {
    await openTab(page, tabName);
    await getButton(page, rowName).waitFor();
    await captureScreen(page, `long-${tabName.toLowerCase()}`);
    await captureDetail(getButton(page, rowName), detailName);
  }
});
