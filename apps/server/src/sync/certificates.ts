/** Indexes each report as it arrives, checks its sums, and raises with an admin whatever needs one. */
import {
  applyRecords,
  digest,
  evaluateTest,
  resultsMatch,
  type Instant,
  type Report,
  type Snapshot,
  type SyncRecord,
  type Test,
} from '@airtest/domain';
import { hashOf, lateEdits, versionKeyOf } from '@airtest/sync';
import type { FlagKind } from '@airtest/sync/api';
import type { Tx } from '../db/database';
import type { Tables } from '../db/schema';
import type { Stored } from './admission';
import { insertRows } from './insert-rows';
import type { JobRow } from './jobs';
import { readJobRecords } from './records';

type Certificate = Tables['certificates'];

/** A snapshot that cannot be worked through at all does not match either. */
function recomputes(snapshot: Snapshot): boolean {
  try {
    return resultsMatch(snapshot);
  } catch {
    return false;
  }
}

function certificateOf(consultancyId: string, { version, scope, testId }: Stored): Certificate {
  const { reportId, number, outcome, pdf, snapshot } = version.data as Report;
  const { siteName, siteAddress, client, jobNumber = null } = snapshot.job;
  return {
    ...{ consultancyId, reportId, testId: testId!, appointmentId: scope, number, outcome },
    ...{ siteName, siteAddress, client, jobNumber },
    revision: snapshot.revision,
    testType: snapshot.content.test.testType,
    issuedAt: new Date(snapshot.issue!.issuedAt).toISOString(),
    issuedBy: snapshot.issue!.issuedBy,
    pdfSha256: hashOf(pdf),
    resultsMatch: recomputes(snapshot) ? 1 : 0,
    standing: 'genuine',
    replacedBy: null,
  };
}

/** The test that a chain of amendments began with. */
export function originalOf(testId: string, tests: Map<string, Test>): string {
  const chain = new Set<string>();
  for (let id: string | undefined = testId; id && !chain.has(id); id = tests.get(id)?.amends?.replaces[0]?.testId)
    chain.add(id);
  return [...chain].at(-1)!;
}

/** `showsFailure`: the late edits would turn a certificate that did not fail into one that does. */
type Raised = { testId: string; kind: FlagKind; about: string[]; showsFailure?: boolean };

function wouldFail(testRecords: SyncRecord[], late: SyncRecord[]): boolean {
  return testRecords
    .filter(({ type }) => type === 'report')
    .map(({ data }) => data as Report)
    .some(
      ({ outcome, snapshot }) =>
        outcome !== 'fail' && evaluateTest(applyRecords(snapshot.content, late)).outcome === 'fail',
    );
}

/** Sets each certificate's standing, and returns what is wrong. Only an admin can have written a test's `amends`. */
function judge(certificates: Certificate[], records: SyncRecord[]): Raised[] {
  const tests = new Map(records.filter(({ type }) => type === 'test').map(({ id, data }) => [id, data as Test]));
  for (const certificate of certificates) {
    const amendment = certificates.find(({ testId }) =>
      tests.get(testId)?.amends?.replaces.some(({ reportId }) => reportId === certificate.reportId),
    );
    certificate.replacedBy = amendment?.reportId ?? null;
  }
  const inForce = certificates.filter(({ replacedBy }) => replacedBy === null);
  const raised: Raised[] = [];
  for (const certificate of certificates) {
    const { testId, reportId, replacedBy } = certificate;
    const original = originalOf(testId, tests);
    const rivals = inForce.filter((other) => originalOf(other.testId, tests) === original);
    const sound = rivals.length === 1 && certificate.resultsMatch === 1;
    certificate.standing = replacedBy ? 'replaced' : sound ? 'genuine' : 'underReview';
    if (replacedBy) continue;
    if (!certificate.resultsMatch) raised.push({ testId, kind: 'resultsDiffer', about: [reportId] });
    if (rivals.length > 1 && certificate === rivals.at(-1))
      raised.push({ testId, kind: 'twoCertificates', about: rivals.map((rival) => rival.reportId) });
  }
  for (const testId of new Set(certificates.map((certificate) => certificate.testId))) {
    const own = records.filter(({ id }) => id.startsWith(testId));
    const late = lateEdits(own);
    if (late.length === 0) continue;
    const inDoubt = certificates.some((each) => each.testId === testId && each.standing !== 'genuine');
    const showsFailure = !inDoubt && wouldFail(own, late);
    raised.push({ testId, kind: 'lateEdits', about: late.map(versionKeyOf).sort(), showsFailure });
  }
  return raised;
}

/** Call it with the consultancy's counter locked. */
export async function reviewJob(tx: Tx, consultancyId: string, appointmentId: string, at: Instant): Promise<void> {
  const certificates = await tx
    .selectFrom('certificates')
    .selectAll()
    .where('consultancyId', '=', consultancyId)
    .where('appointmentId', '=', appointmentId)
    .orderBy('issuedAt')
    .orderBy('reportId')
    .execute();
  const raised = judge(certificates, await readJobRecords(tx, consultancyId, appointmentId));

  const earlier = await tx
    .deleteFrom('flags')
    .where('consultancyId', '=', consultancyId)
    .where(
      'testId',
      'in',
      certificates.map(({ testId }) => testId),
    )
    .returningAll()
    .execute();
  const flags = raised.map(({ testId, kind, about }) => {
    const fresh = { consultancyId, testId, kind, appointmentId, digest: digest(about), raisedAt: at, reviewedBy: null };
    return (
      earlier.find((flag) => flag.testId === testId && flag.kind === kind && flag.digest === fresh.digest) ?? fresh
    );
  });
  await insertRows(tx, 'flags', flags);

  // Nobody should be told that a pass stands while evidence of a failure waits for an admin.
  const failing = flags.filter(({ reviewedBy }, index) => reviewedBy === null && raised[index]!.showsFailure);
  for (const certificate of certificates)
    if (failing.some(({ testId }) => testId === certificate.testId)) certificate.standing = 'underReview';
  await insertRows(tx, 'certificates', certificates, { key: ['reportId'], update: ['standing', 'replacedBy'] });
}

export async function indexCertificates(
  tx: Tx,
  consultancyId: string,
  changed: Stored[],
  jobs: Map<string, JobRow>,
  at: Instant,
): Promise<void> {
  const reports = changed.filter(({ version }) => version.type === 'report');
  await insertRows(
    tx,
    'certificates',
    reports.map((report) => certificateOf(consultancyId, report)),
  );
  const touched = changed.filter(({ scope, testId }) => testId !== null && jobs.get(scope)!.finalised > 0);
  for (const jobId of new Set(touched.map(({ scope }) => scope))) await reviewJob(tx, consultancyId, jobId, at);
}
