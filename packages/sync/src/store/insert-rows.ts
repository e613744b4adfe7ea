import type { Sql, SqlValue } from './database';

/** Ten times faster than a statement for each row, and well inside SQLite's limit on parameters. */
const ROWS_PER_STATEMENT = 500;

export function* batches<T>(items: readonly T[], size = ROWS_PER_STATEMENT): Generator<T[]> {
  for (let start = 0; start < items.length; start += size) yield items.slice(start, start + size);
}

/** Rows as a statement's parameters. A value that they all have, as about half do, is passed once. */
export interface PackedRows<Value> {
  count: number;
  /** The places of the columns, by whether the rows have one value for them or each its own. */
  shared: number[];
  own: number[];
  /** The shared values, and then each row's own. */
  params: Value[];
}

export function packRows<Value>(rows: readonly Value[][]): PackedRows<Value> {
  const first = rows[0]!;
  const columns = [...first.keys()];
  // SQL has no row without a value, so the last column is never shared.
  const shared = columns.slice(0, -1).filter((column) => rows.every((row) => row[column] === first[column]));
  const own = columns.filter((column) => !shared.includes(column));
  const params = shared.map((column) => first[column] as Value);
  for (const row of rows) for (const column of own) params.push(row[column] as Value);
  return { count: rows.length, shared, own, params };
}

/** What follows `INSERT INTO table (columns)` in SQLite. */
export function sqliteRows({ count, shared, own }: PackedRows<unknown>): string {
  const columns = Array.from({ length: shared.length + own.length }, (_, column) =>
    shared.includes(column) ? '?' : `column${own.indexOf(column) + 1}`,
  );
  const row = `(${own.map(() => '?')})`;
  // Without a WHERE, an ON CONFLICT that followed would be read as part of a join.
  return `SELECT ${columns} FROM (VALUES ${`${row},`.repeat(count - 1)}${row}) WHERE true`;
}

export async function insertRows(sql: Sql, start: string, rows: readonly SqlValue[][]): Promise<void> {
  for (const batch of batches(rows)) {
    const packed = packRows(batch);
    await sql.run(`${start} ${sqliteRows(packed)}`, packed.params);
  }
}
