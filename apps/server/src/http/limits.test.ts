import { afterAll, beforeAll, expect, test } from 'vitest';
import { LIMITS } from '../limits';
import { startTestServer, type TestServer } from '../testing';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer({ proxies: 1 })));
afterAll(() => server.close());

test.each([
  ['{"email":', 400, 'bad_json'],
  ['[]', 400, 'invalid'],
  ['['.repeat(30_000) + ']'.repeat(30_000), 400, 'too_deep'],
  [JSON.stringify({ email: 'a'.repeat(70_000) }), 413, 'too_large'],
])('bad body %# is refused with its cause', async (body, status, code) => {
  expect(await server.anyone.post('/auth/sign-in', body)).toMatchObject({ status, body: { code } });
});

test('a body that never ends is refused at the limit', async () => {
  const body = new ReadableStream({ pull: (stream) => stream.enqueue(new Uint8Array(1024)) });
  const reply = await server.fetch('/auth/sign-in', { method: 'POST', body, duplex: 'half' } as RequestInit);
  expect(await reply.json()).toEqual({ code: 'too_large', message: 'The request is larger than the limit of 64 kB.' });
});

test('a flood from one address is refused, and others are still answered', async () => {
  const from = (address) => server.anyone.call('POST', '/auth/sign-out', {}, { 'x-forwarded-for': address });
  for (let call = 0; call < LIMITS.publicRequestsPerMin; call++) await from('192.0.2.1');
  expect((await from('192.0.2.1')).body.code).toBe('throttled');
  expect((await from('192.0.2.2')).status).toBe(204);
});
