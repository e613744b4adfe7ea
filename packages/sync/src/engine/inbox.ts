/** What the server sends. */
import type { Appointment, SyncRecord, User } from '@airtest/domain';
import { outranks } from '../protocol/merge';
import { isServerType } from '../protocol/rules';
import { keyOf } from '../protocol/wire';
import { LIST, type Sql } from '../store/database';
import { putRecords, selectRecords } from '../store/records';
import { selectPending, type StoreOwner } from '../store/write';
import { appendLog, type LostJob } from './log';
import { settleRejected } from './outbox';
import { readPosition, updatePosition } from './position';
import { dropColleaguesJobs } from './prune';

async function noteLostJobs(sql: Sql, owner: StoreOwner, replacing: SyncRecord[]): Promise<void> {
  const movedOn = replacing.filter(
    ({ type, data, author }) =>
      type === 'appointment' && (data as Appointment).analystId !== owner.user.id && author !== owner.user.id,
  );
  if (movedOn.length === 0) return;
  const before = await selectRecords<Appointment>(sql, `id IN ${LIST} AND +type = 'appointment'`, [
    JSON.stringify(movedOn.map(({ id }) => id)),
  ]);
  const lost = before
    .filter(({ data }) => data.analystId === owner.user.id)
    .map(({ id, data }): LostJob => ({ appointmentId: id, siteName: data.siteName, startsAt: data.startsAt }));
  if (lost.length === 0) return;
  for (const job of lost) await appendLog(sql, owner.now(), { kind: 'lostJob', ...job });
  await updatePosition(sql, { lostJobs: [...(await readPosition(sql)).lostJobs, ...lost] });
}

/** When a user's own record changes, perhaps in role, the server sends their working set again from the start. */
async function noteChangeOfUser(sql: Sql, owner: StoreOwner, records: SyncRecord[]): Promise<void> {
  const me = records.find(({ type, id }) => type === 'user' && id === owner.user.id);
  const [before] = me ? await selectRecords(sql, "id = ? AND type = 'user'", [me.id]) : [];
  if (!me || !before || before.stamp === me.stamp) return;
  if ((me.data as User).role !== 'admin') await dropColleaguesJobs(sql, me.id);
  await updatePosition(sql, { refetch: true });
}

type Held = Pick<SyncRecord, 'type' | 'id' | 'stamp'>;

/** What the server alone writes follows the server, even back in time after a restore. */
const replaces = (record: SyncRecord, mine: Held): boolean =>
  isServerType(record.type) ? record.stamp !== mine.stamp : outranks(record, mine);

/** Stores those of the records that are news, and returns them. A record with an unsent edit is left as it is. */
export async function receive(sql: Sql, owner: StoreOwner, records: SyncRecord[]): Promise<SyncRecord[]> {
  if (records.length === 0) return [];
  const ids = JSON.stringify(records.map(({ id }) => id));
  await settleRejected(sql, records);
  await noteChangeOfUser(sql, owner, records);
  const stamps = await sql.all<Held>(
    'SELECT records.type, records.id, stamp FROM json_each(?) CROSS JOIN records ON records.id = value',
    [ids],
  );
  const held = new Map(stamps.map((row) => [keyOf(row), row]));
  const pending = await selectPending(sql, ids);

  const news: SyncRecord[] = [];
  const replacing: SyncRecord[] = [];
  for (const record of records) {
    const key = keyOf(record);
    if (pending.has(key)) continue;
    const mine = held.get(key);
    if (mine && !replaces(record, mine)) continue;
    news.push(record);
    if (mine) replacing.push(record);
  }
  await noteLostJobs(sql, owner, replacing);
  await putRecords(sql, news, 'remote');
  return news;
}
