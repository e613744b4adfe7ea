import { createHash } from 'node:crypto';
import type { FileRef } from '@airtest/domain';
import { FileRef as FileRefSchema, Uuid } from '@airtest/domain/schemas';
import { hashOf } from '@airtest/sync';
import { fail } from '../errors';
import { LIMITS } from '../limits';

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

const partsOf = (key: string): [consultancyId: string, ref: FileRef] => [
  key.slice(0, key.indexOf('/')),
  key.slice(key.indexOf('/') + 1),
];

/** The whole key is matched, since a check of its start alone lets `a/..%2Fb/…` through. */
export function isMediaKey(key: string): boolean {
  const [consultancyId, ref] = partsOf(key);
  return Uuid.allows(consultancyId) && FileRefSchema.allows(ref);
}

export function parseKey(key: string): MediaKey {
  if (!isMediaKey(key)) fail('bad_key');
  const [consultancyId, ref] = partsOf(key);
  return { consultancyId, ref, sha256: hashOf(ref), extension: ref.split('.')[1] as MediaKey['extension'] };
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
