/** Reading the records in force. */
import type { RecordData, RecordType, SyncRecord } from '@airtest/domain';
import type { SelectQueryBuilder } from 'kysely';
import type { Db } from '../db/database';
import type { Tables } from '../db/schema';

/** The scope of the reference data, which every device of a consultancy holds. */
export const EVERYONE = '';
export const PRIVATE = 'user/';
export const privateScope = (userId: string): string => PRIVATE + userId;
export const isJobScope = (scope: string): boolean => scope !== EVERYONE && !scope.startsWith(PRIVATE);

/** The `jobNo` of every record that belongs to no job. */
export const NO_JOB = 0;

/** The `jobNo` of each of these appointments, as a subquery. */
export const jobNumbers = (
  db: Db,
  consultancyId: string,
  ids: string[],
): SelectQueryBuilder<Tables, 'records', { jobNo: number }> =>
  db
    .selectFrom('records')
    .select('jobNo')
    .where('consultancyId', '=', consultancyId)
    .where('id', 'in', ids)
    .where('type', '=', 'appointment');

export const parseBody = <Data extends object = object>({ body }: { body: string }): SyncRecord<Data> =>
  JSON.parse(body) as SyncRecord<Data>;

/** Even if it is deleted. */
export async function readRecord<T extends RecordType>(
  db: Db,
  consultancyId: string,
  type: T,
  id: string,
): Promise<SyncRecord<RecordData[T]> | undefined> {
  const row = await db
    .selectFrom('records')
    .select('body')
    .where('consultancyId', '=', consultancyId)
    .where('id', '=', id)
    .where('type', '=', type)
    .executeTakeFirst();
  return row && parseBody(row);
}

/** The reference records of one type that are not deleted. */
export async function listReference<T extends RecordType>(
  db: Db,
  consultancyId: string,
  type: T,
): Promise<SyncRecord<RecordData[T]>[]> {
  const rows = await db
    .selectFrom('records')
    .select('body')
    .where('consultancyId', '=', consultancyId)
    .where('jobNo', '=', NO_JOB)
    .where('scope', '=', EVERYONE)
    .where('type', '=', type)
    .where('deleted', '=', 0)
    .orderBy('seq')
    .execute();
  return rows.map(parseBody<RecordData[T]>);
}

/** All of a job's records, or those of one of its tests. */
export async function readJobRecords(
  db: Db,
  consultancyId: string,
  appointmentId: string,
  testId?: string,
): Promise<SyncRecord[]> {
  const rows = await db
    .selectFrom('records')
    .select('body')
    .where('consultancyId', '=', consultancyId)
    .where('jobNo', '=', jobNumbers(db, consultancyId, [appointmentId]))
    .$if(testId !== undefined, (query) => query.where('testId', '=', testId!))
    .orderBy('seq')
    .execute();
  return rows.map(parseBody);
}
