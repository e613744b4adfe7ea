/** What people do on a tablet, at the level of records. */
import {
  buildSnapshot,
  certificateNumber,
  childWrite,
  reopenTest,
  startTest,
  type Appointment,
  type Report,
  type Slide,
  type Write,
} from '@airtest/domain';
import type { Tablet } from './tablet';
import type { Person } from './world';

export const bytesOf = (text: string) => new TextEncoder().encode(text);

export async function book(
  office: Tablet,
  analyst: Person,
  details: Partial<Appointment> = {},
  id = office.actor.newId(),
) {
  const data: Appointment = {
    siteName: 'Sample School',
    siteAddress: '1 Sample Road',
    client: 'Sample Council',
    startsAt: office.now().toISOString(),
    testType: 'reassurance',
    analystId: analyst.id,
    ...details,
  };
  await office.write([{ type: 'appointment', id, data }]);
  return id;
}

export async function rebook(office: Tablet, id: string, change: Partial<Appointment>, deleted = false) {
  const { data } = (await office.store.record('appointment', id))!;
  await office.write([{ type: 'appointment', id, data: { ...data, ...change }, deleted }]);
}

async function officeOf({ store }: Tablet) {
  return {
    consultancy: (await store.list('consultancy'))[0]!,
    questionSets: await store.list('questionSet'),
    equipment: await store.list('equipment'),
    users: await store.list('user'),
    templates: [],
  };
}

export async function start(tablet: Tablet, appointmentId: string) {
  const { testType } = (await tablet.store.record('appointment', appointmentId))!.data;
  const { testId, writes } = startTest({ ...(await officeOf(tablet)), appointmentId, testType }, tablet.actor);
  await tablet.write(writes);
  return testId;
}

export const answer = (tablet: Tablet, testId: string, questionId: string, value: string) =>
  tablet.write([childWrite(testId, 'answer', questionId, { value })]);

export const slideWrite = (testId: string, fibres: string, rest: Partial<Slide> = {}): Write =>
  childWrite(testId, 'slide', 's1', { kind: 'sample', label: 'S1', pumpId: 'p1', fibres, fields: 200, ...rest });

export const pumpWrite = (testId: string, location = 'Hall'): Write =>
  childWrite(testId, 'pump', 'p1', {
    equipmentId: '',
    equipmentRef: 'P-01',
    location,
    startAt: '2027-01-06T08:00:00.000Z',
    endAt: '2027-01-06T09:00:00.000Z',
    flowStartLpm: '8',
    flowEndLpm: '8',
  });

/** Records slide S1 on a run of 480 l. 19 fibres or more fail. */
export const count = (tablet: Tablet, testId: string, fibres: string) =>
  tablet.write([pumpWrite(testId), slideWrite(testId, fibres)]);

export async function photograph(tablet: Tablet, testId: string, key = tablet.actor.newId()) {
  const file = await tablet.files.add(testId, bytesOf(`photo ${tablet.actor.newId()}`), 'jpg');
  const taken = { takenAt: tablet.now().toISOString(), takenBy: tablet.person.id };
  await tablet.write([childWrite(testId, 'photo', key, { file, width: 4, height: 3, description: key, ...taken })]);
  return file;
}

export const contentOf = async (tablet: Tablet, testId: string) => (await tablet.store.test(testId))!.content;

/** The report of whatever the test holds, without the checks before issue. Its "PDF" is stored on the tablet. */
export async function reportOf(tablet: Tablet, testId: string): Promise<Report> {
  const content = await contentOf(tablet, testId);
  const { id, data } = (await tablet.store.record('appointment', content.test.appointmentId))!;
  const context = {
    ...(await officeOf(tablet)),
    content,
    appointment: { ...data, id },
    otherTests: [],
    reports: [],
    lostEdits: [],
  };
  const [reportId, issuedAt] = [tablet.actor.newId(), tablet.now().toISOString()];
  const number = certificateNumber(issuedAt, reportId);
  const snapshot = { ...buildSnapshot(context), issue: { reportId, number, issuedAt, issuedBy: tablet.person.id } };
  const pdf = await tablet.files.add(testId, bytesOf(`%PDF ${number}`), 'pdf');
  return JSON.parse(JSON.stringify({ reportId, number, outcome: snapshot.results.outcome, pdf, snapshot }));
}

export async function finalise(tablet: Tablet, testId: string) {
  const report = await reportOf(tablet, testId);
  await tablet.write([childWrite(testId, 'report', report.reportId, report)]);
  return report;
}

export async function reopen(office: Tablet, testId: string, reason = 'Sample reason') {
  const amendment = reopenTest((await office.store.test(testId))!.reports, reason);
  await office.write(amendment.writes);
  return amendment.testId;
}

/** Syncs each in turn, and fails if one cannot. */
export async function sync(...tablets: Tablet[]) {
  for (const tablet of tablets) if (!(await tablet.sync())) throw new Error((await tablet.status()).problem?.message);
}
