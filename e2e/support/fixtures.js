import { test as baseTest, expect } from '@playwright/test';
import { createOwner } from './api';
import { API_URL, PREVIEW_URL } from './environment';

/** Returns the localStorage entries that redux-persist holds after a sign-in. */
function buildSignedInStorage({ login, workspaceId }) {
  const slices = {
    auth: { user: login.user, workspaceId },
    tokens: { accessToken: login.token, refreshToken: login.refreshToken },
  };
  return Object.entries(slices).map(([name, state]) => ({
    name: `device.${name}`,
    value: JSON.stringify(
      Object.fromEntries(Object.entries(state).map(([key, value]) => [key, JSON.stringify(value)])),
    ),
  }));
}

export const test = baseTest.extend({
  /** The text size setting of the devices that `openApp` opens; 2 is 200%. */
  fontScale: [undefined, { option: true }],

  /** The owner of a new, empty workspace. */
  owner: async ({}, use) => use(await createOwner()),

  /**
   * `openApp(member, path, { routes })` opens the app on a new device, signed in unless `member` is null, and returns
   * its page. `routes` holds `[url, handler]` pairs that intercept requests from the start.
   */
  openApp: async ({ browser, fontScale }, use) => {
    const contexts = [];
    const uncaughtErrors = [];
    await use(async (member, path = '/', { routes = [] } = {}) => {
      const origins = member ? [{ origin: PREVIEW_URL, localStorage: buildSignedInStorage(member) }] : [];
      const context = await browser.newContext({ storageState: { cookies: [], origins } });
      contexts.push(context);
      const globals = { foyerApiUrl: API_URL, foyerFontScale: fontScale };
      await context.addInitScript((values) => Object.assign(globalThis, values), globals);
      await Promise.all(routes.map(([url, handler]) => context.route(url, handler)));
      const page = await context.newPage();
      page.on('pageerror', (error) => uncaughtErrors.push(error.stack));
      await page.goto(path);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(uncaughtErrors).toEqual([]);
  },
});

export { expect };
