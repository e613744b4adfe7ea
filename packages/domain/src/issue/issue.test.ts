import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  acceptWarning,
  assembleTest,
  buildSnapshot,
  certificateNumber,
  checkBeforeIssue,
  contentHash,
  discardTest,
  draftHash,
  finaliseTest,
  itemWrite,
  removePump,
  reopenTest,
  resultsMatch,
  saveAnswer,
  saveSlide,
  shownReport,
  signatureState,
  slideForm,
  stageHash,
  stepsDone,
  TEST_TYPES,
} from '..';
import { completeTest, sampleOffice, Scenario, scriptedActor } from '../samples';

const ready = (test) => ({ missingFiles: [], draftHash: draftHash(test.snapshot()) });
const check = (test, device = ready(test), context = test.context) => checkBeforeIssue(context, device);
const texts = (list) => list.map(({ text }) => text).join('\n');
const PICTURE = { file: `branding/${'a'.repeat(64)}.jpg`, width: 4, height: 3 };

describe('what blocks finalising', () => {
  test.each(TEST_TYPES)('nothing, for a complete %s with its photos', (type) => {
    expect(check(completeTest(type, { picture: () => PICTURE }))).toEqual({ blockers: [], warnings: [] });
  });

  test.each([
    ['Not answered', (test) => test.answer({ reason: '' })],
    ['still running', (test) => test.pump({ endAt: undefined, flowEndLpm: '' })],
    ['no end flow', (test) => test.pump({ flowEndLpm: '' })],
    ['awaiting count', (test) => test.sample({ fibres: '' })],
  ])('%s', (text, spoil) => {
    const test = completeTest('reassurance');
    spoil(test);
    expect(check(test.sign()).blockers).toEqual([expect.objectContaining({ text: expect.stringContaining(text) })]);
  });

  test('no sample slide, unless a DCU failed its inspection', () => {
    const test = new Scenario('dcu').answerRest().sign();
    expect(texts(check(test).blockers)).toBe('No sample slide has been recorded.');
    expect(check(test.answer({ showerClean: 'no', filterBatch: '' }).sign()).blockers).toEqual([]);
  });

  test('not two failing slides on one run, since neither can be deleted', () => {
    const test = completeTest('reassurance');
    const id = test.sample({ fibres: '60' });
    test.apply([itemWrite(test.content.id, 'slide', { ...test.content.slides.find((s) => s.id === id), id: 'twin' })]);
    expect(check(test.sign()).blockers).toEqual([]);
    expect(texts(check(test).warnings)).toContain('more than one slide');
  });

  describe('a failure that lost a merge', () => {
    const checked = (test, lost) => {
      const context = { ...test.context, lostEdits: [{ ...lost, stamp: '1' }] };
      return { context, ...check(test, { missingFiles: [], draftHash: draftHash(buildSnapshot(context)) }, context) };
    };
    const recount = ({ content }, fibres) => itemWrite(content.id, 'slide', { ...content.slides[0], fibres });

    test('until it has a reason, which prints with the lost value', () => {
      const test = completeTest('reassurance');
      const lost = recount(test, '60');
      const { key } = checked(test, lost).warnings[0];
      expect(texts(checked(test.apply(acceptWarning(test.content, key)), lost).blockers)).toContain('overwritten');
      const { blockers, context } = checked(test.apply(acceptWarning(test.content, key, 'Wrong slide')), lost);
      expect(blockers).toEqual([]);
      expect(buildSnapshot(context).deviations[0]).toMatch(/S1 is calculated at 0.030 f\/ml.*Reason: Wrong slide/);
    });

    test('and every amendment of that certificate repeats it', async () => {
      const test = completeTest('reassurance');
      const { context } = checked(test, recount(test, '60'));
      const snapshot = buildSnapshot(context);
      let report = { ...(await test.finalise()), snapshot };
      test.reports.splice(0, 1, report);
      for (const reason of ['Wrong client', 'Wrong address']) {
        test.open(reopenTest([report], reason));
        report = await test.sign().finalise();
        expect(report.snapshot.deviations.filter((text) => text.includes('overwritten'))).toEqual([
          snapshot.deviations[0],
        ]);
      }
    });

    test('also a failing answer, and a count whose pump run was deleted, but not a count that passed', () => {
      const test = completeTest('reassurance');
      expect(checked(test, saveAnswer(test.content, 'noDebris', 'no', test.actor)[0]).blockers).toHaveLength(1);
      expect(checked(test, recount(test, '4'))).toMatchObject({ blockers: [], warnings: [] });
      const pumpId = test.pump();
      const [counted] = saveSlide(
        test.content,
        { kind: 'sample', label: 'S3', pumpId, fibres: '60', fields: '200' },
        test.actor,
      );
      test.apply(removePump(test.content, pumpId)).sign();
      expect(checked(test, counted).warnings[0].text).toContain('S3 had 60 fibres in 200 fields');
    });
  });

  test('a count that was left unfinished in the counter', () => {
    const test = completeTest('reassurance');
    const device = { ...ready(test), unfinishedCounts: [test.content.slides[0].id] };
    expect(texts(check(test, device).blockers)).toContain('A count of S1 is unfinished');
  });

  test('a missing file, by name', () => {
    const test = completeTest('leak', { picture: () => PICTURE });
    expect(texts(check(test, { ...ready(test), missingFiles: [PICTURE.file] }).blockers)).toContain('Leak test pump');
  });

  test('a change after signing asks for the signature and the draft again', async () => {
    const test = completeTest('reassurance');
    const device = ready(test);
    test.answer({ advice: 'None' });
    expect(check(test, device).blockers.map(({ place }) => place.step)).toEqual(['signatures', 'report']);
    expect(test.snapshot().signedBy).toEqual([]);
    await expect(finaliseTest(test.context, device, () => expect.unreachable(), test.actor)).rejects.toThrow(
      'Sign it again',
    );
  });

  test("so does the office's change of site, but accepting a warning needs only a new draft", () => {
    const test = completeTest('leak');
    expect(signatureState(test.content, { ...test.appointment, siteName: 'Elsewhere' }, 'client')).toBe('stale');
    const device = ready(test);
    test.apply(acceptWarning(test.content, 'missing-photos', 'Cameras are banned'));
    expect(check(test, device).blockers.map(({ place }) => place.step)).toEqual(['report']);
    expect(test.snapshot().deviations[0]).toContain('Reason: Cameras are banned');
  });
});

