import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { poolSlides } from '../actions/slides';
import { Scenario } from '../samples';
import {
  dailyFieldsWarning,
  fieldsCountedOn,
  finishedTally,
  mayStop,
  press,
  pressesOf,
  stoppingRule,
  tallyOf,
  type CountKey,
} from '.';

const count = (...keys: CountKey[]) => keys.reduce(press, '');
const fieldsOf = (fibres: number, fields: number) =>
  tallyOf(pressesOf({ fields: Array<number>(fields).fill(fibres), rejected: 0 }));
const anyKeys = fc.array(fc.constantFrom<CountKey>('fibre', 'half', 'nextField', 'rejectField', 'undo'));
const SEEDED = { seed: 248 };

describe('a tally', () => {
  test('keeps the fibres field by field, and drops those of a rejected field', () => {
    const presses = count('fibre', 'half', 'nextField', 'fibre', 'rejectField', 'nextField', 'half');
    expect(tallyOf(presses)).toEqual({ fields: [1.5, 0], rejected: 1, open: 0.5, fibres: 2 });
  });

  test('undoes any key, a rejection included', () => {
    fc.assert(
      fc.property(anyKeys, fc.constantFrom<CountKey>('fibre', 'half', 'nextField', 'rejectField'), (keys, key) => {
        expect(tallyOf(count(...keys, key, 'undo'))).toEqual(tallyOf(count(...keys)));
      }),
      SEEDED,
    );
  });

  test('loses no fibre when it is finished, and can be taken up again', () => {
    fc.assert(
      fc.property(anyKeys, (keys) => {
        const tally = tallyOf(count(...keys));
        const saved = finishedTally(tally);
        expect(tallyOf(pressesOf(saved))).toEqual({ ...saved, open: 0, fibres: tally.fibres });
      }),
      SEEDED,
    );
  });

  test('takes nothing past 500 fields', () => {
    const full = pressesOf({ fields: Array<number>(500).fill(0), rejected: 0 });
    expect([press(full, 'fibre'), press(full, 'nextField')]).toEqual([full, full]);
  });
});

describe('the stopping rule', () => {
  test.each([
    [60, '8', 200],
    [120, '8', 100],
    [61, '8', 197],
    [600, '16', 20],
    [60, '2', 200],
  ])('after %i minutes at %s l/min is %i fields', (minutes, flowLpm, fields) => {
    const test = new Scenario('reassurance');
    test.sample({ fibres: '' }, { minutes, flowLpm });
    expect(stoppingRule(test.content, test.content.slides[0]!)).toEqual({ fields });
  });

  test("of a pooled filter follows from the pool's air", () => {
    const test = new Scenario('reassurance');
    for (let filter = 0; filter < 2; filter += 1) test.sample({ fibres: '' }, { minutes: 40 });
    const ids = test.content.slides.map(({ id }) => id);
    test.apply(poolSlides(test.content, ids));
    expect(stoppingRule(test.content, test.content.slides[0]!)).toEqual({ fields: 150 });
  });

  test('of a personal sample is 100 fibres or 100 fields, and never under 20 fields', () => {
    const rule = stoppingRule(new Scenario('personal').content, {});
    const stops = (fibres: number, fields: number) => mayStop(rule, fieldsOf(fibres, fields));
    expect([stops(10, 19), stops(5, 20), stops(4.5, 20), stops(0, 99), stops(0, 100)]).toEqual([
      false,
      true,
      false,
      false,
      true,
    ]);
  });
});

test("an analyst is warned past 2,400 of their own fields in a UK day, an amendment's copies apart", () => {
  const slide = (id: string, countedBy: string, countedAt: string) =>
    ({ id, kind: 'sample', label: id, fibres: '1', fields: 200, countedBy, countedAt }) as const;
  const slides = [
    slide('a', 'me', '2027-06-30T23:30:00Z'),
    slide('a', 'me', '2027-06-30T23:30:00Z'),
    slide('b', 'me', '2027-07-01T23:30:00Z'),
    slide('c', 'colleague', '2027-07-01T10:00:00Z'),
  ];
  expect(fieldsCountedOn('2027-07-01', 'me', slides)).toBe(200);
  expect([dailyFieldsWarning(2400), dailyFieldsWarning(2401)]).toEqual([undefined, expect.stringContaining('2401')]);
});
