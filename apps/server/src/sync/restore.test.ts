import { DAY_MS } from '@airtest/domain';
import { unsentCount } from '@airtest/sync';
import { expect, test } from 'vitest';
import { scene } from './testing/scene';
import { answer, book, contentOf, finalise, photograph, rebook, start, sync } from './testing/work';

async function restoredScene(day: (set: Awaited<ReturnType<typeof scene>>) => Promise<unknown>) {
  const set = await scene();
  await set.world.backUp();
  await day(set);
  await set.world.restore();
  for (const tablet of set.world.tablets) {
    expect([await tablet.sync(), tablet.expired]).toEqual([false, true]);
    await tablet.signIn(tablet.person);
  }
  const decide = async (accept: boolean) => {
    for (const { sentBy, upToSeq } of (await set.review()).held)
      await set.office.api.post('/api/sync/held', { sentBy, upToSeq, accept });
  };
  return { ...set, decide };
}

test('after a restore a tablet resends its records and the files that the server lacks', async () => {
  const { world, office, ann, testId, certificates } = await restoredScene(async ({ ann, testId }) => {
    await answer(ann, testId, 'q1', 'since the backup');
    await photograph(ann, testId);
    await finalise(ann, testId);
    await sync(ann);
  });
  // Enough new writes for the counter to pass the tablet's cursor, so that only the head gives the restore away.
  for (let left = 10; left > 0; left--) await book(office, office.person);
  await sync(office, ann, office);

  expect((await contentOf(office, testId)).answers).toEqual({ q1: 'since the backup' });
  expect([world.media.size, (await certificates()).length, unsentCount(await ann.status())]).toEqual([2, 1, 0]);
  expect((await ann.engine.report()).log.map(({ kind }) => kind)).toContain('serverRestored');
});

test('what a tablet resends that its user did not write is held, and accepted under its first author', async () => {
  let jobId = '';
  let testId = '';
  const { world, admin, office, ann, review, decide } = await restoredScene(async ({ office, ann }) => {
    jobId = await book(office, ann.person);
    await sync(office, ann);
    testId = await start(ann, jobId);
    await sync(ann);
  });
  await sync(ann);
  expect(await review()).toMatchObject({
    held: [{ sentBy: ann.person.id, count: 1, first: [{ id: jobId }] }],
    waiting: 2,
  });
  expect((await world.versions(admin)).map(({ id }) => id)).not.toContain(jobId);
  expect(await office.api.get('/api/attention')).toMatchObject({ held: 1 });

  await decide(true);
  expect(await office.api.get('/api/attention')).toMatchObject({ held: 0 });
  const fresh = await world.tabletOf(admin);
  expect((await fresh.store.record('appointment', jobId))?.author).toBe(admin.id);
  expect((await fresh.store.record('test', testId))?.author).toBe(ann.person.id);
  expect(await review()).toMatchObject({ held: [], waiting: 0 });
});

test('held work is released when its own author sends it', async () => {
  const { office, ann, review } = await restoredScene(async ({ office, ann, jobId }) => {
    await rebook(office, jobId, { notes: 'since the backup' });
    await sync(office, ann);
  });
  await sync(ann);
  expect((await review()).held).toHaveLength(1);
  await sync(office);
  expect((await review()).held).toEqual([]);
});

test('declined work leaves the tablet that resent it', async () => {
  let newJobId = '';
  const { ann, jobId, decide, review } = await restoredScene(async ({ office, ann, jobId }) => {
    await rebook(office, jobId, { notes: 'since the backup' });
    newJobId = await book(office, ann.person);
    await sync(office, ann);
  });
  await sync(ann);
  await decide(false);
  await sync(ann);
  expect((await ann.store.get('appointment', jobId))?.notes).toBeUndefined();
  expect((await ann.store.job(newJobId))?.hidden).toBe(true);
  expect((await review()).held).toEqual([]);
});

test('an edit that had lost a conflict survives a restore', async () => {
  const { office, ann, spare } = await restoredScene(async ({ ann, spare, testId }) => {
    await answer(ann, testId, 'q1', 'lost');
    await answer(spare, testId, 'q1', 'kept');
    await sync(ann, spare, ann);
  });
  await sync(ann, spare, office);
  expect((await office.engine.report()).conflicts).toMatchObject([{ lost: { data: { value: 'lost' } } }]);
});

test('someone’s own held work stays on their tablet until it is accepted, so a second restore cannot lose it', async () => {
  const { world, office, ben, testId, decide } = await restoredScene(async ({ office, ben, jobId, testId }) => {
    await rebook(office, jobId, { analystId: ben.person.id });
    await sync(office, ben);
    await answer(ben, testId, 'q1', 'on a job that the backup has not assigned');
    await sync(ben);
  });
  await sync(ben);
  expect((await ben.engine.report()).rejected).toMatchObject([{ message: expect.stringContaining('yet to accept') }]);

  await world.restore();
  await sync(await ben.signIn(ben.person));
  await office.signIn(office.person);
  await decide(true);
  await sync(ben, office);
  expect((await contentOf(office, testId)).answeredBy).toEqual({ q1: ben.person.id });
  expect(unsentCount(await ben.status())).toBe(0);
});

test('a photo sent after the backup is sent again, though its record was in the backup', async () => {
  const { world, ann, testId } = await scene();
  await photograph(ann, testId);
  await ann.engine.syncRecords();
  await world.backUp();
  await sync(ann);
  await world.restore();
  await sync(await ann.signIn(ann.person));
  expect(world.media.size).toBe(1);
});

async function demotedAfterWork() {
  const set = await scene();
  const { world, admin, testId } = set;
  const deputy = await world.tabletOf(await world.addPerson(admin, 'admin'));
  await answer(deputy, testId, 'q1', 'as an admin');
  await photograph(deputy, testId);
  await world.backUp();
  await sync(deputy);
  await world.changeRole(admin, deputy.person, 'analyst');
  await sync(deputy);
  expect(await deputy.store.list('test')).toEqual([]);
  return { ...set, deputy };
}

test('a former admin’s work on a colleague’s job survives a restore, though the job has left their tablet', async () => {
  const { world, office, deputy, testId } = await demotedAfterWork();
  await world.restore();
  await sync(await deputy.signIn(deputy.person), await office.signIn(office.person));
  expect([(await contentOf(office, testId)).answers, world.media.size]).toEqual([{ q1: 'as an admin' }, 1]);
});

test('that work leaves their tablet after two prunings', async () => {
  const { world, deputy } = await demotedAfterWork();
  const held = () => [deputy.disk.database.prepare('SELECT count(*) FROM kept').pluck().get(), deputy.disk.files.size];
  for (const expected of [
    [2, 1],
    [0, 0],
  ]) {
    world.pass(15 * DAY_MS);
    await sync(deputy);
    expect(held()).toEqual(expected);
  }
});
