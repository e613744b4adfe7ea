import { openDB, type IDBPDatabase } from 'idb';
import type { FreeBytes, OpenFolder } from './types';

type Schema = { files: { key: string; value: Blob } };

/** Blobs in IndexedDB stay on disk while they are shown, and every tablet's browser can write them in one step. */
export const openFolder: OpenFolder = (name) => {
  let connection: Promise<IDBPDatabase<Schema>> | undefined;
  const database = (): Promise<IDBPDatabase<Schema>> =>
    (connection ??= openDB<Schema>(name, 1, {
      upgrade: (created) => void created.createObjectStore('files'),
      // Safari drops the connection of a page that has been in the background.
      terminated: () => (connection = undefined),
    }));
  const blobAt = async (path: string): Promise<Blob | undefined> => (await database()).get('files', path);

  return {
    async write(path, bytes) {
      const transaction = (await database()).transaction('files', 'readwrite', { durability: 'strict' });
      await Promise.all([transaction.store.put(new Blob([bytes as Uint8Array<ArrayBuffer>]), path), transaction.done]);
    },
    async read(path) {
      const blob = await blobAt(path);
      return blob && new Uint8Array(await blob.arrayBuffer());
    },
    has: async (path) => (await (await database()).count('files', path)) > 0,
    remove: async (path) => (await database()).delete('files', path),
    async show(path) {
      const blob = await blobAt(path);
      if (!blob) return undefined;
      const uri = URL.createObjectURL(blob);
      return { uri, release: () => URL.revokeObjectURL(uri) };
    },
  };
};

export const freeBytes: FreeBytes = async () => {
  const { quota = Infinity, usage = 0 } = await navigator.storage.estimate();
  return quota - usage;
};
