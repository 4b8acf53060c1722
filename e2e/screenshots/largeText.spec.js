import { getButton, setOffline } from '../support/actions';
import { API_URL } from '../support/environment';
import { SEEDED_SCREENS, visitSeededScreen } from '../support/seededScreens';
import { captureScreen, logInToSeed, test } from './capture';

const FONT_SCALE = 2;
/** As wide as an iPhone SE, and tall enough to show what the phone scrolls to. */
const VIEWPORT = { width: 375, height: 1200 };

test.use({ viewport: VIEWPORT, fontScale: FONT_SCALE });

for (const [screenName, { path }] of Object.entries(SEEDED_SCREENS)) {
  test(`${screenName} with large text`, async ({ openApp }) => {
    const page = await openApp(await logInToSeed(), path);
    await visitSeededScreen(page, screenName, (viewName) => captureScreen(page, `large-${viewName}`));
  });
}

test('sign-in with large text', async ({ openApp }) => {
  const page = await openApp(null);
  await getButton(page, 'Sign in').click();
  await captureScreen(page, 'large-sign-in');
});

test('error state with large text on a small phone', async ({ openApp }) => {
  const failRequest = (route) => route.fulfill({ status: 503, json: { code: 'unavailable' } });
  const page = await openApp(await logInToSeed(), '/inbox', { routes: [[`${API_URL}/conversations?*`, failRequest]] });
  await page.setViewportSize({ ...VIEWPORT, height: 667 });
  await getButton(page, 'Retry').waitFor();
  await setOffline(page, true);
  await captureScreen(page, 'large-error');
});

test('dialog with large text', async ({ openApp }) => {
  const page = await openApp(await logInToSeed(), '/preferences');
  await getButton(page, 'Sign out').click();
  await captureScreen(page, 'large-dialog');
});
