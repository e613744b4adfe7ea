import { Refusal } from '@airtest/domain';
import { type Context, Hono } from 'hono';
import { routePath } from 'hono/route';
import type { AppDeps } from './deps';
import { ApiError, ERRORS } from './errors';
import { safeHeaders } from './http/headers';
import { mountRoutes } from './http/mount';
import { webApp } from './http/web-app';
import { ROUTES } from './routes';

declare module 'hono' {
  interface ContextVariableMap {
    userId?: string;
  }
}

function errorReply(c: Context, { code, message, detail: { field, retryAfterS } }: ApiError): Response {
  if (retryAfterS) c.header('Retry-After', String(retryAfterS));
  return c.json({ code, message, field }, ERRORS[code][0]);
}

export function createApp(deps: AppDeps): Hono {
  const app = new Hono();

  app.use(async (c, next) => {
    const startMs = performance.now();
    await next();
    // The route's pattern is logged in place of the address, which may hold a token or a search for a name.
    deps.log.info({
      method: c.req.method,
      route: routePath(c),
      status: c.res.status,
      ms: Math.round(performance.now() - startMs),
      userId: c.get('userId'),
    });
  });
  app.use(safeHeaders);
  mountRoutes(app, deps, ROUTES);
  if (deps.webDir) app.route('/', webApp(deps.webDir));

  app.notFound((c) => errorReply(c, new ApiError('not_found')));
  app.onError((error: NodeJS.ErrnoException, c) => {
    if (error instanceof ApiError) return errorReply(c, error);
    if (error instanceof Refusal)
      return errorReply(c, new ApiError('invalid', { message: error.message, field: error.field }));
    // Only the stack: a database error's other fields quote the row.
    deps.log.error({ route: routePath(c), stack: error.stack }, 'request failed');
    return errorReply(
      c,
      new ApiError(error.code === 'ENOSPC' || error.code === 'SQLITE_FULL' ? 'storage_full' : 'internal'),
    );
  });
  return app;
}
