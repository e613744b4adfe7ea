/**
 * An upload makes no new head, so a restore that loses only files goes unnoticed by the 409. But a restore also ends
 * every session, so the latest uploads are checked again at each sign-in.
 */
import type { FileRef } from '@airtest/domain';
import { LIST, type Sql } from '../store/database';
import { readValue, writeValue } from '../store/device-state';

const KEY = 'sync.recentUploads';
/** More than a day's photos. */
const REMEMBERED = 300;

const readRecent = async (sql: Sql): Promise<FileRef[]> => (await readValue<FileRef[]>(sql, KEY)) ?? [];

export async function noteUploaded(sql: Sql, ref: FileRef): Promise<void> {
  await writeValue(sql, KEY, [...(await readRecent(sql)), ref].slice(-REMEMBERED));
}

export async function doubtRecentUploads(sql: Sql): Promise<void> {
  const refs = JSON.stringify(await readRecent(sql));
  await sql.run(`UPDATE files SET state = 'check' WHERE ref IN ${LIST} AND state = 'stored'`, [refs]);
}
