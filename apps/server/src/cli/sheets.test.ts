import { existsSync } from 'node:fs';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { listReference } from '../sync';
import { airtest, startTestServer } from '../testing';

const sample = (name) => fileURLToPath(new URL(`../../../../packages/sheets/src/testing/${name}`, import.meta.url));
const folder = await mkdtemp(join(tmpdir(), 'airtest-sheets-'));
const NO_SERVER = { AIRTEST_DATA: join(folder, 'data') };
afterAll(() => rm(folder, { recursive: true }));

async function saved(name, content) {
  await writeFile(join(folder, name), content);
  return join(folder, name);
}

test.each([
  ['hsg248', []],
  ['fixedLimit', ['--method', 'fixedLimit']],
])('calc prints the worked cases under %s', async (method, options) => {
  const { code, stdout } = await airtest(['calc', sample('counts.csv'), '--json', ...options], NO_SERVER);
  expect(code).toBe(0);
  expect(JSON.parse(stdout)).toEqual(JSON.parse(await readFile(sample('counts.expected.json'), 'utf8'))[method]);
});

test('calc names a bad row, prints no results and fails', async () => {
  const file = await saved('bad.csv', `${await readFile(sample('counts.csv'))}late,8,1.2.3,60,1,200,22,100\n`);
  expect(await airtest(['calc', file, '--json'], NO_SERVER)).toEqual({
    code: 1,
    stdout: '',
    stderr: expect.stringContaining('Line 17, column "flowEnd": "1.2.3" is not a number'),
  });
});

test('a dry run of an import prints the items and needs no server', async () => {
  const { stdout } = await airtest(['equipment', 'import', sample('equipment.csv'), '--dry-run', '--json'], NO_SERVER);
  expect(JSON.parse(stdout).slice(2)).toEqual([
    { ref: 'M-1', kind: 'microscope', value: null, calibratedUntil: '2027-06-01' },
    { ref: '007', kind: 'graticule', value: '100.5', calibratedUntil: '2027-04-03' },
  ]);
  expect(existsSync(NO_SERVER.AIRTEST_DATA)).toBe(false);
});

test('F16: an import is all or nothing, adds nothing twice, and goes to the consultancy that is named', async () => {
  const server = await startTestServer();
  onTestFinished(() => server.close());
  const register = async ({ user }) =>
    (await listReference(server.deps.database.db, user.consultancyId, 'equipment')).map(({ data }) => data);
  const run = async (content, ...options) =>
    airtest(['equipment', 'import', await saved('register.csv', content), ...options], server.storage.env);
  const text = 'Ref,Kind,Value,Calibrated until\r\n007,graticule,100 µm,03/04/2027\r\n';

  const first = await server.addConsultancy();
  expect(await run(`${text}P-1,pump,,soon`)).toMatchObject({ code: 1, stderr: expect.stringContaining('Line 3') });
  expect(await register(first)).toEqual([]);
  expect((await run(Buffer.from(text, 'latin1'))).stdout).toContain('1 new');
  expect((await run(`\uFEFF${text}`)).stdout).toContain('Imported: 1 unchanged');
  expect(await register(first)).toEqual([
    { ref: '007', kind: 'graticule', value: '100', calibratedUntil: '2027-04-03' },
  ]);

  const second = await server.addConsultancy({ consultancyName: 'Second Sample' });
  expect(await run(text)).toMatchObject({ code: 1, stderr: expect.stringContaining('--consultancy') });
  await run(text.replace('007', '008'), '--consultancy', 'second sample');
  expect(await register(second)).toMatchObject([{ ref: '008' }]);
  expect(await register(first)).toHaveLength(1);
});
