import { addDays, startOfDay } from '@airtest/domain';
import type { Certificate, CertificateFilter, Certificates } from '@airtest/sync/api';
import { type SelectQueryBuilder, sql } from 'kysely';
import type { Db } from '../db/database';
import type { Tables } from '../db/schema';
import { selectCertificates } from './certificates';
import { termsWanted } from './terms';

export const PAGE_SIZE = 50;

type Found = SelectQueryBuilder<Tables, 'certificates' | 'certificateTerms', { reportId: string; issuedAt: string }>;

/** One more than a page, so that we know whether there is another. */
function newestOf(query: Found, { from, to }: CertificateFilter, after: string | undefined): Found {
  const [issuedAt, reportId] = after?.split('_') ?? [];
  return query
    .$if(from !== undefined, (dated) => dated.where('issuedAt', '>=', startOfDay(from!)))
    .$if(to !== undefined && to < '9999', (dated) => dated.where('issuedAt', '<', startOfDay(addDays(to!, 1))))
    .$if(after !== undefined, (later) =>
      later.where(sql<boolean>`("issuedAt", "reportId") < (${issuedAt}, ${reportId})`),
    )
    .orderBy('issuedAt', 'desc')
    .orderBy('reportId', 'desc')
    .limit(PAGE_SIZE + 1);
}

/** The term whose page reaches furthest back is the rarest, and so the cheapest to walk. */
async function rarest(terms: string[], pageOf: (term: string) => Found): Promise<string> {
  const reaches: { term: string; reach: string }[] = [];
  for (const term of terms) {
    const last = await pageOf(term).offset(PAGE_SIZE).executeTakeFirst();
    if (!last) return term;
    reaches.push({ term, reach: last.issuedAt });
  }
  return reaches.reduce((best, next) => (next.reach < best.reach ? next : best)).term;
}

async function matching(db: Db, consultancyId: string, filter: CertificateFilter, after?: string): Promise<string[]> {
  const page = (table: 'certificates' | 'certificateTerms'): Found =>
    newestOf(
      db.selectFrom(table).select(['reportId', 'issuedAt']).where('consultancyId', '=', consultancyId) as Found,
      filter,
      after,
    );
  const pageOf = (term: string): Found => page('certificateTerms').where('term', '=', term);

  const terms = termsWanted(filter);
  const walked = terms.length > 1 ? await rarest(terms, (term) => pageOf(term).clearLimit().limit(1)) : terms[0];
  let query = walked === undefined ? page('certificates') : pageOf(walked);
  for (const term of terms.filter((each) => each !== walked))
    query = query.where(({ exists, selectFrom }) =>
      exists(
        selectFrom('certificateTerms as also')
          .select('also.term')
          .where('also.consultancyId', '=', consultancyId)
          .where('also.term', '=', term)
          .whereRef('also.issuedAt', '=', 'certificateTerms.issuedAt')
          .whereRef('also.reportId', '=', 'certificateTerms.reportId'),
      ),
    );
  return (await query.execute()).map(({ reportId }) => reportId);
}

/** A page of the certificates that match, newest first. */
export async function searchCertificates(
  db: Db,
  consultancyId: string,
  filter: CertificateFilter,
  after?: string,
): Promise<Certificates> {
  const found = await matching(db, consultancyId, filter, after);
  const ids = found.slice(0, PAGE_SIZE);
  if (ids.length === 0) return { certificates: [] };
  const rows = await selectCertificates(db, consultancyId).where('reportId', 'in', ids).execute();
  const certificates = rows.sort((a, b) => ids.indexOf(a.reportId) - ids.indexOf(b.reportId));
  const last = certificates.at(-1)!;
  return { certificates, next: found.length > PAGE_SIZE ? `${last.issuedAt}_${last.reportId}` : undefined };
}

export async function* eachCertificate(
  db: Db,
  consultancyId: string,
  filter: CertificateFilter,
): AsyncGenerator<Certificate> {
  let after: string | undefined;
  do {
    const page = await searchCertificates(db, consultancyId, filter, after);
    yield* page.certificates;
    after = page.next;
  } while (after);
}
