import { defineConfig } from '@playwright/test';

import { findChromiumPath } from './e2e/support/chromium';
import { PHONE } from './e2e/support/displays';

const port = Number(process.env.PREVIEW_PORT ?? 4173);

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  workers: '100%',
  // Tests wait on conditions. The timeouts only end a test that has already failed.
  timeout: 900_000,
  expect: { timeout: 60_000 },
  use: {
    baseURL: `http://localhost:${port}`,
    actionTimeout: 60_000,
    viewport: PHONE.viewport,
    locale: PHONE.locale,
    timezoneId: 'America/New_York',
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromiumPath(),
      // A page ends before optimized code repays the time to compile it.
      args: ['--disable-gpu', '--js-flags=--disable-optimizing-compilers'],
    },
  },
  webServer: {
    command: `npx sirv dist/preview --single --quiet --maxage 3600 --port ${port}`,
    port,
    timeout: 300_000,
  },
});
