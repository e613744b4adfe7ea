import { reportLink } from '../actions/starting';
import { defined, optionalText, requiredText } from '../actions/typed-text';
import type { TestType } from '../records/kinds';
import type { Appointment, Day, Report, ReportLink, Test, WithId } from '../records/types';
import { Refusal, type Actor, type Write } from '../records/writes';
import { dayOf, formatDay, formatTime, instantAt, parseDay, typedTime } from '../time';

/** A slip in the year would otherwise put a job where nobody looks. */
const YEARS_EITHER_WAY = 5;

/** When and who, as typed. */
export interface TypedSlot {
  date: string;
  time: string;
  analystId?: string;
}

export interface TypedAppointment extends TypedSlot {
  siteName: string;
  siteAddress: string;
  client: string;
  siteContact: string;
  jobNumber: string;
  notes: string;
  testType?: TestType;
  durationMin?: number;
  previousAttempt?: ReportLink;
}

export const typedSlot = ({ startsAt, analystId }: Appointment): TypedSlot => ({
  date: formatDay(startsAt),
  time: typedTime(startsAt),
  analystId,
});

export function typedAppointment(appointment: Appointment): TypedAppointment {
  const { siteName, siteAddress, client, testType, durationMin, previousAttempt } = appointment;
  const { notes = '', jobNumber = '', siteContact = '' } = appointment;
  return {
    siteName,
    siteAddress,
    client,
    testType,
    durationMin,
    previousAttempt,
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

/** A return to the site of `visit`, to repeat the test whose certificate did not pass. */
export function nextAttemptAt(visit: Appointment, unpassed: Report, day: Day): TypedAppointment {
  const { testType } = unpassed.snapshot.content.test;
  return { ...typedAppointment(visit), date: formatDay(day), testType, previousAttempt: reportLink(unpassed) };
}

/** The certificate that a new test follows. Only the first test of the booked type is that attempt. */
export function attemptBooked(visit: Appointment, testType: TestType, started: Test[]): ReportLink | undefined {
  const first = testType === visit.testType && !started.some((test) => test.testType === testType);
  return first ? visit.previousAttempt : undefined;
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
  const entered: Appointment = {
    siteName: requiredText(typed.siteName, 'siteName', 'Enter the name of the site.'),
    siteAddress: requiredText(typed.siteAddress, 'siteAddress', 'Enter the address of the site.', 'long'),
    client: requiredText(typed.client, 'client', 'Enter the client.'),
    siteContact: optionalText(typed.siteContact, 'siteContact'),
    testType: needed(typed.testType, 'Choose the type of test.', 'testType'),
    durationMin: typed.durationMin,
    previousAttempt: typed.previousAttempt,
    ...readSlot(typed, actor.now()),
    jobNumber: optionalText(typed.jobNumber, 'jobNumber'),
    notes: optionalText(typed.notes, 'notes', 'long'),
  };
  return appointmentWrite(defined({ ...existing, ...entered, id: existing?.id ?? actor.newId() }));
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

/** The same visit on another day, at the same time on the clock. */
export function copyAppointment(
  { previousAttempt: _, ...original }: WithId<Appointment>,
  day: Day,
  actor: Actor,
): Write<'appointment'> {
  const startsAt = instantAt(day, formatTime(original.startsAt));
  return setCancelled({ ...original, id: actor.newId(), startsAt }, false);
}

export function deleteAppointment(appointment: WithId<Appointment>, hasFinalisedTest: boolean): Write<'appointment'> {
  if (hasFinalisedTest) throw new Refusal('This appointment has a finalised test, so it cannot be deleted.');
  return { ...appointmentWrite(appointment), deleted: true };
}
