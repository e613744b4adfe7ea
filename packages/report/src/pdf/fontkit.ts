import type { Font } from '@cantoo/fontkit';
import { TextDecoder as FullTextDecoder } from '@exodus/bytes/encoding-lite.js';

/** fontkit asks for an ASCII `TextDecoder` as it loads and as it opens a font, and Hermes has only UTF-8. */
async function withFullDecoder<T>(work: () => Promise<T>): Promise<T> {
  const own = globalThis.TextDecoder;
  globalThis.TextDecoder = FullTextDecoder;
  try {
    return await work();
  } finally {
    globalThis.TextDecoder = own;
  }
}

let queue: Promise<unknown> = Promise.resolve();

/** One at a time, so that each puts back the decoder that the platform came with. */
export function parseFont(bytes: Uint8Array): Promise<Font> {
  const parse = (): Promise<Font> =>
    withFullDecoder(async () => (await import('@cantoo/fontkit')).create(bytes) as Font);
  return (queue = queue.then(parse, parse));
}
