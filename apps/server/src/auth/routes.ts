import { Refresh, Refreshed, SignedIn, SignIn } from '@airtest/sync/api';
import type { Context } from 'hono';
import { deleteCookie, getCookie, setCookie } from 'hono/cookie';
import { fail } from '../errors';
import { clientAddress, overHttps } from '../http/client';
import { defineRoute } from '../http/route';
import { deviceName } from './device-name';
import { passwordMatches } from './secrets';
import { endSession, refreshSession, SESSION_MIN, startSession } from './sessions';
import { throttled } from './throttle';

const COOKIE = 'airtest_refresh';
const COOKIE_PATH = '/auth';

function keepInCookie(c: Context, refreshToken: string): void {
  setCookie(c, COOKIE, refreshToken, {
    path: COOKIE_PATH,
    httpOnly: true,
    sameSite: 'Strict',
    secure: overHttps(c),
    maxAge: SESSION_MIN * 60,
  });
}

const signIn = defineRoute({
  method: 'POST',
  path: '/auth/sign-in',
  access: 'public',
  summary: 'Sign in. With `cookie`, the refresh token comes as an HttpOnly cookie and not in the reply',
  body: SignIn,
  reply: SignedIn,
  errors: ['bad_credentials', 'forbidden'],
  async handle({ deps, body, c }) {
    // Otherwise a form on another site could sign a visitor's browser in to an account of its choosing.
    if (body.cookie && c.req.header('sec-fetch-site') === 'cross-site') fail('forbidden');
    const email = body.email.replaceAll('\0', '').trim().toLowerCase();
    const user = await throttled(deps, { email, address: clientAddress(c, deps.proxies) }, async () => {
      const account = await deps.database.db
        .selectFrom('accounts')
        .selectAll()
        .where('email', '=', email)
        .where('active', '=', 1)
        .executeTakeFirst();
      return (await passwordMatches(account?.passwordHash, body.password)) ? account : undefined;
    });
    const { refreshToken, ...reply } = await startSession(deps, user ?? fail('bad_credentials'), {
      deviceId: body.deviceId,
      deviceName: deviceName(c.req.header('user-agent')),
    });
    if (!body.cookie) return { ...reply, refreshToken };
    keepInCookie(c, refreshToken);
    return reply;
  },
});

const refresh = defineRoute({
  method: 'POST',
  path: '/auth/refresh',
  access: 'public',
  summary: 'Get a new access token for the refresh token in the body or the cookie',
  body: Refresh,
  reply: Refreshed,
  errors: ['unauthenticated'],
  async handle({ deps, body, c }) {
    const refreshToken = body.refreshToken ?? getCookie(c, COOKIE) ?? fail('unauthenticated');
    const reply = await refreshSession(deps, refreshToken);
    if (body.refreshToken === undefined) keepInCookie(c, refreshToken);
    return reply;
  },
});

const signOut = defineRoute({
  method: 'POST',
  path: '/auth/sign-out',
  access: 'public',
  summary: 'End the session of the refresh token in the body or the cookie',
  body: Refresh,
  async handle({ deps, body, c }) {
    const refreshToken = body.refreshToken ?? getCookie(c, COOKIE);
    if (refreshToken) await endSession(deps, refreshToken);
    if (refreshToken && body.refreshToken === undefined) deleteCookie(c, COOKIE, { path: COOKIE_PATH });
  },
});

export const authRoutes = [signIn, refresh, signOut];
