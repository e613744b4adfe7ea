import type { Ink } from '../records/types';
import type { Drawing, Mark } from './drawing';
import { boxAround, lengthOf, padded, toPoints } from './geometry';
import { circlePath, smoothPath } from './paths';
import { filled } from './pens';

/** The units in which ink is recorded, whatever the size of the pad on screen. */
export const PAD = { x: 0, y: 0, w: 600, h: 240 } as const;

const INK_COLOUR = '#12214D';
const PEN_WIDTH = 3.5;
const SMALLEST = { span: 24, length: 48 };

export function drawStroke(stroke: readonly number[], width: number = PEN_WIDTH): Mark {
  const points = toPoints(stroke);
  return points[0] && lengthOf(points) === 0
    ? filled(circlePath(points[0], width * 0.7), INK_COLOUR)
    : { kind: 'path', d: smoothPath(points, 12), stroke: INK_COLOUR, width };
}

export function drawInk(ink: Ink): Drawing {
  const box = boxAround(ink.flatMap((stroke) => toPoints(stroke)));
  // The drawing is scaled to fit, so the pen follows its size and every signature prints with a like weight.
  const width = Math.max(1, (1.4 * PEN_WIDTH * Math.max(box.w, (box.h * PAD.w) / PAD.h)) / PAD.w);
  return {
    bounds: padded(box, 2 * width),
    marks: ink.filter((stroke) => stroke.length >= 2).map((stroke) => drawStroke(stroke, width)),
  };
}

/** An empty pad, dots, and the smudge of a resting glove are not signatures. */
export function isSignature(ink: Ink): boolean {
  const strokes = ink.map((stroke) => toPoints(stroke)).filter((points) => lengthOf(points) >= SMALLEST.span / 3);
  const { w, h } = boxAround(strokes.flat());
  const length = strokes.reduce((sum, points) => sum + lengthOf(points), 0);
  return Math.max(w, h) >= SMALLEST.span && length >= SMALLEST.length;
}
