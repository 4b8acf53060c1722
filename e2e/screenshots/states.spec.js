import { getButton, getVisibleText, setOffline } from '../support/actions';
import { API_URL } from '../support/environment';
import { captureScreen, logInToSeed, test } from './capture';

const MISSING_ID = '00000000-0000-4000-8000-000000000000';
/** The requests that the app needs before it shows any screen. */
const STARTUP_PATH_PATTERN = /^\/(me|members|workspaces\/current|socket\.io\/?)$/;

const LIST_PATHS = {
  inbox: '/inbox',
  schedule: '/schedule',
  customers: '/customers',
  channels: '/channels',
  notifications: '/notifications',
  roster: '/roster',
  connections: '/settings/channels',
  services: '/settings/services',
  forms: '/forms',
  'ai-voice': '/settings/ai-voice',
  'saved-replies': '/settings/saved-replies',
  notices: '/settings/automatic-messages',
  'session-editor': '/session-editor',
};
const DETAIL_PATHS = {
  conversation: `/conversations/${MISSING_ID}`,
  session: `/sessions/${MISSING_ID}`,
  customer: `/customers/${MISSING_ID}`,
  channel: `/channels/${MISSING_ID}`,
  form: `/forms/${MISSING_ID}`,
};

const isScreenRequest = (url) => url.origin === API_URL && !STARTUP_PATH_PATTERN.test(url.pathname);

for (const [name, path] of Object.entries({ ...LIST_PATHS, ...DETAIL_PATHS })) {
  test(`${name} while loading, after an error and offline`, async ({ openApp }) => {
    let releaseRequests;
    const release = new Promise((resolve) => {
      releaseRequests = resolve;
    });
    const failRequest = async (route) => {
      await release;
      await route.fulfill({ status: 503, json: { code: 'unavailable' } });
    };
    const page = await openApp(await logInToSeed(), path, { routes: [[isScreenRequest, failRequest]] });
    await getButton(page, /^(Back|Notifications)/).waitFor();
    await captureScreen(page, `state-loading-${name}`);

    releaseRequests();
    await getButton(page, 'Retry').first().waitFor();
    await captureScreen(page, `state-error-${name}`);

    await page.context().unrouteAll({ behavior: 'ignoreErrors' });
    await setOffline(page, true);
    await getButton(page, 'Retry').first().click();
    await captureScreen(page, `state-offline-${name}`);
  });
}

for (const [name, path] of Object.entries(DETAIL_PATHS)) {
  test(`deleted ${name}`, async ({ openApp }) => {
    const page = await openApp(await logInToSeed(), path);
    await getVisibleText(page, /^Can't find/).waitFor();
    await captureScreen(page, `state-deleted-${name}`);
  });
}

test('admin screen opened by staff', async ({ openApp }) => {
  const page = await openApp(await logInToSeed('staff'), '/forms');
  await getButton(page, 'Go back').waitFor();
  await captureScreen(page, 'state-admins-only');
});

test('workspace that fails to load', async ({ openApp }) => {
  const failRequest = (route) => route.fulfill({ status: 503, json: { code: 'unavailable' } });
  const page = await openApp(await logInToSeed(), '/inbox', { routes: [[`${API_URL}/members`, failRequest]] });
  await getButton(page, 'Switch workspace').waitFor();
  await captureScreen(page, 'state-error-workspace');
});
