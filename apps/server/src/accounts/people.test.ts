import { afterAll, beforeAll, expect, test } from 'vitest';
import { PASSWORD, startTestServer, type TestServer } from '../testing';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

const NEW_PASSWORD = 'another long password';
const tokenOf = ({ body }) => body.path.split('#')[1];
const join = (token, password = NEW_PASSWORD) => server.anyone.post('/api/join', { token, password });

test('an invited analyst chooses a password with a link that works once', async () => {
  const admin = await server.addConsultancy();
  const token = tokenOf(
    await admin.post('/api/people', { name: ' Sample Joiner ', email: 'Joiner@Example.com', role: 'analyst' }),
  );
  const joiner = { name: 'Sample Joiner', email: 'joiner@example.com' };
  expect((await admin.get('/api/people')).body).toContainEqual(expect.objectContaining({ ...joiner, joined: false }));
  expect((await server.anyone.post('/api/join/check', { token })).body).toEqual(joiner);
  expect((await join(token, 'short')).body).toMatchObject({
    field: 'password',
    message: 'A password needs 10 to 200 characters.',
  });

  const twice = await Promise.all([join(token), join(token)]);
  expect(twice.map(({ status }) => status).sort()).toEqual([200, 410]);
  const { user } = await server.signIn(joiner.email, { password: NEW_PASSWORD });
  expect(user).toMatchObject({ role: 'analyst', consultancyId: admin.user.consultancyId });
});

test('a link ends after seven days or when another is made, and cannot set up a consultancy', async () => {
  const admin = await server.addConsultancy();
  const first = await admin.post('/api/people', { name: 'Sample Late', email: 'late@example.com', role: 'analyst' });
  const token = tokenOf(await admin.post(`/api/people/${first.body.userId}/reset`));
  expect((await join(tokenOf(first))).body.code).toBe('link_expired');
  const setUp = { token, consultancyName: 'Other', name: 'Other', email: 'other@example.com', password: PASSWORD };
  expect((await server.anyone.post('/api/setup', setUp)).body.code).toBe('link_expired');
  server.passMinutes(7 * 24 * 60);
  expect((await join(token)).body.code).toBe('link_expired');
});

test('an address in use is refused beside its field', async () => {
  const admin = await server.addConsultancy();
  const analyst = await server.addUser(admin);
  const taken = { code: 'email_taken', field: 'email' };
  expect(
    (await admin.post('/api/people', { name: 'Twin', email: analyst.user.email, role: 'admin' })).body,
  ).toMatchObject(taken);
  expect((await admin.patch(`/api/people/${admin.user.id}`, { email: analyst.user.email })).body).toMatchObject(taken);
});

test('a change of role takes effect on the next call', async () => {
  const admin = await server.addConsultancy();
  const analyst = await server.addUser(admin);
  expect((await analyst.patch(`/api/people/${analyst.user.id}`, { role: 'admin' })).status).toBe(403);
  await analyst.patch('/api/me', { name: 'Sample Climber', role: 'admin' });
  expect((await analyst.get('/api/people')).status).toBe(403);
  await admin.patch(`/api/people/${analyst.user.id}`, { role: 'admin' });
  expect((await analyst.get('/api/people')).status).toBe(200);
});

test('a leaver is signed out everywhere and cannot sign in until made active again', async () => {
  const admin = await server.addConsultancy();
  const leaver = await server.addUser(admin);
  await admin.patch(`/api/people/${leaver.user.id}`, { active: false });
  expect((await leaver.get('/api/me/devices')).status).toBe(401);
  await expect(server.signIn(leaver.user.email)).rejects.toThrow('401');
  await admin.patch(`/api/people/${leaver.user.id}`, { active: true });
  expect((await server.anyone.post('/auth/refresh', { refreshToken: leaver.refreshToken })).status).toBe(401);
  await server.signIn(leaver.user.email);
});

test('an admin revokes a lost tablet, and nobody else can', async () => {
  const admin = await server.addConsultancy();
  const lost = await server.addUser(admin);
  const spare = await server.signIn(lost.user.email);
  const { id } = (await lost.get('/api/me/devices')).body.find((device) => device.current);
  for (const other of [await server.addUser(admin), await server.addConsultancy()])
    expect((await other.delete(`/api/devices/${id}`)).status).toBe(404);

  expect((await admin.delete(`/api/devices/${id}`)).status).toBe(204);
  expect((await lost.get('/api/me/devices')).status).toBe(401);
  expect((await server.anyone.post('/auth/refresh', { refreshToken: lost.refreshToken })).status).toBe(401);
  expect((await spare.get('/api/me/devices')).body).toHaveLength(1);
});

test('a reset ends the old password and its sessions', async () => {
  const admin = await server.addConsultancy();
  const analyst = await server.addUser(admin);
  const token = tokenOf(await admin.post(`/api/people/${analyst.user.id}/reset`));
  expect((await analyst.get('/api/me/devices')).status).toBe(401);
  await expect(server.signIn(analyst.user.email)).rejects.toThrow('401');
  await join(token);
  await server.signIn(analyst.user.email, { password: NEW_PASSWORD });
});

test('changing your password needs the present one, and signs out only your other devices', async () => {
  const here = await server.addConsultancy();
  const there = await server.signIn(here.user.email);
  const change = (currentPassword) => here.post('/api/me/password', { currentPassword, password: NEW_PASSWORD });
  expect((await change('wrong')).body).toMatchObject({ code: 'wrong_password', field: 'currentPassword' });
  expect((await change(PASSWORD)).status).toBe(204);
  expect([(await here.get('/api/people')).status, (await there.get('/api/people')).status]).toEqual([200, 401]);
  await server.signIn(here.user.email, { password: NEW_PASSWORD });
});

test('the last admin cannot be removed, even when another has been invited', async () => {
  const admin = await server.addConsultancy();
  await admin.post('/api/people', { name: 'Sample Invited', email: 'invited@example.com', role: 'admin' });
  const self = `/api/people/${admin.user.id}`;
  for (const reply of [
    await admin.patch(self, { role: 'analyst' }),
    await admin.patch(self, { active: false }),
    await admin.post(`${self}/reset`),
  ])
    expect(reply.body.code).toBe('last_admin');
});

test('two admins who step down at the same moment leave one', async () => {
  const first = await server.addConsultancy();
  const admins = [first, await server.addUser(first, { role: 'admin' })];
  const replies = await Promise.all(
    admins.map((admin) => admin.patch(`/api/people/${admin.user.id}`, { role: 'analyst' })),
  );
  expect(replies.map(({ status }) => status).sort()).toEqual([204, 409]);
});

test("another consultancy's people cannot be seen or changed", async () => {
  const ours = await server.addConsultancy();
  const theirs = await server.addConsultancy();
  expect((await ours.get('/api/people')).body.map(({ id }) => id)).toEqual([ours.user.id]);
  expect((await ours.patch(`/api/people/${theirs.user.id}`, { name: 'Changed' })).status).toBe(404);
  expect((await ours.post(`/api/people/${theirs.user.id}/reset`)).status).toBe(404);
});
