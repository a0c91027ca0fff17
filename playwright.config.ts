import { defineConfig } from '@playwright/test';

import { getChromiumOptions } from './dev/server/chromium';

export default defineConfig({
  testDir: 'test/browser',
  globalSetup: './test/browser/support/global-setup.ts',
  fullyParallel: true,
  workers: '100%',
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 10_000 },
  use: {
    baseURL: process.env.PREVIEW_URL,
    launchOptions: getChromiumOptions(),
    viewport: { width: 390, height: 844 },
    timezoneId: 'America/Chicago',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
  },
});
