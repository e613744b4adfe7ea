/** What the database holds that bears on a batch of arrivals, read in a few queries. */
import { testIdOf, type Report, type SyncRecord, type Test } from '@airtest/domain';
import { isTestChildType, keyOf, versionKeyOf } from '@airtest/sync';
import type { Tx } from '../db/database';
import type { Tables } from '../db/schema';
import { conflictIdOf, type Arrival } from './arrival';
import { jobNumbers, parseBody } from './records';

export interface Current {
  version: SyncRecord;
  recordNo: number;
  scope: string;
  testId: string | null;
  /** Of every version of the record that has been received, whether or not it won. */
  stamps: string[];
}

export interface Known {
  /** By `keyOf`. */
  current: Map<string, Current>;
  /** By `versionKeyOf`: every version received of the tests that are arriving. */
  testVersions: Map<string, SyncRecord>;
  /** The appointment of each test. */
  jobOfTest: Map<string, string>;
  jobs: Map<string, Tables['jobs']>;
  /** For each job, those of the senders and authors who have a right to it. */
  members: Map<string, string[]>;
  /** The ids and numbers of certificates. */
  issued: Set<string>;
}

export function noteMember({ members }: Known, userId: string, jobId: string): void {
  const others = members.get(jobId) ?? [];
  if (!others.includes(userId)) members.set(jobId, [...others, userId]);
}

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
    return rows.map(({ body, recordNo, scope, testId }) => ({
      version: parseBody({ body }),
      recordNo,
      scope,
      testId,
      stamps: [],
    }));
  };

  const held = await among(
    versions.map(({ id }) => id),
    records,
  );
  const numbered = new Map(held.map((record) => [record.recordNo, record]));
  const history = await among(numbered.keys(), (numbers) =>
    tx
      .selectFrom('history')
      .select(['recordNo', 'stamp', (eb) => eb.case().when('type', '=', 'test').then(eb.ref('body')).end().as('test')])
      .where('consultancyId', '=', consultancyId)
      .where('recordNo', 'in', numbers)
      .execute(),
  );
  for (const { recordNo, stamp } of history) numbered.get(recordNo)!.stamps.push(stamp);
  const testVersions = history.flatMap(({ test }) => (test ? [parseBody({ body: test })] : []));

  const current = new Map(held.map((record) => [keyOf(record.version), record]));
  const replays =
    held.length === 0 ? [] : versions.filter((version) => current.get(keyOf(version))?.stamps.includes(version.stamp));
  // A resolution has the id of its conflict, and may have been read above with its stamps.
  for (const record of await among(replays.map(conflictIdOf), records))
    if (record.version.type === 'conflict') current.set(keyOf(record.version), record);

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
    ...[...current.values()].map(({ scope }) => scope),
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

  const known: Known = {
    current,
    testVersions: new Map(testVersions.map((version) => [versionKeyOf(version), version])),
    jobOfTest: new Map(tests.map(({ id, appointmentId }) => [id, appointmentId])),
    jobs: new Map(jobs.map((job) => [job.id, job])),
    members: new Map(),
    issued: new Set(issued),
  };
  for (const { userId, jobId } of members) noteMember(known, userId, jobId);
  return known;
}
