/** The records of a test. */
import { type } from 'arktype';
import { QUANTITIES } from '../method/quantities';
import { PLAN_STAMPS, PURPOSES, SLIDE_KINDS, UNSAMPLED } from '../records/kinds';
import { Method, ReportLink, Stage, TestType } from './office';
import { FileRef, Ink, Instant, Key, Line, oneOf, Paragraph, quantity, Sha256, Uuid, wholeQuantity } from './values';

export const Test = type({
  appointmentId: Uuid,
  testType: TestType,
  questionSetId: Uuid,
  method: Method,
  eightyPercentRule: 'boolean',
  startedAt: Instant,
  startedBy: Uuid,
  'previousAttempt?': ReportLink,
  'amends?': { replaces: ReportLink.array().atMostLength(50), revision: 'number.integer >= 2', reason: Paragraph },
});

export const Value = type({ value: Paragraph });

export const Answer = Value.and({ 'givenBy?': Uuid });

const Flow = quantity(QUANTITIES.flowLpm);

export const Pump = type({
  equipmentId: Line,
  equipmentRef: Line,
  location: Line,
  startAt: Instant,
  flowStartLpm: Flow,
  'endAt?': Instant,
  'flowEndLpm?': Flow,
  'driftComment?': Paragraph,
  'wearerId?': Key,
  'task?': Paragraph,
});

export const Slide = type({
  kind: oneOf(SLIDE_KINDS),
  label: Line,
  'pumpId?': Key,
  'fibres?': quantity(QUANTITIES.fibres),
  'fields?': wholeQuantity(QUANTITIES.fields),
  'countedAt?': Instant,
  'countedBy?': Uuid,
  'tally?': {
    fields: type('number >= 0').array().atMostLength(Number(QUANTITIES.fields.max)),
    rejected: 'number.integer >= 0',
  },
  'comment?': Paragraph,
  'voidReason?': Paragraph,
  'replaces?': Key,
  'pool?': Line,
});

export const Wearer = type({
  name: Line,
  employer: Line,
  tasks: Paragraph,
  material: Paragraph,
  controls: Paragraph,
  respirator: Paragraph,
  purpose: oneOf(PURPOSES),
  unsampled: oneOf(UNSAMPLED),
});

export const Correction = type({ change: Paragraph, reason: Paragraph, at: Instant, by: Uuid });

const Picture = type({ file: FileRef, width: '0 < number <= 100000', height: '0 < number <= 100000' });

export const Photo = Picture.merge({
  description: Paragraph,
  takenAt: Instant,
  takenBy: Uuid,
  'undated?': 'boolean',
  'presetId?': Key,
  'stage?': Stage,
  'area?': Line,
});

const Coordinate = type('-10000000 <= number <= 10000000');

export const Shape = type({
  type: "'rectangle' | 'ellipse' | 'line' | 'arrow' | 'text' | 'route' | 'marker' | 'stamp'",
  x: Coordinate,
  y: Coordinate,
  w: Coordinate,
  h: Coordinate,
  z: 'number',
  'points?': Coordinate.array().atMostLength(20_000),
  'text?': Line,
  'stamp?': oneOf(PLAN_STAMPS),
  'refId?': Key,
});

export const Diagram = type({ 'background?': Picture, 'png?': FileRef });

export const Signature = type({ name: Line, ink: Ink, signedAt: Instant, hash: Sha256 });

export const Acceptance = type({ 'comment?': Paragraph });

export const SitePlan = type({ visitedAt: Instant, shapes: Shape.merge({ id: Key }).array(), diagram: Diagram });
