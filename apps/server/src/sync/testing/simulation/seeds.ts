/** Runs the seeds from the first argument up to the second, and stops at the first that fails. */
import { simulate } from './simulate';
import { Violation } from './state';

const [from, to] = process.argv.slice(2).map(Number) as [number, number];
for (let seed = from; seed < to; seed++) {
  await simulate(seed).catch((error) => {
    // One seed on its own is someone looking into it.
    if (to === from + 1) console.log(error.trace.join('\n'));
    console.log(error.cause instanceof Violation ? error.message : `${error.message}\n${(error.cause ?? error).stack}`);
    process.exit(1);
  });
}
