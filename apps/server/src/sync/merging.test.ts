import { randomUUID } from 'node:crypto';
import {
  childWrite,
  currentQuestionSet,
  DAY_MS,
  evaluateTest,
  saveAnswer,
  signStage,
  startTest,
} from '@airtest/domain';
import { defaultQuestionSet } from '@airtest/domain/default-questions';
import { sampleInk, Scenario, scriptedActor } from '@airtest/domain/samples';
import { keepCurrent, restoreLost, stampAt, type PullReply } from '@airtest/sync';
import { expect, test } from 'vitest';
import { scene } from './testing/scene';
import { NETWORKS } from './testing/tablet';
import { answer, book, contentOf, count, rebook, slideWrite, sync } from './testing/work';
import { QUESTION_SET } from './testing/world';

const HOUR_MS = 3_600_000;

test('an edit made at 09:00 and pushed at 17:00 reaches an office that pulled at 12:00', async () => {
  const { world, office, ann, testId } = await scene();
  await answer(ann, testId, 'q1', 'morning');
  world.pass(3 * HOUR_MS);
  await sync(office);
  world.pass(5 * HOUR_MS);
  await sync(ann, office);
  expect((await contentOf(office, testId)).answers).toEqual({ q1: 'morning' });
});

test('a pull that runs among many pushes at once misses no record', async () => {
  const { world, admin, office } = await scene();
  const reader = await world.tabletOf(admin);
  const push = () => {
    const data = { kind: 'pump', ref: 'P', calibratedUntil: '2030-01-01' };
    const envelope = { base: null, author: admin.id, editedAt: world.now(), deleted: false };
    const change = { type: 'equipment', id: randomUUID(), stamp: stampAt(1, admin.id), ...envelope, data };
    return office.api.post('/sync/push', { protocol: 1, seen: null, changes: [change] });
  };
  let writing = true;
  const writers = Array.from({ length: 8 }, async () => {
    for (let left = 25; left > 0; left--) await push();
  });
  const written = Promise.all(writers).finally(() => (writing = false));
  while (writing) await sync(reader);
  await written;
  await sync(reader);
  expect(await reader.store.list('equipment')).toHaveLength(200);
});

test('a colleague can correct a count from a tablet whose clock is a year fast, which is told so', async () => {
  const { office, ann, testId } = await scene();
  ann.clockAheadMs = 365 * DAY_MS;
  await count(ann, testId, '3');
  await sync(ann, office);
  await office.write([slideWrite(testId, '5')]);
  await sync(office, ann);

  expect((await contentOf(ann, testId)).slides[0]?.fibres).toBe('5');
  expect(await ann.status()).toMatchObject({ conflicts: 0, clockAheadMs: 365 * DAY_MS });
  ann.clockAheadMs = 5 * 60_000;
  await sync(ann);
  expect((await ann.status()).clockAheadMs).toBeUndefined();
});

test.each(['older', 'newer'])('two tablets edit one slide, and the %s edit syncs first', async (first) => {
  const { office, ann, spare, testId } = await scene();
  await count(ann, testId, '3');
  await sync(ann, spare);
  await ann.write([slideWrite(testId, '4', { comment: 'recounted' })]);
  await spare.write([slideWrite(testId, '6')]);
  await sync(...(first === 'older' ? [ann, spare, ann] : [spare, ann, spare]), office);

  for (const tablet of [ann, spare, office]) {
    expect((await contentOf(tablet, testId)).slides).toEqual([{ ...slideWrite(testId, '6').data, id: 's1' }]);
    expect((await tablet.engine.report()).conflicts).toMatchObject([
      { lost: { data: { fibres: '4' } }, kept: { data: { fibres: '6' } } },
    ]);
  }
  const [conflict] = (await office.engine.report()).conflicts;
  await office.write(await restoreLost(office.store, conflict!, office.actor));
  await sync(office, spare);
  expect((await contentOf(spare, testId)).slides[0]).toMatchObject({ fibres: '4', comment: 'recounted' });
  expect((await spare.status()).conflicts).toBe(0);
});

test('restoring a passing count over a failing one is recorded as a correction', async () => {
  const { ann, spare, testId } = await scene();
  await ann.write([childWrite(testId, 'setup', 'graticuleDiamUm', { value: '100' })]);
  await count(ann, testId, '3');
  await count(spare, testId, '40');
  await sync(ann, spare, ann);
  const [conflict] = (await ann.engine.report()).conflicts;
  await ann.write(await restoreLost(ann.store, conflict!, ann.actor));
  expect((await contentOf(ann, testId)).corrections[0]?.change).toMatch(/from 40 fibres.* to 3 fibres/);
});

