import { findChromium, PHONE_CONTEXT_OPTIONS } from '@kilowage/preview/harness';
import { defineConfig } from '@playwright/test';

// Playwright empties its output directory on start, so each run has its own. Workers inherit the ID.
process.env.E2E_RUN_ID ??= String(process.pid);

export default defineConfig({
  globalSetup: './support/globalSetup.ts',
  outputDir: `test-results/${process.env.E2E_RUN_ID}`,
  fullyParallel: true,
  workers: 2,
  retries: 0,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    ...PHONE_CONTEXT_OPTIONS,
    // Set by the global setup, before the workers load this file.
    baseURL: process.env.E2E_PREVIEW_URL,
    launchOptions: { executablePath: findChromium() },
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
  },
});
