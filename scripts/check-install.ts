/**
 * Installs the package outside the checkout, from its tarball and from git, and does the main job with each.
 * The git install takes the last commit. It uses the Node that runs it, and takes several minutes.
 */
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdirSync, mkdtempSync, readdirSync, realpathSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { ROOT } from './expo';

/** Without this checkout's npm settings, or any that name a real server's data. */
const ENV = Object.fromEntries(
  Object.entries(process.env).filter(
    ([name]) => !/^(npm_(?!config_(nodedir|registry|cache)$)|DATABASE_URL$|S3_)/.test(name),
  ),
);

function run(cwd: string, [command = '', ...args]: string[], env: Record<string, string> = {}): string {
  return execFileSync(command, args, {
    cwd,
    env: { ...ENV, ...env },
    encoding: 'utf8',
    stdio: ['ignore', 'pipe', 'inherit'],
  });
}

function checkCommands(project: string): void {
  const env = { AIRTEST_DATA: path.join(project, 'data'), AIRTEST_PASSWORD: 'only for this check' };
  const airtest = (...args: string[]): string => run(project, ['npx', '--no', 'airtest', ...args], env);
  airtest('consultancy', 'add', '--name', 'Sample Consultancy', '--email', 'admin@example.com', '--sample-data');
  airtest('backup', 'backup.tar');
  airtest('restore', 'backup.tar');
  airtest('export', 'export');
  const certificates = readdirSync(path.join(project, 'export/certificates'));
  assert.equal(certificates.length, 7, 'The sample data has a certificate of each type.');
  airtest('verify', `export/certificates/${certificates[0]}`);
  assert.ok(
    JSON.parse(airtest('calc', path.join(ROOT, 'packages/sheets/src/testing/counts.csv'), '--json')).length > 0,
  );
}

function checkInstall(project: string, source: string): void {
  console.log(`Installing ${source} on Node ${process.version}.`);
  mkdirSync(project);
  writeFileSync(path.join(project, 'package.json'), '{ "private": true }');
  run(project, ['npm', 'install', '--no-audit', '--no-fund', '--loglevel=error', source]);
  checkCommands(project);
  const installed = realpathSync(path.join(project, 'node_modules/.bin/airtest'));
  console.log(run(ROOT, ['npx', 'playwright', 'test', 'e2e/main-job.spec.ts'], { AIRTEST_COMMAND: installed }));
}

const scratch = mkdtempSync(path.join(tmpdir(), 'airtest-install-'));
try {
  const tarball = run(ROOT, ['npm', 'pack', '--silent', '--pack-destination', scratch]).trim();
  checkInstall(path.join(scratch, 'from-tarball'), path.join(scratch, tarball));
  checkInstall(path.join(scratch, 'from-git'), `git+${pathToFileURL(ROOT).href}`);
  console.log('Both installs serve the app and do the main job.');
} finally {
  rmSync(scratch, { recursive: true, force: true });
}
