import { randomUUID } from 'node:crypto';
import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { childWrite, removeSlide, reopenTest } from '@airtest/domain';
import type { Scenario } from '@airtest/domain/samples';
import { unzipSync } from 'fflate';
import { sql } from 'kysely';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { airtest, openOffice, pushWrites, startTestServer, type TestDevice, type TestServer } from '../testing';

let server: TestServer,
  admin: TestDevice,
  analyst: TestDevice,
  scenario: Scenario,
  draft: Scenario,
  first,
  second,
  slideId: string;

/** A count of 2 is issued, changed late to 9, and amended to 3.5. */
beforeAll(async () => {
  server = await startTestServer();
  admin = await server.addConsultancy();
  analyst = await server.addUser(admin);
  const office = await openOffice(admin, analyst);
  scenario = await office.start('reassurance');
  slideId = scenario.setUp().answerRest().sample({ fibres: '2' });
  const blankId = scenario.slide({ kind: 'fieldBlank' });
  first = await office.issue(scenario.apply(removeSlide(scenario.content, blankId)).drawPlan().sign());
  const [{ id, ...slide }] = scenario.content.slides;
  await pushWrites(analyst, [childWrite(scenario.content.id, 'slide', id, { ...slide, fibres: '9' })]);

  scenario.open(reopenTest([first], 'The count was mistyped'));
  await pushWrites(admin, scenario.writes.splice(0));
  scenario.slide({ id, label: slide.label, pumpId: slide.pumpId, fibres: '3.5', fields: '200' });
  second = await office.issue(scenario.sign());

  draft = await office.start('leak');
  draft.setUp({ tempC: '7' }).answerRest().sample({ fibres: '5' });
  await office.send(draft.drawPlan().sign());

  const history = [{ calibratedUntil: '2025-03-01', certificate: 'C-1' }];
  const timer = { kind: 'timer', ref: 'T-1', calibratedUntil: '2026-03-01', retired: true, history };
  await pushWrites(admin, [{ type: 'equipment', id: randomUUID(), data: timer }]);
});
afterAll(() => server.close());

test('either revision leads to both certificates, and the new one says what changed', async () => {
  const { body } = await admin.get(`/api/tests/${first.snapshot.content.id}`);
  expect((await admin.get(`/api/tests/${scenario.content.id}`)).body).toEqual(body);
  expect(body.revisions).toMatchObject([
    {
      number: second.number,
      revision: 2,
      standing: 'genuine',
      reason: 'The count was mistyped',
      changes: ['Slide S1, fibres: was "2", now "3.5".'],
    },
    { number: first.number, revision: 1, standing: 'replaced', analyst: 'Sample Analyst', unsentFiles: 0 },
  ]);
  expect((await admin.get(`/api/tests/${draft.content.id}`)).body).toMatchObject({
    revisions: [],
    draft: { testId: draft.content.id },
  });
});

test('the history has each value before and after, with who changed it', async () => {
  const { body: history } = await admin.get(`/api/tests/${scenario.content.id}/history`);
  const counts = history.flatMap(({ changes, revision, action, who, note }) =>
    changes
      .filter(({ field }) => field === 'fibres')
      .map(({ before, after }) => [revision, action, before, after, who, note]),
  );
  expect(counts).toEqual([
    [1, 'Recorded', '', '2', 'Sample Analyst', undefined],
    [1, 'Changed', '2', '9', 'Sample Analyst', 'Arrived after the certificate was issued.'],
    [2, 'Changed', '2', '3.5', 'Sample Analyst', undefined],
  ]);
  expect(history[0]).toMatchObject({ subject: 'Appointment', who: 'Sample Admin' });
  for (const entry of [
    { subject: 'Reopened', who: 'Sample Admin' },
    { subject: 'Slide B1', action: 'Removed' },
    { subject: 'Microscope', changes: [{ field: '', before: '', after: 'M-1' }] },
  ])
    expect(history).toContainEqual(expect.objectContaining(entry));
});

