import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { createApp } from '../app';
import { apiClient, PASSWORD, startTestServer, type TestServer } from '../testing';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer({ proxies: 1 })));
afterAll(() => server.close());

const attempt = (email: string, password: string, from = '192.0.2.1', client = server.anyone) =>
  client.call('POST', '/auth/sign-in', { email, password, deviceId: randomUUID() }, { 'x-forwarded-for': from });

describe('sessions', () => {
  test('the address may be typed in capitals or with spaces round it', async () => {
    const { user } = await server.addConsultancy();
    const { body } = await attempt(` ${user.email.toUpperCase()} `, PASSWORD);
    expect(body).toEqual({ accessToken: expect.any(String), expiresInS: 900, refreshToken: expect.any(String), user });
  });

  test('an access token expires, and the same refresh token renews it again and again', async () => {
    const admin = await server.addConsultancy();
    server.passMinutes(16);
    expect((await admin.get('/api/people')).body.code).toBe('unauthenticated');
    for (let lostReplies = 0; lostReplies < 2; lostReplies++) {
      const { body } = await server.anyone.post('/auth/refresh', { refreshToken: admin.refreshToken });
      const renewed = apiClient(server.fetch, { authorization: `Bearer ${body.accessToken}` });
      expect((await renewed.get('/api/people')).status).toBe(200);
    }
  });

  test('a session lasts 90 days from its last use', async () => {
    const { refreshToken } = await server.addConsultancy();
    const statuses = [];
    for (const days of [89, 89, 91]) {
      server.passMinutes(days * 24 * 60);
      statuses.push((await server.anyone.post('/auth/refresh', { refreshToken })).status);
    }
    expect(statuses).toEqual([200, 200, 401]);
  });

  test('signing out ends both tokens of that device alone', async () => {
    const tablet = await server.addConsultancy();
    const office = await server.signIn(tablet.user.email);
    await server.anyone.post('/auth/sign-out', { refreshToken: tablet.refreshToken });
    expect((await tablet.get('/api/people')).status).toBe(401);
    expect((await server.anyone.post('/auth/refresh', { refreshToken: tablet.refreshToken })).status).toBe(401);
    expect((await office.get('/api/people')).status).toBe(200);
  });

  test('the database holds no token or password as it was given', async () => {
    const admin = await server.addConsultancy();
    const tables = ['accounts', 'sessions', 'accessTokens'] as const;
    const held = JSON.stringify(
      await Promise.all(tables.map((name) => server.deps.database.db.selectFrom(name).selectAll().execute())),
    );
    expect(held).toContain(admin.user.email);
    for (const secret of [PASSWORD, admin.accessToken, admin.refreshToken]) expect(held).not.toContain(secret);
  });

  test("a browser's refresh token is in a cookie that scripts cannot read", async () => {
    const { user } = await server.addConsultancy();
    const form = { email: user.email, password: PASSWORD, deviceId: randomUUID(), cookie: true };
    const { body, headers } = await server.anyone.call('POST', '/auth/sign-in', form, {
      origin: 'https://airtest.example.com',
    });
    expect(body.refreshToken).toBeUndefined();
    const [cookie, ...attributes] = headers.get('set-cookie').split('; ');
    expect(attributes).toEqual(expect.arrayContaining(['HttpOnly', 'Secure', 'SameSite=Strict', 'Path=/auth']));

    const browser = apiClient(server.fetch, { cookie });
    expect((await browser.post('/auth/refresh')).body.user).toEqual(user);
    await browser.post('/auth/sign-out');
    expect((await browser.post('/auth/refresh')).status).toBe(401);
    expect((await server.anyone.call('POST', '/auth/sign-in', form, { 'sec-fetch-site': 'cross-site' })).status).toBe(
      403,
    );
  });
});

describe('throttling', () => {
  test('an address that exists and one that does not get the same replies, up to and past the limit', async () => {
    const { user } = await server.addConsultancy();
    const replies = async (email) => {
      const seen = [];
      for (let guess = 0; guess < 11; guess++) seen.push((await attempt(email, 'wrong')).body);
      return seen;
    };
    const real = await replies(user.email);
    expect(real.map(({ code }) => code)).toEqual([...Array(10).fill('bad_credentials'), 'throttled']);
    expect(await replies('nobody@example.com')).toEqual(real);
  });

  test('the count is shared by servers, spares other places, and ends after 15 minutes', async () => {
    const { user } = await server.addConsultancy();
    const second = createApp(server.deps);
    const burst = await Promise.all(Array.from({ length: 30 }, () => attempt(user.email, 'wrong')));
    expect(burst.filter(({ status }) => status === 401).length).toBeLessThanOrEqual(11);

    const refused = await attempt(
      user.email,
      PASSWORD,
      '192.0.2.1',
      apiClient((path, init) => second.request(path, init)),
    );
    expect(refused.status).toBe(429);
    expect(Number(refused.headers.get('retry-after'))).toBeGreaterThan(0);
    // A caller cannot choose its address by adding to the front of the header.
    expect((await attempt(user.email, PASSWORD, '192.0.2.9, 192.0.2.1')).status).toBe(429);
    expect((await attempt(user.email, PASSWORD, '192.0.2.2')).status).toBe(200);
    server.passMinutes(15);
    expect((await attempt(user.email, PASSWORD)).status).toBe(200);
  });

  test('guesses at one account from many places are stopped too', async () => {
    const { user } = await server.addConsultancy();
    for (let place = 0; place < 50; place++) await attempt(user.email, 'wrong', `198.51.100.${place}`);
    expect((await attempt(user.email, 'wrong', '198.51.100.99')).status).toBe(429);
  });
});
