const { defineConfig } = require('@playwright/test');

const { launchOptions } = require('./scripts/chromium');

const port = process.env.E2E_PORT ?? '4173';

module.exports = defineConfig({
  testDir: 'e2e',
  tsconfig: 'testing/tsconfig.json',
  fullyParallel: true,
  workers: 2,
  // A test that passes only on its second try is listed as flaky.
  retries: process.env.CI ? 1 : 0,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: `http://127.0.0.1:${port}`,
    viewport: { width: 390, height: 844 },
    actionTimeout: 25_000,
    locale: 'en-US',
    // Far from every place in the tests, so that a use of the device's zone shows.
    timezoneId: 'Asia/Tokyo',
    serviceWorkers: 'block',
    launchOptions: launchOptions(),
  },
  webServer: {
    command: `npx sirv dist/web --single --dev --quiet --host 127.0.0.1 --port ${port}`,
    port: Number(port),
  },
});
