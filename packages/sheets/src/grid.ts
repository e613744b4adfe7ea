/** A workbook's number or date has a value, and a way of being shown: `7` may show as `007`. */
export type Cell = string | { value: string; shown: string };

export interface GridRow {
  /** As the user's editor or spreadsheet numbers it. */
  line: number;
  cells: (Cell | undefined)[];
}

/** One sheet of a workbook, or the whole of a text file. */
export interface Grid {
  sheet?: string;
  /** Set for a text file. */
  separator?: string;
  rows: GridRow[];
}

export const LIMITS = { fileMb: 10, unpackedMb: 100, rows: 50_000, headingWithinRows: 50 } as const;

export const MB = 1024 * 1024;

export const valueOf = (cell: Cell | undefined): string => (typeof cell === 'object' ? cell.value : (cell ?? ''));

export const shownAs = (cell: Cell | undefined): string => (typeof cell === 'object' ? cell.shown : (cell ?? ''));
