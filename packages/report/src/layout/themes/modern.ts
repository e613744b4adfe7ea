/** Open and quiet: a large title, a tinted verdict, hairlines. */
import { smoothPath } from '@airtest/domain';
import { INK, MUTED, TONES, WHITE } from '../colours';
import { A4, moved, rect, rule, stacked } from '../items';
import { logoIn, outcomeDisc } from './emblems';
import type { Theme } from './theme';

function roundedBox(w: number, h: number): string {
  const corners = [
    [w / 2, 0],
    [w, 0],
    [w, h],
    [0, h],
    [0, 0],
    [w / 2, 0],
  ] as const;
  return `${smoothPath(
    corners.map(([x, y]) => ({ x, y })),
    7,
  )} Z`;
}

export const modern: Theme = {
  typeface: 'sourceSans',
  marginsMm: { firstTop: 15, top: 13, bottom: 11, left: 17, right: 17 },
  photosAcross: 2,
  ruling: 'hairlines',
  labels: 'above',
  codeInset: 0,

  ornament: ({ brand }) => [rect({ x: 0, y: 0, w: A4.w, h: 7 }, { fill: brand })],

  masthead(design, { name, address, contact, accreditation }) {
    const { type, width, accent, label, logo } = design;
    const half = width * 0.55;
    const small = { ...label, align: 'right' } as const;
    const right = stacked(
      logo !== undefined && type.paragraph(name, { ...small, size: 10.5, colour: INK, bold: true }, half),
      ...[address, contact, accreditation].map((line) => type.paragraph(line, small, half)),
    );
    const left = logo
      ? { h: 46, items: logoIn(design, { x: 0, y: 0, w: width * 0.36, h: 46 }, 'left') }
      : type.paragraph(name, { size: 15, colour: accent, bold: true, leading: 17 }, width - half - 12);
    return { h: Math.max(left.h, right.h) + 24, items: [...left.items, moved(width - half, 0, right.items)] };
  },

  title: ({ type }, { title, reference }, width) =>
    stacked(
      type.paragraph(title, { size: 23, colour: INK, bold: true, leading: 26 }, width),
      2,
      type.paragraph(reference, { size: 11.5, colour: MUTED }, width),
    ),

  verdict({ type, body }, { outcome, word, statement, detail }, width) {
    const { strong, soft } = TONES[outcome];
    const [left, inner] = [62, width - 62 - 14];
    const words = stacked(
      11,
      type.paragraph(word, { size: 22, colour: strong, bold: true, leading: 26 }, inner, left),
      type.paragraph(statement, { size: body.size + 1.25, colour: INK, bold: true }, inner, left),
      1,
      type.paragraph(detail, body, inner, left),
      13,
    );
    const panel = { kind: 'path', d: roundedBox(width, words.h), fill: soft } as const;
    return { h: words.h, items: [panel, outcomeDisc(outcome, 32, words.h / 2, 17, strong, WHITE), ...words.items] };
  },

  heading({ type, width, accent, brand }, text) {
    const words = type.paragraph(text, { size: 12.5, colour: accent, bold: true }, width);
    return { h: words.h + 6, items: [...words.items, rule(0, words.h + 2, width, brand, 0.9)] };
  },
};
