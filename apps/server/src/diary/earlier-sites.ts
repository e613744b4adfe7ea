import { EarlierSite } from '@airtest/sync/api';
import { type } from 'arktype';
import { defineRoute } from '../http/route';

const MOST_GIVEN = 40;

/** A device holds three months of appointments, and a client may come back after years. */
export const earlierSitesRoute = defineRoute({
  method: 'GET',
  path: '/api/appointments/earlier-sites',
  access: 'admin',
  summary: 'The sites and clients of earlier certificates, newest first, whose `field` holds `text`',
  query: type({ field: "'siteName' | 'client'", text: /^[^\p{Cc}]{1,200}$/u }),
  reply: EarlierSite.array(),
  handle: ({ deps, session, query: { field, text } }) =>
    deps.database.db
      .selectFrom('certificates')
      .select(['siteName', 'siteAddress', 'client'])
      .where('consultancyId', '=', session.consultancyId)
      // Anything that could be a wildcard, or that the two databases fold differently, matches any one character.
      .where(({ eb, fn }) =>
        eb(fn<string>('lower', [field]), 'like', `%${text.toLowerCase().replace(/[^a-z0-9 ]/gu, '_')}%`),
      )
      .orderBy('issuedAt', 'desc')
      .limit(MOST_GIVEN)
      .execute(),
});
