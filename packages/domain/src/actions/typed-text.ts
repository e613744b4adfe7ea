import { Refusal } from '../records/writes';

/** Typed words as they are stored: trimmed, composed, and with no control character but a line break. */
function typedText(typed: string, maxLength: number, field: string): string {
  const text = typed
    .normalize('NFC')
    .replace(/\r\n?/g, '\n')
    .replace(/[^\P{Cc}\n]/gu, ' ')
    .trim();
  if (text.length > maxLength)
    throw new Refusal(`Use at most ${maxLength} characters. This has ${text.length}.`, field);
  return text;
}

/** The same on one line, with single spaces. */
export const typedLine = (typed: string | undefined, maxLength: number, field: string): string =>
  typedText((typed ?? '').replace(/\s+/g, ' '), maxLength, field);

/** The most characters in a name or label, and in an answer, comment or reason. */
export const TEXT_LIMITS = { short: 200, long: 5000 } as const;

export function optionalText(
  typed: string | undefined,
  field: string,
  size: keyof typeof TEXT_LIMITS = 'short',
): string | undefined {
  return typedText(typed ?? '', TEXT_LIMITS[size], field) || undefined;
}

export function requiredText(
  typed: string | undefined,
  field: string,
  message: string,
  size: keyof typeof TEXT_LIMITS = 'short',
): string {
  const text = optionalText(typed, field, size);
  if (!text) throw new Refusal(message, field);
  return text;
}

/** The same object without its undefined fields, as it will read back from storage. */
export const defined = <T extends object>(data: T): T =>
  Object.fromEntries(Object.entries(data).filter(([, value]) => value !== undefined)) as T;
