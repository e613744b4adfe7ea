import {
  addDays,
  clashesWith,
  DAY_MS,
  dayOf,
  formatDay,
  readSlot,
  unlessRefused,
  visitTimes,
  type Appointment,
  type Day,
  type TypedSlot,
  type WithId,
} from '@airtest/domain';
import type { ReactElement } from 'react';
import { Notice } from '../../ui';
import { useJobs } from '../diary/use-jobs';
import { useNames } from '../people/use-team';

type Visit = Partial<Pick<WithId<Appointment>, 'id' | 'durationMin' | 'cancelled'>>;

/** What the visit would clash with, if it were at the typed slot. */
export function useClashes(typed: TypedSlot, visit: Visit): WithId<Appointment>[] {
  const slot = unlessRefused(() => readSlot(typed, new Date()));
  const near = useAppointmentsRound([dayOf(slot?.startsAt ?? new Date())]);
  return slot ? clashesWith({ ...visit, ...slot }, near) : [];
}

/** The appointments on and between these days, and a day either side for night shifts. */
export function useAppointmentsRound(days: readonly [Day, ...Day[]]): WithId<Appointment>[] {
  const sorted = [...days].sort();
  const span = (Date.parse(sorted.at(-1)!) - Date.parse(sorted[0]!)) / DAY_MS;
  return (useJobs(addDays(sorted[0]!, -1), span + 3) ?? []).flatMap((job) => (job.hidden ? [] : [job.appointment]));
}

export function ClashNotice({ clashes }: { clashes: WithId<Appointment>[] }): ReactElement | null {
  const nameOf = useNames();
  const [first] = clashes;
  if (!first) return null;
  const lines = clashes.map((other) => `${other.siteName}, ${formatDay(other.startsAt)}, ${visitTimes(other)}`);
  return (
    <Notice tone="warn" title={`Clash: ${nameOf(first.analystId)} is already booked`} message={lines.join('\n')} />
  );
}
