/** Records in people's words, for the sync log. */
import {
  assembleTest,
  formatInstant,
  testIdOf,
  type QuestionDraft,
  type QuestionSet,
  type StoredRecord,
  type SyncRecord,
  type Test,
} from '@airtest/domain';
import { changedValues, describeRecord, type Description, type ValueChange } from '@airtest/domain/audit';
import type { LocalStore, StoredTest } from '@airtest/sync';
import { describeOffice, draftDifferences } from './office-wording';

const NO_TEST = assembleTest('', {} as Test, { questions: [] } as unknown as QuestionSet, []);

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
    ...(await store.list('template')).map(({ id, name }) => [id, name] as const),
  ]);
  const nameOf = (id: string): string | undefined => names.get(id);
  const tests = new Map<string, StoredTest | undefined>();

  return async (record) => {
    const testId = testIdOf(record.id);
    if (!tests.has(testId)) tests.set(testId, await store.test(testId));
    const test = tests.get(testId);
    const appointment = await store.record('appointment', test?.content.test.appointmentId ?? record.id);
    const describe = (version: StoredRecord): Description =>
      describeRecord(version, { content: test?.content ?? NO_TEST, nameOf }) ?? describeOffice(version, nameOf);
    const shown = (version: StoredRecord | undefined): Description | undefined =>
      version && !version.deleted ? describe(version) : undefined;
    return {
      subject: describe(record).subject,
      site: appointment?.data.siteName,
      test,
      byline: ({ author, editedAt }) => `${names.get(author) ?? 'Someone unknown'}, ${formatInstant(editedAt)}`,
      compare: (before, after) =>
        record.type === 'questionDraft' && before && !before.deleted && after && !after.deleted
          ? draftDifferences(before.data as QuestionDraft, after.data as QuestionDraft)
          : changedValues(shown(before), shown(after)),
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
