import type { TestType } from '../records/kinds';
import { typedText } from '../records/typed-text';
import type { Appointment, Day, WithId } from '../records/types';
import { Refusal, type Actor, type Write } from '../records/writes';
import { dayOf, formatDay, formatTime, instantAt, parseDay, typedTime } from '../time';

export const APPOINTMENT_TEXT_MAX = {
  siteName: 200,
  siteAddress: 500,
  client: 200,
  jobNumber: 60,
  siteContact: 200,
  notes: 4000,
} as const;

/** A slip in the year would otherwise put a job where nobody looks. */
const YEARS_EITHER_WAY = 5;

/** When and who, as typed. */
export interface TypedSlot {
  date: string;
  time: string;
  analystId?: string;
}

export interface TypedAppointment extends TypedSlot, Record<keyof typeof APPOINTMENT_TEXT_MAX, string> {
  testType?: TestType;
  durationMin?: number;
}

export const typedSlot = ({ startsAt, analystId }: Appointment): TypedSlot => ({
  date: formatDay(startsAt),
  time: typedTime(startsAt),
  analystId,
});

export function typedAppointment(appointment: Appointment): TypedAppointment {
  const { siteName, siteAddress, client, testType, durationMin } = appointment;
  const { notes = '', jobNumber = '', siteContact = '' } = appointment;
  return {
    siteName,
    siteAddress,
    client,
    testType,
    durationMin,
    notes,
    jobNumber,
    siteContact,
    ...typedSlot(appointment),
  };
}

export function blankAppointment(day: Day, analystId?: string): TypedAppointment {
  const words = { siteName: '', siteAddress: '', client: '', notes: '', jobNumber: '', siteContact: '' };
  return { ...words, date: formatDay(day), time: '09:00', analystId };
}

function needed<T>(value: T | undefined, message: string, field: keyof TypedAppointment): T {
  if (!value) throw new Refusal(message, field);
  return value;
}

export function readSlot(typed: TypedSlot, now: Date): Pick<Appointment, 'startsAt' | 'analystId'> {
  const day = parseDay(needed(typed.date.trim(), 'Enter the date.', 'date'), 'date');
  if (Math.abs(parseInt(day) - parseInt(dayOf(now))) > YEARS_EITHER_WAY)
    throw new Refusal(`Check the year: ${formatDay(day)} is more than ${YEARS_EITHER_WAY} years away.`, 'date');
  return {
    startsAt: instantAt(day, typed.time, 'time'),
    analystId: needed(typed.analystId, 'Choose who will attend.', 'analystId'),
  };
}

/** Books a visit, or changes `existing`. Fields are checked in the order of the form. */
export function saveAppointment(
  typed: TypedAppointment,
  actor: Actor,
  existing?: WithId<Appointment>,
): Write<'appointment'> {
  const text = (field: keyof typeof APPOINTMENT_TEXT_MAX): string =>
    typedText(typed[field], APPOINTMENT_TEXT_MAX[field], field);
  const required = {
    siteName: needed(text('siteName'), 'Enter the name of the site.', 'siteName'),
    siteAddress: needed(text('siteAddress'), 'Enter the address of the site.', 'siteAddress'),
    client: needed(text('client'), 'Enter the client.', 'client'),
    testType: needed(typed.testType, 'Choose the type of test.', 'testType'),
    ...readSlot(typed, actor.now()),
  };
  const optional = {
    siteContact: text('siteContact'),
    jobNumber: text('jobNumber'),
    notes: text('notes'),
    durationMin: typed.durationMin,
  };
  const { id = actor.newId(), ...before } = existing ?? {};
  const kept = Object.entries(before).filter(([field]) => !(field in optional));
  const given = Object.entries(optional).filter(([, value]) => value);
  return { type: 'appointment', id, data: { ...Object.fromEntries([...kept, ...given]), ...required } };
}

/** The appointment as it stands. Written after a change, it undoes that change. */
export const appointmentWrite = ({ id, ...data }: WithId<Appointment>): Write<'appointment'> => ({
  type: 'appointment',
  id,
  data,
});

export function moveAppointment(
  appointment: WithId<Appointment>,
  typed: TypedSlot,
  actor: Actor,
): Write<'appointment'> {
  return appointmentWrite({ ...appointment, ...readSlot(typed, actor.now()) });
}

export function setCancelled(
  { cancelled: _, ...appointment }: WithId<Appointment>,
  cancelled: boolean,
): Write<'appointment'> {
  return appointmentWrite({ ...appointment, ...(cancelled && { cancelled }) });
}

/** The same visit at the same time on the clock, on each of these days. */
export function copyAppointment(
  original: WithId<Appointment>,
  days: readonly Day[],
  actor: Actor,
): Write<'appointment'>[] {
  if (days.length === 0) throw new Refusal('Choose at least one day.', 'days');
  return [...new Set(days)].sort().map((day) => {
    const startsAt = instantAt(day, formatTime(original.startsAt), 'days');
    return setCancelled({ ...original, id: actor.newId(), startsAt }, false);
  });
}

export function deleteAppointment(appointment: WithId<Appointment>, hasFinalisedTest: boolean): Write<'appointment'> {
  if (hasFinalisedTest) throw new Refusal('This appointment has a finalised test, so it cannot be deleted.');
  return { ...appointmentWrite(appointment), deleted: true };
}
