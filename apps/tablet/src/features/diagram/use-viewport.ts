import { centreOf, drawPlan, padded, type PlanContent, type Point } from '@airtest/domain';
import { fitting, pinning, toPlan, zoomedAbout, type Size, type Viewport } from '@airtest/domain/plan-editing';
import { useState } from 'react';

const BLANK_SHEET = { x: 0, y: 0, w: 640, h: 480 };
/** Keeps a fitted plan clear of the buttons that float over its edges. */
const FIT_MARGIN = 0.09;

export interface PlanViewport {
  /** Undefined until the canvas has been laid out. */
  shown?: { view: Viewport; size: Size };
  /** The plan's point in the middle of the canvas. */
  middle: Point;
  resize(size: Size): void;
  update(next: (view: Viewport) => Viewport): void;
  zoom(factor: number): void;
  centreOn(point: Point): void;
  fit(content?: PlanContent): void;
}

const middleOf = (size: Size): Point => centreOf({ x: 0, y: 0, ...size });

function whole(content: PlanContent, size: Size): Viewport {
  const bounds = drawPlan(content)?.bounds;
  return fitting(bounds ? padded(bounds, FIT_MARGIN * Math.min(bounds.w, bounds.h)) : BLANK_SHEET, size);
}

export function useViewport(content: PlanContent): PlanViewport {
  const [shown, setShown] = useState<PlanViewport['shown']>();
  const update = (next: (view: Viewport, size: Size) => Viewport): void =>
    setShown((current) => current && { ...current, view: next(current.view, current.size) });
  return {
    shown,
    middle: shown ? toPlan(shown.view, middleOf(shown.size)) : centreOf(BLANK_SHEET),
    resize(size) {
      if (size.w === 0 || size.h === 0) return;
      // A new width is a turned tablet. A new height alone is a keyboard or a notice, and the plan must stay put.
      setShown((current) => ({ size, view: current?.size.w === size.w ? current.view : whole(content, size) }));
    },
    update,
    zoom: (factor) => update((view, size) => zoomedAbout(view, middleOf(size), factor)),
    centreOn: (point) => update((view, size) => pinning(point, middleOf(size), view.scale)),
    fit: (fitted = content) => update((_, size) => whole(fitted, size)),
  };
}
