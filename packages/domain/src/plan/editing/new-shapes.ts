import simplify from 'simplify-js';
import type { PlanStamp } from '../../records/kinds';
import type { Shape } from '../../records/types';
import { Refusal } from '../../records/writes';
import { MARKER_SIZE } from '../marker-labels';
import { boxAround, tenths, toFlat, type Point } from '../geometry';
import { LINE_SPACING, textWidth } from '../pens';
import { STAMP_SIZES } from '../stamps';

export const GRID = 20;
/** Half a square: walls meet, yet a doorway can still be placed. */
export const SNAP = GRID / 2;
export const PLAN_LIMITS = { shapes: 2000, textLength: 200, routePoints: 1000 } as const;
const TEXT_SIZE = 18;

export const snap = (value: number): number => Math.round(value / SNAP) * SNAP + 0;
export const snapped = ({ x, y }: Point): Point => ({ x: snap(x), y: snap(y) });

type Placement = Pick<Shape, 'x' | 'y' | 'w' | 'h'>;

export function through(points: readonly Point[]): Placement & Pick<Shape, 'points'> {
  const { x, y, w, h } = boxAround(points);
  const box = { x: tenths(x), y: tenths(y), w: tenths(w), h: tenths(h) };
  return { ...box, points: toFlat(points, box) };
}

export function spanning(from: Point, to: Point): Placement {
  const { x, y, w, h } = boxAround([from, to]);
  return { x, y, w: Math.max(SNAP, tenths(w)), h: Math.max(SNAP, tenths(h)) };
}

/** A line that is nearly level or upright was meant to be. */
export function squaredUp(from: Point, to: Point): Point {
  const [across, down] = [Math.abs(to.x - from.x), Math.abs(to.y - from.y)];
  return down < across / 10 ? { x: to.x, y: from.y } : across < down / 10 ? { x: from.x, y: to.y } : to;
}

export type TwoPointType = 'rectangle' | 'ellipse' | 'line' | 'arrow';

export function shapeBetween(type: TwoPointType, from: Point, to: Point, z: number): Shape {
  const [start, end] = [snapped(from), snapped(to)];
  return type === 'line' || type === 'arrow'
    ? { type, z, ...through([start, squaredUp(start, end)]) }
    : { type, z, ...spanning(start, end) };
}

/** `wobble` is how far the hand may stray without meaning to. */
export function routeAlong(points: readonly Point[], wobble: number, z: number): Shape {
  const kept = simplify([...points], wobble, true);
  return kept.length > PLAN_LIMITS.routePoints
    ? routeAlong(kept, 2 * wobble + 1, z)
    : { type: 'route', z, ...through(kept) };
}

export function stampAt(stamp: PlanStamp, { x, y }: Point, z: number): Shape {
  const { w, h } = STAMP_SIZES[stamp];
  return { type: 'stamp', stamp, x: snap(x - w / 2), y: snap(y - h / 2), w, h, z };
}

export function markerAt(refId: string, { x, y }: Point, z: number): Shape {
  const half = MARKER_SIZE / 2;
  return { type: 'marker', refId, x: tenths(x - half), y: tenths(y - half), w: MARKER_SIZE, h: MARKER_SIZE, z };
}

export function lettering(text: string, size: number): Pick<Shape, 'text' | 'w' | 'h'> {
  return { text, w: tenths(textWidth(text, size)), h: tenths(size * LINE_SPACING) };
}

/** A text shape with no words yet, to be given them by `withText`. */
export function textAt({ x, y }: Point, z: number): Shape {
  const blank = lettering('', TEXT_SIZE);
  return { type: 'text', x: tenths(x), y: tenths(y - blank.h / 2), z, ...blank };
}

export const takesText = ({ type }: Shape): boolean => ['text', 'rectangle', 'ellipse', 'stamp'].includes(type);

export function withText(shape: Shape, typed: string): Shape {
  const words = typed.trim().replace(/\s+/g, ' ');
  if (words.length > PLAN_LIMITS.textLength)
    throw new Refusal(`Text on the plan has at most ${PLAN_LIMITS.textLength} characters.`, 'text');
  if (shape.type !== 'text') {
    const { text, ...unlabelled } = shape;
    return words ? { ...unlabelled, text: words } : unlabelled;
  }
  if (!words) throw new Refusal('Type the text to put on the plan.', 'text');
  return { ...shape, ...lettering(words, shape.h / LINE_SPACING) };
}
