import { getDocumentAsync } from 'expo-document-picker';
import type { PickDocument } from './types';

export const pickDocument: PickDocument = async (mimeTypes) => {
  const asset = (await getDocumentAsync({ type: mimeTypes, base64: false })).assets?.[0];
  if (!asset?.file) return undefined;
  URL.revokeObjectURL(asset.uri);
  return { name: asset.name, bytes: new Uint8Array(await asset.file.arrayBuffer()) };
};
