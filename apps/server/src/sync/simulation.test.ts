import { DATA_SCHEMAS } from '@airtest/domain/schemas';
import { describe, expect, test } from 'vitest';
import { HOSTED } from '../testing/storage';
import { MUTANTS } from './testing/simulation/mutants';
import { mutated, runSeeds } from './testing/simulation/runner';
import { simulate } from './testing/simulation/simulate';

/** Each of these once showed a fault. */
const KEPT_SEEDS = [42, 90, 281, 283, 870, 1425, 1980, 2455, 6837, 9110];
const SEEDS = [...Array(6).keys(), ...KEPT_SEEDS];

// It always runs on SQLite in memory, so once is enough.
describe.skipIf(HOSTED)('the seeded simulation', () => {
  test('keeps all nine invariants, over every type of record', async () => {
    const types = new Set<string>();
    for (const seed of SEEDS) for (const type of (await simulate(seed)).types) types.add(type);
    expect([...types].sort()).toEqual(Object.keys(DATA_SCHEMAS).sort());
  });

  test('does the same thing each time for one seed', async () => {
    expect((await simulate(33)).trace).toEqual((await simulate(33)).trace);
  });

  test('fails when a rule is removed', async () => {
    await Promise.all(MUTANTS.map(mutated));
    expect(await runSeeds(0, 20, MUTANTS[0])).toMatchObject({ failure: expect.stringContaining('invariant 3') });
  });
});
