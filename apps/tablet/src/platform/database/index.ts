import { USE_WRITE_AHEAD_LOG } from '@airtest/sync';
import { openDatabaseAsync } from 'expo-sqlite';
import { driverFor } from './driver';
import type { Databases } from './types';

export const databases: Databases = {
  claim: async () => {},
  async open(name) {
    const connection = await openDatabaseAsync(`${name}.db`);
    // On iOS a plain sync leaves the write in the drive's cache, where a loss of power takes it.
    await connection.execAsync(`${USE_WRITE_AHEAD_LOG}; PRAGMA fullfsync = ON`);
    return driverFor(connection);
  },
};
