import type { FileRef } from '@airtest/domain';
import { badReply } from '../session/http';
import type { LocalStore } from '../store/local-store';
import { hashOf, type LocalMediaStore, type MediaStore } from './media-store';

/** The SHA-256 of the bytes, in lower-case hexadecimal. */
export type Sha256 = (bytes: Uint8Array) => Promise<string>;

export class MissingFile extends Error {
  override readonly name = 'MissingFile';

  constructor(readonly ref: FileRef) {
    super('The file is not on this device, and has not reached the server from the one that made it.');
  }
}

/** Photos, plans and PDFs, as screens use them. A file is uploaded once a saved record names it. */
export class Files {
  constructor(
    private readonly store: LocalStore,
    readonly local: LocalMediaStore,
    readonly remote: MediaStore,
    private readonly sha256: Sha256,
  ) {}

  /** Stores the bytes on the device. `owner` is a test's id, `branding` or `users`. */
  async add(owner: string, bytes: Uint8Array, extension: 'jpg' | 'png' | 'pdf'): Promise<FileRef> {
    const ref = `${owner}/${await this.sha256(bytes)}.${extension}`;
    await this.local.put(ref, bytes);
    // The same bytes again are the cure for a file that went missing or never reached the server.
    await this.store.database.read((sql) =>
      sql.run("UPDATE files SET state = 'unsent', problem = NULL WHERE ref = ? AND state <> 'stored'", [ref]),
    );
    return ref;
  }

  /** Whether it is on this device. */
  has(ref: FileRef): Promise<boolean> {
    return this.local.has(ref);
  }

  /** From the device, or else from the server, after which it is on the device. */
  async read(ref: FileRef): Promise<Uint8Array> {
    return (await this.local.get(ref)) ?? this.download(ref);
  }

  async download(ref: FileRef): Promise<Uint8Array> {
    const bytes = await this.remote.get(ref);
    if (!bytes) throw new MissingFile(ref);
    if (!(await this.matches(ref, bytes))) throw badReply();
    await this.local.put(ref, bytes);
    await this.store.database.read((sql) =>
      sql.run("UPDATE files SET state = 'stored', problem = NULL WHERE ref = ?", [ref]),
    );
    return bytes;
  }

  async matches(ref: FileRef, bytes: Uint8Array): Promise<boolean> {
    return (await this.sha256(bytes)) === hashOf(ref);
  }

  /** Removes a file, such as a stale draft PDF, unless a record names it. */
  async discard(ref: FileRef): Promise<void> {
    await this.store.database.read(async (sql) => {
      const named = await sql.all('SELECT 1 FROM files WHERE ref = ?', [ref]);
      if (named.length === 0) await this.local.remove(ref);
    });
  }
}
