import { batches } from '@airtest/sync';
import type { Kysely } from 'kysely';
import type { Tx } from '../db/database';
import type { SyncTables } from './tables';

type Column<T extends keyof SyncTables> = keyof SyncTables[T] & string;

/** Inserts any number of rows. A row whose `key` is taken updates those columns, or with none is passed over. */
export async function insertRows<T extends keyof SyncTables>(
  tx: Tx,
  table: T,
  rows: SyncTables[T][],
  taken?: { key: Column<T>[]; update: Column<T>[] },
): Promise<void> {
  const db = tx as unknown as Kysely<Record<string, Record<string, unknown>>>;
  for (const batch of batches(rows))
    await db
      .insertInto(table as string)
      .values(batch as Record<string, unknown>[])
      .onConflict((conflict) =>
        taken
          ? conflict
              .columns(['consultancyId', ...taken.key])
              .doUpdateSet((eb) => Object.fromEntries(taken.update.map((name) => [name, eb.ref(`excluded.${name}`)])))
          : conflict.doNothing(),
      )
      .execute();
}
