import fc from 'fast-check';
import { expect, it } from 'vitest';
import { PHOTO_BUDGET, shrink } from './shrink';

/** A twelve-megapixel picture whose JPEG grows with its pixels, its quality and its detail, on top of a header. */
const picture = (bytesPerPixel: number) => ({
  async encode(longSidePx: number, quality: number) {
    const width = Math.min(4000, longSidePx);
    const height = Math.round(width * 0.75);
    return { width, height, bytes: new Uint8Array(600 + Math.round(width * height * quality * bytesPerPixel)) };
  },
});

it('gives up no pixels while lowering the quality will do', async () => {
  expect(await shrink(picture(0.25), PHOTO_BUDGET)).toMatchObject({ width: 1280, height: 960 });
});

it('F4: brings any photo within a budget that keeps a hundred under 20 MB', async () => {
  await fc.assert(
    fc.asyncProperty(fc.double({ min: 0.01, max: 3, noNaN: true }), async (bytesPerPixel) => {
      const { bytes } = await shrink(picture(bytesPerPixel), PHOTO_BUDGET);
      expect(100 * bytes.length).toBeLessThan(19_000_000);
    }),
    { seed: 248 },
  );
});
