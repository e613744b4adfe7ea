import type { FileRef, Picture } from '@airtest/domain';
import UPNG from '@cantoo/pdf-lib/upng';
import jpeg from 'jpeg-js';
import { createHash } from 'node:crypto';

/** Files held in memory under the names that the product gives them. */
export function memoryFiles() {
  const held = new Map<FileRef, Uint8Array>();
  return {
    held,
    add(owner: string, bytes: Uint8Array, extension: string): FileRef {
      const ref = `${owner}/${createHash('sha256').update(bytes).digest('hex')}.${extension}`;
      held.set(ref, bytes);
      return ref;
    },
    async read(ref: FileRef) {
      const bytes = held.get(ref);
      if (!bytes) throw new Error(`No ${ref}`);
      return bytes;
    },
  };
}
type MemoryFiles = ReturnType<typeof memoryFiles>;

/** A shaded, grainy picture. At 1280 × 960 it is close to the 180 kB that the camera allows a photo. */
export function drawJpeg(width: number, height: number): Uint8Array {
  const data = new Uint8Array(width * height * 4);
  let seed = 1;
  for (let i = 0; i < width * height; i++) {
    seed = (seed * 48271) % 2147483647;
    const [x, y, grain] = [(i % width) / width, i / width / height, seed % 34];
    data.set([90 + 90 * x + grain, 100 + 60 * y + grain, 150 - 60 * x * y + grain, 255], i * 4);
  }
  return jpeg.encode({ data, width, height }, 60).data;
}

/** Makes photos that differ only by a comment, since encoding each one would take a test most of its time. */
export function photographer(files: MemoryFiles, width = 64, height = 48) {
  const original = drawJpeg(width, height);
  let taken = 0;
  return (testId: string): Picture => {
    const comment = [0xff, 0xfe, 0, 4, ++taken >> 8, taken & 0xff];
    const bytes = Buffer.concat([original.subarray(0, 20), Buffer.from(comment), original.subarray(20)]);
    return { file: files.add(testId, bytes, 'jpg'), width, height };
  };
}

/** A ring and a bar on a clear ground. */
export function drawLogo(width = 480, height = 160): Uint8Array {
  const data = new Uint8Array(width * height * 4);
  for (let i = 0; i < width * height; i++) {
    const [x, y] = [(i % width) / height, i / width / height];
    const fromCentre = Math.hypot(x - 0.5, y - 0.5);
    if ((fromCentre < 0.48 && fromCentre > 0.28) || (x > 1.15 && Math.abs(y - 0.5) < 0.14))
      data.set([11, 122, 117, 255], i * 4);
  }
  return new Uint8Array(UPNG.encode([data.buffer], width, height, 0));
}
