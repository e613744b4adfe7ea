import type { Job } from '@airtest/sync';
import type { ReactElement } from 'react';
import { useWorkspace } from '../../data';
import { Chip, OutcomeChip, StatusChip } from '../../ui';

/** A job's status, whether an amendment is waiting to be issued, and each outcome among its certificates that have not been amended. */
export function JobChips({ job }: { job: Job }): ReactElement {
  const { user } = useWorkspace();
  if (job.hidden) return <Chip label="Deleted" icon="delete" />;
  if (user.role !== 'admin' && job.appointment.analystId !== user.id)
    return <Chip label="Reassigned" icon="person" tone="warn" />;
  const outcomes = new Set(job.tests.flatMap(({ outcome, amendedBy }) => (outcome && !amendedBy ? [outcome] : [])));
  const amending = job.tests.some(({ test, reports }) => test.amends && reports.length === 0);
  return (
    <>
      <StatusChip status={job.status} />
      {amending && <Chip label="Amendment" tone="accent" icon="edit" />}
      {[...outcomes].map((outcome) => outcome !== 'n/a' && <OutcomeChip key={outcome} outcome={outcome} />)}
    </>
  );
}
