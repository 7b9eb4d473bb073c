const { defineConfig } = require('@playwright/test');

// Only Playwright's runner is used here: the tests drive the real window, not a browser.
module.exports = defineConfig({
  testMatch: '*.desktop.ts',
  tsconfig: '../../testing/tsconfig.json',
  outputDir: '../../test-results/desktop',
  workers: 1,
  timeout: 180_000,
  expect: { timeout: 30_000 },
  reporter: 'list',
});
