/** The kinds of value that records are made of. */
import { type, type Type } from 'arktype';
import { DECIMAL_PATTERN, inRange, rangeMessage, type Quantity } from '../method/quantities';

/** In characters. Wider than what forms take, because the domain also writes text of its own. */
const LONGEST = { line: 500, paragraph: 20_000 } as const;

export const UUID_PATTERN = /^[0-9a-f]{8}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{12}$/;
const UUID = UUID_PATTERN.source.slice(1, -1);

const matching = (pattern: RegExp, what: string): Type<string> => type.string.matching(pattern).describe(what);

export const Line = type.string.atMostLength(LONGEST.line);
export const Name = Line.matching(/\S/).describe(`filled in, with at most ${LONGEST.line} characters`);
export const Paragraph = type.string.atMostLength(LONGEST.paragraph);

export const Uuid = matching(UUID_PATTERN, 'a UUID in lower case');
/** The last part of a child record's id. */
export const Key = matching(/^[^/]{1,200}$/, 'a key of at most 200 characters, without "/"');
export const Sha256 = matching(/^[0-9a-f]{64}$/, 'a SHA-256 hash');
export const Stamp = matching(new RegExp(`^\\d{15}-${UUID}$`, 'i'), '15 digits, "-" and a device id');
export const FileRef = matching(
  new RegExp(`^(${UUID}|branding|users)/[0-9a-f]{64}\\.(jpg|png|pdf)$`),
  'the name of a stored file',
);
export const Decimal = matching(DECIMAL_PATTERN, 'a decimal number');

/** `Date` would read 31 February as 3 March. */
function isRealDay(text: string): boolean {
  const day = Number(text.slice(8, 10));
  if (day >= 1 && day <= 28) return true;
  const date = new Date(Date.UTC(Number(text.slice(0, 4)), Number(text.slice(5, 7)) - 1, day));
  return date.getUTCDate() === day;
}

const DAY = '[1-9]\\d{3}-(0[1-9]|1[0-2])-\\d\\d';
const CLOCK = '([01]\\d|2[0-3]):[0-5]\\d';
const DAY_PATTERN = new RegExp(`^${DAY}$`);
const INSTANT_PATTERN = new RegExp(`^${DAY}T${CLOCK}(:[0-5]\\d(\\.\\d{1,9})?)?(Z|[+-]${CLOCK})$`);

export const Day = type.string.narrow(
  (text, ctx) => (DAY_PATTERN.test(text) && isRealDay(text)) || ctx.mustBe('a date such as 2027-01-06'),
);
export const Instant = type.string.narrow(
  (text, ctx) => (INSTANT_PATTERN.test(text) && isRealDay(text)) || ctx.mustBe('a time such as 2027-01-06T09:30:00Z'),
);

export const quantity = (range: Quantity): Type<string> =>
  type.string.narrow((value, ctx) => inRange(range, value) || ctx.reject({ message: rangeMessage(range) }));

export const wholeQuantity = (range: Quantity): Type<number> =>
  type.number.narrow((value, ctx) => inRange(range, String(value)) || ctx.reject({ message: rangeMessage(range) }));

export const oneOf = <T extends string | number>(options: readonly T[]): Type<T> =>
  type.enumerated(...(options as readonly (string | number)[])) as Type<unknown> as Type<T>;

export const Ink = type('-100000 <= number <= 100000').array().atMostLength(20_000).array().atMostLength(500);
