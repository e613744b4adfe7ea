import Papa from 'papaparse';

/** A string is always text, whatever it looks like. A decimal is a number that keeps its digits, such as `0.010`. */
export type ExportCell = string | number | { decimal: string } | null | undefined;

export interface ExportSheet {
  name: string;
  headings: string[];
  rows: ExportCell[][];
}

/** What makes a spreadsheet program run a CSV cell as a formula. */
const FORMULA = /^(\s*[=+\-@]|[\t\r])/;

function csvCell(cell: ExportCell): string {
  if (typeof cell === 'string') return FORMULA.test(cell) ? `'${cell}` : cell;
  return typeof cell === 'number' ? String(cell) : (cell?.decimal ?? '');
}

const csvText = (rows: ExportCell[][]): string =>
  rows.length > 0 ? `${Papa.unparse(rows.map((row) => row.map(csvCell)))}\r\n` : '';

/** UTF-8 with a byte-order mark, without which Excel garbles `µm`. */
export function writeCsv({ headings, rows }: Omit<ExportSheet, 'name'>): Uint8Array<ArrayBuffer> {
  return new TextEncoder().encode(`\uFEFF${csvText([headings, ...rows])}`);
}

/** More rows, for the end of a file that `writeCsv` began. */
export const writeCsvRows = (rows: ExportCell[][]): Uint8Array<ArrayBuffer> => new TextEncoder().encode(csvText(rows));

/** An Excel workbook with one sheet for each table. */
export async function writeWorkbook(sheets: ExportSheet[]): Promise<Uint8Array<ArrayBuffer>> {
  const { workbookBytes } = await import('./workbook');
  return workbookBytes(sheets);
}
