import { mkdirSync } from 'node:fs';
import { dirname } from 'node:path';
import Sqlite from 'better-sqlite3';
import {
  CompiledQuery,
  type DatabaseConnection,
  type Dialect,
  SqliteAdapter,
  type SqliteDatabase,
  SqliteDialect,
  SqliteDriver,
  type TransactionSettings,
} from 'kysely';
import { LRUCache } from 'lru-cache';

/** A command may write while the server does. Taking the lock at the start makes the second wait instead of fail. */
class LockingDriver extends SqliteDriver {
  override async beginTransaction(connection: DatabaseConnection, settings?: TransactionSettings): Promise<void> {
    await connection.executeQuery(
      CompiledQuery.raw(settings?.accessMode === 'read only' ? 'begin' : 'begin immediate'),
    );
  }
}

/** SQLite can roll back a change of schema, so a migration that is interrupted leaves nothing behind. */
class TransactionalAdapter extends SqliteAdapter {
  override get supportsTransactionalDdl(): boolean {
    return true;
  }
}

/** Kysely prepares every query afresh, which for most of ours takes longer than running it. */
function reusingStatements(connection: Sqlite.Database): SqliteDatabase {
  const statements = new LRUCache<string, Sqlite.Statement>({
    maxSize: 500_000,
    sizeCalculation: (_statement, sql) => sql.length,
    memoMethod: (sql) => connection.prepare(sql),
  });
  return { prepare: (sql) => statements.memo(sql), close: () => connection.close() };
}

export function sqliteDialect(file: string): Dialect {
  mkdirSync(dirname(file), { recursive: true, mode: 0o700 });
  const database = new Sqlite(file, { timeout: 30_000 });
  // A push changes pages all over each index, and fewer, larger ones are quicker to write. It applies to a new file.
  database.pragma('page_size = 16384');
  database.pragma('journal_mode = WAL');
  // A change is on disk before its reply, even if the power fails.
  database.pragma('synchronous = FULL');
  // Each push touches the same index pages again, so copying them back from the log less often halves the writing.
  database.pragma('wal_autocheckpoint = 4000');
  // Otherwise every insert of many rows writes its own undo log to a file.
  database.pragma('temp_store = MEMORY');
  database.pragma('foreign_keys = ON');
  const config = { database: reusingStatements(database) };
  return Object.assign(new SqliteDialect(config), {
    createDriver: () => new LockingDriver(config),
    createAdapter: () => new TransactionalAdapter(),
  });
}
