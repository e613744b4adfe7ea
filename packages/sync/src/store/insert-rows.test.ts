import fc from 'fast-check';
import { expect, test } from 'vitest';
import { sqliteDriver } from '../testing';
import { insertRows } from './insert-rows';

const value = fc.constantFrom(null, 0, 1, '', '1', "it's ?");

test('rows are stored as given and in order, whichever of their values are shared', async () => {
  const tables = fc.array(fc.array(value, { minLength: 1, maxLength: 3 }), { minLength: 1, maxLength: 4 });
  await fc.assert(
    fc.asyncProperty(tables, fc.constantFrom(0, 1, 2, 7, 500, 501, 1001), async (columns, count) => {
      const rows = Array.from({ length: count }, (_, row) => columns.map((values) => values[row % values.length]));
      const names = columns.map((_, index) => `c${index}`);
      const sql = sqliteDriver();
      await sql.exec(`CREATE TABLE sample (${names})`);
      await insertRows(sql, `INSERT INTO sample (${names})`, rows);
      expect((await sql.all('SELECT * FROM sample ORDER BY rowid', [])).map(Object.values)).toEqual(rows);
      await sql.close();
    }),
    { seed: 1 },
  );
});
