import { childWrite } from '@airtest/domain';
import { isCopy, lateEdits } from '@airtest/sync';
import { expect, test } from 'vitest';
import { scene } from './testing/scene';
import type { Tablet } from './testing/tablet';
import {
  answer,
  book,
  contentOf,
  count,
  finalise,
  rebook,
  reopen,
  reportOf,
  slideWrite,
  start,
  sync,
} from './testing/work';
import { QUESTION_SET } from './testing/world';

async function counted(tablet: Tablet, testId: string, fibres: string) {
  await tablet.write([childWrite(testId, 'setup', 'graticuleDiamUm', { value: '100' })]);
  await count(tablet, testId, fibres);
}

test.each(['before', 'after'])('a slide changed elsewhere that arrives %s the report is a late edit', async (when) => {
  const { office, ann, spare, testId, review, certificates } = await scene();
  await counted(ann, testId, '3');
  await sync(ann, spare);
  const report = await finalise(ann, testId);
  await spare.write([slideWrite(testId, '30')]);
  await sync(...(when === 'before' ? [spare, ann] : [ann, spare]), spare, office);

  for (const { store } of [spare, office]) {
    expect((await store.test(testId))?.reports).toEqual([report]);
    expect(lateEdits(await store.testRecords(testId))).toMatchObject([{ type: 'slide', data: { fibres: '30' } }]);
  }
  const { flags } = await review();
  expect(flags).toMatchObject([{ kind: 'lateEdits', testId, numbers: [report.number] }]);
  // Thirty fibres would fail it, so it is not vouched for until an admin has looked.
  expect(await certificates()).toMatchObject([{ standing: 'underReview' }]);
  await office.api.post('/api/sync/reviewed', flags[0]);
  expect((await review()).flags).toEqual([]);
  expect(await certificates()).toMatchObject([{ standing: 'genuine' }]);

  await answer(spare, testId, 'q1', 'later still');
  await sync(spare);
  expect((await review()).flags).toHaveLength(1);
});

test('a late edit that shows no failure leaves the certificate in force', async () => {
  const { ann, spare, testId, review, certificates } = await scene();
  await counted(ann, testId, '3');
  await sync(ann, spare);
  await finalise(ann, testId);
  await spare.write([slideWrite(testId, '4')]);
  await sync(ann, spare);
  expect((await review()).flags).toMatchObject([{ kind: 'lateEdits' }]);
  expect(await certificates()).toMatchObject([{ standing: 'genuine' }]);
});

test('an ordinary certificate is genuine and raises nothing', async () => {
  const { ann, jobId, testId, review, certificates } = await scene();
  await counted(ann, testId, '3');
  await answer(ann, testId, 'q1', 'then cleared');
  await answer(ann, testId, 'q1', '');
  await finalise(ann, testId);
  await sync(ann);
  expect(await certificates()).toMatchObject([{ standing: 'genuine', resultsMatch: 1, appointmentId: jobId }]);
  expect((await review()).flags).toEqual([]);
});

test('two admins who both reopen make one amendment, whose copies lose to any edit', async () => {
  const { world, admin, office, ann, testId, certificates } = await scene();
  await counted(ann, testId, '3');
  const report = await finalise(ann, testId);
  await sync(ann, office);
  const deputy = await world.tabletOf(await world.addPerson(admin, 'admin'));

  const amendedId = await reopen(office, testId);
  expect(isCopy((await office.store.record('slide', `${amendedId}/slide/s1`))!.stamp)).toBe(true);
  await office.write([slideWrite(amendedId, '4')]);
  expect(await reopen(deputy, testId)).toBe(amendedId);
  await sync(office, deputy, ann);

  expect((await contentOf(deputy, amendedId)).slides[0]?.fibres).toBe('4');
  expect((await deputy.status()).conflicts).toBe(0);
  expect((await ann.store.test(testId))?.reports).toEqual([report]);
  expect(await certificates()).toMatchObject([{ standing: 'genuine' }]);
  const amendment = await finalise(ann, amendedId);
  await sync(ann);
  expect(await certificates()).toMatchObject([
    { standing: 'replaced', replacedBy: amendment.reportId },
    { standing: 'genuine', revision: 2 },
  ]);
});

