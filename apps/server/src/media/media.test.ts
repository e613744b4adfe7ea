import { randomBytes, randomUUID } from 'node:crypto';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { LIMITS } from '../limits';
import { mediaPath, openOffice, sha256, startTestServer, type TestDevice, type TestServer } from '../testing';

let server: TestServer, admin: TestDevice, analyst: TestDevice, testId: string;
beforeAll(async () => {
  server = await startTestServer();
  admin = await server.addConsultancy();
  analyst = await server.addUser(admin);
  const office = await openOffice(admin, analyst);
  const scenario = await office.start('leak');
  await office.send(scenario);
  testId = scenario.content.id;
});
afterAll(() => server.close());

test('a file is new once, then held, and comes back as a download', async () => {
  const bytes = Buffer.from('<script>document.title = "ran"</script>');
  const path = mediaPath(analyst, testId, bytes);
  expect((await analyst.call('HEAD', path)).status).toBe(404);
  expect(await analyst.put(path, bytes)).toMatchObject({ status: 201, body: { sha256: sha256(bytes) } });
  expect((await analyst.put(path, bytes)).status).toBe(200);
  expect((await analyst.call('HEAD', path)).headers.get('content-length')).toBe(String(bytes.length));

  const reply = await admin.get(path);
  expect(reply.bytes).toEqual(bytes);
  expect(Object.fromEntries(reply.headers)).toMatchObject({
    'content-type': 'image/jpeg',
    'content-disposition': 'attachment',
    'x-content-type-options': 'nosniff',
    'content-security-policy': expect.stringContaining('sandbox'),
  });
});

test('bytes that are not the named file are refused, whether or not it is held', async () => {
  const bytes = randomBytes(200_000);
  const path = mediaPath(analyst, testId, bytes);
  expect((await analyst.put(path, bytes.subarray(1))).body.code).toBe('bad_hash');
  expect((await analyst.get(path)).body.code).toBe('not_found');
  await analyst.put(path, bytes);
  expect((await analyst.put(path, bytes.subarray(1))).body.code).toBe('bad_hash');
  expect((await analyst.get(path)).bytes.equals(bytes)).toBe(true);
});

test('the whole key is matched, so none leads out of its folder', async () => {
  const other = await server.addConsultancy();
  const bytes = randomBytes(10);
  const [ours, theirs, name] = [admin.user.consultancyId, other.user.consultancyId, sha256(bytes)];
  await other.put(mediaPath(other, 'branding', bytes), bytes);
  for (const key of [
    `${ours}/..%2F${theirs}/branding/${name}.jpg`,
    `${ours}%2Fbranding%2F${name}.jpg`,
    `${ours}/branding/${name}.jpg/x`,
    `${ours}/branding/${name}.html`,
    `${ours}/branding/${name.toUpperCase()}.jpg`,
  ])
    for (const reply of [await admin.get(`/media/${key}`), await admin.put(`/media/${key}`, bytes)])
      expect(reply.body.code, key).toBe('bad_key');

  const path = mediaPath(other, 'branding', bytes);
  expect([(await admin.get(path)).status, (await admin.put(path, bytes)).status]).toEqual([403, 403]);
  expect((await server.anyone.get(path)).status).toBe(401);
});

test("an analyst cannot use a colleague's files or change the branding", async () => {
  const colleague = await server.addUser(admin);
  const bytes = randomBytes(10);
  for (const owner of [testId, 'users', randomUUID()]) {
    const path = mediaPath(analyst, owner, bytes);
    await analyst.put(path, bytes);
    await colleague.put(path, Buffer.from('not the file'));
    expect([(await analyst.get(path)).status, (await colleague.get(path)).status]).toEqual([200, 403]);
  }
  expect((await analyst.put(mediaPath(analyst, 'branding', bytes), bytes)).status).toBe(403);
});

test('a picture over the limit is refused, and none of it is kept', async () => {
  const bytes = Buffer.alloc(LIMITS.imageBytes + 1);
  const path = mediaPath(analyst, testId, bytes);
  expect(await analyst.put(path, bytes)).toMatchObject({
    status: 413,
    body: { message: expect.stringContaining('25 MB') },
  });
  expect((await analyst.get(path)).status).toBe(404);
});
