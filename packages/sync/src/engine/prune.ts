/** Keeps the device to its working set. Nothing unsent is ever removed. */
import { DAY_MS, digest } from '@airtest/domain';
import { horizonAt } from '../protocol/jobs';
import { LIST, type Sql } from '../store/database';
import { selectJobs } from '../store/jobs';
import { selectRecords } from '../store/records';
import { keepWork, pruneKeptWork } from './kept-work';
import { readPosition, updatePosition } from './position';

/** The records of a job, given the ids of its appointment and tests twice over. */
const OF_JOB = `rowid IN (
  SELECT r.rowid FROM json_each(?) owner CROSS JOIN records r ON r.id >= owner.value AND r.id < owner.value || '0'
  UNION ALL SELECT rowid FROM records WHERE type IN ('conflict', 'resolution') AND parent IN ${LIST}
)`;

async function ownersOf(sql: Sql, appointmentId: string): Promise<string> {
  const tests = await sql.all<{ id: string }>("SELECT id FROM records WHERE type = 'test' AND parent = ?", [
    appointmentId,
  ]);
  return JSON.stringify([appointmentId, ...tests.map(({ id }) => id)]);
}

async function hasUnsentWork(sql: Sql, owners: string): Promise<boolean> {
  const unsent = await sql.all(
    `SELECT 1 FROM outbox WHERE id IN (SELECT id FROM records WHERE ${OF_JOB})
     UNION ALL SELECT 1 FROM file_uses JOIN files USING (ref)
     WHERE owner IN ${LIST} AND +state NOT IN ('stored', 'remote') LIMIT 1`,
    [owners, owners, owners],
  );
  return unsent.length > 0;
}

async function dropJob(sql: Sql, owners: string): Promise<void> {
  await sql.run(`DELETE FROM records WHERE ${OF_JOB}`, [owners, owners]);
  await sql.run(`DELETE FROM file_uses WHERE owner IN ${LIST}`, [owners]);
}

/** Removes a colleague's job, but for this user's own work on it. */
export async function dropIfSent(sql: Sql, appointmentId: string, userId: string): Promise<boolean> {
  const owners = await ownersOf(sql, appointmentId);
  if (await hasUnsentWork(sql, owners)) return false;
  await keepWork(sql, await selectRecords(sql, `${OF_JOB} AND author = ?`, [owners, owners, userId]));
  await dropJob(sql, owners);
  return true;
}

/** For an admin who has become an analyst. */
export async function dropColleaguesJobs(sql: Sql, userId: string): Promise<void> {
  const jobs = await sql.all<{ id: string }>(
    "SELECT id FROM records WHERE type = 'appointment' AND data ->> 'analystId' <> ?",
    [userId],
  );
  const lingering: string[] = [];
  for (const { id } of jobs) if (!(await dropIfSent(sql, id, userId))) lingering.push(id);
  await updatePosition(sql, { lingering });
}

const PRUNE_EVERY_MS = 14 * DAY_MS;

/**
 * Removes finished jobs that are older than the working set. Call it only when the device is up to date. A job goes
 * only once it has lain unchanged from one pruning to the next: after a restore, recent work may be nowhere else.
 */
export async function pruneOldJobs(sql: Sql, serverTime: Date): Promise<void> {
  const { prunedAt, idleJobs } = await readPosition(sql);
  if (prunedAt && Math.abs(serverTime.getTime() - Date.parse(prunedAt)) < PRUNE_EVERY_MS) return;
  const nowIdle: Record<string, string> = {};
  for (const { appointment, unfinished } of await selectJobs(sql, 'starts_at < ?', [horizonAt(serverTime)])) {
    const owners = await ownersOf(sql, appointment.id);
    if (unfinished || (await hasUnsentWork(sql, owners))) continue;
    const stamps = await sql.all(`SELECT stamp FROM records WHERE ${OF_JOB} ORDER BY stamp`, [owners, owners]);
    const mark = digest(stamps).slice(0, 16);
    if (idleJobs[appointment.id] === mark) await dropJob(sql, owners);
    else nowIdle[appointment.id] = mark;
  }
  await pruneKeptWork(sql);
  await updatePosition(sql, { prunedAt: serverTime.toISOString(), idleJobs: nowIdle });
}