describe('warnings', () => {
  const warned = (test, context) => texts(check(test, ready(test), context).warnings);

  test('about blanks', () => {
    const test = new Scenario('background').setUp();
    test.sample({ fibres: '20.5' });
    expect(warned(test)).toBe('No field blank was recorded.');
    test.slide({ kind: 'fieldBlank' });
    expect(warned(test)).toContain('B1 was not counted');
    test.slide({ kind: 'fieldBlank', fibres: '6', fields: '200' });
    test.slide({ kind: 'fieldBlank', fibres: '3.5', fields: '100' });
    expect(warned(test)).toContain('B3 has over 3 fibres');
    expect(warned(test)).not.toContain('B2');
  });

  test('about calibration that had ended on the day, and not on its last day', () => {
    const test = completeTest('reassurance');
    const until = (calibratedUntil) => ({
      ...test.context,
      equipment: test.office.equipment.map((item) => ({ ...item, calibratedUntil })),
    });
    expect(warned(test, until('2027-01-06'))).toBe('');
    expect(warned(test, until('2027-01-05'))).toContain(
      'Pump P-01 was used after its calibration ended on 5 Jan 2027.',
    );
  });

  test('about one pump in two places, across the tests of a visit', () => {
    const test = completeTest('reassurance');
    const other = new Scenario('leak', { office: test.office });
    other.pump({ startAt: test.content.pumps[0].startAt, location: 'Corridor' });
    expect(warned(test, { ...test.context, otherTests: [other.content] })).toContain(
      'P-01 is recorded in two places at once: Corridor',
    );
  });

  test("about a consultancy's address or accreditation number that the office has not entered", () => {
    const test = completeTest('reassurance');
    const without = (details) => ({ ...test.context, consultancy: { ...test.office.consultancy, ...details } });
    expect(warned(test, without({ address: undefined }))).toContain("consultancy's address,");
    expect(warned(test, without({ accreditationNo: undefined }))).toContain("consultancy's accreditation number,");
  });

  test('about fewer than 20 fields, even when so much air makes the sample pass', () => {
    const test = completeTest('reassurance');
    test.sample({ fibres: '0', fields: '20' }, { flowLpm: '16', minutes: 480 });
    test.sample({ fibres: '0', fields: '19' }, { flowLpm: '16', minutes: 480 });
    expect(warned(test.sign('client').sign('contractor'))).toBe('Slide S4 was counted over fewer than 20 fields.');
  });

  test('about too few samples under the fixed limit, which still passes', () => {
    const actor = scriptedActor();
    const test = completeTest('dcu', { actor, office: sampleOffice(actor, { method: 'fixedLimit' }) });
    expect(test.answer({ dcuAreaM2: '12' }).results.outcome).toBe('pass');
    expect(warned(test)).toContain('Too few samples: 1 of the 2 needed.');
  });

  test("about a wearer's details", () => {
    const test = completeTest('personal');
    test.wearer({ ...test.content.wearers[0], controls: '', respirator: '' });
    expect(warned(test)).toContain('Not recorded for Sample Operative 1: controls, respirator.');
  });

  test('about a slide counted before its pump stopped', () => {
    const test = completeTest('reassurance');
    const pumpId = test.pump();
    test.actor.wait(-5);
    test.slide({ pumpId, fibres: '1', fields: '200' });
    expect(warned(test)).toContain('S3 is recorded as counted before its pump stopped');
  });
});

