import type { Calibration, Day, Equipment } from '../records/types';
import { addDays } from '../time';

export const DUE_SOON_DAYS = 30;

export const CALIBRATION_STATUS_NAMES = {
  expired: 'Expired',
  dueSoon: 'Due soon',
  inDate: 'In date',
  retired: 'Retired',
} as const;
export type CalibrationStatus = keyof typeof CALIBRATION_STATUS_NAMES;

function latestCalibration(equipment: Equipment): Calibration {
  const { calibratedUntil, calibratedOn, recordedOn, certificate, value } = equipment;
  return {
    calibratedUntil,
    ...(calibratedOn && { calibratedOn }),
    ...(recordedOn && { recordedOn }),
    ...(certificate && { certificate }),
    ...(value && { value }),
  };
}

/** Every calibration of an item, oldest first. */
export const calibrationsOf = (equipment: Equipment): Calibration[] => [
  ...(equipment.history ?? []),
  latestCalibration(equipment),
];

/**
 * The last calibration made by that day, which may have expired by then. A later one never reaches back to cover a day
 * on which the item was out of date.
 */
export function calibrationOn(equipment: Equipment, day: Day): Calibration {
  return calibrationsOf(equipment).reduce((inForce, next) =>
    (next.calibratedOn ?? next.recordedOn ?? day) <= day ? next : inForce,
  );
}

/** Gives each item's status on one day. The last day of a calibration is still in date. */
export function calibrationStatusOn(today: Day): (equipment: Equipment) => CalibrationStatus {
  const soon = addDays(today, DUE_SOON_DAYS);
  return ({ retired, calibratedUntil }) => {
    if (retired) return 'retired';
    if (calibratedUntil < today) return 'expired';
    return calibratedUntil <= soon ? 'dueSoon' : 'inDate';
  };
}
