import type { HttpBindings } from '@hono/node-server';
import type { Context } from 'hono';

/** The caller's network address. Only the entries that our own proxies added to `X-Forwarded-For` are believed. */
export function clientAddress(c: Context, proxies = 0): string {
  const forwarded = proxies > 0 ? c.req.header('x-forwarded-for')?.split(',').at(-proxies)?.trim() : undefined;
  return forwarded ?? (c.env as HttpBindings | undefined)?.incoming.socket.remoteAddress ?? 'in-process';
}

/** Whether the browser reached us over HTTPS. A caller that lies about this only restricts its own cookie. */
export function overHttps(c: Context): boolean {
  return [c.req.header('origin'), c.req.header('x-forwarded-proto')].some((value) => value?.startsWith('https'));
}
