import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { startTestServer, type TestServer } from '../testing';

const SCRIPT = `/entry-${'0a'.repeat(16)}.js`;
const CODE = 'console.log(1);'.repeat(500);

let server: TestServer, dir: string;
beforeAll(async () => {
  dir = await mkdtemp(join(tmpdir(), 'airtest-web-'));
  const webDir = join(dir, 'web');
  await mkdir(webDir);
  await writeFile(join(dir, 'outside.txt'), 'not part of the app');
  await writeFile(join(webDir, 'index.html'), '<title>Air Test</title>');
  await writeFile(join(webDir, SCRIPT), CODE);
  await writeFile(join(webDir, 'sqlite.wasm'), 'wasm');
  server = await startTestServer({ webDir });
});
afterAll(() => Promise.all([server.close(), rm(dir, { recursive: true })]));

test.each(['/', '/setup', '/records/123'])(
  '%s is the app, under a policy that runs only its own scripts',
  async (path) => {
    const { bytes, headers } = await server.anyone.get(path);
    expect(bytes.toString()).toContain('Air Test');
    expect(headers.get('content-security-policy')).toContain("script-src 'self' 'wasm-unsafe-eval';");
    expect(headers.get('cache-control')).toBe('no-cache');
  },
);

test('a file named by its hash is compressed and kept', async () => {
  const { bytes, headers } = await server.anyone.call('GET', SCRIPT, undefined, { 'accept-encoding': 'gzip' });
  expect(gunzipSync(bytes).toString()).toBe(CODE);
  expect(headers.get('cache-control')).toContain('immutable');
  expect((await server.anyone.get('/sqlite.wasm')).headers.get('content-type')).toBe('application/wasm');
});

test.each(['/api/nothing', '/sync/nothing', '/gone.js', '/..%2Foutside.txt', '/%2e%2e/outside.txt', '/%00'])(
  '%s is an error, never the page or another file',
  async (path) => expect((await server.anyone.get(path)).body.code).toBe('not_found'),
);
