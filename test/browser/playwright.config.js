const path = require('node:path');

const { defineConfig } = require('@playwright/test');

const { getChromiumLaunchOptions } = require('../../scripts/chromium');

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');

module.exports = defineConfig({
  testMatch: '*.spec.js',
  outputDir: path.join(PROJECT_DIRECTORY, 'test-results/browser'),
  reporter: 'list',
  forbidOnly: true,
  retries: 0,
  workers: 1,
  // The first test waits for the bundle, which takes about a minute on two cores with a cold cache.
  timeout: 360_000,
  expect: { timeout: 30_000 },
  webServer: {
    // With port 0, Expo selects a free port. Playwright copies the named group to process.env.
    command: 'npm run dev -- --port 0',
    wait: { stdout: /localhost:(?<dev_server_port>\d+)/ },
    cwd: PROJECT_DIRECTORY,
    // CI turns off file watching, so that saving a file does not reload a page under test.
    env: { BROWSER: 'none', CI: '1', EXPO_NO_TELEMETRY: '1' },
    timeout: 180_000,
  },
  use: {
    baseURL: `http://localhost:${process.env.DEV_SERVER_PORT}`,
    launchOptions: getChromiumLaunchOptions(),
    actionTimeout: 30_000,
    viewport: { width: 390, height: 700 },
    hasTouch: true,
    locale: 'en-US',
    timezoneId: 'UTC',
    screenshot: 'only-on-failure',
  },
});
