/** The versions that the server has yet to accept. */
import { Refusal, type Conflict, type SyncRecord } from '@airtest/domain';
import { pushBody, type PushBody } from '../protocol/bodies';
import { isServerType } from '../protocol/rules';
import { versionKeyOf, type Rejection } from '../protocol/wire';
import { LIST, type Sql } from '../store/database';
import { selectRecords } from '../store/records';
import { enqueue } from '../store/write';
import { selectKeptWork } from './kept-work';
import { FROM_THE_START, updatePosition } from './position';

export interface Batch {
  /** `record` is the version as JSON. */
  entries: { seq: number; record: string }[];
  body: PushBody;
}

export interface RejectedChange {
  version: SyncRecord;
  message: string;
}

/** Characters of JSON in one push, so that it fits the time limit on a weak signal. One larger record goes alone. */
const BATCH_LENGTH = 1_000_000;

/** What someone wrote: for a conflict, the version that lost. */
const writtenVersion = (record: SyncRecord): SyncRecord =>
  record.type === 'conflict' ? (record.data as Conflict).lost : record;

/** The oldest versions that are waiting. */
export async function nextBatch(sql: Sql, limit: number, afterSeq: number): Promise<Batch | undefined> {
  const rows = await sql.all<{ seq: number; resend: number; record: string }>(
    'SELECT seq, resend, record FROM outbox WHERE seq > ? AND rejection IS NULL ORDER BY seq LIMIT ?',
    [afterSeq, limit],
  );
  const [first] = rows;
  if (!first) return undefined;
  const entries: Batch['entries'] = [];
  let length = 0;
  for (const row of rows) {
    length += row.record.length;
    if (row !== first && (length > BATCH_LENGTH || row.resend !== first.resend)) break;
    entries.push(row);
  }
  const changes = entries.map(({ record }) => record);
  return { entries, body: pushBody(changes, first.resend === 1) };
}

/** Clears the versions that were sent, and no later one. Rejected versions stay, set aside. */
export async function settleBatch(sql: Sql, { entries }: Batch, rejected: Rejection[]): Promise<void> {
  const reasons = new Map(rejected.map((rejection) => [versionKeyOf(rejection), rejection.message]));
  const accepted: number[] = [];
  for (const { seq, record } of entries) {
    const reason = reasons.size > 0 ? reasons.get(versionKeyOf(JSON.parse(record) as SyncRecord)) : undefined;
    if (reason === undefined) accepted.push(seq);
    else await sql.run('UPDATE outbox SET rejection = ? WHERE seq = ?', [reason, seq]);
  }
  const seqs = JSON.stringify(accepted);
  // A rejected version is put right by a later one that the server accepts.
  await sql.run(
    `DELETE FROM outbox WHERE seq IN (
       SELECT old.seq FROM outbox sent CROSS JOIN outbox old ON old.id = sent.id AND old.type = sent.type
       WHERE sent.seq IN ${LIST} AND (old.seq = sent.seq OR (old.rejection IS NOT NULL AND old.stamp < sent.stamp))
     )`,
    [seqs],
  );
}

/** A rejected version that the server turns out to hold, because an admin accepted or loaded it, is no longer unsent. */
export async function settleRejected(sql: Sql, records: SyncRecord[]): Promise<void> {
  const rejected = await sql.all<{ seq: number; type: string; id: string; stamp: string }>(
    'SELECT seq, type, id, stamp FROM outbox WHERE rejection IS NOT NULL',
    [],
  );
  if (rejected.length === 0) return;
  const onServer = new Set(records.map(writtenVersion).map(versionKeyOf));
  const seqs = rejected.filter((row) => onServer.has(versionKeyOf(row))).map(({ seq }) => seq);
  await sql.run(`DELETE FROM outbox WHERE seq IN ${LIST}`, [JSON.stringify(seqs)]);
}

/** Every version that is waiting or was rejected, oldest first. */
export async function selectUnsent(sql: Sql): Promise<SyncRecord[]> {
  const rows = await sql.all<{ record: string }>('SELECT record FROM outbox ORDER BY seq', []);
  return rows.map(({ record }) => JSON.parse(record) as SyncRecord);
}

export async function selectRejected(sql: Sql): Promise<RejectedChange[]> {
  const rows = await sql.all<{ record: string; rejection: string }>(
    'SELECT record, rejection FROM outbox WHERE rejection IS NOT NULL ORDER BY seq',
    [],
  );
  return rows.map(({ record, rejection }) => ({ version: JSON.parse(record) as SyncRecord, message: rejection }));
}

async function refuseWhileInUse(sql: Sql, questionSetId: string): Promise<void> {
  const drafts = await sql.all(
    `SELECT 1 FROM records test WHERE type = 'test' AND deleted = 0 AND data ->> 'questionSetId' = ?
     AND NOT EXISTS (SELECT 1 FROM records WHERE type = 'report' AND parent = test.id)`,
    [questionSetId],
  );
  if (drafts.length > 0) throw new Refusal('A test on this device asks these questions. Finalise it first.');
}

/** Gives up a record's rejected versions. Pulling from the start brings back the server's. */
export async function withdrawRejected(sql: Sql, { type, id }: SyncRecord): Promise<void> {
  if (type === 'questionSet') await refuseWhileInUse(sql, id);
  await sql.run(
    `DELETE FROM records WHERE id = ? AND type = ?
     AND stamp IN (SELECT stamp FROM outbox WHERE id = ? AND type = ? AND rejection IS NOT NULL)`,
    [id, type, id, type],
  );
  await sql.run('DELETE FROM outbox WHERE id = ? AND type = ? AND rejection IS NOT NULL', [id, type]);
  await updatePosition(sql, FROM_THE_START);
}

const RESEND_PAGE = 2000;

function requeue(sql: Sql, records: SyncRecord[]): Promise<void> {
  // The server makes a conflict again when it is sent the version that lost.
  const versions = records.map(writtenVersion).filter(({ type }) => !isServerType(type));
  return enqueue(sql, versions, true);
}

/** The server has been restored from a backup: queue all that this device holds, and pull again from the start. */
export async function requeueEverything(sql: Sql): Promise<void> {
  await sql.run('UPDATE outbox SET resend = 1, rejection = NULL', []);
  await requeue(sql, await selectKeptWork(sql));
  const [size] = await sql.all<{ last: number | null }>('SELECT max(rowid) AS last FROM records', []);
  for (let from = 0; from < (size!.last ?? 0); from += RESEND_PAGE)
    await requeue(sql, await selectRecords(sql, 'rowid > ? AND rowid <= ?', [from, from + RESEND_PAGE]));
  await sql.run("UPDATE files SET state = 'check' WHERE state = 'stored'", []);
  await updatePosition(sql, { head: null, ...FROM_THE_START });
}
