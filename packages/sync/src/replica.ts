import { SyncEngine } from './engine/engine';
import { doubtRecentUploads } from './engine/recent-uploads';
import { Files, type Sha256 } from './media/files';
import { HttpMediaStore, LocalMediaStore, type MediaFolder } from './media/media-store';
import type { Api } from './session/api';
import type { SqlDriver } from './store/database';
import { LocalStore } from './store/local-store';

interface DeviceParts {
  /** A database and a folder that belong to this server and user alone. */
  driver: SqlDriver;
  folder: MediaFolder;
  sha256: Sha256;
  now(): Date;
}

export interface Replica {
  store: LocalStore;
  files: Files;
  sync: SyncEngine;
}

/** Opens a signed-in user's work on this device. It needs no network. */
export async function openReplica(api: Api, { driver, folder, sha256, now }: DeviceParts): Promise<Replica> {
  const { user, deviceId } = api.session;
  const store = await LocalStore.open(driver, { user, deviceId, now });
  if (api.justSignedIn) await store.database.read(doubtRecentUploads);
  const files = new Files(store, new LocalMediaStore(folder), new HttpMediaStore(api), sha256);
  return { store, files, sync: new SyncEngine(store, api, files) };
}
