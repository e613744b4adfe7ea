import type { TestContent } from '../records/content';
import { PLAN_STAMPS, STAMP_NAMES, type PlanStamp } from '../records/kinds';
import type { Picture, Shape, WithId } from '../records/types';
import { drawShape, extentOf } from './draw-shape';
import type { Box, Drawing } from './drawing';
import { padded, unionOf } from './geometry';
import { withLabelSides, type LabelSide } from './marker-labels';
import { markerSources, markerSourcesByRef, type MarkerSource } from './markers';

export interface TracedPicture {
  picture: Picture;
  box: Box;
  opacity: number;
}

export interface KeyEntry {
  symbol: Drawing;
  text: string;
}

export interface PlanDrawing extends Drawing {
  /** Drawn first, beneath the marks. */
  background?: TracedPicture;
  key: KeyEntry[];
}

export type PlanContent = Pick<TestContent, 'shapes' | 'diagram' | 'pumps' | 'slides'>;

/** A shape as it is shown, with a marker's label. */
export interface PlanItem {
  shape: WithId<Shape>;
  label?: string;
  side?: LabelSide;
}

const BACKGROUND_SPAN = 1000;
const MARGIN = 12;
/** Keeps a lone marker from printing as large as a page. */
const SMALLEST_SHEET = { w: 480, h: 240 };
const SYMBOL_BOX = { x: 0, y: 0, w: 54, h: 28 };

export function tracedPicture(picture: Picture): TracedPicture {
  const scale = BACKGROUND_SPAN / Math.max(picture.width, picture.height);
  return { picture, box: { x: 0, y: 0, w: picture.width * scale, h: picture.height * scale }, opacity: 0.55 };
}

/** Bottom to top, with markers above all else. The marker of a deleted pump or slide is left out. */
export function planItems(shapes: readonly WithId<Shape>[], sources: ReadonlyMap<string, MarkerSource>): PlanItem[] {
  const markers = shapes.flatMap((shape) => {
    const source = shape.type === 'marker' && sources.get(shape.refId ?? '');
    return source ? [{ shape, label: source.label }] : [];
  });
  return [...shapes.filter((shape) => shape.type !== 'marker').map((shape) => ({ shape })), ...withLabelSides(markers)];
}

function symbolOf(shape: Pick<Shape, 'type' | 'stamp' | 'points'>): Drawing {
  return { bounds: padded(SYMBOL_BOX, 3), marks: drawShape({ ...SYMBOL_BOX, z: 0, ...shape }, '') };
}

export const stampSymbol = (stamp: PlanStamp): Drawing => symbolOf({ type: 'stamp', stamp });

const keyEntry = (text: string, symbol: Drawing): KeyEntry => ({ text, symbol });

function keyOf(content: PlanContent, sources: ReadonlyMap<string, MarkerSource>): KeyEntry[] {
  const { shapes } = content;
  const marked = new Set(shapes.map((shape) => sources.get(shape.refId ?? '')?.id));
  return [
    ...PLAN_STAMPS.filter((stamp) => shapes.some((shape) => shape.stamp === stamp)).map((stamp) =>
      keyEntry(STAMP_NAMES[stamp], stampSymbol(stamp)),
    ),
    ...(shapes.some((shape) => shape.type === 'route')
      ? [keyEntry('Transit route', symbolOf({ type: 'route', points: [0, 14, 54, 14] }))]
      : []),
    ...markerSources(content)
      .filter((source) => marked.has(source.id))
      .map(({ label, location }) => keyEntry(location ? `${label}: ${location}` : label, symbolOf({ type: 'marker' }))),
  ];
}

function sheetAround(extent: Box): Box {
  const { x, y, w, h } = padded(extent, MARGIN);
  const [wider, taller] = [Math.max(0, SMALLEST_SHEET.w - w), Math.max(0, SMALLEST_SHEET.h - h)];
  return { x: x - wider / 2, y: y - taller / 2, w: w + wider, h: h + taller };
}

/** The whole plan, whatever part of it was on screen. Undefined when there is nothing to show. */
export function drawPlan(content: PlanContent): PlanDrawing | undefined {
  const sources = markerSourcesByRef(content);
  const drawn = planItems(content.shapes, sources).map(({ shape, label, side }) => ({
    shape,
    marks: drawShape(shape, label, side),
  }));
  const background = content.diagram.background && tracedPicture(content.diagram.background);
  const extents = [...drawn.map(({ shape, marks }) => extentOf(shape, marks)), ...(background ? [background.box] : [])];
  if (extents.length === 0) return undefined;
  return {
    bounds: sheetAround(unionOf(extents)),
    marks: drawn.flatMap(({ marks }) => marks),
    background,
    key: keyOf(content, sources),
  };
}
