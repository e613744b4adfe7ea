import fc from 'fast-check';
import { expect, test } from 'vitest';
import { worstAverage } from './exposure';

test('unsampled time is no exposure, or the same as sampled', () => {
  const hour = [{ start: 0, end: 60, fml: '0.200' }];
  expect(worstAverage(hour, 240, 'none')).toBe('0.050');
  expect(worstAverage(hour, 240, 'same')).toBe('0.200');
});

test('takes the worst four hours of a longer shift', () => {
  const shift = [
    { start: 0, end: 180, fml: '0.010' },
    { start: 180, end: 300, fml: '0.200' },
    { start: 300, end: 480, fml: '0.050' },
  ];
  expect(worstAverage(shift, 240, 'none')).toBe('0.125');
  expect(worstAverage(shift, 10, 'none')).toBe('0.200');
});

test('agrees with trying every period minute by minute', () => {
  const exposure = fc.record({ start: fc.nat(500), length: fc.integer({ min: 1, max: 200 }), milli: fc.nat(900) });
  fc.assert(
    fc.property(
      fc.array(exposure, { minLength: 1, maxLength: 5 }),
      fc.constantFrom(10, 240),
      fc.constantFrom('none', 'same'),
      (list, period, unsampled) => {
        const minutes = Array.from({ length: 1000 }, (_, minute) => {
          const running = list.filter(({ start, length }) => start <= minute && minute < start + length);
          return running.length > 0 ? Math.max(...running.map(({ milli }) => milli)) : undefined;
        });
        const sampled = minutes.filter((milli) => milli !== undefined);
        const fill = unsampled === 'same' ? sampled.reduce((a, b) => a + b) : 0;
        const first = minutes.findIndex((milli) => milli !== undefined);
        const last = Math.max(first, minutes.findLastIndex((milli) => milli !== undefined) + 1 - period);
        let worst = 0;
        for (let from = first; from <= last; from += 1) {
          const dose = minutes
            .slice(from, from + period)
            .reduce((total, milli) => total + (milli === undefined ? fill : milli * sampled.length), 0);
          worst = Math.max(worst, dose);
        }
        const bottom = sampled.length * period;
        const exposures = list.map(({ start, length, milli }) => ({
          start,
          end: start + length,
          fml: (milli / 1000).toFixed(3),
        }));
        expect(worstAverage(exposures, period, unsampled)).toBe(
          (Math.floor((2 * worst + bottom) / (2 * bottom)) / 1000).toFixed(3),
        );
      },
    ),
    { seed: 2, numRuns: 200 },
  );
});
