import accounts from '../../dev/accounts.json';
import { logInAsMember } from '../support/api';
import { test as baseTest } from '../support/fixtures';

const ANIMATION_DURATION_MS = 600;
const READ_MARK_ROUTE = [
  /\/(read|read-cursor)$/,
  (route) => (route.request().method() === 'GET' ? route.fallback() : route.fulfill({ status: 409, json: {} })),
];

export const NARROW_VIEWPORT = { width: 320, height: 640 };

/** Rejects read marks, so that the seed's unread counts do not depend on which tests ran before. */
export const test = baseTest.extend({
  openApp: ({ openApp }, use) =>
    use((member, path, { routes = [] } = {}) => openApp(member, path, { routes: [READ_MARK_ROUTE, ...routes] })),
});

/** Signs in to the seeded studio as 'owner', 'admin' or 'staff'. */
export function logInToSeed(role = 'owner') {
  return logInAsMember(accounts[role]);
}

/** On a busy machine a sheet can still be sliding after ANIMATION_DURATION_MS. */
function waitForSheetsToStop(page) {
  return page.evaluate(async () => {
    const getOffsets = () =>
      Array.from(document.querySelectorAll('[role="dialog"]'), (sheet) => sheet.getBoundingClientRect().top).join();
    const waitForFrame = () => new Promise(requestAnimationFrame);
    let previousOffsets;
    while (previousOffsets !== getOffsets()) {
      previousOffsets = getOffsets();
      await waitForFrame();
      await waitForFrame();
    }
  });
}

/** Writes screenshots/<name>-light.png and screenshots/<name>-dark.png. */
export async function captureScreen(page, name) {
  for (const colorScheme of ['dark', 'light']) {
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(ANIMATION_DURATION_MS);
    await waitForSheetsToStop(page);
    await page.screenshot({ path: `screenshots/${name}-${colorScheme}.png` });
  }
}

/** Captures the screen at the width of the smallest supported phone, scrolled to the locator `target` if given. */
export async function captureNarrowScreen(page, name, target) {
  const viewport = page.viewportSize();
  await page.setViewportSize(NARROW_VIEWPORT);
  await target?.evaluate((element) => element.scrollIntoView({ block: 'center' }));
  await captureScreen(page, `${name}-narrow`);
  await page.setViewportSize(viewport);
}

/** Shifts only Date.now, because Playwright's clock replaces Date with a class that TZDate cannot extend. */
export function setTimeOfDay(page, time) {
  const today = new Date().toLocaleDateString('sv', { timeZone: 'Asia/Singapore' });
  const shiftClock = (offsetMs) => {
    const getRealTime = Date.now;
    Date.now = () => getRealTime() + offsetMs;
  };
  return page.addInitScript(shiftClock, Date.parse(`${today}T${time}+08:00`) - Date.now());
}
