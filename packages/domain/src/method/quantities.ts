import Big from 'big.js';
import type { Decimal } from '../records/types';
import { Refusal } from '../records/writes';

export interface Quantity {
  name: string;
  unit: string;
  min: string;
  max: string;
  /** The minimum itself is out of range. */
  overMin?: boolean;
  step?: '1' | '0.5';
  /** Other ways in which people write the unit. */
  spellings?: string[];
}

/** The range of every number that is typed or imported, for forms, sheets and the server alike. */
export const QUANTITIES = {
  flowLpm: { name: 'Flow', unit: 'l/min', min: '0.1', max: '16', spellings: ['lpm'] },
  fields: { name: 'Fields', unit: '', min: '1', max: '500', step: '1' },
  fibres: { name: 'Fibres', unit: '', min: '0', max: '10000', step: '0.5' },
  graticuleDiamUm: {
    name: 'Graticule diameter',
    unit: 'µm',
    min: '98',
    max: '102',
    spellings: ['um', 'μm', 'microns'],
  },
  filterDiamMm: { name: 'Filter diameter', unit: 'mm', min: '20', max: '25', overMin: true },
  tempC: { name: 'Temperature', unit: '°C', min: '-30', max: '60', spellings: ['c'] },
  pressureHpa: { name: 'Pressure', unit: 'hPa', min: '800', max: '1100', spellings: ['mb', 'mbar'] },
  minutes: { name: 'Minutes', unit: '', min: '1', max: '10080', step: '1', spellings: ['min', 'mins', 'minutes'] },
  size: { name: 'The size', unit: '', min: '0', max: '1000000', overMin: true },
  duration: { name: 'The time', unit: 'minutes', min: '0', max: '100000', spellings: ['min', 'mins'] },
  number: { name: 'The number', unit: '', min: '-1000000000', max: '1000000000' },
} as const satisfies Record<string, Quantity>;

const SETUP_QUANTITIES = new Map<string, Quantity>(
  (['tempC', 'pressureHpa', 'graticuleDiamUm', 'filterDiamMm'] as const).map((field) => [field, QUANTITIES[field]]),
);

/** The range of a site set-up field, if it holds a number. */
export const setupQuantity = (field: string): Quantity | undefined => SETUP_QUANTITIES.get(field);

export const DECIMAL_PATTERN = /^-?\d{1,12}(\.\d{1,20})?$/;

export function rangeMessage({ name, unit, min, max, overMin, step }: Quantity): string {
  const range = overMin ? `over ${min} and at most ${max}` : `from ${min} to ${max}`;
  const steps = step === '0.5' ? ', in steps of 0.5' : '';
  return `${name} must be ${step === '1' ? 'a whole number ' : ''}${range}${unit && ` ${unit}`}${steps}.`;
}

export function inRange({ min, max, overMin, step }: Quantity, value: Decimal): boolean {
  if (!DECIMAL_PATTERN.test(value)) return false;
  const number = new Big(value);
  return (overMin ? number.gt(min) : number.gte(min)) && number.lte(max) && (!step || number.mod(step).eq(0));
}

function withoutUnit({ unit, spellings = [] }: Quantity, text: string): string {
  const lower = text.toLowerCase();
  const suffix = [unit.toLowerCase(), ...spellings].find((spelling) => spelling && lower.endsWith(spelling));
  return suffix ? text.slice(0, -suffix.length).trim() : text;
}

/** Every number that the text could mean. `1,013` has two readings; `1,5` has one. */
function readings(text: string): Decimal[] {
  const plain = text
    .replace(/[\uFF0B-\uFF19]/g, (fullWidth) => fullWidth.normalize('NFKC'))
    .replace('−', '-')
    .replace(/^\+/, '')
    .replace(/\s*½$|\s+1\/2$/, '.5')
    .replace(/^(-?)([.,])/, '$10$2')
    .replace(/^(-?\d+)[.,]$/, '$1');
  // A spreadsheet's scientific format.
  if (/^-?\d([.,]\d+)?e[+-]\d{1,2}$/i.test(plain)) return [new Big(plain.replace(',', '.')).toFixed()];
  const found: Decimal[] = [];
  if (/^-?\d+([.,]\d+)?$/.test(plain)) found.push(plain.replace(',', '.'));
  if (/^-?[1-9]\d{0,2}([,\s]\d{3})+(\.\d+)?$/.test(plain)) found.push(plain.replace(/[,\s]/g, ''));
  return found.map((value) => value.replace(/^(-?)0+(?=\d)/, '$1'));
}

/**
 * Reads a number as people type it, or returns `undefined` for an empty one. A comma is a decimal point or a thousands
 * mark, whichever is in range; when both are, the text is refused rather than guessed at.
 */
export function parseQuantity(quantity: Quantity, text: string, field?: string): Decimal | undefined {
  const typed = text.trim();
  if (typed === '') return undefined;
  const all = readings(withoutUnit(quantity, typed));
  if (all.length === 0) throw new Refusal(`"${typed}" is not a number. ${rangeMessage(quantity)}`, field);
  const [value, other] = all.filter((reading) => inRange(quantity, reading));
  if (value === undefined) throw new Refusal(rangeMessage(quantity), field);
  if (other)
    throw new Refusal(`"${typed}" could be ${new Big(value).toFixed()} or ${other}. Type it without the comma.`, field);
  return value;
}

export function requireQuantity(quantity: Quantity, text: string, field?: string): Decimal {
  const value = parseQuantity(quantity, text, field);
  if (value === undefined) throw new Refusal(`A number is needed. ${rangeMessage(quantity)}`, field);
  return value;
}
