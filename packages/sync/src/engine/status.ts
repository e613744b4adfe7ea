import { MINUTE_MS, type Instant } from '@airtest/domain';
import { ServerError } from '../session/http';
import type { Sql } from '../store/database';
import type { StoreOwner } from '../store/write';
import { selectConflicts } from './conflicts';
import type { LostJob } from './log';
import { readPosition } from './position';

export interface SyncProblem {
  kind: 'offline' | 'signIn' | 'upgrade' | 'failed';
  message: string;
}

export interface SyncStatus {
  /** False until the counts have been read, just after the store opens. */
  known: boolean;
  syncing: boolean;
  /** Records have arrived, and the logo, plans and photos that they need offline may not have. */
  fetchingFiles: boolean;
  /** Why the last attempt failed. */
  problem?: SyncProblem;
  /** When records were last sent and received in full. */
  lastSyncAt?: Instant;
  /** Saved changes that are waiting to be sent. */
  pendingChanges: number;
  rejectedChanges: number;
  pendingPhotos: number;
  /** Certificates, plans and branding that are waiting to be sent. */
  pendingFiles: number;
  /** Files that are missing from the device, or that the server refused. */
  failedFiles: number;
  conflicts: number;
  lostJobs: LostJob[];
  /** This device's clock less the server's, when that is more than five minutes either way. */
  clockAheadMs?: number;
}

export const UNKNOWN_STATUS: SyncStatus = {
  known: false,
  syncing: false,
  fetchingFiles: false,
  pendingChanges: 0,
  rejectedChanges: 0,
  pendingPhotos: 0,
  pendingFiles: 0,
  failedFiles: 0,
  conflicts: 0,
  lostJobs: [],
};

const CLOCK_TOLERANCE_MS = 5 * MINUTE_MS;

/** Whether anything on this device has yet to reach the server. */
export const unsentCount = (status: SyncStatus): number =>
  status.pendingChanges + status.rejectedChanges + status.pendingPhotos + status.pendingFiles + status.failedFiles;

export function problemOf(error: unknown): SyncProblem {
  const { message } = error as Error;
  if (!(error instanceof ServerError)) return { kind: 'failed', message };
  if (error.code === 'signed_out') return { kind: 'signIn', message };
  if (error.status === 426) return { kind: 'upgrade', message };
  return { kind: error.status === undefined ? 'offline' : 'failed', message };
}

type Counts = Pick<SyncStatus, 'pendingChanges' | 'rejectedChanges' | 'pendingPhotos' | 'pendingFiles' | 'failedFiles'>;

export async function readStatus(
  sql: Sql,
  owner: StoreOwner,
): Promise<Omit<SyncStatus, 'syncing' | 'fetchingFiles' | 'problem'>> {
  const { lastSyncAt, lostJobs, clockAheadMs } = await readPosition(sql);
  const waiting = "FROM files WHERE state IN ('unsent', 'check') AND ref";
  const [counts] = await sql.all<Counts>(
    `SELECT count(*) - count(rejection) AS pendingChanges, count(rejection) AS rejectedChanges,
       (SELECT count(*) ${waiting} LIKE '%.jpg') AS pendingPhotos,
       (SELECT count(*) ${waiting} NOT LIKE '%.jpg') AS pendingFiles,
       (SELECT count(*) FROM files WHERE state IN ('missing', 'refused')) AS failedFiles
     FROM outbox`,
    [],
  );
  return {
    known: true,
    ...counts!,
    lastSyncAt,
    lostJobs,
    conflicts: (await selectConflicts(sql, owner)).length,
    clockAheadMs: Math.abs(clockAheadMs) > CLOCK_TOLERANCE_MS ? clockAheadMs : undefined,
  };
}
