import type { Box, Mark } from './drawing';
import type { Point } from './geometry';

/** A plan is ink on white paper in any theme. Red, amber and green are kept for results. */
export const PLAN_COLOURS = {
  paper: '#FFFFFF',
  ink: '#1F2733',
  tint: '#E9EDF3',
  marker: '#0A58CA',
  route: '#7A2BB8',
} as const;

export const LABEL_SIZE = 15;
export const LINE_SPACING = 1.25;

/** The screen and the PDF use different typefaces, so this errs on the wide side of both. */
export function textWidth(text: string, size: number): number {
  const ems = [...text].map((letter) =>
    /[ ·.,:;'!|ijl()]/.test(letter) ? 0.34 : /[mwMW@%]/.test(letter) ? 1 : /[a-z\d-]/.test(letter) ? 0.61 : 0.75,
  );
  return size * ems.reduce((sum, em) => sum + em, 0);
}

export const stroked = (d: string, width: number, fill?: string): Mark => ({
  kind: 'path',
  d,
  width,
  stroke: PLAN_COLOURS.ink,
  ...(fill && { fill }),
});

export const filled = (d: string, fill: string): Mark => ({ kind: 'path', d, width: 0, fill });

/** One line of text with its middle at `centre`. */
export const centredText = (
  text: string,
  { x, y }: Point,
  size = LABEL_SIZE,
  colour: string = PLAN_COLOURS.ink,
): Mark => ({
  kind: 'text',
  text,
  x,
  y: y + size * 0.35,
  size,
  colour,
  anchor: 'middle',
  bold: true,
});

export function textBox({ text, x, y, size, anchor }: Extract<Mark, { kind: 'text' }>): Box {
  const w = textWidth(text, size);
  return { x: anchor === 'middle' ? x - w / 2 : x, y: y - size, w, h: size * LINE_SPACING };
}
