import { defineConfig } from '@playwright/test';

export default defineConfig({
  testDir: 'e2e',
  testMatch: '*.spec.ts',
  globalSetup: './e2e/testing/build.ts',
  forbidOnly: Boolean(process.env.CI),
  workers: 1,
  // Generous, because a limit is there to end a hang and not to judge speed.
  timeout: 240_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
});
