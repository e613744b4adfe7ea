import { MARKER_SIZE } from '../plan/marker-labels';
import type { Ink, Shape } from '../records/types';

/** A looping scribble that is nobody's signature. Each seed gives a different one. */
export function sampleInk(seed = 0): Ink {
  const loops = Array.from({ length: 90 }, (_, step) => {
    const turn = step / (2.4 + (seed % 3) * 0.3);
    const height = 55 * Math.exp(-step / 45) + 12 * Math.sin(step / 9 + seed);
    return [Math.round(90 + step * 4.4 + 24 * Math.cos(turn)), Math.round(120 + height * Math.sin(turn))];
  });
  return [loops.flat(), [110, 185, 300, 172, 500, 168]];
}

/** A room with its enclosure, locks and routes, and a marker inside for each pump run. */
export function samplePlan(pumpIds: string[]): Shape[] {
  const shapes: Omit<Shape, 'z'>[] = [
    { type: 'rectangle', x: 40, y: 40, w: 600, h: 400 },
    { type: 'text', x: 60, y: 400, w: 200, h: 24, text: 'Ground floor' },
    { type: 'stamp', stamp: 'enclosure', x: 60, y: 60, w: 380, h: 280 },
    { type: 'stamp', stamp: 'airlock', x: 440, y: 100, w: 140, h: 60 },
    { type: 'stamp', stamp: 'baglock', x: 440, y: 240, w: 140, h: 60 },
    { type: 'stamp', stamp: 'extraction', x: 280, y: 340, w: 100, h: 60 },
    { type: 'stamp', stamp: 'dcu', x: 760, y: 60, w: 180, h: 80 },
    { type: 'stamp', stamp: 'skip', x: 780, y: 340, w: 140, h: 80 },
    { type: 'route', x: 580, y: 100, w: 180, h: 30, points: [0, 30, 70, 30, 120, 4, 180, 0] },
    { type: 'arrow', x: 580, y: 270, w: 200, h: 100, points: [0, 0, 200, 100] },
    ...pumpIds.map((refId, index) => ({
      type: 'marker' as const,
      refId,
      x: 116 + (index % 2) * 170,
      y: 126 + Math.floor(index / 2) * 80 + (index % 2) * 50,
      w: MARKER_SIZE,
      h: MARKER_SIZE,
    })),
  ];
  return shapes.map((shape, z) => ({ ...shape, z }));
}
