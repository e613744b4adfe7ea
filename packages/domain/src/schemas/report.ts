import { type } from 'arktype';
import type { TestResults } from '../outcome/results';
import { OUTCOMES, SIGNERS } from '../records/kinds';
import { Appointment, Calibration, Consultancy, EquipmentKind, QuestionSet, ReportLink } from './office';
import { Acceptance, Correction, Diagram, Photo, Pump, Shape, Signature, Slide, Test, Wearer } from './site';
import { Template } from './template';
import { FileRef, Instant, Key, Line, Name, oneOf, Paragraph, Uuid } from './values';

const Outcome = oneOf(OUTCOMES);
const Figure = type(/^\d+(\.\d+)?$/);
const listed = { id: Key };

const Content = type({
  id: Uuid,
  test: Test,
  questionSet: QuestionSet,
  setup: { '[string]': Paragraph },
  answers: { '[string]': Paragraph },
  answeredBy: { '[string]': Uuid },
  pumps: Pump.merge(listed).array(),
  slides: Slide.merge(listed).array().atMostLength(1000),
  wearers: Wearer.merge(listed).array(),
  corrections: Correction.merge(listed).array(),
  photos: Photo.merge(listed).array(),
  shapes: Shape.merge(listed).array(),
  diagram: Diagram,
  signatures: { '[string]': Signature },
  signOffs: { '[string]': Signature },
  acceptances: { '[string]': Acceptance },
});

const SlideResult = type({
  slideId: Key,
  reported: 'string',
  'minutes?': 'number',
  'volumeL?': Figure,
  'measurement?': { calculated: Figure, limit: Figure },
  'pool?': 'string',
  'verdict?': Outcome,
  'note?': 'string',
});

/** Only the outline, and what exports show, is checked: the server works the results out again, which is the stronger test. */
const Results = type({
  outcome: Outcome,
  findings: 'object[]',
  slides: SlideResult.array(),
  wearers: 'object[]',
  stages: 'object[]',
  asked: 'string[]',
}).as<TestResults>();

const Snapshot = type({
  format: '1',
  issue: { reportId: Uuid, number: Name, issuedAt: Instant, issuedBy: Uuid, 'verifyUrl?': Paragraph },
  revision: '1 <= number.integer <= 10000',
  'amendment?': { replaces: ReportLink.array(), reason: Paragraph, changes: 'string[]' },
  consultancy: Consultancy.pick('name', 'address', 'phone', 'email', 'accreditationNo', 'logo'),
  accredited: 'boolean',
  template: Template,
  job: Appointment.pick('siteName', 'siteAddress', 'client', 'jobNumber'),
  content: Content,
  signedBy: oneOf(SIGNERS).array(),
  people: { '[string]': Line },
  equipment: Calibration.merge({ id: Line, kind: EquipmentKind, ref: Line, expired: 'boolean' }).array(),
  results: Results,
  deviations: 'string[]',
});

export const Report = type({ reportId: Uuid, number: Name, outcome: Outcome, pdf: FileRef, snapshot: Snapshot });
