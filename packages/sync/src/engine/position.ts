import type { Instant } from '@airtest/domain';
import type { Sql } from '../store/database';
import { readValue, writeValue } from '../store/device-state';
import type { LostJob } from './log';

/** How far this device has got with the server. */
export interface Position {
  head: string | null;
  cursor: string;
  lastSyncAt?: Instant;
  /** This device's clock less the server's. */
  clockAheadMs: number;
  /** Jobs that have moved to a colleague, until the analyst has read that. */
  lostJobs: LostJob[];
  /** By the server's clock. */
  prunedAt?: Instant;
  /** The old jobs that the last pruning found, each with a mark of its contents then. */
  idleJobs: Record<string, string>;
  /** Colleagues' jobs that a former admin keeps only until their own work on them has been sent. */
  lingering: string[];
  /** A pull from the start leaves out old jobs, so any job held here that it did not bring is fetched by itself. */
  refetch?: boolean;
}

const FIRST_CURSOR = '0';
export const FROM_THE_START = { cursor: FIRST_CURSOR, refetch: true };
const KEY = 'sync.position';

export async function readPosition(sql: Sql): Promise<Position> {
  const start: Position = {
    head: null,
    cursor: FIRST_CURSOR,
    clockAheadMs: 0,
    lostJobs: [],
    idleJobs: {},
    lingering: [],
  };
  return { ...start, ...(await readValue<Position>(sql, KEY)) };
}

export async function updatePosition(sql: Sql, change: Partial<Position>): Promise<void> {
  await writeValue(sql, KEY, { ...(await readPosition(sql)), ...change });
}
