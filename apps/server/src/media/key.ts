import { createHash } from 'node:crypto';
import type { FileRef } from '@airtest/domain';
import { fail } from '../errors';
import { LIMITS } from '../limits';

const UUID = '[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}';
/** The whole key is matched, since a check of its start alone lets `a/..%2Fb/…` through. */
const KEY = new RegExp(`^(${UUID})/((?:${UUID}|branding|users)/([0-9a-f]{64})\\.(jpg|png|pdf))$`);

export const MEDIA_KINDS = {
  jpg: { contentType: 'image/jpeg', maxBytes: LIMITS.imageBytes },
  png: { contentType: 'image/png', maxBytes: LIMITS.imageBytes },
  pdf: { contentType: 'application/pdf', maxBytes: LIMITS.pdfBytes },
};

export interface MediaKey {
  consultancyId: string;
  ref: FileRef;
  sha256: string;
  extension: keyof typeof MEDIA_KINDS;
}

export const isMediaKey = (key: string): boolean => KEY.test(key);

export function parseKey(key: string): MediaKey {
  const [, consultancyId, ref, sha256, extension] = KEY.exec(key) ?? fail('bad_key');
  return { consultancyId, ref, sha256, extension } as MediaKey;
}

/** The same chunks, ending in an error if they are not the file that the hash names. */
export async function* hashChecked(chunks: AsyncIterable<Uint8Array>, sha256: string): AsyncGenerator<Uint8Array> {
  const hash = createHash('sha256');
  for await (const chunk of chunks) {
    hash.update(chunk);
    yield chunk;
  }
  if (hash.digest('hex') !== sha256) fail('bad_hash');
}
