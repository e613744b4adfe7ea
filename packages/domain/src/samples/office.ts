import { v5 as uuidV5 } from 'uuid';
import { defaultQuestionSet } from '../default-questions';
import type { IssueContext } from '../issue/context';
import { TEST_TYPES } from '../records/kinds';
import type { Appointment, Consultancy, Equipment, Instant, QuestionSet, WithId } from '../records/types';
import type { Actor } from '../records/writes';
import { addDays, dayOf, MINUTE_MS } from '../time';

/** An actor whose clock moves only when told to. */
export interface ScriptedActor extends Actor {
  wait(minutes: number): void;
}

/** Without `newId`, its ids follow from the seed, so that a scenario comes out the same every time. */
export function scriptedActor(
  options: { userId?: string; at?: Instant; seed?: string; newId?: () => string } = {},
): ScriptedActor {
  const { at = '2027-01-06T09:00:00.000Z', seed = 'sample' } = options;
  let nowMs = Date.parse(at);
  let count = 0;
  return {
    userId: options.userId ?? uuidV5('analyst', uuidV5.URL),
    now: () => new Date(nowMs),
    newId: options.newId ?? (() => uuidV5(`${seed}/${count++}`, uuidV5.URL)),
    wait: (minutes) => void (nowMs += minutes * MINUTE_MS),
  };
}

/** A consultancy's reference data. */
export interface Office extends Pick<IssueContext, 'consultancy' | 'templates' | 'equipment' | 'users'> {
  questionSets: WithId<QuestionSet>[];
}

export function sampleEquipment(actor: Actor, pumps = 8): WithId<Equipment>[] {
  const calibratedUntil = addDays(dayOf(actor.now()), 270);
  const items: Omit<Equipment, 'calibratedUntil'>[] = [
    ...Array.from({ length: pumps }, (_, index) => ({
      kind: 'pump' as const,
      ref: `P-${String(index + 1).padStart(2, '0')}`,
    })),
    { kind: 'microscope', ref: 'M-1' },
    { kind: 'graticule', ref: 'G-1', value: '100' },
  ];
  return items.map((item) => ({ ...item, id: actor.newId(), calibratedUntil, description: 'Sample data' }));
}

export const SAMPLE_ISSUER = { address: '1 Sample Street, Sampleton, SA1 1AA', accreditationNo: '0000' };

export function sampleOffice(actor: Actor, consultancy: Partial<Consultancy> = {}): Office {
  return {
    consultancy: {
      name: 'Sample Consultancy Ltd',
      ...SAMPLE_ISSUER,
      email: 'office@example.com',
      accreditedTypes: ['fourStage', 'dcu', 'background', 'leak', 'reassurance', 'personal'],
      method: 'hsg248',
      eightyPercentRule: false,
      ...consultancy,
    },
    templates: [],
    equipment: sampleEquipment(actor),
    users: [{ id: actor.userId, name: 'Sample Analyst', email: 'analyst@example.com', role: 'analyst', active: true }],
    questionSets: TEST_TYPES.map((type) => ({
      ...defaultQuestionSet(type, actor.now().toISOString()),
      id: actor.newId(),
    })),
  };
}

export function sampleAppointment(
  actor: Actor,
  details: Partial<Appointment> & Pick<Appointment, 'testType'>,
): WithId<Appointment> {
  return {
    id: actor.newId(),
    siteName: 'Sample Primary School',
    siteAddress: '12 Sample Road, Sampleton, SA2 3BB',
    client: 'Sample Borough Council',
    startsAt: actor.now().toISOString(),
    analystId: actor.userId,
    jobNumber: 'SAMPLE-1',
    ...details,
  };
}
