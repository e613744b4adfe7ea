import { addMinutes, DAY_MIN } from '@airtest/domain';
import type { OneTimeLink } from '@airtest/sync/api';
import { hashToken, newToken } from '../auth/secrets';
import type { Db, Tx } from '../db/database';
import type { Deps } from '../deps';
import { fail } from '../errors';
import { LIMITS } from '../limits';
import { hasConsultancy } from './accounts';

async function addLink(db: Db, deps: Deps, userId: string | null): Promise<{ token: string; expiresAt: string }> {
  const token = newToken();
  const expiresAt = addMinutes(deps.now().toISOString(), LIMITS.linkDays * DAY_MIN);
  await db
    .insertInto('links')
    .values({ hash: hashToken(token), userId, expiresAt })
    .execute();
  return { token, expiresAt };
}

/** A link by which a user chooses a password. Its token follows `#`, which browsers never send, so no log holds it. */
export async function passwordLink(tx: Tx, deps: Deps, userId: string): Promise<OneTimeLink> {
  await tx.deleteFrom('links').where('userId', '=', userId).execute();
  const { token, expiresAt } = await addLink(tx, deps, userId);
  return { userId, path: `/join#${token}`, expiresAt };
}

/** The path of a link that creates the first consultancy, while there is none. */
export async function setUpPath(deps: Deps): Promise<string | undefined> {
  const { db } = deps.database;
  if (await hasConsultancy(db)) return undefined;
  return `/setup#${(await addLink(db, deps, null)).token}`;
}

/** The user that a live link is for, or null for a set-up link. */
export async function linkHolder(db: Db, deps: Deps, token: string): Promise<string | null> {
  const link = await db
    .selectFrom('links')
    .select('userId')
    .where('hash', '=', hashToken(token))
    .where('expiresAt', '>', deps.now().toISOString())
    .executeTakeFirst();
  return (link ?? fail('link_expired')).userId;
}

/** Of two calls at once with one link, only one gets past this. */
export async function spendLink(tx: Tx, token: string): Promise<void> {
  const spent = await tx.deleteFrom('links').where('hash', '=', hashToken(token)).returning('hash').executeTakeFirst();
  if (!spent) fail('link_expired');
}
