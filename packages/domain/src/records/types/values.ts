/** The kinds of value that records are made of. */

/** An exact decimal such as `"7.5"`. */
export type Decimal = string;
/** ISO 8601 with an offset, such as `"2027-01-06T09:30:00.000Z"`. */
export type Instant = string;
/** `YYYY-MM-DD`. */
export type Day = string;
/** A media key without its consultancy: `<testId | branding | users>/<sha256>.<jpg | png | pdf>`. */
export type FileRef = string;

/** Pen strokes, each a flat list of x, y pairs. They are scaled to fit wherever they are drawn. */
export type Ink = number[][];

/** A record's data with its id. For a test's children, `id` is the last part of the record's id. */
export type WithId<T> = T & { id: string };
