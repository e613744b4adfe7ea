/** Fills a consultancy's own form. Whatever it does not show whole goes on continuation pages. */
import {
  COLUMN_IDS,
  counted,
  joined,
  type Box,
  type ColumnId,
  type FormTemplate,
  type Placement,
} from '@airtest/domain';
import { blocksOf, samplesOf, type Block, type Certificate } from '../content/certificate';
import { INK, WHITE } from '../layout/colours';
import type { Design } from '../layout/design';
import { draftMark } from '../layout/drawings';
import { rect, type Item, type Page } from '../layout/items';
import { layOutPages, numberLine, pageLine } from '../layout/pages';
import type { Typesetter } from '../layout/typesetter';
import type { Pace } from '../pace';
import { codeBox, planBox, signatureBox, textBox, tickBox, type Filled } from './boxes';
import { fieldsOf, type Field } from './fields';

/** Up from the foot of each page: the line that carries whichever of number, outcome and page the form lacks. */
const STRIP = { top: 25, h: 11 };
/** Boxes drawn by hand on a ruled form touch, and that hides nothing. */
const TOUCH_PT = 2;

interface Slot extends Placement {
  /** Which sample, in a `column:` box. */
  sample?: number;
}

const overlap = (a: Box, b: Box): boolean =>
  Math.min(a.x + a.w, b.x + b.w) - Math.max(a.x, b.x) > TOUCH_PT &&
  Math.min(a.y + a.h, b.y + b.h) - Math.max(a.y, b.y) > TOUCH_PT;

function slotsOf({ placements, rows, pages }: FormTemplate, samples: number): Slot[] {
  const slots = placements.flatMap((box): Slot[] =>
    box.item.startsWith('column:')
      ? Array.from({ length: Math.min(rows.count, samples) }, (_, sample) => ({
          ...box,
          sample,
          y: box.y + sample * rows.pitchPt,
        }))
      : [box],
  );
  return slots.filter(({ page, x, y, w, h }) => {
    const size = pages[page];
    return size && x >= 0 && y >= 0 && x + w <= size.w + 0.5 && y + h <= size.h + 0.5;
  });
}

function filler(
  type: Typesetter,
  certificate: Certificate,
  fields: Map<string, Field>,
  items: Set<string>,
): (slot: Slot) => Filled | undefined {
  const blocks = blocksOf(certificate);
  const samples = samplesOf(certificate);
  const plan = blocks.find((block) => block.kind === 'plan')?.plan;
  const signatures = blocks.flatMap((block) => (block.kind === 'signatures' ? block.signatures : []));
  return (slot: Slot): Filled | undefined => {
    const { item } = slot;
    if (item === 'plan') return plan && planBox(type, slot, plan);
    if (item === 'code') return certificate.verifyUrl ? codeBox(slot, certificate.verifyUrl) : undefined;
    const signature = signatures.find(({ id }) => id === item);
    if (signature) return signatureBox(type, slot, signature, !items.has(`${item}:name`) || !items.has(`${item}:time`));
    const sample = samples[slot.sample ?? -1];
    const column = item.slice('column:'.length) as ColumnId;
    const cell = sample && { id: item, label: '', value: sample.values[column] ?? '' };
    const field = cell
      ? { ...cell, ...(column === 'verdict' && { raw: sample.tone, tone: sample.tone }) }
      : fields.get(item);
    return field && (slot.tickWhen === undefined ? textBox(type, slot, field) : tickBox(slot, field));
  };
}

/** Samples on the form keep only the columns that it lacks. The rest are given in full. */
function withRemainingSamples(certificate: Certificate, clear: Slot[], placedItems: Set<string>): Certificate {
  const columns = COLUMN_IDS.filter((id) => placedItems.has(`column:${id}`));
  const shown = new Set(clear.map(({ item, sample }) => `${item} ${sample}`));
  const split = (block: Block): Block[] => {
    if (block.kind !== 'samples' || !columns.includes('sample')) return [block];
    const onForm = block.samples.filter(({ values }, i) =>
      columns.every((id) => !values[id] || shown.has(`column:${id} ${i}`)),
    );
    return [
      { kind: 'samples', samples: onForm, omit: columns },
      { kind: 'samples', samples: block.samples.filter((sample) => !onForm.includes(sample)) },
    ];
  };
  const sections = certificate.sections.map((section) => ({ ...section, blocks: section.blocks.flatMap(split) }));
  return { ...certificate, sections };
}

