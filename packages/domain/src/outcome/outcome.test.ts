import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  addMinutes,
  applyRecords,
  evaluateTest,
  itemWrite,
  poolSlides,
  previewPump,
  pumpEntry,
  removeSlide,
  saveSetup,
  saveSlide,
  savePump,
  slideForm,
  TEST_TYPES,
  unpoolSlides,
} from '..';
import { completeTest, sampleOffice, Scenario, scriptedActor } from '../samples';

const started = (type, settings = {}) => {
  const actor = scriptedActor();
  return new Scenario(type, { actor, office: sampleOffice(actor, settings) }).setUp().answerRest();
};
const slideOf = (test, id) => test.content.slides.find((slide) => slide.id === id);
const edit = (test, id, change) =>
  test.apply(saveSlide(test.content, { ...slideForm(slideOf(test, id)), ...change }, test.actor));
const SHORT = { flowLpm: '2' };

test.each(TEST_TYPES)('a complete %s passes, or is for information', (type) => {
  expect(completeTest(type).results).toMatchObject({ outcome: type === 'background' ? 'n/a' : 'pass', findings: [] });
});

describe('the ordered rule', () => {
  test.each([
    ['hsg248', '10', { calculated: '0.040', reported: '<0.080' }, 'fail'],
    ['hsg248', '0', { reported: '<0.080' }, 'inconclusive'],
    ['fixedLimit', '10', { reported: '0.040' }, 'fail'],
    ['fixedLimit', '0', { reported: '<0.010' }, 'pass'],
  ])('under %s, %s fibres in 120 l', (method, fibres, figures, outcome) => {
    const test = started('reassurance', { method });
    test.sample({ fibres, fields: '100' }, SHORT);
    expect(test.results).toMatchObject({ outcome, slides: [{ measurement: { volumeL: '120', ...figures } }] });
  });

  test.each(['hsg248', 'fixedLimit'])('under %s, nothing that is missing can pass', (method) => {
    const passing = () => {
      const test = started('leak', { method });
      test.sample();
      expect(test.results.outcome).toBe('pass');
      return test;
    };
    const spoilers = [
      (test) => test.answer({ enclosure: '' }),
      (test) => test.answer({ testSlideBand: '4 or lower' }),
      (test) => test.pump(),
      (test) => test.pump({ endAt: undefined, flowEndLpm: '' }),
      (test) => test.sample({ fibres: '' }),
      (test) => test.sample({ fibres: '', voidReason: 'Pump failed' }),
      (test) => test.setUp({ graticuleDiamUm: '' }),
      (test) => test.apply(removeSlide(test.content, test.content.slides[0].id, test.actor)),
    ];
    for (const spoil of spoilers) {
      const test = passing();
      spoil(test);
      expect(test.results.outcome, String(spoil)).toBe('inconclusive');
    }
    expect(started('leak', { method }).results.outcome).toBe('inconclusive');
  });

  test('a failure outranks what is missing', () => {
    const test = new Scenario('reassurance').setUp();
    test.sample({ fibres: '19' });
    expect(test.results.outcome).toBe('fail');
    expect(test.results.findings[0].text).toContain('0.010');
  });

  test('a failing answer counts only while its question is asked', () => {
    const test = completeTest('reassurance').answer({ noDebris: 'no' });
    expect(test.results.outcome).toBe('fail');
    expect(test.answer({ visualCheck: 'no' }).results.outcome).toBe('pass');
  });

  test('a background is for information whatever it finds, but fails on a dirty slide', () => {
    const test = started('background');
    test.sample({ fibres: '90' });
    expect(test.results).toMatchObject({ outcome: 'n/a', slides: [{ verdict: 'fail' }] });
    test.sample({ kind: 'dirty' });
    expect(test.results.outcome).toBe('fail');
  });

  test('samples taken for a certificate of cleanliness count, and need the microscope check', () => {
    const test = completeTest('cleanliness').setUp();
    const id = test.sample();
    expect(test.results.outcome).toBe('inconclusive');
    expect(test.answerRest().results.outcome).toBe('pass');
    expect(edit(test, id, { fibres: '40' }).results.outcome).toBe('fail');
  });

  test('a large DCU needs two samples, except under the fixed limit', () => {
    for (const [method, outcome] of [
      ['hsg248', 'inconclusive'],
      ['fixedLimit', 'pass'],
    ]) {
      const test = started('dcu', { method }).answer({ dcuAreaM2: '12' });
      test.sample();
      expect(test.results).toMatchObject({ outcome, samplesNeeded: 2, samplesTaken: 1 });
    }
  });
});

