import { Refusal } from '@airtest/domain';
import { csvGrid } from './csv';
import { LIMITS, MB, shownAs, type Grid, type GridRow } from './grid';
import { headingCount, headingFinder, spelling, type Columns, type HeadingRow } from './headings';
import { describePlace, Row, tidy, type Place, type Problem } from './row';
import { WORKBOOK_TYPE } from './media-types';

export interface TableFormat<K extends string, T> {
  columns: Columns<K>;
  /** The column that names each row. */
  label: K;
  /** The needed headings that a sheet lacks. */
  missing(has: (key: K) => boolean, sheet: string | undefined): string[];
  /** Throws a `Refusal` whose field is the column at fault. */
  read(row: Row<K>): T;
}

export interface Table<T> {
  rows: { place: Place; value: T }[];
  problems: Problem[];
  /** What was passed over that the user might have expected to be read. */
  notes: string[];
}

/** Awaited between batches of rows, which lets a screen draw. */
export type OnProgress = (done: number, total: number) => void | Promise<void>;

/** For a file picker. Windows and Android each have their own names for a CSV file. */
export const SHEET_TYPES = [
  'text/csv',
  'text/comma-separated-values',
  'text/tab-separated-values',
  'text/plain',
  'application/vnd.ms-excel',
  'application/vnd.oasis.opendocument.spreadsheet',
  WORKBOOK_TYPE,
];

const BATCH_ROWS = 500;
const ZIP = [0x50, 0x4b, 0x03, 0x04];
const OLD_EXCEL = [0xd0, 0xcf, 0x11, 0xe0];
const SUMMARY = /^((grand|sub)?totals?|average|mean|sum)$/;

export function checkFileSize(bytes: number): void {
  if (bytes > LIMITS.fileMb * MB)
    throw new Refusal(`The file is over ${LIMITS.fileMb} MB. Split it into smaller files.`);
}

async function gridsOf(bytes: Uint8Array, score: (rows: GridRow[]) => number): Promise<Grid[]> {
  checkFileSize(bytes.length);
  const startsWith = (mark: number[]): boolean => mark.every((byte, index) => bytes[index] === byte);
  const grids =
    startsWith(ZIP) || startsWith(OLD_EXCEL)
      ? (await import('./workbook')).workbookGrids(bytes, startsWith(ZIP))
      : [csvGrid(bytes, score)];
  return grids.filter((grid) => grid.rows.length > 0);
}

function headingFault<K extends string>(
  format: TableFormat<K, unknown>,
  { sheet, rows }: Grid,
  heading: HeadingRow<K> | undefined,
): string | undefined {
  const missing = format.missing((key) => key in (heading?.positions ?? {}), sheet).join(', ');
  if (!heading) return `No row of headings was found. The columns needed are ${missing}.`;
  const line = rows[heading.index]?.line;
  if (missing) return `The headings on line ${line} have no column for ${missing}.`;
  return heading.repeated && `Two columns on line ${line} are headed "${heading.repeated}". Rename or remove one.`;
}

/** Rules, rows of units, and headings repeated for a new page. */
function isFurniture<K extends string>(columns: Columns<K>, keys: [K, number][], row: GridRow, top: GridRow): boolean {
  return keys.every(([key, position]) => {
    const text = shownAs(row.cells[position]);
    if (/^[\s\-–—_=*`]*$/.test(text) || text === shownAs(top.cells[position])) return true;
    return columns[key].units?.some((unit) => spelling(unit) === spelling(text));
  });
}

function rowReader<K extends string, T>(
  format: TableFormat<K, T>,
  grid: Grid,
  { index, positions }: HeadingRow<K>,
  table: Table<T>,
  nameSheet: boolean,
): (row: GridRow) => void {
  const top = grid.rows[index] as GridRow;
  const keys = Object.entries(positions) as [K, number][];
  return (row) => {
    const place = { ...(nameSheet && { sheet: grid.sheet }), line: row.line };
    if (isFurniture(format.columns, keys, row, top)) return;
    const label = shownAs(row.cells[positions[format.label] ?? 0]);
    if (SUMMARY.test(spelling(label)))
      return void table.notes.push(`${describePlace(place)} ("${tidy(label)}") was left out as a summary.`);
    try {
      if (grid.separator === ',' && row.cells.slice(top.cells.length).some((cell) => shownAs(cell).trim()))
        throw new Refusal('There are more values than headings. Put quotation marks round a value that has a comma.');
      table.rows.push({ place, value: format.read(new Row(place, grid.sheet, row.cells, positions)) });
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      const column = error.field && (tidy(shownAs(top.cells[positions[error.field as K] ?? -1])) || error.field);
      table.problems.push({ ...place, ...(column && { column }), message: error.message });
    }
  };
}

/**
 * Reads every sheet that has the format's headings. A fault of the whole file is thrown as a `Refusal`; a bad row is a
 * `Problem`, so that the user sees them all at once.
 */
export async function readTable<K extends string, T>(
  bytes: Uint8Array,
  format: TableFormat<K, T>,
  onProgress?: OnProgress,
): Promise<Table<T>> {
  const findHeadings = headingFinder(format.columns);
  const sheets = (await gridsOf(bytes, (rows) => headingCount(findHeadings(rows)))).map((grid) => {
    const heading = findHeadings(grid.rows);
    return { grid, heading, fault: headingFault(format, grid, heading) };
  });
  const [likeliest] = [...sheets].sort((a, b) => headingCount(b.heading) - headingCount(a.heading));
  if (!likeliest) throw new Refusal('The file is empty.');
  if (sheets.every(({ fault }) => fault))
    throw new Refusal(`${sheets.length > 1 ? `Sheet "${likeliest.grid.sheet}": ` : ''}${likeliest.fault}`);

  const table: Table<T> = { rows: [], problems: [], notes: [] };
  const work = sheets.flatMap(({ grid, heading, fault }) => {
    if (fault || !heading) {
      table.notes.push(`Sheet "${grid.sheet}" was left out. ${fault}`);
      return [];
    }
    const read = rowReader(format, grid, heading, table, sheets.length > 1);
    return grid.rows.slice(heading.index + 1).map((row) => ({ read, row }));
  });
  if (work.length > LIMITS.rows)
    throw new Refusal(`The file has over ${LIMITS.rows.toLocaleString('en-GB')} rows. Split it into smaller files.`);
  for (let done = 0; done < work.length; done += BATCH_ROWS) {
    await onProgress?.(done, work.length);
    for (const { read, row } of work.slice(done, done + BATCH_ROWS)) read(row);
  }
  if (table.rows.length + table.problems.length === 0) throw new Refusal('There are no rows below the headings.');
  return table;
}
