import type { Appointment, Instant, WithId } from '../records/types';
import { addMinutes, formatTime, minuteOf } from '../time';
import { counted } from '../words';

/** How long a visit is taken to last when the office has not said. */
const ASSUMED_DURATION_MIN = 60;

type Slot = Pick<Appointment, 'startsAt' | 'analystId' | 'durationMin' | 'cancelled'> & { id?: string };

export const endOfVisit = ({
  startsAt,
  durationMin = ASSUMED_DURATION_MIN,
}: Pick<Slot, 'startsAt' | 'durationMin'>): Instant => addMinutes(startsAt, durationMin);

/** `09:00`, or `09:00 to 11:00` when the office has said how long it lasts. */
export const visitTimes = (visit: Pick<Slot, 'startsAt' | 'durationMin'>): string =>
  formatTime(visit.startsAt) + (visit.durationMin ? ` to ${formatTime(endOfVisit(visit))}` : '');

/** The other visits that need the same analyst at the same time. One may start as another ends. */
export function clashesWith<T extends WithId<Slot>>(slot: Slot, others: readonly T[]): T[] {
  if (slot.cancelled) return [];
  return others.filter(
    (other) =>
      other.analystId === slot.analystId &&
      other.id !== slot.id &&
      !other.cancelled &&
      minuteOf(other.startsAt) < minuteOf(endOfVisit(slot)) &&
      minuteOf(slot.startsAt) < minuteOf(endOfVisit(other)),
  );
}

/** `45 minutes`, `2 hours`, `1 hour 30 minutes`. */
export function formatDuration(totalMin: number): string {
  const part = (count: number, unit: string): string => (count ? counted(count, unit) : '');
  return `${part(Math.floor(totalMin / 60), 'hour')} ${part(totalMin % 60, 'minute')}`.trim();
}
