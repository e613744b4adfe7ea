import { useEffect, useImperativeHandle, useRef, useState, type ReactNode } from 'react';
import { shotOfBitmap } from './shots.web';
import type { ViewfinderProps } from './types';

/** expo-camera's web build cannot ask for a size, and so gets the browser's 640 × 480. */
const REAR_CAMERA = { video: { facingMode: 'environment', width: { ideal: 1600 }, height: { ideal: 1200 } } };

export function Viewfinder({ ref, torch, onState }: ViewfinderProps): ReactNode {
  const video = useRef<HTMLVideoElement>(null);
  const [track, setTrack] = useState<MediaStreamTrack>();

  useEffect(() => {
    let open = true;
    const starting = navigator.mediaDevices.getUserMedia(REAR_CAMERA).then(
      (stream) => {
        const camera = stream.getVideoTracks()[0]!;
        if (!open) return camera;
        camera.onended = () => onState('unavailable');
        video.current!.srcObject = stream;
        setTrack(camera);
        return camera;
      },
      (error: DOMException) => {
        if (open) onState(error.name === 'NotAllowedError' ? 'denied' : 'unavailable');
      },
    );
    return () => {
      open = false;
      void starting.then((camera) => camera?.stop());
    };
  }, [onState]);

  useEffect(() => {
    if (track && 'torch' in track.getCapabilities())
      void track.applyConstraints({ advanced: [{ torch } as MediaTrackConstraintSet] });
  }, [track, torch]);

  useImperativeHandle(ref, () => ({
    async takeShot() {
      const takenAt = new Date().toISOString();
      const frame = await createImageBitmap(video.current!);
      return {
        ...shotOfBitmap(
          'The photo',
          async () => frame,
          async () => takenAt,
        ),
        release: () => frame.close(),
      };
    },
  }));

  return (
    <video
      ref={video}
      aria-label="Viewfinder"
      autoPlay
      muted
      playsInline
      onPlaying={() => onState('ready')}
      style={{ position: 'absolute', width: '100%', height: '100%', objectFit: 'contain' }}
    />
  );
}
