import { Refusal, type Conflict, type SyncRecord, type Write } from '@airtest/domain';
import { batches, copyStamp, keyOf, nextStamp, versionKeyOf, type Rejection } from '@airtest/sync';
import type { Tx } from '../db/database';
import type { Tables } from '../db/schema';
import type { Deps } from '../deps';
import { indexForOffice } from '../records/indexing';
import { Admission, type Admitted } from './admission';
import { readChange, type Arrival } from './arrival';
import { indexCertificates } from './certificates';
import { advanceCounter, lockCounter, type Position } from './counter';
import { insertRows } from './insert-rows';
import { indexFormerMembers, indexJobs, jobsEntering, resend, type JobRow } from './jobs';
import { among, readKnown } from './known';
import { NO_JOB, parseBody } from './records';
import { sitePlanWrites } from './site-plans';

const SERVER_DEVICE_ID = '00000000-0000-0000-0000-000000000000';
const PARENT_TYPES = new Set(['appointment', 'test', 'conflict']);

/** What the sender of some versions needs to hear. */
interface Verdicts {
  conflicts: SyncRecord<Conflict>[];
  current: SyncRecord[];
  rejected: Rejection[];
}

export const arrivalOf = (row: Tables['held']): Arrival => ({
  version: parseBody(row),
  body: row.body,
  userId: row.userId,
  receivedAt: row.receivedAt,
  rights: row.rights,
  holdIfRefused: true,
});

/** The only way in which a consultancy's records change. It lives for one transaction, and holds the counter's lock. */
export class Ledger {
  /** True while all that it has done is to put the given versions in force, so that their sender has nothing to pull. */
  onlyAsGiven = true;
  private seq: number;

  private constructor(
    private readonly tx: Tx,
    private readonly deps: Deps,
    private readonly consultancyId: string,
    readonly start: Position,
  ) {
    this.seq = start.seq;
  }

  static async open(tx: Tx, deps: Deps, consultancyId: string): Promise<Ledger> {
    return new Ledger(tx, deps, consultancyId, await lockCounter(tx, consultancyId));
  }

  /** Stores a new head, if anything was written. */
  async close(): Promise<Position> {
    return this.seq === this.start.seq ? this.start : advanceCounter(this.tx, this.deps, this.consultancyId, this.seq);
  }

  async enter(arrivals: Arrival[]): Promise<Verdicts> {
    const verdicts: Verdicts = { conflicts: [], current: [], rejected: [] };
    for (const batch of batches(arrivals)) {
      const { conflicts, current, rejected } = await this.enterBatch(batch);
      verdicts.conflicts.push(...conflicts);
      verdicts.current.push(...current);
      verdicts.rejected.push(...rejected);
    }
    return verdicts;
  }

  /** Makes versions of the server's own that outrank those in force, and any stamp in `above`. */
  async write(authorId: string, writes: readonly Write[], above = new Map<string, string>()): Promise<Rejection[]> {
    const rejected: Rejection[] = [];
    for (const batch of batches(writes)) {
      const changes = (await this.stamp(authorId, batch, above)).map(readChange);
      const origin = { userId: authorId, receivedAt: this.deps.now().toISOString(), rights: 'trusted' } as const;
      const arrivals = changes.filter((change) => 'version' in change).map((change) => ({ ...change, ...origin }));
      if (arrivals.length > 0) this.onlyAsGiven = false;
      rejected.push(...changes.filter((change) => 'code' in change), ...(await this.enter(arrivals)).rejected);
    }
    return rejected;
  }

  private async stamp(author: string, writes: Write[], above: Map<string, string>): Promise<SyncRecord[]> {
    const rows = await this.tx
      .selectFrom('records')
      .select('body')
      .where('consultancyId', '=', this.consultancyId)
      .where('id', 'in', [...new Set(writes.map(({ id }) => id))])
      .execute();
    const held = new Map(rows.map(parseBody).map((record) => [keyOf(record), record]));
    const now = this.deps.now();
    return writes.flatMap(({ type, id, data, deleted = false, copy }) => {
      const key = keyOf({ type, id });
      const previous = held.get(key);
      const json = JSON.stringify(data);
      if (previous?.deleted === deleted && JSON.stringify(previous.data) === json && !above.has(key)) return [];
      const highest = [previous?.stamp, above.get(key)].filter((stamp) => stamp !== undefined).sort();
      const stamp = copy ? copyStamp(SERVER_DEVICE_ID) : nextStamp(now, highest.at(-1), SERVER_DEVICE_ID);
      const envelope = { type, id, stamp, base: previous?.stamp ?? null, author, editedAt: now.toISOString(), deleted };
      held.set(key, { ...envelope, data: JSON.parse(json) as object });
      return [held.get(key)!];
    });
  }