describe('a report', () => {
  test('is numbered from its UK date and its id', () => {
    expect(certificateNumber('2027-06-30T23:30:00Z', 'ffffffff-ff00-4000-8000-000000000000')).toBe('270701-ZZZZ-ZZZZ');
    expect(certificateNumber('2027-01-06T12:00:00Z', '00000000-21ff-4000-8000-000000000000')).toBe('270106-0000-0011');
  });

  test('is not made when its PDF cannot be stored, nor made twice', async () => {
    const test = completeTest('leak');
    await expect(test.finalise(() => Promise.reject(new Error('Disk full')))).rejects.toThrow('Disk full');
    await test.finalise();
    await expect(test.finalise()).rejects.toThrow('already been finalised');
  });

  test.each(TEST_TYPES)('of a %s recomputes from its snapshot alone', async (type) => {
    expect(resultsMatch((await completeTest(type).finalise()).snapshot)).toBe(true);
  });

  test('does not recompute once a count is altered', async () => {
    const snapshot = structuredClone((await completeTest('leak').finalise()).snapshot);
    snapshot.content.slides[0].fibres = '9';
    expect(resultsMatch(snapshot)).toBe(false);
  });

  test('with the worse outcome is the one shown', () => {
    const reports = [
      { outcome: 'pass', reportId: 'a' },
      { outcome: 'fail', reportId: 'b' },
    ];
    expect(shownReport(reports).reportId).toBe('b');
  });
});

describe('an amendment', () => {
  test('copies the test under a derived id, and says what changed', async () => {
    const test = completeTest('fourStage');
    const first = await test.finalise();
    expect(() => reopenTest([first], ' ')).toThrow('Give the reason');
    const reopened = reopenTest([first], 'Count mistyped');
    expect(reopenTest([first], 'Another admin').testId).toBe(reopened.testId);
    test.actor.userId = 'the admin';
    test.open(reopened);
    expect(test.content.answeredBy).toEqual(first.snapshot.content.answeredBy);
    expect(test.results.outcome).toBe('pass');
    expect(test.snapshot().signedBy).toEqual(['client', 'contractor']);

    test.apply(saveSlide(test.content, { ...slideForm(test.content.slides[0]), fibres: '35' }, test.actor));
    const second = await test.sign().finalise();
    expect(second.snapshot).toMatchObject({
      revision: 2,
      amendment: { reason: 'Count mistyped', replaces: [{ number: first.number }] },
    });
    expect(second.snapshot.amendment.changes).toEqual([
      'Outcome: was "Pass", now "Fail".',
      'Result of S1: was "<0.010", now "0.017".',
      'Slide S1, fibres: was "3.5", now "35".',
    ]);
  });
});

describe('starting a test', () => {
  test('the next attempt carries the set-up, plan and job, names the failed certificate, and carries no finding', async () => {
    const failed = completeTest('fourStage').answer({ noDebris: 'no' }).sign();
    const previousAttempt = await failed.finalise();
    const { content } = new Scenario('fourStage', { ...failed, previousAttempt });
    expect(content.test.previousAttempt.number).toBe(previousAttempt.number);
    expect(content.setup).toEqual(failed.content.setup);
    expect(content.shapes).toEqual(failed.content.shapes.filter(({ type }) => type !== 'marker'));
    expect(content.answers.contractor).toBe('Sample Removals Ltd');
    expect(Object.values(content.answers)).not.toContain('yes');
  });

  test('a test can be discarded only while it holds no evidence', () => {
    expect(discardTest(new Scenario('leak').content)).toMatchObject([{ type: 'test', deleted: true }]);
    expect(() => discardTest(completeTest('leak').content)).toThrow('cannot be discarded');
    expect(() => discardTest(new Scenario('fourStage').answer({ handoverForm: 'no' }).content)).toThrow(
      'cannot be discarded',
    );
  });

  test('the ticks follow the work', () => {
    const done = (test) =>
      Object.entries(stepsDone(test.content, test.appointment)).flatMap(([step, tick]) => (tick ? step : []));
    const test = new Scenario('reassurance');
    expect(done(test)).toEqual([]);
    expect(done(test.setUp().answerRest())).toEqual(['setup', 'questions']);
    test.sample();
    expect(done(test.sign())).toEqual(['setup', 'questions', 'sampling', 'results', 'signatures']);
  });
});

test('signatures hold on another tablet, whatever order the records arrive in', () => {
  const test = completeTest('fourStage', { actor: scriptedActor(), picture: () => PICTURE });
  const records = JSON.parse(JSON.stringify([...new Map(test.writes.map((write) => [write.id, write])).values()]));
  fc.assert(
    fc.property(fc.shuffledSubarray(records, { minLength: records.length }), (shuffled) => {
      const content = assembleTest(test.content.id, test.content.test, test.content.questionSet, shuffled);
      expect(contentHash(content, test.appointment)).toBe(test.content.signatures.analyst.hash);
      expect(stageHash(content, 3)).toBe(test.content.signOffs[3].hash);
    }),
    { seed: 4, numRuns: 25 },
  );
});
