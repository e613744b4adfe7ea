import { utils, write, type BookType, type WorkSheet } from '@e965/xlsx';
import { readFileSync } from 'node:fs';

export const fixture = (name: string) => readFileSync(new URL(name, import.meta.url));

export const utf8 = (...lines: string[]) => Buffer.from(lines.join('\n'));

export function workbook(sheets: Record<string, unknown[][] | WorkSheet>, bookType: BookType = 'xlsx', props = {}) {
  const book = utils.book_new();
  for (const [name, sheet] of Object.entries(sheets))
    utils.book_append_sheet(book, Array.isArray(sheet) ? utils.aoa_to_sheet(sheet) : sheet, name);
  book.Workbook = props;
  return new Uint8Array(write(book, { type: 'array', bookType }));
}
