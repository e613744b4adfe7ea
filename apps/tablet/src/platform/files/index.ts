import { File, Paths } from 'expo-file-system';
import { newId } from '../crypto';
import type { FreeBytes, OpenFolder } from './types';

export const openFolder: OpenFolder = (name) => {
  const fileAt = (path: string): File => new File(Paths.document, name, path);
  return {
    async write(path, bytes) {
      const part = fileAt(`${path}.${newId()}.part`);
      part.create({ intermediates: true });
      try {
        await part.write(bytes);
      } catch (error) {
        part.delete();
        throw error;
      }
      await part.move(fileAt(path), { overwrite: true });
    },
    async read(path) {
      const file = fileAt(path);
      return file.exists ? file.bytes() : undefined;
    },
    has: async (path) => fileAt(path).exists,
    async remove(path) {
      const file = fileAt(path);
      if (file.exists) file.delete();
    },
    async show(path) {
      const file = fileAt(path);
      return file.exists ? { uri: file.uri, release() {} } : undefined;
    },
  };
};

export const freeBytes: FreeBytes = async () => Paths.availableDiskSpace;
