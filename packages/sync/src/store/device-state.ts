/** Values that stay on this device and never sync. */
import type { LocalDatabase, Sql } from './database';

export async function readValue<T>(sql: Sql, key: string): Promise<T | undefined> {
  const [row] = await sql.all<{ value: string }>('SELECT value FROM device WHERE key = ?', [key]);
  return row && (JSON.parse(row.value) as T);
}

export async function writeValue(sql: Sql, key: string, value: unknown): Promise<void> {
  if (value === undefined) await sql.run('DELETE FROM device WHERE key = ?', [key]);
  else await sql.run('INSERT OR REPLACE INTO device (key, value) VALUES (?, ?)', [key, JSON.stringify(value)]);
}

/** JSON values that screens keep on the device. */
export class DeviceValues {
  private readonly waiting = new Map<string, { value: unknown; stored: Promise<void> }>();

  constructor(private readonly database: LocalDatabase) {}

  get<T>(key: string): Promise<T | undefined> {
    return this.database.read((sql) => readValue<T>(sql, key));
  }

  /**
   * Setting `undefined` removes a value. One that is still waiting its turn gives way to the newer, so that fast taps on
   * a slow disk build no queue.
   */
  set(key: string, value: unknown): Promise<void> {
    const store = (sql: Sql): Promise<void> => {
      const latest = this.waiting.get(key)?.value;
      this.waiting.delete(key);
      return writeValue(sql, key, latest);
    };
    const stored = this.waiting.get(key)?.stored ?? this.database.read(store);
    this.waiting.set(key, { value, stored });
    return stored;
  }
}
