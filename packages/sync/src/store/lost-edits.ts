import type { Conflict, Resolution, SyncRecord } from '@airtest/domain';
import { deviceOf } from '../protocol/stamp';
import { keyOf } from '../protocol/wire';
import type { Sql } from './database';
import { selectRecords } from './records';

/** Names one device's run of edits to one record. Only the last of a run is what that device meant. */
export const runOfEdits = (version: SyncRecord): string => `${keyOf(version)} ${deviceOf(version.stamp)}`;

export async function selectLostEdits(sql: Sql, testId: string): Promise<SyncRecord[]> {
  const conflicts = await selectRecords<Conflict>(sql, "type = 'conflict' AND parent = ? ORDER BY stamp", [testId]);
  const resolutions = await selectRecords<Resolution>(sql, "type = 'resolution' AND parent = ?", [testId]);
  const restored = new Set(resolutions.filter(({ data }) => data.restored).map(({ id }) => id));
  const lastOfEachRun = new Map(conflicts.map((conflict) => [runOfEdits(conflict.data.lost), conflict]));
  return [...lastOfEachRun.values()].filter(({ id }) => !restored.has(id)).map(({ data }) => data.lost);
}
