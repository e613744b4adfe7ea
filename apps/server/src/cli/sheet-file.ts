import { Refusal } from '@airtest/domain';
import { checkFileSize, describeProblem, type Table } from '@airtest/sheets';
import { readFile, stat } from 'node:fs/promises';
import { whatIsAt } from './paths';

const PROBLEMS_SHOWN = 100;

/** The rows of a file, or a refusal that lists its bad ones. Notes go to standard error, clear of the JSON. */
export async function readSheetFile<T>(path: string, read: (bytes: Uint8Array) => Promise<Table<T>>): Promise<T[]> {
  if ((await whatIsAt(path)) !== 'file') throw new Refusal(`There is no file at ${path}.`);
  checkFileSize((await stat(path)).size);
  const { rows, problems, notes } = await read(await readFile(path));
  for (const note of notes) console.error(note);
  if (problems.length === 0) return rows.map(({ value }) => value);
  const lines = problems.slice(0, PROBLEMS_SHOWN).map(describeProblem);
  if (problems.length > lines.length) lines.push(`And ${problems.length - lines.length} more.`);
  const count = problems.length === 1 ? 'a bad row' : `${problems.length} bad rows`;
  throw new Refusal([`${path} has ${count}, so none of it was used.`, ...lines].join('\n'));
}

/** Lines up rows of text under their headings. */
export function printTable(headings: string[], rows: string[][]): void {
  const widths = headings.map(({ length }, at) => rows.reduce((most, row) => Math.max(most, row[at]!.length), length));
  const line = (cells: string[]): string =>
    cells
      .map((cell, at) => cell.padEnd(widths[at]!))
      .join('  ')
      .trimEnd();
  console.log([headings, ...rows].map(line).join('\n'));
}

/** An array with one item on each line, which suits both programs and `diff`. */
export function printJson(items: object[]): void {
  console.log(`[\n${items.map((item) => `  ${JSON.stringify(item)}`).join(',\n')}\n]`);
}
