import { sql, type CreateTableBuilder, type Kysely } from 'kysely';

/** A column is text and not null, unless it is marked `#` for a number or `?` for nullable. */
const TABLES: Record<string, { key: string[]; columns: string[] }> = {
  counters: { key: [], columns: ['seq#', 'head'] },
  heads: { key: ['head'], columns: [] },
  records: { key: ['id', 'type'], columns: 'recordNo# scope testId? seq# stamp deleted# body'.split(' ') },
  history: { key: ['recordNo#', 'stamp'], columns: 'id type testId? seq# won# userId receivedAt body'.split(' ') },
  held: {
    key: ['id', 'type', 'stamp', 'userId'],
    columns: ['reason', 'parentId?', 'seq#', 'rights', 'receivedAt', 'body'],
  },
  jobs: {
    key: ['id'],
    columns: 'analystId startsAtMs# siteKey deleted# cancelled# drafts# finalised# keepUntilMs# seq# planTestId?'.split(
      ' ',
    ),
  },
  formerMembers: { key: ['userId', 'jobId'], columns: [] },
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

const INDEXES: [table: string, name: string, columns: string[], whereNotNull?: string][] = [
  ['records', 'Seq', ['consultancyId', 'seq']],
  ['records', 'Scope', ['consultancyId', 'scope', 'seq']],
  ['history', 'Test', ['consultancyId', 'testId', 'seq'], 'testId'],
  ['held', 'Parent', ['consultancyId', 'parentId']],
  ['jobs', 'KeepUntil', ['consultancyId', 'keepUntilMs']],
  ['jobs', 'Seq', ['consultancyId', 'seq']],
  ['jobs', 'Site', ['consultancyId', 'siteKey']],
  ['tests', 'Appointment', ['consultancyId', 'appointmentId']],
  ['certificates', 'Appointment', ['consultancyId', 'appointmentId']],
  ['certificates', 'Number', ['consultancyId', 'number']],
  ['certificates', 'Issue', ['consultancyId', 'issuedAt']],
  // Verification names no consultancy.
  ['certificates', 'Report', ['reportId']],
  ['certificates', 'Pdf', ['pdfSha256']],
];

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
  for (const [table, name, columns, whereNotNull] of INDEXES) {
    const index = schema.createIndex(`${table}By${name}`).on(table).columns(columns);
    await (whereNotNull ? index.where(sql.ref(whereNotNull), 'is not', null) : index).execute();
  }
  const members = sql`select "consultancyId", "analystId" as "userId", id as "jobId" from jobs
    union all select "consultancyId", "userId", "jobId" from "formerMembers"`;
  await schema.createView('members').as(members).execute();
}
