import { OUTCOMES, type Outcome } from '../records/kinds';
import type { Finding } from './results';

/** A finding, with what it means for finalising. */
export interface Gap extends Finding {
  /** `blocks` finalising, or is a warning under this key. With neither, it is simply a result. */
  blocks?: true;
  warningKey?: string;
}

export function worstOutcome<O extends Outcome>(outcomes: readonly O[]): O | undefined {
  return OUTCOMES.find((outcome): outcome is O => outcomes.includes(outcome as O));
}
