/** What the database holds that bears on a batch of arrivals, read in a few queries. */
import { testIdOf, type Report, type SyncRecord, type Test } from '@airtest/domain';
import { isTestChildType, keyOf, versionKeyOf } from '@airtest/sync';
import type { SelectQueryBuilder } from 'kysely';
import type { Tx } from '../db/database';
import type { Tables } from '../db/schema';
import { conflictIdOf, type Arrival } from './arrival';
import { jobNumbers, parseBody } from './records';

export interface Current {
  version: SyncRecord;
  recordNo: number;
  scope: string;
  testId: string | null;
}

export interface Known {
  /** By `keyOf`. */
  current: Map<string, Current>;
  /** By `versionKeyOf`: the versions that have been received before. */
  received: Set<string>;
  /** By `versionKeyOf`: every version received of the tests that are arriving. */
  testVersions: Map<string, SyncRecord>;
  /** The appointment of each test. */
  jobOfTest: Map<string, string>;
  jobs: Map<string, Tables['jobs']>;
  /** By `memberKey`. */
  members: Set<string>;
  /** The ids and numbers of certificates. */
  issued: Set<string>;
}

export const memberKey = (userId: string, jobId: string): string => `${userId} ${jobId}`;

/** Runs the query only if there is something to look for, since Postgres has no empty list. */
export async function among<Value, Row>(
  values: Iterable<Value>,
  query: (list: Value[]) => Promise<Row[]>,
): Promise<Row[]> {
  const list = [...new Set(values)];
  return list.length === 0 ? [] : query(list);
}

export async function readKnown(tx: Tx, consultancyId: string, arrivals: Arrival[]): Promise<Known> {
  const versions = arrivals.map(({ version }) => version);
  const ofType = <Data extends object>(wanted: string): SyncRecord<Data>[] =>
    versions.filter(({ type }) => type === wanted) as SyncRecord<Data>[];
  const records = async (ids: string[]): Promise<Current[]> => {
    const rows = await tx
      .selectFrom('records')
      .select(['body', 'recordNo', 'scope', 'testId'])
      .where('consultancyId', '=', consultancyId)
      .where('id', 'in', ids)
      .execute();
    return rows.map(({ body, recordNo, scope, testId }) => ({ version: parseBody({ body }), recordNo, scope, testId }));
  };

  const held = await among(
    versions.map(({ id }) => id),
    records,
  );
  const historyOf = (numbers: number[]): SelectQueryBuilder<Tables, 'history', object> =>
    tx.selectFrom('history').where('consultancyId', '=', consultancyId).where('recordNo', 'in', numbers);
  const history = await among(
    held.map(({ recordNo }) => recordNo),
    (numbers) => historyOf(numbers).select(['type', 'id', 'stamp']).execute(),
  );
  const received = new Set(history.map(versionKeyOf));
  const testVersions = await among(
    held.filter(({ version }) => version.type === 'test').map(({ recordNo }) => recordNo),
    (numbers) => historyOf(numbers).select('body').execute(),
  );
  const replays = received.size === 0 ? [] : versions.filter((version) => received.has(versionKeyOf(version)));
  held.push(...(await among(replays.map(conflictIdOf), records)));

  const testIds = versions.filter(({ type }) => isTestChildType(type)).map(({ id }) => testIdOf(id));
  const tests = await among(testIds, (ids) =>
    tx
      .selectFrom('tests')
      .select(['id', 'appointmentId'])
      .where('consultancyId', '=', consultancyId)
      .where('id', 'in', ids)
      .execute(),
  );

  const jobIds = [
    ...held.map(({ scope }) => scope),
    ...tests.map(({ appointmentId }) => appointmentId),
    ...ofType<Test>('test').map(({ data }) => data.appointmentId),
    ...ofType('sitePlan').map(({ id }) => id),
  ];
  const jobs = await among(jobIds, (ids) =>
    tx
      .selectFrom('jobs')
      .selectAll()
      .where('consultancyId', '=', consultancyId)
      .where('jobNo', 'in', jobNumbers(tx, consultancyId, ids))
      .execute(),
  );
  const members = await among(
    jobs.map(({ jobNo }) => jobNo),
    (numbers) =>
      tx
        .selectFrom('members')
        .select(['userId', 'jobId'])
        .where('consultancyId', '=', consultancyId)
        .where('userId', 'in', [...new Set(arrivals.flatMap(({ userId, version }) => [userId, version.author]))])
        .where('jobNo', 'in', numbers)
        .execute(),
  );

  const reports = ofType<Report>('report').map(({ data }) => data);
  const issued: string[] = [];
  for (const column of ['reportId', 'number'] as const) {
    const found = await among(
      reports.map((report) => report[column]),
      (values) =>
        tx
          .selectFrom('certificates')
          .select(column)
          .where('consultancyId', '=', consultancyId)
          .where(column, 'in', values)
          .execute(),
    );
    issued.push(...found.map((row) => row[column]));
  }

  return {
    current: new Map(held.map((current) => [keyOf(current.version), current])),
    received,
    testVersions: new Map(testVersions.map(parseBody).map((version) => [versionKeyOf(version), version])),
    jobOfTest: new Map(tests.map(({ id, appointmentId }) => [id, appointmentId])),
    jobs: new Map(jobs.map((job) => [job.id, job])),
    members: new Set(members.map(({ userId, jobId }) => memberKey(userId, jobId))),
    issued: new Set(issued),
  };
}
