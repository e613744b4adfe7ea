import type { Day, Equipment, WithId } from '../records/types';
import type { Actor, Write } from '../records/writes';
import { dayOf } from '../time';
import { equipmentKey, newEquipmentId, withCalibration } from './register';

export const IMPORT_CHANGE_NAMES = {
  added: 'New',
  recalibrated: 'New calibration',
  corrected: 'Details changed',
  older: 'Older than the register',
  unchanged: 'No change',
} as const;
export type ImportChange = keyof typeof IMPORT_CHANGE_NAMES;

export interface ImportPlan {
  rows: { item: Equipment; change: ImportChange }[];
  counts: Record<ImportChange, number>;
  /** To be committed together or not at all. */
  writes: Write<'equipment'>[];
}

/** An empty cell never wipes what the register holds, and an old file never undoes a later calibration. */
function merge(held: Equipment, item: Equipment, today: Day): { change: ImportChange; data?: Equipment } {
  const { kind, ref, description, ...calibration } = item;
  if (item.calibratedUntil < held.calibratedUntil) return { change: 'older' };
  const described = { ...held, ...(description && { description }) };
  if (item.calibratedUntil > held.calibratedUntil)
    return { change: 'recalibrated', data: withCalibration(described, calibration, today) };
  const data = { ...described, ...calibration };
  const differs = (Object.keys(data) as (keyof Equipment)[]).some((key) => data[key] !== held[key]);
  return differs ? { change: 'corrected', data } : { change: 'unchanged' };
}

/** What importing these items, each listed once, would do to the register. */
export function planImport(register: readonly WithId<Equipment>[], items: Equipment[], actor: Actor): ImportPlan {
  const today = dayOf(actor.now());
  const byKey = new Map(register.map((held) => [equipmentKey(held), held]));
  const ids = new Set(register.map((held) => held.id));
  const counts = { added: 0, recalibrated: 0, corrected: 0, older: 0, unchanged: 0 };
  const writes: Write<'equipment'>[] = [];

  function changeFor(item: Equipment): ImportChange {
    const match = byKey.get(equipmentKey(item));
    if (!match) {
      writes.push({ type: 'equipment', id: newEquipmentId(item, (id) => ids.has(id), actor), data: item });
      return 'added';
    }
    const { id, ...held } = match;
    const { change, data } = merge(held, item, today);
    if (data) writes.push({ type: 'equipment', id, data });
    return change;
  }

  const rows = items.map((item) => ({ item, change: changeFor(item) }));
  for (const { change } of rows) counts[change] += 1;
  return { rows, counts, writes };
}

/** `3 new, 1 updated, 20 unchanged`. */
export function importSummary({ counts }: ImportPlan): string {
  const { added, recalibrated, corrected, older, unchanged } = counts;
  return Object.entries({ new: added, updated: recalibrated + corrected, unchanged: older + unchanged })
    .flatMap(([name, count]) => (count > 0 ? `${count} ${name}` : []))
    .join(', ');
}
