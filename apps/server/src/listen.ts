import { once } from 'node:events';
import type { Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { serve } from '@hono/node-server';
import type { Hono } from 'hono';

export interface Listener {
  url: string;
  /** Stops taking calls and lets those under way finish. */
  close(): Promise<void>;
}

const GRACE_MS = 10_000;

export async function listen(app: Hono, host: string, port: number): Promise<Listener> {
  const server = serve({ fetch: app.fetch, hostname: host, port, overrideGlobalObjects: false }) as Server;
  // Longer than a proxy keeps an idle connection, so that it never sends a call down one that we are closing.
  server.keepAliveTimeout = 125_000;
  await once(server, 'listening');
  const name = ['0.0.0.0', '::'].includes(host) ? 'localhost' : host.includes(':') ? `[${host}]` : host;
  return {
    url: `http://${name}:${(server.address() as AddressInfo).port}`,
    async close() {
      const closeIdle = setInterval(() => server.closeIdleConnections(), 50);
      const closeAll = setTimeout(() => server.closeAllConnections(), GRACE_MS);
      await once(server.close(), 'close');
      clearInterval(closeIdle);
      clearTimeout(closeAll);
    },
  };
}
