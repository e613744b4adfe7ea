/** What the office keeps: its people, question sets, equipment and diary. */
import type { EquipmentKind, Method, QuestionKind, Role, Stage, TestType } from '../kinds';
import type { ReportLink } from './site';
import type { Day, Decimal, FileRef, Ink, Instant } from './values';

export interface Consultancy {
  name: string;
  address?: string;
  phone?: string;
  email?: string;
  accreditationNo?: string;
  /** The test types whose certificates carry the accreditation mark. */
  accreditedTypes?: TestType[];
  logo?: FileRef;
  method: Method;
  eightyPercentRule: boolean;
  /** Where clients can reach the server. Certificates carry a verification code only once it is set. */
  publicUrl?: string;
  templateId?: string;
  templateByType?: Partial<Record<TestType, string>>;
}

/** Written by the server alone, because it follows the sign-in tables. */
export interface User {
  name: string;
  email: string;
  role: Role;
  active: boolean;
}

/** Private to its user, whose id it shares. */
export interface Profile {
  jobTitle?: string;
  phone?: string;
  signature?: Ink;
}

export interface Question {
  id: string;
  text: string;
  kind: QuestionKind;
  required: boolean;
  options?: string[];
  /** The heading under which it is grouped. */
  section?: string;
  hint?: string;
  unit?: string;
  stage?: Stage;
  allowNotApplicable?: boolean;
  /** Asked only when an earlier question has one of these answers. */
  when?: { questionId: string; is: string[] };
  /** The answers that fail the test. */
  failsOn?: string[];
  /** About the air test, and so not asked when there is none. */
  air?: boolean;
}

export interface PhotoPreset {
  id: string;
  description: string;
  stage?: Stage;
  /** Its absence is a warning before issue. */
  expected: boolean;
}

export interface QuestionDraft {
  testType: TestType;
  questions: Question[];
  photoPresets: PhotoPreset[];
}

/** Write-once. `version` is a label; a test names its set by id. */
export interface QuestionSet extends QuestionDraft {
  version: number;
  publishedAt: Instant;
}

export interface Calibration {
  calibratedUntil: Day;
  calibratedOn?: Day;
  /** When a recalibration was entered. It counts from then if its own date is not known. */
  recordedOn?: Day;
  certificate?: string;
  /** The diameter in µm, for a graticule. */
  value?: Decimal;
}

export interface Equipment extends Calibration {
  kind: EquipmentKind;
  ref: string;
  description?: string;
  retired?: boolean;
  /** Earlier calibrations, oldest first. */
  history?: Calibration[];
}

export interface Appointment {
  siteName: string;
  siteAddress: string;
  client: string;
  startsAt: Instant;
  testType: TestType;
  analystId: string;
  notes?: string;
  jobNumber?: string;
  durationMin?: number;
  siteContact?: string;
  /** The certificate that did not pass, when this visit was booked as the next attempt. */
  previousAttempt?: ReportLink;
  cancelled?: boolean;
}
