import { Refusal } from '@airtest/domain';
import { shownAs, valueOf, type Cell } from './grid';

export interface Place {
  /** Given when a workbook has several sheets. */
  sheet?: string;
  line: number;
}

export interface Problem extends Place {
  /** The heading as the file spells it. */
  column?: string;
  message: string;
}

export const describePlace = ({ sheet, line }: Place): string =>
  sheet ? `Sheet "${sheet}", line ${line}` : `Line ${line}`;

export const describeWhere = (problem: Problem): string =>
  `${describePlace(problem)}${problem.column ? `, column "${problem.column}"` : ''}`;

export const describeProblem = (problem: Problem): string => `${describeWhere(problem)}: ${problem.message}`;

/** Terminal colours, control characters and zero-width marks, which come along when text is pasted. */
// eslint-disable-next-line no-control-regex
const INVISIBLE = /\x1b\[[\d;]*m|[\0-\x08\x0e-\x1f\x7f\u200b\u200e\u200f\ufeff]/g;

export const tidy = (text: string): string => text.replace(INVISIBLE, '').replace(/\s+/g, ' ').trim().normalize('NFC');

/** What the decoder leaves where a byte was not UTF-8. */
const UNREADABLE = '\uFFFD';

function readable(text: string, field: string): string {
  if (!text.includes(UNREADABLE)) return text;
  throw new Refusal(
    `"${text}" has a character that cannot be read. Save the file as an Excel workbook or as CSV UTF-8.`,
    field,
  );
}

/** One row of a table, read by column. */
export class Row<K extends string> {
  constructor(
    readonly place: Place,
    /** The name of its sheet, even when that is the only one. */
    readonly sheetName: string | undefined,
    private readonly cells: (Cell | undefined)[],
    private readonly positions: Partial<Record<K, number>>,
  ) {}

  has(key: K): boolean {
    return key in this.positions;
  }

  /** Words as the user sees them. */
  text(key: K): string {
    return readable(tidy(shownAs(this.cell(key))), key);
  }

  /** A number or date in full, however few digits its cell shows. */
  value(key: K): string {
    // After a number, the one unit with a character beyond ASCII is µm.
    return readable(tidy(valueOf(this.cell(key))).replace(/(\d ?)\uFFFDm$/, '$1µm'), key);
  }

  private cell(key: K): Cell | undefined {
    return this.cells[this.positions[key] ?? -1];
  }
}