describe('dirty, void and inconclusive slides', () => {
  test('a dirty slide fails until its own replacement is recorded, and stays listed', () => {
    const test = started('reassurance');
    const dirty = test.sample({ kind: 'dirty' });
    test.sample();
    expect(test.results.outcome).toBe('fail');
    test.sample({ replaces: dirty });
    expect(test.results.outcome).toBe('pass');
    expect(test.results.slides[0]).toMatchObject({ reported: 'uncountable', replacedBy: 'S3' });
    expect(() => removeSlide(test.content, dirty, test.actor)).toThrow('stays on the certificate');
  });

  test('a replacement that is itself dirty or void replaces nothing until it too is replaced', () => {
    const test = started('reassurance');
    const second = test.sample({ fibres: '', voidReason: 'Pump failed', replaces: test.sample({ kind: 'dirty' }) });
    expect(test.results.outcome).toBe('fail');
    test.sample({ replaces: second });
    expect(test.results).toMatchObject({ outcome: 'pass', samplesTaken: 1 });
  });

  test('a sample that was already counted cannot be relabelled as the replacement', () => {
    const test = started('reassurance');
    const [dirty, other] = [test.sample({ kind: 'dirty' }), test.sample()];
    expect(() => edit(test, other, { replaces: dirty })).toThrow('already been counted');
  });

  test('a drifted sample needs its comment, and then a replacement', () => {
    const test = started('reassurance');
    expect(() => test.sample({}, { flowStartLpm: '2.0', flowEndLpm: '1.7' })).toThrow('drifted by 15%');
    const drifted = test.sample(
      {},
      { minutes: 270, flowStartLpm: '2.0', flowEndLpm: '1.7', driftComment: 'Battery low' },
    );
    expect(test.results.outcome).toBe('inconclusive');
    test.sample({ replaces: drifted });
    expect(test.results.outcome).toBe('pass');
    expect(test.snapshot().deviations[0]).toContain('15%. Battery low');
  });

  test('two slides cannot share a pump run, even when two tablets each add one', () => {
    const test = started('reassurance');
    const slide = slideOf(test, test.sample());
    expect(() => test.slide({ pumpId: slide.pumpId })).toThrow('already has a slide');
    expect(test.apply([itemWrite(test.content.id, 'slide', { ...slide, id: 'other' })]).results.outcome).toBe(
      'inconclusive',
    );
  });
});

