import fc from 'fast-check';
import { expect, it } from 'vitest';
import { flow, type Slab } from './flow';
import { placed } from './items';

const [FIRST, NEXT] = [
  { top: 200, bottom: 700 },
  { top: 50, bottom: 700 },
];
const HEADING = { h: 20, items: [] };

const slabs = fc
  .array(fc.record({ h: fc.integer({ min: 5, max: 180 }), gap: fc.nat(16), keep: fc.boolean() }), {
    minLength: 1,
    maxLength: 60,
    size: 'max',
  })
  .map((all): Slab[] =>
    all.map((slab, i) => ({
      ...slab,
      repeat: [HEADING],
      items: [{ kind: 'link', url: String(i), x: 0, y: 0, w: 1, h: slab.h }],
    })),
  );

it('sets every slab once, in order, inside its page and clear of the others, with no page empty', () => {
  const property = fc.property(slabs, (all) => {
    const pages = flow(all, FIRST, NEXT).map((items) => placed(items, 'link'));
    expect(pages.flat().map(({ url }) => Number(url))).toEqual(all.map((_, i) => i));
    for (const [n, page] of pages.entries()) {
      let y = n === 0 ? FIRST.top : NEXT.top + HEADING.h;
      expect(page[0].y).toBe(y);
      for (const slab of page) {
        expect(slab.y).toBeGreaterThanOrEqual(y);
        y = slab.y + slab.h;
      }
      expect(y).toBeLessThanOrEqual(NEXT.bottom);
    }
  });
  fc.assert(property, { seed: 1 });
});

it('never parts a pair that is to be kept together', () => {
  const property = fc.property(slabs, (all) => {
    const paired = all.map((slab, i) => ({ ...slab, keep: i % 2 === 0 }));
    for (const items of flow(paired, FIRST, NEXT)) expect(Number(placed(items, 'link')[0].url) % 2).toBe(0);
  });
  fc.assert(property, { seed: 1 });
});
