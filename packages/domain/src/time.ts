/** Times are shown and typed as on a UK clock wherever the device is, so that a record reads the same everywhere. */
import { DateTime } from 'luxon';
import type { Day, Instant } from './records/types';
import { Refusal, unlessRefused } from './records/writes';

export const UK_ZONE = 'Europe/London';
export const MINUTE_MS = 60_000;
export const DAY_MIN = 24 * 60;
export const DAY_MS = DAY_MIN * MINUTE_MS;

/** For `en-US` Luxon has the names itself. For `en-GB` it asks the platform, and they disagree on "Sep" and "Sept". */
const UK = { zone: UK_ZONE, locale: 'en-US' };

/** `Date` reads a day as its midnight in UTC, which falls on the same day in the UK. */
const ukTime = (at: Instant | Day | Date): DateTime => DateTime.fromJSDate(new Date(at), UK);

/** `6 Jan 2027`. */
export const formatDay = (at: Instant | Day | Date): string => formatDayAs(at, 'd LLL y');

/** `09:30`. */
export const formatTime = (at: Instant | Date): string => ukTime(at).toFormat('HH:mm');

export const zoneName = (at: Instant | Date): string => (ukTime(at).offset === 0 ? 'GMT' : 'BST');

/** `6 Jan 2027, 09:30`. */
export const formatDayAndTime = (at: Instant | Date): string => `${formatDay(at)}, ${formatTime(at)}`;

/** `6 Jan 2027, 09:30 GMT`. */
export const formatInstant = (at: Instant | Date): string => `${formatDayAndTime(at)} ${zoneName(at)}`;

/** A day in a Luxon format, such as `cccc d LLLL`. */
export const formatDayAs = (at: Instant | Day | Date, format: string): string => ukTime(at).toFormat(format);

/** `6 Jan`. */
export const formatShortDay = (at: Instant | Date): string => formatDayAs(at, 'd LLL');

export const dayOf = (at: Instant | Date): Day => formatDayAs(at, 'yyyy-MM-dd');

export const addDays = (day: Day, days: number): Day =>
  new Date(Date.parse(day) + days * DAY_MS).toISOString().slice(0, 10);

export const mondayOf = (day: Day): Day => addDays(day, -((new Date(day).getUTCDay() + 6) % 7));

export const startOfDay = (day: Day): Instant => addMinutes(day, -ukTime(day).offset);

export const minuteOf = (at: Instant | Date): number => Math.floor(new Date(at).getTime() / MINUTE_MS);

export const wholeMinute = (at: Instant | Date): Instant => new Date(minuteOf(at) * MINUTE_MS).toISOString();

export const addMinutes = (at: Instant, minutes: number): Instant =>
  new Date(Date.parse(at) + minutes * MINUTE_MS).toISOString();

export const minutesBetween = (start: Instant | Date, end: Instant | Date): number => minuteOf(end) - minuteOf(start);

const DAY_FORMATS = [
  'yyyy M d',
  'd M yyyy',
  'd M yy',
  'd MMM yyyy',
  'd MMM yy',
  'd MMMM yyyy',
  'd MMMM yy',
  'MMM d yyyy',
  'MMMM d yyyy',
  'yyyyMMdd',
];

/** Reads a date as people write it, day first. */
export function parseDay(text: string, field?: string): Day {
  const words = text
    .trim()
    .replace(/[T ]00:00(:00)?(\.0+)?Z?$/, '')
    .replace(/(\d)(st|nd|rd|th)\b/i, '$1')
    .replace(/\bsept\b/i, 'Sep')
    .replace(/[\s/.,-]+/g, ' ');
  for (const format of DAY_FORMATS) {
    const date = DateTime.fromFormat(words, format, UK);
    if (date.isValid && date.year > 1900) return date.toFormat('yyyy-MM-dd');
  }
  throw new Refusal(`"${text.trim()}" is not a date. Write the day first, such as 03/04/2027.`, field);
}

export const ZONES = ['BST', 'GMT'] as const;

