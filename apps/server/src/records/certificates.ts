import type { Report } from '@airtest/domain';
import type { Certificate } from '@airtest/sync/api';
import type { SelectQueryBuilder } from 'kysely';
import type { Db } from '../db/database';
import type { Tables } from '../db/schema';
import { readRecord } from '../sync';

const COLUMNS = [
  'reportId',
  'testId',
  'appointmentId',
  'number',
  'revision',
  'testType',
  'outcome',
  'standing',
  'issuedAt',
  'client',
  'siteName',
  'siteAddress',
  'jobNumber',
] as const;

/** A consultancy's certificates as lists show them, to be narrowed and ordered. */
export function selectCertificates(
  db: Db,
  consultancyId: string,
): SelectQueryBuilder<Tables, 'certificates', Certificate> {
  return db
    .selectFrom('certificates')
    .select(COLUMNS)
    .select(({ fn, val, selectFrom }) => {
      const name = selectFrom('accounts')
        .select('name')
        .whereRef('accounts.id', '=', 'issuedBy')
        .where('accounts.consultancyId', '=', consultancyId);
      return fn.coalesce(name, val('')).as('analyst');
    })
    .where('certificates.consultancyId', '=', consultancyId);
}

export async function reportOf(
  db: Db,
  consultancyId: string,
  { testId, reportId }: Pick<Certificate, 'testId' | 'reportId'>,
): Promise<Report> {
  return (await readRecord(db, consultancyId, 'report', `${testId}/report/${reportId}`))!.data;
}
