import { filesOf, type Report, type SyncRecord, type Test } from '@airtest/domain';
import type { Certificate, Revision, TestRecord } from '@airtest/sync/api';
import type { Db } from '../db/database';
import type { Deps } from '../deps';
import { fail } from '../errors';
import { originalOf, readJobRecords, readRecord } from '../sync';
import { selectCertificates } from './certificates';
import { absentFiles } from './indexing';

/** A certificate with the report that it was printed from. */
export interface Issued {
  certificate: Certificate;
  report: Report;
}

/** A test and all of its amendments. */
export interface Lineage {
  appointmentId: string;
  tests: SyncRecord<Test>[];
  /** Oldest first. */
  issued: Issued[];
}

/** `testId` may be any of its revisions. */
export async function readLineage(db: Db, consultancyId: string, testId: string): Promise<Lineage> {
  const test =
    (await readRecord(db, consultancyId, 'test', testId)) ??
    fail('not_found', { message: 'The server does not hold this test. It may not have been sent yet.' });
  const { appointmentId } = test.data;
  const records = await readJobRecords(db, consultancyId, appointmentId);
  const ofJob = records.filter(({ type }) => type === 'test') as SyncRecord<Test>[];
  const byId = new Map(ofJob.map(({ id, data }) => [id, data]));
  const tests = ofJob.filter(({ id }) => originalOf(id, byId) === originalOf(testId, byId));

  const reports = records.filter(({ type }) => type === 'report').map(({ data }) => data as Report);
  const certificates = await selectCertificates(db, consultancyId).where('appointmentId', '=', appointmentId).execute();
  const issued = certificates
    .filter((certificate) => tests.some(({ id }) => id === certificate.testId))
    .sort((a, b) => a.revision - b.revision || a.issuedAt.localeCompare(b.issuedAt))
    .map((certificate) => ({
      certificate,
      report: reports.find(({ reportId }) => reportId === certificate.reportId)!,
    }));
  return { appointmentId, tests, issued };
}

export async function testRecord(deps: Deps, consultancyId: string, testId: string): Promise<TestRecord> {
  const { appointmentId, tests, issued, appointment } = await deps.database.read(async (tx) => {
    const lineage = await readLineage(tx, consultancyId, testId);
    return { ...lineage, appointment: await readRecord(tx, consultancyId, 'appointment', lineage.appointmentId) };
  });
  const revisions: Revision[] = [];
  for (const { certificate, report } of issued.toReversed()) {
    const { reason, changes = [] } = report.snapshot.amendment ?? {};
    const unsent = await absentFiles(deps, consultancyId, filesOf({ type: 'report', id: '', data: report }));
    revisions.push({ ...certificate, pdf: report.pdf, reason, changes, unsentFiles: unsent.length });
  }
  const draft = tests.find(({ id, deleted }) => !deleted && !revisions.some((revision) => revision.testId === id));
  const { client, siteName, siteAddress } = revisions[0] ?? appointment!.data;
  return {
    ...{ appointmentId, testType: tests[0]!.data.testType, client, siteName, siteAddress, revisions },
    draft: draft && { testId: draft.id, reason: draft.data.amends?.reason },
  };
}
