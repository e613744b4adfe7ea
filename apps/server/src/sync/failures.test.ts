import { DAY_MS } from '@airtest/domain';
import { unsentCount } from '@airtest/sync';
import { loadRescuedWork, packUnsentWork, readRescueFile } from '@airtest/sync/rescue';
import { expect, test } from 'vitest';
import { scene } from './testing/scene';
import { NETWORKS } from './testing/tablet';
import { answer, bytesOf, contentOf, count, finalise, photograph, rebook, start, sync } from './testing/work';

test('F10: a push is committed, its reply is lost, and the tablet resends twice at once', async () => {
  const { world, ann, jobId, certificates } = await scene();
  const testId = await start(ann, jobId);
  await count(ann, testId, '3');
  await finalise(ann, testId);
  const history = () => world.db.selectFrom('history').selectAll().orderBy('seq').execute();
  ann.network = NETWORKS.losingReplies;
  expect(await ann.sync()).toBe(false);
  const committed = await history();

  ann.network = async ({ send }) => (await Promise.all([send(), send()]))[1];
  await Promise.all([sync(ann), sync(ann)]);
  expect(await history()).toEqual(committed);
  expect(committed.filter(({ id }) => id === testId)).toHaveLength(1);
  expect(await certificates()).toHaveLength(1);
  expect(unsentCount(await ann.status())).toBe(0);
});

test('F11: when 2 of 30 photos do not arrive, the status says so until they do', async () => {
  const { world, ann, testId } = await scene();
  const photos = [];
  for (let left = 30; left > 0; left--) photos.push(await photograph(ann, testId));
  const blocked = photos.sort().slice(0, 2);
  ann.network = (exchange) => (blocked.some((ref) => exchange.path.endsWith(ref)) ? NETWORKS.down() : exchange.send());
  expect(await ann.sync()).toBe(false);
  expect(await ann.status()).toMatchObject({ pendingChanges: 0, pendingPhotos: 2 });
  expect(world.media.size).toBe(28);

  ann.network = NETWORKS.working;
  await sync(ann);
  expect(await ann.status()).toMatchObject({ pendingPhotos: 0, problem: undefined });
});

test('a tablet that has pulled a record is still fetching until it holds the record’s file', async () => {
  const { office, ann, testId } = await scene();
  await sync(ann, office);
  const photo = await photograph(office, testId);
  await sync(office);
  const state = async () => [(await ann.status()).fetchingFiles, await ann.files.has(photo)];

  await ann.engine.syncRecords();
  expect(await state()).toEqual([true, false]);
  await ann.engine.syncFiles();
  expect(await state()).toEqual([false, true]);
});

test('F1: files are found by name after the folder moves, and one that is missing holds up no other', async () => {
  const { world, ann, testId } = await scene();
  const [lost, ...others] = [
    await photograph(ann, testId),
    await photograph(ann, testId),
    await photograph(ann, testId),
  ];
  ann.disk.files = new Map([...ann.disk.files].filter(([path]) => path !== lost));
  await ann.restart();
  await sync(ann);

  expect([...world.media.keys()].sort()).toEqual(others.map((ref) => `${ann.person.consultancyId}/${ref}`).sort());
  expect((await ann.engine.report()).failedFiles).toEqual([
    { ref: lost, problem: expect.stringContaining('no longer') },
  ]);
  expect(unsentCount(await ann.status())).toBe(1);
  await expect(ann.files.read(lost!)).rejects.toMatchObject({ name: 'MissingFile', ref: lost });
});

test('a file damaged on the tablet is reported, and never stored under a name that is not its hash', async () => {
  const { world, ann, testId } = await scene();
  ann.disk.files.set(await photograph(ann, testId), bytesOf('damaged'));
  await sync(ann);
  expect((await ann.engine.report()).failedFiles).toMatchObject([{ problem: expect.stringContaining('SHA-256') }]);
  expect(world.media.size).toBe(0);
});