test('the last of a run of lost edits is known to the check before issue until it is restored', async () => {
  const { ann, spare, testId } = await scene();
  await count(ann, testId, '4');
  await sync(ann, spare);
  for (const fibres of ['400', '40']) await ann.write([slideWrite(testId, fibres)]);
  await spare.write([slideWrite(testId, '3')]);
  await sync(spare, ann, spare);
  const [conflict] = (await spare.engine.report()).conflicts;
  await spare.write(keepCurrent(conflict!));
  expect(await spare.store.lostEdits(testId)).toMatchObject([{ type: 'slide', data: { fibres: '40' } }]);
  await spare.write(await restoreLost(spare.store, conflict!, spare.actor));
  expect(await spare.store.lostEdits(testId)).toEqual([]);
});

test('a run of lost edits is one conflict, and two people may both deal with it', async () => {
  const { office, ann, spare, testId } = await scene();
  for (const value of ['a', 'b', 'c']) await answer(ann, testId, 'q1', value);
  await answer(spare, testId, 'q1', 'z');
  await sync(spare, ann, office);
  for (const tablet of [ann, office]) {
    const { conflicts } = await tablet.engine.report();
    expect(conflicts).toMatchObject([{ lost: { data: { value: 'c' } } }]);
    await tablet.write(keepCurrent(conflicts[0]!));
  }
  await sync(ann, office, spare);
  expect((await spare.status()).conflicts).toBe(0);
});

test('one tablet answers questions 1 to 10 and another 11', async () => {
  const { ann, spare, testId } = await scene();
  for (let number = 1; number <= 10; number++) await answer(ann, testId, `q${number}`, 'first');
  await answer(spare, testId, 'q11', 'second');
  await sync(ann, spare, ann);
  expect(Object.keys((await contentOf(ann, testId)).answers)).toHaveLength(11);
  expect((await ann.status()).conflicts).toBe(0);
});

test('a stage signed as passed on one tablet fails when another has entered a failing answer', async () => {
  const { world, office, ann, spare, jobId } = await scene();
  const set = { ...defaultQuestionSet('fourStage', world.now().toISOString()), id: world.newId() };
  const { id, ...data } = set;
  await office.write([{ type: 'questionSet', id, data }]);
  await sync(office, ann);
  const actor = scriptedActor({ userId: ann.person.id });
  const appointment = (await ann.store.get('appointment', jobId))!;
  const consultancy = (await ann.store.list('consultancy'))[0]!;
  const reference = { consultancy, questionSets: [set], templates: [], equipment: [], users: [] };
  const clearance = new Scenario('fourStage', { actor, appointment, office: reference });
  clearance.answerRest(1).signStage(1).answerRest(2);
  await ann.write(clearance.writes);
  await sync(ann, spare);

  const testId = clearance.content.id;
  await ann.write(signStage(clearance.content, 2, { name: 'Sample Analyst', ink: sampleInk() }, actor));
  expect(evaluateTest(await contentOf(ann, testId)).stages[1]).toMatchObject({ verdict: 'pass', signed: true });
  const question = set.questions.find(({ stage, failsOn }) => stage === 2 && failsOn?.length)!;
  await spare.write(saveAnswer(await contentOf(spare, testId), question.id, question.failsOn![0]!, spare.actor));
  await sync(spare, ann);
  expect(evaluateTest(await contentOf(ann, testId)).stages[1]).toMatchObject({ verdict: 'fail', signed: false });
});

