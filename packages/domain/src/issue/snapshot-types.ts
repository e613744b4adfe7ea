import type { TestResults } from '../outcome/results';
import type { TestContent } from '../records/content';
import type { EquipmentKind, Signer } from '../records/kinds';
import type { Template } from '../records/template';
import type { Appointment, Calibration, Consultancy, Instant, ReportLink } from '../records/types';

/** An item that the test used, with the calibration in force on the day. */
export interface EquipmentUsed extends Calibration {
  id: string;
  kind: EquipmentKind;
  ref: string;
  expired: boolean;
}

export interface Issue {
  reportId: string;
  number: string;
  issuedAt: Instant;
  issuedBy: string;
  verifyUrl?: string;
}

/** Everything that a certificate shows, complete in itself. */
export interface Snapshot {
  format: 1;
  /** Absent on a draft. */
  issue?: Issue;
  /** 1 for a first issue. */
  revision: number;
  amendment?: { replaces: ReportLink[]; reason: string; changes: string[] };
  consultancy: Pick<Consultancy, 'name' | 'address' | 'phone' | 'email' | 'accreditationNo' | 'logo'>;
  /** This test type carries the accreditation mark. */
  accredited: boolean;
  template: Template;
  job: Pick<Appointment, 'siteName' | 'siteAddress' | 'client' | 'jobNumber'>;
  content: TestContent;
  /** Whose signatures are on the present content. Only these print. */
  signedBy: Signer[];
  /** Names by user id, for whoever the content mentions. */
  people: Record<string, string>;
  equipment: EquipmentUsed[];
  results: TestResults;
  deviations: string[];
}
