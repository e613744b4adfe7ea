import { spawnSync } from 'node:child_process';
import { createRequire } from 'node:module';
import path from 'node:path';

export const ROOT = path.resolve(import.meta.dirname, '..');
export const TABLET = path.join(ROOT, 'apps/tablet');

const EXPO_CLI = createRequire(path.join(TABLET, 'package.json')).resolve('expo/bin/cli');

/** Runs an Expo command with no network. Its output is shown only if it fails. */
export function expo(args: string[], project: string = TABLET): void {
  const { status, stdout, stderr } = spawnSync(process.execPath, [EXPO_CLI, ...args], {
    cwd: project,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    encoding: 'utf8',
    maxBuffer: Infinity,
  });
  if (status !== 0) throw new Error(`expo ${args.join(' ')} failed.\n${stdout}${stderr}`);
}
