/** What is on a page, in points from its top left. */
import type { Box, FileRef } from '@airtest/domain';

export interface TextStyle {
  size: number;
  colour: string;
  bold?: boolean;
}

export type Align = 'left' | 'centre' | 'right';

export interface Shape {
  fill?: string;
  stroke?: string;
  width?: number;
}

/** `y` is the baseline. */
export interface TextItem {
  kind: 'text';
  text: string;
  x: number;
  y: number;
  style: TextStyle;
}

/** Drawn as large as fits its box without being stretched. */
export interface PictureItem extends Box {
  kind: 'picture';
  file: FileRef;
  page?: number;
  align?: Align;
  /** For the message when it is missing. */
  name: string;
}

export type Item =
  | TextItem
  | PictureItem
  | ({ kind: 'rect' } & Box & Shape)
  | ({ kind: 'path'; d: string; dash?: number[] } & Shape)
  | ({ kind: 'link'; url: string } & Box)
  | { kind: 'group'; x: number; y: number; matrix?: [number, number, number, number]; opacity?: number; items: Item[] };

export interface Page {
  w: number;
  h: number;
  items: Item[];
}

/** Items that start at y = 0, and the height that they take. */
export interface Stack {
  h: number;
  items: Item[];
}

export const A4 = { w: 595.28, h: 841.89 };

const SHARE: Record<Align, number> = { left: 0, centre: 0.5, right: 1 };

export const indent = (spare: number, align: Align = 'left'): number => spare * SHARE[align];

export const moved = (x: number, y: number, items: Item[]): Item => ({ kind: 'group', x, y, items });

export const rect = (box: Box, shape: Shape): Item => ({ kind: 'rect', ...box, ...shape });

export const rule = (x: number, y: number, w: number, fill: string, weight = 0.5): Item =>
  rect({ x, y: y - weight / 2, w, h: weight }, { fill });

export function contain(size: { w: number; h: number }, box: Box, align: Align = 'centre'): Box {
  const scale = Math.min(box.w / size.w, box.h / size.h);
  const [w, h] = [size.w * scale, size.h * scale];
  return { x: box.x + indent(box.w - w, align), y: box.y + (box.h - h) / 2, w, h };
}

/** Stacks one below another. A number is a gap. */
export function stacked(...parts: (Stack | number | false | undefined)[]): Stack {
  const items: Item[] = [];
  let h = 0;
  for (const part of parts) {
    if (!part) continue;
    if (typeof part !== 'number') items.push(moved(0, h, part.items));
    h += typeof part === 'number' ? part : part.h;
  }
  return { h, items };
}

/** Every item of a kind, moved by its groups. Scale and rotation are not applied. */
export function placed<K extends 'text' | 'picture' | 'link'>(items: Item[], kind: K): Extract<Item, { kind: K }>[] {
  const found: Item[] = [];
  const visit = (group: Item[], x: number, y: number): void => {
    for (const item of group) {
      if (item.kind === 'group') visit(item.items, x + item.x, y + item.y);
      else if (item.kind === kind && 'x' in item) found.push({ ...item, x: x + item.x, y: y + item.y });
    }
  };
  visit(items, 0, 0);
  return found as Extract<Item, { kind: K }>[];
}