test('two tablets finalise one test: the worse shows, and both are under review until one amendment', async () => {
  const { office, ann, spare, jobId, testId, review, certificates } = await scene();
  await counted(spare, testId, '40');
  await finalise(spare, testId);
  await counted(ann, testId, '3');
  await finalise(ann, testId);
  await sync(ann, spare, office);

  expect((await office.store.job(jobId))?.tests).toMatchObject([{ outcome: 'fail', reports: [{}, {}] }]);
  expect(await certificates()).toMatchObject([{ standing: 'underReview' }, { standing: 'underReview' }]);
  const { flags } = await review();
  expect(flags).toMatchObject([{ kind: 'twoCertificates' }]);
  await expect(office.api.post('/api/sync/reviewed', flags[0])).rejects.toThrow('issue an amendment');

  await finalise(office, await reopen(office, testId));
  await sync(office);
  expect((await certificates()).map(({ standing }) => standing)).toEqual(['replaced', 'replaced', 'genuine']);
  expect((await review()).flags).toEqual([]);
});

test('a second certificate that arrives after the first was amended puts the amendment under review', async () => {
  const { office, ann, spare, testId, certificates } = await scene();
  await finalise(ann, testId);
  await finalise(spare, testId);
  await sync(ann, office);
  await finalise(office, await reopen(office, testId));
  await sync(office, spare);
  expect((await certificates()).map(({ standing }) => standing)).toEqual(['replaced', 'underReview', 'underReview']);
});

test('a report whose results do not follow from its counts is kept and flagged', async () => {
  const { ann, testId, review, certificates } = await scene();
  await counted(ann, testId, '40');
  const report = await reportOf(ann, testId);
  report.outcome = report.snapshot.results.outcome = 'pass';
  await ann.write([childWrite(testId, 'report', report.reportId, report)]);
  await sync(ann);
  expect(await certificates()).toMatchObject([{ resultsMatch: 0, standing: 'underReview' }]);
  expect((await review()).flags).toMatchObject([{ kind: 'resultsDiffer' }]);
});

test('an appointment that the office deleted while it was finalised offline is not hidden', async () => {
  const { office, ann, jobId, testId } = await scene();
  await finalise(ann, testId);
  await rebook(office, jobId, {}, true);
  await sync(office);
  const diary = () => office.store.diary('2027-01-06T00:00:00Z', '2027-01-07T00:00:00Z');
  expect(await diary()).toEqual([]);
  await sync(ann, office);
  expect(await diary()).toMatchObject([{ status: 'completed', deleted: true, hidden: false }]);
});

test('a report that names another method than its test started with is raised', async () => {
  const { ann, testId, review } = await scene();
  const report = await reportOf(ann, testId);
  report.snapshot.content.test.method = 'fixedLimit';
  await ann.write([childWrite(testId, 'report', report.reportId, report)]);
  await sync(ann);
  expect((await review()).flags.map(({ kind }) => kind)).toContain('lateEdits');
});

test('a test on questions that the server refused can be finished, and its certificate then opens everywhere', async () => {
  const { world, admin, office } = await scene();
  const deputy = await world.tabletOf(await world.addPerson(admin, 'admin'));
  const jobId = await book(deputy, deputy.person);
  await sync(deputy);
  await deputy.write([{ type: 'questionSet', id: world.newId(), data: { ...QUESTION_SET, version: 2 } }]);
  const testId = await start(deputy, jobId);
  await world.changeRole(admin, deputy.person, 'analyst');
  await sync(deputy);

  const [{ version }] = (await deputy.engine.report()).rejected;
  await expect(deputy.engine.withdraw(version)).rejects.toThrow('Finalise it first');
  await finalise(deputy, testId);
  await deputy.engine.withdraw(version);
  await sync(office);
  for (const tablet of [deputy, office]) expect((await contentOf(tablet, testId)).questionSet.version).toBe(2);
});

test('an analyst’s edit to an amendment is accepted, though a second admin has since reopened it for another reason', async () => {
  const { world, admin, office, ann, testId } = await scene();
  await finalise(ann, testId);
  await sync(ann, office);
  const second = await world.tabletOf(admin);
  const id = await reopen(office, testId, 'First reason');
  await sync(office, ann);
  await ann.write([{ type: 'test', id, data: (await contentOf(ann, id)).test, deleted: true }]);
  world.pass(60_000);
  await reopen(second, testId, 'Second reason');
  await sync(second, ann);
  expect((await ann.status()).rejectedChanges).toBe(0);
  expect((await contentOf(ann, id)).test.amends?.reason).toBe('Second reason');
});
