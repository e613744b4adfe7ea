/** Breaks a column of slabs into pages. */
import { moved, type Item, type Stack } from './items';

/** The smallest thing that a page break never cuts. */
export interface Slab extends Stack {
  /** Space above, dropped at the top of a page. */
  gap?: number;
  /** Stays on a page with the slab that follows. */
  keep?: boolean;
  /** The headings to repeat above it when it starts a page. */
  repeat?: Stack[];
}

interface Span {
  top: number;
  bottom: number;
}

/** A run of kept slabs taller than this share of a page is broken rather than leave a large hole. */
const TALLEST_KEPT = 0.9;

/** The items of each page, from x = 0. */
export function flow(slabs: Slab[], first: Span, next: Span): Item[][] {
  const kept = slabs.map(({ h }) => h);
  for (let i = slabs.length - 2; i >= 0; i--) if (slabs[i]!.keep) kept[i]! += (slabs[i + 1]!.gap ?? 0) + kept[i + 1]!;
  const tallest = (next.bottom - next.top) * TALLEST_KEPT;

  // Where a run must be broken, a heading still stays with its first row, and a photograph with its caption.
  const withFollowers = (i: number, count: number): number => {
    const following = count > 0 && slabs[i]!.keep ? slabs[i + 1] : undefined;
    return slabs[i]!.h + (following ? (following.gap ?? 0) + withFollowers(i + 1, count - 1) : 0);
  };

  const pages: Item[][] = [[]];
  let { top: y, bottom } = first;
  let fresh = true;
  const put = ({ h, items }: Stack): void => {
    pages.at(-1)!.push(moved(0, y, items));
    y += h;
  };
  for (const [i, slab] of slabs.entries()) {
    const gap = fresh ? 0 : (slab.gap ?? 0);
    const midRun = slabs[i - 1]?.keep;
    const needs = midRun ? withFollowers(i, 1) : kept[i]! > tallest ? withFollowers(i, 2) : kept[i]!;
    if (!fresh && y + gap + needs > bottom) {
      pages.push([]);
      ({ top: y, bottom } = next);
      slab.repeat?.forEach(put);
    } else y += gap;
    put(slab);
    fresh = false;
  }
  return pages;
}

export const spaced = (gap: number, slabs: Slab[]): Slab[] => slabs.map((slab, i) => (i ? slab : { ...slab, gap }));

export const keptWithNext = (slabs: Slab[]): Slab[] =>
  slabs.map((slab, i) => (i === slabs.length - 1 ? { ...slab, keep: true } : slab));

export const under = (heading: Stack, slabs: Slab[]): Slab[] =>
  slabs.map((slab) => ({ ...slab, repeat: [heading, ...(slab.repeat ?? [])] }));

/** Rows one after another. A page never has only the first or only the last, and a few rows are not parted at all. */
export function withoutStrays(rows: Slab[][], few: number): Slab[] {
  const holds = (n: number): boolean => n < rows.length - 1 && (rows.length <= few || n === 0 || n === rows.length - 2);
  return rows.flatMap((slabs, n) => (holds(n) ? keptWithNext(slabs) : slabs));
}
