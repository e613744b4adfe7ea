import { QUANTITIES } from '../method/quantities';
import type { Slide } from '../records/types';

/** What the counter's keys do, with the letter that stands for each in a count's record of them. */
const MARKS = { fibre: 'f', half: 'h', nextField: 'n', rejectField: 'r' } as const;
export type CountKey = keyof typeof MARKS | 'undo';

/** Every key pressed and not undone, in order. It is the whole state of a count, so that undo can go back to the start. */
export type Presses = string;

export interface Tally {
  /** The fibres in each accepted field. */
  fields: number[];
  rejected: number;
  /** The fibres in the field that is under the graticule now. */
  open: number;
  /** Those of the accepted fields and the open one. Halves are exact in binary, so a number is safe. */
  fibres: number;
}

export function tallyOf(presses: Presses): Tally {
  const tally: Tally = { fields: [], rejected: 0, open: 0, fibres: 0 };
  for (const mark of presses) {
    if (mark === MARKS.fibre || mark === MARKS.half) {
      tally.open += mark === MARKS.fibre ? 1 : 0.5;
      continue;
    }
    if (mark === MARKS.rejectField) tally.rejected += 1;
    else {
      tally.fields.push(tally.open);
      tally.fibres += tally.open;
    }
    tally.open = 0;
  }
  return { ...tally, fibres: tally.fibres + tally.open };
}

/** The count after a key. It is unchanged when there is nothing to undo, or no room for more. */
export function press(presses: Presses, key: CountKey): Presses {
  if (key === 'undo') return presses.slice(0, -1);
  const { fields, fibres } = tallyOf(presses);
  const adds = key === 'fibre' || key === 'half';
  const full = fields.length >= Number(QUANTITIES.fields.max) || (adds && fibres + 1 > Number(QUANTITIES.fibres.max));
  return full ? presses : presses + MARKS[key];
}

/** The count as a slide keeps it. An open field that holds a fibre has been examined, so it is accepted. */
export function finishedTally({ fields, rejected, open }: Tally): NonNullable<Slide['tally']> {
  return { fields: open > 0 ? [...fields, open] : fields, rejected };
}

/** The presses that lead to a slide's saved tally, from which to count further fields. */
export function pressesOf(tally: Slide['tally']): Presses {
  const field = (fibres: number): string =>
    MARKS.fibre.repeat(Math.floor(fibres)) + (fibres % 1 ? MARKS.half : '') + MARKS.nextField;
  return tally ? MARKS.rejectField.repeat(tally.rejected) + tally.fields.map(field).join('') : '';
}
