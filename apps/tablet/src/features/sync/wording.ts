/** Records in people's words, for the sync log. */
import {
  assembleTest,
  digest,
  formatInstant,
  testIdOf,
  type QuestionSet,
  type StoredRecord,
  type SyncRecord,
  type Test,
} from '@airtest/domain';
import { changedValues, describeRecord, type Description, type ValueChange } from '@airtest/domain/audit';
import type { LocalStore, StoredTest } from '@airtest/sync';

const OFFICE_SUBJECTS: Record<string, string> = {
  consultancy: 'Consultancy details',
  profile: 'Your profile',
  questionSet: 'Question set',
  questionDraft: 'Draft question set',
  equipment: 'Equipment',
  template: 'Template',
  resolution: 'Decision on a conflict',
};

const NO_TEST = assembleTest('', {} as Test, { questions: [] } as unknown as QuestionSet, []);

/** Lists and drawings are too large to show, so they get a mark that tells two of them apart. */
function plainly(value: unknown): string {
  if (typeof value === 'boolean') return value ? 'Yes' : 'No';
  if (typeof value !== 'object' || value === null) return String(value);
  return `${Array.isArray(value) ? `${value.length} listed` : 'Set'} (${digest(value).slice(0, 4)})`;
}

function describeOffice({ type, data }: StoredRecord): Description {
  const { ref, name } = data as { ref?: string; name?: string };
  const fields = Object.entries(data).map(([field, value]) => [
    field.replace(/[A-Z]/g, (letter) => ` ${letter.toLowerCase()}`),
    plainly(value),
  ]);
  const subject = [OFFICE_SUBJECTS[type] ?? type, type === 'consultancy' ? '' : (ref ?? name)].filter(Boolean);
  return { subject: subject.join(': '), fields: Object.fromEntries(fields) as Description['fields'] };
}

export interface Wording {
  subject: string;
  /** The site that the record belongs to. */
  site?: string;
  test?: StoredTest;
  /** `Sample Analyst, 6 Jan 2027, 09:30 GMT`. */
  byline(version: SyncRecord): string;
  /** The values that differ. A missing or deleted version has none. */
  compare(before: StoredRecord | undefined, after: StoredRecord | undefined): ValueChange[];
}

/** Reads the names that records refer to, and gives a function that words one record. */
export async function readWording(store: LocalStore): Promise<(record: StoredRecord) => Promise<Wording>> {
  const names = new Map([
    ...(await store.list('user')).map(({ id, name }) => [id, name] as const),
    ...(await store.list('equipment')).map(({ id, ref }) => [id, ref] as const),
  ]);
  const tests = new Map<string, StoredTest | undefined>();

  return async (record) => {
    const testId = testIdOf(record.id);
    if (!tests.has(testId)) tests.set(testId, await store.test(testId));
    const test = tests.get(testId);
    const appointment = await store.record('appointment', test?.content.test.appointmentId ?? record.id);
    const describe = (version: StoredRecord): Description =>
      describeRecord(version, { content: test?.content ?? NO_TEST, nameOf: (id) => names.get(id) }) ??
      describeOffice(version);
    const shown = (version: StoredRecord | undefined): Description | undefined =>
      version && !version.deleted ? describe(version) : undefined;
    return {
      subject: describe(record).subject,
      site: appointment?.data.siteName,
      test,
      byline: ({ author, editedAt }) => `${names.get(author) ?? 'Someone unknown'}, ${formatInstant(editedAt)}`,
      compare: (before, after) => changedValues(shown(before), shown(after)),
    };
  };
}

/** A file by what it shows, such as `Photo: Airlock at Sample Primary School`. */
export async function nameOfFile(store: LocalStore, ref: string): Promise<string> {
  const content = (await store.test(testIdOf(ref)))?.content;
  if (!content) return 'Logo or letterhead';
  const photo = content.photos.find(({ file }) => file === ref);
  const site = (await store.record('appointment', content.test.appointmentId))?.data.siteName;
  const what = photo ? `Photo: ${photo.description}` : ref.endsWith('.pdf') ? 'Certificate' : 'Picture';
  return `${what} at ${site}`;
}
