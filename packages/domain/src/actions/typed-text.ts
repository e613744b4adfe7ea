import { typedText } from '../records/typed-text';
import { Refusal } from '../records/writes';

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
