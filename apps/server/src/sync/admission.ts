/** Decides, for each arriving version in turn, what becomes of it. It does no I/O. */
import { testIdOf, type Appointment, type Conflict, type Report, type SyncRecord, type Test } from '@airtest/domain';
import {
  changeObjection,
  forbidden,
  isReferenceType,
  isServerType,
  keyOf,
  merge,
  roleObjection,
  versionKeyOf,
  type Objection,
  type Rejection,
  type Writer,
} from '@airtest/sync';
import { conflictIdOf, type Arrival } from './arrival';
import { noteMember, type Current, type Known } from './known';
import { EVERYONE, isJobScope, privateScope } from './records';

type Place = Pick<Current, 'scope' | 'testId'>;

export interface Stored extends Current {
  body: string;
  seq: number;
  won: boolean;
  /** The arrival that brought it, or that caused it if it is a conflict. */
  origin: Pick<Arrival, 'userId' | 'receivedAt'>;
}

export interface Admitted {
  /** Every version that is to be stored. */
  versions: Stored[];
  /** Those of them that end up in force, by `keyOf`. */
  changed: Map<string, Stored>;
  held: (Arrival & { seq: number; parentId: string | null })[];
  members: { userId: string; jobId: string }[];
  rejected: Rejection[];
  /** For the sender: the conflicts that its versions took part in, and the version in force where it needs telling. */
  conflicts: SyncRecord<Conflict>[];
  tell: Set<string>;
}

const HELD = { code: 'held', message: 'The server was restored, and an admin has yet to accept this.' };

export class Admission {
  readonly outcome: Admitted = {
    versions: [],
    changed: new Map(),
    held: [],
    members: [],
    rejected: [],
    conflicts: [],
    tell: new Set(),
  };
  private readonly newJobs = new Set<string>();

  constructor(
    private readonly consultancyId: string,
    private readonly known: Known,
    /** The last counter value that has been used. */
    public seq: number,
  ) {}

  take(arrival: Arrival): void {
    const { version } = arrival;
    const key = keyOf(version);
    const current = this.known.current.get(key);
    if (current?.stamps.includes(version.stamp)) return this.replay(arrival, current);

    const early = this.senderObjection(arrival);
    if (early) return this.refuse(arrival, early);
    const place = current ?? this.placeOf(version);
    if (typeof place === 'string') return this.hold(arrival, place);
    const objection = this.objection(arrival, place, current);
    if (objection) return this.refuse(arrival, objection);
    this.admit(key, arrival, place, current);
  }

  /** The same id and stamp again changes nothing, but the sender may have missed the first reply. */
  private replay(arrival: Arrival, current: Current): void {
    if (current.version.stamp === arrival.version.stamp || !this.mayRead(arrival, current.scope)) return;
    this.outcome.tell.add(keyOf(arrival.version));
    const conflict = this.known.current.get(keyOf({ type: 'conflict', id: conflictIdOf(arrival.version) }));
    if (conflict) this.outcome.conflicts.push(conflict.version as SyncRecord<Conflict>);
  }

  /** Where a new record belongs, or the id of the parent that has yet to arrive. */
  private placeOf({ type, id, data }: SyncRecord): Place | string {
    if (isReferenceType(type)) return { scope: EVERYONE, testId: null };
    if (type === 'profile') return { scope: privateScope(id), testId: null };
    if (type === 'appointment' || type === 'sitePlan') return { scope: id, testId: null };
    if (type === 'resolution') return this.known.current.get(keyOf({ type: 'conflict', id })) ?? id;
    if (type === 'test') {
      const { appointmentId } = data as Test;
      const booked = this.known.jobs.has(appointmentId) || this.newJobs.has(appointmentId);
      return booked ? { scope: appointmentId, testId: id } : appointmentId;
    }
    const testId = testIdOf(id);
    const scope = this.known.jobOfTest.get(testId);
    return scope ? { scope, testId } : testId;
  }

  private writerOf({ version, rights }: Arrival): Writer {
    return { userId: version.author, role: rights === 'trusted' ? 'admin' : rights, consultancyId: this.consultancyId };
  }

  private mayRead({ userId, rights }: Pick<Arrival, 'userId' | 'rights'>, scope: string): boolean {
    if (!isJobScope(scope)) return scope === EVERYONE || scope === privateScope(userId);
    return rights !== 'analyst' || !!this.known.members.get(scope)?.includes(userId);
  }

