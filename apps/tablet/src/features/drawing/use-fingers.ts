import type { Point } from '@airtest/domain';
import { useRef } from 'react';
import type { GestureResponderEvent, ViewProps } from 'react-native';

interface FingerListeners {
  onDown(finger: Point): void;
  /** Every finger that came down on the view, the first one first. */
  onMove(fingers: Point[]): void;
  /** A further finger came down, or one of several lifted. */
  onFingersChange?(fingers: Point[]): void;
  /** `cancelled` when the system took the touch away. */
  onUp(cancelled: boolean): void;
}

/**
 * Props by which a view follows fingers, a pen or a mouse, in its own pixels. Its children must take no pointer events,
 * since a touch's first position is given relative to whatever it lands on.
 */
export function useFingers(listeners: FingerListeners): ViewProps {
  const touch = useRef<{ origin: Point; ids: number[] }>(undefined);

  function fingersOf({ nativeEvent }: GestureResponderEvent): Point[] {
    if (!touch.current) return [];
    const { origin, ids } = touch.current;
    return ids
      .flatMap((id) => nativeEvent.touches.filter(({ identifier }) => identifier === id))
      .map(({ pageX, pageY }) => ({ x: pageX - origin.x, y: pageY - origin.y }));
  }

  function finish(cancelled: boolean): void {
    if (!touch.current) return;
    touch.current = undefined;
    listeners.onUp(cancelled);
  }

  function start(event: GestureResponderEvent): void {
    const { pageX, pageY, locationX, locationY, changedTouches } = event.nativeEvent;
    const first = !touch.current;
    touch.current ??= { origin: { x: pageX - locationX, y: pageY - locationY }, ids: [] };
    touch.current.ids = [...new Set([...touch.current.ids, ...changedTouches.map(({ identifier }) => identifier)])];
    if (first) listeners.onDown({ x: locationX, y: locationY });
    if (touch.current.ids.length > 1) listeners.onFingersChange?.(fingersOf(event));
  }

  return {
    onStartShouldSetResponder: () => true,
    onResponderTerminationRequest: () => false,
    // Returning true stops Android's own views from taking the touch.
    onResponderGrant: () => true,
    onResponderStart: start,
    onResponderMove(event) {
      const fingers = fingersOf(event);
      if (fingers.length > 0) listeners.onMove(fingers);
    },
    onResponderEnd(event) {
      const fingers = fingersOf(event);
      if (fingers.length > 0) listeners.onFingersChange?.(fingers);
      else finish(false);
    },
    onResponderRelease: () => finish(false),
    onResponderTerminate: () => finish(true),
  };
}
