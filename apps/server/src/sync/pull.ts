/**
 * A first pull walks the working set, job by job, as it stood at one counter value, and so never reads older years.
 * Every pull after that follows the counter.
 */
import { horizonAt, withJsonList } from '@airtest/sync';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { Db } from '../db/database';
import type { Tables } from '../db/schema';
import type { Deps } from '../deps';
import { fail } from '../errors';
import type { Session } from '../http/route';
import { readCounter, requireKnownHead } from './counter';
import { EVERYONE, PRIVATE, privateScope } from './records';

/** Characters of JSON in one page. A single larger record goes alone. */
const PAGE_LENGTH = 2_000_000;
const ROWS_PER_READ = 50;

export const CURSOR_PATTERN = /^(\d{0,15}|\d{1,15}_\d{1,15}_\d{1,15}_[0-9a-f-]{0,36})$/;

/** Partway through a first pull. `jobId` is empty while it is still in the reference data. */
interface Walk {
  upTo: number;
  horizonMs: number;
  afterSeq: number;
  jobId: string;
}

const cursorOf = ({ upTo, horizonMs, afterSeq, jobId }: Walk): string => `${upTo}_${horizonMs}_${afterSeq}_${jobId}`;

function walkOf(cursor: string): Walk {
  const [upTo, horizonMs, afterSeq, jobId = ''] = cursor.split('_');
  return { upTo: Number(upTo), horizonMs: Number(horizonMs), afterSeq: Number(afterSeq), jobId };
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
  async fill(query: Ordered): Promise<{ last?: { scope: string; seq: number }; more: boolean }> {
    let last;
    const rows = query.select(['scope', 'seq', 'body']).limit(this.room + 1);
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

async function jobsInWalk(db: Db, session: Session, walk: Walk, limit: number): Promise<string[]> {
  const { consultancyId, userId, role } = session;
  // Not plain `id`, or SQLite would read every year's jobs in order of id to save itself a sort.
  const jobs = db
    .selectFrom('jobs')
    .select('id')
    .where('consultancyId', '=', consultancyId)
    .where(sql<string>`id || ''`, '>=', walk.jobId)
    // Not the `members` view, which would look each job up a second time.
    .$if(role !== 'admin', (query) =>
      query.where(({ eb, exists, selectFrom }) =>
        eb('analystId', '=', userId).or(
          exists(
            selectFrom('formerMembers')
              .select('jobId')
              .where('formerMembers.consultancyId', '=', consultancyId)
              .where('userId', '=', userId)
              .whereRef('jobId', '=', 'jobs.id'),
          ),
        ),
      ),
    );
  // A job that leaves the set during the walk is finished all the same, because its last changes are still to come.
  const inSet = jobs.where('keepUntilMs', '>=', walk.horizonMs).unionAll(jobs.where('seq', '>', walk.upTo));
  const rows = await db
    .with(
      (cte) => cte('inSet').materialized(),
      () => inSet,
    )
    .selectFrom('inSet')
    .select('id')
    .orderBy('id')
    .limit(limit)
    .execute();
  return rows.map(({ id }) => id);
}

/** Returns where the walk has got to, or nothing once it is over. */
async function walkOn(db: Db, session: Session, start: Walk, page: Page): Promise<Walk | undefined> {
  let walk = start;
  const records = recordsOf(db, session).where((eb) => eb(eb('seq', '+', 0), '<=', walk.upTo));
  if (walk.jobId === '') {
    const reference = records.where('scope', 'in', [EVERYONE, privateScope(session.userId)]);
    const { last, more } = await page.fill(
      reference.where((eb) => eb(eb('seq', '+', 0), '>', walk.afterSeq)).orderBy((eb) => eb('seq', '+', 0)),
    );
    walk = { ...walk, afterSeq: last?.seq ?? walk.afterSeq };
    if (more) return walk;
  }

  const wanted = page.room + 2;
  const jobIds = await jobsInWalk(db, session, walk, wanted);
  if (jobIds.length === 0) return undefined;
  const { last, more } = await page.fill(
    records
      .where('scope', 'in', jobIds)
      .where((eb) => eb('scope', '<>', walk.jobId).or('seq', '>', walk.afterSeq))
      .orderBy('scope')
      .orderBy('seq'),
  );
  if (more) return last ? { ...walk, jobId: last.scope, afterSeq: last.seq } : walk;
  return jobIds.length === wanted ? { ...walk, jobId: jobIds.at(-1)!, afterSeq: walk.upTo } : undefined;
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
                .whereRef('jobId', '=', 'records.scope'),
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
): Promise<string> {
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
    const fresh: Walk = { upTo: seq, horizonMs: Math.max(0, horizonAt(now)), afterSeq: 0, jobId: '' };
    const start = cursor.includes('_') ? walkOf(cursor) : fresh;
    const walk = await walkOn(tx, session, start, page);
    return { head, cursor: walk ? cursorOf(walk) : String(start.upTo), more: walk !== undefined || start.upTo < seq };
  });
  if (since > 0 && !ahead) await noteReceipt(deps, session, since);
  return withJsonList({ ...end, serverTime: now }, 'records', page.bodies);
}
