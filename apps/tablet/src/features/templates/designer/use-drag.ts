import type { Point } from '@airtest/domain';
import { useRef } from 'react';
import type { GestureResponderEvent, ViewInstance, ViewProps } from 'react-native';

/** A finger that moves less than this has tapped. */
const TAP_PX = 4;

interface Drag<Start> {
  start: Start;
  /** In the window. */
  x: number;
  y: number;
  dx: number;
  dy: number;
}

interface DragListeners<Start> {
  onStart(): Start;
  onMove?: (drag: Drag<Start>) => void;
  /** `dragged` is false for a tap. */
  onEnd?: (drag: Drag<Start>, dragged: boolean) => void;
  onCancel?: () => void;
}

/** A point in the window, as measured from a view's corner. */
export function within(view: ViewInstance | null, at: Point): Promise<Point & { inside: boolean }> {
  return new Promise((resolve) =>
    view?.measureInWindow((left, top, w, h) => {
      const [x, y] = [at.x - left, at.y - top];
      resolve({ x, y, inside: x >= 0 && y >= 0 && x <= w && y <= h });
    }),
  );
}

/** Props that give a view every drag that starts on it, by finger or mouse. */
export function useDrag<Start>({ onStart, onMove, onEnd, onCancel }: DragListeners<Start>): ViewProps {
  const held = useRef<{ start: Start; x: number; y: number; dragged: boolean }>(undefined);
  function follow({ nativeEvent: { pageX: x, pageY: y } }: GestureResponderEvent): Drag<Start> {
    const from = held.current!;
    from.dragged ||= Math.hypot(x - from.x, y - from.y) > TAP_PX;
    return { start: from.start, x, y, dx: x - from.x, dy: y - from.y };
  }
  return {
    onStartShouldSetResponder: () => true,
    onResponderTerminationRequest: () => false,
    onResponderGrant({ nativeEvent }) {
      held.current = { start: onStart(), x: nativeEvent.pageX, y: nativeEvent.pageY, dragged: false };
      // On Android, this keeps a scroll view from taking the drag over.
      return true;
    },
    onResponderMove(event) {
      const drag = follow(event);
      if (held.current?.dragged) onMove?.(drag);
    },
    onResponderRelease: (event) => onEnd?.(follow(event), held.current!.dragged),
    onResponderTerminate: onCancel,
  };
}
