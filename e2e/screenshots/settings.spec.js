import { getButton, getField, getVisibleText } from '../support/actions';
import { connectChannel } from '../support/meta';
import { bookAndSendNotices, receiveStopReply } from '../support/notices';
import { captureNarrowScreen, captureScreen, logInToSeed, test } from './capture';

const UNREACHED_NAMES = ['Amelia Koh', 'Daniel Okafor', 'Elena Reyes', 'Hana Sato', 'Liam Walsh', 'Sofia Reyes'];

test('new service', async ({ openApp, owner }) => {
  const page = await openApp(owner, '/settings/services');
  await getButton(page, 'Add a service').click();
  await getField(page, 'Name').fill('Reformer');
  await captureScreen(page, 'service-new');
  await getButton(page, 'Save service').click();
  await captureNarrowScreen(page, 'service-new');
});

test('business details changed by a colleague', async ({ openApp, owner }) => {
  const page = await openApp(owner, '/workspace');
  await getField(page, 'Business name').fill('Oak Pilates');
  await owner.api.put('/workspaces/current', { name: 'Oak Studio', timeZone: 'Asia/Kuala_Lumpur', country: 'MY' });
  await getButton(page, 'Save').click();
  await getButton(page, 'Reload').waitFor();
  await captureScreen(page, 'workspace-conflict');
});

test('many unreached customers', async ({ openApp, owner }) => {
  const connectionId = (await connectChannel(owner)).id;
  await owner.api.put('/notice-settings', { connectionId, enabledKinds: ['confirmation'], reminderLeadHours: 24 });
  await bookAndSendNotices(
    owner,
    UNREACHED_NAMES.map((name) => ({ name })),
  );
  const page = await openApp(owner, '/settings/automatic-messages');
  await getButton(page, 'See all').waitFor();
  await captureScreen(page, 'notices-many-unreached');
  await captureNarrowScreen(page, 'notices-many-unreached');
  await getButton(page, 'See all').click();
  await captureScreen(page, 'unreached-customers');
});

test('STOP reply', async ({ openApp, owner }) => {
  const page = await openApp(owner, (await receiveStopReply(owner)).path);
  await getVisibleText(page, 'The customer turned automatic messages off').waitFor();
  await captureScreen(page, 'conversation-opt-out');
});

test('first saved reply', async ({ openApp, owner }) => {
  const page = await openApp(owner, '/settings/saved-replies');
  await getVisibleText(page, /^No saved replies/).waitFor();
  await captureScreen(page, 'saved-replies-empty');
});

test('deleting a saved reply', async ({ openApp }) => {
  const page = await openApp(await logInToSeed(), '/settings/saved-replies');
  await getButton(page, /^Directions/).click();
  await getButton(page, 'Delete reply').click();
  await captureScreen(page, 'saved-reply-delete');
});
