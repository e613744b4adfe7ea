import { serveStatic } from '@hono/node-server/serve-static';
import { Hono, type MiddlewareHandler } from 'hono';
import { compress } from 'hono/compress';

const POLICY = [
  "default-src 'none'",
  // The local database is WebAssembly.
  "script-src 'self' 'wasm-unsafe-eval'",
  // React Native for Web writes its styles into the page.
  "style-src 'self' 'unsafe-inline'",
  // Photos and PDFs come from the device's own store.
  "img-src 'self' blob: data:",
  "media-src 'self' blob: data:",
  "font-src 'self' blob: data:",
  "connect-src 'self' blob: data:",
  // Printing loads the PDF in a frame.
  'frame-src blob:',
  "worker-src 'self'",
  "manifest-src 'self'",
  "base-uri 'none'",
  "form-action 'self'",
  "frame-ancestors 'self'",
].join('; ');

const API_PATH = /^\/(api|auth|sync|media|health)(\/|$)/;
const HASHED_NAME = /[.-][0-9a-f]{32}(@\dx)?\.\w+$/;
const FILE_NAME = /\.\w+$/;

const pageHeaders: MiddlewareHandler = async (c, next) => {
  await next();
  if (!c.res.ok) return;
  const { headers } = c.res;
  headers.set('Content-Security-Policy', POLICY);
  headers.set('Cross-Origin-Opener-Policy', 'same-origin');
  headers.set('Permissions-Policy', 'camera=(self), microphone=(), geolocation=()');
  headers.set('Cache-Control', HASHED_NAME.test(c.req.path) ? 'public, max-age=31536000, immutable' : 'no-cache');
};

/** The built web app. Any path that is neither the API's nor a file's is one of its screens. */
export function webApp(root: string): Hono {
  const page = serveStatic({ root, path: 'index.html' });
  return new Hono().get(
    '*',
    async (c, next) => (API_PATH.test(c.req.path) || c.req.path.includes('\0') ? c.notFound() : next()),
    pageHeaders,
    compress(),
    serveStatic({ root, precompressed: true }),
    async (c, next) => (FILE_NAME.test(c.req.path) ? c.notFound() : page(c, next)),
  );
}
