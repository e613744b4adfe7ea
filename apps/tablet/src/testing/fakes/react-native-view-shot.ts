import fs from 'node:fs';
import { fileURLToPath } from 'node:url';
import { Platform } from 'react-native';
import { cacheFile } from '../cache';

const PNG_SIGNATURE = Uint8Array.of(0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a);

export async function captureRef(view: unknown) {
  if (!view) throw new Error('findNodeHandle failed to resolve view');
  const uri = cacheFile(PNG_SIGNATURE);
  return Platform.OS === 'ios' ? fileURLToPath(uri) : uri;
}

export const releaseCapture = (file: string) => fs.unlinkSync(Platform.OS === 'ios' ? file : fileURLToPath(file));
