/** Lint, types and every test, two steps at a time. `--native` adds the iOS and Android bundles and projects. */
import { concurrently } from 'concurrently';
import { parseArgs } from 'node:util';
import { chromiumPath } from './chromium';

const { native } = parseArgs({ options: { native: { type: 'boolean' } } }).values;

/** The longest come first, so that the two lanes end together. */
const STEPS = {
  browser: `${chromiumPath ? '' : 'playwright install chromium && '}tsx scripts/build-web.ts && playwright test`,
  unit: 'vitest run',
  ...(native && { bundles: 'tsx scripts/check-native.ts' }),
  lint: 'eslint .',
  native: 'jest --config apps/tablet/jest.config.js',
  types: 'tsc && tsc --project apps/tablet',
  format: 'prettier --check --log-level warn .',
};

const HOSTED = { TEST_DATABASE_URL: 'Postgres', TEST_S3_ENDPOINT: 'S3' };

const commands = Object.entries(STEPS).map(([name, command]) => ({ name, command }));
await concurrently(commands, { maxProcesses: 2, timings: true }).result.catch(() => (process.exitCode = 1));

for (const [setting, service] of Object.entries(HOSTED))
  if (!process.env[setting])
    console.log(`Left out: the tests in apps/server on ${service}, because ${setting} is not set. .ci/run runs them.`);
if (!native) console.log('Left out: the iOS and Android bundles. "npm test -- --native" adds them.');
console.log(process.exitCode ? 'Some checks failed.' : 'All checks passed.');
