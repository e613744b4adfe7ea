import { CameraView, useCameraPermissions } from 'expo-camera';
import { useEffect, useImperativeHandle, useRef, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { shotOfFile } from './shots';
import type { ViewfinderProps } from './types';

export function Viewfinder({ ref, torch, onState }: ViewfinderProps): ReactNode {
  const camera = useRef<CameraView>(null);
  const [permission] = useCameraPermissions({ request: true });
  const denied = permission?.status === 'denied';

  useEffect(() => {
    if (denied) onState('denied');
  }, [denied, onState]);

  useImperativeHandle(ref, () => ({
    async takeShot() {
      const takenAt = new Date().toISOString();
      const { uri } = await camera.current!.takePictureAsync({ quality: 0.9 });
      return shotOfFile(uri, 'The photo', takenAt);
    },
  }));

  if (!permission?.granted) return null;
  return (
    <CameraView
      ref={camera}
      style={StyleSheet.absoluteFill}
      facing="back"
      enableTorch={torch}
      onCameraReady={() => onState('ready')}
      onMountError={() => onState('unavailable')}
    />
  );
}
