import { useEffect, useImperativeHandle, useRef, type Ref } from 'react';
import { cacheNewPhoto } from '../cache';

export const useCameraPermissions = () => [{ status: 'granted', granted: true }];

export function CameraView({ ref, onCameraReady }: { ref: Ref<unknown>; onCameraReady(): void }) {
  const ready = useRef(onCameraReady);
  useEffect(() => ready.current(), []);
  useImperativeHandle(ref, () => ({ takePictureAsync: async () => ({ uri: cacheNewPhoto() }) }));
  return null;
}
