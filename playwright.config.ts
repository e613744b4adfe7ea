import { defineConfig } from '@playwright/test';
import { availableParallelism } from 'node:os';

export default defineConfig({
  testDir: 'e2e',
  testMatch: '*.spec.ts',
  globalSetup: './e2e/testing/build.ts',
  forbidOnly: Boolean(process.env.CI),
  fullyParallel: true,
  // A test spends part of its time waiting, so even two cores have room for two.
  workers: Math.min(Math.max(2, availableParallelism() - 1), 6),
  // Generous, because a limit is there to end a hang and not to judge speed.
  timeout: 480_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
});