function readTime(time: string, field?: string): { hour: number; minute: number; zone?: string } {
  const match = /^(\d{1,2})[:.\s]?(\d{2})?\s*(GMT|BST)?$/i.exec(time.trim());
  const hour = Number(match?.[1]);
  const minute = Number(match?.[2] ?? 0);
  if (!match || hour > 23 || minute > 59) throw new Refusal('Type a 24-hour time, such as 09:30.', field);
  return { hour, minute, zone: match[3]?.toUpperCase() };
}

/** For a typed time in the hour that happens twice on that day: the time alone, and its zone if it has one yet. */
export function repeatedTime(day: Day, time: string): { clock: string; zone?: string } | undefined {
  const typed = unlessRefused(() => readTime(time));
  if (!typed) return undefined;
  const local = ukTime(day).set({ hour: typed.hour, minute: typed.minute });
  return local.getPossibleOffsets().length > 1 ? { clock: local.toFormat('HH:mm'), zone: typed.zone } : undefined;
}

/**
 * The instant of a typed time (`9:30`, `0930`, `9.30`) on a UK day. The hour that happens twice in October needs
 * "BST" or "GMT" after it, and the hour that March skips is refused.
 */
export function instantAt(day: Day, time: string, field?: string): Instant {
  const { hour, minute, zone } = readTime(time, field);
  const local = ukTime(day).set({ hour, minute });
  if (local.hour !== hour)
    throw new Refusal(`There is no ${time.trim()} on ${formatDay(day)}: the clocks go forward.`, field);
  const candidates = local.getPossibleOffsets().map((option) => option.toJSDate().toISOString());
  const [instant, other] = candidates.filter((option) => !zone || zoneName(option) === zone);
  if (!instant) throw new Refusal(`UK clocks are not on ${zone} at that time.`, field);
  if (other) throw new Refusal(`${time.trim()} happens twice on ${formatDay(day)}. Add BST or GMT after it.`, field);
  return instant;
}

/** Reads a date with its time. Without an offset, as in `28/03/2027 09:30`, it is the time on a UK clock. */
export function parseInstant(text: string, field?: string): Instant {
  const match = /^(.+?)[T ]+(\d{1,2}:\d{2})(?::\d{2}(?:\.\d+)?)? ?(?:(Z|UTC|[+-]\d{2}(?::?\d{2})?)|(GMT|BST))?$/i.exec(
    text.trim(),
  );
  const [, date = '', time = '', offset, zone = ''] = match ?? [];
  const refusal = `"${text.trim()}" is not a date and time. Write it as 2027-04-03T09:30Z or 03/04/2027 09:30.`;
  if (!match) throw new Refusal(refusal, field);
  const day = parseDay(date, field);
  if (!offset) return instantAt(day, time + zone, field);
  const instant = DateTime.fromISO(`${day}T${time.padStart(5, '0')}${offset.replace(/UTC/i, 'Z')}`);
  if (!instant.isValid) throw new Refusal(refusal, field);
  return instant.toJSDate().toISOString();
}

/** A time as `instantAt` reads it back: `09:30`, or `01:30 BST` in the hour that happens twice. */
export function typedTime(at: Instant | Date): string {
  return ukTime(at).getPossibleOffsets().length > 1 ? `${formatTime(at)} ${zoneName(at)}` : formatTime(at);
}

/** A run longer than this past midnight is more likely a slip of the finger than a night shift. */
const OVERNIGHT_MAX_MIN = 12 * 60;

/** The day of a run's end, typed as a time alone: the start's, or the next when the run passes midnight. */
export function endDayAfter(start: Instant, time: string, field?: string): Day {
  const [from, to] = [ukTime(start), readTime(time, field)];
  const minutesIfNextDay = DAY_MIN + (to.hour - from.hour) * 60 + to.minute - from.minute;
  return addDays(dayOf(start), minutesIfNextDay <= OVERNIGHT_MAX_MIN ? 1 : 0);
}

export const endAfter = (start: Instant, time: string, field?: string): Instant =>
  instantAt(endDayAfter(start, time, field), time, field);
