import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';
import type { Fetch } from './client';

/** The built command, as users run it. `npm run build:server` brings it up to date. AIRTEST_COMMAND names an installed one. */
const AIRTEST = process.env.AIRTEST_COMMAND ?? fileURLToPath(new URL('../../../../bin/airtest.js', import.meta.url));

type Env = Record<string, string>;

export function airtest(args: string[], env: Env) {
  return new Promise<{ code: number; stdout: string; stderr: string }>((resolve) =>
    execFile(process.execPath, [AIRTEST, ...args], { env: { ...process.env, ...env } }, (error, stdout, stderr) =>
      resolve({ code: error ? Number(error.code ?? 1) : 0, stdout, stderr }),
    ),
  );
}

/** `airtest serve` in a process of its own, on a free port. */
export async function serveProcess(env: Env) {
  const child = spawn(process.execPath, [AIRTEST, 'serve'], { env: { ...process.env, PORT: '0', ...env } });
  let log = '';
  child.stderr.on('data', (chunk) => (log += chunk));
  const closed = once(child, 'close');
  const lines = createInterface(child.stdout)[Symbol.asyncIterator]();

  async function printed(pattern: RegExp) {
    for (let line = await lines.next(); !line.done; line = await lines.next()) {
      const match = pattern.exec(line.value);
      if (match) return match[0];
    }
    await closed;
    throw new Error(`The server stopped: ${log}`);
  }

  const url = await printed(/http:\S+/);
  return {
    url,
    pid: child.pid!,
    fetch: ((path, init) => fetch(url + path, init)) as Fetch,
    setUpToken: () => printed(/(?<=\/setup#)\S+/),
    log: () => log,
    async stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      return (await closed)[0] as number | null;
    },
  };
}
