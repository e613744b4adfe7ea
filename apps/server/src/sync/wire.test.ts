import { randomUUID } from 'node:crypto';
import { childWrite } from '@airtest/domain';
import { stampAt, type PullReply, type PushReply } from '@airtest/sync';
import { expect, test } from 'vitest';
import { scene } from './testing/scene';
import type { Tablet } from './testing/tablet';
import { book, finalise, slideWrite, sync } from './testing/work';

const booking = (analystId: string) => ({
  siteName: 'Sample School',
  siteAddress: '1 Sample Road',
  client: 'Sample Council',
  startsAt: '2027-01-06T10:00:00+01:00',
  testType: 'leak',
  analystId,
});

function push({ api, person, now }: Tablet, changes: unknown[], rest = {}) {
  const envelope = { stamp: stampAt(2e12, api.session.deviceId), base: null, author: person.id, editedAt: now() };
  const whole = changes.map((change) => change && { ...envelope, deleted: false, ...change });
  return api.post<PushReply>('/sync/push', { protocol: 1, seen: null, changes: whole, ...rest });
}

test('a push returns its conflicts and their winners, and a pull brings each conflict before its winner', async () => {
  const { office, ann } = await scene();
  const { cursor, head } = await office.api.get<PullReply>('/sync/pull?cursor=0&limit=500');
  const change = { type: 'appointment', id: randomUUID(), data: booking(ann.person.id) };
  const [older, newer] = [stampAt(1, randomUUID()), stampAt(2, randomUUID())];
  await push(office, [{ ...change, stamp: older }]);
  const reply = await push(office, [{ ...change, stamp: newer }], { seen: head });
  expect(reply).toMatchObject({
    conflicts: [{ type: 'conflict', data: { lost: { ...change, stamp: older } } }],
    current: [{ ...change, stamp: newer }],
    rejected: [],
  });

  const page = await office.api.get<PullReply>(`/sync/pull?cursor=${cursor}&limit=500&seen=${reply.head}`);
  expect(page).toMatchObject({ head: reply.head, more: false, records: [...reply.conflicts, ...reply.current] });
  expect((await push(office, [{ ...change, stamp: older }])).head).toBe(reply.head);
});

test('an unknown head gets 409, another protocol 426, and over 500 changes 400', async () => {
  const { ann } = await scene();
  await expect(push(ann, [], { seen: '1-unknown' })).rejects.toMatchObject({ status: 409, code: 'unknown_head' });
  await expect(ann.api.get('/sync/pull?cursor=1&seen=1-unknown')).rejects.toMatchObject({ status: 409 });
  await expect(push(ann, [], { protocol: 0 })).rejects.toMatchObject({ status: 426 });
  await expect(push(ann, Array(501).fill({}))).rejects.toMatchObject({ status: 400 });
});

test('each bad change is rejected with its cause, and holds up no other', async () => {
  const { world, admin, office, ann, testId } = await scene();
  const answer = (value: unknown) => childWrite(testId, 'answer', 'q1', { value: value as string });
  const appointment = { type: 'appointment', id: randomUUID() };
  const cases: [object | null, RegExp][] = [
    [null, /object/],
    [slideWrite(testId, '7.3'), /Fibres must be from 0 to 10000, in steps of 0.5/],
    [childWrite(testId, 'setup', 'graticuleDiamUm', { value: '10' }), /98 to 102/],
    [answer(7), /value must be a string/],
    [answer('a\0b'), /broken character/],
    [{ ...answer('a'), id: `${testId}/slide/q1` }, /id must be/],
    [{ ...answer('a'), stamp: '5-x' }, /stamp/],
    [{ ...answer('a'), stamp: `999999999999999-${admin.id}` }, /future/],
    [{ ...answer('a'), type: 'constructor' }, /not a type of record/],
    [{ ...answer('a'), data: { value: 'a', more: JSON.parse('['.repeat(20) + ']'.repeat(20)) } }, /nested/],
    [{ ...answer('a'), data: { value: 'a', more: 'x'.repeat(2_000_001) } }, /2 MB/],
    [{ ...appointment, data: { ...booking(ann.person.id), startsAt: '2027-02-31T09:00:00Z' } }, /startsAt/],
  ];
  const { rejected } = await push(office, [...cases.map(([change]) => change), answer('good')]);
  expect(rejected.map(({ message }) => message)).toEqual(cases.map(([, cause]) => expect.stringMatching(cause)));
  expect((await world.versions(admin)).at(-1)?.data).toEqual({ value: 'good' });
});

test('nobody writes beyond their rights, whether or not they claim to be resending', async () => {
  const { world, admin, office, ann, ben, jobId, testId } = await scene();
  const report = await finalise(ann, testId);
  await sync(ann);
  const test = { type: 'test', id: testId, data: (await ann.store.record('test', testId))!.data };
  const amends = { replaces: [], revision: 2, reason: 'x' };
  const answer = childWrite(testId, 'answer', 'q1', { value: 'x' });
  const twinId = randomUUID();
  const twin = {
    ...report,
    reportId: twinId,
    snapshot: { ...report.snapshot, issue: { ...report.snapshot.issue!, reportId: twinId } },
  };
  const cases: [Tablet, object, string][] = [
    [ann, { type: 'appointment', id: jobId, data: booking(ann.person.id) }, 'forbidden'],
    [
      ann,
      { type: 'user', id: ann.person.id, data: { name: 'A', email: 'a', role: 'admin', active: true } },
      'forbidden',
    ],
    [ann, { ...test, id: randomUUID(), data: { ...test.data, amends } }, 'forbidden'],
    [ann, { ...answer, author: ben.person.id }, 'wrong_author'],
    [ben, answer, 'forbidden'],
    [ben, { ...test, id: randomUUID() }, 'forbidden'],
    [office, { type: 'profile', id: ann.person.id, data: {} }, 'forbidden'],
    [office, { ...test, data: { ...test.data, questionSetId: randomUUID() } }, 'write_once'],
    [office, { ...childWrite(testId, 'report', report.reportId, report), deleted: true }, 'write_once'],
    [office, childWrite(testId, 'report', twinId, twin), 'write_once'],
  ];
  const before = await world.versions(admin);
  for (const [tablet, change, code] of cases) {
    expect(await push(tablet, [change])).toMatchObject({ rejected: [{ code }], current: [], conflicts: [] });
    await push(tablet, [change], { resend: true });
  }
  expect(await world.versions(admin)).toEqual(before);
});

test('a signature on file reaches its owner’s tablets and nobody else’s', async () => {
  const { world, admin, office, ann, spare } = await scene();
  await ann.write([{ type: 'profile', id: ann.person.id, data: { signature: [[0, 0, 9, 9]] } }]);
  await sync(ann, spare, office);
  expect(await spare.store.list('profile')).toHaveLength(1);
  for (const { store } of [office, await world.tabletOf(admin)]) expect(await store.list('profile')).toEqual([]);
  await expect(office.api.get(`/sync/jobs/user%2F${ann.person.id}`)).rejects.toMatchObject({ status: 404 });
});

test('two consultancies can use one id', async () => {
  const { world, office, jobId } = await scene();
  const stranger = await world.tabletOf(await world.addConsultancy());
  await book(stranger, stranger.person, { siteName: 'Elsewhere' }, jobId);
  await sync(stranger, office);
  expect((await office.store.job(jobId))?.appointment.siteName).toBe('Sample School');
  expect(await stranger.store.job(jobId)).toMatchObject({ appointment: { siteName: 'Elsewhere' }, tests: [] });
});
