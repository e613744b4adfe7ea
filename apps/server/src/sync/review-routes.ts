/** What sync raises with an admin, and what only an admin can put right. */
import { Uuid } from '@airtest/domain/schemas';
import { FlagReview, HeldDecision, PushReply, Review, type RaisedFlag } from '@airtest/sync/api';
import { type } from 'arktype';
import { accountOf } from '../accounts/accounts';
import type { Db } from '../db/database';
import { fail } from '../errors';
import { defineRoute } from '../http/route';
import { reviewJob } from './certificates';
import { lockCounter } from './counter';
import { decideHeld, listHeld } from './held';
import { among } from './known';
import { push } from './push';
import { Changes, PUSH_BYTES } from './routes';

const FLAGS_SHOWN = 200;

async function listFlags(db: Db, consultancyId: string): Promise<RaisedFlag[]> {
  const flags = await db
    .selectFrom('flags')
    .select(['testId', 'kind', 'digest', 'appointmentId', 'raisedAt'])
    .where('consultancyId', '=', consultancyId)
    .where('reviewedBy', 'is', null)
    .orderBy('raisedAt', 'desc')
    .limit(FLAGS_SHOWN)
    .execute();
  const certificates = await among(
    flags.map(({ appointmentId }) => appointmentId),
    (ids) =>
      db
        .selectFrom('certificates')
        .select(['testId', 'number', 'siteName'])
        .where('consultancyId', '=', consultancyId)
        .where('appointmentId', 'in', ids)
        .execute(),
  );
  return flags.map((flag) => {
    const issued = certificates.filter(({ testId }) => testId === flag.testId);
    return { ...flag, siteName: issued[0]!.siteName, numbers: issued.map(({ number }) => number) };
  });
}

const review = defineRoute({
  method: 'GET',
  path: '/api/sync/review',
  access: 'admin',
  summary: 'Late edits, certificates in doubt, and work that is held after a restore',
  reply: Review,
  handle: ({ deps, session: { consultancyId } }) =>
    deps.database.read(async (tx) => {
      const { waiting } = await tx
        .selectFrom('held')
        .select(({ fn }) => fn.countAll<number>().as('waiting'))
        .where('consultancyId', '=', consultancyId)
        .where('reason', '=', 'parent')
        .where('type', '<>', 'resolution')
        .executeTakeFirstOrThrow();
      return { flags: await listFlags(tx, consultancyId), held: await listHeld(tx, consultancyId), waiting };
    }),
});

const markReviewed = defineRoute({
  method: 'POST',
  path: '/api/sync/reviewed',
  access: 'admin',
  summary: 'Mark late edits as looked at. A certificate in doubt is settled only by an amendment',
  body: FlagReview,
  async handle({ deps, session, body }) {
    if (body.kind !== 'lateEdits')
      fail('invalid', { message: 'Reopen the test and issue an amendment to settle this.' });
    await deps.database.write(async (tx) => {
      await lockCounter(tx, session.consultancyId);
      const flag = await tx
        .updateTable('flags')
        .set({ reviewedBy: session.userId })
        .where('consultancyId', '=', session.consultancyId)
        .where('testId', '=', body.testId)
        .where('kind', '=', body.kind)
        .where('digest', '=', body.digest)
        .returning('appointmentId')
        .executeTakeFirst();
      if (flag) await reviewJob(tx, session.consultancyId, flag.appointmentId, deps.now().toISOString());
    });
  },
});

const decide = defineRoute({
  method: 'POST',
  path: '/api/sync/held',
  access: 'admin',
  summary: 'Accept or decline the held work that one person’s tablet resent',
  body: HeldDecision,
  handle: ({ deps, session, body }) => decideHeld(deps, session, body),
});

const rescue = defineRoute({
  method: 'POST',
  path: '/api/sync/rescue',
  access: 'admin',
  summary: 'Load versions that a colleague saved to a file. Their rights apply, and they stay the author',
  body: type({ author: Uuid, changes: Changes }),
  maxBodyBytes: PUSH_BYTES,
  reply: PushReply,
  errors: ['not_found'],
  async handle({ deps, session, body: { author, changes } }) {
    const { role } = await accountOf(deps.database.db, session.consultancyId, author);
    // The versions in force are left out, because one may be the author's private profile.
    return { ...(await push(deps, session, { changes }, { id: author, role })), conflicts: [], current: [] };
  },
});

export const reviewRoutes = [review, markReviewed, decide, rescue];
