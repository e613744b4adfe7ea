import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { parseQuantity, QUANTITIES } from './quantities';
import { driftPercent, fieldsNeeded, measure } from './sample';
import { dcuSamplesNeeded, enclosureSamplesNeeded } from './samples-needed';

const OPTICS = { filterDiamMm: '22', graticuleDiamUm: '100' };
const run = (flow, minutes, fibres, fields, flowEnd = flow) => ({
  flowStartLpm: flow,
  flowEndLpm: flowEnd,
  minutes,
  fibres,
  fields,
});

describe('one sample', () => {
  test('says what would settle an inconclusive sample', () => {
    expect(measure([run('2', 60, '0', 100)], OPTICS, 'hsg248').reason).toBe(
      'Too little air: needs 480 l (360 l more) and 200 fields.',
    );
    expect(measure([run('8', 60, '2', 150)], OPTICS, 'hsg248').reason).toBe('Too few fields: needs 200 (50 more).');
    expect(measure([run('2', 270, '3', 200, '1.7')], OPTICS, 'hsg248').reason).toContain('drifted by 15%');
  });

  test('drift just over 10% never reads as 10%', () => {
    expect(driftPercent({ flowStartLpm: '10', flowEndLpm: '11' })).toBeUndefined();
    expect(driftPercent({ flowStartLpm: '10', flowEndLpm: '11.001' })).toBe('10.1');
  });

  test('pooled filters add their fibres and their litre-fields', () => {
    const pooled = measure([run('8', 30, '12', 200), run('8', 30, '3', 200)], OPTICS, 'hsg248');
    expect(pooled).toEqual({
      volumeL: '480',
      calculated: '0.008',
      limit: '0.010',
      reported: '<0.010',
      verdict: 'pass',
    });
  });

  const tenths = fc.integer({ min: 1, max: 160 });
  const anyRun = fc.record({
    start: tenths,
    end: tenths,
    minutes: fc.integer({ min: 1, max: 600 }),
    halves: fc.nat(400),
    fields: fc.integer({ min: 1, max: 500 }),
  });
  const asRun = ({ start, end, minutes, halves, fields }) =>
    run(String(start / 10), minutes, String(halves / 2), fields, String(end / 10));

  test('agrees with whole-number arithmetic', () => {
    fc.assert(
      fc.property(
        anyRun,
        fc.integer({ min: 201, max: 250 }),
        fc.integer({ min: 980, max: 1020 }),
        (r, filter, graticule) => {
          const twentiethsOfLitre = BigInt((r.start + r.end) * r.minutes);
          const top = 1000n * 1000n * BigInt(r.halves) * 20n * BigInt(filter) ** 2n;
          const bottom = 2n * twentiethsOfLitre * BigInt(r.fields) * BigInt(graticule) ** 2n;
          const calculated = (2n * top + bottom) / (2n * bottom);
          const credited = twentiethsOfLitre * BigInt(Math.min(r.fields, 200));
          const limit = (960_000n * 20n + credited - 1n) / credited;
          const result = measure(
            [asRun(r)],
            { filterDiamMm: String(filter / 10), graticuleDiamUm: String(graticule / 10) },
            'hsg248',
          );
          expect(BigInt(result.calculated.replace('.', ''))).toBe(calculated);
          expect(BigInt(result.limit.replace('.', ''))).toBe(limit < 10n ? 10n : limit);
          const drifted = Math.abs(r.end - r.start) * 10 > r.start;
          expect(result.verdict).toBe(calculated >= 10n ? 'fail' : limit > 10n || drifted ? 'inconclusive' : 'pass');
        },
      ),
      { seed: 1, numRuns: 2000 },
    );
  });

  test('counting the fields that are asked for reaches the limit, and one fewer does not', () => {
    fc.assert(
      fc.property(fc.integer({ min: 60, max: 500 }), (minutes) => {
        const needed = fieldsNeeded(String(minutes * 8));
        expect(measure([run('8', minutes, '0', needed)], OPTICS, 'hsg248').verdict).toBe('pass');
        expect(measure([run('8', minutes, '0', needed - 1)], OPTICS, 'hsg248').verdict).toBe('inconclusive');
      }),
      { seed: 1 },
    );
  });
});

test.each([
  ['3', '3', 1],
  ['4', '2.5', 2],
  ['50', '3', 2],
  ['63.9', '3', 2],
  ['64', '3', 3],
  ['200', '3', 4],
  ['999', '3', 8],
  ['1000', '3', 9],
  ['500', '6', 9],
  ['10000', '2', 20],
])('an enclosure of %s m² and %s m needs %i samples', (area, height, samples) => {
  expect(enclosureSamplesNeeded(area, height)).toBe(samples);
});

test('a DCU needs a second sample from 10 m²', () => {
  expect(['9.9', '10'].map(dcuSamplesNeeded)).toEqual([1, 2]);
});

describe('F8: numbers as people type them', () => {
  test.each([
    ['flowLpm', '1,5', '1.5'],
    ['flowLpm', '1,500', '1.500'],
    ['flowLpm', ' 8 L/min', '8'],
    ['flowLpm', '.5', '0.5'],
    ['fibres', '7,5', '7.5'],
    ['fibres', '7½', '7.5'],
    ['fibres', '½', '0.5'],
    ['fibres', '', undefined],
    ['pressureHpa', '1,013', '1013'],
    ['tempC', '−2', '-2'],
  ])('%s "%s" is %s', (quantity, typed, value) => {
    expect(parseQuantity(QUANTITIES[quantity], typed)).toBe(value);
  });

  test.each([
    ['flowLpm', '1.2.3', 'is not a number'],
    ['flowLpm', '16.1', 'from 0.1 to 16 l/min'],
    ['fields', '501', 'from 1 to 500'],
    ['fields', '10.5', 'whole number'],
    ['fibres', '-1', 'from 0'],
    ['fibres', '7.3', 'steps of 0.5'],
    ['graticuleDiamUm', '97.9', 'from 98 to 102 µm'],
    ['filterDiamMm', '20', 'over 20 and at most 25 mm'],
    ['size', '1,200', 'could be 1.2 or 1200'],
  ])('%s "%s" is refused: %s', (quantity, typed, message) => {
    expect(() => parseQuantity(QUANTITIES[quantity], typed)).toThrow(message);
  });
});
