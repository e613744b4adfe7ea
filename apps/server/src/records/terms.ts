import type { Report } from '@airtest/domain';
import type { CertificateFilter } from '@airtest/sync/api';

/** Longer words are told apart by this much of their start. */
const WORD_LENGTH = 20;

/** Without case, accents or punctuation, so that "st marys cafe" finds "St. Mary’s Café". */
function wordsOf(text: string): string[] {
  const plain = text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\p{M}'’]/gu, '');
  return plain.match(/[\p{L}\p{N}]+/gu) ?? [];
}

const lettersOf = (word: string): string[] => [...word].slice(0, WORD_LENGTH);

/** No word holds a colon, so these cannot be typed into the search box. */
export const facet = (name: 'analystId' | 'testType' | 'outcome' | 'follows', value: string): string =>
  `${name}:${value}`;

export function termsOf({ number, outcome, snapshot: { job, content, issue } }: Report): string[] {
  const { testType, startedBy, previousAttempt } = content.test;
  const words = [
    ...wordsOf([number, job.jobNumber, job.client, job.siteName, job.siteAddress].join(' ')),
    // A reference is often typed without its hyphens.
    ...[number, job.jobNumber ?? ''].map((reference) => wordsOf(reference).join('')),
  ];
  const terms = [
    ...words.map(lettersOf).flatMap((letters) => letters.map((_, last) => letters.slice(0, last + 1).join(''))),
    facet('testType', testType),
    facet('outcome', outcome),
    facet('analystId', startedBy),
    facet('analystId', issue?.issuedBy ?? startedBy),
    ...(previousAttempt ? [facet('follows', previousAttempt.reportId)] : []),
  ];
  return [...new Set(terms)];
}

export function termsWanted(filter: CertificateFilter): string[] {
  const facets = (['analystId', 'testType', 'outcome'] as const).flatMap((name) =>
    filter[name] ? facet(name, filter[name]) : [],
  );
  return [...new Set([...wordsOf(filter.text ?? '').map((word) => lettersOf(word).join('')), ...facets])];
}
