import { Refusal } from './writes';

/** Typed words as they are stored: trimmed, composed, and with no control character but a line break. */
export function typedText(typed: string, maxLength: number, field: string): string {
  const text = typed
    .normalize('NFC')
    .replace(/\r\n?/g, '\n')
    .replace(/[^\P{Cc}\n]/gu, ' ')
    .trim();
  if (text.length > maxLength)
    throw new Refusal(`Use at most ${maxLength} characters. This has ${text.length}.`, field);
  return text;
}
