import type { CanvasStyles, UseOwnDrags, UseWheelAndKeys } from './types';

/** React Native gives a view neither wheel nor key events. Every such action also has a button. */
export const useWheelAndKeys: UseWheelAndKeys = () => {};

/** The responder already holds off scrolling. */
export const useOwnDrags: UseOwnDrags = () => {};

/** Each SVG is already a layer of its own. */
export const canvasStyles: CanvasStyles = { surface: {}, inStrip: {}, layer: {} };