describe('a failing count', () => {
  const failing = () => {
    const test = started('reassurance');
    return [test, test.sample({ fibres: '19' })];
  };

  test('cannot be voided, marked dirty, made a blank, cleared, replaced or deleted, whatever the reason', () => {
    const [test, id] = failing();
    for (const change of [{ voidReason: 'Knocked' }, { kind: 'dirty' }, { kind: 'fieldBlank' }, { fibres: '' }]) {
      expect(() => edit(test, id, { ...change, correctionReason: 'Please' })).toThrow('has a failing count');
    }
    expect(() => removeSlide(test.content, id, test.actor)).toThrow('has a failing count');
    expect(() => test.sample({ replaces: id })).toThrow('can be replaced');
  });

  test('is corrected only with a reason, which prints with both values', () => {
    const [test, id] = failing();
    expect(() => edit(test, id, { fibres: '9' })).toThrow(expect.objectContaining({ field: 'correctionReason' }));
    expect(edit(test, id, { comment: 'Fine fibres' }).content.corrections).toEqual([]);
    expect(edit(test, id, { fibres: '9', correctionReason: 'Mistyped' }).results.outcome).toBe('pass');
    expect(test.snapshot().deviations[0]).toBe(
      'S1 was corrected from 19 fibres in 200 fields, 480 l, 0.010 f/ml to 9 fibres in 200 fields, 480 l, 0.005 f/ml. Reason: Mistyped',
    );
  });

  test('cannot be passed quietly through its flow or a diameter', () => {
    const [{ content, actor, office }] = failing();
    const faster = { ...content.pumps[0], flowStartLpm: '8.5', flowEndLpm: '8.5' };
    expect(() => savePump(content, faster, office.equipment, actor)).toThrow('Give the reason');
    expect(() => saveSetup(content, { graticuleDiamUm: '102' }, actor)).toThrow('Give the reason');
    expect(saveSetup(content, { tempC: '20' }, actor)).toHaveLength(1);
  });

  test.each([
    ['the graticule', (test) => test.setUp({ graticuleDiamUm: '' }).sample({ fibres: '60' })],
    ['the end flow', (test) => test.sample({ fibres: '60' }, { flowEndLpm: '' })],
  ])('is guarded even before %s is entered', (_figure, count) => {
    const test = started('reassurance');
    const id = count(test);
    expect(() => removeSlide(test.content, id, test.actor)).toThrow('has a failing count');
    expect(() => edit(test, id, { kind: 'dirty' })).toThrow('has a failing count');
    expect(() => edit(test, id, { fibres: '6' })).toThrow('Give the reason');
    test.setUp().pump({ ...test.content.pumps[0], flowEndLpm: '8.2' });
    expect(test.results.outcome).toBe('fail');
    expect(test.content.corrections).toEqual([]);
  });

  test('cannot be freed for deletion by taking away a figure that it needs', () => {
    const [test, id] = failing();
    const reason = { correctionReason: 'Please' };
    expect(() => test.pump({ ...test.content.pumps[0], endAt: undefined, ...reason })).toThrow('must keep its end');
    test.setUp({ graticuleDiamUm: '', ...reason });
    expect(() => removeSlide(test.content, id, test.actor)).toThrow('has a failing count');
  });

  test('fails the test whatever other records a merge brings', () => {
    const other = fc.record({ voided: fc.boolean(), dirty: fc.boolean(), replaced: fc.boolean(), extra: fc.nat(3) });
    fc.assert(
      fc.property(other, ({ voided, dirty, replaced, extra }) => {
        const [test, id] = failing();
        const clean = Array.from({ length: extra + 1 }, () => test.sample());
        const merged = applyRecords(test.content, [
          itemWrite(test.content.id, 'slide', {
            ...slideOf(test, id),
            ...(voided && { voidReason: 'x' }),
            ...(dirty && { kind: 'dirty' }),
          }),
          itemWrite(test.content.id, 'slide', { ...slideOf(test, clean[0]), ...(replaced && { replaces: id }) }),
        ]);
        expect(evaluateTest(merged).outcome).toBe('fail');
      }),
      { seed: 3, numRuns: 30 },
    );
  });
});

