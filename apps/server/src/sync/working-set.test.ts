import { childWrite, DAY_MS, DIAGRAM_KEY } from '@airtest/domain';
import type { Unreceived } from '@airtest/sync/api';
import { expect, test } from 'vitest';
import { scene } from './testing/scene';
import { NETWORKS, type Tablet } from './testing/tablet';
import { answer, book, bytesOf, contentOf, finalise, photograph, rebook, reopen, start, sync } from './testing/work';
import { QUESTION_SET } from './testing/world';

const daysAgo = (tablet: Tablet, days: number) => new Date(tablet.now().getTime() - days * DAY_MS).toISOString();

/** The scene, with its job finalised and dated a year back. */
async function oldJobScene() {
  const set = await scene();
  await answer(set.ann, set.testId, 'q1', 'old');
  await photograph(set.ann, set.testId);
  await finalise(set.ann, set.testId);
  await rebook(set.office, set.jobId, { startsAt: daysAgo(set.office, 365) });
  await sync(set.ann, set.office, set.ann);
  return set;
}

test('F15: a colleague who has already synced gets Monday’s work, still credited to the first analyst', async () => {
  const { world, office, ann, ben, jobId, testId } = await scene();
  await answer(ann, testId, 'q1', 'Monday');
  const photo = await photograph(ann, testId);
  await office.write([{ type: 'questionSet', id: world.newId(), data: { ...QUESTION_SET, version: 2 } }]);
  await sync(ann, office, ben);
  expect(await ben.store.job(jobId)).toBeUndefined();

  await rebook(office, jobId, { analystId: ben.person.id });
  await sync(office, ben);
  ben.network = NETWORKS.down;
  expect(await contentOf(ben, testId)).toMatchObject({
    answers: { q1: 'Monday' },
    answeredBy: { q1: ann.person.id },
    photos: [{ takenBy: ann.person.id }],
    questionSet: { version: 1 },
  });
  expect(await ben.files.read(photo)).toEqual(ann.disk.files.get(photo));
});

test('an analyst whose job was reassigned while they were offline is told, and their work is passed on', async () => {
  const { office, ann, ben, jobId, testId } = await scene();
  await rebook(office, jobId, { analystId: ben.person.id });
  await sync(office, ben);
  await answer(ann, testId, 'q1', 'offline');
  const photo = await photograph(ann, testId);
  await sync(ann, ben);

  expect([(await contentOf(ben, testId)).answers.q1, await ben.files.has(photo)]).toEqual(['offline', true]);
  expect(await ann.status()).toMatchObject({ rejectedChanges: 0, lostJobs: [{ appointmentId: jobId }] });
  await ann.engine.dismissLostJobs();
  expect((await ann.status()).lostJobs).toEqual([]);
});

test('a first sync leaves out finished jobs from over 90 days ago, which can be opened online', async () => {
  const { world, office, ann, ben, jobId, testId } = await oldJobScene();
  const unfinished = await book(office, ann.person, { startsAt: daysAgo(office, 400) });
  const recent = await book(office, ann.person, { startsAt: daysAgo(office, 89), cancelled: true });
  await sync(office);

  const fresh = await world.tabletOf(ann.person);
  expect((await fresh.store.list('appointment')).map(({ id }) => id).sort()).toEqual([unfinished, recent].sort());
  await fresh.engine.fetchJob(jobId);
  expect((await fresh.store.test(testId))?.reports).toHaveLength(1);
  await expect(ben.engine.fetchJob(jobId)).rejects.toMatchObject({ status: 404 });
});

test.each(['re-dated', 'reopened'])('an old job that is %s comes whole', async (how) => {
  const { world, office, ann, jobId, testId } = await oldJobScene();
  const fresh = await world.tabletOf(ann.person);
  await (how === 'reopened' ? reopen(office, testId) : rebook(office, jobId, { startsAt: daysAgo(office, 1) }));
  await sync(office, fresh);
  expect(await fresh.store.test(testId)).toMatchObject({ content: { answers: { q1: 'old' } }, reports: [{}] });
});

