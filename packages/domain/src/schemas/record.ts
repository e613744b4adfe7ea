import { type, type ArkErrors } from 'arktype';
import { inRange, rangeMessage, setupQuantity } from '../method/quantities';
import { SIGNERS, STAGES } from '../records/kinds';
import type * as Data from '../records/types';
import { childKeyOf, DIAGRAM_KEY, TEST_CHILD_TYPES, testIdOf, type StoredRecord } from '../records/writes';
import * as office from './office';
import { Report } from './report';
import * as site from './site';
import { Template } from './template';
import { Instant, Key, Stamp, Uuid, UUID_PATTERN } from './values';

/** What every record has, whatever its type. */
export const SyncRecord = type({
  type: '0 < string <= 50',
  id: '0 < string <= 300',
  stamp: Stamp,
  base: Stamp.or('null'),
  author: Uuid,
  editedAt: Instant,
  deleted: 'boolean',
  data: 'object',
});

type Schema<T> = ((data: unknown) => T | ArkErrors) & { allows(data: unknown): boolean };

/** The schema of each type's data. Unknown fields pass, so that a newer app's additions survive an older one. */
export const DATA_SCHEMAS = {
  consultancy: office.Consultancy,
  user: office.User,
  profile: office.Profile,
  questionSet: office.QuestionSet,
  questionDraft: office.QuestionDraft,
  equipment: office.Equipment,
  template: Template,
  appointment: office.Appointment,
  test: site.Test,
  setup: site.Value,
  answer: site.Answer,
  pump: site.Pump,
  slide: site.Slide,
  wearer: site.Wearer,
  correction: site.Correction,
  photo: site.Photo,
  shape: site.Shape,
  diagram: site.Diagram,
  signature: site.Signature,
  signOff: site.Signature,
  acceptance: site.Acceptance,
  report: Report,
  conflict: type({ lost: SyncRecord }),
  resolution: type({ recordId: '0 < string <= 300', restored: 'boolean' }),
  sitePlan: site.SitePlan,
} satisfies { [T in Data.RecordType]: Schema<Data.RecordData[T]> };

/** Fails to compile, naming the field, when a record gains one that its schema does not check. */
type Unchecked = {
  [T in Data.RecordType]: Exclude<keyof Data.RecordData[T], keyof (typeof DATA_SCHEMAS)[T]['infer']>;
}[Data.RecordType];
const SCHEMAS: [Unchecked] extends [never] ? Record<string, Schema<object>> : Unchecked = DATA_SCHEMAS;

const CHILD_TYPES = new Set<string>(TEST_CHILD_TYPES);
const FIXED_KEYS: Record<string, readonly string[]> = {
  diagram: [DIAGRAM_KEY],
  signature: SIGNERS,
  signOff: STAGES.map(String),
};

function idProblem({ type: recordType, id }: StoredRecord): string | undefined {
  if (!CHILD_TYPES.has(recordType)) return UUID_PATTERN.test(id) ? undefined : 'id must be a UUID in lower case';
  const [testId, key] = [testIdOf(id), childKeyOf(id)];
  if (!UUID_PATTERN.test(testId) || !Key.allows(key) || id !== `${testId}/${recordType}/${key}`)
    return `id must be <test id>/${recordType}/<key>`;
  const keys = FIXED_KEYS[recordType];
  return keys && !keys.includes(key) ? `id must end with ${keys.join(' or ')}` : undefined;
}

/** The rules that span fields, or a field and the id. */
const CROSS_CHECKS: { [T in Data.RecordType]?: (data: Data.RecordData[T], id: string) => string | undefined } = {
  setup({ value }, id) {
    const range = setupQuantity(childKeyOf(id));
    return range && value !== '' && !inRange(range, value) ? rangeMessage(range) : undefined;
  },
  pump: ({ startAt, endAt }) =>
    endAt && Date.parse(endAt) <= Date.parse(startAt) ? 'The end time must be after the start time.' : undefined,
  report({ reportId, number, outcome, snapshot: { issue, content, results } }, id) {
    if (childKeyOf(id) !== reportId || content.id !== testIdOf(id)) return 'id must name the test and the report';
    const agrees = issue?.reportId === reportId && issue.number === number && results.outcome === outcome;
    return agrees ? undefined : 'The number and outcome must be those of the snapshot.';
  },
};

/** The first thing that is wrong, with the field that it is in. */
export function firstProblem(errors: ArkErrors): string {
  return errors.summary.split('\n')[0]!.slice(0, 300);
}

/** Why this record cannot be stored, or `undefined` when it can. Its data is as JSON gives it: no `undefined`. */
export function validateRecord(record: StoredRecord): string | undefined {
  const schema = Object.hasOwn(SCHEMAS, record.type) ? SCHEMAS[record.type] : undefined;
  if (!schema) return `"${record.type}" is not a type of record that this version knows`;
  if (Array.isArray(record.data)) return 'data must be an object';
  if (!schema.allows(record.data)) return firstProblem(schema(record.data) as ArkErrors);
  const crossCheck = CROSS_CHECKS[record.type as Data.RecordType];
  return idProblem(record) ?? crossCheck?.(record.data as never, record.id);
}
