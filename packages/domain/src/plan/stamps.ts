/** The symbols of an asbestos job. Each stretches to its box, and turns with the box's longer side. */
import type { PlanStamp } from '../records/kinds';
import type { Box, Mark } from './drawing';
import { centreOf, padded, type Point } from './geometry';
import { boxPath, circlePath, linePath, polygonPath } from './paths';
import { filled, PLAN_COLOURS, stroked } from './pens';

const { paper, tint, ink } = PLAN_COLOURS;

export const STAMP_SIZES: Record<PlanStamp, Pick<Box, 'w' | 'h'>> = {
  enclosure: { w: 320, h: 240 },
  airlock: { w: 120, h: 40 },
  baglock: { w: 120, h: 40 },
  extraction: { w: 60, h: 40 },
  dcu: { w: 160, h: 60 },
  skip: { w: 100, h: 60 },
};

/** A point given as shares of the box's length and breadth. */
const within = ({ x, y, w, h }: Box, along: number, across: number): Point =>
  w >= h ? { x: x + w * along, y: y + h * across } : { x: x + w * across, y: y + h * along };

const lines = (box: Box, width: number, ...ends: [number, number, number, number][]): Mark =>
  stroked(ends.map(([a, b, c, d]) => linePath([within(box, a, b), within(box, c, d)])).join(' '), width);

const threeChambers = (box: Box, fill: string): Mark[] => [
  stroked(boxPath(box), 2, fill),
  lines(box, 1.5, [1 / 3, 0, 1 / 3, 1], [2 / 3, 0, 2 / 3, 1]),
];

const breadthOf = ({ w, h }: Box): number => Math.min(w, h);

function fan(box: Box): Mark[] {
  const centre = centreOf(box);
  const radius = breadthOf(box) * 0.38;
  const rim = (angle: number): Point => ({
    x: centre.x + radius * Math.cos(angle),
    y: centre.y + radius * Math.sin(angle),
  });
  const blades = [0, 1, 2, 3].map((n) => polygonPath([centre, rim((n * Math.PI) / 2), rim((n * Math.PI) / 2 + 0.7)]));
  return [stroked(circlePath(centre, radius), 1.5, paper), filled(blades.join(' '), ink)];
}

export const STAMP_SYMBOLS: Record<PlanStamp, (box: Box) => Mark[]> = {
  enclosure: (box) => [stroked(boxPath(box), 3.5), stroked(boxPath(padded(box, -Math.min(6, breadthOf(box) / 4))), 1)],
  airlock: (box) => threeChambers(box, paper),
  baglock: (box) => [
    ...threeChambers(box, paper),
    lines(box, 1, [0, 1, 1 / 3, 0], [1 / 3, 1, 2 / 3, 0], [2 / 3, 1, 1, 0]),
  ],
  extraction: (box) => [stroked(boxPath(box), 2, tint), ...fan(box)],
  dcu: (box) => {
    const shower = Math.min(breadthOf(box) / 4, Math.max(box.w, box.h) / 9);
    return [
      ...threeChambers(box, tint),
      stroked(circlePath(centreOf(box), shower), 1.5, paper),
      filled(circlePath(centreOf(box), shower / 3), ink),
    ];
  },
  skip: (box) => [
    stroked(boxPath(box), 2, tint),
    stroked(
      polygonPath([within(box, 0.22, 0.2), within(box, 0.78, 0.2), within(box, 0.78, 0.8), within(box, 0.22, 0.8)]),
      1,
      paper,
    ),
    lines(box, 1, [0, 0, 0.22, 0.2], [1, 0, 0.78, 0.2], [1, 1, 0.78, 0.8], [0, 1, 0.22, 0.8]),
  ],
};
