import type { Instant, Slide } from '../records/types';
import { pressesOf, type Presses } from './tally';

/** The counter's presses as a device keeps them. They reach the slide only when the count is finished. */
export interface KeptCount {
  presses: Presses;
  /** When the slide had last been counted. A count saved since, by typing or on another tablet, supersedes this one. */
  after?: Instant;
}

/** Where the counter takes up. */
export const resumedPresses = (slide: Slide, kept: KeptCount | undefined): Presses =>
  kept && kept.after === slide.countedAt ? kept.presses : pressesOf(slide.tally);

/** The presses that the slide does not have yet, if it still wants a count. */
export function unfinishedPresses(slide: Slide, kept: KeptCount | undefined): Presses | undefined {
  const presses = resumedPresses(slide, kept);
  const wanted = slide.kind !== 'dirty' && !slide.voidReason;
  return wanted && presses !== '' && presses !== pressesOf(slide.tally) ? presses : undefined;
}
