import { addDays, dayOf, mondayOf, startOfDay, type Day, type RecordType } from '@airtest/domain';
import type { Job } from '@airtest/sync';
import { queryOf, recordsRead, type StoreRead } from '../../data/store-queries';
import type { Workspace } from '../../data/workspace';

export type DiaryView = 'day' | 'week' | 'team';

export const VIEW_KEY = 'diaryView';
export const JOB_PARTS: RecordType[] = ['appointment', 'test', 'report'];

export const lastViewRead: StoreRead<DiaryView> = {
  key: [VIEW_KEY],
  read: async ({ device }) => (await device.get<DiaryView>(VIEW_KEY)) ?? 'day',
  changedBy: [],
};

/** The jobs on a run of days, in time order, deleted ones among them. */
export const jobsRead = (first: Day, days: number): StoreRead<Job[]> => ({
  key: ['diary', first, days],
  read: (store) => store.diary(startOfDay(first), startOfDay(addDays(first, days)), { hidden: true }),
  changedBy: JOB_PARTS,
});

export const weekRead = (anyDay: Day): StoreRead<Job[]> => jobsRead(mondayOf(anyDay), 7);

export const unfinishedRead = (before: Day): StoreRead<Job[]> => ({
  key: ['unfinished', before],
  read: (store) => store.unfinishedBefore(startOfDay(before)),
  changedBy: JOB_PARTS,
});

/** Reads what today's diary shows, so that it is drawn once and not again as each answer comes in. */
export function readDiaryAhead({ store, queries }: Workspace): Promise<unknown> {
  const today = dayOf(new Date());
  const reads: StoreRead<unknown>[] = [
    lastViewRead,
    weekRead(today),
    unfinishedRead(today),
    recordsRead('consultancy'),
  ];
  return Promise.all(reads.map((read) => queries.prefetchQuery(queryOf(store, read))));
}
