// Installs the dependencies when they are missing or older than the lockfile. It runs before any of them exist.
import { execSync } from 'node:child_process';
import { statSync } from 'node:fs';

const installed = statSync('node_modules/.package-lock.json', { throwIfNoEntry: false });
if (!installed || installed.mtimeMs < statSync('package-lock.json').mtimeMs) {
  console.log('Installing. The first time takes a few minutes.');
  execSync(`npm ${installed ? 'install' : 'ci'} --include=dev --no-audit --no-fund --loglevel=error`, {
    stdio: 'inherit',
  });
}
