/** Something that a user might do on a tablet, chosen by the dice. Between them they write every type of record. */
import {
  childWrite,
  contentFiles,
  DAY_MS,
  DEFAULT_TEMPLATE,
  DIAGRAM_KEY,
  filesOf,
  Refusal,
  type Write,
} from '@airtest/domain';
import { keepCurrent, keyOf, MissingFile, restoreLost, versionKeyOf } from '@airtest/sync';
import { Crash, NETWORKS, type Tablet } from '../tablet';
import { book, bytesOf, finalise, photograph, pumpWrite, rebook, reopen, slideWrite, start } from '../work';
import { QUESTION_SET } from '../world';
import { check, type State } from './state';

/** The same in both consultancies, and few, so that edits collide. */
const idOf = (kind: number, index: number) => `0000000${kind}-0000-4000-8000-00000000000${index}`;
export const JOB_IDS = [0, 1, 2].map((index) => idOf(1, index));

const WEARER = { employer: '', tasks: '', material: '', controls: '', respirator: '' };

async function testEdit({ dice, world }: State, tablet: Tablet, testId: string): Promise<Write[]> {
  const text = `text ${dice.below(1000)}`;
  const at = tablet.now().toISOString();
  const signature = { name: text, ink: [[0, 0, 90, 40]], signedAt: at, hash: '0'.repeat(64) };
  const removable = (write: Write) => [{ ...write, deleted: dice.percent(20) }];
  const choices = [
    () => [childWrite(testId, 'answer', 'q1', { value: text })],
    () => [childWrite(testId, 'answer', `q${1 + dice.below(2)}`, { value: dice.percent(20) ? '' : text })],
    () => [childWrite(testId, 'setup', 'graticuleDiamUm', { value: String(98 + dice.below(5)) })],
    () => removable(pumpWrite(testId, text)),
    () => removable(slideWrite(testId, String(dice.below(40)))),
    () => [pumpWrite(testId), slideWrite(testId, String(dice.below(40)))],
    () => [childWrite(testId, 'wearer', 'w1', { ...WEARER, name: text, purpose: 'fourHour', unsampled: 'none' })],
    () => [childWrite(testId, 'correction', world.newId(), { change: text, reason: text, at, by: tablet.person.id })],
    () => removable(childWrite(testId, 'shape', 'a', { type: 'rectangle', x: dice.below(99), y: 0, w: 9, h: 9, z: 0 })),
    () => [childWrite(testId, 'signature', 'client', signature)],
    () => [childWrite(testId, 'signOff', '1', signature)],
    () => [childWrite(testId, 'acceptance', 'no-blank', { comment: text })],
    async () => {
      const file = await tablet.files.add(testId, bytesOf(world.newId()), 'jpg');
      return [childWrite(testId, 'diagram', DIAGRAM_KEY, { background: { file, width: 4, height: 3 } })];
    },
  ];
  return choices[dice.percent(35) ? 0 : dice.below(choices.length)]!();
}

async function officeEdit({ dice, world }: State, tablet: Tablet): Promise<Write> {
  const name = `name ${dice.below(1000)}`;
  const { id, ...consultancy } = (await tablet.store.list('consultancy'))[0]!;
  const choices: (() => Write | Promise<Write>)[] = [
    () => ({ type: 'equipment', id: idOf(2, 0), data: { kind: 'pump', ref: name, calibratedUntil: '2030-01-01' } }),
    () => ({ type: 'template', id: idOf(3, 0), data: { ...DEFAULT_TEMPLATE, name } }),
    () => ({ type: 'questionSet', id: world.newId(), data: { ...QUESTION_SET, version: 2 } }),
    () => {
      const photoPresets = [{ id: 'a', description: name, expected: false }];
      return { type: 'questionDraft', id: idOf(4, 0), data: { testType: 'leak', questions: [], photoPresets } };
    },
    async () => {
      const logo = await tablet.files.add('branding', bytesOf(world.newId()), 'png');
      return { type: 'consultancy', id, data: { ...consultancy, name, logo } };
    },
  ];
  return dice.pick(choices)!();
}

async function bookingEdit({ dice, people, world }: State, office: Tablet): Promise<unknown> {
  const id = dice.pick(JOB_IDS)!;
  const colleague = dice.pick(people.filter(({ consultancyId }) => consultancyId === office.person.consultancyId))!;
  const startsAt = new Date(world.now().getTime() - dice.pick([0, 80, 200, 200])! * DAY_MS).toISOString();
  if (!(await office.store.record('appointment', id))) return book(office, colleague, { startsAt }, id);
  const change = dice.pick([
    { analystId: colleague.id },
    { analystId: colleague.id },
    { startsAt },
    { notes: `note ${dice.below(1000)}` },
    { cancelled: dice.percent(50) },
  ])!;
  return rebook(office, id, change, dice.percent(15));
}

