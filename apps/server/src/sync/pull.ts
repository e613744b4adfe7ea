/**
 * A first pull walks the working set, job by job, as it stood at one counter value, and so never reads older years.
 * Every pull after that follows the counter.
 */
import { horizonAt, pullBody } from '@airtest/sync';
import type { SelectQueryBuilder } from 'kysely';
import type { Db } from '../db/database';
import type { Tables } from '../db/schema';
import type { Deps } from '../deps';
import { fail } from '../errors';
import type { Session } from '../http/route';
import { readCounter, requireKnownHead } from './counter';
import { EVERYONE, NO_JOB, PRIVATE, privateScope } from './records';

/** Characters of JSON in one page. A single larger record goes alone. */
const PAGE_LENGTH = 2_000_000;
const ROWS_PER_READ = 50;

export const CURSOR_PATTERN = /^(\d{0,15}|\d{1,15}(_\d{1,15}){3})$/;

/** Partway through a first pull, which starts with the records that belong to no job. */
interface Walk {
  upTo: number;
  horizonMs: number;
  jobNo: number;
  afterSeq: number;
}

const cursorOf = ({ upTo, horizonMs, jobNo, afterSeq }: Walk): string => `${upTo}_${horizonMs}_${jobNo}_${afterSeq}`;

function walkOf(cursor: string): Walk {
  const [upTo, horizonMs, jobNo, afterSeq] = cursor.split('_').map(Number) as [number, number, number, number];
  return { upTo, horizonMs, jobNo, afterSeq };
}

type Ordered = SelectQueryBuilder<Tables, 'records', object>;

/** Fills up with records, already as JSON, until it reaches its limit of number or of length. */
class Page {
  readonly bodies: string[] = [];
  private length = 0;

  constructor(private readonly limit: number) {}

  get room(): number {
    return this.limit - this.bodies.length;
  }

  /** Takes what fits of the query's rows. Returns the last row that it took, and whether it left any. */
  async fill(query: Ordered): Promise<{ last?: { jobNo: number; seq: number }; more: boolean }> {
    let last;
    const rows = query.select(['jobNo', 'seq', 'body']).limit(this.room + 1);
    for await (const row of rows.stream(ROWS_PER_READ)) {
      if (this.room === 0 || (this.length > 0 && this.length + row.body.length > PAGE_LENGTH))
        return { last, more: true };
      this.bodies.push(row.body);
      this.length += row.body.length;
      last = row;
    }
    return { last, more: false };
  }
}

const recordsOf = (db: Db, { consultancyId }: Session): Ordered =>
  db.selectFrom('records').where('consultancyId', '=', consultancyId);

async function jobsInWalk(db: Db, session: Session, walk: Walk, limit: number): Promise<number[]> {
  const { consultancyId, userId, role } = session;
  // Not plain `jobNo`, or SQLite would read every year's jobs in that order to save itself a sort.
  const jobs = db
    .selectFrom('jobs')
    .select('jobNo')
    .where('consultancyId', '=', consultancyId)
    .where((eb) => eb(eb('jobNo', '+', 0), '>=', walk.jobNo))
    // Not the `members` view, which would look each job up a second time.
    .$if(role !== 'admin', (query) =>
      query.where(({ eb, exists, selectFrom }) =>
        eb('analystId', '=', userId).or(
          exists(
            selectFrom('formerMembers')
              .select('jobId')
              .where('formerMembers.consultancyId', '=', consultancyId)
              .where('userId', '=', userId)
              .whereRef('formerMembers.jobNo', '=', 'jobs.jobNo'),
          ),
        ),
      ),
    );
  // A job that leaves the set during the walk is finished all the same, because its last changes are still to come.
  const changed = recordsOf(db, session).select('jobNo').where('seq', '>', walk.upTo);
  const inSet = jobs.where('keepUntilMs', '>=', walk.horizonMs).unionAll(jobs.where('jobNo', 'in', changed));
  const rows = await db
    .with(
      (cte) => cte('inSet').materialized(),
      () => inSet,
    )
    .selectFrom('inSet')
    .select('jobNo')
    .orderBy('jobNo')
    .limit(limit)
    .execute();
  return rows.map(({ jobNo }) => jobNo);
}

