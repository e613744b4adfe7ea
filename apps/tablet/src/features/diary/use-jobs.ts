import { addDays, startOfDay, type Day, type RecordType } from '@airtest/domain';
import type { Job } from '@airtest/sync';
import { useStoreQuery } from '../../data';

const JOB_PARTS: RecordType[] = ['appointment', 'test', 'report'];

/** The jobs on a run of days, in time order, deleted ones among them. */
export function useJobs(first: Day, days: number): Job[] | undefined {
  return useStoreQuery(
    ['diary', first, days],
    (store) => store.diary(startOfDay(first), startOfDay(addDays(first, days)), { hidden: true }),
    JOB_PARTS,
  );
}

export function useUnfinishedBefore(day: Day): Job[] | undefined {
  return useStoreQuery(['unfinished', day], (store) => store.unfinishedBefore(startOfDay(day)), JOB_PARTS);
}

export function useJob(id: string): Job | null | undefined {
  return useStoreQuery(['appointment-job', id], async (store) => (await store.job(id)) ?? null, JOB_PARTS);
}
