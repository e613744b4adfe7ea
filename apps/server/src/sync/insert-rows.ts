import { batches } from '@airtest/sync';
import { CompiledQuery, PostgresAdapter } from 'kysely';
import type { Tx } from '../db/database';
import type { Tables } from '../db/schema';

type Column<T extends keyof Tables> = keyof Tables[T] & string;
type Row = Record<string, unknown>;

/** How each database spells some rows whose parameters are `shared` values for all, then `own` values for each in turn. */
type RowsSql = (shared: number, own: number, rows: number) => string;

const series = (length: number, item: (index: number) => string): string[] =>
  Array.from({ length }, (_, index) => item(index));

const postgresRows: RowsSql = (shared, own, rows) => {
  const placeOf = (row: number, column: number): number => 1 + column + (column < shared ? 0 : row * own);
  return `values ${series(rows, (row) => `(${series(shared + own, (column) => `$${placeOf(row, column)}`)})`)}`;
};

const sqliteRows: RowsSql = (shared, own, rows) => {
  const columns = series(shared + own, (column) => (column < shared ? '?' : `column${column - shared + 1}`));
  const tuple = `(${series(own, () => '?')})`;
  return `select ${columns}${own > 0 ? ` from (values ${`${tuple},`.repeat(rows - 1)}${tuple})` : ''} where true`;
};

const quoted = (name: string): string => `"${name}"`;

const WHEN_TAKEN = { skip: 'on conflict do nothing', fail: '' };

function upsert(key: string[], update: string[]): string {
  const updates = update.map(quoted).map((column) => `${column} = excluded.${column}`);
  return `on conflict ("consultancyId", ${key.map(quoted)}) do update set ${updates}`;
}

/**
 * Inserts any number of rows, which all have the same columns. `taken` says what becomes of one whose key is
 * there already. The SQL is written out here because building it value by value took a sixth of a push, and
 * a value that all the rows have, as half of them are, is passed once.
 */
export async function insertRows<T extends keyof Tables>(
  tx: Tx,
  table: T,
  rows: Tables[T][],
  taken: 'skip' | 'fail' | { key: Column<T>[]; update: Column<T>[] } = 'skip',
): Promise<void> {
  const rowsSql = tx.getExecutor().adapter instanceof PostgresAdapter ? postgresRows : sqliteRows;
  const otherwise = typeof taken === 'string' ? WHEN_TAKEN[taken] : upsert(taken.key, taken.update);

  for (const batch of batches(rows as Row[])) {
    const first = batch[0]!;
    const own = Object.keys(first).filter((column) => batch.some((row) => row[column] !== first[column]));
    const shared = Object.keys(first).filter((column) => !own.includes(column));
    const values = shared.map((column) => first[column]);
    for (const row of batch) for (const column of own) values.push(row[column]);
    const source = rowsSql(shared.length, own.length, batch.length);
    const sql = `insert into ${quoted(table)} (${[...shared, ...own].map(quoted)}) ${source} ${otherwise}`;
    await tx.executeQuery(CompiledQuery.raw(sql, values));
  }
}
