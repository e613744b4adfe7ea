/** A laboratory form: compact, with solid bars and a box round everything. */
import { INK, TONES, WHITE } from '../colours';
import { moved, rect, stacked } from '../items';
import { logoIn, outcomeDisc } from './emblems';
import type { Theme } from './theme';

export const boxed: Theme = {
  typeface: 'arimo',
  marginsMm: { firstTop: 13, top: 11, bottom: 10, left: 14, right: 14 },
  photosAcross: 3,
  ruling: 'boxes',
  labels: 'beside',
  codeInset: 0,

  ornament: () => [],

  masthead(design, { name, address, contact, accreditation }) {
    const { type, width, accent, label, logo } = design;
    const room = logo ? width * 0.64 : width;
    const words = stacked(
      type.paragraph(name, { size: 15, colour: accent, bold: true }, room),
      1,
      ...[address, contact, accreditation].map((line) => type.paragraph(line, { ...label, size: 8 }, room)),
    );
    const picture = logoIn(design, { x: width * 0.68, y: 2, w: width * 0.32, h: 46 }, 'right');
    return { h: Math.max(words.h, logo ? 48 : 0) + 12, items: [...words.items, ...picture] };
  },

  title({ type, accent }, { title, reference }, width) {
    const style = { size: 10, colour: WHITE, bold: true, align: 'right' } as const;
    const taken = type.width(reference, style) + 34;
    const words = stacked(11, type.paragraph(title, { size: 15, colour: WHITE, bold: true }, width - taken, 10), 11);
    const band = rect({ x: 0, y: 0, w: width, h: words.h }, { fill: accent });
    return { h: words.h, items: [band, ...words.items, type.line(reference, style, 0, words.h / 2, width - 10)] };
  },

  verdict({ type, body }, { outcome, word, statement, detail }, width) {
    const { strong, soft } = TONES[outcome];
    const style = { size: word.length > 4 ? 14 : 21, colour: WHITE, bold: true };
    const block = type.width(word, style) + 60;
    const inner = width - block - 22;
    const words = stacked(
      type.paragraph(statement, { size: body.size + 1.5, colour: INK, bold: true }, inner),
      2,
      type.paragraph(detail, body, inner),
    );
    const h = Math.max(62, words.h + 20);
    const items = [
      rect({ x: 0.5, y: 0, w: width - 1, h }, { fill: soft, stroke: strong, width: 1 }),
      rect({ x: 0, y: 0, w: block, h }, { fill: strong }),
      outcomeDisc(outcome, 26, h / 2, 12, WHITE, strong),
      type.line(word, style, 45, h / 2),
      moved(block + 12, (h - words.h) / 2, words.items),
    ];
    return { h, items };
  },

  heading({ type, width, accent }, text) {
    const words = stacked(3, type.paragraph(text, { size: 9.5, colour: WHITE, bold: true }, width - 10, 5), 3);
    return {
      h: words.h,
      items: [rect({ x: -0.25, y: 0, w: width + 0.5, h: words.h }, { fill: accent }), ...words.items],
    };
  },
};
