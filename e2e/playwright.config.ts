import { defineConfig } from '@playwright/test';
import { getChromiumLaunchOptions } from '../dev/stack/chromium';

// Workers load this file too, and inherit the runner's value.
process.env.E2E_RUN_ID ??= String(process.pid);

// A retried test is reported as flaky. Sync and API tests are never retried.
const browserRetryCount = process.env.CI ? 1 : 0;

export default defineConfig({
  globalSetup: './support/globalSetup.ts',
  outputDir: `../test-results/${process.env.E2E_RUN_ID}`,
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    launchOptions: getChromiumLaunchOptions(),
    actionTimeout: 30_000,
    locale: 'en-GB',
    timezoneId: 'Europe/Helsinki',
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'api', testDir: 'api' },
    { name: 'fake', testMatch: ['api/contract/*.spec.ts', 'fake/*.spec.ts'] },
    { name: 'app', testDir: 'app', retries: browserRetryCount },
    {
      name: 'console',
      testDir: 'console',
      retries: browserRetryCount,
      use: { viewport: { width: 1440, height: 900 } },
    },
  ],
});
