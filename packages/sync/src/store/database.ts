import type { SyncRecord } from '@airtest/domain';

export type SqlValue = string | number | null;

export interface Sql {
  run(sql: string, params: SqlValue[]): Promise<unknown>;
  all<Row>(sql: string, params: SqlValue[]): Promise<Row[]>;
}

/** One SQLite connection. The store sends it one statement at a time. */
export interface SqlDriver extends Sql {
  /** Runs statements that take no parameters. */
  exec(sql: string): Promise<void>;
  close(): Promise<void>;
}

/** For a driver to run first, where there can be a log. Pages of this size store a pull faster, and apply to a new file. */
export const USE_WRITE_AHEAD_LOG = 'PRAGMA page_size = 16384; PRAGMA journal_mode = WAL';

/** The records that have changed, and whether they were written here or came from the server. */
export type ChangeListener = (records: SyncRecord[], origin: 'local' | 'remote') => void;

/** The one queue in front of the connection, so that no read sees half a transaction. */
export class LocalDatabase {
  private last: Promise<unknown> = Promise.resolve();
  private readonly listeners = new Set<ChangeListener>();

  constructor(private readonly driver: SqlDriver) {}

  read<T>(work: (sql: SqlDriver) => Promise<T>): Promise<T> {
    const result = this.last.then(() => work(this.driver));
    this.last = result.catch(() => undefined);
    return result;
  }

  transaction<T>(work: (sql: SqlDriver) => Promise<T>): Promise<T> {
    return this.read(async (sql) => {
      await sql.exec('BEGIN IMMEDIATE');
      try {
        const result = await work(sql);
        await sql.exec('COMMIT');
        return result;
      } catch (error) {
        // On a full disk SQLite has rolled back already and refuses to again. The first error is the one to tell.
        await sql.exec('ROLLBACK').catch(() => undefined);
        throw error;
      }
    });
  }

  subscribe(listener: ChangeListener): () => void {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  announce(records: SyncRecord[], origin: 'local' | 'remote'): void {
    if (records.length > 0) for (const listener of [...this.listeners]) listener(records, origin);
  }

  close(): Promise<void> {
    return this.read((sql) => sql.close());
  }
}

/** For `IN ${LIST}`, with the list passed as one JSON parameter, so that it may be any length. */
export const LIST = '(SELECT value FROM json_each(?))';
