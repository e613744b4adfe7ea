/**
 * `fixtures/` holds a database as each release wrote it: the gzipped `airtest.sqlite` that
 * `airtest consultancy add --name "Sample Consultancy" --email admin@example.com --sample-data` makes with the tests'
 * password. Add one for each release, and never change an old one.
 */
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { resultsMatch } from '@airtest/domain';
import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { openOffice, serveProcess, signIn, testStorage } from '../testing';
import { openDatabase } from './database';

const FIXTURES = join(import.meta.dirname, 'fixtures');

test.each(readdirSync(FIXTURES))('%s opens, with its certificates and history, and takes new work', async (name) => {
  const storage = await testStorage(false);
  writeFileSync(join(storage.dir, 'airtest.sqlite'), gunzipSync(readFileSync(join(FIXTURES, name))));
  const server = await serveProcess(storage.env);
  onTestFinished(() => server.stop().then(storage.remove));
  const admin = await signIn(server.fetch, 'admin@example.com');

  const { certificates } = (await admin.get('/api/certificates?text=sample')).body;
  expect(certificates).toHaveLength(7);
  for (const { appointmentId, testId } of certificates) {
    const { records } = (await admin.get(`/sync/jobs/${appointmentId}`)).body;
    expect(resultsMatch(records.find(({ type }) => type === 'report').data.snapshot)).toBe(true);
    expect((await admin.get(`/api/tests/${testId}/history`)).body.at(-1).subject).toBe('Certificate issued');
  }
  const office = await openOffice(admin);
  const { number } = await office.issue(await office.complete('leak'));
  expect((await admin.get(`/api/certificates?text=${number}`)).body.certificates).toHaveLength(1);
});

test('a database that a later release has changed is refused', async () => {
  const storage = await testStorage(false);
  onTestFinished(storage.remove);
  const location = { engine: 'sqlite', file: join(storage.dir, 'airtest.sqlite') } as const;
  const database = await openDatabase(location);
  await sql`insert into kysely_migration values ('999-later', '2999-01-01T00:00:00.000Z')`.execute(database.db);
  await database.close();
  await expect(openDatabase(location)).rejects.toThrow('a later release');
});
