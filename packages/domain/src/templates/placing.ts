/** Putting boxes on a form. Each function gives a new form, with every box inside its page. */
import { defined } from '../actions/typed-text';
import { TEMPLATE_LIMITS, type FormTemplate, type Placement } from '../records/template';
import { Refusal } from '../records/writes';

const SMALLEST_PT = 6;
export const TICK_PT = 14;

export const isInResultsRow = ({ item }: Pick<Placement, 'item'>): boolean => item.startsWith('column:');

const clamp = (value: number, min: number, max: number): number =>
  Math.floor(Math.min(Math.max(value, min), max) * 10 + 1e-6) / 10;

function onPage(pages: FormTemplate['pages'], box: Placement): Placement {
  const page = pages[box.page]!;
  const [w, h] = [clamp(box.w, SMALLEST_PT, page.w), clamp(box.h, SMALLEST_PT, page.h)];
  return defined({ ...box, w, h, x: clamp(box.x, 0, page.w - w), y: clamp(box.y, 0, page.h - h) });
}

export function addBox(form: FormTemplate, box: Placement): FormTemplate {
  if (form.placements.length >= TEMPLATE_LIMITS.placements)
    throw new Refusal(`A form can hold ${TEMPLATE_LIMITS.placements} boxes. Remove one first.`);
  return { ...form, placements: [...form.placements, onPage(form.pages, box)] };
}

export const changeBox = (form: FormTemplate, index: number, change: Partial<Placement>): FormTemplate => ({
  ...form,
  placements: form.placements.map((box, i) => (i === index ? onPage(form.pages, { ...box, ...change }) : box)),
});

export const removeBox = (form: FormTemplate, index: number): FormTemplate => ({
  ...form,
  placements: form.placements.filter((_, i) => i !== index),
});

/** A new issue of the paper form keeps the boxes of the pages that it still has. */
export const replacePaper = (form: FormTemplate, paper: Pick<FormTemplate, 'file' | 'pages'>): FormTemplate => ({
  ...form,
  ...paper,
  placements: form.placements.filter(({ page }) => page < paper.pages.length).map((box) => onPage(paper.pages, box)),
});

/** Where a box goes when no place is given: a column beside the last column, and anything else under the last box. */
export function nextPlace(
  form: FormTemplate,
  item: string,
  page: number,
): Partial<Placement> & { x: number; y: number } {
  const inRow = isInResultsRow({ item });
  const last = form.placements.findLast((box) => box.page === page && isInResultsRow(box) === inRow);
  if (!last) return { x: 40, y: inRow ? 240 : 100 };
  return inRow ? { x: last.x + last.w, y: last.y, h: last.h } : { x: last.x, y: last.y + last.h + 4 };
}
