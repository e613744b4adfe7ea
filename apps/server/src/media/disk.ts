import { randomUUID } from 'node:crypto';
import { mkdir, open, readdir, rename, rm, stat, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { MediaFiles } from './files';

/** Beside the files, so that the rename stays on one disk. No key can name it. */
const INCOMING = '.incoming';
const ABANDONED_AFTER_MS = 60 * 60_000;

function ifMissing(error: NodeJS.ErrnoException): undefined {
  if (error.code === 'ENOENT') return undefined;
  throw error;
}

/** Makes a folder's entries survive a power cut. Windows neither needs nor allows it. */
async function flushFolder(path: string): Promise<void> {
  if (process.platform === 'win32') return;
  const folder = await open(path, 'r');
  await folder.sync().finally(() => folder.close());
}

/** Removes what a killed server left half written. */
async function sweep(incoming: string): Promise<void> {
  for (const name of await readdir(incoming)) {
    const file = await stat(join(incoming, name)).catch(ifMissing);
    if (file && file.mtimeMs < Date.now() - ABANDONED_AFTER_MS) await rm(join(incoming, name), { force: true });
  }
}

async function* keysUnder(dir: string, prefix: string): AsyncGenerator<string> {
  for (const entry of (await readdir(join(dir, prefix), { withFileTypes: true }).catch(ifMissing)) ?? []) {
    if (entry.name.startsWith('.')) continue;
    if (entry.isDirectory()) yield* keysUnder(dir, `${prefix}${entry.name}/`);
    else yield prefix + entry.name;
  }
}

export function diskMedia(dir: string): MediaFiles {
  const incoming = join(dir, INCOMING);
  let swept = false;
  return {
    size: async (key) => (await stat(join(dir, key)).catch(ifMissing))?.size,
    open: async (key) => (await open(join(dir, key))).createReadStream(),
    keys: () => keysUnder(dir, ''),
    async put(key, chunks) {
      await mkdir(incoming, { recursive: true, mode: 0o700 });
      if (!swept) await sweep(incoming);
      swept = true;
      const partial = join(incoming, randomUUID());
      const folder = dirname(join(dir, key));
      try {
        await writeFile(partial, chunks, { flush: true });
        const created = await mkdir(folder, { recursive: true });
        await rename(partial, join(dir, key));
        await Promise.all((created ? [folder, dirname(folder), dir] : [folder]).map(flushFolder));
      } catch (error) {
        await rm(partial, { force: true });
        throw error;
      }
    },
  };
}
