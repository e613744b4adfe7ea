import type { Appointment, SyncRecord } from '@airtest/domain';
import { horizonAt } from '@airtest/sync';
import { CalendarFeed, CalendarFeedLink } from '@airtest/sync/api';
import { accountOf } from '../accounts/accounts';
import { hashToken, newToken } from '../auth/secrets';
import type { Deps } from '../deps';
import { fail } from '../errors';
import { defineRoute, type Session } from '../http/route';
import { writeCalendar } from './calendar';

const FEED = '/api/people/:id/calendar-feed';

/** A feed is looked after by its owner or by one of their admins. */
async function ownerOf({ database }: Deps, session: Session, userId: string): Promise<string> {
  if (session.role !== 'admin' && userId !== session.userId) fail('forbidden');
  return (await accountOf(database.db, session.consultancyId, userId)).id;
}

const describe = defineRoute({
  method: 'GET',
  path: FEED,
  access: 'user',
  summary: "Whether there is a calendar feed: your own or, for an admin, anyone's",
  reply: CalendarFeed,
  errors: ['forbidden', 'not_found'],
  async handle({ deps, session, param }) {
    const userId = await ownerOf(deps, session, param('id'));
    return (
      (await deps.database.db
        .selectFrom('calendarFeeds')
        .select('createdAt')
        .where('userId', '=', userId)
        .executeTakeFirst()) ?? {}
    );
  },
});

const create = defineRoute({
  method: 'POST',
  path: FEED,
  access: 'user',
  summary: 'Make a calendar feed in place of any earlier one. Its address is given only now',
  reply: CalendarFeedLink,
  errors: ['forbidden', 'not_found'],
  async handle({ deps, session, param }) {
    const userId = await ownerOf(deps, session, param('id'));
    const token = newToken();
    const feed = { hash: hashToken(token), createdAt: deps.now().toISOString() };
    await deps.database.write((tx) =>
      tx
        .insertInto('calendarFeeds')
        .values({ userId, ...feed })
        .onConflict((conflict) => conflict.column('userId').doUpdateSet(feed))
        .execute(),
    );
    return { path: `/api/calendar/${token}/diary.ics` };
  },
});

const revoke = defineRoute({
  method: 'DELETE',
  path: FEED,
  access: 'user',
  summary: 'Revoke a calendar feed',
  errors: ['forbidden', 'not_found'],
  async handle({ deps, session, param }) {
    const userId = await ownerOf(deps, session, param('id'));
    await deps.database.write((tx) => tx.deleteFrom('calendarFeeds').where('userId', '=', userId).execute());
  },
});

const read = defineRoute({
  method: 'GET',
  path: '/api/calendar/:token/diary.ics',
  access: 'public',
  summary: "One person's appointments from 90 days ago onward, as iCalendar",
  produces: ['text/calendar'],
  errors: ['not_found'],
  async handle({ deps: { database, now }, param, c }) {
    const owner = await database.db
      .selectFrom('calendarFeeds')
      .innerJoin('accounts', 'accounts.id', 'calendarFeeds.userId')
      .select(['id', 'name', 'consultancyId'])
      .where('hash', '=', hashToken(param('token')))
      .where('active', '=', 1)
      .executeTakeFirst();
    if (!owner) fail('not_found', { message: 'This calendar feed has been revoked, or never existed.' });
    const rows = await database.db
      .selectFrom('jobs')
      .innerJoin('records', (join) =>
        join.onRef('records.consultancyId', '=', 'jobs.consultancyId').onRef('records.id', '=', 'jobs.id'),
      )
      .select('body')
      .where('type', '=', 'appointment')
      .where('jobs.consultancyId', '=', owner.consultancyId)
      .where('analystId', '=', owner.id)
      .where('keepUntilMs', '>=', horizonAt(now()))
      .where((eb) => eb('jobs.deleted', '=', 0).or('finalised', '>', 0))
      .orderBy('startsAtMs')
      .execute();
    const appointments = rows.map(({ body }) => JSON.parse(body) as SyncRecord<Appointment>);
    return c.body(writeCalendar(owner.name, appointments), 200, { 'content-type': 'text/calendar; charset=utf-8' });
  },
});

export const calendarRoutes = [describe, create, revoke, read];
