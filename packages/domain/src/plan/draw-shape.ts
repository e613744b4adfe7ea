import { STAMP_NAMES } from '../records/kinds';
import type { Shape } from '../records/types';
import type { Box, Mark } from './drawing';
import { centreOf, distance, padded, toPoints, unionOf, type Point } from './geometry';
import { MARKER_SIZE, markerLabelBox, type LabelSide } from './marker-labels';
import { arrowheadPath, boxPath, circlePath, ellipsePath, linePath, smoothPath } from './paths';
import { centredText, filled, LABEL_SIZE, LINE_SPACING, PLAN_COLOURS, stroked, textBox, textWidth } from './pens';
import { STAMP_SYMBOLS } from './stamps';

const ARROWHEAD = 16;

export const pointsOf = (shape: Shape): Point[] => toPoints(shape.points ?? [], shape);

function arrowhead(points: Point[], colour: string): Mark[] {
  const tip = points.at(-1);
  if (!tip) return [];
  // A finger wobbles as it lifts, so the direction is taken from a head's length back.
  const from = points.filter((point) => distance(point, tip) >= ARROWHEAD).at(-1) ?? points[0]!;
  return [{ kind: 'path', d: arrowheadPath(from, tip, ARROWHEAD), fill: colour, stroke: colour, width: 2 }];
}

function writing({ x, y, h, text = '' }: Shape): Mark[] {
  const size = h / LINE_SPACING;
  return [{ kind: 'text', text, x, y: y + size * 0.95, size, colour: PLAN_COLOURS.ink, anchor: 'start' }];
}

function marker(shape: Shape, label: string, side?: LabelSide): Mark[] {
  const { marker: colour, paper } = PLAN_COLOURS;
  const { x, y } = centreOf(shape);
  const radius = MARKER_SIZE / 2;
  const cross = [
    linePath([
      { x: x - radius, y },
      { x: x + radius, y },
    ]),
    linePath([
      { x, y: y - radius },
      { x, y: y + radius },
    ]),
  ];
  const symbol: Mark[] = [
    { kind: 'path', d: circlePath({ x, y }, radius - 3), stroke: colour, fill: paper, width: 2.5 },
    { kind: 'path', d: cross.join(' '), stroke: colour, width: 1.5 },
    filled(circlePath({ x, y }, 4), colour),
  ];
  if (!label) return symbol;
  const tag = markerLabelBox(shape, label, side);
  return [...symbol, filled(boxPath(tag), colour), centredText(label, centreOf(tag), LABEL_SIZE, paper)];
}

function stamp(shape: Shape, label: string): Mark[] {
  const kind = shape.stamp ?? 'enclosure';
  const symbol = STAMP_SYMBOLS[kind](shape);
  if (!label) return symbol;
  // Other stamps butt up against an enclosure's walls, so its name goes inside.
  const y = kind === 'enclosure' ? shape.y + 22 : shape.y + shape.h + 13;
  const { x } = centreOf(shape);
  const w = textWidth(label, LABEL_SIZE);
  // A wall that runs behind the name breaks for it.
  const clearing = filled(boxPath({ x: x - w / 2, y: y - 9, w, h: 18 }), PLAN_COLOURS.paper);
  return [...symbol, clearing, centredText(label, { x, y })];
}

const ownLabel = (shape: Shape): string => shape.text || (shape.stamp ? STAMP_NAMES[shape.stamp] : '');

/** A marker's `label` comes from its pump or slide; every other shape carries its own. */
export function drawShape(shape: Shape, label: string = ownLabel(shape), side?: LabelSide): Mark[] {
  const name = label ? [centredText(label, centreOf(shape))] : [];
  const points = pointsOf(shape);
  switch (shape.type) {
    case 'rectangle':
      return [stroked(boxPath(shape), 2), ...name];
    case 'ellipse':
      return [stroked(ellipsePath(shape), 2), ...name];
    case 'line':
      return [stroked(linePath(points), 2)];
    case 'arrow':
      return [stroked(linePath(points), 2), ...arrowhead(points, PLAN_COLOURS.ink)];
    case 'route':
      return [
        { kind: 'path', d: smoothPath(points, 24), stroke: PLAN_COLOURS.route, width: 3, dash: [10, 9] },
        ...arrowhead(points, PLAN_COLOURS.route),
      ];
    case 'text':
      return writing(shape);
    case 'marker':
      return marker(shape, label, side);
    case 'stamp':
      return stamp(shape, label);
  }
}

/** The box round a shape and its lettering. Line widths and arrowheads may reach `ARROWHEAD / 2` beyond its own box. */
export function extentOf(shape: Shape, marks: readonly Mark[]): Box {
  const lettering = marks.flatMap((mark) => (mark.kind === 'text' ? [textBox(mark)] : []));
  return padded(unionOf([shape, ...lettering]), ARROWHEAD / 2);
}
