/** What is worked out from a test's records. None of it is stored until a snapshot is made. */
import type { Outcome, Stage, Verdict } from '../records/kinds';
import type { Decimal } from '../records/types';

export interface Measurement {
  volumeL: Decimal;
  calculated: Decimal;
  limit: Decimal;
  /** `<0.010` or `0.040`, in f/ml. */
  reported: string;
  verdict: Verdict;
  /** Why it is inconclusive, and what would settle it. */
  reason?: string;
}

export type SlideState = 'counted' | 'awaiting' | 'uncountable' | 'void' | 'blank';

export interface SlideResult {
  slideId: string;
  state: SlideState;
  minutes?: number;
  volumeL?: Decimal;
  /** Drift as a percentage to one decimal place, when it is over the limit. */
  driftPercent?: Decimal;
  /** Its figures, or its pool's when `pool` is set. */
  measurement?: Measurement;
  pool?: string;
  /** Absent for blanks, and for personal samples, which are judged through their wearer's averages. */
  verdict?: Verdict;
  /** For the results column: the reported value, or "uncountable", "void", "awaiting count" and the like. */
  reported: string;
  /** What to print beside it: why it is inconclusive, void or replaced. */
  note?: string;
  /** The label of the slide that replaced it. A replaced slide stays on the certificate but no longer counts. */
  replacedBy?: string;
  /** Its count shows a failure, so it cannot be voided, marked dirty, replaced or deleted. */
  failingCount: boolean;
}

export interface Average {
  /** With "<" samples as zero. */
  lower: Decimal;
  /** With "<" samples at their limit. */
  upper: Decimal;
  limit: Decimal;
}

export interface WearerResult {
  wearerId: string;
  volumeL: Decimal;
  sampledMinutes: number;
  fourHour?: Average;
  tenMinute?: Average;
  outcome: Outcome;
  reason?: string;
}

/** The tabs of the test hub. */
export type Step = 'setup' | 'questions' | 'sampling' | 'photos' | 'diagram' | 'results' | 'signatures' | 'report';

/** Where something is put right. `id` is a question, set-up field, pump, slide, wearer, photo or signer. */
export interface Place {
  step: Step;
  stage?: Stage;
  id?: string;
}

/** One reason why a test or a stage does not pass. */
export interface Finding {
  verdict: 'fail' | 'inconclusive';
  text: string;
  place: Place;
}

export interface StageResult {
  stage: Stage;
  /** What its answers and samples show, signed or not. */
  evidence: Verdict;
  /** It has a signature on its present evidence. */
  signed: boolean;
  /** `pass` needs passing evidence, a signature, and every earlier stage passed. */
  verdict: Verdict;
  /** Set while an earlier stage has not passed: the message to show. */
  locked?: string;
  /** Stage 3 was left out for outdoor work. Any samples that were taken all the same still count. */
  omitted: boolean;
  /** Its answers, photos and (for stage 3) samples go on the certificate. */
  printed: boolean;
}

export interface TestResults {
  outcome: Outcome;
  /** Failures first. Empty for a pass. */
  findings: Finding[];
  /** In the order of the content's slides. */
  slides: SlideResult[];
  wearers: WearerResult[];
  /** Empty except for a four-stage clearance. */
  stages: StageResult[];
  /** The questions that apply, given the answers so far. */
  asked: string[];
  /** How many samples the method asks for; absent until the size of the enclosure is known. */
  samplesNeeded?: number;
  /** Samples that count: a pool is one, and void, dirty and replaced slides are none. */
  samplesTaken: number;
  /** False when a clearance ended before its air test. */
  samplesPrinted: boolean;
  /** The test passed only by the 80% rule. */
  passedByEightyPercentRule: boolean;
}
