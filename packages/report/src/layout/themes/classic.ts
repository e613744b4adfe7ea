/** A formal certificate: a serif, centred, in a ruled border, with numbered sections. */
import { joined, type Box } from '@airtest/domain';
import { INK, TONES } from '../colours';
import { A4, moved, rect, rule, stacked } from '../items';
import { logoIn } from './emblems';
import type { Theme } from './theme';

const inset = (by: number, w: number, h: number): Box => ({
  x: by,
  y: by,
  w: w - 2 * by,
  h: h - 2 * by,
});

/** Room for the QR code inside the frame. */
const LEAST_VERDICT_PT = 86;

export const classic: Theme = {
  typeface: 'sourceSerif',
  marginsMm: { firstTop: 18, top: 16, bottom: 14, left: 20, right: 20 },
  photosAcross: 2,
  ruling: 'open',
  labels: 'beside',
  codeInset: 14,

  ornament: ({ brand }) => [
    rect(inset(22, A4.w, A4.h), { stroke: brand, width: 1.4 }),
    rect(inset(25.5, A4.w, A4.h), { stroke: brand, width: 0.4 }),
  ],

  masthead(design, { name, address, contact, accreditation }) {
    const { type, width, accent, brand, label, logo } = design;
    const small = { ...label, align: 'centre' } as const;
    return stacked(
      logo !== undefined && { h: 48, items: logoIn(design, { x: width / 2 - 90, y: 0, w: 180, h: 42 }, 'centre') },
      type.paragraph(name, { size: logo ? 12 : 16, colour: accent, bold: true, align: 'centre' }, width),
      1,
      type.paragraph(address, small, width),
      type.paragraph(joined([contact, accreditation]), small, width),
      { h: 24, items: [rule(width / 2 - 28, 12, 56, brand, 0.9)] },
    );
  },

  title({ type, width: full }, { title, reference }, width) {
    const side = full - width;
    return stacked(
      type.paragraph(title, { size: 23, colour: INK, align: 'centre', leading: 27 }, full - 2 * side, side),
      3,
      type.paragraph(reference, { size: 10.5, colour: INK, align: 'centre' }, full),
    );
  },

  verdict({ type, body, width }, { outcome, word, statement, detail }, free) {
    const { strong } = TONES[outcome];
    // The frame takes in the QR code, so that the verdict stays in the middle of the page.
    const side = Math.max(18, width - free);
    const inner = width - 2 * side;
    const words = stacked(
      13,
      type.paragraph(word, { size: 22, colour: strong, bold: true, align: 'centre', leading: 27 }, inner, side),
      type.paragraph(
        statement.replace('. ', '.\n'),
        { size: body.size + 1.25, colour: INK, bold: true, align: 'centre' },
        inner,
        side,
      ),
      1,
      type.paragraph(detail, { ...body, align: 'centre' }, inner, side),
      17,
    );
    const h = Math.max(words.h, LEAST_VERDICT_PT);
    const frame = [
      rect(inset(0.8, width, h), { stroke: strong, width: 1.6 }),
      rect(inset(4, width, h), { stroke: strong, width: 0.4 }),
    ];
    return { h, items: [...frame, moved(0, (h - words.h) / 2, words.items)] };
  },

  heading({ type, width, accent, brand }, text, number) {
    const style = { size: 12, colour: accent, bold: true };
    const title = `${number}. ${text}`;
    const words = type.paragraph(title, style, width);
    const end = type.width(title, style) + 8;
    return { h: words.h + 4, items: [...words.items, ...(end < width ? [rule(end, 9, width - end, brand, 0.4)] : [])] };
  },
};
