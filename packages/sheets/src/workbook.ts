/** The only module that loads the Excel library, which is large. Others reach it by `import()`. */
import { Refusal } from '@airtest/domain';
import { read, SSF, utils, write, type CellObject, type WorkBook, type WorkSheet } from '@e965/xlsx';
import { unzipSync } from 'fflate';
import { LIMITS, MB, type Cell, type Grid, type GridRow } from './grid';
import type { ExportCell, ExportSheet } from './write';

function checkUnpackedSize(bytes: Uint8Array): void {
  let total = 0;
  unzipSync(bytes, {
    filter: ({ originalSize }) => {
      total += originalSize;
      return false;
    },
  });
  if (total > LIMITS.unpackedMb * MB)
    throw new Refusal(`The workbook holds over ${LIMITS.unpackedMb} MB. Copy the table into a new workbook.`);
}

function open(bytes: Uint8Array, zipped: boolean): WorkBook {
  try {
    if (zipped) checkUnpackedSize(bytes);
    return read(bytes, {
      type: 'array',
      dense: true,
      cellNF: true,
      cellText: false,
      cellHTML: false,
      sheetStubs: true,
    });
  } catch (error) {
    if (error instanceof Refusal) throw error;
    if (/password|encrypt/i.test(String(error)))
      throw new Refusal('The workbook has a password. Save a copy without one.');
    throw new Refusal('The file is damaged or is not a spreadsheet. Save it again as an Excel workbook or CSV.');
  }
}

/** A date cell is a count of days. It is spelt out here, so that no time zone or day-month order can touch it. */
function dateText(days: number, date1904: boolean): string {
  const pattern = days < 1 ? 'hh:mm:ss' : Number.isInteger(days) ? 'yyyy-mm-dd' : 'yyyy-mm-dd hh:mm:ss';
  return SSF.format(pattern, days, { date1904 });
}

function cellOf(cell: CellObject, date1904: boolean): Cell {
  if (cell.t === 'e') return utils.format_cell(cell) || '#ERROR';
  // A formula that was never worked out must not pass for an empty cell.
  if (cell.t === 'z' || cell.v === undefined) return cell.f ? `=${cell.f}` : '';
  if (typeof cell.v !== 'number') return String(cell.v);
  const format = String(cell.z ?? 'General');
  if (SSF.is_date(format)) return dateText(cell.v, date1904) || String(cell.v);
  // Excel itself keeps 15 digits; the rest is the noise of binary fractions.
  const value = String(Number(cell.v.toPrecision(15)));
  return format === 'General' ? value : { value, shown: utils.format_cell(cell) };
}

function rowsOf(sheet: WorkSheet, date1904: boolean): GridRow[] {
  const data = (sheet['!data'] ?? []) as CellObject[][];
  const rows = data.map((cells, index) => ({
    line: index + 1,
    cells: cells.map((cell) => cellOf(cell, date1904)),
  }));
  // A cell merged down a column applies to each row that it spans.
  for (const { s: first, e: last } of sheet['!merges'] ?? []) {
    const merged = rows[first.r]?.cells[first.c];
    if (merged) rows.slice(first.r + 1, last.r + 1).forEach((row) => (row.cells[first.c] = merged));
  }
  return rows.filter((row) => row.cells.some(Boolean));
}

/** The sheets that the user can see. */
export function workbookGrids(bytes: Uint8Array, zipped: boolean): Grid[] {
  const { SheetNames, Sheets, Workbook } = open(bytes, zipped);
  return SheetNames.filter((_, index) => !Workbook?.Sheets?.[index]?.Hidden).map((sheet) => ({
    sheet,
    rows: rowsOf(Sheets[sheet] ?? {}, Boolean(Workbook?.WBProps?.date1904)),
  }));
}

/** Excel reads `_x0041_` in a cell as `A` unless its first underscore is itself escaped. */
const literal = (text: string): string => text.replace(/_(?=x[0-9a-f]{4}_)/gi, '_x005F_');

function exportedCell(cell: ExportCell): CellObject | undefined {
  if (cell === null || cell === undefined || cell === '') return undefined;
  if (typeof cell === 'string') return { t: 's', v: literal(cell), z: '@' };
  if (typeof cell === 'number') return { t: 'n', v: cell };
  return { t: 'n', v: Number(cell.decimal), z: cell.decimal.replace(/^-?\d+/, '0').replace(/\d/g, '0') };
}

const COLUMN_WIDTH = { min: 8, max: 50, rowsMeasured: 200 };

export function workbookBytes(sheets: ExportSheet[]): Uint8Array<ArrayBuffer> {
  const book = utils.book_new();
  for (const { name, headings, rows } of sheets) {
    const cells = [headings, ...rows].map((row) => row.map(exportedCell));
    const sheet = utils.aoa_to_sheet(cells, { dense: true });
    const measured = cells.slice(0, COLUMN_WIDTH.rowsMeasured);
    sheet['!cols'] = headings.map((_, column) => {
      const widest = Math.max(COLUMN_WIDTH.min, ...measured.map((row) => String(row[column]?.v ?? '').length));
      return { wch: Math.min(COLUMN_WIDTH.max, widest + 3) };
    });
    if (sheet['!ref']) sheet['!autofilter'] = { ref: sheet['!ref'] };
    utils.book_append_sheet(book, sheet, name);
  }
  return new Uint8Array(write(book, { type: 'array', bookType: 'xlsx', bookSST: true, compression: true }));
}
