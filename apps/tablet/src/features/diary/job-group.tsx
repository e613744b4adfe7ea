import type { Job } from '@airtest/sync';
import { useState, type ReactElement } from 'react';
import { useWorkspace } from '../../data';
import { Group, Row } from '../../ui';
import { useNames } from '../people/use-team';
import type { DeliveryOf } from './delivery';
import { JobRow } from './job-row';

interface JobGroupProps {
  title: string;
  jobs: Job[];
  dated?: boolean;
  deliveryOf: DeliveryOf;
  /** How many to show until more are asked for. */
  first?: number;
}

const PAGE = 30;

export function JobGroup({ title, jobs, dated, deliveryOf, first = PAGE }: JobGroupProps): ReactElement | null {
  const admin = useWorkspace().user.role === 'admin';
  const nameOf = useNames();
  const [shown, setShown] = useState(first);
  if (jobs.length === 0) return null;
  const more = Math.min(PAGE, jobs.length - shown);
  return (
    <Group title={title}>
      {jobs.slice(0, shown).map((job) => (
        <JobRow
          key={job.appointment.id}
          job={job}
          dated={dated}
          delivery={deliveryOf(job)}
          analyst={admin ? nameOf(job.appointment.analystId) : undefined}
        />
      ))}
      {more > 0 && (
        <Row
          title={shown ? `Show ${more} more` : `Show ${more}`}
          icon="down"
          color="accent"
          onPress={() => setShown(shown + PAGE)}
        />
      )}
    </Group>
  );
}
