/** A device's parts for tests and benchmarks: real SQLite, with files and secrets in memory. */
import Database from 'better-sqlite3';
import { createHash } from 'node:crypto';
import { USE_WRITE_AHEAD_LOG, type MediaFolder, type Secrets, type SqlDriver, type SqlValue } from '..';

export function sqliteDriver(file: string | Database.Database = ':memory:'): SqlDriver {
  const database = typeof file === 'string' ? new Database(file) : file;
  database.exec(USE_WRITE_AHEAD_LOG);
  const statements = new Map<string, Database.Statement>();
  const prepared = (sql: string): Database.Statement => {
    if (!statements.has(sql)) statements.set(sql, database.prepare(sql));
    return statements.get(sql)!;
  };
  return {
    exec: async (sql) => void database.exec(sql),
    run: async (sql, params) => prepared(sql).run(params),
    all: async <Row>(sql: string, params: SqlValue[]) => prepared(sql).all(params) as Row[],
    close: async () => void database.close(),
  };
}

export function memoryFolder(files = new Map<string, Uint8Array>()): MediaFolder {
  return {
    write: async (path, bytes) => void files.set(path, bytes),
    read: async (path) => files.get(path),
    has: async (path) => files.has(path),
    remove: async (path) => void files.delete(path),
  };
}

export function memorySecrets(values = new Map<string, string>()): Secrets {
  return {
    get: async (key) => values.get(key),
    set: async (key, value) => void values.set(key, value),
    remove: async (key) => void values.delete(key),
  };
}

export const sha256 = async (bytes: Uint8Array): Promise<string> => createHash('sha256').update(bytes).digest('hex');
