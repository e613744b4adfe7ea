import type { Instant } from '@airtest/domain';
import type { Ref } from 'react';

export interface Jpeg {
  bytes: Uint8Array;
  width: number;
  height: number;
}

/** A picture from the camera or the library. It is decoded only when first encoded, so that many can wait their turn. */
export interface Shot {
  name: string;
  /** Undefined when the picture does not say. */
  takenAt(): Promise<Instant | undefined>;
  /** Upright, with no EXIF, and never enlarged. */
  encode(longSidePx: number, quality: number): Promise<Jpeg>;
  release(): void;
}

/** Gives nothing if the user cancels. */
export type PickShots = (options: { multiple: boolean }) => Promise<Shot[]>;

export type CameraState = 'starting' | 'ready' | 'denied' | 'unavailable';

export interface Shutter {
  takeShot(): Promise<Shot>;
}

/** The viewfinder fills its parent, and asks for permission when it first appears. */
export interface ViewfinderProps {
  ref: Ref<Shutter>;
  torch: boolean;
  onState(state: CameraState): void;
}

export interface CameraPermissionHelp {
  guidance: string;
  openSettings?(): Promise<void>;
}
