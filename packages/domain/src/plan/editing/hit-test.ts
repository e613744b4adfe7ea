import type { Shape } from '../../records/types';
import type { PlanItem } from '../draw-plan';
import { drawShape, extentOf, pointsOf } from '../draw-shape';
import { centreOf, contains, cornersOf, distance, distanceToLine, padded, type Point } from '../geometry';
import { handlesOf } from './reshape';

/** A room or an enclosure is mostly floor, on which other things stand. */
const isHollow = ({ type, stamp }: Shape): boolean =>
  type === 'rectangle' || type === 'ellipse' || stamp === 'enclosure';

function outlineOf(shape: Shape): Point[] {
  if (shape.points) return pointsOf(shape);
  if (shape.type !== 'ellipse') return [...cornersOf(shape), shape];
  const { x, y } = centreOf(shape);
  return Array.from({ length: 33 }, (_, i) => ({
    x: x + (shape.w / 2) * Math.cos((i * Math.PI) / 16),
    y: y + (shape.h / 2) * Math.sin((i * Math.PI) / 16),
  }));
}

/** How far beyond its own box a marker's label may lie. */
const LABEL_REACH = { x: 200, y: 40 };

function gapTo({ shape, label, side }: PlanItem, point: Point, reach: number): number {
  if (shape.type === 'marker') {
    const centre = centreOf(shape);
    const gap = distance(centre, point) - shape.w / 2;
    const nearLabel = Math.abs(point.x - centre.x) < LABEL_REACH.x && Math.abs(point.y - centre.y) < LABEL_REACH.y;
    return nearLabel && contains(extentOf(shape, drawShape(shape, label, side)), point) ? Math.min(gap, 0) : gap;
  }
  if (!contains(padded(shape, reach), point)) return Infinity;
  return !shape.points && !isHollow(shape) && contains(shape, point) ? 0 : distanceToLine(point, outlineOf(shape));
}

/** The nearest thing whose ink is within `reach`; of two as near, the upper. */
export function itemAt(items: readonly PlanItem[], point: Point, reach: number): PlanItem | undefined {
  let [nearest, least]: [PlanItem | undefined, number] = [undefined, reach];
  for (const item of items) {
    const gap = gapTo(item, point, reach);
    if (gap <= least) [nearest, least] = [item, gap];
  }
  return nearest;
}

/** The smallest room or enclosure that the point is in. */
export function itemAround(items: readonly PlanItem[], point: Point): PlanItem | undefined {
  return items
    .filter(({ shape }) => isHollow(shape) && contains(shape, point))
    .sort((a, b) => a.shape.w * a.shape.h - b.shape.w * b.shape.h)[0];
}

/** On a small shape the handles' reach would cover all of it, so the middle is left for moving it. */
export function handleAt(shape: Shape, point: Point, reach: number): number | undefined {
  const gaps = handlesOf(shape).map((handle) => distance(handle, point));
  const least = Math.min(...gaps);
  return least <= reach && least < distance(centreOf(shape), point) ? gaps.indexOf(least) : undefined;
}
