/** Cells side by side. Every run of text in the flow is one of these, so that any of it can cross a page. */
import type { Slab } from './flow';
import { rect, rule, type Item } from './items';
import type { Paragraph, Typesetter } from './typesetter';

export interface Cell {
  x: number;
  w: number;
  /** One below another. */
  runs: { text: string; style: Paragraph }[];
  fill?: string;
}

export interface RowStyle {
  leading: number;
  padY?: number;
  padX?: number;
  /** The colour of a line beneath. */
  under?: string;
  underWeight?: number;
  /** The colour of a line round each cell. */
  boxed?: string;
  /** Sets short cells on the last line, as in a table's heading. */
  toFoot?: boolean;
}

/** A row of more lines than this may be split, though never within its first or last few. */
const WHOLE_LINES = 8;
const KEPT_LINES = 3;

function cuts(lines: number): [number, number][] {
  if (lines <= WHOLE_LINES) return [[0, lines]];
  const middle = Array.from({ length: lines - 2 * KEPT_LINES }, (_, i): [number, number] => [
    KEPT_LINES + i,
    KEPT_LINES + i + 1,
  ]);
  return [[0, KEPT_LINES], ...middle, [lines - KEPT_LINES, lines]];
}

export function row(type: Typesetter, cells: Cell[], style: RowStyle): Slab[] {
  const { leading, padY = 0, padX = 0, under, boxed } = style;
  const set = cells.map((cell) =>
    cell.runs.flatMap(({ text, style }) => type.wrap(text, style, cell.w - 2 * padX).map((line) => ({ line, style }))),
  );
  const count = Math.max(1, ...set.map((lines) => lines.length));
  const left = cells[0]?.x ?? 0;
  const right = Math.max(...cells.map(({ x, w }) => x + w));

  return cuts(count).map(([from, to]) => {
    const top = from === 0 ? padY : 0;
    const h = top + (to - from) * leading + (to === count ? padY : 0);
    const items: Item[] = cells.flatMap(({ x, w, fill }) => (fill ? [rect({ x, y: 0, w, h }, { fill })] : []));
    for (const [i, { x, w }] of cells.entries()) {
      const drop = style.toFoot ? count - set[i]!.length : 0;
      for (let n = from; n < to; n++) {
        const run = set[i]![n - drop];
        if (run?.line)
          items.push(type.line(run.line, run.style, x + padX, top + (n - from + 0.5) * leading, w - 2 * padX));
      }
    }
    if (boxed) {
      for (const x of [...cells.map((cell) => cell.x), right])
        items.push(rect({ x: x - 0.25, y: 0, w: 0.5, h }, { fill: boxed }));
      if (from === 0) items.push(rule(left, 0, right - left, boxed));
    }
    const closing = under ?? boxed;
    if (closing && to === count) items.push(rule(left, h, right - left, closing, style.underWeight));
    return { h, items };
  });
}
