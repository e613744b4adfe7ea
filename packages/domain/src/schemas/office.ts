/** The records that the office keeps. */
import { type } from 'arktype';
import { QUANTITIES } from '../method/quantities';
import { EQUIPMENT_KINDS, METHODS, QUESTION_KINDS, ROLES, STAGES, TEST_TYPES } from '../records/kinds';
import { Day, Decimal, FileRef, Ink, Instant, Key, Line, Name, oneOf, Paragraph, Uuid, wholeQuantity } from './values';

export const TestType = oneOf(TEST_TYPES);
export const Stage = oneOf(STAGES);
export const Method = oneOf(METHODS);
export const EquipmentKind = oneOf(EQUIPMENT_KINDS);

export const Consultancy = type({
  name: Name,
  'address?': Paragraph,
  'phone?': Line,
  'email?': Line,
  'accreditationNo?': Line,
  'accreditedTypes?': TestType.array().atMostLength(TEST_TYPES.length),
  'logo?': FileRef,
  method: Method,
  eightyPercentRule: 'boolean',
  'publicUrl?': Line.matching(/^https?:\/\/\S+$/).describe('an address that starts with https://'),
  'templateId?': Uuid,
  'templateByType?': { '[string]': Uuid },
});

export const User = type({ name: Name, email: Name, role: oneOf(ROLES), active: 'boolean' });

export const Profile = type({ 'jobTitle?': Line, 'phone?': Line, 'signature?': Ink });

const Options = Line.array().atMostLength(100);

const Question = type({
  id: Key,
  text: Paragraph,
  kind: oneOf(QUESTION_KINDS),
  required: 'boolean',
  'options?': Options,
  'section?': Line,
  'hint?': Paragraph,
  'unit?': Line,
  'stage?': Stage,
  'allowNotApplicable?': 'boolean',
  'when?': { questionId: Line, is: Options },
  'failsOn?': Options,
  'air?': 'boolean',
});

export const QuestionDraft = type({
  testType: TestType,
  questions: Question.array().atMostLength(1000),
  photoPresets: type({ id: Key, description: Line, 'stage?': Stage, expected: 'boolean' }).array().atMostLength(500),
});

export const QuestionSet = QuestionDraft.merge({ version: 'number.integer >= 1', publishedAt: Instant });

export const Calibration = type({
  calibratedUntil: Day,
  'calibratedOn?': Day,
  'recordedOn?': Day,
  'certificate?': Line,
  'value?': Decimal,
});

export const Equipment = Calibration.merge({
  kind: EquipmentKind,
  ref: Name,
  'description?': Paragraph,
  'retired?': 'boolean',
  'history?': Calibration.array().atMostLength(2000),
});

export const ReportLink = type({ testId: Uuid, reportId: Uuid, number: Line });

export const Appointment = type({
  siteName: Name,
  siteAddress: Paragraph,
  client: Name,
  startsAt: Instant,
  testType: TestType,
  analystId: Uuid,
  'notes?': Paragraph,
  'jobNumber?': Line,
  'durationMin?': wholeQuantity(QUANTITIES.minutes),
  'siteContact?': Line,
  'previousAttempt?': ReportLink,
  'cancelled?': 'boolean',
});
