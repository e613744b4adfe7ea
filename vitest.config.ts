import { defineConfig } from 'vitest/config';

const hasServices = Boolean(process.env.TEST_DATABASE_URL || process.env.TEST_S3_ENDPOINT);

const units = { name: 'units', include: ['packages/**/*.test.ts', 'apps/tablet/src/**/*.test.ts'] };
const server = { name: 'server', include: ['apps/server/**/*.test.ts'] };
/** The same again, on Postgres and S3. */
const hosted = { ...server, name: 'hosted', env: { TEST_STORAGE: 'hosted' } };

export default defineConfig({
  test: {
    // No test mocks a module, and each starts its own server or store, so they can share the loading of modules.
    isolate: false,
    // Generous, because a limit is there to end a hang and not to judge speed.
    testTimeout: 240_000,
    hookTimeout: 240_000,
    projects: [units, server, ...(hasServices ? [hosted] : [])].map((test) => ({ extends: true, test })),
  },
});
