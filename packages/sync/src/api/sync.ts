import { Instant, SyncRecord, Uuid } from '@airtest/domain/schemas';
import { type } from 'arktype';

const Dated = type({ head: 'string > 0', serverTime: Instant });
const Rejection = type({ type: 'string', id: 'string', stamp: 'string', code: 'string', message: 'string' });

export const PushReply = Dated.merge({
  conflicts: SyncRecord.merge({ data: { lost: SyncRecord } }).array(),
  current: SyncRecord.array(),
  rejected: Rejection.array(),
  'skip?': { from: 'string', to: 'string' },
});

export const PullReply = Dated.merge({ records: SyncRecord.array(), cursor: 'string', more: 'boolean' });

export const JobRecords = type({ head: 'string > 0', records: SyncRecord.array() });

export const Unreceived = type({ appointmentIds: Uuid.array() });
export type Unreceived = typeof Unreceived.infer;

/** `underReview`: another certificate stands for the same test, or its results do not follow from its counts. */
export type Standing = 'genuine' | 'replaced' | 'underReview';

const FlagKind = type("'lateEdits' | 'twoCertificates' | 'resultsDiffer'");
export type FlagKind = typeof FlagKind.infer;
