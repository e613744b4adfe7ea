import type { Appointment, Conflict, Resolution, SyncRecord, Test } from '@airtest/domain';
import { isReferenceType, versionKeyOf } from '@airtest/sync';
import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';
import type { Disk, Tablet } from '../tablet';
import type { Person, World } from '../world';

export class Violation extends Error {
  constructor(
    readonly invariant: number,
    message: string,
  ) {
    super(`invariant ${invariant}: ${message}`);
  }
}

export function check(invariant: number, holds: unknown, message: string): asserts holds {
  if (!holds) throw new Violation(invariant, message);
}

export class Dice {
  private readonly generator;

  constructor(seed: number) {
    this.generator = xoroshiro128plus(seed);
    this.generator.jump();
  }

  below(limit: number): number {
    return uniformInt(this.generator, 0, limit - 1);
  }

  percent(chance: number) {
    return this.below(100) < chance;
  }

  pick<T>(items: readonly T[]): T | undefined {
    return items.length > 0 ? items[this.below(items.length)] : undefined;
  }
}

/** A version as the simulation saw it made. */
interface Made {
  version: SyncRecord;
  by: Person;
  disk: Disk;
  /** The stamp that its maker's tablet showed at the time. */
  over?: string;
  /** Reopening copied it from a snapshot. */
  copied: boolean;
}

/** What the simulation knows by having watched, independently of the server and the tablets. */
export class State {
  /** By consultancy and `versionKeyOf`, in the order in which they were made. */
  readonly made = new Map<string, Made>();
  readonly people: Person[] = [];
  /** Whose each access token is. */
  readonly tokens = new Map<string, Person>();
  /** Pushes that were answered since the last restore, without what was rejected. */
  pushes: { by: Person; body: object }[] = [];
  /** The media keys that the server has ever acknowledged. */
  readonly uploaded = new Set<string>();
  /** Files that a saved record names, with the disk on which they were made. */
  readonly files: { key: string; ref: string; disk: Disk }[] = [];
  /** `<user> <job>`: every assignment, and every job that someone worked on as an admin. */
  readonly assigned = new Set<string>();
  readonly workedOn = new Set<string>();
  readonly demoted = new Set<Person>();
  readonly trace: string[] = [];
  /** A violation seen inside the network, where the engine would take it for a fault. */
  violation?: Error;
  inFlight?: Promise<unknown>;
  restored = false;
  private readonly jobOfTest = new Map<string, string>();

  constructor(
    readonly world: World,
    readonly dice: Dice,
    readonly trueClocks: boolean,
    /** A restore may go back to before a change of role. */
    readonly undoesRoles: boolean,
  ) {}

  keyOf({ consultancyId }: Person, version: SyncRecord) {
    return `${consultancyId} ${versionKeyOf(version)}`;
  }

  note(tablet: Tablet, version: SyncRecord, over: string | undefined, copied: boolean) {
    const by = tablet.person;
    this.made.set(this.keyOf(by, version), { version, by, disk: tablet.disk, over, copied });
    if (version.type === 'test') this.jobOfTest.set(version.id, (version.data as Test).appointmentId);
    if (version.type === 'appointment') this.assigned.add(`${(version.data as Appointment).analystId} ${version.id}`);
    else this.workedOn.add(`${by.id} ${this.scopeOf(version)}`);
  }

  /** `everyone`, a user's id for their profile, or an appointment's id. */
  scopeOf({ type, id, data }: SyncRecord): string {
    if (type === 'conflict') return this.scopeOf((data as Conflict).lost);
    if (type === 'resolution') {
      const { recordId } = data as Resolution;
      return this.scopeOf([...this.made.values()].find(({ version }) => version.id === recordId)!.version);
    }
    return isReferenceType(type) ? 'everyone' : (this.jobOfTest.get(id.slice(0, 36)) ?? id);
  }

  /** The access table. An admin's acceptance of someone's own held work gives them that job. */
  mayRead(person: Person, scope: string) {
    if (this.people.some(({ id }) => id === scope)) return scope === person.id;
    const key = `${person.id} ${scope}`;
    const given = this.assigned.has(key) || ((this.restored || this.demoted.has(person)) && this.workedOn.has(key));
    return scope === 'everyone' || person.role === 'admin' || given;
  }
}
