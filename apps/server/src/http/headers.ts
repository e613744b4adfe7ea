import type { MiddlewareHandler } from 'hono';
import { overHttps } from './client';

/** What every reply carries unless its route says otherwise: nothing may run, frame it, sniff it or keep it. */
const DEFAULTS = {
  'Content-Security-Policy': "default-src 'none'; frame-ancestors 'none'; sandbox",
  'Cache-Control': 'no-store',
  'X-Content-Type-Options': 'nosniff',
  'Referrer-Policy': 'no-referrer',
  'Cross-Origin-Resource-Policy': 'same-origin',
};

export const safeHeaders: MiddlewareHandler = async (c, next) => {
  await next();
  const { headers } = c.res;
  for (const [name, value] of Object.entries(DEFAULTS)) if (!headers.has(name)) headers.set(name, value);
  if (overHttps(c)) headers.set('Strict-Transport-Security', 'max-age=31536000');
};
