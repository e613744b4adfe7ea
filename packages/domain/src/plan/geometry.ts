import type { Box } from './drawing';

export interface Point {
  x: number;
  y: number;
}

/** Tenths of a unit are finer than anything drawn, and keep records and PDFs small. */
export const tenths = (value: number): number => Math.round(value * 10) / 10 + 0;

export function toPoints(flat: readonly number[], origin: Point = { x: 0, y: 0 }): Point[] {
  return Array.from({ length: Math.floor(flat.length / 2) }, (_, i) => ({
    x: origin.x + flat[2 * i]!,
    y: origin.y + flat[2 * i + 1]!,
  }));
}

export const toFlat = (points: readonly Point[], origin: Point = { x: 0, y: 0 }): number[] =>
  points.flatMap(({ x, y }) => [tenths(x - origin.x), tenths(y - origin.y)]);

export const distance = (a: Point, b: Point): number => Math.hypot(a.x - b.x, a.y - b.y);

export const lengthOf = (points: readonly Point[]): number =>
  points.slice(1).reduce((sum, point, i) => sum + distance(points[i]!, point), 0);

export const centreOf = ({ x, y, w, h }: Box): Point => ({ x: x + w / 2, y: y + h / 2 });

export const cornersOf = ({ x, y, w, h }: Box): [Point, Point, Point, Point] => [
  { x, y },
  { x: x + w, y },
  { x: x + w, y: y + h },
  { x, y: y + h },
];

export function boxAround(points: readonly Point[]): Box {
  let { x: left, y: top } = points[0] ?? { x: 0, y: 0 };
  let [right, bottom] = [left, top];
  for (const { x, y } of points) {
    left = Math.min(left, x);
    right = Math.max(right, x);
    top = Math.min(top, y);
    bottom = Math.max(bottom, y);
  }
  return { x: left, y: top, w: right - left, h: bottom - top };
}

export const unionOf = (boxes: readonly Box[]): Box => boxAround(boxes.flatMap(cornersOf));

export const padded = ({ x, y, w, h }: Box, by: number): Box => ({
  x: x - by,
  y: y - by,
  w: w + 2 * by,
  h: h + 2 * by,
});

export const contains = ({ x, y, w, h }: Box, point: Point): boolean =>
  point.x >= x && point.x <= x + w && point.y >= y && point.y <= y + h;

export const overlapArea = (a: Box, b: Box): number =>
  Math.max(0, Math.min(a.x + a.w, b.x + b.w) - Math.max(a.x, b.x)) *
  Math.max(0, Math.min(a.y + a.h, b.y + b.h) - Math.max(a.y, b.y));

function distanceToSegment(point: Point, a: Point, b: Point): number {
  const [dx, dy] = [b.x - a.x, b.y - a.y];
  const along = ((point.x - a.x) * dx + (point.y - a.y) * dy) / (dx * dx + dy * dy || 1);
  const t = Math.min(1, Math.max(0, along));
  return distance(point, { x: a.x + t * dx, y: a.y + t * dy });
}

export const distanceToLine = (point: Point, line: readonly Point[]): number =>
  line.reduce((nearest, end, i) => Math.min(nearest, distanceToSegment(point, line[i - 1] ?? end, end)), Infinity);
