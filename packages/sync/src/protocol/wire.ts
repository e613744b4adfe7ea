/** What tablet and server say to each other. Other programs rely on these shapes. */
import type { Conflict, Instant, SyncRecord } from '@airtest/domain';

export const PROTOCOL = 1;

export const SYNC_LIMITS = {
  changesPerPush: 500,
  recordsPerPull: 5000,
  /** Characters of JSON in one record's data. */
  recordLength: 2_000_000,
  /** Levels of objects and lists in one record's data. */
  recordDepth: 12,
  requestMs: 15_000,
} as const;

export interface PushRequest {
  protocol: number;
  seen: string | null;
  changes: SyncRecord[];
  /** These are going to a restored server again, and may be other people's work. */
  resend?: boolean;
}

export interface Rejection {
  type: string;
  id: string;
  /** Which version, since a push may hold several of one record. */
  stamp: string;
  code: string;
  message: string;
}

export interface PushReply {
  head: string;
  serverTime: Instant;
  conflicts: SyncRecord<Conflict>[];
  current: SyncRecord[];
  rejected: Rejection[];
  /** A device whose cursor is `from` may move it to `to`: between them there is only what it has just sent. */
  skip?: { from: string; to: string };
}

export interface PullReply {
  head: string;
  serverTime: Instant;
  records: SyncRecord[];
  /** Opaque. `0` starts from the beginning. */
  cursor: string;
  more: boolean;
}

export type { SessionUser } from '../api/accounts';

/** Names a record. A user and their profile share an id, so the type is part of it. */
export const keyOf = ({ type, id }: { type: string; id: string }): string => `${type} ${id}`;

export const versionKeyOf = ({ type, id, stamp }: Pick<SyncRecord, 'type' | 'id' | 'stamp'>): string =>
  `${type} ${id} ${stamp}`;
