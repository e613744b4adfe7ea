import { batches } from '@airtest/sync';
import type { Kysely } from 'kysely';
import type { Tx } from '../db/database';
import type { Tables } from '../db/schema';

type Column<T extends keyof Tables> = keyof Tables[T] & string;

/** Inserts any number of rows. A row whose `key` is taken updates those columns, or with none is passed over. */
export async function insertRows<T extends keyof Tables>(
  tx: Tx,
  table: T,
  rows: Tables[T][],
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
