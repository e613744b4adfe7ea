import { CSV_TYPE, WORKBOOK_TYPE, writeCsv, writeWorkbook } from '@airtest/sheets';
import {
  Attention,
  type Certificate,
  CertificateFilter,
  Certificates,
  EquipmentTests,
  HistoryEntry,
  Page,
  TestRecord,
} from '@airtest/sync/api';
import type { Db } from '../db/database';
import { fail } from '../errors';
import { defineRoute } from '../http/route';
import { LIMITS } from '../limits';
import { readAttention } from './attention';
import { reportOf } from './certificates';
import { testsUsing } from './equipment-tests';
import { readHistory, readNames } from './history';
import { readLineage, testRecord } from './lineage';
import { assessorsPack } from './pack';
import { eachCertificate, searchCertificates } from './search';
import { CERTIFICATES, SAMPLES, sheetOf } from './sheets';

const ZIP_TYPE = 'application/zip';

const download = (bytes: Uint8Array<ArrayBuffer>, type: string): Response =>
  new Response(bytes, { headers: { 'Content-Type': type, 'Content-Disposition': 'attachment' } });

async function allMatching(
  db: Db,
  consultancyId: string,
  filter: CertificateFilter,
  most: number,
): Promise<Certificate[]> {
  const certificates: Certificate[] = [];
  for await (const certificate of eachCertificate(db, consultancyId, filter))
    if (certificates.push(certificate) > most)
      fail('too_large', {
        message: `More than ${most.toLocaleString('en-GB')} certificates match. Narrow the search, such as by date.`,
      });
  return certificates;
}

const search = defineRoute({
  method: 'GET',
  path: '/api/certificates',
  access: 'admin',
  summary: 'Search every certificate. The newest come first, 50 at a time',
  query: CertificateFilter.merge(Page),
  reply: Certificates,
  handle: ({ deps, session, query }) => searchCertificates(deps.database.db, session.consultancyId, query, query.after),
});

const csv = defineRoute({
  method: 'GET',
  path: '/api/certificates.csv',
  access: 'admin',
  summary: 'The certificates that match, as CSV',
  query: CertificateFilter,
  produces: [CSV_TYPE],
  errors: ['too_large'],
  async handle({ deps, session, query }) {
    const certificates = await allMatching(deps.database.db, session.consultancyId, query, LIMITS.csvCertificates);
    return download(writeCsv(sheetOf(CERTIFICATES, certificates)), CSV_TYPE);
  },
});

const workbook = defineRoute({
  method: 'GET',
  path: '/api/certificates.xlsx',
  access: 'admin',
  summary: 'The certificates that match, and their samples, as an Excel workbook',
  query: CertificateFilter,
  produces: [WORKBOOK_TYPE],
  errors: ['too_large'],
  async handle({ deps: { database }, session: { consultancyId }, query }) {
    const certificates = await allMatching(database.db, consultancyId, query, LIMITS.workbookCertificates);
    const samples = sheetOf(SAMPLES, []);
    for (const certificate of certificates)
      samples.rows.push(
        ...SAMPLES.rowsOf({ certificate, report: await reportOf(database.db, consultancyId, certificate) }),
      );
    return download(await writeWorkbook([sheetOf(CERTIFICATES, certificates), samples]), WORKBOOK_TYPE);
  },
});

const attention = defineRoute({
  method: 'GET',
  path: '/api/attention',
  access: 'admin',
  summary: 'What needs an admin: failed, unfinished and unsent work, and certificates in doubt',
  reply: Attention,
  handle: ({ deps, session }) => readAttention(deps, session.consultancyId),
});

const record = defineRoute({
  method: 'GET',
  path: '/api/tests/:id',
  access: 'admin',
  summary: "A test's certificates, through all its amendments",
  reply: TestRecord,
  errors: ['not_found'],
  handle: ({ deps, session, param }) => testRecord(deps, session.consultancyId, param('id')),
});

const history = defineRoute({
  method: 'GET',
  path: '/api/tests/:id/history',
  access: 'admin',
  summary: 'Each value of a test and its amendments, before and after, with who changed it and when',
  reply: HistoryEntry.array(),
  errors: ['not_found'],
  handle: ({ deps, session: { consultancyId }, param }) =>
    deps.database.read(async (tx) =>
      readHistory(
        tx,
        consultancyId,
        await readLineage(tx, consultancyId, param('id')),
        await readNames(tx, consultancyId),
      ),
    ),
});

const pack = defineRoute({
  method: 'GET',
  path: '/api/tests/:id/pack',
  access: 'admin',
  summary: "The assessor's pack: every revision's PDF, the counts and working, the calibration and the history",
  produces: [ZIP_TYPE],
  errors: ['not_found'],
  handle: async ({ deps, session, param }) =>
    download(await assessorsPack(deps, session.consultancyId, param('id')), ZIP_TYPE),
});

const equipmentTests = defineRoute({
  method: 'GET',
  path: '/api/equipment/:id/tests',
  access: 'admin',
  summary: 'The tests that used an item of equipment. The newest come first, 50 at a time',
  query: Page,
  reply: EquipmentTests,
  handle: ({ deps, session, param, query }) =>
    testsUsing(deps.database.db, session.consultancyId, param('id'), query.after),
});

export const recordsRoutes = [search, csv, workbook, attention, record, history, pack, equipmentTests];
