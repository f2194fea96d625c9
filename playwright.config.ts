import { defineConfig } from '@playwright/test';

import { createLaunchOptions } from './e2e/support/chromium';
import { createWebServer } from './e2e/support/web-server';

const webServer = createWebServer({
  exportScript: 'export:sample',
  outputDirectory: 'build/e2e/web',
  port: 18081,
});

export default defineConfig({
  testDir: 'e2e',
  outputDir: 'build/e2e/results',
  fullyParallel: true,
  workers: '100%',
  forbidOnly: Boolean(process.env.CI),
  retries: process.env.CI ? 1 : 0,
  reporter: 'dot',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  webServer: { ...webServer, reuseExistingServer: !process.env.CI },
  use: {
    baseURL: webServer.url,
    launchOptions: createLaunchOptions(),
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'cs-CZ',
    timezoneId: 'Europe/Prague',
    permissions: ['clipboard-read', 'clipboard-write'],
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'flows', testIgnore: 'screenshots.spec.ts' },
    { name: 'screenshots', testMatch: 'screenshots.spec.ts', use: { deviceScaleFactor: 2 } },
  ],
});