/** Returns where the walk has got to, or nothing once it is over. */
async function walkOn(db: Db, session: Session, walk: Walk, page: Page): Promise<Walk | undefined> {
  // The job that the walk is in may be listed twice, and have nothing left.
  const wanted = page.room + 2;
  const jobs = await jobsInWalk(db, session, walk, wanted);
  const numbers = walk.jobNo === NO_JOB ? [NO_JOB, ...jobs] : jobs;
  if (numbers.length === 0) return undefined;
  const { last, more } = await page.fill(
    recordsOf(db, session)
      .where('jobNo', 'in', numbers)
      .where((eb) => eb('jobNo', '<>', NO_JOB).or('scope', 'in', [EVERYONE, privateScope(session.userId)]))
      .where((eb) => eb('jobNo', '<>', walk.jobNo).or('seq', '>', walk.afterSeq))
      .where((eb) => eb(eb('seq', '+', 0), '<=', walk.upTo))
      .orderBy('jobNo')
      .orderBy('seq'),
  );
  if (more) return { ...walk, jobNo: last!.jobNo, afterSeq: last!.seq };
  return jobs.length === wanted ? { ...walk, jobNo: jobs.at(-1)!, afterSeq: walk.upTo } : undefined;
}

function changesSince(db: Db, session: Session, seq: number): Ordered {
  const { consultancyId, userId, role } = session;
  return recordsOf(db, session)
    .where('seq', '>', seq)
    .where(({ eb, or, exists, selectFrom }) =>
      or([
        eb('scope', 'in', [EVERYONE, privateScope(userId)]),
        role === 'admin'
          ? eb('scope', 'not like', `${PRIVATE}%`)
          : exists(
              selectFrom('members')
                .select('jobId')
                .where('members.consultancyId', '=', consultancyId)
                .where('userId', '=', userId)
                .whereRef('members.jobNo', '=', 'records.jobNo'),
            ),
      ]),
    )
    .orderBy('seq');
}

/** A change of role changes the working set, so the device walks it again. */
async function userChangedSince(db: Db, session: Session, seq: number): Promise<boolean> {
  const user = await recordsOf(db, session)
    .select('seq')
    .where('id', '=', session.userId)
    .where('type', '=', 'user')
    .executeTakeFirst();
  return user !== undefined && user.seq > seq;
}

/** A cursor that comes back shows that the device has stored all that came before it, unless it says `ahead`. */
async function noteReceipt({ database }: Deps, { consultancyId, userId }: Session, seq: number): Promise<void> {
  await database.db
    .insertInto('receipts')
    .values({ consultancyId, userId, seq })
    .onConflict((conflict) =>
      conflict.columns(['consultancyId', 'userId']).doUpdateSet({ seq }).where('receipts.seq', '<', seq),
    )
    .execute();
}

/** The reply, as JSON. Its head and its page are read from one snapshot. */
export async function pull(
  deps: Deps,
  session: Session,
  { cursor, limit, seen, ahead }: { cursor: string; limit: number; seen?: string; ahead: boolean },
): Promise<Uint8Array<ArrayBuffer>> {
  const now = deps.now();
  const page = new Page(limit);
  const since = cursor.includes('_') ? 0 : Number(cursor);

  const end = await deps.database.read(async (tx) => {
    const { head, seq } = await readCounter(tx, session.consultancyId);
    await requireKnownHead(tx, session.consultancyId, seen);
    if (since > seq) fail('unknown_head');
    if (since > 0 && !(await userChangedSince(tx, session, since))) {
      const { last, more } = await page.fill(changesSince(tx, session, since));
      return { head, cursor: String(more ? last!.seq : seq), more };
    }
    const fresh: Walk = { upTo: seq, horizonMs: Math.max(0, horizonAt(now)), jobNo: NO_JOB, afterSeq: 0 };
    const start = cursor.includes('_') ? walkOf(cursor) : fresh;
    const walk = await walkOn(tx, session, start, page);
    return { head, cursor: walk ? cursorOf(walk) : String(start.upTo), more: walk !== undefined || start.upTo < seq };
  });
  if (since > 0 && !ahead) await noteReceipt(deps, session, since);
  return pullBody({ ...end, serverTime: now.toISOString() }, page.bodies);
}
