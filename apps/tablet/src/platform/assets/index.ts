import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import type { ReadAsset } from './types';

export const readAsset: ReadAsset = async (file) => {
  // For a bundled file this only copies it out of the app's package.
  const { localUri, uri } = await Asset.fromModule(file).downloadAsync();
  return new File(localUri ?? uri).bytes();
};
