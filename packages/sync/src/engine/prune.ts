/** Keeps the device to its working set. Nothing unsent is ever removed. */
import { horizonAt } from '../protocol/jobs';
import { LIST, type Sql } from '../store/database';
import { selectJobs } from '../store/jobs';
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
  if (await hasUnsentWork(sql, owners)) return;
  await sql.run(`DELETE FROM records WHERE ${OF_JOB}`, [owners, owners]);
  await sql.run(`DELETE FROM file_uses WHERE owner IN ${LIST}`, [owners]);
}

/** For an admin who has become an analyst. */
export async function dropColleaguesJobs(sql: Sql, userId: string): Promise<void> {
  const jobs = await sql.all<{ id: string }>(
    "SELECT id FROM records WHERE type = 'appointment' AND data ->> 'analystId' <> ?",
    [userId],
  );
  for (const { id } of jobs) await dropJob(sql, await ownersOf(sql, id));
}

const PRUNE_EVERY_MS = 86_400_000;

/** Removes finished jobs that are older than the working set. Call it only when the device is up to date. */
export async function pruneOldJobs(sql: Sql, serverTime: Date): Promise<void> {
  const { prunedAt, opened } = await readPosition(sql);
  if (prunedAt && Math.abs(serverTime.getTime() - Date.parse(prunedAt)) < PRUNE_EVERY_MS) return;
  const horizon = horizonAt(serverTime);
  for (const { appointment, unfinished } of await selectJobs(sql, 'starts_at < ?', [horizon])) {
    if (unfinished || opened.includes(appointment.id)) continue;
    const owners = await ownersOf(sql, appointment.id);
    // Recent work on an old job stays too: after a restore, this device's copy may be the only one.
    const recent = await sql.all(`SELECT 1 FROM records WHERE ${OF_JOB} AND edited_at >= ? LIMIT 1`, [
      owners,
      owners,
      new Date(horizon).toISOString(),
    ]);
    if (recent.length === 0) await dropJob(sql, owners);
  }
  await updatePosition(sql, { prunedAt: serverTime.toISOString(), opened: [] });
}
