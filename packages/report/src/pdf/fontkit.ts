import type { Font } from '@cantoo/fontkit';

/**
 * fontkit asks for an ASCII `TextDecoder` as it loads and as it opens a font. React Native 0.88's Hermes is meant
 * to have one, but only UTF-8, of which ASCII is a part, is sure to be there, and without it no certificate can be made.
 */
async function withAsciiDecoder<T>(work: () => Promise<T>): Promise<T> {
  const own = globalThis.TextDecoder;
  globalThis.TextDecoder = class extends own {
    constructor(label?: string, options?: TextDecoderOptions) {
      super(label === 'ascii' ? 'utf-8' : label, options);
    }
  };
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
    withAsciiDecoder(async () => (await import('@cantoo/fontkit')).create(bytes) as Font);
  return (queue = queue.then(parse, parse));
}
