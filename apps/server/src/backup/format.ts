import { mkdtemp, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { type } from 'arktype';
import { type Database, openDatabase } from '../db/database';

/** A backup is a tar file of these, in this order. The database is SQLite whichever kind the server uses. */
export const DATABASE_ENTRY = 'airtest.sqlite';
export const MEDIA_PREFIX = 'media/';
/** Last, so that a backup which was cut short has none. */
export const MANIFEST_ENTRY = 'manifest.json';

export const Manifest = type({ format: '1', madeAt: 'string', databaseSha256: 'string', files: 'number' });
export type Manifest = typeof Manifest.infer;

/** A private folder inside one that has room: the system's temporary folder is often small. */
export async function withScratch<T>(inside: string, work: (dir: string) => Promise<T>): Promise<T> {
  const dir = await mkdtemp(join(inside, '.airtest-'));
  return work(dir).finally(() => rm(dir, { recursive: true, force: true }));
}

export async function withSqliteFile<T>(file: string, work: (database: Database) => Promise<T>): Promise<T> {
  const database = await openDatabase({ engine: 'sqlite', file });
  return work(database).finally(() => database.close());
}
