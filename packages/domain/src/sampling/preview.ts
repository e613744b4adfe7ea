/** The figures of a form that is half typed. Whatever cannot be read yet is left out rather than refused. */
import { itemWrite } from '../actions/items';
import type { SlideForm } from '../actions/slides';
import { FIGURES } from '../method/figures';
import { parseQuantity, QUANTITIES, type Quantity } from '../method/quantities';
import { driftPercent, volumeL, type Run } from '../method/sample';
import { evaluateTest } from '../outcome/evaluate';
import type { SlideResult } from '../outcome/results';
import { canPool, runOf } from '../outcome/slides';
import { applyRecords, type TestContent } from '../records/content';
import type { Decimal, Pump, Slide, WithId } from '../records/types';
import { unlessRefused } from '../records/writes';
import { entryTimes, type PumpEntry } from './pump-entry';

export interface Preview {
  pump?: WithId<Pump>;
  run?: Run;
  volumeL?: Decimal;
  driftPercent?: Decimal;
  slide?: WithId<Slide>;
  result?: SlideResult;
  /** Said of a pooled filter whose pump has run on. */
  leavesPool?: string;
}

const UNSAVED_ID = 'unsaved';

const typed = (quantity: Quantity, text = ''): Decimal | undefined =>
  unlessRefused(() => parseQuantity(quantity, text));

function previewOf(content: TestContent, pump: WithId<Pump> | undefined, slide: WithId<Slide> | undefined): Preview {
  const run = pump && runOf(pump);
  const result = slide && evaluateTest(content).slides.find(({ slideId }) => slideId === slide.id);
  const leavesPool =
    slide?.pool && !canPool(run)
      ? `${slide.label} has ${FIGURES.standardVolumeL} l or more, so it leaves pool ${slide.pool} and is judged on its own. The rest of the pool must have enough air without it.`
      : undefined;
  return { pump, run, volumeL: run && volumeL(run), driftPercent: run && driftPercent(run), slide, result, leavesPool };
}

export function previewPump(content: TestContent, entry: PumpEntry, now: Date): Preview {
  const times = unlessRefused(() => entryTimes(entry, now));
  const flowStartLpm = typed(QUANTITIES.flowLpm, entry.flowStartLpm);
  if (!times || !flowStartLpm) return {};
  const pump: WithId<Pump> = {
    id: entry.id ?? UNSAVED_ID,
    equipmentId: entry.equipmentId,
    equipmentRef: '',
    location: entry.location,
    wearerId: entry.wearerId || undefined,
    ...times,
    flowStartLpm,
    flowEndLpm: typed(QUANTITIES.flowLpm, entry.flowEndLpm),
  };
  const slide = content.slides.find(({ pumpId }) => pumpId === pump.id);
  return previewOf(applyRecords(content, [itemWrite(content.id, 'pump', pump)]), pump, slide);
}

export function previewSlide(content: TestContent, form: SlideForm): Preview {
  const pump = form.kind === 'fieldBlank' ? undefined : content.pumps.find(({ id }) => id === form.pumpId);
  const fields = typed(QUANTITIES.fields, form.fields);
  const slide: WithId<Slide> = {
    id: form.id ?? UNSAVED_ID,
    kind: form.kind,
    label: form.label,
    pumpId: pump?.id,
    pool: content.slides.find(({ id }) => id === form.id)?.pool,
    voidReason: form.kind === 'sample' ? form.voidReason?.trim() : undefined,
    ...(form.kind !== 'dirty' && {
      fibres: typed(QUANTITIES.fibres, form.fibres),
      fields: fields === undefined ? undefined : Number(fields),
    }),
  };
  return previewOf(applyRecords(content, [itemWrite(content.id, 'slide', slide)]), pump, slide);
}
