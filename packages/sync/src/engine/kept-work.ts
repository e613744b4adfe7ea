/**
 * A former admin's own work on colleagues' jobs, which leave the device at once. No screen shows it. It is kept as long as
 * an old job would be, because a server that is restored meanwhile may find it nowhere else.
 */
import { filesOf, type SyncRecord } from '@airtest/domain';
import type { Sql } from '../store/database';
import { insertRows } from '../store/insert-rows';

/** The owner of its files, in `file_uses`. */
const KEPT = 'kept';

export async function keepWork(sql: Sql, versions: SyncRecord[]): Promise<void> {
  await insertRows(
    sql,
    'INSERT INTO kept (record)',
    versions.map((version) => [JSON.stringify(version)]),
  );
  await insertRows(
    sql,
    'INSERT OR IGNORE INTO file_uses (owner, ref)',
    versions.flatMap(filesOf).map((ref) => [KEPT, ref]),
  );
}

export async function selectKeptWork(sql: Sql): Promise<SyncRecord[]> {
  const rows = await sql.all<{ record: string }>('SELECT record FROM kept ORDER BY rowid', []);
  return rows.map(({ record }) => JSON.parse(record) as SyncRecord);
}

/** Forgets what was here at the last pruning. */
export async function pruneKeptWork(sql: Sql): Promise<void> {
  await sql.run('DELETE FROM kept WHERE idle', []);
  await sql.run('UPDATE kept SET idle = 1', []);
  await sql.run('DELETE FROM file_uses WHERE owner = ? AND NOT EXISTS (SELECT 1 FROM kept)', [KEPT]);
}
