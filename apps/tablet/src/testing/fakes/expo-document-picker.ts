import path from 'node:path';
import { device } from '../device';
import { File, Paths } from './expo-file-system';

export async function getDocumentAsync() {
  if (!device.picks) return { canceled: true, assets: null };
  const name = decodeURIComponent(path.basename(device.picks));
  const copy = new File(Paths.cache, 'DocumentPicker', name);
  copy.create({ intermediates: true });
  await copy.write(await new File(device.picks).bytes());
  return { canceled: false, assets: [{ name, uri: copy.uri }] };
}