test('two admins publish “version 2”, and each test keeps the set that it started with', async () => {
  const { world, admin, office, jobId } = await scene();
  const deputy = await world.tabletOf(await world.addPerson(admin, 'admin'));
  const started = [];
  for (const tablet of [office, deputy]) {
    const set = { ...QUESTION_SET, version: 2, publishedAt: world.now().toISOString() };
    const setId = world.newId();
    await tablet.write([{ type: 'questionSet', id: setId, data: set }]);
    const reference = {
      consultancy: (await tablet.store.list('consultancy'))[0]!,
      questionSets: [{ ...set, id: setId }],
    };
    const { testId, writes } = startTest({ ...reference, appointmentId: jobId, testType: 'reassurance' }, tablet.actor);
    await tablet.write(writes);
    started.push({ testId, setId });
  }
  await sync(office, deputy, office);

  const sets = await office.store.list('questionSet');
  expect(sets.map(({ version }) => version).sort()).toEqual([1, 2, 2]);
  expect(currentQuestionSet(sets, 'reassurance')).toEqual(
    currentQuestionSet(await deputy.store.list('questionSet'), 'reassurance'),
  );
  for (const { testId, setId } of started) expect((await contentOf(office, testId)).test.questionSetId).toBe(setId);
});

test('every version is pushed, oldest first, and joins the history with its user and the server’s time', async () => {
  const { world, ann, testId } = await scene();
  for (const value of ['a', 'b', 'c']) await answer(ann, testId, 'q1', value);
  expect((await ann.status()).pendingChanges).toBe(3);
  world.pass(HOUR_MS);
  await sync(ann);
  const history = await world.db
    .selectFrom('history')
    .selectAll()
    .where('type', '=', 'answer')
    .orderBy('seq')
    .execute();
  expect(history.map(({ body }) => JSON.parse(body).data.value)).toEqual(['a', 'b', 'c']);
  expect(history[0]).toMatchObject({ userId: ann.person.id, receivedAt: world.now().toISOString() });
});

test.each(['/sync/push', '/sync/pull'])(
  'an edit made during %s stays pending and is not overwritten',
  async (during) => {
    const { office, ann, spare, testId } = await scene();
    await answer(ann, testId, 'q1', 'first');
    spare.clockAheadMs = HOUR_MS;
    await answer(spare, testId, 'q1', 'other');
    ann.network = async ({ path, send }) => {
      if (path.startsWith('/sync/pull')) await sync(spare);
      const reply = await send();
      if (!path.startsWith(during)) return reply;
      await answer(ann, testId, 'q1', 'typed meanwhile');
      ann.network = NETWORKS.down;
      return reply;
    };
    await ann.engine.syncRecords();
    expect((await contentOf(ann, testId)).answers.q1).toBe('typed meanwhile');
    expect((await ann.status()).pendingChanges).toBe(1);

    ann.network = NETWORKS.working;
    await sync(spare, ann, office);
    expect((await office.engine.report()).conflicts).toMatchObject([
      { lost: { data: { value: 'typed meanwhile' } }, kept: { data: { value: 'other' } } },
    ]);
  },
);

test('children may arrive before their parents', async () => {
  const { world, admin, office, ann, review } = await scene();
  const jobId = await book(office, ann.person);
  const test = { ...(await office.store.list('test'))[0]!, appointmentId: jobId };
  const testId = world.newId();
  const push = (change: object) => {
    const envelope = { stamp: stampAt(5, ann.person.id), base: null, author: ann.person.id, editedAt: world.now() };
    return ann.api.post('/sync/push', {
      protocol: 1,
      seen: null,
      changes: [{ ...envelope, deleted: false, ...change }],
    });
  };
  expect(await push(childWrite(testId, 'answer', 'q1', { value: 'early' }))).toMatchObject({ rejected: [] });
  expect(await push({ type: 'test', id: testId, data: test })).toMatchObject({ rejected: [] });
  expect((await review()).waiting).toBe(2);

  await sync(office);
  expect((await contentOf(office, testId)).answers).toEqual({ q1: 'early' });
  expect((await review()).waiting).toBe(0);
  expect((await world.versions(admin, 'history')).at(-1)).toMatchObject({ type: 'answer', author: ann.person.id });
});

test('fields and types that this version does not know are kept as they arrive', async () => {
  const { office, ann, jobId } = await scene();
  await rebook(office, jobId, { fromTheFuture: { a: [1] } } as object);
  await sync(office);
  ann.network = async ({ path, send }) => {
    if (!path.startsWith('/sync/pull')) return send();
    ann.network = NETWORKS.working;
    const page = (await (await send()).json()) as PullReply;
    return Response.json({ ...page, records: [...page.records, { ...page.records[0], type: 'hologram' }] });
  };
  await sync(ann);
  expect(await ann.store.get('appointment', jobId)).toMatchObject({ fromTheFuture: { a: [1] } });
  expect(await ann.store.get('hologram' as never, jobId)).toBeDefined();
});
