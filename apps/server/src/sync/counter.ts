import type { Db, Tx } from '../db/database';
import type { Deps } from '../deps';
import { fail } from '../errors';

export interface Position {
  seq: number;
  head: string;
}

const START: Position = { seq: 0, head: '0' };

export async function readCounter(db: Db, consultancyId: string): Promise<Position> {
  const row = await db
    .selectFrom('counters')
    .select(['seq', 'head'])
    .where('consultancyId', '=', consultancyId)
    .executeTakeFirst();
  return row ?? START;
}

/**
 * Makes the consultancy's writes take turns until this transaction ends. A sequence would not do: its values can
 * commit out of order, and a pull would step over the late one.
 */
export function lockCounter(tx: Tx, consultancyId: string): Promise<Position> {
  return tx
    .insertInto('counters')
    .values({ consultancyId, ...START })
    .onConflict((conflict) => conflict.column('consultancyId').doUpdateSet({ consultancyId }))
    .returning(['seq', 'head'])
    .executeTakeFirstOrThrow();
}

/** The random part tells this head from one that had the same number before a restore. */
export async function advanceCounter(tx: Tx, deps: Deps, consultancyId: string, seq: number): Promise<Position> {
  const head = `${seq}-${deps.newId()}`;
  await tx.updateTable('counters').set({ seq, head }).where('consultancyId', '=', consultancyId).execute();
  await tx.insertInto('heads').values({ consultancyId, head }).execute();
  return { seq, head };
}

/** Refuses a device that has seen a state of the records which this server has no memory of. */
export async function requireKnownHead(db: Db, consultancyId: string, seen: string | null | undefined): Promise<void> {
  if (!seen || seen === START.head) return;
  const known =
    !seen.includes('\0') &&
    (await db
      .selectFrom('heads')
      .select('head')
      .where('consultancyId', '=', consultancyId)
      .where('head', '=', seen)
      .executeTakeFirst());
  if (!known) fail('unknown_head');
}
