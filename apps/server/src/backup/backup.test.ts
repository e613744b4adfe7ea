import { randomBytes } from 'node:crypto';
import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import {
  airtest,
  mediaPath,
  openOffice,
  pullAll,
  serveProcess,
  signIn,
  startTestServer,
  type TestDevice,
  type TestServer,
  testStorage,
} from '../testing';

const PHOTO = randomBytes(300_000);

let server: TestServer, admin: TestDevice, office, file: string, report, backedUp;
beforeAll(async () => {
  server = await startTestServer();
  admin = await server.addConsultancy();
  office = await openOffice(admin);
  report = await office.issue(await office.complete('fourStage'));
  await admin.put(mediaPath(admin, 'branding', PHOTO), PHOTO);
  backedUp = await pullAll(admin);
  file = join(server.storage.dir, 'backups/nightly.tar');
  expect(await airtest(['backup', file], server.storage.env)).toMatchObject({
    code: 0,
    stdout: expect.stringContaining('2 files'),
  });
});
afterAll(() => server.close());

async function emptyStorage(hosted?: boolean) {
  const storage = await testStorage(hosted);
  onTestFinished(() => storage.remove());
  return storage;
}

// In the run on Postgres and S3, this also moves a consultancy to SQLite and disk.
test('a backup gives a new server the same records, searches, files and passwords', async () => {
  const { env } = await emptyStorage(false);
  expect(await airtest(['restore', file], env)).toMatchObject({ code: 0, stderr: '' });
  const restored = await serveProcess(env);
  onTestFinished(async () => void (await restored.stop()));
  const device = await signIn(restored.fetch, admin.user.email);
  expect(await pullAll(device)).toEqual(backedUp);
  expect((await device.get(`/api/certificates?text=${report.number}`)).body.certificates).toHaveLength(1);
  expect((await device.get(mediaPath(admin, 'branding', PHOTO))).bytes.equals(PHOTO)).toBe(true);
});

test('a backup that is cut short, altered or not a backup changes no record', async () => {
  await office.book('leak');
  const before = await pullAll(admin);
  const whole = await readFile(file);
  const altered = Buffer.from(whole);
  altered[whole.indexOf('Sample Primary School')] ^= 1;
  const bad = join(server.storage.dir, 'bad.tar');
  for (const bytes of [
    whole.subarray(0, whole.indexOf('manifest.json')),
    whole.subarray(0, -200_000),
    altered,
    Buffer.from('ref,kind'),
  ]) {
    await writeFile(bad, bytes);
    expect(await airtest(['restore', bad], server.storage.env)).toMatchObject({
      code: 1,
      stderr: expect.stringContaining('No record was changed'),
    });
  }
  expect(await pullAll(admin)).toEqual(before);
});

test('a damaged photo is named, and the rest is restored', async () => {
  const { env, dir } = await emptyStorage();
  const bytes = await readFile(file);
  bytes[bytes.indexOf(PHOTO)] ^= 1;
  await writeFile(join(dir, 'damaged.tar'), bytes);
  const { code, stdout, stderr } = await airtest(['restore', join(dir, 'damaged.tar')], env);
  expect([code, stdout, stderr]).toEqual([
    1,
    expect.stringContaining('Restored'),
    expect.stringContaining('/branding/'),
  ]);
});

test('an empty server is not backed up over a good backup', async () => {
  const { env } = await emptyStorage();
  expect(await airtest(['backup', file], env)).toMatchObject({
    code: 1,
    stderr: expect.stringContaining('no consultancy'),
  });
});

test('a slip in a path or in the settings is named', async () => {
  const { env, dir } = await emptyStorage();
  for (const [args, cause] of [
    [['backup', dir], 'is a folder'],
    [['restore', join(dir, 'missing.tar')], 'There is no file at'],
    [['export', file], 'is a file'],
    [['verify', file], 'no consultancy'],
  ])
    expect(await airtest(args, env)).toMatchObject({ code: 1, stderr: expect.stringContaining(cause) });
});

test('a restore ends every session, refuses later heads, and can itself be undone', async () => {
  await office.book('dcu');
  const later = await pullAll(admin);
  const { head } = (await admin.get('/sync/pull')).body;
  const { stdout } = await airtest(['restore', file], server.storage.env);
  expect((await admin.get('/sync/pull')).status).toBe(401);
  expect((await server.anyone.post('/auth/refresh', { refreshToken: admin.refreshToken })).status).toBe(401);
  const device = await server.signIn(admin.user.email);
  expect(await pullAll(device)).toEqual(backedUp);
  expect((await device.get(`/sync/pull?seen=${head}`)).status).toBe(409);

  await airtest(['restore', /kept in (.+)\.$/m.exec(stdout)[1]], server.storage.env);
  expect(await pullAll(await server.signIn(admin.user.email))).toEqual(later);
});
