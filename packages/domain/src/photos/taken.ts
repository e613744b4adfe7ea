import { DateTime } from 'luxon';
import type { Instant, Photo } from '../records/types';
import { formatInstant, UK_ZONE } from '../time';

/** Reads EXIF's DateTimeOriginal and OffsetTimeOriginal. A camera that records no offset is taken to be on UK time. */
export function exifInstant(dateTime: unknown, offset?: unknown): Instant | undefined {
  const zone = /^[+-]\d\d:\d\d$/.test(String(offset)) ? `UTC${String(offset)}` : UK_ZONE;
  const taken = DateTime.fromFormat(String(dateTime).trim(), 'yyyy:MM:dd HH:mm:ss', { zone });
  return taken.isValid ? taken.toJSDate().toISOString() : undefined;
}

/** Never passes off the time at which a picture was added as the time at which it was taken. */
export const photoTime = ({ takenAt, undated }: Pick<Photo, 'takenAt' | 'undated'>): string =>
  undated ? `Added ${formatInstant(takenAt)}` : formatInstant(takenAt);
