import { counted, formatDayAndTime } from '@airtest/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Group, Row } from '../../ui';
import { useUnfinishedBefore } from '../diary/use-jobs';

const END_OF_TIME = '9000-01-01';

/** A leaver's unfinished appointments, which nobody will attend until they are given to someone else. */
export function OpenJobs({ userId }: { userId: string }): ReactElement | null {
  const jobs = useUnfinishedBefore(END_OF_TIME)?.filter(({ appointment }) => appointment.analystId === userId);
  if (!jobs?.length) return null;
  return (
    <Group title={`${counted(jobs.length, 'appointment')} to reassign`}>
      {jobs.reverse().map(({ appointment: { id, siteName, startsAt } }) => (
        <Row
          key={id}
          title={siteName}
          subtitle={formatDayAndTime(startsAt)}
          icon="warning"
          iconColor="warn"
          onPress={() => router.push(`/appointment/${id}`)}
        />
      ))}
    </Group>
  );
}
