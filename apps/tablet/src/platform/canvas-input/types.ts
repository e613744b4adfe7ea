import type { RefObject } from 'react';
import type { ViewInstance, ViewStyle } from 'react-native';

interface WheelTurn {
  /** Within the view. */
  at: { x: number; y: number };
  /** Over 1 to zoom in. */
  zoom: number;
}

export interface KeyPress {
  key: string;
  shift: boolean;
  /** Control or Command. */
  command: boolean;
}

export interface CanvasListeners {
  onWheel(turn: WheelTurn): void;
  /** Heard while the view has the focus. True when the key did something. */
  onKey(press: KeyPress): boolean;
}

export type UseWheelAndKeys = (view: RefObject<ViewInstance | null>, listeners: CanvasListeners) => void;

export interface CanvasStyles {
  /** Takes every drag for itself: nothing scrolls and no text is selected. */
  surface: ViewStyle;
  /** Takes drags up and down, and leaves the strip that it is in to scroll sideways. */
  inStrip: ViewStyle;
  /** Is repainted without whatever lies above or beneath it. */
  layer: ViewStyle;
}

/** Tells the platform that these drags are the view's own. Without it, Chrome ignores the tap after a quick stroke. */
export type UseOwnDrags = (view: RefObject<ViewInstance | null>, which: 'all' | 'upAndDown') => void;
