import { childWrite } from '@airtest/domain';
import { completeTest, Scenario } from '@airtest/domain/samples';
import { afterEach, beforeEach, expect, test } from 'vitest';
import {
  airtest,
  mediaPath,
  openOffice,
  pushWrites,
  startTestServer,
  type TestDevice,
  type TestServer,
} from '../testing';

let server: TestServer, admin: TestDevice, office;
beforeEach(async () => {
  server = await startTestServer();
  admin = await server.addConsultancy();
  office = await openOffice(admin);
});
afterEach(() => server.close());

const listed = async () =>
  (await admin.get('/api/attention')).body.items.map(({ kind, detail }) => `${kind} ${detail}`);
const daysFromNow = (days: number) => ({ startsAt: new Date(Date.now() + days * 86_400_000).toISOString() });

test('a failed test is listed until its next attempt is issued', async () => {
  const visit = await office.book('reassurance');
  const failing = new Scenario('reassurance', visit);
  failing.setUp().answerRest().sample({ fibres: '40' });
  const failed = await office.issue(failing.sign());
  expect(await listed()).toEqual([`failed ${failed.number}: Fail, and no next attempt has been issued.`]);
  await office.issue(completeTest('reassurance', { ...visit, previousAttempt: failed }));
  expect(await listed()).toEqual([]);
});

test('a past visit is listed while it is unfinished, and one to come is not', async () => {
  await office.book('leak', daysFromNow(2));
  await office.book('leak', daysFromNow(-400));
  const started = await office.complete('leak', daysFromNow(-2));
  await office.send(started);
  expect(await listed()).toEqual([
    'unfinished A test was started and has not been finalised.',
    'unfinished No test has reached the server.',
  ]);
  await office.issue(started);
  expect(await listed()).toEqual(['unfinished No test has reached the server.']);
});

test('F11: a certificate is listed, and an export fails, until its files arrive', async () => {
  const scenario = await office.complete('leak');
  const { number } = await office.issue(scenario, { upload: false });
  expect(await listed()).toEqual([`unsent ${number}: 1 file has not reached the server.`]);
  const exported = await airtest(['export', `${server.storage.dir}/export`], server.storage.env);
  expect(exported).toMatchObject({ code: 1, stderr: expect.stringContaining(`${number}.pdf`) });

  const bytes = Buffer.from(`%PDF ${number}`);
  await admin.put(mediaPath(admin, scenario.content.id, bytes, 'pdf'), bytes);
  expect(await listed()).toEqual([]);
});

test('a late edit and a second certificate are listed, the more serious first', async () => {
  const scenario = await office.complete('leak');
  await office.issue(scenario);
  await pushWrites(admin, [childWrite(scenario.content.id, 'setup', 'tempC', { value: '25' })]);
  scenario.reports.length = 0;
  await office.issue(scenario);
  expect((await listed()).map((line) => line.split(' ')[0])).toEqual(['twoCertificates', 'lateEdits']);
});

test("a pass that its counts do not bear out is listed, and is under review among its pump's tests", async () => {
  const scenario = await office.start('reassurance');
  scenario.setUp().answerRest().sample({ fibres: '40' });
  const report = await scenario.sign().finalise();
  report.outcome = report.snapshot.results.outcome = 'pass';
  await office.send(scenario);
  expect((await listed())[0]).toBe(`resultsDiffer ${report.number}: Its results do not follow from its counts.`);
  const { tests } = (await admin.get(`/api/equipment/${scenario.content.pumps[0].equipmentId}/tests`)).body;
  expect(tests).toMatchObject([{ number: report.number, standing: 'underReview' }]);
});
