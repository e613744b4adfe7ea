/** `1 photo`, `3 photos`. */
export const counted = (count: number, noun: string): string => `${count} ${noun}${count === 1 ? '' : 's'}`;

export const capitalised = (words: string): string => words.charAt(0).toUpperCase() + words.slice(1);

/** The parts that are present, on one line. */
export const joined = (parts: (string | false | undefined)[], separator = ' · '): string =>
  parts.filter(Boolean).join(separator);