test('F12: unsent work outlives its session and a colleague’s sign-in, and stays its author’s', async () => {
  const { world, office, ann: tablet, ben, testId } = await scene();
  const ann = tablet.person;
  const { deviceId } = tablet.api.session;
  await answer(tablet, testId, 'q1', 'before');
  const photo = await photograph(tablet, testId);
  world.pass(100 * DAY_MS);
  expect(await tablet.sync()).toBe(false);
  expect([tablet.expired, (await tablet.status()).problem?.kind]).toEqual([true, 'signIn']);
  await answer(tablet, testId, 'q2', 'site work goes on');

  await tablet.signOut();
  expect(tablet.secrets.has('session')).toBe(false);
  await sync(await tablet.signIn(ben.person));
  expect(tablet.api.session.deviceId).not.toBe(deviceId);
  expect([await tablet.store.test(testId), await tablet.files.has(photo)]).toEqual([undefined, false]);

  await sync(await tablet.signIn(ann), await office.signIn(office.person));
  expect(tablet.api.session.deviceId).toBe(deviceId);
  expect((await contentOf(office, testId)).answeredBy).toEqual({ q1: ann.id, q2: ann.id });
  expect(await office.files.read(photo)).toEqual(tablet.disk.files.get(photo));
});

test('an old access token is refreshed silently, even if the first refresh’s reply is lost', async () => {
  const { world, ann, testId } = await scene();
  await answer(ann, testId, 'q1', 'a');
  world.pass(DAY_MS);
  ann.network = (exchange) => (exchange.path === '/auth/refresh' ? NETWORKS.losingReplies(exchange) : exchange.send());
  expect(await ann.sync()).toBe(false);
  ann.network = NETWORKS.working;
  await sync(ann);
  expect([ann.expired, (await ann.status()).pendingChanges]).toEqual([false, 0]);
});

test.each([
  ['200 with a login page', NETWORKS.loginPage],
  ['200 with other JSON', async () => Response.json({ ok: true })],
  ['401 from a proxy', async () => new Response('<h1>Log in</h1>', { status: 401 })],
  ['502 from a proxy', async () => new Response('Bad gateway', { status: 502 })],
])('%s marks nothing as sent and signs nobody out', async (_, network) => {
  const { world, ann, testId } = await scene();
  const { lastSyncAt } = await ann.status();
  await photograph(ann, testId);
  world.pass(60_000);
  ann.network = network;
  expect([await ann.engine.syncRecords(), await ann.engine.syncFiles()]).toEqual([false, false]);
  expect(await ann.status()).toMatchObject({
    lastSyncAt,
    pendingChanges: 1,
    pendingPhotos: 1,
    problem: { kind: 'offline' },
  });
  await ann.restart();
  expect([await ann.sync(), ann.expired]).toEqual([false, false]);
});

test('a login page is never kept as a downloaded photo', async () => {
  const { office, ann, testId } = await scene();
  const photo = await photograph(ann, testId);
  await sync(ann, office);
  office.network = NETWORKS.loginPage;
  await expect(office.files.read(photo)).rejects.toMatchObject({ code: 'bad_reply' });
  expect(await office.files.has(photo)).toBe(false);
});

test('a 403 for a file earns one refresh and one more try, and the file stays pending', async () => {
  const { ann, testId } = await scene();
  await photograph(ann, testId);
  await ann.engine.syncRecords();
  const calls: string[] = [];
  ann.network = async ({ path, send }) => {
    calls.push(path.split('/')[1]!);
    return path.startsWith('/media') ? Response.json({ code: 'forbidden', message: 'No.' }, { status: 403 }) : send();
  };
  await ann.engine.syncFiles();
  expect(calls).toEqual(['media', 'auth', 'media']);
  expect((await ann.status()).pendingPhotos).toBe(1);
});

