import { configureWeb, openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import { driverFor } from './driver';
import type { Databases } from './types';

const LOCK = 'airtest-databases';
const POOL_FOLDER = 'expo-sqlite';
const OPEN_TRIES = 50;
const OPEN_PAUSE_MS = 100;

const forever = (): Promise<never> => new Promise(() => {});

/** The database for which this page's pool was read. */
let opened: string | undefined;

/**
 * expo-sqlite keeps databases and journals in whichever files it finds in its folder, and makes only six of its own.
 * Each user brings two more, so that any number can share a tablet.
 */
async function addToPool(name: string): Promise<void> {
  const pool = await (await navigator.storage.getDirectory()).getDirectoryHandle(POOL_FOLDER, { create: true });
  await Promise.all([1, 2].map((place) => pool.getFileHandle(`${name}.${place}`, { create: true })));
}

/** A page that has just closed gives up its lock a moment before its worker gives up the files. */
async function connect(name: string): Promise<SQLiteDatabase> {
  for (let tries = 1; ; tries++) {
    try {
      return await openDatabaseAsync(`${name}.db`);
    } catch (error) {
      if (tries === OPEN_TRIES) throw error;
      await new Promise((resolve) => setTimeout(resolve, OPEN_PAUSE_MS));
    }
  }
}

export const databases: Databases = {
  async claim(onWait) {
    if (!isSecureContext)
      throw new Error('A browser keeps work offline only at an https:// address. Ask your office for the right one.');
    // This starts the worker, which touches no file until a database is opened.
    configureWeb({});
    const otherTabs = new BroadcastChannel(LOCK);
    await new Promise<void>((resolve, reject) => {
      const hold = (): Promise<never> => {
        resolve();
        return forever();
      };
      navigator.locks
        .request(LOCK, { ifAvailable: true }, (lock) => {
          if (lock) return hold();
          onWait(() => otherTabs.postMessage('let go'));
          return navigator.locks.request(LOCK, hold);
        })
        .catch(reject);
    });
    // Reloading gives up the lock and the files, and puts this tab at the back of the queue.
    otherTabs.onmessage = () => location.reload();
  },

  async open(name) {
    // The pool is read once for each page. The session has been saved, so the next page opens this database.
    if (opened && opened !== name) {
      location.replace('/');
      return forever();
    }
    opened = name;
    // Otherwise the browser may clear unsent work when space runs short. Some ask the user, so it is not awaited.
    void navigator.storage.persist();
    await addToPool(name);
    const connection = await connect(name);
    await connection.execAsync(
      'PRAGMA locking_mode = EXCLUSIVE; PRAGMA journal_mode = TRUNCATE; PRAGMA temp_store = MEMORY',
    );
    return driverFor(connection);
  },
};
