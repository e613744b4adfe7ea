import { createReadStream } from 'node:fs';
import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { json } from 'node:stream/consumers';
import { Refusal } from '@airtest/domain';
import tar from 'tar-stream';
import { hasConsultancy } from '../accounts/accounts';
import type { Deps } from '../deps';
import { ApiError } from '../errors';
import { hashChecked, parseKey } from '../media/key';
import { sha256OfFile } from '../sha256-of-file';
import { backUp } from './backup';
import { copyTables } from './copy-tables';
import { DATABASE_ENTRY, Manifest, MANIFEST_ENTRY, MEDIA_PREFIX, withScratch, withSqliteFile } from './format';

interface Restored extends Manifest {
  /** Files whose bytes in the backup are not those that their names promise. They are left out. */
  damaged: string[];
  /** A backup of the records that the restore replaced. */
  replacedIn?: string;
}

/** Files go straight into the store: each is named by its hash, so none can replace anything but itself. */
async function unpack({ media }: Deps, file: string, databaseFile: string): Promise<Restored> {
  let manifest: unknown;
  let files = 0;
  const damaged: string[] = [];
  const archive = tar.extract();

  async function readEntries(): Promise<void> {
    for await (const entry of archive) {
      const { name } = entry.header;
      const bytes = entry as AsyncIterable<Uint8Array>;
      if (name === DATABASE_ENTRY) await writeFile(databaseFile, bytes);
      else if (name === MANIFEST_ENTRY) manifest = await json(bytes);
      else if (name.startsWith(MEDIA_PREFIX)) {
        const key = name.slice(MEDIA_PREFIX.length);
        files++;
        await media.put(key, hashChecked(bytes, parseKey(key).sha256)).catch((error) => {
          if (!(error instanceof ApiError)) throw error;
          damaged.push(key);
        });
      } else throw new Error(`it holds "${name}"`);
    }
  }

  await Promise.all([readEntries(), pipeline(createReadStream(file), archive)]);
  if (!Manifest.allows(manifest) || manifest.files !== files) throw new Error('it is incomplete');
  if (manifest.databaseSha256 !== (await sha256OfFile(databaseFile))) throw new Error('its database is damaged');
  return { ...manifest, damaged };
}

/** Replaces the records with a backup's and ends every session. What it replaces is first saved in `dataDir`. */
export async function restore(deps: Deps, file: string, dataDir: string): Promise<Restored> {
  await mkdir(dataDir, { recursive: true, mode: 0o700 });
  return withScratch(dataDir, async (scratch) => {
    const databaseFile = join(scratch, DATABASE_ENTRY);
    const restored = await unpack(deps, file, databaseFile).catch((error: Error) => {
      throw new Refusal(
        `${file} could not be restored as an airtest backup. No record was changed.\nCause: ${error.message}`,
      );
    });
    // Opening the backup's database brings one from an earlier release up to date.
    return withSqliteFile(databaseFile, async (backup) => {
      const inUse = await hasConsultancy(deps.database.db);
      const replacedIn = inUse
        ? join(dataDir, `before-restore-${deps.now().toISOString().replaceAll(':', '')}.tar`)
        : undefined;
      if (replacedIn) await backUp(deps, replacedIn, { withMedia: false });
      await copyTables(backup, deps.database);
      return { ...restored, replacedIn };
    });
  });
}
