import type { Box } from '../drawing';
import { centreOf, distance, type Point } from '../geometry';

/** The plan's point at the screen's top left, and the pixels to one plan unit. */
export interface Viewport extends Point {
  scale: number;
}

export type Size = Pick<Box, 'w' | 'h'>;

const SCALES = { least: 0.1, most: 6, mostWhenFitting: 1.25 };

export const toPlan = (view: Viewport, pixel: Point): Point => ({
  x: view.x + pixel.x / view.scale,
  y: view.y + pixel.y / view.scale,
});

export const visibleBox = ({ x, y, scale }: Viewport, { w, h }: Size): Box => ({ x, y, w: w / scale, h: h / scale });

/** The viewport that shows the plan's `point` at `pixel`. */
export function pinning(point: Point, pixel: Point, wantedScale: number): Viewport {
  const scale = Math.min(SCALES.most, Math.max(SCALES.least, wantedScale));
  return { x: point.x - pixel.x / scale, y: point.y - pixel.y / scale, scale };
}

export const zoomedAbout = (view: Viewport, pixel: Point, factor: number): Viewport =>
  pinning(toPlan(view, pixel), pixel, view.scale * factor);

export function fitting(box: Box, { w, h }: Size): Viewport {
  const scale = Math.min(w / box.w, h / box.h, SCALES.mostWhenFitting);
  return pinning(centreOf(box), { x: w / 2, y: h / 2 }, scale);
}

const middleOf = ([a, b = a]: readonly Point[]): Point => ({ x: (a!.x + b!.x) / 2, y: (a!.y + b!.y) / 2 });
const spreadOf = ([a, b]: readonly Point[]): number => (a && b ? Math.max(1, distance(a, b)) : 1);

/** One finger pans and two also zoom; either way the plan stays under them. */
export const followingFingers = (view: Viewport, from: readonly Point[], to: readonly Point[]): Viewport =>
  pinning(toPlan(view, middleOf(from)), middleOf(to), (view.scale * spreadOf(to)) / spreadOf(from));
