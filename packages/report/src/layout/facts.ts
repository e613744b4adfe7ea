/** The ways in which labelled values are set. */
import type { Fact } from '../content/certificate';
import { INK, MUTED, toneColour } from './colours';
import type { Design } from './design';
import { withoutStrays, type Slab } from './flow';
import { row, type Cell } from './row';
import { isBoxed, labelFill, ruled, unruled } from './ruling';
import type { Paragraph } from './typesetter';

const GUTTER_PT = 14;
const FEW_ROWS = 4;

const cell = (x: number, w: number, text: string, style: Paragraph, fill?: string): Cell => ({
  x,
  w,
  runs: [{ text, style }],
  fill,
});

/** Deals facts into rows of `across`. One too long for its column has a row to itself. */
function dealt(facts: Fact[], across: number, isLong: (fact: Fact) => boolean): Fact[][] {
  const rows: Fact[][] = [];
  for (const fact of facts) {
    const last = rows.at(-1);
    if (last && last.length < across && !isLong(fact) && !isLong(last[0]!)) last.push(fact);
    else rows.push([fact]);
  }
  return rows;
}

export function grid(design: Design, facts: Fact[]): Slab[] {
  const { type, width, body, label, theme } = design;
  const above = theme.labels === 'above';
  const across = above ? 3 : 2;
  const gutter = isBoxed(design) ? 0 : GUTTER_PT;
  const pitch = (width + gutter) / across;
  const side = above ? 0 : Math.min(92, pitch * 0.42);
  const isLong = ({ value }: Fact): boolean => type.width(value, body) > (pitch - gutter - side) * 2.6;

  return dealt(facts, across, isLong).flatMap((line) => {
    const cells = line.flatMap((fact, i): Cell[] => {
      const [x, w] = [i * pitch, line.length === 1 ? width : pitch - gutter];
      const value = { text: fact.value, style: body };
      if (above) return [{ x, w, runs: [{ text: fact.label, style: label }, value] }];
      const name = { ...label, colour: isBoxed(design) ? INK : MUTED };
      return [
        cell(x, side - gutter / 3, fact.label, name, labelFill(design)),
        { x: x + side, w: w - side, runs: [value] },
      ];
    });
    return row(type, cells, unruled(design, above ? 3.5 : 2));
  });
}

export function answers(design: Design, facts: Fact[]): Slab[] {
  const { type, width, body } = design;
  const style = ruled(design);
  const gutter = isBoxed(design) ? 0 : GUTTER_PT;
  const split = width * 0.64;
  const rows = facts.map(({ label, value, tone }) => {
    const answer = { ...body, colour: toneColour(tone), bold: true };
    if (type.width(value, answer) < (width - split) * 3.6)
      return row(type, [cell(0, split - gutter, label, body), cell(split, width - split, value, answer)], style);
    const runs = [
      { text: label, style: { ...body, colour: MUTED } },
      { text: value, style: { ...answer, bold: tone !== undefined } },
    ];
    return row(type, [{ x: 0, w: width, runs }], style);
  });
  return withoutStrays(rows, FEW_ROWS);
}

export function notes(design: Design, facts: Fact[]): Slab[] {
  const { type, width, body, label } = design;
  const side = 92;
  const style = { ...unruled(design, 2.5), leading: design.leading - 1 };
  const words = { ...body, size: body.size - 0.75 };
  const rows = facts.map(({ label: name, value }) => {
    const heading = cell(
      0,
      isBoxed(design) ? side : side - 6,
      name,
      { ...label, colour: INK, bold: true },
      labelFill(design),
    );
    return row(type, [heading, cell(side, width - side, value, words)], style);
  });
  return withoutStrays(rows, FEW_ROWS);
}

export function list(design: Design, facts: Fact[]): Slab[] {
  const style = unruled(design, 1.5);
  const { type, width, body } = design;
  return facts.flatMap(({ value, tone }) => {
    if (style.boxed || (facts.length === 1 && !tone)) return row(type, [cell(0, width, value, body)], style);
    return row(
      type,
      [cell(2, 9, '•', { ...body, colour: toneColour(tone) }), cell(12, width - 12, value, body)],
      style,
    );
  });
}

export const prose = (design: Design, text: string, style: Paragraph): Slab[] =>
  row(design.type, [cell(0, design.width, text, style)], { leading: style.size * 1.32, padY: 4 });
