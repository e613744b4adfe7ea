import { useEffect, useEffectEvent } from 'react';
import type { CanvasStyles, UseOwnDrags, UseWheelAndKeys } from './types';

/** A trackpad's pinch arrives as a wheel with Control held, in far smaller steps. */
const PIXELS_TO_DOUBLE = { wheel: 400, pinch: 70 };

export const useWheelAndKeys: UseWheelAndKeys = (view, { onWheel, onKey }) => {
  const wheel = useEffectEvent((event: WheelEvent) => {
    event.preventDefault();
    const { left, top } = (event.currentTarget as HTMLElement).getBoundingClientRect();
    const doublings = -event.deltaY / PIXELS_TO_DOUBLE[event.ctrlKey ? 'pinch' : 'wheel'];
    onWheel({
      at: { x: event.clientX - left, y: event.clientY - top },
      zoom: 2 ** Math.max(-0.5, Math.min(0.5, doublings)),
    });
  });
  const keyDown = useEffectEvent((event: KeyboardEvent) => {
    if (onKey({ key: event.key, shift: event.shiftKey, command: event.ctrlKey || event.metaKey }))
      event.preventDefault();
  });

  useEffect(() => {
    const element = view.current as unknown as HTMLElement;
    const listening = new AbortController();
    element.addEventListener('wheel', (event) => wheel(event), { passive: false, signal: listening.signal });
    element.addEventListener('keydown', (event) => keyDown(event), { signal: listening.signal });
    return () => listening.abort();
  }, [view]);
};

export const useOwnDrags: UseOwnDrags = (view, which) => {
  useEffect(() => {
    const element = view.current as unknown as HTMLElement;
    const listening = new AbortController();
    const options = { passive: false, signal: listening.signal };
    let start: Touch;
    const keep = (event: TouchEvent): void => {
      const { clientX, clientY } = event.changedTouches[0]!;
      const upOrDown = Math.abs(clientY - start.clientY) > Math.abs(clientX - start.clientX);
      if (event.cancelable && (which === 'all' || upOrDown)) event.preventDefault();
    };
    element.addEventListener('touchstart', (event) => (start = event.changedTouches[0]!), options);
    element.addEventListener('touchmove', keep, options);
    return () => listening.abort();
  }, [view, which]);
};

export const canvasStyles = {
  surface: { touchAction: 'none', userSelect: 'none', cursor: 'crosshair' },
  inStrip: { touchAction: 'pan-x', userSelect: 'none' },
  layer: { willChange: 'transform' },
} as unknown as CanvasStyles;
