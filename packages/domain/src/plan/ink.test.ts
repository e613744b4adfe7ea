import { expect, it } from 'vitest';
import { drawInk, isSignature } from './ink';

it.each([
  ['an empty pad', []],
  ['a dot', [[100, 100]]],
  [
    'dots far apart',
    [
      [10, 10, 11, 10],
      [300, 200],
      [500, 20, 500, 22],
    ],
  ],
  ['a smudge', [Array.from({ length: 60 }, (_, i) => 100 + (i % 7))]],
])('F13: %s is not a signature', (_, ink) => {
  expect(isSignature(ink)).toBe(false);
});

it('takes a cross as a signature', () => {
  expect(
    isSignature([
      [0, 0, 40, 40],
      [40, 0, 0, 40],
    ]),
  ).toBe(true);
});

it('draws every stroke, the dot of an i included', () => {
  const { marks, bounds } = drawInk([
    [10, 50, 10, 50, 60, 90, 200, 50],
    [100, 20],
  ]);
  expect(marks).toMatchObject([{ stroke: expect.any(String) }, { fill: expect.any(String) }]);
  expect(JSON.stringify(marks)).not.toContain('NaN');
  expect(bounds.y).toBeLessThan(20);
  expect(bounds.x + bounds.w).toBeGreaterThan(200);
});
