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

export type { Standing } from '../protocol/standing';

const FlagKind = type("'lateEdits' | 'twoCertificates' | 'resultsDiffer'");
export type FlagKind = typeof FlagKind.infer;

export const FlagReview = type({ testId: Uuid, kind: FlagKind, digest: '/^[0-9a-f]{64}$/' });
const RaisedFlag = FlagReview.merge({
  appointmentId: Uuid,
  raisedAt: Instant,
  siteName: 'string',
  numbers: 'string[]',
});
export type RaisedFlag = typeof RaisedFlag.infer;

/** `upToSeq` keeps a decision to what the admin was shown. */
const Sender = type({ sentBy: Uuid, upToSeq: '0 <= number.integer <= 9007199254740991' });
export const HeldDecision = Sender.merge({ accept: 'boolean' });
const HeldWork = Sender.merge({ count: 'number', first: SyncRecord.array() });
export type HeldWork = typeof HeldWork.infer;

export const Review = type({
  flags: RaisedFlag.array(),
  /** What tablets sent to a restored server that their users did not write. */
  held: HeldWork.array(),
  /** How many versions are waiting for their appointment or test to arrive. */
  waiting: 'number',
});
export type Review = typeof Review.infer;
