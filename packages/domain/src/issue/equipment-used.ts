import { calibrationOn } from '../equipment/calibration';
import type { TestContent } from '../records/content';
import { SETUP_EQUIPMENT } from '../records/kinds';
import type { Equipment, Instant, WithId } from '../records/types';
import { dayOf } from '../time';
import type { EquipmentUsed } from './snapshot-types';

/** Each item that a test names, with the times at which it was used. */
function uses({ test, setup, pumps, slides }: TestContent): [string, Instant[]][] {
  const sampling = pumps.length > 0 ? pumps.map(({ startAt, endAt }) => endAt ?? startAt) : [test.startedAt];
  const counting = slides.flatMap(({ countedAt }) => countedAt ?? []);
  const ofSetup = Object.entries(SETUP_EQUIPMENT).flatMap(([field, kind]): [string, Instant[]][] => {
    const id = setup[field as keyof typeof SETUP_EQUIPMENT];
    const optical = ['microscope', 'graticule', 'stageMicrometer', 'testSlide'].includes(kind);
    return id ? [[id, optical && counting.length > 0 ? counting : sampling]] : [];
  });
  const ofPumps = [...new Set(pumps.map(({ equipmentId }) => equipmentId))].map((id): [string, Instant[]] => [
    id,
    pumps.filter(({ equipmentId }) => equipmentId === id).map(({ startAt, endAt }) => endAt ?? startAt),
  ]);
  return [...ofPumps, ...ofSetup];
}

/** The equipment with its calibration on the day of use: the expired one, if it had expired on any such day. */
export function equipmentUsed(content: TestContent, register: WithId<Equipment>[]): EquipmentUsed[] {
  return uses(content).flatMap(([id, times]) => {
    const item = register.find((each) => each.id === id);
    if (!item) return [];
    const byDay = [...new Set(times.map(dayOf))].map((day): EquipmentUsed => {
      const { calibratedUntil, calibratedOn, certificate, value } = calibrationOn(item, day);
      return {
        id,
        kind: item.kind,
        ref: item.ref,
        calibratedUntil,
        calibratedOn,
        certificate,
        value,
        expired: calibratedUntil < day,
      };
    });
    return byDay.find(({ expired }) => expired) ?? byDay.slice(0, 1);
  });
}
