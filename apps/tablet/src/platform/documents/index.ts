import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import type { PickDocument } from './types';

export const pickDocument: PickDocument = async (mimeTypes) => {
  const asset = (await getDocumentAsync({ type: mimeTypes, copyToCacheDirectory: true })).assets?.[0];
  if (!asset) return undefined;
  const copy = new File(asset.uri);
  const bytes = await copy.bytes();
  copy.delete();
  return { name: asset.name, bytes };
};
