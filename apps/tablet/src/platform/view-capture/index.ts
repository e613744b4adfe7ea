import { File } from 'expo-file-system';
import { captureRef, releaseCapture } from 'react-native-view-shot';
import type { CapturePng } from './types';

export const capturePng: CapturePng = async (view, size) => {
  // The view is off screen, where iOS draws only its layers.
  const path = await captureRef(view, { format: 'png', result: 'tmpfile', useRenderInContext: true, ...size });
  // iOS gives a bare path and Android an address.
  return new File(path.replace(/^\//, 'file:///')).bytes().finally(() => releaseCapture(path));
};
