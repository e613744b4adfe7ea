import type { Day } from '@airtest/domain';
import type { Job } from '@airtest/sync';
import { useStoreQuery, useStoreRead } from '../../data';
import { JOB_PARTS, jobsRead, unfinishedRead } from './reads';

export const useJobs = (first: Day, days: number): Job[] | undefined => useStoreRead(jobsRead(first, days));

export const useUnfinishedBefore = (day: Day): Job[] | undefined => useStoreRead(unfinishedRead(day));

export const useJob = (id: string): Job | null | undefined =>
  useStoreQuery(['appointment-job', id], async (store) => (await store.job(id)) ?? null, JOB_PARTS);
