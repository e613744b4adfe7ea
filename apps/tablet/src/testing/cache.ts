import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { device } from './device';

export const cacheFolder = () => path.join(device.home, 'Caches');

/** Puts a file where the camera, the picker and the like leave theirs, and returns its address. */
export function cacheFile(bytes: Uint8Array) {
  const file = path.join(cacheFolder(), randomUUID());
  fs.mkdirSync(cacheFolder(), { recursive: true });
  fs.writeFileSync(file, bytes);
  return pathToFileURL(file).href;
}

const JPEG = fs.readFileSync(path.join(__dirname, '../../../../e2e/fixtures/orientation-6.jpg'));

/** A real JPEG, made unlike any other by what follows its end. */
export const cacheNewPhoto = () => cacheFile(Uint8Array.from([...JPEG, ...new TextEncoder().encode(randomUUID())]));
