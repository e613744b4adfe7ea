import { batches } from '@airtest/sync';
import { CompiledQuery, PostgresAdapter } from 'kysely';
import type { Tx } from '../db/database';
import type { Tables } from '../db/schema';

type Column<T extends keyof Tables> = keyof Tables[T] & string;

const quoted = (name: string): string => `"${name}"`;

const numberedTuple = (row: number, width: number): string =>
  `(${Array.from({ length: width }, (_, column) => `$${row * width + column + 1}`).join()})`;

/**
 * Inserts any number of rows, which all have the same columns. A row whose `key` is taken updates those columns, or
 * with none is passed over. The SQL is written out here because building it value by value took a sixth of a push.
 */
export async function insertRows<T extends keyof Tables>(
  tx: Tx,
  table: T,
  rows: Tables[T][],
  taken?: { key: Column<T>[]; update: Column<T>[] },
): Promise<void> {
  if (rows.length === 0) return;
  const columns = Object.keys(rows[0]!) as Column<T>[];
  const numbered = tx.getExecutor().adapter instanceof PostgresAdapter;
  const plainTuple = `(${columns.map(() => '?').join()})`;
  const updates = taken?.update.map(quoted).map((column) => `${column} = excluded.${column}`);
  const otherwise = taken ? `("consultancyId", ${taken.key.map(quoted)}) do update set ${updates}` : 'do nothing';

  for (const batch of batches(rows)) {
    const values: unknown[] = [];
    for (const row of batch) for (const column of columns) values.push(row[column]);
    const tuples = batch.map((_, row) => (numbered ? numberedTuple(row, columns.length) : plainTuple));
    const sql = `insert into ${quoted(table)} (${columns.map(quoted)}) values ${tuples.join()} on conflict ${otherwise}`;
    await tx.executeQuery(CompiledQuery.raw(sql, values));
  }
}
