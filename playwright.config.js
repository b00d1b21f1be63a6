import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { viewports } from './e2e/support/viewports.ts';
import { chromiumLaunchOptions } from './scripts/lib/chromium.js';

export default defineConfig({
  testDir: 'e2e',
  testMatch: '**/*.spec.ts',
  globalSetup: './e2e/support/global-setup.ts',
  fullyParallel: true,
  // Each worker drives a browser and a server.
  workers: Math.max(2, Math.floor(availableParallelism() * 0.75)),
  forbidOnly: Boolean(process.env.CI),
  // A test that passes only on its second try is listed as flaky.
  retries: process.env.CI ? 1 : 0,
  // Generous, because the limits are there to end a hang and not to measure speed.
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    launchOptions: await chromiumLaunchOptions(),
    viewport: viewports.desktop,
    locale: 'en-US',
    timezoneId: 'America/Chicago',
    serviceWorkers: 'block',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
});
