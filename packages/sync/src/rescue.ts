/** For a tablet that cannot reach the server: its unsent work goes in a file, and an admin loads that. */
import { Refusal, type FileRef, type Instant, type SyncRecord } from '@airtest/domain';
import {
  FileRef as FileRefSchema,
  Instant as InstantSchema,
  SyncRecord as Envelope,
  Uuid,
} from '@airtest/domain/schemas';
import { type } from 'arktype';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { selectUnsent } from './engine/outbox';
import type { Rejection } from './protocol/wire';
import type { Replica } from './replica';
import type { Api } from './session/api';
import { checked, ServerError } from './session/http';
import { batches } from './store/insert-rows';

const MANIFEST = 'work.json';
const FILES = 'files/';
/** Unpacked, which is also what it takes in memory. */
const LARGEST_BYTES = 1_000_000_000;
const CHANGES_PER_CALL = 100;

const Manifest = type({
  format: '1',
  consultancyId: Uuid,
  author: Uuid,
  savedAt: InstantSchema,
  changes: Envelope.array(),
});

export interface RescuedWork {
  author: string;
  savedAt: Instant;
  changes: SyncRecord[];
  files: Map<FileRef, Uint8Array>;
}

/** A zip of this user's unsent versions and files. They stay on the device too, and sending them twice does no harm. */
export async function packUnsentWork({ store, files }: Replica): Promise<Uint8Array> {
  const { user, now } = store.owner;
  const { versions, refs } = await store.database.read(async (sql) => ({
    versions: await selectUnsent(sql),
    refs: await sql.all<{ ref: FileRef }>("SELECT ref FROM files WHERE state IN ('unsent', 'check', 'refused')", []),
  }));
  const manifest: typeof Manifest.infer = {
    format: 1,
    consultancyId: user.consultancyId,
    author: user.id,
    savedAt: now().toISOString(),
    changes: versions.filter(({ author }) => author === user.id),
  };
  const entries: Record<string, Uint8Array> = { [MANIFEST]: strToU8(JSON.stringify(manifest)) };
  for (const { ref } of refs) {
    const bytes = await files.local.get(ref);
    if (bytes) entries[FILES + ref] = bytes;
  }
  // Photos and PDFs are compressed already.
  return zipSync(entries, { level: 0 });
}

function unpack(bytes: Uint8Array): { manifest: unknown; entries: Record<string, Uint8Array> } {
  let size = 0;
  const entries = unzipSync(bytes, {
    filter({ originalSize }) {
      size += originalSize;
      if (size > LARGEST_BYTES) throw new Refusal('The file holds more than 1 GB, which is the limit.');
      return true;
    },
  });
  return { manifest: JSON.parse(strFromU8(entries[MANIFEST]!)), entries };
}

export function readRescueFile(bytes: Uint8Array, consultancyId: string): RescuedWork {
  const unreadable = new Refusal('This is not a file of unsent work, or it is damaged. Save it again on the tablet.');
  let unpacked: ReturnType<typeof unpack>;
  try {
    unpacked = unpack(bytes);
  } catch (error) {
    throw error instanceof Refusal ? error : unreadable;
  }
  const { manifest, entries } = unpacked;
  if (!Manifest.allows(manifest)) throw unreadable;
  if (manifest.consultancyId !== consultancyId) throw new Refusal('This work belongs to another consultancy.');
  const files = Object.entries(entries)
    .map(([name, content]) => [name.slice(FILES.length), content] as const)
    .filter(([ref]) => FileRefSchema.allows(ref));
  return { author: manifest.author, savedAt: manifest.savedAt, changes: manifest.changes, files: new Map(files) };
}

/** Sends the work to the server under its author, with that author's rights. Returns whatever was refused, in words. */
export async function loadRescuedWork(api: Api, { files }: Replica, work: RescuedWork): Promise<string[]> {
  const rejected: Rejection[] = [];
  for (const changes of batches(work.changes, CHANGES_PER_CALL)) {
    const reply = await checked('push', await api.post('/api/sync/rescue', { author: work.author, changes }));
    rejected.push(...reply.rejected);
  }
  const refused = rejected.map(({ type: recordType, message }) => `A change (${recordType}) was rejected: ${message}`);
  for (const [ref, bytes] of work.files)
    await files.remote.put(ref, bytes).catch((error: unknown) => {
      if (!(error instanceof ServerError) || (error.status !== 400 && error.status !== 413)) throw error;
      refused.push(`A file was refused: ${error.message}`);
    });
  return refused;
}
