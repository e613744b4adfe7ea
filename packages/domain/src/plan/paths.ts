/** Path data in absolute M, L, C and Z alone, which SVG and PDF draw alike. */
import type { Box } from './drawing';
import { centreOf, cornersOf, distance, tenths, type Point } from './geometry';

const at = ({ x, y }: Point): string => `${tenths(x)} ${tenths(y)}`;

const towards = (from: Point, to: Point, share: number): Point => ({
  x: from.x + (to.x - from.x) * share,
  y: from.y + (to.y - from.y) * share,
});

export const linePath = (points: readonly Point[]): string =>
  points.map((point, i) => `${i ? 'L' : 'M'}${at(point)}`).join(' ');

export const polygonPath = (points: readonly Point[]): string => `${linePath(points)} Z`;

export const boxPath = (box: Box): string => polygonPath(cornersOf(box));

/** How far a cubic's control points sit along the tangents of a quarter circle. */
const KAPPA = 0.5523;

export function ellipsePath(box: Box): string {
  const centre = centreOf(box);
  const on = (x: number, y: number): string => at({ x: centre.x + (x * box.w) / 2, y: centre.y + (y * box.h) / 2 });
  return [
    `M${on(1, 0)}`,
    `C${on(1, KAPPA)} ${on(KAPPA, 1)} ${on(0, 1)}`,
    `C${on(-KAPPA, 1)} ${on(-1, KAPPA)} ${on(-1, 0)}`,
    `C${on(-1, -KAPPA)} ${on(-KAPPA, -1)} ${on(0, -1)}`,
    `C${on(KAPPA, -1)} ${on(1, -KAPPA)} ${on(1, 0)} Z`,
  ].join(' ');
}

export const circlePath = ({ x, y }: Point, radius: number): string =>
  ellipsePath({ x: x - radius, y: y - radius, w: 2 * radius, h: 2 * radius });

/** A line whose corners are rounded, each by at most `radius`, so that it never strays outside its points. */
export function smoothPath(points: readonly Point[], radius: number): string {
  const [first, last] = [points[0], points.at(-1)];
  if (!first || !last) return '';
  const corners = points.slice(1, -1).map((corner, i) => {
    const [entry, exit] = [points[i]!, points[i + 2]!].map((neighbour) =>
      towards(corner, neighbour, Math.min(0.5, radius / distance(corner, neighbour))),
    ) as [Point, Point];
    return `L${at(entry)} C${at(towards(entry, corner, 2 / 3))} ${at(towards(exit, corner, 2 / 3))} ${at(exit)}`;
  });
  return [`M${at(first)}`, ...corners, `L${at(last)}`].join(' ');
}

/** A closed arrowhead at `tip`, pointing away from `from`. */
export function arrowheadPath(from: Point, tip: Point, length: number): string {
  const angle = Math.atan2(tip.y - from.y, tip.x - from.x);
  const barb = (turn: number): Point => ({
    x: tip.x - length * Math.cos(angle + turn),
    y: tip.y - length * Math.sin(angle + turn),
  });
  return polygonPath([tip, barb(0.4), barb(-0.4)]);
}
