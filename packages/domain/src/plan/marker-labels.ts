import type { Box } from './drawing';
import { centreOf, overlapArea } from './geometry';
import { LABEL_SIZE, textWidth } from './pens';

export const MARKER_SIZE = 28;

/** In order of preference. */
const SIDES = ['below', 'above', 'right', 'left'] as const;
export type LabelSide = (typeof SIDES)[number];

export function markerLabelBox(marker: Box, label: string, side: LabelSide = 'below'): Box {
  const { x, y } = centreOf(marker);
  const [w, h] = [textWidth(label, LABEL_SIZE) + 12, LABEL_SIZE + 7];
  const clear = MARKER_SIZE / 2 + 2;
  const corners = {
    below: { x: x - w / 2, y: y + clear },
    above: { x: x - w / 2, y: y - clear - h },
    right: { x: x + clear, y: y - h / 2 },
    left: { x: x - clear - w, y: y - h / 2 },
  };
  return { ...corners[side], w, h };
}

/** Pooled filters and replacements stand side by side, so each label takes the side on which it hides least. */
export function withLabelSides<M extends { shape: Box; label: string }>(markers: M[]): (M & { side: LabelSide })[] {
  const taken: Box[] = markers.map(({ shape }) => shape);
  return markers.map((marker) => {
    const options = SIDES.map((side) => {
      const box = markerLabelBox(marker.shape, marker.label, side);
      return { side, box, hidden: taken.reduce((sum, other) => sum + overlapArea(box, other), 0) };
    });
    const { side, box } = options.reduce((best, option) => (option.hidden < best.hidden ? option : best));
    taken.push(box);
    return { ...marker, side };
  });
}
