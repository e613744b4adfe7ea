/** What must hold once the faults have stopped. Invariants 3, 7 and 9 are also checked as the run goes. */
import { createHash } from 'node:crypto';
import {
  DAY_MS,
  filesOf,
  resultsMatch,
  type Appointment,
  type Conflict,
  type Report,
  type SyncRecord,
  type Test,
} from '@airtest/domain';
import { hashOf, keyOf, versionKeyOf } from '@airtest/sync';
import type { Disk, Tablet } from '../tablet';
import { type Person } from '../world';
import { check, type State } from './state';

const ofType = <Data extends object>(records: SyncRecord[], wanted: string) =>
  records.filter(({ type }) => type === wanted) as SyncRecord<Data>[];

type Row = Pick<SyncRecord, 'type' | 'id' | 'stamp'>;
const outboxOf = ({ database }: Disk) =>
  database.prepare('SELECT type, id, stamp, rejection FROM outbox').all() as (Row & { rejection: string | null })[];

/** A job's state, worked out here from the records alone. */
function jobOf(records: SyncRecord[], { id, data, deleted }: SyncRecord<Appointment>) {
  const tests = ofType<Test>(records, 'test').filter((test) => test.data.appointmentId === id);
  const finalised = tests.filter((test) => records.some((one) => one.id.startsWith(`${test.id}/report/`)));
  const hasDraft = tests.some((test) => !test.deleted && !finalised.includes(test));
  return { finalised, unfinished: finalised.length > 0 ? hasDraft : !deleted && !data.cancelled };
}

/** 1, with the tablet's side of 4 and 5. */
export async function checkTablet(state: State, tablet: Tablet) {
  const { person, disk, store } = tablet;
  const records = await state.world.versions(person);
  const members = await state.world.db.selectFrom('members').select('jobId').where('userId', '=', person.id).execute();
  const assigned = ofType<Appointment>(await state.world.versions(person, 'history'), 'appointment')
    .filter(({ data }) => data.analystId === person.id)
    .map(({ id }) => id);
  const mine = new Set([...assigned, ...members.map(({ jobId }) => jobId)]);
  const rows = disk.database.prepare('SELECT type, id, stamp, data FROM records').all() as (Row & { data: string })[];
  const held = new Map(rows.map((row) => [keyOf(row), row]));

  const outbox = outboxOf(disk);
  // Work is rightly refused only from someone who has since lost the right to do it.
  const excused = state.demoted.has(person) || state.restored;
  for (const row of outbox) check(1, row.rejection && excused, `${versionKeyOf(row)} is unsent: ${row.rejection}`);
  const refused = new Set(outbox.map(keyOf));
  const { pendingPhotos, pendingFiles, failedFiles } = await tablet.status();
  check(1, pendingPhotos + pendingFiles + failedFiles === 0 || excused, 'files are unsent');

  const scopes = new Set(['everyone', person.id]);
  for (const appointment of ofType<Appointment>(records, 'appointment')) {
    if (person.role !== 'admin' && !mine.has(appointment.id)) continue;
    const { unfinished, finalised } = jobOf(records, appointment);
    const recent = Date.parse(appointment.data.startsAt) >= state.world.now().getTime() - 90 * DAY_MS;
    // A job outside the set may be on the tablet too, but only whole and up to date.
    if (!unfinished && !recent && !held.has(keyOf(appointment))) continue;
    scopes.add(appointment.id);
    for (const { id } of finalised)
      check(4, (await store.test(id))?.reports[0], `the finalised test ${id} does not open`);
    if (finalised.length > 0) check(5, !(await store.job(appointment.id))?.hidden, 'a job with a report is hidden');
  }
  for (const record of records.filter((one) => scopes.has(state.scopeOf(one)) && !refused.has(keyOf(one)))) {
    const row = held.get(keyOf(record));
    const same = row?.stamp === record.stamp && row.data === JSON.stringify(record.data);
    check(1, same, `${person.role} ${person.id} holds ${row?.stamp} for ${versionKeyOf(record)}`);
  }
  const onServer = new Set(records.map(keyOf));
  for (const row of rows.filter(({ type }) => !['conflict', 'resolution', 'sitePlan'].includes(type)))
    check(
      1,
      onServer.has(keyOf(row)) || refused.has(keyOf(row)) || outbox.length > 0,
      `the server lacks ${keyOf(row)}`,
    );
  if (state.restored || outbox.length > 0) return;
  for (const { id } of rows.filter(({ type }) => type === 'appointment'))
    check(7, person.role === 'admin' || mine.has(id), `an analyst still holds the job ${id}`);
}

