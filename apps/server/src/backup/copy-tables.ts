import type { Kysely } from 'kysely';
import type { Database } from '../db/database';

type AnyDb = Kysely<Record<string, Record<string, unknown>>>;

/** What would let someone in is neither backed up nor left after a restore. */
const CREDENTIALS = ['accessTokens', 'sessions', 'links', 'signInFailures'];
/** Other tables refer to these, so they are filled first and emptied last. */
const PARENTS = ['consultancies', 'accounts'];
const ROWS_PER_INSERT = 500;

async function tablesOf(db: AnyDb): Promise<string[]> {
  const tables = await db.introspection.getTables();
  const names = tables.filter(({ isView }) => !isView).map(({ name }) => name);
  return [...PARENTS, ...names.filter((name) => !PARENTS.includes(name) && !CREDENTIALS.includes(name))];
}

async function copyTable(from: AnyDb, to: AnyDb, table: string): Promise<void> {
  let rows: Record<string, unknown>[] = [];
  for await (const row of from.selectFrom(table).selectAll().stream(ROWS_PER_INSERT)) {
    if (rows.push(row) < ROWS_PER_INSERT) continue;
    await to.insertInto(table).values(rows).execute();
    rows = [];
  }
  if (rows.length > 0) await to.insertInto(table).values(rows).execute();
}

/**
 * Replaces everything in one database with one moment of another, all or nothing. One of the two is a backup's SQLite
 * file, and only its tables are touched, so a Postgres database may be shared with other software.
 */
export async function copyTables(from: Database, to: Database): Promise<void> {
  const tables = await tablesOf((from.engine === 'sqlite' ? from : to).db as unknown as AnyDb);
  await from.read((source) =>
    to.write(async (tx) => {
      const target = tx as unknown as AnyDb;
      for (const table of [...CREDENTIALS, ...tables.toReversed()]) await target.deleteFrom(table).execute();
      for (const table of tables) await copyTable(source as unknown as AnyDb, target, table);
    }),
  );
}
