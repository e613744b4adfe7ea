import fc from 'fast-check';
import { expect, test } from 'vitest';
import { merge } from './merge';
import { copyStamp, millisecondsOf, nextStamp, stampAt } from './stamp';

const SEEDED = { seed: 1, numRuns: 500 };
const device = fc.constantFrom('aaaaaaaa', 'bbbbbbbb', 'cccccccc');
const stamp = fc.tuple(fc.integer({ min: 1, max: 4e12 }), device).map(([ms, id]) => stampAt(ms, id));
const clock = fc.date({ noInvalidDate: true, max: new Date('9999-01-01') });

const version = (at: string, base: string | null = null, data = { at }) => {
  return { type: 'answer', id: 'a', stamp: at, base, author: 'u', editedAt: '', deleted: false, data };
};

test('an edit outranks the version that it was made on, and is no conflict, under any clock', () => {
  fc.assert(
    fc.property(stamp, clock, device, (before, now, id) => {
      const edit = version(nextStamp(now, before, id), before);
      expect(edit.stamp).toMatch(/^\d{15}-/);
      expect(merge(version(before), edit)).toEqual({ winner: edit });
    }),
    SEEDED,
  );
});

test('the order of arrival decides nothing', () => {
  fc.assert(
    fc.property(stamp, stamp, (a, b) => {
      const merged = merge(version(a), version(b));
      expect(merge(version(b), version(a))).toEqual(merged);
      expect(millisecondsOf(merged.winner.stamp)).toBe(Math.max(millisecondsOf(a), millisecondsOf(b)));
      expect(merged.lost !== undefined).toBe(a.slice(16) !== b.slice(16));
    }),
    SEEDED,
  );
});

test('a copy loses to any edit without a conflict, even one from a clock set before 1970', () => {
  const edit = version(nextStamp(new Date(-5), undefined, 'aaaaaaaa'));
  expect(merge(version(copyStamp('bbbbbbbb')), edit)).toEqual({ winner: edit });
});
