import type { RecordData, RecordType } from './types';

/** One version of one record, as an action asks for it. The store adds the stamp, author and time. */
export type Write<T extends RecordType = RecordType> = {
  [K in T]: {
    type: K;
    id: string;
    data: RecordData[K];
    deleted?: boolean;
    /** Copied from a snapshot: it takes stamp zero, so that it loses to any real edit. */
    copy?: boolean;
  };
}[T];

/** What the domain reads of a stored record. Types that it does not know are passed over. */
export interface StoredRecord {
  type: string;
  id: string;
  data: object;
  deleted?: boolean;
  author?: string;
}

/** Who is acting, and the clock and ids to use. */
export interface Actor {
  userId: string;
  now(): Date;
  newId(): string;
}

/** An action's "no". `field` is the input that the message belongs beside. */
export class Refusal extends Error {
  override readonly name = 'Refusal';

  constructor(
    message: string,
    readonly field?: string,
  ) {
    super(message);
  }
}

/** For a live view of something half typed, where a refusal means only "not yet". */
export function unlessRefused<T>(read: () => T): T | undefined {
  try {
    return read();
  } catch (error) {
    if (error instanceof Refusal) return undefined;
    throw error;
  }
}

export const TEST_CHILD_TYPES = [
  'setup',
  'answer',
  'pump',
  'slide',
  'wearer',
  'correction',
  'photo',
  'shape',
  'diagram',
  'signature',
  'signOff',
  'acceptance',
  'report',
] as const satisfies readonly RecordType[];
type TestChildType = (typeof TEST_CHILD_TYPES)[number];

/** What every device of a consultancy holds. */
export const REFERENCE_TYPES = [
  'consultancy',
  'user',
  'questionSet',
  'questionDraft',
  'equipment',
  'template',
] as const satisfies readonly RecordType[];

export const WRITE_ONCE_TYPES = ['questionSet', 'report', 'conflict'] as const satisfies readonly RecordType[];

/** What no device may write. */
export const SERVER_TYPES = ['user', 'conflict', 'sitePlan'] as const satisfies readonly RecordType[];

/** The key of a test's one `diagram` record. */
export const DIAGRAM_KEY = 'plan';

/** A test's child has the id `<testId>/<type>/<key>`. */
export function childWrite<T extends TestChildType>(
  testId: string,
  type: T,
  key: string,
  data: RecordData[T],
): Write<T> {
  return { type, id: `${testId}/${type}/${key}`, data };
}

export const testIdOf = (recordId: string): string => recordId.slice(0, 36);

export const childKeyOf = (recordId: string): string => recordId.slice(recordId.lastIndexOf('/') + 1);
