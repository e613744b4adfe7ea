import type { Shape } from '../../records/types';
import { pointsOf } from '../draw-shape';
import { centreOf, cornersOf, distance, tenths, type Point } from '../geometry';
import { LINE_SPACING } from '../pens';
import { lettering, SNAP, snap, snapped, spanning, squaredUp, through } from './new-shapes';

const TEXT_SIZES = { least: 9, most: 72 };

const isStraight = ({ type }: Shape): boolean => type === 'line' || type === 'arrow';

/** What is built snaps to the grid. Markers, routes and text stay exactly where they are put. */
export function movedBy(shape: Shape, { x, y }: Point): Shape {
  const settle = ['marker', 'route', 'text'].includes(shape.type) ? tenths : snap;
  return { ...shape, x: settle(shape.x + x), y: settle(shape.y + y) };
}

export function centredOn(shape: Shape, { x, y }: Point): Shape {
  const centre = centreOf(shape);
  return movedBy(shape, { x: x - centre.x, y: y - centre.y });
}

/** The points by which a shape is resized. */
export function handlesOf(shape: Shape): Point[] {
  if (shape.type === 'marker') return [];
  if (shape.type === 'text') return [cornersOf(shape)[2]];
  return isStraight(shape) ? pointsOf(shape) : cornersOf(shape);
}

export function withHandleAt(shape: Shape, handle: number, to: Point): Shape {
  const handles = handlesOf(shape);
  const held = handles[handle];
  if (!held) return shape;

  if (shape.type === 'text') {
    const wanted = (shape.h / LINE_SPACING) * (Math.max(0, to.x - shape.x) / Math.max(1, shape.w));
    return { ...shape, ...lettering(shape.text ?? '', Math.min(TEXT_SIZES.most, Math.max(TEXT_SIZES.least, wanted))) };
  }

  const fixed = handles[(handle + handles.length / 2) % handles.length] ?? held;
  if (isStraight(shape)) {
    const end = squaredUp(fixed, snapped(to));
    return distance(fixed, end) < SNAP ? shape : { ...shape, ...through(handle === 0 ? [end, fixed] : [fixed, end]) };
  }
  if (shape.type !== 'route') return { ...shape, ...spanning(fixed, snapped(to)) };

  const stretched = (axis: 'x' | 'y', value: number): number => {
    const [span, wanted] = [held[axis] - fixed[axis], to[axis] - fixed[axis]];
    return span === 0 || Math.abs(wanted) < SNAP ? value : fixed[axis] + ((value - fixed[axis]) * wanted) / span;
  };
  return { ...shape, ...through(pointsOf(shape).map(({ x, y }) => ({ x: stretched('x', x), y: stretched('y', y) }))) };
}

/** Moves the bottom right corner, or a line's far end, by a step. */
export function grownBy(shape: Shape, step: Point): Shape {
  const handles = handlesOf(shape);
  const handle = Math.min(2, handles.length - 1);
  const held = handles[handle];
  if (!held) return shape;
  const to = { x: held.x + step.x, y: held.y + step.y };
  if (!isStraight(shape)) return withHandleAt(shape, handle, to);
  // Squaring up would undo each small step.
  return distance(handles[0]!, to) < SNAP ? shape : { ...shape, ...through([handles[0]!, to]) };
}

export const canTurn = ({ type }: Shape): boolean => type !== 'marker' && type !== 'text';

/** A quarter turn clockwise about the middle. */
export function turned(shape: Shape): Shape {
  const centre = centreOf(shape);
  const points = pointsOf(shape).map(({ x, y }) => ({ x: -y, y: x }));
  return centredOn({ ...shape, ...(shape.points ? through(points) : { w: shape.h, h: shape.w }) }, centre);
}
