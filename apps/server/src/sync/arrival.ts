import { createHash } from 'node:crypto';
import type { Instant, Role, SyncRecord } from '@airtest/domain';
import { SyncRecord as Envelope, firstProblem, validateRecord } from '@airtest/domain/schemas';
import { limitProblem, millisecondsOf, versionKeyOf, type Rejection } from '@airtest/sync';
import type { ArkErrors } from 'arktype';
import { v4 as uuidFromBytes } from 'uuid';

/** A valid version on its way into the records. */
export interface Arrival {
  version: SyncRecord;
  /** The version as JSON. */
  body: string;
  /** Whose session brought it, and when. */
  userId: string;
  receivedAt: Instant;
  /** The role whose rights apply, with the jobs of the version's author. `trusted` needs none. */
  rights: Role | 'trusted';
  /** Hold it for an admin if its sender may not write it, where otherwise it would be rejected. */
  holdIfRefused?: boolean;
  /** Who must have written it. Absent when that has been settled already. */
  authorId?: string;
}

/** Leaves room for later edits to outrank any stamp that is accepted. */
const LAST_STAMP_MS = 9e14;

function invalid(change: unknown, message: string): Rejection {
  const named = (field: string): string => {
    const value = (change as Record<string, unknown> | null)?.[field];
    return typeof value === 'string' ? value.slice(0, 300) : '';
  };
  return { type: named('type'), id: named('id'), stamp: named('stamp'), code: 'invalid', message };
}

/** A change as a device sent it: either a version fit to store, or the reason why not. */
export function readChange(change: unknown): Pick<Arrival, 'version' | 'body'> | Rejection {
  if (!Envelope.allows(change)) return invalid(change, firstProblem(Envelope(change) as ArkErrors));
  const { type, id, stamp, base, author, editedAt, deleted, data } = change;
  const version = { type, id, stamp, base, author, editedAt, deleted, data };
  const body = JSON.stringify(version);
  if (millisecondsOf(stamp) > LAST_STAMP_MS) return invalid(change, 'stamp is too far in the future');
  const problem = limitProblem(data, body) ?? validateRecord(version);
  return problem ? invalid(change, problem) : { version, body };
}

/** Derived from the version that lost, so that one loss is one conflict however often it is sent. */
export const conflictIdOf = (lost: SyncRecord): string =>
  uuidFromBytes({ random: createHash('sha256').update(versionKeyOf(lost)).digest().subarray(0, 16) });
