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

const LULL_MS = 2000;

class ServerDriver extends SqliteDriver {
  private lull?: NodeJS.Timeout;
  private writing = false;

  /** A command may write while the server does. Taking the lock at the start makes the second wait instead of fail. */
  override async beginTransaction(connection: DatabaseConnection, settings?: TransactionSettings): Promise<void> {
    this.writing = settings?.accessMode !== 'read only';
    await connection.executeQuery(CompiledQuery.raw(this.writing ? 'begin immediate' : 'begin'));
  }

  override async commitTransaction(connection: DatabaseConnection): Promise<void> {
    await super.commitTransaction(connection);
    if (!this.writing) return;
    clearTimeout(this.lull);
    // If this fails the log is whole, and SQLite tries again when it is full.
    this.lull = setTimeout(() => void this.checkpoint().catch(() => undefined), LULL_MS).unref();
  }

  /** Copies the log into the database while nobody is waiting. Left to SQLite, it falls on whichever push fills the log. */
  private async checkpoint(): Promise<void> {
    const connection = await this.acquireConnection();
    await connection
      .executeQuery(CompiledQuery.raw('pragma wal_checkpoint(passive)'))
      .finally(() => this.releaseConnection());
  }

  override destroy(): Promise<void> {
    clearTimeout(this.lull);
    return super.destroy();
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
  // Pushes in a row touch the same index pages, so a long log halves the writing when there is no lull.
  database.pragma('wal_autocheckpoint = 4000');
  // Otherwise every insert of many rows writes its own undo log to a file.
  database.pragma('temp_store = MEMORY');
  database.pragma('foreign_keys = ON');
  const config = { database: reusingStatements(database) };
  return Object.assign(new SqliteDialect(config), {
    createDriver: () => new ServerDriver(config),
    createAdapter: () => new TransactionalAdapter(),
  });
}
