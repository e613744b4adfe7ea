/** What a tablet resends after a restore, and its user did not write, waits here for an admin. */
import type { SyncRecord, Write } from '@airtest/domain';
import { isWriteOnceType, keyOf, outranks } from '@airtest/sync';
import type { HeldWork } from '@airtest/sync/api';
import type { Db, Tx } from '../db/database';
import type { Tables } from '../db/schema';
import type { Deps } from '../deps';
import type { Session } from '../http/route';
import { arrivalOf, Ledger } from './ledger';
import { parseBody, readRecord } from './records';

const SHOWN = 50;

export async function listHeld(db: Db, consultancyId: string): Promise<HeldWork[]> {
  const held = db.selectFrom('held').where('consultancyId', '=', consultancyId).where('reason', '=', 'admin');
  const senders = await held
    .select(({ fn }) => ['userId', fn.countAll<number>().as('count'), fn.max('seq').as('upToSeq')])
    .groupBy('userId')
    .orderBy('userId')
    .execute();
  const work: HeldWork[] = [];
  for (const { userId, count, upToSeq } of senders) {
    const first = await held.select('body').where('userId', '=', userId).orderBy('seq').limit(SHOWN).execute();
    work.push({ sentBy: userId, count, upToSeq, first: first.map(parseBody) });
  }
  return work;
}

/** The sender's tablet still shows a declined version, so the server's own is issued again above it. */
async function overrule(tx: Tx, ledger: Ledger, session: Session, declined: SyncRecord[]): Promise<void> {
  const latest = new Map<string, SyncRecord>();
  for (const version of declined.filter(({ type }) => !isWriteOnceType(type) && type !== 'resolution')) {
    const other = latest.get(keyOf(version));
    if (!other || outranks(version, other)) latest.set(keyOf(version), version);
  }
  const writes: Write[] = [];
  for (const version of latest.values()) {
    const current = await readRecord(tx, session.consultancyId, version.type as Write['type'], version.id);
    if (current && outranks(current, version)) continue;
    const { type, id, data, deleted } = current ?? { ...version, deleted: true };
    writes.push({ type, id, data, deleted } as Write);
  }
  await ledger.write(session.userId, writes, new Map([...latest].map(([key, { stamp }]) => [key, stamp])));
}

/** Accepted versions keep their first author. Declined ones stay on disk, out of force. */
export function decideHeld(
  deps: Deps,
  session: Session,
  { sentBy, upToSeq, accept }: { sentBy: string; upToSeq: number; accept: boolean },
): Promise<void> {
  return deps.database.write(async (tx) => {
    const ledger = await Ledger.open(tx, deps, session.consultancyId);
    const marked: Tables['held'][] = await tx
      .updateTable('held')
      .set({ reason: 'declined' })
      .where('consultancyId', '=', session.consultancyId)
      .where('reason', '=', 'admin')
      .where('userId', '=', sentBy)
      .where('seq', '<=', upToSeq)
      .returningAll()
      .execute();
    marked.sort((a, b) => a.seq - b.seq);
    // A row leaves `held` when its version enters the history, so one that cannot enter is left as declined.
    if (accept) await ledger.enter(marked.map((row) => ({ ...arrivalOf(row), rights: 'trusted' })));
    else await overrule(tx, ledger, session, marked.map(parseBody));
    await ledger.close();
  });
}
