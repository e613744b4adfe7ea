/** Copies the picture and does not resize it. As on a device, nothing can be used once it is released. */
import fs from 'node:fs';
import { fileURLToPath } from 'node:url';
import { cacheFile } from '../cache';

export const SaveFormat = { JPEG: 'jpeg' };

function sharedObject<T>(method: string, work: () => T) {
  let released = false;
  return {
    release: () => void (released = true),
    async [method]() {
      await Promise.resolve();
      if (released) throw new Error('Cannot use shared object that was already released');
      return work();
    },
  };
}

export const ImageManipulator = {
  manipulate: (uri: string) =>
    sharedObject('renderAsync', () => {
      const bytes = fs.readFileSync(fileURLToPath(uri));
      return sharedObject('saveAsync', () => ({ uri: cacheFile(bytes), width: 400, height: 300 }));
    }),
};
