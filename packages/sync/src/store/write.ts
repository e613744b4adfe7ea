import { Refusal, testIdOf, type SyncRecord, type User, type Write } from '@airtest/domain';
import { changeObjection, limitProblem, roleObjection, type Writer } from '../protocol/rules';
import { copyStamp, nextStamp } from '../protocol/stamp';
import { keyOf, type SessionUser } from '../protocol/wire';
import { LIST, type Sql } from './database';
import { insertRows } from './insert-rows';
import { putRecords, selectRecords } from './records';

/** Whose store this is. Each server and user has a store, a media folder and a device id of their own. */
export interface StoreOwner {
  user: Pick<SessionUser, 'id' | 'role' | 'consultancyId'>;
  deviceId: string;
  now(): Date;
}

export async function enqueue(sql: Sql, versions: SyncRecord[], resend: boolean): Promise<void> {
  await insertRows(
    sql,
    'INSERT OR IGNORE INTO outbox (id, type, stamp, resend, record)',
    versions.map((version) => [version.id, version.type, version.stamp, Number(resend), JSON.stringify(version)]),
  );
}

/** The keys of the records among these ids that have a version waiting. */
export async function selectPending(sql: Sql, ids: string): Promise<Set<string>> {
  const rows = await sql.all<{ type: string; id: string }>(
    // The outbox is mostly empty, and then the list need not be read.
    `SELECT DISTINCT type, id FROM outbox WHERE EXISTS (SELECT 1 FROM outbox) AND id IN ${LIST} AND resend = 0`,
    [ids],
  );
  return new Set(rows.map(keyOf));
}

/** The user with their present role, which may have changed since they signed in. */
export async function readWriter(sql: Sql, { user }: StoreOwner): Promise<Writer> {
  const [record] = await selectRecords<User>(sql, "id = ? AND type = 'user'", [user.id]);
  return { userId: user.id, role: record?.data.role ?? user.role, consultancyId: user.consultancyId };
}

async function refuseSecondReport(sql: Sql, reportId: string): Promise<void> {
  const issued = await sql.all("SELECT 1 FROM records WHERE type = 'report' AND parent = ? AND deleted = 0", [
    testIdOf(reportId),
  ]);
  if (issued.length > 0) throw new Refusal('This test has already been finalised.');
}

const PROGRESS_EVERY = 500;

/** Stamps the writes and stores them with their outbox entries. Returns the new versions. */
export async function commitWrites(
  sql: Sql,
  owner: StoreOwner,
  writes: readonly Write[],
  onProgress?: (stored: number) => void,
): Promise<SyncRecord[]> {
  const { validateRecord } = await import('@airtest/domain/schemas');
  const { user, deviceId } = owner;
  const ids = JSON.stringify(writes.map(({ id }) => id));
  const held = new Map((await selectRecords(sql, `id IN ${LIST}`, [ids])).map((record) => [keyOf(record), record]));
  const pending = await selectPending(sql, ids);
  const writer = await readWriter(sql, owner);
  const now = owner.now();

  const versions: SyncRecord[] = [];
  for (const { type, id, data, deleted = false, copy } of writes) {
    const key = keyOf({ type, id });
    const previous = held.get(key);
    const json = JSON.stringify(data);
    if (previous && (copy || (previous.deleted === deleted && JSON.stringify(previous.data) === json))) continue;
    const version: SyncRecord = {
      type,
      id,
      stamp: copy ? copyStamp(deviceId) : nextStamp(now, previous?.stamp, deviceId),
      base: (pending.has(key) ? previous?.base : previous?.stamp) ?? null,
      author: user.id,
      editedAt: now.toISOString(),
      deleted,
      data: JSON.parse(json) as object,
    };
    const problem =
      limitProblem(version.data, json) ??
      validateRecord(version) ??
      (roleObjection(version, writer) ?? changeObjection(version, previous, writer))?.message;
    if (problem) throw new Refusal(problem);
    if (type === 'report') await refuseSecondReport(sql, id);
    held.set(key, version);
    pending.add(key);
    versions.push(version);
  }
  for (let stored = 0; stored < versions.length; stored += PROGRESS_EVERY) {
    onProgress?.(stored);
    const batch = versions.slice(stored, stored + PROGRESS_EVERY);
    await putRecords(sql, batch, 'unsent');
    await enqueue(sql, batch, false);
  }
  return versions;
}
