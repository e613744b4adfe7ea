/** The `records` table: the version of each record that this device shows. */
import {
  filesOf,
  testIdOf,
  type Appointment,
  type Conflict,
  type Instant,
  type Outcome,
  type Report,
  type Resolution,
  type SyncRecord,
  type Test,
} from '@airtest/domain';
import { siteKeyOf } from '../protocol/jobs';
import { isReferenceType } from '../protocol/rules';
import type { Sql, SqlValue } from './database';
import { insertRows } from './insert-rows';

export interface ReportBrief {
  /** The record's id, for `store.get('report', id)`. */
  id: string;
  reportId: string;
  number: string;
  outcome: Outcome;
  revision: number;
  issuedAt: Instant;
}

type Row = Omit<SyncRecord, 'deleted' | 'data'> & { deleted: number; data: string };

export async function selectRecords<Data extends object>(
  sql: Sql,
  where: string,
  params: SqlValue[],
): Promise<SyncRecord<Data>[]> {
  const rows = await sql.all<Row>(
    `SELECT type, id, stamp, base, author, edited_at AS editedAt, deleted, data FROM records WHERE ${where}`,
    params,
  );
  return rows.map((row) => ({ ...row, deleted: row.deleted === 1, data: JSON.parse(row.data) as Data }));
}

/** The test or appointment that a record belongs to, or `''` for reference data. */
function ownerOf({ type, id, data }: SyncRecord): string {
  if (type === 'conflict') return ownerOf((data as Conflict).lost);
  if (type === 'resolution') return testIdOf((data as Resolution).recordId);
  return isReferenceType(type) || type === 'profile' ? '' : testIdOf(id);
}

/** `parent`, `starts_at` and `brief`. */
function lookUpColumns(record: SyncRecord): SqlValue[] {
  if (record.type === 'appointment') {
    const appointment = record.data as Appointment;
    return [siteKeyOf(appointment), Date.parse(appointment.startsAt), null];
  }
  if (record.type === 'test') return [(record.data as Test).appointmentId, null, null];
  if (record.type !== 'report') return [ownerOf(record), null, null];
  const { reportId, number, outcome, snapshot } = record.data as Report;
  const { revision, issue } = snapshot;
  const brief: ReportBrief = { id: record.id, reportId, number, outcome, revision, issuedAt: issue!.issuedAt };
  return [ownerOf(record), null, JSON.stringify(brief)];
}

/** `fileState` is that of any file which the device has not heard of before. */
export async function putRecords(sql: Sql, records: SyncRecord[], fileState: 'unsent' | 'remote'): Promise<void> {
  await insertRows(
    sql,
    'INSERT OR REPLACE INTO records (id, type, parent, starts_at, brief, stamp, base, author, edited_at, deleted, data)',
    records.map((record) => {
      const { id, type, stamp, base, author, editedAt, deleted, data } = record;
      return [id, type, ...lookUpColumns(record), stamp, base, author, editedAt, Number(deleted), JSON.stringify(data)];
    }),
  );
  const uses = records.flatMap((record) => filesOf(record).map((ref) => [ownerOf(record), ref]));
  await insertRows(sql, 'INSERT OR IGNORE INTO file_uses (owner, ref)', uses);
  await insertRows(
    sql,
    'INSERT OR IGNORE INTO files (ref, state)',
    uses.map(([, ref]) => [ref!, fileState]),
  );
}