  private async enterBatch(arrivals: Arrival[]): Promise<Verdicts> {
    const { tx, consultancyId } = this;
    const now = this.deps.now();
    const known = await readKnown(tx, consultancyId, arrivals);
    const admission = new Admission(consultancyId, known, this.seq);
    for (const arrival of arrivals) admission.take(arrival);
    const { outcome } = admission;
    const changed = [...outcome.changed.values()];

    const jobs = await indexJobs(tx, consultancyId, known.jobs, changed);
    const jobOf = (id: string): JobRow | undefined => jobs.get(id) ?? known.jobs.get(id);
    await this.save(outcome, jobOf);
    await indexFormerMembers(tx, consultancyId, known.jobs, jobOf, outcome);
    this.seq = await resend(tx, consultancyId, jobsEntering(known.jobs, jobs, outcome, now), admission.seq);
    await indexCertificates(tx, consultancyId, changed, jobs, now.toISOString());
    await indexForOffice(
      tx,
      this.deps,
      consultancyId,
      changed.map(({ version }) => version),
    );
    const released = await this.release(outcome);
    if (this.seq > admission.seq || released.length > 0) this.onlyAsGiven = false;
    await this.enter(released);
    // A plan too large for one record is not sent ahead, and that must not fail the push.
    await this.write(arrivals[0]!.userId, await sitePlanWrites(tx, consultancyId, changed, known.jobs, jobs));

    const current = [...outcome.tell].map((key) => known.current.get(key)!.version);
    return { conflicts: outcome.conflicts, current, rejected: outcome.rejected };
  }

  private async save({ versions, changed, held }: Admitted, jobOf: (id: string) => JobRow | undefined): Promise<void> {
    const { tx, consultancyId } = this;
    const inForce = new Set(changed.values());
    const replaced = [...inForce].map(({ recordNo }) => recordNo).filter((recordNo) => recordNo <= this.seq);
    await among(replaced, (numbers) =>
      tx
        .updateTable('versions')
        .set({ inForce: 0 })
        .where('consultancyId', '=', consultancyId)
        .where('recordNo', 'in', numbers)
        .where('inForce', '=', 1)
        .execute(),
    );
    await insertRows(
      tx,
      'versions',
      versions.map((stored) => {
        const { version, recordNo, scope, testId, seq, won, origin, body } = stored;
        return {
          consultancyId,
          recordNo,
          stamp: version.stamp,
          id: version.id,
          type: version.type,
          scope,
          jobNo: jobOf(scope)?.jobNo ?? NO_JOB,
          testId,
          arrival: seq,
          seq,
          won: won ? 1 : 0,
          inForce: inForce.has(stored) ? 1 : 0,
          deleted: version.deleted ? 1 : 0,
          userId: origin.userId,
          receivedAt: origin.receivedAt,
          body,
        };
      }),
      'fail',
    );
    await insertRows(
      tx,
      'held',
      held.map(({ version: { id, type, stamp }, parentId, seq, rights, userId, receivedAt, body }) => {
        const reason = parentId === null ? 'admin' : 'parent';
        return { consultancyId, id, type, stamp, reason, parentId, seq, rights, userId, receivedAt, body };
      }),
    );
  }

  /** Takes out of `held` the versions whose parent has arrived, and forgets those that their own author has now sent. */
  private async release({ versions, changed }: Admitted): Promise<Arrival[]> {
    const mine = this.tx.deleteFrom('held').where('consultancyId', '=', this.consultancyId);
    const ofConsultancy = this.tx.selectFrom('held').where('consultancyId', '=', this.consultancyId);
    if (!(await ofConsultancy.select('id').limit(1).executeTakeFirst())) return [];

    const arrived = new Set(versions.map(({ version }) => versionKeyOf(version)));
    const namesakes = await among(
      versions.map(({ version }) => version.id),
      (ids) => ofConsultancy.select(['type', 'id', 'stamp']).where('id', 'in', ids).execute(),
    );
    for (const { type, id, stamp } of namesakes.filter((row) => arrived.has(versionKeyOf(row))))
      await mine.where('id', '=', id).where('type', '=', type).where('stamp', '=', stamp).execute();

    const parents = [...changed.values()].filter(({ version }) => PARENT_TYPES.has(version.type));
    const children = await among(
      parents.map(({ version }) => version.id),
      (ids) => mine.where('parentId', 'in', ids).returningAll().execute(),
    );
    return children.sort((a, b) => a.seq - b.seq).map(arrivalOf);
  }
}

/** Writes records on the server's own authority, as part of the caller's transaction. They reach devices by sync. */
export async function writeServerRecords(
  tx: Tx,
  deps: Deps,
  { consultancyId, authorId }: { consultancyId: string; authorId: string },
  writes: readonly Write[],
): Promise<void> {
  const ledger = await Ledger.open(tx, deps, consultancyId);
  const [rejection] = await ledger.write(authorId, writes);
  if (rejection) throw new Refusal(`The ${rejection.type} could not be saved: ${rejection.message}`);
  await ledger.close();
}
