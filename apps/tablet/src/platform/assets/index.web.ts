import { Asset } from 'expo-asset';
import type { ReadAsset } from './types';

export const readAsset: ReadAsset = async (file) => {
  const reply = await fetch(Asset.fromModule(file).uri).catch(() => undefined);
  if (!reply?.ok) throw new Error('Part of the app is not on this device yet. Connect once, then try again.');
  return new Uint8Array(await reply.arrayBuffer());
};
