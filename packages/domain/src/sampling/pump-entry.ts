import type { Correctable } from '../actions/failing-counts';
import { savePump, type PumpForm } from '../actions/pumps';
import type { TestContent } from '../records/content';
import type { Day, Equipment, Instant, Pump, WithId } from '../records/types';
import { Refusal, unlessRefused, type Actor, type Write } from '../records/writes';
import { dayOf, endDayAfter, formatDay, instantAt, minutesBetween, parseDay, typedTime, wholeMinute } from '../time';

/** A pump run as it stands in its form. An empty start is now, an empty end is still running. */
export interface PumpEntry extends Required<Omit<PumpForm, 'id' | 'correctionReason'>> {
  id?: string;
  /** Empty for today. */
  startDay: string;
  /** Empty for the start's day, or the next when the run passes midnight. */
  endDay: string;
}

/** The end's day needs typing only where the time alone would be read as another. */
function typedEnd(startAt: Instant, endAt: Instant | Date): Pick<PumpEntry, 'endAt' | 'endDay'> {
  return { endAt: typedTime(endAt), endDay: dayOf(startAt) === dayOf(endAt) ? '' : formatDay(endAt) };
}

export function pumpEntry(pump: Partial<WithId<Pump>>): PumpEntry {
  const { id, startAt, endAt } = pump;
  return {
    id,
    equipmentId: pump.equipmentId ?? '',
    wearerId: pump.wearerId ?? '',
    location: pump.location ?? '',
    task: pump.task ?? '',
    startAt: startAt ? typedTime(startAt) : '',
    startDay: startAt ? formatDay(startAt) : '',
    ...(startAt && endAt ? typedEnd(startAt, endAt) : { endAt: '', endDay: '' }),
    flowStartLpm: pump.flowStartLpm ?? '',
    flowEndLpm: pump.flowEndLpm ?? '',
    driftComment: pump.driftComment ?? '',
  };
}

/** A running pump's entry, ending now. */
export const stoppingEntry = (pump: WithId<Pump>, now: Date): PumpEntry => ({
  ...pumpEntry(pump),
  ...typedEnd(pump.startAt, now),
});

const startDayOf = ({ startDay }: PumpEntry, now: Date): Day =>
  startDay.trim() ? parseDay(startDay, 'startDay') : dayOf(now);

const startOf = (entry: PumpEntry, now: Date): Instant =>
  entry.startAt.trim() ? instantAt(startDayOf(entry, now), entry.startAt, 'startAt') : wholeMinute(now);

const endDayOf = (entry: PumpEntry, now: Date): Day =>
  entry.endDay.trim() ? parseDay(entry.endDay, 'endDay') : endDayAfter(startOf(entry, now), entry.endAt, 'endAt');

/** The days on which the two times will be read, as far as they can be told yet. */
export const entryDays = (entry: PumpEntry, now: Date): { start?: Day; end?: Day } => ({
  start: unlessRefused(() => startDayOf(entry, now)),
  end: unlessRefused(() => endDayOf(entry, now)),
});

export function entryTimes(entry: PumpEntry, now: Date): Pick<Pump, 'startAt' | 'endAt'> {
  const [start, end] = [entry.startAt.trim(), entry.endAt.trim()];
  if (!start && (end || entry.startDay.trim()))
    throw new Refusal('Give the time at which the pump started.', 'startAt');
  const startAt = startOf(entry, now);
  if (!end) {
    if (entry.flowEndLpm.trim()) throw new Refusal('Give the time at which the pump stopped.', 'endAt');
    return { startAt };
  }
  return { startAt, endAt: instantAt(endDayOf(entry, now), end, 'endAt') };
}

export function savePumpEntry(
  content: TestContent,
  entry: PumpEntry & Correctable,
  register: WithId<Equipment>[],
  actor: Actor,
): Write[] {
  const { endAt, ...form } = entry;
  return savePump(content, { ...form, ...entryTimes(entry, actor.now()) }, register, actor);
}

/** A time that has not come yet is nearly always a wrong date, as when a night's run is typed after midnight. */
export const isAhead = (at: Instant | undefined, now: Date): boolean => !!at && minutesBetween(now, at) > 1;
