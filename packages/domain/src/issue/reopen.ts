import { v5 as uuidV5 } from 'uuid';
import { itemWrite } from '../actions/items';
import { reportLink } from '../actions/starting';
import { defined, requiredText } from '../actions/typed-text';
import { LIST_PARTS, type TestContent } from '../records/content';
import { OUTCOMES } from '../records/kinds';
import type { Report, Signature, Test } from '../records/types';
import { childWrite, DIAGRAM_KEY, Refusal, type Write } from '../records/writes';

/** The report that a test is shown from. When two tablets both finalised it, that is the one with the worse outcome. */
export function shownReport<R extends Pick<Report, 'outcome' | 'reportId'>>(reports: readonly R[]): R | undefined {
  return [...reports].sort(
    (a, b) => OUTCOMES.indexOf(a.outcome) - OUTCOMES.indexOf(b.outcome) || (a.reportId < b.reportId ? -1 : 1),
  )[0];
}

/** The id of the test that amends a report. It is derived, so that two admins who both reopen make the same test. */
const amendmentId = (reportId: string): string => uuidV5('amendment', reportId);

/** The child records that hold this content, under a test's id. */
export function contentWrites(testId: string, content: TestContent): Write[] {
  const signatures = (type: 'signature' | 'signOff', all: Record<string, Signature>): Write[] =>
    Object.entries(all).map(([key, signature]) => childWrite(testId, type, key, signature));
  return [
    ...Object.entries(content.setup).map(([field, value]) => childWrite(testId, 'setup', field, { value })),
    ...Object.entries(content.answers).map(([id, value]) =>
      childWrite(testId, 'answer', id, defined({ value, givenBy: content.answeredBy[id] })),
    ),
    ...Object.entries(LIST_PARTS).flatMap(([type, part]) =>
      content[part].map((item) => itemWrite(testId, type as keyof typeof LIST_PARTS, item)),
    ),
    ...(Object.keys(content.diagram).length > 0 ? [childWrite(testId, 'diagram', DIAGRAM_KEY, content.diagram)] : []),
    ...signatures('signature', content.signatures),
    ...signatures('signOff', content.signOffs),
    ...Object.entries(content.acceptances).map(([key, acceptance]) =>
      childWrite(testId, 'acceptance', key, acceptance),
    ),
  ];
}

/**
 * Copies a finalised test into a new one that will replace all of its reports. Nothing is un-finalised. The analyst's
 * signature is left behind, because an amendment needs its own authorisation.
 */
export function reopenTest(reports: Report[], typedReason: string): { testId: string; writes: Write[] } {
  const report = shownReport(reports);
  if (!report) throw new Refusal('Only a finalised test can be reopened.');
  const reason = requiredText(typedReason, 'reason', 'Give the reason for the amendment.', 'long');
  const { content, revision } = report.snapshot;
  const { analyst, ...signatures } = content.signatures;
  const testId = amendmentId(report.reportId);
  const test: Test = { ...content.test, amends: { replaces: reports.map(reportLink), revision: revision + 1, reason } };
  const copies = contentWrites(testId, { ...content, signatures }).map((write) => ({ ...write, copy: true }));
  return { testId, writes: [{ type: 'test', id: testId, data: test }, ...copies] };
}
