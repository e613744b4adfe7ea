import Big from 'big.js';
import type { Decimal } from '../records/types';
import { FIGURES } from './figures';

/** Samples for stage 3 of a clearance. It compares cubes, because a floating-point cube root of 1,000 is under 10. */
export function enclosureSamplesNeeded(areaM2: Decimal, heightM: Decimal): number {
  const volumeM3 = new Big(areaM2).times(heightM);
  if (volumeM3.lt(FIGURES.smallEnclosureM3)) return 1;
  const tripleArea = new Big(heightM).lte(FIGURES.lowEnclosureHeightM) ? new Big(areaM2).times(3) : volumeM3;
  let samples = 2;
  while (tripleArea.gte(3 * (samples + 2) ** 3)) samples += 1;
  return samples;
}

/** `areaM2` is the shower plus the dirty end. */
export const dcuSamplesNeeded = (areaM2: Decimal): number => (new Big(areaM2).lt(FIGURES.smallDcuM2) ? 1 : 2);
