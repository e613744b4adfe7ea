import { Refusal, type Picture } from '@airtest/domain';
import type { Workspace } from '../../data';
import type { Shot } from '../../platform/camera/types';
import { freeBytes } from '../../platform/files';
import { shrink, type SizeBudget } from './shrink';

/** Photos stop while there is still room for the counts, the signatures and the PDF. */
const RESERVE_BYTES = 50_000_000;

export const STORAGE_FULL = {
  title: 'Storage is full',
  message: 'No more photos can be added until you free some space on this device. Those already taken are safe.',
};

export const hasRoomForPhotos = async (): Promise<boolean> => (await freeBytes()) >= RESERVE_BYTES;

/** Keeps a shot as one of the test's files, upright and shrunk, and releases it. */
export async function storeShot(
  files: Workspace['files'],
  testId: string,
  shot: Shot,
  budget: SizeBudget,
): Promise<Picture> {
  try {
    if (!(await hasRoomForPhotos())) throw new Refusal(`${STORAGE_FULL.title}. ${STORAGE_FULL.message}`);
    const { bytes, width, height } = await shrink(shot, budget).catch(() => {
      throw new Refusal(`${shot.name} could not be read as a picture. Use a JPEG or a PNG.`);
    });
    return { file: await files.add(testId, bytes, 'jpg'), width, height };
  } finally {
    shot.release();
  }
}
