/** Keeps `jobs`, `formerMembers` and `tests` in step with the records, and sends a job whole when it enters a working set. */
import { DAY_MS, type Appointment, type Test } from '@airtest/domain';
import { horizonAt, isUnfinished, siteKeyOf, type JobFacts } from '@airtest/sync';
import { sql } from 'kysely';
import type { Tx } from '../db/database';
import type { Tables } from '../db/schema';
import type { Admitted, Stored } from './admission';
import { insertRows } from './insert-rows';
import { among } from './known';
import { isJobScope, jobNumbers } from './records';

export type JobRow = Tables['jobs'];

export const UNFINISHED = Number.MAX_SAFE_INTEGER;

/** A device may have pruned a job a moment before this write began, so a job near the horizon counts as beyond it. */
const HORIZON_MARGIN_MS = DAY_MS;

export const factsOf = ({ deleted, cancelled, drafts, finalised }: JobRow): JobFacts => ({
  deleted: deleted === 1,
  cancelled: cancelled === 1,
  drafts,
  finalised,
});

async function indexTests(tx: Tx, consultancyId: string, changed: Stored[]): Promise<Tables['tests'][]> {
  const tests = changed.filter(({ version }) => version.type === 'test');
  const reports = changed.filter(({ version }) => version.type === 'report');
  await insertRows(
    tx,
    'tests',
    tests.map(({ version: { id, data, deleted }, scope }) => ({
      consultancyId,
      id,
      appointmentId: scope,
      testType: (data as Test).testType,
      startedAt: new Date((data as Test).startedAt).toISOString(),
      deleted: deleted ? 1 : 0,
      finalised: 0,
    })),
    { key: ['id'], update: ['startedAt', 'deleted'] },
  );
  await among(
    reports.map(({ testId }) => testId!),
    (ids) =>
      tx
        .updateTable('tests')
        .set({ finalised: 1 })
        .where('consultancyId', '=', consultancyId)
        .where('id', 'in', ids)
        .execute(),
  );
  return among(
    [...tests, ...reports].map(({ scope }) => scope),
    (ids) =>
      tx
        .selectFrom('tests')
        .selectAll()
        .where('consultancyId', '=', consultancyId)
        .where('appointmentId', 'in', ids)
        .execute(),
  );
}

function bookedJob(
  consultancyId: string,
  { version: { id, data, deleted }, recordNo }: Stored,
  before?: JobRow,
): JobRow {
  const appointment = data as Appointment;
  return {
    consultancyId,
    jobNo: recordNo,
    id,
    analystId: appointment.analystId,
    startsAtMs: Date.parse(appointment.startsAt),
    siteKey: siteKeyOf(appointment),
    deleted: deleted ? 1 : 0,
    cancelled: appointment.cancelled ? 1 : 0,
    drafts: before?.drafts ?? 0,
    finalised: before?.finalised ?? 0,
    keepUntilMs: 0,
    planTestId: before?.planTestId ?? null,
  };
}
const BOOKING = ['analystId', 'startsAtMs', 'siteKey', 'deleted', 'cancelled'] as const;

/** Returns the jobs that changed, as they now are. */
export async function indexJobs(
  tx: Tx,
  consultancyId: string,
  before: Map<string, JobRow>,
  changed: Stored[],
): Promise<Map<string, JobRow>> {
  const jobs = new Map<string, JobRow>();
  for (const record of changed.filter(({ version }) => version.type === 'appointment'))
    jobs.set(record.scope, bookedJob(consultancyId, record, before.get(record.scope)));
  for (const { scope, testId, version } of changed.filter((record) => isJobScope(record.scope))) {
    const job = jobs.get(scope) ?? { ...before.get(scope)! };
    if (version.type === 'shape' || version.type === 'diagram') job.planTestId = testId;
    jobs.set(scope, job);
  }
  const tests = await indexTests(tx, consultancyId, changed);
  for (const { appointmentId } of tests) Object.assign(jobs.get(appointmentId)!, { drafts: 0, finalised: 0 });
  for (const { appointmentId, deleted, finalised } of tests) {
    if (finalised) jobs.get(appointmentId)!.finalised += 1;
    else if (!deleted) jobs.get(appointmentId)!.drafts += 1;
  }
  for (const job of jobs.values()) job.keepUntilMs = isUnfinished(factsOf(job)) ? UNFINISHED : job.startsAtMs;
  await insertRows(tx, 'jobs', [...jobs.values()], {
    key: ['jobNo'],
    update: [...BOOKING, 'drafts', 'finalised', 'keepUntilMs', 'planTestId'],
  });
  return jobs;
}

/** Whoever has had a job keeps the right to it, so that their unsent work is still accepted. */
export async function indexFormerMembers(
  tx: Tx,
  consultancyId: string,
  before: Map<string, JobRow>,
  jobOf: (id: string) => JobRow | undefined,
  { members }: Admitted,
): Promise<void> {
  const earlier = [...before.values()].map(({ id, analystId }) => ({ userId: analystId, jobId: id }));
  const former = [...earlier, ...members].filter(({ userId, jobId }) => userId !== jobOf(jobId)!.analystId);
  await insertRows(
    tx,
    'formerMembers',
    former.map((member) => ({ consultancyId, ...member, jobNo: jobOf(member.jobId)!.jobNo })),
  );
}

/** The jobs that some device needs and may not hold: those newly assigned, and old ones that have changed. */
export function jobsEntering(
  before: Map<string, JobRow>,
  after: Map<string, JobRow>,
  { members }: Admitted,
  now: Date,
): string[] {
  const reassigned = members.filter(
    ({ jobId, userId }) => before.has(jobId) && before.get(jobId)!.analystId !== userId,
  );
  const horizon = horizonAt(now) + HORIZON_MARGIN_MS;
  const old = [...after.keys()].filter((id) => before.has(id) && before.get(id)!.keepUntilMs < horizon);
  return [...new Set([...reassigned.map(({ jobId }) => jobId), ...old])];
}

/** Gives these jobs' records new counter values, each job's in the same order, so that every pull brings all of them. */
export async function resend(tx: Tx, consultancyId: string, jobIds: string[], seq: number): Promise<number> {
  if (jobIds.length === 0) return seq;
  // In order of `seq` alone, SQLite would read all the consultancy's records to save itself a sort.
  const renumbered = tx
    .selectFrom('records')
    .select(['recordNo', 'stamp', sql<number>`${sql.lit(seq)} + row_number() over (order by "jobNo", seq)`.as('next')])
    .where('consultancyId', '=', consultancyId)
    .where('jobNo', 'in', jobNumbers(tx, consultancyId, jobIds))
    .as('renumbered');
  const { numUpdatedRows } = await tx
    .updateTable('versions')
    .from(renumbered)
    .set((eb) => ({ seq: eb.ref('renumbered.next') }))
    .where('versions.consultancyId', '=', consultancyId)
    .whereRef('versions.recordNo', '=', 'renumbered.recordNo')
    .whereRef('versions.stamp', '=', 'renumbered.stamp')
    .executeTakeFirstOrThrow();
  return seq + Number(numUpdatedRows);
}
