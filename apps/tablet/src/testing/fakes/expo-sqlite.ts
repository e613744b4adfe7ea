import { mkdirSync } from 'node:fs';
import path from 'node:path';
import { device, outside } from '../device';

export async function openDatabaseAsync(name: string) {
  const folder = path.join(device.home, 'Documents/SQLite');
  mkdirSync(folder, { recursive: true });
  const database = new outside.Database(path.join(folder, name));
  return {
    execAsync: async (sql: string) => void database.exec(sql),
    async runAsync(sql: string, params: unknown[]) {
      if (device.storageFull) throw new Error('Error code 13: database or disk is full');
      return database.prepare(sql).run(...params);
    },
    getAllAsync: async (sql: string, params: unknown[]) => Array.from(database.prepare(sql).all(...params)),
    closeAsync: async () => void database.close(),
  };
}
