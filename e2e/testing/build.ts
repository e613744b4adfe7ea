import { execSync } from 'node:child_process';

/** The tests drive the built server and web app, never a stale one. */
export default function build() {
  execSync('npm run --silent build', { stdio: 'inherit' });
}
