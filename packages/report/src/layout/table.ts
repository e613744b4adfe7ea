import type { Column, TableRow } from '../content/certificate';
import { INK, LINE, MUTED, toneColour } from './colours';
import type { Design } from './design';
import { keptWithNext, under, withoutStrays, type Slab } from './flow';
import { rule, stacked } from './items';
import { row, type Cell, type RowStyle } from './row';
import { isBoxed, labelFill, ruled } from './ruling';
import type { Paragraph } from './typesetter';

const total = (values: number[]): number => values.reduce((sum, value) => sum + value, 0);

/** A word wider than this is split rather than allowed to squeeze the other columns. */
const WIDEST_WORD_PT = 84;
const SMALLEST_SCALE = 0.62;
const GUTTER_PT = 10;
const EXTRA_GUTTER_PT = 7;
/** A table of no more rows than this is not split across pages. */
const SHORT_TABLE = 5;

/** Words that start just after a column of figures would seem to belong to it. */
const followsFigures = (columns: Column[], i: number): boolean =>
  columns[i - 1]?.kind === 'figure' && columns[i]!.kind !== 'figure';

/** A unit goes on a line of its own. */
const titleLines = ({ title }: Column): string[] => title.split(/ (?=\([^)]*\)$)/);

interface Fit {
  widths: number[];
  /** Type and gutters shrink together when the columns would not otherwise fit. */
  scale: number;
}

function fit({ type, width, body, label }: Design, columns: Column[], rows: TableRow[]): Fit {
  const heading = { ...label, bold: true };
  const needs = columns.map((column, i) => {
    const texts = [...new Set(rows.map(({ cells }) => cells[i]!))];
    const style = { ...body, bold: column.strong || rows.some(({ tones }) => tones?.[i]) };
    const words = Math.max(
      type.widestWord(column.title, heading),
      ...texts.map((text) => type.widestWord(text, style)),
    );
    const gutter = GUTTER_PT + (followsFigures(columns, i) ? EXTRA_GUTTER_PT : 0);
    const least = Math.min(words, WIDEST_WORD_PT) + gutter;
    const widest = Math.max(
      type.width(titleLines(column)[0]!, heading),
      ...texts.map((text) => type.width(text, style)),
    );
    return { least, most: Math.max(least, widest + gutter) };
  });
  const [least, most] = [total(needs.map((need) => need.least)), total(needs.map((need) => need.most))];
  if (least >= width) {
    const scale = width / least;
    return { widths: needs.map((need) => need.least * scale), scale: Math.max(scale, SMALLEST_SCALE) };
  }
  // Short columns are served first, so that only the long ones wrap.
  const widths = needs.map((need) => need.least);
  let spare = width - least;
  const wants = needs
    .map((need, i) => ({ i, more: need.most - need.least }))
    .sort((a, b) => a.more - b.more || a.i - b.i);
  for (const [served, { i, more }] of wants.entries()) {
    const given = Math.min(more, spare / (wants.length - served));
    widths[i]! += given;
    spare -= given;
  }
  const weights = columns.map(({ kind }) => (kind === 'prose' ? 3 : 1));
  const share = most < width ? spare / total(weights) : 0;
  return { widths: widths.map((each, i) => each + share * weights[i]!), scale: 1 };
}

export function table(design: Design, columns: Column[], rows: TableRow[]): Slab[] {
  const { type, width, body, label, theme } = design;
  const { widths, scale } = fit(design, columns, rows);
  const boxes = isBoxed(design);
  const gutter = GUTTER_PT * scale;
  const base: RowStyle = { ...ruled(design), padX: boxes ? gutter / 2 : 0 };

  const cells = (texts: string[], styleOf: (i: number) => Paragraph, fill?: string): Cell[] =>
    columns.map(({ kind }, i) => {
      const style = styleOf(i);
      const align = kind === 'figure' ? 'right' : 'left';
      // Without boxes the outer columns line up with the page's margins.
      const extra = followsFigures(columns, i) ? EXTRA_GUTTER_PT * scale : 0;
      const [before, after] = boxes
        ? [0, 0]
        : [i === 0 ? 0 : gutter / 2 + extra, i === columns.length - 1 ? 0 : gutter / 2];
      const runs = [{ text: texts[i]!, style: { ...style, size: style.size * scale, align } as const }];
      return { x: total(widths.slice(0, i)) + before, w: widths[i]! - before - after, runs, fill };
    });

  const titles = columns.map((column) => titleLines(column).join('\n'));
  const titleStyle = { ...label, bold: true, colour: theme.ruling === 'hairlines' ? MUTED : INK };
  const titleRow = { ...base, leading: label.size * 1.25, padY: 3.5, toFoot: true, under: boxes ? undefined : MUTED };
  const heading = stacked(
    ...row(
      type,
      cells(titles, () => titleStyle, labelFill(design)),
      titleRow,
    ),
  );
  if (theme.ruling === 'open') heading.items.push(rule(0, 0, width, INK, 0.8));

  const lines = rows.map(({ cells: texts, tones, note }, n) => {
    const last = n === rows.length - 1;
    const line = theme.ruling === 'open' && last ? { under: INK, underWeight: 0.8 } : boxes ? {} : { under: LINE };
    const styleOf = (i: number): Paragraph => ({ ...body, bold: columns[i]!.strong, colour: toneColour(tones?.[i]) });
    const figures = row(type, cells(texts, styleOf), { ...base, ...(note ? { under: undefined } : line) });
    const from = boxes || columns.length === 1 ? 0 : Math.min(widths[0]! + gutter / 2, width / 4);
    const remark = [{ x: from, w: width - from, runs: [{ text: note ?? '', style: label }] }];
    const remarks = note
      ? row(type, remark, { ...base, leading: label.size * 1.3, padY: boxes ? 2.5 : 0, under: undefined })
      : [];
    const foot = note && line.under ? [{ h: 3, items: [rule(0, 3, width, line.under, line.underWeight ?? 0.4)] }] : [];
    return note ? [...keptWithNext(figures), ...(foot.length > 0 ? keptWithNext(remarks) : remarks), ...foot] : figures;
  });
  return [{ ...heading, keep: true }, ...under(heading, withoutStrays(lines, SHORT_TABLE))];
}
