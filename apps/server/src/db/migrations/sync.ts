import { sql, type CreateTableBuilder, type Kysely } from 'kysely';

/** A column is text and not null, unless it is marked `#` for a number or `?` for nullable. */
const TABLES: Record<string, { key: string[]; columns: string[] }> = {
  counters: { key: [], columns: ['seq#', 'head'] },
  heads: { key: ['head'], columns: [] },
  versions: {
    key: ['recordNo#', 'stamp'],
    columns: 'id type scope jobNo# testId? arrival# seq# won# inForce# deleted# userId receivedAt body'.split(' '),
  },
  held: {
    key: ['id', 'type', 'stamp', 'userId'],
    columns: ['reason', 'parentId?', 'seq#', 'rights', 'receivedAt', 'body'],
  },
  jobs: {
    key: ['jobNo#'],
    columns: 'id analystId startsAtMs# siteKey deleted# cancelled# drafts# finalised# keepUntilMs# planTestId?'.split(
      ' ',
    ),
  },
  formerMembers: { key: ['userId', 'jobNo#'], columns: ['jobId'] },
  tests: { key: ['id'], columns: ['appointmentId', 'testType', 'startedAt', 'deleted#', 'finalised#'] },
  certificates: {
    key: ['reportId'],
    columns: [
      ...'testId appointmentId number revision# testType outcome issuedAt issuedBy siteName siteAddress'.split(' '),
      ...'client jobNumber? pdfSha256 resultsMatch# standing replacedBy?'.split(' '),
    ],
  },
  flags: { key: ['testId', 'kind'], columns: ['appointmentId', 'digest', 'raisedAt', 'reviewedBy?'] },
  receipts: { key: ['userId'], columns: ['seq#'] },
  uploads: { key: ['ref', 'userId'], columns: [] },
};

const IN_FORCE = '"inForce" = 1';

const INDEXES: [table: string, name: string, columns: string[], where?: string, unique?: 'unique'][] = [
  ['versions', 'Id', ['consultancyId', 'id', 'type'], IN_FORCE, 'unique'],
  ['versions', 'Seq', ['consultancyId', 'seq'], IN_FORCE],
  ['versions', 'Job', ['consultancyId', 'jobNo', 'seq'], IN_FORCE],
  ['versions', 'Test', ['consultancyId', 'testId'], '"testId" is not null'],
  ['held', 'Parent', ['consultancyId', 'parentId']],
  ['jobs', 'KeepUntil', ['consultancyId', 'keepUntilMs']],
  ['jobs', 'Site', ['consultancyId', 'siteKey']],
  ['jobs', 'Plan', ['consultancyId', 'siteKey'], '"planTestId" is not null'],
  ['tests', 'Appointment', ['consultancyId', 'appointmentId']],
  ['certificates', 'Appointment', ['consultancyId', 'appointmentId']],
  ['certificates', 'Number', ['consultancyId', 'number']],
  ['certificates', 'Issue', ['consultancyId', 'issuedAt']],
  // Verification names no consultancy.
  ['certificates', 'Report', ['reportId']],
  ['certificates', 'Pdf', ['pdfSha256']],
];

const VIEWS = {
  records: `select "consultancyId", id, type, "recordNo", scope, "jobNo", "testId", seq, stamp, deleted, body
    from versions where ${IN_FORCE}`,
  history: `select "consultancyId", id, type, "recordNo", "testId", arrival as seq, stamp, won, "userId", "receivedAt", body
    from versions where type <> 'conflict'`,
  members: `select "consultancyId", "analystId" as "userId", "jobNo", id as "jobId" from jobs
    union all select "consultancyId", "userId", "jobNo", "jobId" from "formerMembers"`,
};

const nameOf = (column: string): string => column.replace(/[#?]$/, '');

export async function up({ schema }: Kysely<unknown>): Promise<void> {
  for (const [name, { key, columns }] of Object.entries(TABLES)) {
    // Every key starts with the consultancy, so that two consultancies can use one id.
    const primaryKey = ['consultancyId', ...key];
    let table = schema.createTable(name) as CreateTableBuilder<string, string>;
    for (const column of [...primaryKey, ...columns])
      table = table.addColumn(nameOf(column), column.endsWith('#') ? 'bigint' : 'text', (definition) =>
        column.endsWith('?') ? definition : definition.notNull(),
      );
    await table.addPrimaryKeyConstraint(`${name}Key`, primaryKey.map(nameOf)).execute();
  }
  for (const [table, name, columns, where, unique] of INDEXES) {
    let index = schema.createIndex(`${table}By${name}`).on(table).columns(columns);
    if (where) index = index.where(sql.raw<boolean>(where));
    await (unique ? index.unique() : index).execute();
  }
  for (const [name, query] of Object.entries(VIEWS)) await schema.createView(name).as(sql.raw(query)).execute();
}
