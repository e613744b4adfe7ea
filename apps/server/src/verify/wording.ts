/** The answers that the page and the command both give. */
import { formatDay, OUTCOME_NAMES, type Outcome } from '@airtest/domain';
import type { Held } from './look-up';

interface Answer {
  tone: 'good' | 'caution' | 'bad' | 'plain';
  title: string;
  message: string;
}

export const OUTCOME_TONES: Record<Outcome, Answer['tone']> = {
  pass: 'good',
  fail: 'bad',
  inconclusive: 'caution',
  'n/a': 'plain',
};

const NOT_YET =
  'It should not be relied on until it is. A certificate made on site with no signal arrives when the tablet next ' +
  'connects, so try again later, or ask the consultancy.';

export function standingOf(held: Held | undefined): Answer {
  if (!held) return { tone: 'bad', title: 'No such certificate is held', message: NOT_YET };
  const { standing, issuer, number, outcome, replacement } = held;
  switch (standing) {
    case 'genuine':
      // A genuine certificate may record a failure, and "Genuine" alone, in green, would be read as a pass.
      return {
        tone: OUTCOME_TONES[outcome],
        title: `Genuine. Outcome: ${OUTCOME_NAMES[outcome]}`,
        message: `${issuer} issued certificate ${number}, and it is in force.`,
      };
    case 'underReview':
      return {
        tone: 'caution',
        title: 'Under review',
        message: `${issuer} is reviewing certificate ${number}. Ask them before you rely on it.`,
      };
    case 'replaced': {
      const by = replacement && ` by ${replacement.number}, issued on ${formatDay(replacement.issuedAt)}`;
      return {
        tone: 'caution',
        title: 'Replaced',
        message: `Certificate ${number} has been replaced${by ?? ''}. Do not rely on it: ask ${issuer} for the new one.`,
      };
    }
  }
}

/** `held` is the certificate whose PDF has the file's exact bytes. `expected` is the one that the reader asked about. */
export function fileAnswer(held: Held | undefined, expected?: string): Answer {
  if (!held) {
    const message =
      'No certificate with exactly these bytes is held. The file has been altered, scanned or saved again, or its ' +
      'certificate has not arrived yet. It should not be relied on.';
    return { tone: 'bad', title: 'This file does not match', message };
  }
  const { number, siteName, issuedAt } = held;
  const { tone, title, message } = standingOf(held);
  const which = `${number} for ${siteName}, issued on ${formatDay(issuedAt)}.`;
  if (expected && held.reportId !== expected)
    return { tone: 'bad', title: 'This file is a different certificate', message: `It is ${which} ${message}` };
  return { tone, title, message: `The file is unaltered. It is ${which} ${message}` };
}
