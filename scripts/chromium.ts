import { existsSync } from 'node:fs';
import path from 'node:path';

const onPath = (...names: string[]): string | undefined =>
  (process.env.PATH ?? '')
    .split(path.delimiter)
    .flatMap((folder) => names.map((name) => path.join(folder, name)))
    .find((file) => existsSync(file));

/** `CHROMIUM`, or the browser on PATH. With neither, Playwright uses the one that it installs itself. */
export const chromiumPath: string | undefined =
  process.env.CHROMIUM ?? onPath('chromium', 'chromium-browser', 'google-chrome');

/** The same engine without the browser's own windows and services, which is much cheaper to start. */
export const headlessShellPath: string | undefined =
  process.env.CHROMIUM ?? onPath('chromium-headless-shell') ?? chromiumPath;
