import { shownReport, type TestContent } from '@airtest/domain';
import type { Job, StoredTest } from '@airtest/sync';
import { useMemo } from 'react';
import { useJob } from '../diary/use-jobs';
import { useLiveTests } from '../hub/live-tests';

export interface Visit {
  job: Job;
  /** In the order in which they were started. */
  tests: StoredTest[];
  /** Without those that an amendment has replaced. */
  standing: StoredTest[];
}

/** A finalised test is what its certificate says, whatever has been edited since. */
export const shownContent = ({ content, reports }: StoredTest): TestContent =>
  shownReport(reports)?.snapshot.content ?? content;

export function useVisit(appointmentId: string): Visit | null | undefined {
  const job = useJob(appointmentId);
  const tests = useLiveTests(job?.tests.map(({ id }) => id));
  return useMemo(() => {
    if (!job) return job;
    const amended = new Set(job.tests.filter(({ amendedBy }) => amendedBy).map(({ id }) => id));
    return tests && { job, tests, standing: tests.filter(({ content }) => !amended.has(content.id)) };
  }, [job, tests]);
}
