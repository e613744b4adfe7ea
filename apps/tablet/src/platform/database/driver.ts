import type { SqlDriver } from '@airtest/sync';
import type { SQLiteDatabase } from 'expo-sqlite';

export const driverFor = (connection: SQLiteDatabase): SqlDriver => ({
  exec: (sql) => connection.execAsync(sql),
  run: (sql, params) => connection.runAsync(sql, params),
  all: (sql, params) => connection.getAllAsync(sql, params),
  close: () => connection.closeAsync(),
});
