import { guardFailingCounts, testIdOf, type Actor, type Conflict, type SyncRecord, type Write } from '@airtest/domain';
import { roleObjection } from '../protocol/rules';
import { keyOf } from '../protocol/wire';
import { LIST, type Sql } from '../store/database';
import type { LocalStore } from '../store/local-store';
import { runOfEdits } from '../store/lost-edits';
import { selectRecords } from '../store/records';
import { readWriter, type StoreOwner } from '../store/write';

export interface OpenConflict {
  /** Several when one device lost a run of edits to the record. Only its last is worth restoring. */
  ids: string[];
  lost: SyncRecord;
  /** The version in force now. */
  kept: SyncRecord;
}

const sameValue = (a: SyncRecord, b: SyncRecord): boolean =>
  a.deleted === b.deleted && (a.deleted || JSON.stringify(a.data) === JSON.stringify(b.data));

/** The conflicts that this user could settle, that nobody has, and whose two values differ. Newest first. */
export async function selectConflicts(sql: Sql, owner: StoreOwner): Promise<OpenConflict[]> {
  const conflicts = await selectRecords<Conflict>(
    sql,
    "type = 'conflict' AND NOT EXISTS (SELECT 1 FROM records r WHERE r.id = records.id AND r.type = 'resolution') ORDER BY stamp DESC",
    [],
  );
  if (conflicts.length === 0) return [];
  const writer = await readWriter(sql, owner);
  const ids = JSON.stringify(conflicts.map(({ data }) => data.lost.id));
  const current = new Map((await selectRecords(sql, `id IN ${LIST}`, [ids])).map((record) => [keyOf(record), record]));

  const open = new Map<string, OpenConflict>();
  for (const { id, data } of conflicts) {
    const run = runOfEdits(data.lost);
    const kept = current.get(keyOf(data.lost));
    if (kept && !open.get(run)?.ids.push(id)) open.set(run, { ids: [id], lost: data.lost, kept });
  }
  return [...open.values()].filter(({ lost, kept }) => !sameValue(lost, kept) && !roleObjection(lost, writer));
}

function resolutions({ ids, lost }: OpenConflict, restored: boolean): Write[] {
  return ids.map((id) => ({ type: 'resolution', id, data: { recordId: lost.id, restored } }));
}

export const keepCurrent = (conflict: OpenConflict): Write[] => resolutions(conflict, false);

const RESTORED = { correctionReason: 'Restored the value that was entered on another device at the same time.' };

/** The losing value becomes a new edit, so the history keeps both. Like any edit, it cannot quietly undo a failure. */
export async function restoreLost(store: LocalStore, conflict: OpenConflict, actor: Actor): Promise<Write[]> {
  const { type, id, data, deleted } = conflict.lost;
  const edit = [{ type, id, data, deleted } as Write];
  const test = await store.test(testIdOf(id));
  return [...(test ? guardFailingCounts(test.content, edit, RESTORED, actor) : edit), ...resolutions(conflict, true)];
}