async function chooseEdit(state: State, tablet: Tablet): Promise<unknown> {
  const { dice } = state;
  const { store, person } = tablet;
  const admin = (await store.get('user', person.id))?.role === 'admin';
  const roll = dice.below(100);
  if (roll < 3) return tablet.write([{ type: 'profile', id: person.id, data: { phone: String(dice.below(1000)) } }]);
  if (roll < 10) {
    const conflict = dice.pick((await tablet.engine.report()).conflicts);
    if (conflict)
      return tablet.write(dice.percent(50) ? keepCurrent(conflict) : await restoreLost(store, conflict, tablet.actor));
  }
  if (admin && roll < 18) return tablet.write([await officeEdit(state, tablet)]);
  if (admin && roll < 45) return bookingEdit(state, tablet);

  const job = dice.pick((await Promise.all(JOB_IDS.map((id) => store.job(id)))).filter((held) => held !== undefined));
  if (!job) return admin && bookingEdit(state, tablet);
  const summary = dice.pick(job.tests.filter(({ amendedBy }) => !amendedBy));
  if (!summary || dice.percent(3)) return start(tablet, job.appointment.id);
  const test = await store.test(summary.id);
  if (!test) return undefined;
  if (test.reports.length > 0) {
    if (admin && dice.percent(50)) return reopen(tablet, summary.id, `reason ${dice.below(2)}`);
    if (dice.percent(70)) return undefined;
  } else if (dice.percent(18)) {
    const { logo } = (await store.list('consultancy'))[0]!;
    for (const ref of [...contentFiles(test.content), ...(logo ? [logo] : [])]) await tablet.files.read(ref);
    return finalise(tablet, summary.id);
  } else if (dice.percent(2)) {
    return tablet.write([{ type: 'test', id: summary.id, data: summary.test, deleted: true }]);
  }
  if (dice.percent(15)) return photograph(tablet, summary.id, dice.pick(['a', 'b']));
  return tablet.write(await testEdit(state, tablet, summary.id));
}

/** Runs something that writes, and notes each version that it commits. */
export async function watched(state: State, tablet: Tablet, work: () => Promise<unknown>) {
  const { disk, person } = tablet;
  const rows = disk.database.prepare('SELECT type, id, stamp FROM records').all() as never[];
  const shown = new Map(rows.map((row: { type: string; id: string; stamp: string }) => [keyOf(row), row.stamp]));
  const stop = tablet.store.subscribe((versions, origin) => {
    const reopening = versions[0]!.type === 'test' && 'amends' in versions[0]!.data;
    for (const version of versions) {
      const over = shown.get(keyOf(version));
      shown.set(keyOf(version), version.stamp);
      if (origin === 'remote') continue;
      state.note(tablet, version, over, reopening && version.type !== 'test');
      state.trace.push(`    wrote ${versionKeyOf(version)} over ${over}`);
      for (const ref of filesOf(version).filter((file) => disk.files.has(file)))
        state.files.push({ key: `${person.consultancyId}/${ref}`, ref, disk });
      check(3, !over || version.stamp > over, `${versionKeyOf(version)} does not outrank ${over}`);
      check(9, version.author === person.id, `${versionKeyOf(version)} has the wrong author`);
    }
  });
  try {
    await work();
  } catch (error) {
    // A file that cannot be fetched blocks finalising, and a failing count cannot be restored away.
    const expected = error instanceof Crash || error instanceof MissingFile || error instanceof Refusal;
    if (!expected) throw error;
    state.trace.push(`    not saved: ${error.message}`);
  } finally {
    stop();
  }
}

export const edit = (state: State, tablet: Tablet) => watched(state, tablet, () => chooseEdit(state, tablet));

/** Two admins reopen one test without sight of each other, and the first edits it. */
export async function reopenTwice(state: State, first: Tablet, second: Tablet) {
  for (const tablet of [first, second]) {
    tablet.network = NETWORKS.working;
    await tablet.engine.syncRecords();
  }
  const jobs = await Promise.all(JOB_IDS.map((id) => first.store.job(id)));
  const test = jobs.flatMap((job) => job?.tests ?? []).find(({ reports, amendedBy }) => reports[0] && !amendedBy);
  if (!test || !(await second.store.test(test.id))?.reports[0]) return;
  await watched(state, first, async () => {
    await first.write([childWrite(await reopen(first, test.id), 'setup', 'filterDiamMm', { value: '21' })]);
  });
  await watched(state, second, () => reopen(second, test.id));
}
