import { defineConfig } from '@playwright/test';
import { getChromiumLaunchOptions } from './test/support/browser/chromium';

export default defineConfig({
  projects: [
    { name: 'browser', testDir: 'test/browser' },
    { name: 'disk', testDir: 'test/disk' },
  ],
  testMatch: '*.spec.ts',
  fullyParallel: true,
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    viewport: { width: 360, height: 760 },
    actionTimeout: 30_000,
    locale: 'en-GB',
    timezoneId: 'Europe/Berlin',
    launchOptions: getChromiumLaunchOptions(),
  },
});
