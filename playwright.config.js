import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { viewports } from './e2e/support/viewports.ts';
import { chromiumLaunchOptions, headlessShell } from './scripts/lib/chromium.js';

export default defineConfig({
  testDir: 'e2e',
  testMatch: '**/*.spec.ts',
  globalSetup: './e2e/support/global-setup.ts',
  fullyParallel: true,
  // A test spends part of its time waiting, so it takes more workers than cores to keep them all busy.
  workers: Math.ceil(availableParallelism() * 1.5),
  forbidOnly: Boolean(process.env.CI),
  // A test that passes only on its second try is listed as flaky.
  retries: process.env.CI ? 1 : 0,
  // Generous, because the limits are there to end a hang and not to measure speed.
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    launchOptions: await chromiumLaunchOptions(headlessShell),
    viewport: viewports.desktop,
    locale: 'en-US',
    timezoneId: 'America/Chicago',
    serviceWorkers: 'block',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
});
