import { batches, packRows, sqliteRows, type PackedRows } from '@airtest/sync';
import { CompiledQuery, PostgresAdapter } from 'kysely';
import type { Tx } from '../db/database';
import type { Tables } from '../db/schema';

type Column<T extends keyof Tables> = keyof Tables[T] & string;

function postgresRows({ count, shared, own }: PackedRows<unknown>): string {
  const placeOf = (row: number, column: number): number =>
    shared.includes(column) ? shared.indexOf(column) : shared.length + row * own.length + own.indexOf(column);
  const columns = [...shared, ...own].sort((a, b) => a - b);
  return `values ${Array.from({ length: count }, (_, row) => `(${columns.map((column) => `$${placeOf(row, column) + 1}`)})`)}`;
}

const quoted = (name: string): string => `"${name}"`;

const WHEN_TAKEN = { skip: 'on conflict do nothing', fail: '' };

function upsert(key: string[], update: string[]): string {
  const updates = update.map(quoted).map((column) => `${column} = excluded.${column}`);
  return `on conflict ("consultancyId", ${key.map(quoted)}) do update set ${updates}`;
}

/**
 * Inserts any number of rows, which all have the same columns. `taken` says what becomes of one whose key is
 * there already. The SQL is written out here because building it value by value took a sixth of a push.
 */
export async function insertRows<T extends keyof Tables>(
  tx: Tx,
  table: T,
  rows: Tables[T][],
  taken: 'skip' | 'fail' | { key: Column<T>[]; update: Column<T>[] } = 'skip',
): Promise<void> {
  const postgres = tx.getExecutor().adapter instanceof PostgresAdapter;
  const rowsSql = postgres ? postgresRows : sqliteRows;
  // A failure ends the whole transaction, so SQLite need not keep the means to undo this statement alone.
  const insert = !postgres && taken === 'fail' ? 'insert or fail' : 'insert';
  const otherwise = typeof taken === 'string' ? WHEN_TAKEN[taken] : upsert(taken.key, taken.update);

  for (const batch of batches(rows)) {
    const columns = Object.keys(batch[0]!) as Column<T>[];
    const packed = packRows(batch.map((row) => columns.map((column) => row[column])));
    const sql = `${insert} into ${quoted(table)} (${columns.map(quoted)}) ${rowsSql(packed)} ${otherwise}`;
    await tx.executeQuery(CompiledQuery.raw(sql, packed.params));
  }
}
