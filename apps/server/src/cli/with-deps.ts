import { type Deps, openDeps } from '../deps';
import { readSettings } from '../settings';

/** Runs a command against the data that the environment names. */
export async function withDeps<T>(work: (deps: Deps) => Promise<T>): Promise<T> {
  const deps = await openDeps(readSettings());
  return work(deps).finally(() => deps.database.close());
}
