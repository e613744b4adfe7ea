/** A test, and what is recorded in it. */
import type { Method, PlanStamp, Purpose, SlideKind, Stage, TestType, Unsampled } from '../kinds';
import type { Decimal, FileRef, Ink, Instant, WithId } from './values';

export interface ReportLink {
  testId: string;
  reportId: string;
  number: string;
}

export interface Test {
  appointmentId: string;
  testType: TestType;
  questionSetId: string;
  method: Method;
  eightyPercentRule: boolean;
  startedAt: Instant;
  startedBy: string;
  /** The certificate that did not pass, when this test is the next attempt. */
  previousAttempt?: ReportLink;
  /** Set when an admin reopened a finalised test. */
  amends?: { replaces: ReportLink[]; revision: number; reason: string };
}

/**
 * A set-up field or an answer; `""` clears it. Answers are `yes` or `no`, a `Decimal`, a `Day`, an `Instant`, an option,
 * free text, or `NOT_APPLICABLE`.
 */
export interface Value {
  value: string;
}

export interface Answer extends Value {
  /** On an amendment's copy, who first gave it. Otherwise that is the record's author. */
  givenBy?: string;
}

/** One run of one pump. It is running until it has an end. */
export interface Pump {
  equipmentId: string;
  equipmentRef: string;
  location: string;
  startAt: Instant;
  flowStartLpm: Decimal;
  endAt?: Instant;
  flowEndLpm?: Decimal;
  driftComment?: string;
  wearerId?: string;
  task?: string;
}

export interface Slide {
  kind: SlideKind;
  label: string;
  pumpId?: string;
  fibres?: Decimal;
  fields?: number;
  countedAt?: Instant;
  countedBy?: string;
  /** From the counter: the fibres in each accepted field, and how many fields were rejected. */
  tally?: { fields: number[]; rejected: number };
  comment?: string;
  voidReason?: string;
  /** The dirty, void or inconclusive slide that this one replaces. */
  replaces?: string;
  /** Slides that share a pool's name are one measurement. */
  pool?: string;
}

export interface Wearer {
  name: string;
  employer: string;
  tasks: string;
  material: string;
  controls: string;
  respirator: string;
  purpose: Purpose;
  unsampled: Unsampled;
}

/** Why a failing result was changed, with both values. */
export interface Correction {
  change: string;
  reason: string;
  at: Instant;
  by: string;
}

/** An upright JPEG and its size in pixels. */
export interface Picture {
  file: FileRef;
  width: number;
  height: number;
}

export interface Photo extends Picture {
  description: string;
  takenAt: Instant;
  /** A library picture that did not say when it was taken: `takenAt` is then when it was added. */
  undated?: boolean;
  takenBy: string;
  presetId?: string;
  stage?: Stage;
  area?: string;
}

/** One thing on the plan, in plan units. Lines, arrows and routes use `points` (flat x, y pairs, from `x`, `y`). */
export interface Shape {
  type: 'rectangle' | 'ellipse' | 'line' | 'arrow' | 'text' | 'route' | 'marker' | 'stamp';
  x: number;
  y: number;
  w: number;
  h: number;
  /** Drawing order. */
  z: number;
  points?: number[];
  text?: string;
  stamp?: PlanStamp;
  /** A marker's pump or slide. */
  refId?: string;
}

export interface Diagram {
  /** The contractor's plan, traced over. */
  background?: Picture;
  png?: FileRef;
}

/** A signature on a test or on one stage. It stands only while `hash` is that of what it covers. */
export interface Signature {
  name: string;
  ink: Ink;
  signedAt: Instant;
  hash: string;
}

/** A warning that the analyst has accepted. */
export interface Acceptance {
  comment?: string;
}

/** Written by the server for the appointment whose id it shares: the plan from the last visit to that site. */
export interface SitePlan {
  visitedAt: Instant;
  shapes: WithId<Shape>[];
  diagram: Diagram;
}
