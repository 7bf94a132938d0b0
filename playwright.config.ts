import { defineConfig } from '@playwright/test';

import { getPorts, LOOPBACK_HOST } from './dev/backend/ports';
import { getChromiumLaunchOptions } from './tests/support/chromium';

export default defineConfig({
  projects: [
    { name: 'e2e', testDir: 'tests/e2e' },
    { name: 'screenshots', testDir: 'tests/screenshots', timeout: 600_000 },
  ],
  outputDir: '.local/e2e-results',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  // The Firestore emulator can fail a commit when another test's listener closes.
  retries: 2,
  timeout: 180_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL: process.env.SITWELL_PREVIEW_URL ?? `http://${LOOPBACK_HOST}:${getPorts().preview}`,
    launchOptions: getChromiumLaunchOptions(),
    viewport: { width: 390, height: 844 },
    isMobile: true,
    hasTouch: true,
    locale: 'en-US',
    timezoneId: 'America/Los_Angeles',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
});
