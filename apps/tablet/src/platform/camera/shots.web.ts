import { exifInstant, type Instant } from '@airtest/domain';
import { getDocumentAsync } from 'expo-document-picker';
import type { PickShots, Shot } from './types';

/** A browser applies EXIF orientation as it makes a bitmap, so what is drawn here is upright. */
export function shotOfBitmap(name: string, decode: () => Promise<ImageBitmap>, takenAt: Shot['takenAt']): Shot {
  let bitmap: ImageBitmap | undefined;
  return {
    name,
    takenAt,
    async encode(longSidePx, quality) {
      bitmap ??= await decode();
      const scale = Math.min(1, longSidePx / Math.max(bitmap.width, bitmap.height));
      const [width, height] = [Math.round(bitmap.width * scale) || 1, Math.round(bitmap.height * scale) || 1];
      const canvas = new OffscreenCanvas(width, height);
      const context = canvas.getContext('2d')!;
      // JPEG has no transparency, which would otherwise turn a plan's clear ground black.
      context.fillStyle = 'white';
      context.fillRect(0, 0, width, height);
      context.imageSmoothingQuality = 'high';
      context.drawImage(bitmap, 0, 0, width, height);
      const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality });
      // Safari frees a canvas's memory only when it is resized.
      canvas.width = 0;
      return { bytes: new Uint8Array(await jpeg.arrayBuffer()), width, height };
    },
    release: () => bitmap?.close(),
  };
}

async function exifTime(file: File): Promise<Instant | undefined> {
  const { load } = await import('exifreader');
  try {
    const tags = load(await file.arrayBuffer());
    return exifInstant(tags.DateTimeOriginal?.description, tags.OffsetTimeOriginal?.description);
  } catch {
    // Metadata that cannot be read leaves a good picture, without a date.
    return undefined;
  }
}

export const pickShots: PickShots = async ({ multiple }) => {
  // The image picker's web build decodes every file at once, which a hundred photos would not survive.
  const { assets } = await getDocumentAsync({ type: 'image/*', multiple, base64: false });
  return (assets ?? []).map(({ uri, name, file }) => {
    URL.revokeObjectURL(uri);
    return shotOfBitmap(
      name,
      () => createImageBitmap(file!),
      () => exifTime(file!),
    );
  });
};
