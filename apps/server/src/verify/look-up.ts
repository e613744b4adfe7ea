/** What anyone may learn of a certificate. It holds no person's name, and nothing typed on site. */
import { resultsMatch, type Instant, type Outcome, type TestType } from '@airtest/domain';
import type { Standing } from '@airtest/sync/api';
import type { Db } from '../db/database';
import type { Tables } from '../db/schema';
import { readRecord } from '../sync';

type Row = Tables['certificates'];

export interface Summary {
  reportId: string;
  number: string;
  testType: TestType;
  outcome: Outcome;
  issuedAt: Instant;
  siteName: string;
  siteAddress: string;
}

export interface Held extends Summary {
  standing: Standing;
  issuer: string;
  /** The latest amendment, when it has been replaced. */
  replacement?: Summary;
}

const recordId = ({ testId, reportId }: Row): string => `${testId}/report/${reportId}`;

function summaryOf({ reportId, number, testType, outcome, issuedAt, siteName, siteAddress }: Row): Summary {
  return { reportId, number, testType, outcome, issuedAt, siteName, siteAddress };
}

/** Tablets choose ids and hashes, so a later report could claim another's. The first to arrive is the real one. */
async function firstToArrive(db: Db, rows: Row[]): Promise<Row | undefined> {
  if (rows.length < 2) return rows[0];
  const first = await db
    .selectFrom('history')
    .select(['consultancyId', 'id'])
    .where(({ or, and }) =>
      or(rows.map((row) => and({ consultancyId: row.consultancyId, testId: row.testId, id: recordId(row) }))),
    )
    .orderBy('receivedAt')
    .orderBy('seq')
    .executeTakeFirstOrThrow();
  return rows.find((row) => row.consultancyId === first.consultancyId && recordId(row) === first.id);
}

async function latestAmendment(db: Db, row: Row): Promise<Row | undefined> {
  const others = await db
    .selectFrom('certificates')
    .selectAll()
    .where('consultancyId', '=', row.consultancyId)
    .where('appointmentId', '=', row.appointmentId)
    .execute();
  const chain = new Set<Row>();
  const next = ({ replacedBy }: Row): Row | undefined => others.find(({ reportId }) => reportId === replacedBy);
  for (let later = next(row); later && !chain.has(later); later = next(later)) chain.add(later);
  return [...chain].at(-1);
}

export async function lookUp(db: Db, by: 'reportId' | 'pdfSha256', value: string): Promise<Held | undefined> {
  const row = await firstToArrive(db, await db.selectFrom('certificates').selectAll().where(by, '=', value).execute());
  if (!row) return undefined;
  const { consultancyId } = row;
  const consultancy = await readRecord(db, consultancyId, 'consultancy', consultancyId);
  const replacement = row.standing === 'replaced' ? await latestAmendment(db, row) : undefined;
  // The sums were checked on arrival. Doing them again catches a record that has been changed on the server since.
  const report = row.standing === 'genuine' ? await readRecord(db, consultancyId, 'report', recordId(row)) : undefined;
  const sound = report && resultsMatch(report.data.snapshot) && report.data.snapshot.results.outcome === row.outcome;
  return {
    ...summaryOf(row),
    standing: row.standing === 'genuine' && !sound ? 'underReview' : row.standing,
    issuer: consultancy?.data.name ?? '',
    replacement: replacement && summaryOf(replacement),
  };
}
