import { defineConfig } from '@playwright/test';

import { findChromiumPath } from './dev/chromium';

const port = Number(process.env.E2E_PORT ?? 8090);

export default defineConfig({
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: process.env.E2E_URL ?? `http://localhost:${port}`,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
    locale: 'en-GB',
    timezoneId: 'Europe/Zurich',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromiumPath() },
  },
  projects: [
    { name: 'e2e', testDir: 'test/e2e' },
    { name: 'screenshots', testDir: 'test/screenshots', timeout: 240_000 },
  ],
  webServer: process.env.E2E_URL
    ? undefined
    : {
        command: `expo export --platform web && expo serve --port ${port}`,
        cwd: 'dev',
        env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
        port,
        timeout: 600_000,
      },
});
