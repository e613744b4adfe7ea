import { type CreateTableBuilder, type Kysely, sql } from 'kysely';
import type { Engine } from '../database';

const TABLES = {
  certificateTerms: ['consultancyId', 'term', 'issuedAt', 'reportId'],
  equipmentUses: ['consultancyId', 'equipmentId', 'testId', 'recordId'],
  awaitedFiles: ['consultancyId', 'ref', 'reportId'],
};

export async function up({ schema }: Kysely<unknown>, engine: Engine): Promise<void> {
  for (const [name, columns] of Object.entries(TABLES)) {
    let table = schema.createTable(name) as CreateTableBuilder<string, string>;
    for (const column of columns) table = table.addColumn(column, 'text', (definition) => definition.notNull());
    table = table.addPrimaryKeyConstraint(`${name}Key`, columns);
    // Each row is all key, which SQLite would otherwise store twice.
    await (engine === 'sqlite' ? table.modifyEnd(sql`without rowid`) : table).execute();
  }
  await schema
    .createIndex('equipmentUsesByRecord')
    .on('equipmentUses')
    .columns(['consultancyId', 'recordId'])
    .execute();
}
