import { LIMITS, shownAs, type GridRow } from './grid';

export interface Column {
  /** Best first: where two columns match, the earlier spelling is taken. */
  headings: string[];
  /** May follow a heading. Any other unit is not matched, so that hours are never read as minutes. */
  units?: string[];
}

export type Columns<K extends string> = Record<K, Column>;

export interface HeadingRow<K extends string> {
  /** Its place among the grid's rows. */
  index: number;
  positions: Partial<Record<K, number>>;
  /** A heading that two columns share. */
  repeated?: string;
}

/** Text without its case, spaces and punctuation: `Calibrated until:` and `calibratedUntil` are one spelling. */
export const spelling = (text: string): string =>
  text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[μ\uFFFD](?=m)/g, 'u')
    .replace(/[^a-z0-9]/g, '');

/** Gives the function that finds, near the top of a grid, the row with the most of these columns' headings. */
export function headingFinder<K extends string>(columns: Columns<K>): (rows: GridRow[]) => HeadingRow<K> | undefined {
  const known = new Map<string, { key: K; rank: number }>();
  for (const [key, { headings, units = [] }] of Object.entries<Column>(columns)) {
    const endings = ['', ...units, ...units.map((unit) => `in ${unit}`)];
    [key, ...headings].forEach((heading, rank) => {
      for (const text of endings.map((ending) => spelling(heading + ending)))
        if (!known.has(text)) known.set(text, { key: key as K, rank });
    });
  }

  function match({ cells }: GridRow, index: number): HeadingRow<K> {
    const row: HeadingRow<K> = { index, positions: {} };
    const found = cells.flatMap((cell, position) => {
      const column = known.get(spelling(shownAs(cell)));
      return column ? [{ ...column, position, text: shownAs(cell).trim() }] : [];
    });
    for (const { key, rank, position, text } of found) {
      if (found.some((other) => other.key === key && other.rank < rank)) continue;
      if (key in row.positions) row.repeated = text;
      row.positions[key] = position;
    }
    return row;
  }

  return (rows) =>
    rows
      .slice(0, LIMITS.headingWithinRows)
      .map(match)
      .reduce<HeadingRow<K> | undefined>(
        (best, row) => (headingCount(row) > headingCount(best) ? row : best),
        undefined,
      );
}

export const headingCount = (row: HeadingRow<string> | undefined): number => Object.keys(row?.positions ?? {}).length;
