/** An analyst may read the plan of an earlier visit to a site, but nothing else of it. So the plan is copied over. */
import type { SitePlan, Write } from '@airtest/domain';
import { isHidden, planOf } from '@airtest/sync';
import type { Tx } from '../db/database';
import type { Stored } from './admission';
import { factsOf, UNFINISHED, type JobRow } from './jobs';
import { among } from './known';
import { readJobRecords, readRecord } from './records';

const BEARS_ON_PLAN = new Set(['appointment', 'shape', 'diagram']);

/** `visits` are the site's jobs that have a plan, latest first. */
async function lastPlanFor(tx: Tx, job: JobRow, visits: JobRow[]): Promise<SitePlan | undefined> {
  for (const visit of visits) {
    if (visit.id === job.id || visit.siteKey !== job.siteKey || visit.startsAtMs > job.startsAtMs) continue;
    if (isHidden(factsOf(visit))) continue;
    const records = await readJobRecords(tx, job.consultancyId, visit.id, visit.planTestId!);
    const plan = planOf(visit.planTestId!, new Date(visit.startsAtMs).toISOString(), records);
    if (plan) return plan;
  }
  return undefined;
}

/** The `sitePlan` records of the unfinished jobs at the sites that these changes concern. */
export async function sitePlanWrites(
  tx: Tx,
  consultancyId: string,
  changed: Stored[],
  before: Map<string, JobRow>,
  after: Map<string, JobRow>,
): Promise<Write[]> {
  const jobs = changed.filter(({ version }) => BEARS_ON_PLAN.has(version.type)).map(({ scope }) => after.get(scope)!);
  const atSites = tx.selectFrom('jobs').selectAll().where('consultancyId', '=', consultancyId);
  const visits = await among(
    jobs.map(({ siteKey }) => siteKey),
    (sites) => atSites.where('siteKey', 'in', sites).where('planTestId', 'is not', null).execute(),
  );
  visits.sort((a, b) => b.startsAtMs - a.startsAtMs);
  const neighbours = await among(
    visits.map(({ siteKey }) => siteKey),
    (sites) => atSites.where('siteKey', 'in', sites).execute(),
  );
  const moved = jobs.filter(({ id, siteKey }) => before.has(id) && before.get(id)!.siteKey !== siteKey);

  const writes: Write[] = [];
  for (const job of new Map([...neighbours, ...moved].map((row) => [row.id, row])).values()) {
    if (job.keepUntilMs !== UNFINISHED) continue;
    const plan = await lastPlanFor(tx, job, visits);
    const data = plan ?? (await readRecord(tx, consultancyId, 'sitePlan', job.id))?.data;
    if (data) writes.push({ type: 'sitePlan', id: job.id, data, deleted: !plan });
  }
  return writes;
}
