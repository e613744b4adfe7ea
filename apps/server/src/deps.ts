import { randomUUID } from 'node:crypto';
import type { Logger } from 'pino';
import { type Database, openDatabase } from './db/database';
import { diskMedia } from './media/disk';
import type { MediaFiles } from './media/files';
import { s3Media } from './media/s3';
import type { Settings } from './settings';

/** Everything outside the server's own logic, passed in so that tests can control it. */
export interface Deps {
  database: Database;
  media: MediaFiles;
  now(): Date;
  newId(): string;
}

export interface AppDeps extends Deps {
  log: Logger;
  /** The built web app. Without it only the API is served. */
  webDir?: string;
  /** How many proxies stand between clients and this server. */
  proxies?: number;
}

export async function openDeps({ database, media }: Settings): Promise<Deps> {
  return {
    database: await openDatabase(database),
    media: media.store === 's3' ? s3Media(media) : diskMedia(media.dir),
    now: () => new Date(),
    newId: randomUUID,
  };
}
