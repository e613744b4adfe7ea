/** The plan, the photographs and the signatures, as slabs. */
import type { PlanDrawing } from '@airtest/domain';
import type { Captioned, Signed } from '../content/certificate';
import { MUTED, PALE } from './colours';
import type { Design } from './design';
import { drawn, framed, keyRows, planIn } from './drawings';
import { spaced, type Slab } from './flow';
import { rect, rule, type Item } from './items';
import { row } from './row';

const GUTTER_PT = 12;

const inRows = <T>(items: T[], across: number): T[][] =>
  Array.from({ length: Math.ceil(items.length / across) }, (_, i) => items.slice(i * across, (i + 1) * across));

export function plan({ type, width, room, label }: Design, drawing: PlanDrawing): Slab[] {
  const pad = 8;
  const natural = ((width - 2 * pad) * drawing.bounds.h) / drawing.bounds.w + 2 * pad;
  const h = Math.min(natural, room * 0.8, drawing.bounds.h * 0.9 + 2 * pad);
  const inside = { x: pad, y: pad, w: width - 2 * pad, h: h - 2 * pad };
  const key = keyRows(type, drawing, label, width);
  const picture = [framed({ x: 0, y: 0, w: width, h }), planIn(type, drawing, inside)];
  return [
    { h, items: picture, keep: key.length > 0 },
    ...spaced(
      7,
      key.map((line, i) => ({ ...line, keep: i < Math.min(key.length - 1, 3) })),
    ),
  ];
}

export function photos({ type, width, room, photosAcross, body, label }: Design, all: Captioned[]): Slab[] {
  const w = (width + GUTTER_PT) / photosAcross - GUTTER_PT;
  const tallest = Math.min(w * (photosAcross === 3 ? 4 / 3 : 1.1), room * 0.42);
  return inRows(all, photosAcross).flatMap((line, n) => {
    // Only a row of upright photographs is given more height than a usual one needs.
    const h = Math.min(tallest, Math.max(w * 0.75, Math.min(...line.map((photo) => (w * photo.height) / photo.width))));
    const items = line.flatMap(({ file, caption }, i): Item[] => {
      const box = { x: i * (w + GUTTER_PT), y: 0, w, h };
      return [rect(box, { fill: PALE }), { kind: 'picture', file, ...box, name: `Photo ${caption}` }];
    });
    const captions = line.map(({ caption, detail }, i) => ({
      x: i * (w + GUTTER_PT),
      w,
      runs: [
        { text: caption, style: { ...body, size: body.size - 0.5, bold: true } },
        { text: detail, style: label },
      ],
    }));
    return [
      { h, items, keep: true, gap: n > 0 ? 6 : 0 },
      ...row(type, captions, { leading: body.size * 1.18, padY: 4 }),
    ];
  });
}

export function signatures({ type, width, body, label, leading }: Design, all: Signed[]): Slab[] {
  const across = 3;
  const w = (width + 2 * GUTTER_PT) / across - 2 * GUTTER_PT;
  const h = 42;
  return inRows(all, across).flatMap((line) => {
    const left = (i: number): number => i * (w + 2 * GUTTER_PT);
    const items = line.flatMap(({ ink }, i) => [
      drawn(type, ink, { x: left(i) + 2, y: 2, w: w - 4, h: h - 5 }, 'left'),
      rule(left(i), h, w, MUTED),
    ]);
    const names = line.map(({ role, name, signedAt }, i) => ({
      x: left(i),
      w,
      runs: [
        { text: name, style: { ...body, bold: true } },
        { text: role, style: label },
        { text: `Signed ${signedAt}`, style: label },
      ],
    }));
    return [{ h, items, keep: true }, ...row(type, names, { leading: leading - 1.25, padY: 3 })];
  });
}
