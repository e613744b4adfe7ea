import type { FileRef, Instant, Report } from '../records/types';
import { childWrite, Refusal, type Actor, type Write } from '../records/writes';
import { formatDayAs } from '../time';
import { checkBeforeIssue, type DeviceFacts } from './check';
import type { IssueContext } from './context';
import { buildSnapshot } from './snapshot';
import type { Snapshot } from './snapshot-types';

/** Crockford's base 32, which has no I, L, O or U to misread. */
const ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';

/** `270106-7K3M-9QXD`: the UK date and the first 40 bits of the report's random id. */
export function certificateNumber(issuedAt: Instant, reportId: string): string {
  const digits = Number.parseInt(reportId.replace('-', '').slice(0, 10), 16).toString(32).padStart(8, '0');
  const code = [...digits].map((digit) => ALPHABET[Number.parseInt(digit, 32)]).join('');
  return `${formatDayAs(issuedAt, 'yyMMdd')}-${code.slice(0, 4)}-${code.slice(4)}`;
}

/**
 * Checks the test, gives it its id and number, and has the PDF made and stored. Only then does it return the report to
 * commit, so that no report ever names a file that does not exist.
 */
export async function finaliseTest(
  context: IssueContext,
  device: DeviceFacts,
  storePdf: (snapshot: Snapshot) => Promise<FileRef>,
  actor: Actor,
): Promise<{ report: Report; writes: Write[] }> {
  const { content, consultancy, reports, users } = context;
  if (reports.some(({ snapshot }) => snapshot.content.id === content.id))
    throw new Refusal('This test has already been finalised.');
  const [blocker] = checkBeforeIssue(context, device).blockers;
  if (blocker) throw new Refusal(blocker.text);

  const reportId = actor.newId();
  const issuedAt = actor.now().toISOString();
  const number = certificateNumber(issuedAt, reportId);
  const verifyUrl = consultancy.publicUrl
    ? `${consultancy.publicUrl.replace(/\/+$/, '')}/verify/${reportId}`
    : undefined;
  const draft = buildSnapshot(context);
  const issuer = users.find(({ id }) => id === actor.userId);
  // Through JSON, so that the PDF is made from exactly what will be stored.
  const snapshot = JSON.parse(
    JSON.stringify({
      ...draft,
      people: { ...draft.people, [actor.userId]: issuer?.name },
      issue: { reportId, number, issuedAt, issuedBy: actor.userId, verifyUrl },
    }),
  ) as Snapshot;
  const report: Report = {
    reportId,
    number,
    outcome: snapshot.results.outcome,
    pdf: await storePdf(snapshot),
    snapshot,
  };
  return { report, writes: [childWrite(content.id, 'report', reportId, report)] };
}
