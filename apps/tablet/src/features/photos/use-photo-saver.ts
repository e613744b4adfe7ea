import { addPhoto, describePhoto, type PhotoSubject, type TestContent, type Write } from '@airtest/domain';
import { useQuery } from '@tanstack/react-query';
import { useWorkspace } from '../../data';
import type { Shot } from '../../platform/camera/types';
import { PHOTO_BUDGET } from './shrink';
import { hasRoomForPhotos, storeShot } from './store-shot';

export interface PhotoSaver {
  storageFull: boolean;
  checkStorage(): Promise<unknown>;
  /** The file is stored before the record that names it, so a kill in between loses only this shot. */
  saveShot(shot: Shot, subject: PhotoSubject): Promise<void>;
  describe(photoId: string, subject: PhotoSubject): Promise<void>;
}

export function usePhotoSaver(content: TestContent, save: (writes: Write[]) => Promise<void>): PhotoSaver {
  const { files, actor } = useWorkspace();
  const room = useQuery({
    queryKey: ['room for photos'],
    queryFn: hasRoomForPhotos,
    networkMode: 'always',
    staleTime: 0,
  });
  return {
    storageFull: room.data === false,
    checkStorage: () => room.refetch(),
    describe: async (photoId, subject) => save(describePhoto(content, photoId, subject)),
    async saveShot(shot, subject) {
      try {
        const takenAt = await shot.takenAt();
        const picture = await storeShot(files, content.id, shot, PHOTO_BUDGET);
        await save(addPhoto(content, actor, { picture, takenAt }, subject));
      } finally {
        void room.refetch();
      }
    },
  };
}
