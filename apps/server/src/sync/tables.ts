import type { Instant, Outcome, Role, TestType } from '@airtest/domain';
import type { FlagKind, Standing } from '@airtest/sync/api';
import type { Flag } from '../db/schema';

interface Version {
  consultancyId: string;
  id: string;
  type: string;
  stamp: string;
  /** The whole `SyncRecord`, as JSON. */
  body: string;
}

interface Member {
  consultancyId: string;
  userId: string;
  jobNo: number;
  jobId: string;
}

/**
 * Ids are random, so each index on one is written all over at every push. There is one, and the rest go by numbers from
 * the counter, which rise.
 */
interface Placed extends Version {
  /** The counter value at the record's first version. */
  recordNo: number;
  testId: string | null;
}

interface InForce extends Placed {
  /** Who may read it: `''` everyone, `user/<id>` that user, or the id of its appointment. */
  scope: string;
  /** The `recordNo` of its appointment, or 0. Look for a job's records by this, since `scope` has no index. */
  jobNo: number;
  /** Its place in a pull. It moves when its job is sent again. */
  seq: number;
  deleted: Flag;
}

interface Received extends Placed {
  /** 0 when it was outranked on arrival, and so was never in force. */
  won: Flag;
  /** The session's user. It differs from the record's author only for work that was resent or loaded from a file. */
  userId: string;
  receivedAt: Instant;
}

/** `versions` is the truth. The tables from `jobs` to `flags` are worked out from them as they arrive. */
export interface SyncTables {
  /** Locked first by every write, so that counter values are committed in order. */
  counters: { consultancyId: string; seq: number; head: string };
  /** Every head ever given out. One that is not here comes from before a restore. */
  heads: { consultancyId: string; head: string };
  /** Every version ever received, and every conflict. No row is removed, and only `inForce` and `seq` ever change. */
  versions: InForce & Received & { inForce: Flag; arrival: number };
  /** A view of the version in force of each record. */
  records: InForce;
  /** A view of the audit trail, in which `seq` is the order of arrival. Look in it by `recordNo` or `testId`, not by `id`. */
  history: Received & { seq: number };
  /** Versions that are on disk but not in force: they wait for their parent, or for an admin. */
  held: Version & {
    reason: 'parent' | 'admin' | 'declined';
    parentId: string | null;
    seq: number;
    /** Whose rights apply to it. `trusted` needs none. */
    rights: Role | 'trusted';
    userId: string;
    receivedAt: Instant;
  };
  jobs: {
    consultancyId: string;
    /** `jobNumbers` gives it for an id, which has no index here. */
    jobNo: number;
    id: string;
    analystId: string;
    startsAtMs: number;
    siteKey: string;
    deleted: Flag;
    cancelled: Flag;
    /** How many of its tests have no report, and how many have one. */
    drafts: number;
    finalised: number;
    /** It is in the working set until the horizon passes this: its start, or never while it is unfinished. */
    keepUntilMs: number;
    /** The test on which a plan was last drawn. */
    planTestId: string | null;
  };
  /** Those who had a job before its present analyst. */
  formerMembers: Member;
  /** A view of everyone to whom a job is or was assigned. Someone who got a job back is in it twice. */
  members: Member;
  tests: {
    consultancyId: string;
    id: string;
    appointmentId: string;
    testType: TestType;
    startedAt: Instant;
    deleted: Flag;
    finalised: Flag;
  };
  /** One for each report. Its record's id is `<testId>/report/<reportId>`. */
  certificates: {
    consultancyId: string;
    reportId: string;
    testId: string;
    appointmentId: string;
    number: string;
    revision: number;
    testType: TestType;
    outcome: Outcome;
    /** In UTC, so that it sorts. */
    issuedAt: Instant;
    issuedBy: string;
    siteName: string;
    siteAddress: string;
    client: string;
    jobNumber: string | null;
    pdfSha256: string;
    resultsMatch: Flag;
    standing: Standing;
    /** The id of the report that amends it. */
    replacedBy: string | null;
  };
  /** What is raised with an admin. */
  flags: {
    consultancyId: string;
    testId: string;
    kind: FlagKind;
    appointmentId: string;
    /** Changes when there is something new to look at, which raises the flag again. */
    digest: string;
    raisedAt: Instant;
    reviewedBy: string | null;
  };
  /** The furthest that any of a user's devices has confirmed pulling. */
  receipts: { consultancyId: string; userId: string; seq: number };
  /** Who sent a file that belongs to no known test, and so may read it. */
  uploads: { consultancyId: string; ref: string; userId: string };
}
