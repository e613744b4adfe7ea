/** Plans, signatures and the QR code, as vectors. */
import type { Box, Drawing, PlanDrawing } from '@airtest/domain';
import { encode } from 'uqr';
import { LINE, MUTED, WHITE } from './colours';
import { contain, moved, rect, type Align, type Item, type Stack, type TextStyle } from './items';
import type { Typesetter } from './typesetter';

export function drawn(type: Typesetter, drawing: Drawing, box: Box, align?: Align, beneath: Item[] = []): Item {
  const { bounds, marks } = drawing;
  const { x, y, w } = contain(bounds, box, align);
  const scale = w / bounds.w;
  const items = marks.map((mark): Item => {
    if (mark.kind === 'path') return mark;
    const style = { size: mark.size, colour: mark.colour, bold: mark.bold };
    const left = mark.anchor === 'middle' ? mark.x - type.width(mark.text, style) / 2 : mark.x;
    return { kind: 'text', text: type.printable(mark.text), x: left, y: mark.y, style };
  });
  return {
    kind: 'group',
    x: x - bounds.x * scale,
    y: y - bounds.y * scale,
    matrix: [scale, 0, 0, scale],
    items: [...beneath, ...items],
  };
}

export function planIn(type: Typesetter, plan: PlanDrawing, box: Box): Item {
  const traced = plan.background;
  const name = 'The picture under the site plan';
  const beneath: Item[] = traced
    ? [
        {
          kind: 'group',
          x: 0,
          y: 0,
          opacity: traced.opacity,
          items: [{ kind: 'picture', file: traced.picture.file, ...traced.box, name }],
        },
      ]
    : [];
  return drawn(type, plan, box, 'centre', beneath);
}

const SYMBOL = { w: 30, h: 16 };
const KEY_COLUMN_PT = 150;

/** A plan's key, a row at a time. */
export function keyRows(type: Typesetter, { key }: PlanDrawing, style: TextStyle, width: number): Stack[] {
  const across = Math.max(1, Math.floor(width / KEY_COLUMN_PT));
  const pitch = width / across;
  return Array.from({ length: Math.ceil(key.length / across) }, (_, line) => {
    const entries = key.slice(line * across, (line + 1) * across).map(({ symbol, text }, i) => {
      const words = type.paragraph(text, style, pitch - SYMBOL.w - 14, SYMBOL.w + 6);
      const items = [
        drawn(type, symbol, { x: 0, y: 0, ...SYMBOL }),
        moved(0, (SYMBOL.h - style.size * 1.32) / 2, words.items),
      ];
      return { h: Math.max(SYMBOL.h, words.h + 3) + 3, item: moved(i * pitch, 0, items) };
    });
    return { h: Math.max(...entries.map(({ h }) => h)), items: entries.map(({ item }) => item) };
  });
}

export const framed = (box: Box): Item => rect(box, { stroke: LINE, width: 0.6 });

/** A square of `side`, with no margin of its own. */
export function qrCode(url: string, side: number): Item[] {
  // Trying all eight masks is most of the cost of encoding, and any of them scans.
  const { data, size } = encode(url, { ecc: 'M', border: 0, maskPattern: 2 });
  let d = '';
  for (const [y, line] of data.entries()) {
    for (let x = line.indexOf(true); x >= 0;) {
      const gap = line.indexOf(false, x);
      const end = gap < 0 ? size : gap;
      d += `M${x} ${y}L${end} ${y}L${end} ${y + 1}L${x} ${y + 1}Z`;
      x = line.indexOf(true, end);
    }
  }
  const scale = side / size;
  return [
    rect({ x: -4, y: -4, w: side + 8, h: side + 8 }, { fill: WHITE }),
    { kind: 'group', x: 0, y: 0, matrix: [scale, 0, 0, scale], items: [{ kind: 'path', d, fill: '#000000' }] },
    { kind: 'link', url, x: 0, y: 0, w: side, h: side },
  ];
}

export function draftMark(type: Typesetter, page: { w: number; h: number }): Item {
  const style = { size: Math.min(page.w, page.h) / 4, colour: MUTED, bold: true, align: 'centre' } as const;
  const matrix: [number, number, number, number] = [0.8, -0.6, 0.6, 0.8];
  return {
    kind: 'group',
    x: page.w / 2,
    y: page.h / 2,
    matrix,
    opacity: 0.11,
    items: [type.line('DRAFT', style, 0, 0)],
  };
}
