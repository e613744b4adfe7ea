import type { Instant } from '@airtest/domain';
import type { Sql } from '../store/database';

export interface LostJob {
  appointmentId: string;
  siteName: string;
  startsAt: Instant;
}

export type LogEvent =
  | { kind: 'synced'; sent: number; received: number }
  | { kind: 'failed'; message: string }
  | { kind: 'serverRestored' }
  | ({ kind: 'lostJob' } & LostJob);

export type LogEntry = LogEvent & { at: Instant };

const ENTRIES_KEPT = 100;

export async function appendLog(sql: Sql, at: Date, event: LogEvent): Promise<void> {
  await sql.run('INSERT INTO log (entry) VALUES (?)', [JSON.stringify({ ...event, at })]);
  await sql.run('DELETE FROM log WHERE seq <= (SELECT max(seq) FROM log) - ?', [ENTRIES_KEPT]);
}

/** Newest first. */
export async function selectLog(sql: Sql): Promise<LogEntry[]> {
  const rows = await sql.all<{ entry: string }>('SELECT entry FROM log ORDER BY seq DESC', []);
  return rows.map(({ entry }) => JSON.parse(entry) as LogEntry);
}
