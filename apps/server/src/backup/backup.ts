import { createReadStream, createWriteStream } from 'node:fs';
import { mkdir, rename, stat } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import tar from 'tar-stream';
import type { Deps } from '../deps';
import { isMediaKey } from '../media/key';
import { sha256OfFile } from '../sha256-of-file';
import { copyTables } from './copy-tables';
import { DATABASE_ENTRY, type Manifest, MANIFEST_ENTRY, MEDIA_PREFIX, withScratch, withSqliteFile } from './format';

async function packMedia({ media }: Deps, pack: tar.Pack): Promise<number> {
  let files = 0;
  for await (const key of media.keys()) {
    if (!isMediaKey(key)) continue;
    const size = await media.size(key);
    await pipeline(await media.open(key), pack.entry({ name: MEDIA_PREFIX + key, size, mode: 0o600 }));
    files++;
  }
  return files;
}

/**
 * Safe while the server runs: the database is one moment, and files never change and are listed after it.
 * An earlier backup of the same name is replaced only once this one is whole.
 */
export async function backUp(deps: Deps, file: string, { withMedia = true } = {}): Promise<Manifest> {
  await mkdir(dirname(file), { recursive: true });
  return withScratch(dirname(file), async (scratch) => {
    const madeAt = deps.now().toISOString();
    const databaseFile = join(scratch, DATABASE_ENTRY);
    await withSqliteFile(databaseFile, (copy) => copyTables(deps.database, copy));

    const pack = tar.pack();
    async function fill(): Promise<Manifest> {
      const { size } = await stat(databaseFile);
      await pipeline(createReadStream(databaseFile), pack.entry({ name: DATABASE_ENTRY, size, mode: 0o600 }));
      const files = withMedia ? await packMedia(deps, pack) : 0;
      const manifest = { format: 1 as const, madeAt, databaseSha256: await sha256OfFile(databaseFile), files };
      pack.entry({ name: MANIFEST_ENTRY }, JSON.stringify(manifest));
      pack.finalize();
      return manifest;
    }

    const partial = join(scratch, 'backup.tar');
    const [manifest] = await Promise.all([
      fill(),
      pipeline(pack, createWriteStream(partial, { mode: 0o600, flush: true })),
    ]);
    await rename(partial, file);
    return manifest;
  });
}
