import type { Conflict, SyncRecord, Write } from '@airtest/domain';
import { deviceOf } from '../protocol/stamp';
import { keyOf } from '../protocol/wire';
import { LIST, type Sql } from '../store/database';
import { selectRecords } from '../store/records';

export interface OpenConflict {
  /** Several when one device lost a run of edits to the record. Only its last is worth restoring. */
  ids: string[];
  lost: SyncRecord;
  /** The version in force now. */
  kept: SyncRecord;
}

const sameValue = (a: SyncRecord, b: SyncRecord): boolean =>
  a.deleted === b.deleted && (a.deleted || JSON.stringify(a.data) === JSON.stringify(b.data));

/** The conflicts that nobody has dealt with and whose two values differ, newest first. */
export async function selectConflicts(sql: Sql): Promise<OpenConflict[]> {
  const conflicts = await selectRecords<Conflict>(
    sql,
    "type = 'conflict' AND NOT EXISTS (SELECT 1 FROM records r WHERE r.id = records.id AND r.type = 'resolution') ORDER BY stamp DESC",
    [],
  );
  const ids = JSON.stringify(conflicts.map(({ data }) => data.lost.id));
  const current = new Map((await selectRecords(sql, `id IN ${LIST}`, [ids])).map((record) => [keyOf(record), record]));

  const open = new Map<string, OpenConflict>();
  for (const { id, data } of conflicts) {
    const run = `${keyOf(data.lost)} ${deviceOf(data.lost.stamp)}`;
    const kept = current.get(keyOf(data.lost));
    if (kept && !open.get(run)?.ids.push(id)) open.set(run, { ids: [id], lost: data.lost, kept });
  }
  return [...open.values()].filter(({ lost, kept }) => !sameValue(lost, kept));
}

function resolutions({ ids, lost }: OpenConflict, restored: boolean): Write[] {
  return ids.map((id) => ({ type: 'resolution', id, data: { recordId: lost.id, restored } }));
}

export const keepCurrent = (conflict: OpenConflict): Write[] => resolutions(conflict, false);

/** The losing value becomes a new edit, so the history keeps both. */
export function restoreLost(conflict: OpenConflict): Write[] {
  const { type, id, data, deleted } = conflict.lost;
  return [{ type, id, data, deleted } as Write, ...resolutions(conflict, true)];
}
