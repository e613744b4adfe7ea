import { OUTCOMES, TEST_TYPES } from '@airtest/domain';
import { Day, Uuid } from '@airtest/domain/schemas';
import { type } from 'arktype';
import { type Standing, STANDING_NAMES } from '../protocol/standing';

const testType = type.enumerated(...TEST_TYPES);
const outcome = type.enumerated(...OUTCOMES);
const standing = type.enumerated(...(Object.keys(STANDING_NAMES) as Standing[]));

/** Where a list goes on from: the `next` of its last page. */
export const Page = type({ 'after?': /^[^_]{1,40}_[0-9a-f-]{36}$/ });

export const CertificateFilter = type({
  /** Each word must begin a word of the number, client, site, address or job number. */
  'text?': type('string <= 200').configure({ message: 'Search for at most 200 characters.' }),
  'analystId?': Uuid,
  'testType?': testType,
  'outcome?': outcome,
  /** The first and last days of issue. */
  'from?': Day,
  'to?': Day,
});
export type CertificateFilter = typeof CertificateFilter.infer;

export const Certificate = type({
  reportId: 'string',
  testId: 'string',
  appointmentId: 'string',
  number: 'string',
  revision: 'number',
  testType,
  outcome,
  standing,
  issuedAt: 'string',
  /** The name of whoever authorised it. */
  analyst: 'string',
  client: 'string',
  siteName: 'string',
  siteAddress: 'string',
  jobNumber: 'string | null',
});
export type Certificate = typeof Certificate.infer;

export const Certificates = type({ certificates: Certificate.array(), 'next?': 'string' });
export type Certificates = typeof Certificates.infer;

export const Revision = Certificate.merge({
  pdf: 'string',
  'reason?': 'string',
  changes: 'string[]',
  /** How many of its files have yet to reach the server. */
  unsentFiles: 'number',
});
export type Revision = typeof Revision.infer;

/** A test with all its amendments. */
export const TestRecord = type({
  appointmentId: 'string',
  testType,
  client: 'string',
  siteName: 'string',
  siteAddress: 'string',
  /** Newest first. */
  revisions: Revision.array(),
  /** The test, or its amendment, while that is not finalised. */
  'draft?': { testId: 'string', 'reason?': 'string' },
});
export type TestRecord = typeof TestRecord.infer;

export const HistoryEntry = type({
  /** By the device's clock, and by the server's. */
  editedAt: 'string',
  receivedAt: 'string',
  who: 'string',
  /** Absent for the appointment, which all revisions share. */
  'revision?': 'number',
  'testId?': 'string',
  subject: 'string',
  action: "'Recorded' | 'Changed' | 'Removed'",
  changes: type({ field: 'string', before: 'string', after: 'string' }).array(),
  'note?': 'string',
});
export type HistoryEntry = typeof HistoryEntry.infer;

export const AttentionItem = type({
  kind: "'resultsDiffer' | 'twoCertificates' | 'lateEdits' | 'failed' | 'unsent' | 'unfinished'",
  appointmentId: 'string',
  /** Absent when it is about the whole visit. */
  'testId?': 'string',
  testType,
  siteName: 'string',
  at: 'string',
  analyst: 'string',
  detail: 'string',
});
export type AttentionItem = typeof AttentionItem.infer;

export const Attention = type({
  /** The most serious kind first. */
  items: AttentionItem.array(),
  /** Some kind has more than the list shows. */
  more: 'boolean',
  /** Versions that wait for an admin after a restore. */
  held: 'number',
});
export type Attention = typeof Attention.infer;

export const EquipmentTests = type({
  tests: type({
    testId: 'string',
    appointmentId: 'string',
    testType,
    siteName: 'string',
    startedAt: 'string',
    'number?': 'string',
    'outcome?': outcome,
    'standing?': standing,
  }).array(),
  'next?': 'string',
});
export type EquipmentTests = typeof EquipmentTests.infer;
