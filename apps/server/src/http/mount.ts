import type { Context, Hono } from 'hono';
import { RateLimiterMemory, type RateLimiterRes } from 'rate-limiter-flexible';
import { authenticate } from '../auth/sessions';
import type { AppDeps } from '../deps';
import { fail } from '../errors';
import { LIMITS } from '../limits';
import { clientAddress } from './client';
import { readJson, validated } from './input';
import type { Route, Session } from './route';

function perMinute(points: number): (key: string) => Promise<unknown> {
  const limiter = new RateLimiterMemory({ points, duration: 60 });
  return (key) =>
    limiter
      .consume(key)
      .catch(({ msBeforeNext }: RateLimiterRes) => fail('throttled', { retryAfterS: Math.ceil(msBeforeNext / 1000) }));
}

/** Every route passes through the same checks, in this order: session, rate, role, query, size, nesting, body. */
export function mountRoutes(app: Hono, deps: AppDeps, routes: Route[]): void {
  const limitDevice = perMinute(LIMITS.deviceRequestsPerMin);
  const limitAddress = perMinute(LIMITS.publicRequestsPerMin);

  async function admit(c: Context, { access, unthrottled }: Route): Promise<Session | undefined> {
    if (access === 'public') {
      if (!unthrottled) await limitAddress(clientAddress(c, deps.proxies));
      return undefined;
    }
    const session = await authenticate(deps, c.req.header('authorization'));
    c.set('userId', session.userId);
    await limitDevice(session.id);
    if (access === 'admin' && session.role !== 'admin') fail('forbidden', { message: 'Only an admin may do this.' });
    return session;
  }

  for (const route of routes) {
    app.on(route.method, route.path, async (c) => {
      const session = await admit(c, route);
      // Postgres cannot hold or compare this character.
      if (c.req.url.includes('%00')) fail('invalid', { message: 'The address holds a null character.' });
      const query = route.query && validated(route.query, { ...c.req.query() });
      const body = route.body && validated(route.body, await readJson(c, route.maxBodyBytes));
      const reply = await route.handle({ deps, session, query, body, param: (name) => c.req.param(name) ?? '', c });
      if (reply instanceof Response) return reply;
      return reply === undefined ? c.body(null, 204) : c.json(reply, route.statuses?.[0]);
    });
  }
}
