/** Lint, types and every test, a few steps at a time. `--native` and `--pdfa` add the checks of those names. */
import { concurrently } from 'concurrently';
import { availableParallelism } from 'node:os';
import { parseArgs, stripVTControlCharacters } from 'node:util';
import { chromiumPath } from './chromium';

const { native, pdfa } = parseArgs({ options: { native: { type: 'boolean' }, pdfa: { type: 'boolean' } } }).values;

/** The longest come first, so that the lanes end together. */
const STEPS = {
  browser: `${chromiumPath ? '' : 'playwright install chromium && '}playwright test`,
  unit: 'vitest run',
  ...(native && { bundles: 'tsx scripts/check-native.ts' }),
  native: 'jest --config apps/tablet/jest.config.js',
  lint: 'eslint .',
  types: 'tsc && tsc --project apps/tablet',
  ...(pdfa && { pdfa: 'tsx scripts/check-pdfa.ts' }),
  format: 'prettier --check --log-level warn .',
};

const HOSTED = { TEST_DATABASE_URL: 'Postgres', TEST_S3_ENDPOINT: 'S3' };

/** The lines in which Playwright, Vitest and Jest count their tests. */
const TOTALS = /^ *(Tests:? +)?\d+ (passed|failed|skipped|did not run)\b.*$/gm;

const { commands, result } = concurrently(
  Object.entries(STEPS).map(([name, command]) => ({ name, command })),
  { maxProcesses: Math.max(2, availableParallelism() - 1), timings: true },
);
const printed = new Map(commands.map(({ name }) => [name, '']));
for (const { name, stdout, stderr } of commands)
  for (const stream of [stdout, stderr]) stream.subscribe((text) => printed.set(name, `${printed.get(name)}${text}`));
await result.catch(() => (process.exitCode = 1));

// The steps' output is interleaved, so their totals are repeated where they can be found.
for (const [name, text] of printed)
  for (const line of stripVTControlCharacters(text).match(TOTALS) ?? []) console.log(`${name}: ${line.trim()}`);

for (const [setting, service] of Object.entries(HOSTED))
  if (!process.env[setting])
    console.log(`Left out: the tests in apps/server on ${service}, because ${setting} is not set. .ci/run runs them.`);
if (!native) console.log('Left out: the iOS and Android bundles. "npm test -- --native" adds them.');
if (!pdfa) console.log('Left out: the PDF/A check, which needs veraPDF. "npm test -- --pdfa" adds it.');
console.log(process.exitCode ? 'Some checks failed.' : 'All checks passed.');
