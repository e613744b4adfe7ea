import { Refusal } from '@airtest/domain';
import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import Papa from 'papaparse';
import { LIMITS, valueOf, type Grid, type GridRow } from './grid';

const SEPARATORS = [',', ';', '\t', '|'];

/** Takes off the marks that say a cell is text: `="007"`, `'=1+1`, and quotation marks that follow a space. */
const unguarded = (cell: string): string => cell.replace(/^(?:=| +)"(.*)" *$|^'(?=\s*[=+\-@])/, '$1');

function parse(text: string, separator: string, preview = 0): { rows: GridRow[]; brokenQuoteLine?: number } {
  const { data, errors } = Papa.parse<string[]>(text, { delimiter: separator, newline: '\n', preview });
  let next = 1;
  const rows = data.map((cells) => {
    const line = next;
    next += cells.join('').split('\n').length;
    return { line, cells: cells.map(unguarded) };
  });
  return { rows, brokenQuoteLine: errors[0] && (rows[errors[0].row ?? 0]?.line ?? next) };
}

/**
 * A text file as a grid. The separator is the one under which `score` finds the most headings, since counting
 * separators is misled by titles and decimal commas.
 */
export function csvGrid(bytes: Uint8Array, score: (rows: GridRow[]) => number): Grid {
  const text = legacyHookDecode(bytes).replace(/\r\n?/g, '\n');
  const scores = SEPARATORS.map((separator) => score(parse(text, separator, LIMITS.headingWithinRows).rows));
  const best = Math.max(...scores);
  const separator = SEPARATORS[scores.indexOf(best)] ?? ',';
  const { rows, brokenQuoteLine } = parse(text, separator);
  if (brokenQuoteLine && best > 0) throw new Refusal(`Line ${brokenQuoteLine}: a quotation mark is not closed.`);
  return { separator, rows: rows.filter((row) => row.cells.some((cell) => valueOf(cell).trim())) };
}
