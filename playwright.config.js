const { defineConfig } = require('@playwright/test');
const { API_PORT, API_URL, PREVIEW_URL, findChromium } = require('./e2e/support/environment');

module.exports = defineConfig({
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    // Different from the zone of every test workspace, so that a time shown in the device's zone fails a test.
    timezoneId: 'America/Los_Angeles',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: ['--disable-gpu', '--disable-quic', '--disable-background-networking', '--disable-component-update'],
    },
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testIgnore: 'screenshots/**' },
    { name: 'screenshots', testDir: 'e2e/screenshots', timeout: 300_000, use: { deviceScaleFactor: 2 } },
  ],
  webServer: [
    {
      command: `.venv/bin/python -m dev --port ${API_PORT} --database-name foyer_e2e_${API_PORT} reset prepare serve`,
      cwd: 'server',
      url: `${API_URL}/health/ready`,
      timeout: 180_000,
      gracefulShutdown: { signal: 'SIGTERM', timeout: 15_000 },
    },
    { command: 'node e2e/support/servePreview.js', url: PREVIEW_URL },
  ],
});
