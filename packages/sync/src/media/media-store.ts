import type { FileRef } from '@airtest/domain';
import { SYNC_LIMITS } from '../protocol/wire';
import type { Api } from '../session/api';
import { badReply, checked, ServerError, type Call, type Reply } from '../session/http';

/** Somewhere that keeps files by name. A file's name holds the SHA-256 of its bytes, so it never changes. */
export interface MediaStore {
  put(ref: FileRef, bytes: Uint8Array): Promise<void>;
  get(ref: FileRef): Promise<Uint8Array | undefined>;
  has(ref: FileRef): Promise<boolean>;
}

/** A folder on the device. Paths are relative, because the app's own folder moves when iOS updates it. */
export interface MediaFolder {
  /** Writes all of the file or none of it. */
  write(path: string, bytes: Uint8Array): Promise<void>;
  read(path: string): Promise<Uint8Array | undefined>;
  has(path: string): Promise<boolean>;
  remove(path: string): Promise<void>;
}

export const hashOf = (ref: FileRef): string => ref.slice(ref.indexOf('/') + 1, ref.lastIndexOf('.'));

/** A file's path in the folder is its `FileRef`. */
export class LocalMediaStore implements MediaStore {
  constructor(private readonly folder: MediaFolder) {}

  put(ref: FileRef, bytes: Uint8Array): Promise<void> {
    return this.folder.write(ref, bytes);
  }

  get(ref: FileRef): Promise<Uint8Array | undefined> {
    return this.folder.read(ref);
  }

  has(ref: FileRef): Promise<boolean> {
    return this.folder.has(ref);
  }

  remove(ref: FileRef): Promise<void> {
    return this.folder.remove(ref);
  }
}

/** An 8 MB certificate cannot cross a weak signal in 15 s, so a file gets longer, at this rate. */
const SLOWEST_BYTES_PER_MS = 20;
const DOWNLOAD_LIMIT_MS = 300_000;

export class HttpMediaStore implements MediaStore {
  constructor(private readonly api: Api) {}

  async put(ref: FileRef, bytes: Uint8Array): Promise<void> {
    const limitMs = SYNC_LIMITS.requestMs + Math.round(bytes.length / SLOWEST_BYTES_PER_MS);
    const { body } = await this.call(ref, { method: 'PUT', bytes, limitMs });
    // A 200 alone may be a wi-fi sign-in page.
    if ((await checked('media', body)).sha256 !== hashOf(ref)) throw badReply();
  }

  async get(ref: FileRef): Promise<Uint8Array | undefined> {
    try {
      return (await this.call(ref, { method: 'GET', expect: 'bytes', limitMs: DOWNLOAD_LIMIT_MS })).body as Uint8Array;
    } catch (error) {
      if (error instanceof ServerError && error.status === 404) return undefined;
      throw error;
    }
  }

  async has(ref: FileRef): Promise<boolean> {
    const { status, headers } = await this.call(ref, { method: 'HEAD' });
    return status === 200 && headers.get('ETag')?.includes(hashOf(ref)) === true;
  }

  /** A 403 may come from a token that predates a change of role, so it earns one refresh and one more try. */
  private async call(ref: FileRef, details: Omit<Call, 'path'>): Promise<Reply> {
    const call = { ...details, path: `/media/${this.api.session.user.consultancyId}/${ref}` };
    try {
      return await this.api.call(call);
    } catch (error) {
      if (!(error instanceof ServerError) || error.status !== 403) throw error;
    }
    await this.api.refresh();
    return this.api.call(call);
  }
}
