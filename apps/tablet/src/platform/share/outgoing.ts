import { File, Paths } from 'expo-file-system';
import { safeFileName } from './file-name';

/** Other apps are given a copy in the cache, under a name that people can read. Returns its URI. */
export async function writeOutgoing(name: string, bytes: Uint8Array): Promise<string> {
  const file = new File(Paths.cache, 'outgoing', safeFileName(name));
  file.create({ intermediates: true, overwrite: true });
  await file.write(bytes);
  return file.uri;
}