test('a new admin gets everyone’s jobs, and a new analyst loses them', async () => {
  const { world, admin, ben, jobId } = await scene();
  await world.changeRole(admin, ben.person, 'admin');
  await sync(ben);
  expect((await ben.store.job(jobId))?.status).toBe('inProgress');
  await world.changeRole(admin, ben.person, 'analyst');
  await sync(ben);
  expect([await ben.store.job(jobId), await ben.store.list('test')]).toEqual([undefined, []]);
});

test('an old job and its files leave the device in time, but not while anything of it is unsent', async () => {
  const { world, ann, jobId, testId } = await oldJobScene();
  const fortnights = async (count: number) => {
    for (let left = count; left > 0; left--) {
      world.pass(15 * DAY_MS);
      await ann.sync();
    }
  };
  await photograph(ann, testId);
  ann.network = (exchange) => (exchange.path.startsWith('/media') ? NETWORKS.down() : exchange.send());
  await fortnights(3);
  expect(await ann.store.job(jobId)).toBeDefined();

  ann.network = NETWORKS.working;
  await fortnights(3);
  expect([await ann.store.job(jobId), await ann.store.testRecords(testId), ann.disk.files.size]).toEqual([
    undefined,
    [],
    0,
  ]);
});

test('a first sync in pages of one, with edits between them, misses nothing', async () => {
  const { world, admin, office, ann, testId } = await scene();
  for (let left = 3; left > 0; left--) await start(office, await book(office, ann.person));
  await sync(office);
  const fresh = await world.tabletOf(admin);
  fresh.disk.database.exec('DELETE FROM records; DELETE FROM device');
  let edits = 0;
  fresh.network = async ({ path, init }) => {
    if (edits < 11) await answer(ann, testId, `q${++edits}`, 'meanwhile').then(() => sync(ann));
    return world.deliver(path.replace(/limit=\d+/, 'limit=1'), init);
  };
  await sync(fresh);
  expect(fresh.disk.database.prepare('SELECT stamp FROM records').all()).toHaveLength(
    (await world.versions(admin)).length,
  );
});

test('a return visit gets a colleague’s last plan of the site with its picture, and nothing else of that job', async () => {
  const { office, ann, ben, jobId, testId } = await scene();
  const background = { file: await ann.files.add(testId, bytesOf('plan'), 'jpg'), width: 4, height: 3 };
  const shape = { type: 'rectangle', x: 1, y: 2, w: 3, h: 4, z: 0 } as const;
  await ann.write([
    childWrite(testId, 'shape', 'a', shape),
    childWrite(testId, 'diagram', DIAGRAM_KEY, { background }),
  ]);
  const photo = await photograph(ann, testId);
  await sync(ann);
  const returnId = await book(office, ben.person, { siteName: ' sample  SCHOOL' });
  await sync(office, ben);

  const lastPlan = async () => ben.store.lastPlan((await ben.store.get('appointment', returnId))!);
  expect(await lastPlan()).toMatchObject({ shapes: [shape], diagram: { background } });
  expect([await ben.files.has(background.file), await ben.store.job(jobId)]).toEqual([true, undefined]);
  await expect(ben.files.read(photo)).rejects.toMatchObject({ status: 403 });

  await rebook(office, returnId, { siteName: 'Another site' });
  await sync(office, ben);
  expect(await lastPlan()).toBeUndefined();
});

test('the office sees whether the analyst’s tablet has received a change', async () => {
  const { office, ann, ben, jobId } = await scene();
  const unreceived = async () => (await office.api.get<Unreceived>('/api/appointments/unreceived')).appointmentIds;
  expect(await unreceived()).toEqual([]);
  await rebook(office, jobId, { notes: 'Use the side gate' });
  await sync(office, ben);
  ann.network = NETWORKS.losingReplies;
  await ann.sync();
  expect(await unreceived()).toEqual([jobId]);
  ann.network = NETWORKS.working;
  await sync(ann);
  expect(await unreceived()).toEqual([]);
});
