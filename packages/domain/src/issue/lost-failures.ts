import { countOf } from '../actions/failing-counts';
import { evaluateTest } from '../outcome/evaluate';
import type { Finding } from '../outcome/results';
import { isCounted } from '../outcome/slides';
import { applyRecords, type TestContent } from '../records/content';
import type { Report, Slide, SyncRecord } from '../records/types';
import type { IssueContext } from './context';
import { digest } from './hashes';
import type { Warning } from './warnings';

const OVERWRITTEN = 'An entry on one device was overwritten from another.';

const failures = (content: TestContent): Finding[] =>
  evaluateTest(content).findings.filter(({ verdict }) => verdict === 'fail');

/** What a lost edit showed that the test as it stands does not. */
function lostFailure(content: TestContent, lost: SyncRecord): Pick<Finding, 'text' | 'place'> | undefined {
  const slide = lost.type === 'slide' && !lost.deleted ? (lost.data as Slide) : undefined;
  // Without its pump run a count has no result, so it cannot be shown to be harmless.
  if (
    slide?.pumpId &&
    (isCounted(slide) || slide.kind === 'dirty') &&
    !content.pumps.some(({ id }) => id === slide.pumpId)
  ) {
    const found = slide.kind === 'dirty' ? 'was too dirty to count' : `had ${countOf(slide)}`;
    return { text: `${slide.label} ${found}, and its pump run has been deleted.`, place: { step: 'sampling' } };
  }
  const standing = failures(content);
  return failures(applyRecords(content, [lost])).find(
    ({ place }) => !standing.some((other) => other.place.id === place.id),
  );
}

/** A merge keeps the newer of two edits, which may be the one that passes. That must not drop a failure unseen. */
export function lostFailureWarnings({ content, lostEdits }: IssueContext): Warning[] {
  return lostEdits.flatMap((lost): Warning | [] => {
    const failure = lostFailure(content, lost);
    if (!failure) return [];
    const text = `${OVERWRITTEN} It showed: ${failure.text.replace(/\.?$/, '.')}`;
    return {
      key: `overwritten-${digest([lost.id, lost.stamp]).slice(0, 16)}`,
      text,
      place: failure.place,
      needsReason: true,
    };
  });
}

/** Lost edits belong to the test that was replaced, so its amendment can only repeat what was printed of them. */
export const lostFailuresPrinted = (reports: Report[]): string[] => [
  ...new Set(reports.flatMap(({ snapshot }) => snapshot.deviations.filter((text) => text.startsWith(OVERWRITTEN)))),
];
