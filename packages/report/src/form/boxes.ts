/** Fills one box of a form, and says whether it then shows its value whole. */
import { USUAL_TEXT_PT, type Box, type Placement, type PlanDrawing } from '@airtest/domain';
import type { Fact, Signed } from '../content/certificate';
import { INK, toneColour } from '../layout/colours';
import { drawn, keyRows, planIn, qrCode } from '../layout/drawings';
import { contain, moved, stacked, type Item } from '../layout/items';
import type { Typesetter } from '../layout/typesetter';

export interface Filled {
  items: Item[];
  whole: boolean;
}

const SMALLEST_PT = 6.5;
const PAD_PT = 2;
/** In place of a value that does not fit. Part of a figure could be misread, so none of it is printed. */
const POINTERS = ['See the continuation page', 'See over', '*'];

function fitted(type: Typesetter, text: string, box: Placement, tone?: Fact['tone']): Item[] | undefined {
  const wanted = box.sizePt ?? USUAL_TEXT_PT;
  const width = box.w - 2 * PAD_PT;
  for (let size = wanted; size >= Math.min(wanted, SMALLEST_PT); size -= 0.5) {
    const style = { size, colour: toneColour(tone), bold: tone !== undefined, align: box.align, leading: size * 1.15 };
    if (type.widestWord(text, style) > width) continue;
    const { h, items } = type.paragraph(text, style, width);
    // A box for a line or two centres its text, and a larger one fills from the top.
    const drop = box.h > 3.5 * wanted ? Math.min(PAD_PT, box.h - h) : (box.h - h) / 2;
    if (h <= box.h) return [moved(box.x + PAD_PT, box.y + drop, items)];
  }
  return undefined;
}

export function textBox(type: Typesetter, box: Placement, { value, tone }: Pick<Fact, 'value' | 'tone'>): Filled {
  const items = value === '' ? [] : fitted(type, value, box, tone);
  if (items) return { items, whole: true };
  const pointer = POINTERS.map((text) => fitted(type, text, box)).find(Boolean);
  return { items: pointer ?? [], whole: false };
}

export function tickBox(box: Placement, { raw }: Fact): Filled {
  const { x, y, w } = contain({ w: 1, h: 1 }, box);
  const tick: Item = { kind: 'path', d: 'M1.8 5.4 L4.2 7.9 L8.4 2.2', stroke: INK, width: 1.3 };
  const whole = raw === box.tickWhen;
  return { whole, items: whole ? [{ kind: 'group', x, y, matrix: [w / 10, 0, 0, w / 10], items: [tick] }] : [] };
}

const LEAST_INK = { w: 30, h: 12 };

/** The ink, with the name and time beneath unless the form has boxes of its own for them. */
export function signatureBox(type: Typesetter, box: Box, { ink, name, signedAt }: Signed, captioned: boolean): Filled {
  const caption = type.paragraph(
    captioned ? `${name}, ${signedAt}` : '',
    { size: SMALLEST_PT, colour: INK },
    box.w - 2 * PAD_PT,
  );
  const room = box.h - caption.h >= LEAST_INK.h ? caption : stacked();
  const pad = { x: box.x + PAD_PT, y: box.y + 1, w: box.w - 2 * PAD_PT, h: box.h - room.h - 2 };
  return {
    items: [drawn(type, ink, pad, 'left'), moved(pad.x, box.y + box.h - room.h, room.items)],
    whole: room === caption && box.w >= LEAST_INK.w,
  };
}

/** A plan drawn smaller than this cannot be read, so it is repeated at full size. */
const LEAST_PLAN_SCALE = 0.3;

export function planBox(type: Typesetter, box: Box, plan: PlanDrawing): Filled {
  const key = stacked(...keyRows(type, plan, { size: SMALLEST_PT, colour: INK }, box.w - 2 * PAD_PT));
  const keyed = key.h < box.h / 2.5;
  const room = { ...box, h: box.h - (keyed ? key.h : 0) };
  return {
    items: [planIn(type, plan, room), ...(keyed ? [moved(box.x + PAD_PT, box.y + room.h, key.items)] : [])],
    whole: keyed && contain(plan.bounds, room).w / plan.bounds.w >= LEAST_PLAN_SCALE,
  };
}

export function codeBox(box: Box, url: string): Filled {
  const { x, y, w } = contain({ w: 1, h: 1 }, box);
  // The code's white ground stays inside the box, so that it covers nothing.
  return { items: w > 16 ? [moved(x + 4, y + 4, qrCode(url, w - 8))] : [], whole: true };
}