describe('pooled filters', () => {
  const pooled = () => {
    const test = started('reassurance');
    const ids = [1, 2].map(() => test.sample({ fibres: '' }, { minutes: 30 }));
    return [test.apply(poolSlides(test.content, ids)), ...ids];
  };

  test('are one measurement with one verdict', () => {
    const [test, first, second] = pooled();
    edit(test, first, { fibres: '12' });
    expect(test.results.outcome).toBe('inconclusive');
    expect(() => edit(test, first, { voidReason: 'High' })).toThrow('has a failing count');
    edit(test, second, { fibres: '3' });
    expect(test.results).toMatchObject({ outcome: 'pass', samplesTaken: 1 });
    expect(test.results.slides.map(({ measurement }) => measurement.calculated)).toEqual(['0.008', '0.008']);
    expect(test.content.corrections).toEqual([]);
    expect(() => unpoolSlides(test.content, 'P1')).toThrow('has been counted');
  });

  test('one whose pump runs on to 480 l is saved and stands alone, and the rest cannot pass on its air', () => {
    const [test, first, second] = pooled();
    const [pump] = test.content.pumps;
    const endAfterMinutes = (minutes) =>
      test.apply(savePump(test.content, { ...pump, endAt: addMinutes(pump.startAt, minutes) }, [], test.actor));
    endAfterMinutes(60);
    for (const id of [first, second]) edit(test, id, { fibres: '2' });
    expect(test.results.slides.map(({ pool, verdict }) => [pool, verdict])).toEqual([
      [undefined, 'pass'],
      [undefined, 'inconclusive'],
    ]);
    expect(previewPump(test.content, pumpEntry(test.content.pumps[0]), test.actor.now()).leavesPool).toMatch(
      /S1.*leaves pool P1/,
    );
    expect(endAfterMinutes(30).results).toMatchObject({ outcome: 'pass', samplesTaken: 1 });
  });

  test('are declared before counting, and only of filters under 480 l', () => {
    const test = started('reassurance');
    const [counted, short, full] = [
      test.sample({}, SHORT),
      test.sample({ fibres: '' }, SHORT),
      test.sample({ fibres: '' }),
    ];
    expect(() => poolSlides(test.content, [counted, short])).toThrow('before counting');
    expect(() => poolSlides(test.content, [full, short])).toThrow('under 480 l');
  });
});

describe('personal monitoring', () => {
  const worn = (wearer, ...samples) => {
    const test = started('personal');
    const wearerId = test.wearer(wearer);
    for (const [fibres, minutes, flowLpm = '1', run] of samples)
      test.sample({ fibres, fields: '100' }, { wearerId, minutes, flowLpm, ...run });
    return test;
  };

  test('a "<" sample counts as zero below and at its limit above', () => {
    expect(worn({}, ['0', 240]).results).toMatchObject({
      outcome: 'pass',
      wearers: [{ fourHour: { lower: '0.000', upper: '0.040' } }],
    });
  });

  test('a wearer does not pass while one of their pump runs has no slide', () => {
    const test = worn({}, ['0', 240]);
    test.pump({ wearerId: test.content.wearers[0].id });
    expect(test.results.wearers).toMatchObject([{ outcome: 'inconclusive', reason: 'A sample has no result.' }]);
  });

  test('exactly at the limit is not a breach', () => {
    expect(worn({}, ['49.5', 240]).results).toMatchObject({
      outcome: 'pass',
      wearers: [{ fourHour: { lower: '0.100' } }],
    });
    expect(worn({}, ['50', 240]).results.outcome).toBe('fail');
  });

  test('either limit fails it, whatever the purpose', () => {
    const test = worn({ purpose: 'activity' }, ['60', 10, '4']);
    expect(test.results).toMatchObject({
      outcome: 'fail',
      wearers: [{ tenMinute: { lower: '0.726' }, fourHour: { lower: '0.030' } }],
    });
    expect(() => edit(test, test.content.slides[0].id, { voidReason: 'Knocked' })).toThrow('has a failing count');
    expect(worn({ purpose: 'activity' }, ['6', 10, '4']).results.outcome).toBe('n/a');
  });

  test('too little air, drift or a high upper bound is inconclusive', () => {
    expect(worn({}, ['0', 239]).results.findings[0].text).toContain('needs 240 l');
    expect(worn({}, ['0', 240, '2', { flowEndLpm: '1.5', driftComment: 'Kink' }]).results.outcome).toBe('inconclusive');
    expect(worn({ purpose: 'tenMinute' }, ['0', 10]).results.findings[0].text).toContain('as high as 0.960');
    expect(worn({ purpose: 'tenMinute' }, ['0', 10, '4']).results.outcome).toBe('pass');
  });

  test('the worst wearer decides', () => {
    const test = worn({}, ['0', 240]);
    test.wearer();
    expect(test.results.outcome).toBe('inconclusive');
  });
});
