import { FIGURES } from '../method/figures';
import { parseQuantity, QUANTITIES, requireQuantity } from '../method/quantities';
import { driftPercent } from '../method/sample';
import { isCounted } from '../outcome/slides';
import type { TestContent } from '../records/content';
import type { Equipment, Instant, Pump, WithId } from '../records/types';
import { Refusal, type Actor, type Write } from '../records/writes';
import { minutesBetween, wholeMinute } from '../time';
import { guardFailingCounts, type Correctable } from './failing-counts';
import { itemRemoval, itemWrite } from './items';
import { defined, optionalText, requiredText } from './typed-text';

/** A pump run as typed. Without `id` it is a new one; without `endAt` it is running. */
export interface PumpForm extends Correctable {
  id?: string;
  equipmentId: string;
  location: string;
  startAt: Instant;
  endAt?: Instant;
  flowStartLpm: string;
  flowEndLpm?: string;
  driftComment?: string;
  wearerId?: string;
  task?: string;
}

function timesOf({ startAt, endAt }: PumpForm): Pick<Pump, 'startAt' | 'endAt'> {
  const minutes = endAt ? minutesBetween(startAt, endAt) : 1;
  if (minutes <= 0) throw new Refusal('The end time must be after the start time.', 'endAt');
  if (minutes > Number(QUANTITIES.minutes.max))
    throw new Refusal('A run cannot last more than 7 days. Check the date.', 'endAt');
  return { startAt: wholeMinute(startAt), endAt: endAt ? wholeMinute(endAt) : undefined };
}

export function savePump(content: TestContent, form: PumpForm, register: WithId<Equipment>[], actor: Actor): Write[] {
  const earlier = content.pumps.find(({ id }) => id === form.id);
  const equipmentRef =
    earlier?.equipmentId === form.equipmentId
      ? earlier.equipmentRef
      : register.find(({ id, kind }) => id === form.equipmentId && kind === 'pump')?.ref;
  if (!equipmentRef) throw new Refusal('Choose the pump.', 'equipmentId');
  const personal = content.test.testType === 'personal';
  if (personal && !content.wearers.some(({ id }) => id === form.wearerId))
    throw new Refusal('Choose the wearer.', 'wearerId');

  const pump: WithId<Pump> = defined({
    id: form.id ?? actor.newId(),
    equipmentId: form.equipmentId,
    equipmentRef,
    location: requiredText(form.location, 'location', 'Say where the pump is.'),
    ...timesOf(form),
    flowStartLpm: requireQuantity(QUANTITIES.flowLpm, form.flowStartLpm, 'flowStartLpm'),
    flowEndLpm: parseQuantity(QUANTITIES.flowLpm, form.flowEndLpm ?? '', 'flowEndLpm'),
    driftComment: optionalText(form.driftComment, 'driftComment', 'long'),
    wearerId: personal ? form.wearerId : undefined,
    task: optionalText(form.task, 'task'),
  });
  const drift = pump.flowEndLpm && driftPercent({ ...pump, flowEndLpm: pump.flowEndLpm });
  if (drift && !pump.driftComment) {
    throw new Refusal(
      `The flow drifted by ${drift}%, which is more than ${Number(FIGURES.driftFraction) * 100}%. Add a comment to save.`,
      'driftComment',
    );
  }
  return guardFailingCounts(content, [itemWrite(content.id, 'pump', pump)], form, actor);
}

/** Removes a pump run with its slide, unless that has been counted or is dirty. */
export function removePump(content: TestContent, pumpId: string): Write[] {
  const slides = content.slides.filter((slide) => slide.pumpId === pumpId);
  const kept = slides.find((slide) => isCounted(slide) || slide.kind === 'dirty' || slide.voidReason);
  if (kept) throw new Refusal(`Slide ${kept.label} came from this pump, so the run cannot be deleted.`);
  return [itemRemoval(content, 'pump', pumpId), ...slides.map(({ id }) => itemRemoval(content, 'slide', id))];
}
