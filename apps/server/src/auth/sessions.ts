import { addMinutes, DAY_MIN, type Instant } from '@airtest/domain';
import type { Refreshed, SessionUser } from '@airtest/sync/api';
import type { Tx } from '../db/database';
import type { Deps } from '../deps';
import { fail } from '../errors';
import type { Session } from '../http/route';
import { LIMITS } from '../limits';
import { hashToken, newToken } from './secrets';

export const SESSION_MIN = LIMITS.sessionDays * DAY_MIN;

async function grantAccess(tx: Tx, sessionId: string, user: SessionUser, at: Instant): Promise<Refreshed> {
  const accessToken = newToken();
  await tx.deleteFrom('accessTokens').where('sessionId', '=', sessionId).where('expiresAt', '<=', at).execute();
  await tx
    .insertInto('accessTokens')
    .values({ hash: hashToken(accessToken), sessionId, expiresAt: addMinutes(at, LIMITS.accessTokenMin) })
    .execute();
  const { id, name, email, role, consultancyId } = user;
  return { accessToken, expiresInS: LIMITS.accessTokenMin * 60, user: { id, name, email, role, consultancyId } };
}

/** Signing in again on a device replaces that device's refresh token. */
export function startSession(
  deps: Deps,
  user: SessionUser,
  device: { deviceId: string; deviceName: string },
): Promise<Refreshed & { refreshToken: string }> {
  const at = deps.now().toISOString();
  const refreshToken = newToken();
  const fresh = {
    ...device,
    refreshHash: hashToken(refreshToken),
    signedInAt: at,
    lastSeenAt: at,
    expiresAt: addMinutes(at, SESSION_MIN),
  };
  return deps.database.write(async (tx) => {
    const { id } = await tx
      .insertInto('sessions')
      .values({ id: deps.newId(), userId: user.id, ...fresh })
      .onConflict((conflict) => conflict.columns(['userId', 'deviceId']).doUpdateSet(fresh))
      .returning('id')
      .executeTakeFirstOrThrow();
    return { ...(await grantAccess(tx, id, user, at)), refreshToken };
  });
}

/** The refresh token does not rotate, so a lost reply signs nobody out. Each use extends it. */
export function refreshSession(deps: Deps, refreshToken: string): Promise<Refreshed> {
  const at = deps.now().toISOString();
  return deps.database.write(async (tx) => {
    const session = await tx
      .updateTable('sessions')
      .set({ lastSeenAt: at, expiresAt: addMinutes(at, SESSION_MIN) })
      .where('refreshHash', '=', hashToken(refreshToken))
      .where('expiresAt', '>', at)
      .returning(['id', 'userId'])
      .executeTakeFirst();
    if (!session) fail('unauthenticated');
    const user = await tx.selectFrom('accounts').selectAll().where('id', '=', session.userId).executeTakeFirst();
    if (!user?.active) fail('unauthenticated');
    return grantAccess(tx, session.id, user, at);
  });
}

export async function endSession({ database }: Deps, refreshToken: string): Promise<void> {
  await database.db.deleteFrom('sessions').where('refreshHash', '=', hashToken(refreshToken)).execute();
}

/** Read afresh on every call, so that a revoked device or a changed role takes effect at once. */
export async function authenticate({ database, now }: Deps, authorization: string | undefined): Promise<Session> {
  const token = /^Bearer +(\S+)$/i.exec(authorization ?? '')?.[1] ?? fail('unauthenticated');
  const session = await database.db
    .selectFrom('accessTokens')
    .innerJoin('sessions', 'sessions.id', 'accessTokens.sessionId')
    .innerJoin('accounts', 'accounts.id', 'sessions.userId')
    .select(['sessions.id', 'userId', 'deviceId', 'consultancyId', 'role'])
    .where('hash', '=', hashToken(token))
    .where('accessTokens.expiresAt', '>', now().toISOString())
    .where('active', '=', 1)
    .executeTakeFirst();
  return session ?? fail('unauthenticated');
}
