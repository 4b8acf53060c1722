import accounts from '../../dev/accounts.json';
import { logInAsMember } from '../support/api';

const ANIMATION_DURATION_MS = 600;

/** Signs in to the seeded studio as 'owner', 'admin' or 'staff'. */
export function logInToSeed(role = 'owner') {
  return logInAsMember(accounts[role]);
}

/** Writes screenshots/<name>-light.png and screenshots/<name>-dark.png. */
export async function captureScreen(page, name) {
  for (const colorScheme of ['dark', 'light']) {
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(ANIMATION_DURATION_MS);
    await page.screenshot({ path: `screenshots/${name}-${colorScheme}.png` });
  }
}

/** Captures the screen at the width of the smallest supported phone. */
export async function captureNarrowScreen(page, name) {
  const viewport = page.viewportSize();
  await page.setViewportSize({ width: 320, height: 640 });
  await captureScreen(page, `${name}-narrow`);
  await page.setViewportSize(viewport);
}