  private senderObjection(arrival: Arrival): Objection | undefined {
    if (arrival.rights === 'trusted') return undefined;
    if (arrival.authorId !== undefined && arrival.authorId !== arrival.version.author)
      return { code: 'wrong_author', message: 'The record’s author is not the person who is signed in.' };
    return roleObjection(arrival.version, this.writerOf(arrival));
  }

  private objection(arrival: Arrival, { scope }: Place, current: Current | undefined): Objection | undefined {
    const { version, rights } = arrival;
    if (rights !== 'trusted' && !this.mayRead({ userId: version.author, rights }, scope))
      return forbidden('This job has not been assigned to you.');
    if (rights === 'analyst' && scope === EVERYONE) return forbidden('Only an admin can change this.');
    // An edit is judged by what it changed, and a second admin may have reopened the test since it was made.
    const base = version.base && this.known.testVersions.get(versionKeyOf({ ...version, stamp: version.base }));
    const objection = changeObjection(version, base || current?.version, this.writerOf(arrival));
    if (objection || version.type !== 'report') return objection;
    const { reportId, number } = version.data as Report;
    const taken = this.known.issued.has(reportId) || this.known.issued.has(number);
    return taken ? { code: 'write_once', message: `Another certificate has the number ${number}.` } : undefined;
  }

  private refuse(arrival: Arrival, objection: Objection): void {
    const { type, id, stamp } = arrival.version;
    // Nobody may put words in another's profile, or write what the server alone does, even with an admin's leave.
    const acceptable = objection.code !== 'write_once' && type !== 'profile' && !isServerType(type);
    const held = arrival.holdIfRefused && acceptable;
    if (held) this.hold(arrival, null);
    // The sender's own work stays in their outbox meanwhile, since a second restore would lose the held copy.
    if (!held || arrival.version.author === arrival.userId)
      this.outcome.rejected.push({ type, id, stamp, ...(held ? HELD : objection) });
  }

  private hold(arrival: Arrival, parentId: string | null): void {
    this.outcome.held.push({ ...arrival, parentId, seq: ++this.seq });
  }

  private admit(key: string, arrival: Arrival, place: Place, current: Current | undefined): void {
    const { version, body } = arrival;
    const { scope, testId } = place;
    const { winner, lost } = current ? merge(current.version, version) : { winner: version };
    const won = winner === version;
    // The conflict comes first, so that no device replaces a losing value before it holds the record of that loss.
    if (lost) this.recordConflict(lost, place, arrival);
    this.store(key, version, body, place, arrival, won);
    if (lost || !won) this.outcome.tell.add(key);
    this.learnFrom(version);
    // The backup may predate the assignment. By accepting someone's own work, an admin gives them the job back.
    if (arrival.rights === 'trusted' && arrival.holdIfRefused && testId && version.author === arrival.userId)
      this.addMember(version.author, scope);
  }

  private recordConflict(lost: SyncRecord, place: Place, origin: Arrival): void {
    const version = { ...lost, type: 'conflict', id: conflictIdOf(lost), base: null, deleted: false, data: { lost } };
    this.store(keyOf(version), version, JSON.stringify(version), place, origin, true);
    this.outcome.conflicts.push(version);
  }

  private store(
    key: string,
    version: SyncRecord,
    body: string,
    { scope, testId }: Place,
    origin: Arrival,
    won: boolean,
  ): void {
    const seq = ++this.seq;
    const { recordNo, stamps } = this.known.current.get(key) ?? { recordNo: seq, stamps: [] as string[] };
    stamps.push(version.stamp);
    const stored = { version, recordNo, scope, testId, stamps, body, seq, won, origin };
    this.outcome.versions.push(stored);
    if (!won) return;
    this.known.current.set(key, stored);
    this.outcome.changed.set(key, stored);
  }

  /** What later arrivals in the same batch depend on. */
  private learnFrom({ type, id, data }: SyncRecord): void {
    if (type === 'test') this.known.jobOfTest.set(id, (data as Test).appointmentId);
    if (type === 'report') this.known.issued.add((data as Report).reportId).add((data as Report).number);
    if (type !== 'appointment') return;
    this.newJobs.add(id);
    this.addMember((data as Appointment).analystId, id);
  }

  private addMember(userId: string, jobId: string): void {
    noteMember(this.known, userId, jobId);
    this.outcome.members.push({ userId, jobId });
  }
}
