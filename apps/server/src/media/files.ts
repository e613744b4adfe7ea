import type { Readable } from 'node:stream';

/** Where the server keeps photos and PDFs. A key is `<consultancyId>/<FileRef>`, and its file never changes. */
export interface MediaFiles {
  /** In bytes, or `undefined` when the file is not held. */
  size(key: string): Promise<number | undefined>;
  open(key: string): Promise<Readable>;
  /** Stores all of it, durably, or none of it if `chunks` throws. */
  put(key: string, chunks: AsyncIterable<Uint8Array> | Iterable<Uint8Array>): Promise<void>;
  keys(): AsyncIterable<string>;
}
