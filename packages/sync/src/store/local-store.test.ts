import { readFileSync } from 'node:fs';
import { childWrite, TEST_TYPES, type Write } from '@airtest/domain';
import { completeTest, Scenario } from '@airtest/domain/samples';
import Database from 'better-sqlite3';
import { expect, test } from 'vitest';
import { sqliteDriver } from '../testing';
import { loneDevice } from '../testing/device';

const EVER = ['2000-01-01T00:00:00Z', '2100-01-01T00:00:00Z'] as const;

function officeWrites({ appointment: { id, ...data }, content }: Scenario): Write[] {
  const { id: _, ...questionSet } = { id: '', ...content.questionSet };
  return [
    { type: 'questionSet', id: content.test.questionSetId, data: questionSet },
    { type: 'appointment', id, data },
  ];
}

test.each(TEST_TYPES)('a finalised %s test is valid, and reads back as it was written', async (type) => {
  const { store } = await loneDevice();
  const scenario = completeTest(type);
  const report = await scenario.finalise();
  await store.write([...officeWrites(scenario), ...scenario.writes]);
  const stored = await store.test(scenario.content.id);
  expect(stored?.reports).toEqual([report]);
  expect(stored?.content).toMatchObject({ answers: scenario.content.answers, slides: scenario.content.slides });
});

test('an appointment’s status follows from its tests', async () => {
  const { store } = await loneDevice();
  const scenario = completeTest('leak');
  const statuses = async () => (await store.diary(...EVER)).map(({ status }) => status);
  await store.write(officeWrites(scenario));
  expect(await statuses()).toEqual(['scheduled']);
  await store.write(scenario.writes);
  expect(await statuses()).toEqual(['inProgress']);
  await scenario.finalise();
  await store.write(scenario.writes.slice(-1));
  expect(await statuses()).toEqual(['completed']);

  const second = await completeTest('leak').finalise();
  const rival = JSON.parse(JSON.stringify(scenario.writes.at(-1)).replaceAll(second.reportId, scenario.appointment.id));
  await expect(store.write([rival])).rejects.toThrow('already been finalised');
});

test('a write that the server would reject saves nothing, and tells no listener', async () => {
  const { store, sync } = await loneDevice();
  const { id } = new Scenario('leak').content;
  const heard: unknown[] = [];
  store.subscribe((records) => heard.push(...records));
  const good = childWrite(id, 'answer', 'a', { value: 'yes' });
  await expect(store.write([good, childWrite(id, 'setup', 'tempC', { value: '99' })])).rejects.toThrow('-30 to 60');
  expect([await store.testRecords(id), heard]).toEqual([[], []]);

  await store.write([good]);
  await store.write([good]);
  expect([heard.length, (await sync.refreshStatus()).pendingChanges]).toEqual([1, 1]);
});

test('F18: when storage is full the write fails, earlier data is whole, and later writes work', async () => {
  const database = new Database(':memory:');
  const { store } = await loneDevice({ driver: sqliteDriver(database) });
  const { id } = new Scenario('leak').content;
  await store.write([childWrite(id, 'answer', 'a', { value: 'earlier' })]);
  database.pragma(`max_page_count = ${database.pragma('page_count', { simple: true })}`);
  const long = ['a', 'b', 'c'].map((key) => childWrite(id, 'answer', key, { value: 'x'.repeat(15_000) }));
  await expect(store.write(long)).rejects.toThrow('full');
  expect(await store.testRecords(id)).toMatchObject([{ data: { value: 'earlier' } }]);

  database.pragma('max_page_count = 100000');
  await store.write(long);
});

test('no query behind a screen reads the whole table, or all the records of a type that grows', async () => {
  const database = new Database(':memory:');
  const driver = sqliteDriver(database);
  const plans: string[] = [];
  const all: typeof driver.all = (sql, params) => {
    const steps = database.prepare(`EXPLAIN QUERY PLAN ${sql}`).all(params) as { detail: string }[];
    plans.push(...steps.map(({ detail }) => detail));
    return driver.all(sql, params);
  };
  const scenario = completeTest('leak');
  const { store, sync } = await loneDevice({ driver: { ...driver, all } });
  await sync.refreshStatus();
  plans.length = 0;
  await store.diary(...EVER);
  await store.job(scenario.appointment.id);
  await store.test(scenario.content.id);
  await store.lastPlan(scenario.appointment);
  expect(plans.filter((plan) => /SCAN (records|outbox)|\(type=\?\)/.test(plan))).toEqual([]);
  expect(plans.filter((plan) => plan.includes('USING INDEX')).length).toBeGreaterThan(3);
});

test('a database from the first release opens with its unsent work, and one from a later release is refused', async () => {
  const database = new Database(readFileSync(new URL('../testing/release-1.sqlite', import.meta.url)));
  const { store, sync } = await loneDevice({ driver: sqliteDriver(database) });
  const [job] = await store.diary(...EVER);
  expect(job).toMatchObject({ status: 'completed', tests: [{ outcome: 'pass' }] });
  expect((await store.test(job!.tests[0]!.id))?.content.slides.map(({ fibres }) => fibres)).toEqual(['3.5', '6', '0']);
  expect(await sync.refreshStatus()).toMatchObject({ pendingChanges: 44, pendingFiles: 1 });

  database.pragma('user_version = 999');
  await expect(loneDevice({ driver: sqliteDriver(database) })).rejects.toThrow('newer version');
});

test('two parts of one record that are changed at the same moment are both kept', async () => {
  const { store } = await loneDevice();
  const { id } = store.owner.user;
  await Promise.all(
    [{ jobTitle: 'Analyst' }, { phone: '0113 496 0000' }].map((part) =>
      store.update('profile', id, (held) => ({ type: 'profile', id, data: { ...held, ...part } })),
    ),
  );
  expect(await store.get('profile', id)).toMatchObject({ jobTitle: 'Analyst', phone: '0113 496 0000' });
});
