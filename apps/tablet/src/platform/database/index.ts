import { openDatabaseAsync } from 'expo-sqlite';
import { driverFor } from './driver';
import type { Databases } from './types';

export const databases: Databases = {
  claim: async () => {},
  async open(name) {
    const connection = await openDatabaseAsync(`${name}.db`);
    await connection.execAsync('PRAGMA journal_mode = WAL');
    return driverFor(connection);
  },
};
