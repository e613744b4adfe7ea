import { Scenario } from '@airtest/domain/samples';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { openOffice, startTestServer, type TestDevice, type TestServer } from '../testing';

let server: TestServer, admin: TestDevice, analyst: TestDevice, office, school, cafe, works;

const search = async (filter, device = admin) =>
  (await device.get(`/api/certificates?${new URLSearchParams(filter)}`)).body;
const numbers = async (filter) => (await search(filter)).certificates.map(({ number }) => number);

beforeAll(async () => {
  server = await startTestServer();
  admin = await server.addConsultancy();
  analyst = await server.addUser(admin);
  office = await openOffice(admin, analyst);
  school = await office.issue(await office.complete('leak', { startsAt: '2026-03-02T09:00:00.000Z' }));
  // Issued at half past midnight on 1 July by a UK clock.
  const late = {
    startsAt: '2026-06-30T23:00:00.000Z',
    siteName: 'St. Mary’s Café',
    client: 'A&B <North> Ltd',
    jobNumber: 'J-2026/17',
  };
  cafe = await office.issue(await office.complete('cleanliness', late));
  const failing: Scenario = await office.start('reassurance', {
    startsAt: '2026-09-01T09:00:00.000Z',
    siteName: '=1+1',
    client: 'Northern Łódź Works',
  });
  failing.setUp().answerRest().sample({ fibres: '40' });
  works = await office.issue(failing.sign());
});
afterAll(() => server.close());

test('certificates are found by the start of any word, whatever its case, accents or punctuation', async () => {
  expect(await numbers({})).toEqual([works.number, cafe.number, school.number]);
  expect(await numbers({ text: 'north' })).toEqual([works.number, cafe.number]);
  for (const text of [
    'st marys cafe',
    "MARY'S",
    'a&b north',
    'J-2026/17',
    'j202617',
    cafe.number,
    cafe.number.replaceAll('-', ''),
    cafe.number.slice(-9),
  ])
    expect(await numbers({ text }), text).toEqual([cafe.number]);
  expect(await numbers({ text: 'łódź' })).toEqual([works.number]);
  for (const text of ['north school', 'outcome:fail', "x' or 1=1 --"])
    expect(await numbers({ text }), text).toEqual([]);
});

test('and by analyst, type, outcome and UK date', async () => {
  expect(await numbers({ analystId: analyst.user.id, testType: 'leak' })).toEqual([school.number]);
  expect(await numbers({ analystId: admin.user.id })).toEqual([]);
  expect(await numbers({ outcome: 'fail', text: 'north' })).toEqual([works.number]);
  expect(await numbers({ from: '2026-07-01', to: '2026-07-01' })).toEqual([cafe.number]);
  expect(await numbers({ to: '2026-06-30' })).toEqual([school.number]);
  expect(await search({ from: '2026-02-30' })).toMatchObject({ code: 'invalid', field: 'from' });
});

test('only an admin of that consultancy can search or open them', async () => {
  const other = await server.addConsultancy();
  expect((await search({}, analyst)).code).toBe('forbidden');
  expect(await search({ text: 'north' }, other)).toEqual({ certificates: [] });
  for (const part of ['', '/history', '/pack'])
    expect((await other.get(`/api/tests/${cafe.snapshot.content.id}${part}`)).status).toBe(404);
});

test('F6: an export holds what matches, and its text stays text', async () => {
  const csv = (await admin.get('/api/certificates.csv?text=north')).bytes.toString();
  expect(csv.trim().split('\r\n')).toHaveLength(3);
  expect(csv).toContain(",'=1+1,");
  expect(csv).toContain(',A&B <North> Ltd,');
});

test('an item of equipment lists the tests that used it, finalised or not', async () => {
  const draft: Scenario = await office.start('leak');
  const [first, second] = office.equipment;
  const id = draft.pump({ equipmentId: second.id });
  await office.send(draft);
  const testsOf = async (item) =>
    (await admin.get(`/api/equipment/${item.id}/tests`)).body.tests.map((test) => test.number ?? test.testId);
  expect(await testsOf(second)).toEqual([draft.content.id, school.number]);

  draft.pump({ id, equipmentId: first.id });
  await office.send(draft);
  expect(await testsOf(second)).toEqual([school.number]);
  expect(await testsOf(first)).toEqual([draft.content.id, works.number, school.number]);
  expect(await testsOf(office.equipment.find(({ kind }) => kind === 'microscope'))).toEqual([
    works.number,
    school.number,
  ]);
});

test('pages neither miss nor repeat certificates that were issued at one moment', async () => {
  const busy = await server.addConsultancy();
  const own = await openOffice(busy);
  const issued = [];
  for (let count = 0; count < 53; count++)
    issued.push(
      (await own.issue(await own.complete('cleanliness', { startsAt: '2026-05-05T09:00:00.000Z' }), { upload: false }))
        .number,
    );
  for (const filter of [{}, { text: 'sample school', outcome: 'pass' }]) {
    const first = await search(filter, busy);
    const second = await search({ ...filter, after: first.next }, busy);
    expect([first.certificates.length, second.next]).toEqual([50, undefined]);
    expect([...first.certificates, ...second.certificates].map(({ number }) => number).sort()).toEqual(issued.sort());
  }
});