function strip(type: Typesetter, { w, h }: { w: number; h: number }, text: string): Item[] {
  const style = {
    size: Math.min(7.5, (w - 40) / type.width(text, { size: 1, colour: INK, bold: true })),
    colour: INK,
    bold: true,
    align: 'centre',
  } as const;
  const taken = type.width(text, style) + 8;
  const ground = rect({ x: (w - taken) / 2, y: h - STRIP.top, w: taken, h: STRIP.h }, { fill: WHITE });
  return text ? [ground, type.line(text, style, 0, h - STRIP.top + STRIP.h / 2, w)] : [];
}

export async function layOutForm(
  certificate: Certificate,
  form: FormTemplate,
  design: Design,
  pace: Pace,
): Promise<Page[]> {
  const { type } = design;
  const fields = fieldsOf(certificate);
  const placedItems = new Set(form.placements.map(({ item }) => item));
  const fill = filler(type, certificate, fields, placedItems);
  // The count of pages is not known yet, so its box is tried with a value at least as wide.
  const fillAny = (slot: Slot, pages = 888): Filled | undefined =>
    slot.item === 'page' ? textBox(type, slot, { value: pageLine(slot.page + 1, pages) }) : fill(slot);
  const filled = slotsOf(form, samplesOf(certificate).length).flatMap((slot) => {
    const result = fillAny(slot);
    return result && result.items.length > 0 ? [{ slot, ...result }] : [];
  });

  // A value counts as shown only where nothing else is printed over it.
  const isClear = (slot: Slot): boolean =>
    slot.y + slot.h <= form.pages[slot.page]!.h - STRIP.top &&
    !filled.some((other) => other.slot !== slot && other.slot.page === slot.page && overlap(other.slot, slot));
  const clear = filled.filter(({ slot, whole }) => whole && isClear(slot)).map(({ slot }) => slot);
  const shown = new Set(clear.flatMap(({ item }) => fields.get(item)?.covers ?? [item]));
  for (const id of shown) {
    const captions = [`${id}:name`, `${id}:time`];
    if (captions.every((item) => placedItems.has(item)) && !captions.every((item) => shown.has(item))) shown.delete(id);
  }

  const rest = withRemainingSamples(certificate, clear, placedItems);
  const continuation = await layOutPages(rest, design, pace, { pages: form.pages.length, shown });
  // A form that seems to list every sample must say when it does not: a failure may be among the rest.
  const listed = new Set(filled.flatMap(({ slot }) => slot.sample ?? []));
  const carried = listed.size > 0 ? samplesOf(certificate).length - listed.size : 0;
  const total = form.pages.length + continuation.length;
  const pages = form.pages.map((size, page): Page => {
    // Only words will do: what a tick means depends on what is printed beside it.
    const lacks = (item: string): boolean =>
      !clear.some((slot) => slot.page === page && slot.item === item && slot.tickWhen === undefined);
    const line = [
      lacks('number') && numberLine(certificate),
      page === 0 && lacks('outcome') && `Outcome: ${certificate.verdict.word}`,
      page === 0 &&
        carried > 0 &&
        `${counted(carried, 'more sample')} ${carried > 1 ? 'are' : 'is'} on the continuation pages`,
      lacks('page') && pageLine(page + 1, total),
    ];
    const entries = filled
      .filter(({ slot }) => slot.page === page)
      .flatMap(({ slot, items }) => (slot.item === 'page' ? fillAny(slot, total)!.items : items));
    const items: Item[] = [
      { kind: 'picture', file: form.file, page, x: 0, y: 0, ...size, name: 'The blank form' },
      ...entries,
      ...strip(type, size, joined(line)),
      ...(certificate.number ? [] : [draftMark(type, size)]),
    ];
    return { ...size, items };
  });
  return [...pages, ...continuation];
}