test('an app that is too old gets 426 and keeps its work', async () => {
  const { world, ann, testId } = await scene();
  await answer(ann, testId, 'q1', 'a');
  ann.network = async ({ path, init }) =>
    world.deliver(path, {
      ...init,
      body: (await new Response(init.body).text()).replace('"protocol":1', '"protocol":0'),
    });
  await ann.sync();
  expect(await ann.status()).toMatchObject({ pendingChanges: 1, problem: { kind: 'upgrade' } });
});

test('a rejected change stays on the tablet, holds up nothing, and can be tried again or given up', async () => {
  const { world, admin, jobId } = await scene();
  const person = await world.addPerson(admin, 'admin');
  const deputy = await world.tabletOf(person);
  const notes = async () => (await deputy.store.get('appointment', jobId))?.notes;
  await rebook(deputy, jobId, { notes: 'refused' });
  await deputy.write([{ type: 'profile', id: person.id, data: { phone: '1' } }]);
  await world.changeRole(admin, person, 'analyst');
  await sync(deputy);

  expect(await deputy.status()).toMatchObject({ pendingChanges: 0, rejectedChanges: 1 });
  const { rejected } = await deputy.engine.report();
  expect(rejected).toMatchObject([{ message: 'Only an admin can change this.' }]);
  expect(await notes()).toBe('refused');
  expect((await world.versions(admin)).some(({ type }) => type === 'profile')).toBe(true);
  await deputy.engine.retryRejected();
  expect((await deputy.status()).rejectedChanges).toBe(1);

  await world.changeRole(admin, person, 'admin');
  await deputy.engine.withdraw(rejected[0]!.version);
  expect(await deputy.store.get('appointment', jobId)).toMatchObject({ siteName: 'Sample School' });
  expect([await notes(), unsentCount(await deputy.status())]).toEqual([undefined, 0]);
});

test('unsent work saved to a file is loaded by an admin under its author, and a later sync doubles nothing', async () => {
  const { world, admin, office, ann, testId, certificates } = await scene();
  await answer(ann, testId, 'q1', 'rescued');
  const photo = await photograph(ann, testId);
  const { pdf } = await finalise(ann, testId);
  const file = await packUnsentWork(ann.replica);

  const work = readRescueFile(file, admin.consultancyId);
  expect(await loadRescuedWork(office.api, office.replica, work)).toEqual([]);
  await sync(office);
  expect((await contentOf(office, testId)).answeredBy).toEqual({ q1: ann.person.id });
  for (const ref of [photo, pdf]) expect(await office.files.read(ref)).toEqual(ann.disk.files.get(ref));

  const history = await world.versions(admin, 'history');
  await sync(ann);
  expect(await world.versions(admin, 'history')).toEqual(history);
  expect([(await certificates()).length, unsentCount(await ann.status())]).toEqual([1, 0]);
  expect(() => readRescueFile(file, world.newId())).toThrow('another consultancy');
  for (const damaged of [file.slice(0, -30), bytesOf('not a zip'), new Uint8Array()])
    expect(() => readRescueFile(damaged, admin.consultancyId)).toThrow('damaged');
});

test('a rescue file gives its author no rights that they lack', async () => {
  const { admin, office, ann, jobId } = await scene();
  const work = readRescueFile(await packUnsentWork(ann.replica), admin.consultancyId);
  const booking = { ...(await ann.store.record('appointment', jobId))!, stamp: `800000000000000-${admin.id}` };
  work.changes = [booking, { ...booking, author: ann.person.id }];
  expect(await loadRescuedWork(office.api, office.replica, work)).toEqual([
    expect.stringContaining('author'),
    expect.stringContaining('Only an admin'),
  ]);
});

test('pushes shrink until they pass a proxy that refuses large ones', async () => {
  const { ann, testId } = await scene();
  for (let left = 40; left > 0; left--) await answer(ann, testId, 'q1', String(left));
  ann.network = async ({ init, send }) =>
    init.body?.length > 5000 ? new Response('<h1>Too large</h1>', { status: 413 }) : send();
  expect([await ann.sync(), await ann.sync(), await ann.sync(), await ann.sync()]).toEqual([false, false, false, true]);
});