test("the assessor's pack has both PDFs, the working, the calibration and the change", async () => {
  const files = unzipSync((await admin.get(`/api/tests/${scenario.content.id}/pack`)).bytes);
  const text = (name) => Buffer.from(files[name]).toString();
  expect(text(`revision-1-${first.number}.pdf`)).toBe(`%PDF ${first.number}`);
  expect(text(`revision-2-${second.number}.pdf`)).toBe(`%PDF ${second.number}`);
  expect(text('csv/samples.csv')).toContain('1000 × 3.5 × 22.0² ÷ (480 × 200 × 100²) = 0.002 f/ml');
  expect(text('csv/calibration.csv')).toMatch(/Pump,P-01,,,\d{4}-\d\d-\d\d,,Yes/);
  expect(text('csv/change-history.csv')).toContain('Sample Analyst,2,Slide S1,Changed,fibres,2,3.5,');
  expect(Buffer.from(unzipSync(files['records.xlsx'])['xl/workbook.xml']).toString()).toContain(
    'name="Change history"',
  );
});

test('airtest export writes every certificate, and the unfinished work too', async () => {
  const dir = join(server.storage.dir, 'export');
  expect(await airtest(['export', dir], server.storage.env)).toMatchObject({
    code: 0,
    stderr: '',
    stdout: expect.stringContaining('2 certificates'),
  });
  const text = (name) => readFile(join(dir, name), 'utf8');
  expect(await readdir(join(dir, 'certificates'))).toEqual([first, second].map(({ number }) => `${number}.pdf`).sort());
  expect(await text('certificates.csv')).toContain(`${first.number},1,Replaced,`);
  expect((await text('appointments.csv')).trim().split('\r\n')).toHaveLength(3);
  expect(await text('change-history.csv')).toContain('Slide S1,Recorded,fibres,,5,');
  expect(await text('change-history.csv')).toMatch(
    new RegExp(`,Appointment,Recorded,site,.*,${draft.content.test.appointmentId}\r`),
  );
  expect(await text('equipment.csv')).toContain('P-08');
  expect(await text('calibration-history.csv')).toContain(
    'Timer,T-1,,,2025-03-01,C-1,,Yes\r\nTimer,T-1,,,2026-03-01,,,Yes',
  );
  const { rows } = await sql`select stamp from history`.execute(server.deps.database.db);
  expect((await text('versions.jsonl')).trim().split('\n')).toHaveLength(rows.length);
});

test("views show the specification's tables, with a finalised test as it was issued", async () => {
  const rows = async (view, column = 'consultancyId', value = admin.user.consultancyId) =>
    (await sql`select * from ${sql.table(view)} where ${sql.ref(column)} = ${value}`.execute(server.deps.database.db))
      .rows as Record<string, never>[];
  const issuedId = first.snapshot.content.id;
  expect(await rows('Slide', 'testId', issuedId)).toMatchObject([
    { id: slideId, fibres: '2', volumeL: '480', concFml: '0.001', reportedAs: '<0.010' },
  ]);
  expect(await rows('Slide', 'testId', draft.content.id)).toMatchObject([
    { id: draft.content.slides[0].id, fibres: '5', reportedAs: null },
  ]);
  expect(await rows('Test', 'id', issuedId)).toMatchObject([
    { status: 'finalised', outcome: 'pass', tempC: '18', pdfKey: `${admin.user.consultancyId}/${first.pdf}` },
  ]);
  expect(await rows('Test', 'id', draft.content.id)).toMatchObject([{ status: 'draft', outcome: null, tempC: '7' }]);
  expect((await rows('Appointment')).map(({ status }) => status).sort()).toEqual(['completed', 'inProgress']);
  expect(await rows('Consultancy', 'id')).toMatchObject([{ name: 'Sample Consultancy' }]);
  const sizes = { User: 2, QuestionSet: 7, Pump: 3, Photo: 0, Signature: 3, Diagram: 3, Equipment: 11, Template: 0 };
  for (const [view, size] of Object.entries(sizes)) expect(await rows(view), view).toHaveLength(size);
});
