import { assembleTest, joined, type QuestionSet, type SyncRecord, type Test, type TestContent } from '@airtest/domain';
import { changedValues, describeRecord } from '@airtest/domain/audit';
import { isCopy, keyOf } from '@airtest/sync';
import type { HistoryEntry } from '@airtest/sync/api';
import type { Db } from '../db/database';
import type { Tables } from '../db/schema';
import { listReference, parseBody, readRecord } from '../sync';
import type { Lineage } from './lineage';

type Received = Tables['history'] & { version: SyncRecord };

/** People's names and equipment's references, by id. */
type Names = Map<string, string>;

export async function readNames(db: Db, consultancyId: string): Promise<Names> {
  const users = await listReference(db, consultancyId, 'user');
  const equipment = await listReference(db, consultancyId, 'equipment');
  return new Map([
    ...users.map(({ id, data }) => [id, data.name] as const),
    ...equipment.map(({ id, data }) => [id, data.ref] as const),
  ]);
}

/** With deleted items put back, so that an entry can still name a pump that was later removed. */
async function contentOf(
  db: Db,
  consultancyId: string,
  test: SyncRecord<Test>,
  received: Received[],
): Promise<TestContent> {
  const set = await readRecord(db, consultancyId, 'questionSet', test.data.questionSetId);
  const unknownSet: QuestionSet = {
    testType: test.data.testType,
    questions: [],
    photoPresets: [],
    version: 0,
    publishedAt: '',
  };
  const records = received.filter(({ won }) => won).map(({ version }) => ({ ...version, deleted: false }));
  return assembleTest(test.id, test.data, set?.data ?? unknownSet, records);
}

function noteOn({ won, userId, version }: Received, afterIssue: boolean, names: Names): string | undefined {
  const notes = [
    !won && 'Not applied: a later edit had already arrived.',
    afterIssue && 'Arrived after the certificate was issued.',
    userId !== version.author && `Sent to the server by ${names.get(userId) ?? userId}.`,
  ];
  return joined(notes, ' ') || undefined;
}

function entriesOf(received: Received[], contents: Map<string | null, TestContent>, names: Names): HistoryEntry[] {
  const inForce = new Map<string, SyncRecord>();
  const issued = new Set<string | null>();
  return received.flatMap((row) => {
    const { version, testId, receivedAt } = row;
    const previous = inForce.get(keyOf(version));
    if (row.won) inForce.set(keyOf(version), version);
    const afterIssue = issued.has(testId);
    if (version.type === 'report') issued.add(testId);
    // What an amendment starts from is nobody's edit.
    if (isCopy(version.stamp)) return [];

    const around = { content: contents.get(testId)!, nameOf: (id: string) => names.get(id) };
    const described = describeRecord(version, around);
    const before = previous && !previous.deleted ? describeRecord(previous, around) : undefined;
    const changes = changedValues(before, version.deleted ? undefined : described);
    if (!described || changes.length === 0) return [];
    return {
      editedAt: version.editedAt,
      receivedAt,
      who: names.get(version.author) ?? version.author,
      revision: testId ? (around.content.test.amends?.revision ?? 1) : undefined,
      testId: testId ?? undefined,
      subject: described.subject,
      action: version.deleted ? 'Removed' : before ? 'Changed' : 'Recorded',
      changes,
      note: noteOn(row, afterIssue, names),
    };
  });
}

/** Every change to these tests and their appointment, in the order in which the server received them. */
export async function readHistory(
  db: Db,
  consultancyId: string,
  { appointmentId, tests }: Pick<Lineage, 'appointmentId' | 'tests'>,
  names: Names,
): Promise<HistoryEntry[]> {
  const history = db.selectFrom('history').selectAll().where('consultancyId', '=', consultancyId);
  const appointment = db
    .selectFrom('records')
    .select('recordNo')
    .where('consultancyId', '=', consultancyId)
    .where('id', '=', appointmentId)
    .where('type', '=', 'appointment');
  const rows = await history.where('recordNo', '=', appointment).execute();
  for (const { id } of tests) rows.push(...(await history.where('testId', '=', id).execute()));
  const received = rows.sort((a, b) => a.seq - b.seq).map((row) => ({ ...row, version: parseBody(row) }));

  const contents = new Map<string | null, TestContent>();
  for (const test of tests) contents.set(test.id, await contentOf(db, consultancyId, test, received));
  contents.set(null, contents.get(tests[0]!.id)!);
  return entriesOf(received, contents, names);
}
