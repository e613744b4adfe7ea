import type { ViewInstance } from 'react-native';

/** A PNG, of this size in pixels, of a view that holds one SVG. */
export type CapturePng = (view: ViewInstance, size: { width: number; height: number }) => Promise<Uint8Array>;
