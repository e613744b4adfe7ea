import { defineConfig } from 'vitest/config';

const hasServices = Boolean(process.env.TEST_DATABASE_URL || process.env.TEST_S3_ENDPOINT);

const local = {
  name: 'local',
  include: ['packages/**/*.test.ts', 'apps/server/**/*.test.ts', 'apps/tablet/src/**/*.test.ts'],
};
/** The server's tests again, on Postgres and S3. */
const hosted = { name: 'hosted', include: ['apps/server/**/*.test.ts'], env: { TEST_STORAGE: 'hosted' } };

export default defineConfig({
  test: {
    testTimeout: 60_000,
    hookTimeout: 60_000,
    projects: (hasServices ? [local, hosted] : [local]).map((test) => ({ extends: true, test })),
  },
});
