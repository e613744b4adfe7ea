import { addMinutes, MINUTE_MS } from '@airtest/domain';
import pLimit from 'p-limit';
import type { Deps } from '../deps';
import { fail } from '../errors';
import { LIMITS } from '../limits';
import { hashToken } from './secrets';

/** Guesses queue, so that a burst cannot pass the limit before its failures are counted. */
const queue = pLimit(2);

/** Keys depend only on what was typed, so an address that does not exist is throttled like one that does. */
function allowances(email: string, address: string): Map<string, number> {
  const limits = LIMITS.signInFailures;
  return new Map([
    [hashToken(`both ${address} ${email}`), limits.accountAtAddress],
    [hashToken(`account ${email}`), limits.account],
    [hashToken(`address ${address}`), limits.address],
  ]);
}

async function refuseIfSpent({ database, now }: Deps, allowed: Map<string, number>): Promise<void> {
  const failures = await database.db
    .selectFrom('signInFailures')
    .selectAll()
    .where('key', 'in', [...allowed.keys()])
    .where('expiresAt', '>', now().toISOString())
    .orderBy('expiresAt', 'desc')
    .execute();
  const spent = failures.find(({ key, count }) => count >= (allowed.get(key) ?? 0));
  if (!spent) return;
  const waitMs = Date.parse(spent.expiresAt) - now().getTime();
  fail('throttled', {
    message: `Too many wrong passwords. Try again in ${Math.ceil(waitMs / MINUTE_MS)} min.`,
    retryAfterS: Math.ceil(waitMs / 1000),
  });
}

async function countFailure({ database: { db }, now }: Deps, keys: string[]): Promise<void> {
  const at = now().toISOString();
  await db.deleteFrom('signInFailures').where('expiresAt', '<=', at).execute();
  await db
    .insertInto('signInFailures')
    .values(keys.map((key) => ({ key, count: 1, expiresAt: addMinutes(at, LIMITS.signInWindowMin) })))
    .onConflict((conflict) =>
      conflict.column('key').doUpdateSet((eb) => ({ count: eb('signInFailures.count', '+', 1) })),
    )
    .execute();
}

/** Runs a check of a password, which gives `undefined` when it is wrong. Counts are in the database, for all servers. */
export async function throttled<T>(
  deps: Deps,
  { email, address }: { email: string; address: string },
  attempt: () => Promise<T | undefined>,
): Promise<T | undefined> {
  const allowed = allowances(email, address);
  return queue(async () => {
    await refuseIfSpent(deps, allowed);
    const result = await attempt();
    if (result === undefined) await countFailure(deps, [...allowed.keys()]);
    return result;
  });
}
