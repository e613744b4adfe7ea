import { addDays, dayOf, OUTCOME_NAMES, startOfDay } from '@airtest/domain';
import type { Attention, AttentionItem, Certificate, FlagKind } from '@airtest/sync/api';
import type { Db } from '../db/database';
import type { Deps } from '../deps';
import { readRecord, UNFINISHED } from '../sync';
import { selectCertificates } from './certificates';
import { absentFiles, fileArrived } from './indexing';
import { facet } from './terms';

const MOST_OF_A_KIND = 100;
/** A test that did not pass and has no next attempt is listed for this long. */
const FAILED_DAYS = 30;

const FLAG_DETAILS: Record<FlagKind, string> = {
  resultsDiffer: 'Its results do not follow from its counts.',
  twoCertificates: 'Two certificates stand for this test. One amendment replaces both.',
  lateEdits: 'Edits arrived after it was issued, and are not on it.',
};

function about(certificate: Certificate, kind: AttentionItem['kind'], detail: string): AttentionItem {
  const { appointmentId, testId, testType, siteName, issuedAt, analyst, number } = certificate;
  return { kind, appointmentId, testId, testType, siteName, at: issuedAt, analyst, detail: `${number}: ${detail}` };
}

async function flagged(db: Db, consultancyId: string, kind: FlagKind): Promise<AttentionItem[]> {
  const flags = await db
    .selectFrom('flags')
    .select(['appointmentId', 'testId'])
    .where('consultancyId', '=', consultancyId)
    .where('kind', '=', kind)
    .where('reviewedBy', 'is', null)
    .orderBy('raisedAt', 'desc')
    .limit(MOST_OF_A_KIND + 1)
    .execute();
  const items: AttentionItem[] = [];
  for (const { appointmentId, testId } of flags) {
    const certificate = await selectCertificates(db, consultancyId)
      .where('appointmentId', '=', appointmentId)
      .where('testId', '=', testId)
      .executeTakeFirstOrThrow();
    items.push(about(certificate, kind, FLAG_DETAILS[kind]));
  }
  return items;
}

async function failed(db: Db, consultancyId: string, now: Date): Promise<AttentionItem[]> {
  const certificates = await selectCertificates(db, consultancyId)
    .where('issuedAt', '>=', startOfDay(addDays(dayOf(now), -FAILED_DAYS)))
    .where('outcome', 'in', ['fail', 'inconclusive'])
    .where('replacedBy', 'is', null)
    .where((eb) => {
      const nextAttempt = eb
        .selectFrom('certificateTerms')
        .select('term')
        .where('certificateTerms.consultancyId', '=', consultancyId)
        .where(
          'term',
          '=',
          eb(eb.cast<string>(eb.val(facet('follows', '')), 'text'), '||', eb.ref('certificates.reportId')),
        );
      return eb.not(eb.exists(nextAttempt));
    })
    .orderBy('issuedAt', 'desc')
    .limit(MOST_OF_A_KIND + 1)
    .execute();
  return certificates.map((each) =>
    about(each, 'failed', `${OUTCOME_NAMES[each.outcome]}, and no next attempt has been issued.`),
  );
}

async function unsent(deps: Deps, consultancyId: string): Promise<AttentionItem[]> {
  const { db } = deps.database;
  const awaited = db.selectFrom('awaitedFiles').where('consultancyId', '=', consultancyId);
  const reports = await awaited
    .select('reportId')
    .distinct()
    .limit(MOST_OF_A_KIND + 1)
    .execute();
  const items: AttentionItem[] = [];
  for (const { reportId } of reports) {
    const refs = (await awaited.select('ref').where('reportId', '=', reportId).execute()).map(({ ref }) => ref);
    // A file may have come in a restore, or at the very moment that its certificate did.
    const absent = await absentFiles(deps, consultancyId, refs);
    for (const ref of refs.filter((each) => !absent.includes(each))) await fileArrived(db, consultancyId, ref);
    if (absent.length === 0) continue;
    const certificate = await selectCertificates(db, consultancyId)
      .where('reportId', '=', reportId)
      .executeTakeFirstOrThrow();
    const files = absent.length === 1 ? '1 file has' : `${absent.length} files have`;
    items.push(about(certificate, 'unsent', `${files} not reached the server.`));
  }
  return items.sort((a, b) => b.at.localeCompare(a.at));
}

async function unfinished(db: Db, consultancyId: string, now: Date): Promise<AttentionItem[]> {
  const jobs = await db
    .selectFrom('jobs')
    .leftJoin('accounts', (join) =>
      join.onRef('accounts.id', '=', 'analystId').on('accounts.consultancyId', '=', consultancyId),
    )
    .select(['jobs.id', 'drafts', 'name'])
    .where('jobs.consultancyId', '=', consultancyId)
    .where('keepUntilMs', '=', UNFINISHED)
    .where('startsAtMs', '<', Date.parse(startOfDay(dayOf(now))))
    .orderBy('startsAtMs', 'desc')
    .limit(MOST_OF_A_KIND + 1)
    .execute();
  const items: AttentionItem[] = [];
  for (const { id, drafts, name } of jobs) {
    const { testType, siteName, startsAt } = (await readRecord(db, consultancyId, 'appointment', id))!.data;
    const detail = drafts > 0 ? 'A test was started and has not been finalised.' : 'No test has reached the server.';
    items.push({
      kind: 'unfinished',
      appointmentId: id,
      testType,
      siteName,
      at: startsAt,
      analyst: name ?? '',
      detail,
    });
  }
  return items;
}

export async function readAttention(deps: Deps, consultancyId: string): Promise<Attention> {
  const { db } = deps.database;
  const kinds = await Promise.all([
    ...(Object.keys(FLAG_DETAILS) as FlagKind[]).map((kind) => flagged(db, consultancyId, kind)),
    failed(db, consultancyId, deps.now()),
    unsent(deps, consultancyId),
    unfinished(db, consultancyId, deps.now()),
  ]);
  const { held } = await db
    .selectFrom('held')
    .select(({ fn }) => fn.countAll<number>().as('held'))
    .where('consultancyId', '=', consultancyId)
    .where('reason', '=', 'admin')
    .executeTakeFirstOrThrow();
  return {
    items: kinds.flatMap((items) => items.slice(0, MOST_OF_A_KIND)),
    more: kinds.some((items) => items.length > MOST_OF_A_KIND),
    held,
  };
}
