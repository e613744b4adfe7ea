import Big from 'big.js';
import { v5 as uuidV5 } from 'uuid';
import { typedLine } from '../actions/typed-text';
import { parseQuantity, QUANTITIES } from '../method/quantities';
import { natural } from '../records/content';
import { EQUIPMENT_KIND_NAMES, EQUIPMENT_KINDS, type EquipmentKind } from '../records/kinds';
import type { Calibration, Day, Equipment, WithId } from '../records/types';
import { Refusal, type Actor, type Write } from '../records/writes';
import { dayOf, parseDay } from '../time';
import { calibrationsOf } from './calibration';

const EQUIPMENT_TEXT_MAX = { ref: 60, description: 200, certificate: 60 } as const;

/** A calibration as it was typed into a form or a sheet. */
export interface TypedCalibration {
  calibratedUntil: string;
  calibratedOn?: string;
  certificate?: string;
  value?: string;
}

interface TypedEquipment extends TypedCalibration {
  kind: EquipmentKind;
  ref: string;
  description?: string;
}

type ReadDay = (text: string, field: string) => Day;

const ID_NAMESPACE = '6f1d3c0e-8a52-4b7d-9e41-2c5a7b90d3f8';

/** Two items are the same when their kind and reference are, whatever the case. */
export const equipmentKey = ({ kind, ref }: Pick<Equipment, 'kind' | 'ref'>): string => `${kind} ${ref.toLowerCase()}`;

/** A new item's id follows from its key, so that two admins who add it while apart make one record. */
export function newEquipmentId(item: Equipment, isTaken: (id: string) => boolean, actor: Actor): string {
  const id = uuidV5(equipmentKey(item), ID_NAMESPACE);
  return isTaken(id) ? actor.newId() : id;
}

const words = (field: keyof typeof EQUIPMENT_TEXT_MAX, typed?: string): string =>
  typedLine(typed, EQUIPMENT_TEXT_MAX[field], field);

function checkCalibration(kind: EquipmentKind, typed: TypedCalibration, today: Day, readDay: ReadDay): Calibration {
  const quantity = kind === 'graticule' ? QUANTITIES.graticuleDiamUm : QUANTITIES.number;
  const value = parseQuantity(quantity, typed.value ?? '', 'value');
  if (!typed.calibratedUntil.trim())
    throw new Refusal('The date on which calibration ends is needed.', 'calibratedUntil');
  const calibratedUntil = readDay(typed.calibratedUntil, 'calibratedUntil');
  const calibratedOn = typed.calibratedOn?.trim() && readDay(typed.calibratedOn, 'calibratedOn');
  if (calibratedOn && calibratedOn > today) throw new Refusal('This date is in the future.', 'calibratedOn');
  if (calibratedOn && calibratedOn > calibratedUntil)
    throw new Refusal('Calibration cannot end before the day it was done.', 'calibratedUntil');
  const certificate = words('certificate', typed.certificate);
  return {
    calibratedUntil,
    ...(calibratedOn && { calibratedOn }),
    ...(certificate && { certificate }),
    ...(value && { value: new Big(value).toFixed() }),
  };
}

/** The rules for one item, for the form and the import alike. */
export function checkEquipment(typed: TypedEquipment, today: Day, readDay: ReadDay = parseDay): Equipment {
  const ref = words('ref', typed.ref);
  if (!ref) throw new Refusal('A reference is needed, such as P-01.', 'ref');
  const description = words('description', typed.description);
  return {
    kind: typed.kind,
    ref,
    ...(description && { description }),
    ...checkCalibration(typed.kind, typed, today, readDay),
  };
}

/** Adds an item, or corrects the details and latest calibration of `existing`. */
export function saveEquipment(
  register: readonly WithId<Equipment>[],
  typed: TypedEquipment,
  actor: Actor,
  existing?: WithId<Equipment>,
): Write<'equipment'> {
  const item = checkEquipment({ ...typed, kind: existing?.kind ?? typed.kind }, dayOf(actor.now()));
  const twin = register.find((other) => other.id !== existing?.id && equipmentKey(other) === equipmentKey(item));
  if (twin) {
    const name = `${EQUIPMENT_KIND_NAMES[twin.kind]} ${twin.ref}`;
    throw new Refusal(`${name} is already in the register${twin.retired ? ', retired' : ''}.`, 'ref');
  }
  if (!existing) {
    const id = newEquipmentId(item, (taken) => register.some((other) => other.id === taken), actor);
    return { type: 'equipment', id, data: item };
  }
  const { id, ref, description, calibratedOn, certificate, value, ...kept } = existing;
  return { type: 'equipment', id, data: { ...kept, ...item } };
}

/** The item with a new calibration, and the one before it in its history. */
export function withCalibration(item: Equipment, calibration: Calibration, today: Day): Equipment {
  const { calibratedOn, certificate, ...kept } = item;
  return { ...kept, ...calibration, recordedOn: today, history: calibrationsOf(item) };
}

export function recalibrate(
  { id, ...item }: WithId<Equipment>,
  typed: TypedCalibration,
  actor: Actor,
): Write<'equipment'> {
  const today = dayOf(actor.now());
  const calibration = checkCalibration(item.kind, typed, today, parseDay);
  if (calibration.calibratedOn && item.calibratedOn && calibration.calibratedOn < item.calibratedOn)
    throw new Refusal('This is before the latest calibration. To correct that one, edit the item.', 'calibratedOn');
  return { type: 'equipment', id, data: withCalibration(item, calibration, today) };
}

/** A retired item is no longer offered on site. It stays in the register, for the tests that used it. */
export function setRetired({ id, retired: _, ...item }: WithId<Equipment>, retired: boolean): Write<'equipment'> {
  return { type: 'equipment', id, data: { ...item, ...(retired && { retired }) } };
}

/** By kind and then reference, with P-2 before P-10. */
export function inRegisterOrder<T extends Equipment>(items: readonly T[]): T[] {
  return items
    .map((item) => ({ item, rank: `${EQUIPMENT_KINDS.indexOf(item.kind)} ${natural(item.ref)}` }))
    .sort((a, b) => (a.rank < b.rank ? -1 : 1))
    .map(({ item }) => item);
}
