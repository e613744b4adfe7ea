import type { Instant, Role } from '@airtest/domain';
import type { RecordsTables } from '../records/tables';
import type { SyncTables } from '../sync/tables';

/** SQLite has no booleans, so both databases store 0 or 1. */
export type Flag = 0 | 1;

export interface Tables extends SyncTables, RecordsTables {
  consultancies: { id: string; createdAt: Instant };
  accounts: {
    id: string;
    consultancyId: string;
    /** Lower case, and unique on the server, because signing in names no consultancy. */
    email: string;
    name: string;
    role: Role;
    active: Flag;
    /** Null until the user has followed their link. */
    passwordHash: string | null;
    createdAt: Instant;
  };
  /** One for each user on each device. */
  sessions: {
    id: string;
    userId: string;
    deviceId: string;
    deviceName: string;
    refreshHash: string;
    signedInAt: Instant;
    lastSeenAt: Instant;
    expiresAt: Instant;
  };
  accessTokens: { hash: string; sessionId: string; expiresAt: Instant };
  /** One-time links. One with no user sets up the first consultancy. */
  links: { hash: string; userId: string | null; expiresAt: Instant };
  calendarFeeds: { userId: string; hash: string; createdAt: Instant };
  signInFailures: { key: string; count: number; expiresAt: Instant };
}
