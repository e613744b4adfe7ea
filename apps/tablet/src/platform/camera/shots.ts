import { exifInstant, type Instant } from '@airtest/domain';
import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import type { PickShots, Shot } from './types';

/** `uri` is a copy in the app's cache, which releasing the shot deletes. */
export function shotOfFile(uri: string, name: string, takenAt: Instant | undefined): Shot {
  return {
    name,
    takenAt: async () => takenAt,
    async encode(longSidePx, quality) {
      // Loading turns the picture upright, and never holds all twelve megapixels.
      const context = ImageManipulator.manipulate(uri, { maxWidth: longSidePx, maxHeight: longSidePx });
      const image = await context.renderAsync().finally(() => context.release());
      const saved = await image
        .saveAsync({ format: SaveFormat.JPEG, compress: quality })
        .finally(() => image.release());
      const file = new File(saved.uri);
      const bytes = await file.bytes();
      file.delete();
      return { bytes, width: saved.width, height: saved.height };
    },
    release: () => new File(uri).delete(),
  };
}

export const pickShots: PickShots = async ({ multiple }) => {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsMultipleSelection: multiple,
    exif: true,
  });
  return (assets ?? []).map(({ uri, fileName, exif }) =>
    shotOfFile(uri, fileName ?? 'The picture', exifInstant(exif?.DateTimeOriginal, exif?.OffsetTimeOriginal)),
  );
};
