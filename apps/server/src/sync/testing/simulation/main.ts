/** `npm run simulate -- [--seeds 10000] [--from 0] [--jobs N] [--mutants] [rule…]` */
import { availableParallelism } from 'node:os';
import { parseArgs } from 'node:util';
import { MUTANTS } from './mutants';
import { runSeeds } from './runner';

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: {
    seeds: { type: 'string', default: '10000' },
    from: { type: 'string', default: '0' },
    jobs: { type: 'string', default: String(availableParallelism()) },
    mutants: { type: 'boolean' },
  },
});
const from = Number(values.from);
const to = from + Number(values.seeds);
const SEEDS_PER_PROCESS = 250;

async function sound(first: number) {
  const end = Math.min(first + SEEDS_PER_PROCESS, to);
  const { failure } = await runSeeds(first, end);
  console.log(failure ?? `seeds ${first} to ${end - 1} passed`);
  if (failure) process.exitCode = 1;
}

async function caught(mutant: (typeof MUTANTS)[number]) {
  const { failure = 'no seed failed' } = await runSeeds(Math.max(from, mutant.fromSeed ?? 0), to, mutant);
  const seed = Number(/^seed (\d+): invariant/m.exec(failure)?.[1]);
  // It counts only if the same seed passes with the rule in place.
  const brokeInvariant = seed >= 0 && !(await runSeeds(seed, seed + 1)).failure;
  console.log(
    `${brokeInvariant ? 'caught' : 'MISSED'}  ${mutant.rule}: ${failure.slice(0, brokeInvariant ? 70 : 600)}`,
  );
  if (!brokeInvariant) process.exitCode = 1;
}

const chosen = MUTANTS.filter(
  ({ rule }) => positionals.length === 0 || positionals.some((words) => rule.includes(words)),
);
const tasks = values.mutants
  ? chosen.map((mutant) => () => caught(mutant))
  : Array.from(
      { length: Math.ceil((to - from) / SEEDS_PER_PROCESS) },
      (_, n) => () => sound(from + n * SEEDS_PER_PROCESS),
    );
await Promise.all(
  Array.from({ length: Number(values.jobs) }, async () => {
    while (tasks.length > 0) await tasks.shift()!();
  }),
);
