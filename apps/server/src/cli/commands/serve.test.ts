import { once } from 'node:events';
import { request } from 'node:http';
import { text } from 'node:stream/consumers';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import {
  airtest,
  apiClient,
  mediaPath,
  openOffice,
  PASSWORD,
  pullAll,
  serveProcess,
  signIn,
  testStorage,
} from '../../testing';
import { HOSTED } from '../../testing/storage';

let storage, server;
beforeEach(async () => void (storage = await testStorage()));
afterEach(async () => {
  await server?.stop();
  await storage.remove();
});

const EMAIL = 'admin@example.com';
const ADD = ['consultancy', 'add', '--name', 'Sample Consultancy', '--email', EMAIL];

test('an empty server prints a link that sets it up once, and logs no secret', async () => {
  server = await serveProcess(storage.env);
  expect(server.url).toMatch(/^http:\/\/127\.0\.0\.1:/);
  const anyone = apiClient(server.fetch);
  expect((await anyone.get('/health')).status).toBe(200);

  const token = await server.setUpToken();
  const form = { token, consultancyName: 'Sample Consultancy', name: 'Sample Admin', email: EMAIL, password: PASSWORD };
  expect((await anyone.post('/api/setup', { ...form, token: 'guess' })).status).toBe(410);
  expect((await anyone.post('/api/setup', form)).status).toBe(201);
  expect((await anyone.post('/api/setup', { ...form, email: 'second@example.com' })).status).toBe(410);
  const admin = await signIn(server.fetch, EMAIL);
  await admin.get('/api/people');

  expect(await server.stop()).toBe(0);
  const lines = server
    .log()
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));
  expect(lines).toContainEqual(expect.objectContaining({ route: '/api/people', status: 200, userId: admin.user.id }));
  for (const secret of [token, PASSWORD, EMAIL, admin.accessToken, admin.refreshToken])
    expect(server.log()).not.toContain(secret);
});

test('a call under way is answered before the server stops', async () => {
  server = await serveProcess(storage.env);
  const call = request(`${server.url}/auth/sign-out`, { method: 'POST', headers: { expect: '100-continue' } });
  call.flushHeaders();
  await once(call, 'continue');
  const stopped = server.stop();
  await vi.waitFor(() => expect(server.log()).toContain('stopping'), { timeout: 8000 });
  call.end('{"refreshToken":"none"}');
  const [reply] = await once(call, 'response');
  expect([reply.statusCode, await text(reply), await stopped]).toEqual([204, '', 0]);
});

test('consultancy add and password reset work while the server runs', async () => {
  server = await serveProcess(storage.env);
  expect(await airtest(ADD, { ...storage.env, AIRTEST_PASSWORD: PASSWORD })).toMatchObject({ code: 0 });
  const admin = await signIn(server.fetch, EMAIL);
  const again = await airtest(ADD, { ...storage.env, AIRTEST_PASSWORD: PASSWORD });
  expect(again).toMatchObject({ code: 1, stderr: 'airtest: Someone already uses that e-mail address.\n' });

  const password = 'a new long password';
  await airtest(['password', 'reset', '--email', EMAIL], { ...storage.env, AIRTEST_PASSWORD: password });
  expect((await admin.get('/api/people')).status).toBe(401);
  await signIn(server.fetch, EMAIL, { password });
});

test.runIf(HOSTED)('two servers that share only a database and a bucket serve one session', async () => {
  const [first, second] = await Promise.all([
    serveProcess(storage.env),
    serveProcess({ ...storage.env, AIRTEST_DATA: `${storage.dir}/second` }),
  ]);
  server = { stop: () => Promise.all([first.stop(), second.stop()]) };
  await airtest(ADD, { ...storage.env, AIRTEST_PASSWORD: PASSWORD });
  const here = await signIn(first.fetch, EMAIL);
  const there = { ...here, ...apiClient(second.fetch, { authorization: `Bearer ${here.accessToken}` }) };

  const office = await openOffice(here);
  const scenario = await office.complete('leak');
  const { number } = await office.issue(scenario);
  const pdf = Buffer.from(`%PDF ${number}`);
  expect((await pullAll(there)).find(({ type }) => type === 'report')?.data.number).toBe(number);
  expect((await there.get(mediaPath(here, scenario.content.id, pdf, 'pdf'))).bytes).toEqual(pdf);

  await there.post('/auth/sign-out', { refreshToken: here.refreshToken });
  expect((await here.get('/api/people')).status).toBe(401);
});

test.each([
  [ADD, { AIRTEST_PASSWORD: '' }, 'Set AIRTEST_PASSWORD'],
  [['serve'], { PORT: 'eighty' }, 'PORT is "eighty"'],
  [['serve'], { S3_BUCKET: 'files', S3_ENDPOINT: '' }, 'also needs S3_ENDPOINT'],
])('%j with %j names the cause', async (args, env, cause) => {
  expect(await airtest(args, { ...storage.env, ...env })).toMatchObject({
    code: 1,
    stderr: expect.stringContaining(cause),
  });
});
