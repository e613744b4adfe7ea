import { Refusal } from '@airtest/domain';
import { Kysely, Migrator, type Transaction } from 'kysely';
import { MIGRATIONS } from './migrations';
import type { Tables } from './schema';

export type Engine = 'sqlite' | 'postgres';
export type DatabaseLocation = { engine: 'sqlite'; file: string } | { engine: 'postgres'; url: string };

/** The database or a transaction on it. */
export type Db = Kysely<Tables>;
export type Tx = Transaction<Tables>;

/** The only place that opens a transaction. Inside one use its `tx` alone: on SQLite, `db` would wait for it to end. */
export interface Database {
  engine: Engine;
  db: Db;
  /** Every query sees the same moment. */
  read<T>(work: (tx: Tx) => Promise<T>): Promise<T>;
  /** All or nothing, and on disk when it resolves. */
  write<T>(work: (tx: Tx) => Promise<T>): Promise<T>;
  close(): Promise<void>;
}

async function migrate(db: Db, engine: Engine): Promise<void> {
  const migrations = Object.fromEntries(
    Object.entries(MIGRATIONS).map(([name, up]) => [name, { up: (tx: Kysely<unknown>) => up(tx, engine) }]),
  );
  const migrator = new Migrator({ db, provider: { getMigrations: () => Promise.resolve(migrations) } });
  const { error } = await migrator.migrateToLatest();
  if (error) {
    await db.destroy();
    if (String(error).includes('previously executed migration'))
      throw new Refusal('This data was written by a later release of airtest. Update airtest to open it.');
    throw error;
  }
}

/** Opens the database and brings its tables up to date. */
export async function openDatabase(location: DatabaseLocation): Promise<Database> {
  const dialect =
    location.engine === 'sqlite'
      ? (await import('./sqlite')).sqliteDialect(location.file)
      : (await import('./postgres')).postgresDialect(location.url);
  const db = new Kysely<Tables>({ dialect });
  await migrate(db, location.engine);
  return {
    engine: location.engine,
    db,
    read: (work) => db.transaction().setAccessMode('read only').setIsolationLevel('repeatable read').execute(work),
    write: (work) => db.transaction().execute(work),
    close: () => db.destroy(),
  };
}
