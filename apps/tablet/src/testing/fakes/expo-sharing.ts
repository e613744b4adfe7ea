import { device } from '../device';
import { File } from './expo-file-system';

export async function shareAsync(uri: string, { mimeType }: { mimeType?: string } = {}) {
  device.shared.push({ uri, mimeType, bytes: await new File(uri).bytes() });
}
