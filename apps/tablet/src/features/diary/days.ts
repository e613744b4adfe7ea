import { addDays, formatDayAs, mondayOf, startOfDay, type Day } from '@airtest/domain';
import type { Job } from '@airtest/sync';

export interface DiaryDay {
  day: Day;
  jobs: Job[];
  deleted: Job[];
}

/** The seven days of this day's week, each with its jobs. */
export function weekOf(anyDay: Day, jobs: readonly Job[]): DiaryDay[] {
  const monday = mondayOf(anyDay);
  return Array.from({ length: 7 }, (_, offset) => {
    const day = addDays(monday, offset);
    const from = Date.parse(startOfDay(day));
    const to = Date.parse(startOfDay(addDays(day, 1)));
    const within = (at: number): boolean => at >= from && at < to;
    const all = jobs.filter(({ appointment }) => within(Date.parse(appointment.startsAt)));
    return { day, jobs: all.filter(({ hidden }) => !hidden), deleted: all.filter(({ hidden }) => hidden) };
  });
}

export const dayHeading = (day: Day, today: Day): string =>
  `${formatDayAs(day, 'cccc d LLLL')}${day === today ? ', today' : ''}`;

/** `4 to 10 January 2027`. */
export function weekHeading(anyDay: Day): string {
  const monday = mondayOf(anyDay);
  const sunday = addDays(monday, 6);
  const oneMonth = monday.slice(0, 7) === sunday.slice(0, 7);
  return `${formatDayAs(monday, oneMonth ? 'd' : 'd LLLL')} to ${formatDayAs(sunday, 'd LLLL yyyy')}`;
}
