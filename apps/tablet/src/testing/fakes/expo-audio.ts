import { device } from '../device';
import { File } from './expo-file-system';

export async function setAudioModeAsync() {}

export function createAudioPlayer({ uri }: { uri: string }) {
  return {
    async seekTo() {},
    play: () => void new File(uri).bytes().then((bytes) => device.played.push(bytes)),
  };
}
