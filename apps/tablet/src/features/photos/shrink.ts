import type { Jpeg, Shot } from '../../platform/camera/types';

export interface SizeBudget {
  longSidePx: number;
  bytes: number;
}

/** JPEGs go into the certificate as they are, so this keeps forty under 8 MB and a hundred under 20 MB. */
export const PHOTO_BUDGET: SizeBudget = { longSidePx: 1280, bytes: 180_000 };
/** A traced plan has lettering that must stay legible, and a test has only one. */
export const PLAN_BUDGET: SizeBudget = { longSidePx: 2000, bytes: 500_000 };

const QUALITY = { first: 0.75, least: 0.55 };

/** Gives up a little quality first, and then pixels, until the picture is within its budget. */
export async function shrink(shot: Pick<Shot, 'encode'>, budget: SizeBudget): Promise<Jpeg> {
  let jpeg = await shot.encode(budget.longSidePx, QUALITY.first);
  if (jpeg.bytes.length > budget.bytes) jpeg = await shot.encode(budget.longSidePx, QUALITY.least);
  while (jpeg.bytes.length > budget.bytes) {
    const scale = 0.97 * Math.sqrt(budget.bytes / jpeg.bytes.length);
    jpeg = await shot.encode(Math.floor(Math.max(jpeg.width, jpeg.height) * scale), QUALITY.least);
  }
  return jpeg;
}
