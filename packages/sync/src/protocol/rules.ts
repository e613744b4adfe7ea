/** What may be written, and by whom. The tablet asks before it saves, and the server again when the record arrives. */
import {
  REFERENCE_TYPES,
  SERVER_TYPES,
  TEST_CHILD_TYPES,
  WRITE_ONCE_TYPES,
  type Role,
  type SyncRecord,
  type Test,
} from '@airtest/domain';
import { SYNC_LIMITS } from './wire';

export interface Writer {
  userId: string;
  role: Role;
  consultancyId: string;
}

export interface Objection {
  code: 'invalid' | 'forbidden' | 'write_once' | 'wrong_author';
  message: string;
}

const oneOf = (types: readonly string[]): ((type: string) => boolean) => {
  const set = new Set(types);
  return (type) => set.has(type);
};
export const isReferenceType = oneOf(REFERENCE_TYPES);
export const isTestChildType = oneOf(TEST_CHILD_TYPES);
export const isServerType = oneOf(SERVER_TYPES);
export const isWriteOnceType = oneOf(WRITE_ONCE_TYPES);

export const forbidden = (message: string): Objection => ({ code: 'forbidden', message });

/** Whether this person may write records of this kind at all. Whether the job is theirs is the server's to say. */
export function roleObjection({ type, id }: { type: string; id: string }, writer: Writer): Objection | undefined {
  if (isServerType(type)) return forbidden(`Only the server writes ${type} records.`);
  if (type === 'profile' && id !== writer.userId) return forbidden('Nobody can change another person’s profile.');
  if (type === 'consultancy' && id !== writer.consultancyId) return forbidden('That is another consultancy.');
  if (writer.role !== 'admin' && (isReferenceType(type) || type === 'appointment'))
    return forbidden('Only an admin can change this.');
  return undefined;
}

const FIXED_AT_START = ['appointmentId', 'testType', 'questionSetId', 'method', 'eightyPercentRule'] as const;

function testObjection(next: Test, held: Test | undefined, { role }: Writer): Objection | undefined {
  if (held && FIXED_AT_START.some((field) => next[field] !== held[field]))
    return { code: 'write_once', message: 'A test keeps the appointment, questions and method that it started with.' };
  if (role !== 'admin' && JSON.stringify(next.amends) !== JSON.stringify(held?.amends))
    return forbidden('Only an admin can reopen a finalised test.');
  return undefined;
}

/** Whether this valid version may follow the one that is held. */
export function changeObjection(next: SyncRecord, held: SyncRecord | undefined, writer: Writer): Objection | undefined {
  if (isWriteOnceType(next.type) && (held || next.deleted))
    return { code: 'write_once', message: 'An issued certificate or a published question set cannot be changed.' };
  return next.type === 'test' ? testObjection(next.data as Test, held?.data as Test | undefined, writer) : undefined;
}

export function isDeeperThan(value: unknown, levels: number): boolean {
  if (typeof value !== 'object' || value === null) return false;
  if (levels === 0) return true;
  if (Array.isArray(value)) return value.some((part) => isDeeperThan(part, levels - 1));
  for (const key in value) if (isDeeperThan((value as Record<string, unknown>)[key], levels - 1)) return true;
  return false;
}

/** A NUL or half of a surrogate pair, as `JSON.stringify` writes them. Postgres cannot read either. */
const UNSTORABLE = /(^|[^\\])(\\\\)*\\u(0000|d[89a-f])/;

/** Whether the data, given also as JSON, is within the stated limits. */
export function limitProblem(data: object, json: string): string | undefined {
  if (json.length > SYNC_LIMITS.recordLength)
    return `It is over the limit of ${SYNC_LIMITS.recordLength / 1_000_000} MB for one record.`;
  if (isDeeperThan(data, SYNC_LIMITS.recordDepth)) return `It is nested more than ${SYNC_LIMITS.recordDepth} deep.`;
  if (json.includes('\\u') && UNSTORABLE.test(json)) return 'The text holds a broken character. Type it again.';
  return undefined;
}
