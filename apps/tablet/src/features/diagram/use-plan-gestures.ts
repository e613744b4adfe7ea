import { contains, distance, type Point, type Shape } from '@airtest/domain';
import {
  dragPlan,
  followingFingers,
  tapPlan,
  toPlan,
  type PlanDrag,
  type PlanScene,
  type PlanTool,
  type ToolResult,
} from '@airtest/domain/plan-editing';
import { useRef, useState, type RefObject } from 'react';
import type { ViewInstance, ViewProps } from 'react-native';
import { useFingers } from '../drawing/use-fingers';
import type { PlanViewport } from './use-viewport';

/** A gloved tap slides this far without meaning to. */
export const TAP_SLOP_PX = 8;

/** A drag that starts outside the canvas, given in the window's pixels. */
export interface CarryIn {
  move(tool: PlanTool, page: Point): void;
  /** Places what is carried if it is over the canvas. */
  end(cancelled: boolean): void;
}

interface Ghost {
  shape: Shape;
  /** The stored shape that it stands in for. */
  liftedId?: string;
}

type Gesture =
  { kind: 'press'; at: Point } | { kind: 'pan'; fingers: Point[] } | { kind: 'drag'; drag: PlanDrag; trail: Point[] };

interface PlanGestureOptions {
  canvas: RefObject<ViewInstance | null>;
  scene: PlanScene;
  /** Undefined when the plan can only be looked at. */
  tool: PlanTool | undefined;
  viewport: PlanViewport;
  onResult(result: ToolResult): void;
}

export function usePlanGestures(options: PlanGestureOptions): { fingers: ViewProps; carryIn: CarryIn; ghost?: Ghost } {
  const { canvas, scene, tool, viewport, onResult } = options;
  const gesture = useRef<Gesture>(undefined);
  const origin = useRef<Point>(undefined);
  const [ghost, setGhost] = useState<Ghost>();
  const onPlan = (pixel: Point): Point => toPlan(viewport.shown!.view, pixel);

  function become(next: Gesture | undefined): void {
    gesture.current = next;
    setGhost(
      next?.kind === 'drag'
        ? { shape: next.drag.shapeAlong(next.trail), liftedId: next.drag.lifted?.shape.id }
        : undefined,
    );
  }

  function move(fingers: Point[]): void {
    const [now, finger] = [gesture.current, fingers[0]!];
    if (now?.kind === 'drag') return become({ ...now, trail: [...now.trail, onPlan(finger)] });
    if (now?.kind === 'pan') {
      viewport.update((view) => followingFingers(view, now.fingers, fingers));
      return become({ kind: 'pan', fingers });
    }
    if (!now || distance(now.at, finger) < TAP_SLOP_PX) return;
    const drag = tool && dragPlan(scene, tool, onPlan(now.at));
    gesture.current = drag ? { kind: 'drag', drag, trail: [onPlan(now.at)] } : { kind: 'pan', fingers: [now.at] };
    move(fingers);
  }

  function finish(cancelled: boolean): void {
    const last = gesture.current;
    become(undefined);
    if (cancelled || !tool) return;
    if (last?.kind === 'press') onResult(tapPlan(scene, tool, onPlan(last.at)));
    if (last?.kind === 'drag') onResult(last.drag.drop(last.trail));
  }

  const fingers = useFingers({
    onDown: (at) => become({ kind: 'press', at }),
    onMove: move,
    // A second finger always means pan and zoom, and drops whatever the first had begun.
    onFingersChange: (all) => become({ kind: 'pan', fingers: all }),
    onUp: finish,
  });

  const carryIn: CarryIn = {
    move(carried, page) {
      origin.current ??= canvas.current!.getBoundingClientRect();
      const pixel = { x: page.x - origin.current.x, y: page.y - origin.current.y };
      if (!contains({ x: 0, y: 0, ...viewport.shown!.size }, pixel)) return become(undefined);
      const drag = gesture.current?.kind === 'drag' ? gesture.current.drag : dragPlan(scene, carried, onPlan(pixel));
      become(drag && { kind: 'drag', drag, trail: [onPlan(pixel)] });
    },
    end(cancelled) {
      origin.current = undefined;
      finish(cancelled);
    },
  };

  return { fingers, carryIn, ghost };
}