/** 2, 3 and the server's side of 9. */
async function checkWrites(state: State, admin: Person, records: SyncRecord[]) {
  const made = [...state.made.values()].filter(({ by }) => by.consultancyId === admin.consultancyId);
  const history = await state.world.versions(admin, 'history');
  const received = new Map(history.map((version) => [versionKeyOf(version), version]));
  const lost = ofType<Conflict>(records, 'conflict').map(({ data }) => data.lost);
  const safe = new Set([
    ...[...records, ...lost].map(versionKeyOf),
    ...made.flatMap(({ version, over }) => (over ? [versionKeyOf({ ...version, stamp: over })] : [])),
  ]);
  const refusing = new Set(made.map(({ disk }) => disk).filter((disk) => outboxOf(disk).length > 0));
  const newest = new Map<string, SyncRecord>();
  for (const { version, by, disk, copied } of made) {
    const key = versionKeyOf(version);
    if (received.has(key)) check(9, received.get(key)!.author === by.id, `${key} changed author`);
    if (copied || version.type === 'resolution') continue;
    if (received.has(key)) newest.set(keyOf(version), version);
    // Work on a job whose booking was refused waits for it on the server.
    if (!received.has(key) && refusing.size > 0) {
      const waiting = await state.world.db.selectFrom('held').select('id').where('stamp', '=', version.stamp).execute();
      if (waiting.length > 0 || outboxOf(disk).some((row) => versionKeyOf(row) === key)) continue;
    }
    // Whoever wrote it has seen it, whatever their tablet showed when they next wrote.
    const next = made.find(
      (other) => other.disk === disk && keyOf(other.version) === keyOf(version) && other.version.stamp > version.stamp,
    );
    check(2, safe.has(key) || next, `${key} was lost`);
    check(2, received.has(key) || state.restored || state.demoted.has(by), `${key} is not in the history`);
  }
  if (!state.restored)
    for (const version of lost) {
      const seenBy = made.filter(
        (other) => keyOf(other.version) === keyOf(version) && other.version.stamp > version.stamp,
      );
      const rivals = seenBy.filter(
        (other) => other.over !== version.stamp && other.disk !== state.made.get(state.keyOf(admin, version))?.disk,
      );
      check(2, rivals.length > 0, `${versionKeyOf(version)} is in a conflict that nobody had`);
    }
  for (const record of records) {
    const last = newest.get(keyOf(record));
    if (last) check(3, !state.made.get(state.keyOf(admin, record))?.copied, `a copy replaced ${versionKeyOf(last)}`);
    if (last && state.trueClocks) check(3, record.stamp === last.stamp, `${versionKeyOf(last)} is newer, but not kept`);
  }
  for (const test of ofType<Test>(records, 'test')) {
    const sets = ofType<Test>(history, 'test').filter(({ id }) => id === test.id);
    check(
      5,
      sets.every(({ data }) => data.questionSetId === test.data.questionSetId),
      'a question set changed',
    );
  }
}

/** 4, 5 and 8. */
async function checkReports(state: State, admin: Person, records: SyncRecord[]) {
  const { db, media } = state.world;
  const reports = ofType<Report>(records, 'report');
  const certificates = await db
    .selectFrom('certificates')
    .selectAll()
    .where('consultancyId', '=', admin.consultancyId)
    .execute();
  check(5, new Set(reports.map(({ data }) => data.number)).size === reports.length, 'two certificates share a number');
  const replaced = reports.flatMap(({ data }) => data.snapshot.content.test.amends?.replaces ?? []);
  const inForce = reports.filter(({ data }) => !replaced.some(({ reportId }) => reportId === data.reportId));

  for (const report of reports) {
    const { reportId, snapshot } = report.data;
    const issued = state.made.get(state.keyOf(admin, report))?.version;
    check(4, JSON.stringify(issued) === JSON.stringify(report), `${report.id} is not as it was issued`);
    const certificate = certificates.find((one) => one.reportId === reportId);
    check(4, resultsMatch(snapshot) && certificate?.resultsMatch, `${report.id} does not recompute`);
    const rivals = inForce.filter(({ data }) => data.snapshot.content.id === snapshot.content.id);
    if (rivals.length > 1 && rivals.includes(report))
      check(4, certificate.standing !== 'genuine', 'one of two is genuine');
    for (const ref of filesOf(report)) {
      const bytes = media.get(`${admin.consultancyId}/${ref}`);
      // A logo can go only from an admin's tablet.
      if (!bytes && ref.startsWith('branding/') && state.restored && state.demoted.size > 0) continue;
      check(8, bytes && createHash('sha256').update(bytes).digest('hex') === hashOf(ref), `the server lacks ${ref}`);
    }
  }
}

export async function checkServer(state: State, admin: Person) {
  const records = await state.world.versions(admin);
  await checkWrites(state, admin, records);
  await checkReports(state, admin, records);
}

/** 8, after every step. */
export function checkFilesKept({ files, uploaded }: State) {
  for (const { key, ref, disk } of files) check(8, uploaded.has(key) || disk.files.has(ref), `${ref} went unsent`);
}

/** 2, after every step: an unsent edit is still what its tablet shows. */
export function checkPendingShown({ database }: Disk) {
  const hidden = database
    .prepare(
      `SELECT id FROM outbox JOIN records USING (id, type) WHERE resend = 0
       GROUP BY id, type HAVING max(outbox.stamp) <> records.stamp`,
    )
    .get();
  check(2, !hidden, `the unsent edit to ${JSON.stringify(hidden)} was overwritten`);
}
