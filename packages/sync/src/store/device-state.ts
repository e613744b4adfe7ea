/** Values that stay on this device and never sync. */
import type { Sql } from './database';

export async function readValue<T>(sql: Sql, key: string): Promise<T | undefined> {
  const [row] = await sql.all<{ value: string }>('SELECT value FROM device WHERE key = ?', [key]);
  return row && (JSON.parse(row.value) as T);
}

export async function writeValue(sql: Sql, key: string, value: unknown): Promise<void> {
  if (value === undefined) await sql.run('DELETE FROM device WHERE key = ?', [key]);
  else await sql.run('INSERT OR REPLACE INTO device (key, value) VALUES (?, ?)', [key, JSON.stringify(value)]);
}
