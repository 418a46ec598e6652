import { defineConfig } from '@playwright/test';

import { LAUNCH_OPTIONS, LOCALE, PHONE } from './tests/support/browser';

export default defineConfig({
  testDir: 'tests/e2e',
  reporter: 'list',
  fullyParallel: true,
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: { launchOptions: LAUNCH_OPTIONS, viewport: PHONE, locale: LOCALE, serviceWorkers: 'block' },
});
