import { cacheNewPhoto } from '../cache';

/** The user always picks one photo, taken on 1 July 2026 at 09:15. */
export const launchImageLibraryAsync = async ({ exif = false }) => ({
  canceled: false,
  assets: [
    { uri: cacheNewPhoto(), fileName: 'IMG_0001.jpg', exif: exif ? { DateTimeOriginal: '2026:07:01 09:15:30' } : null },
  ],
});
