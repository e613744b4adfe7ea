import { formatDayAndTime } from '@airtest/domain';
import type { Revision } from '@airtest/sync/api';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useStoreQuery, useWorkspace } from '../../data';
import { Button, Notice, useMoveOn } from '../../ui';
import { useJob } from '../diary/use-jobs';

/** For a certificate that did not pass: the visit that is booked to repeat the test, or the way to book one. */
export function NextAttemptNotice({ unpassed }: { unpassed: Revision }): ReactElement | null {
  const { sync } = useWorkspace();
  const { appointmentId, reportId, testId } = unpassed;
  const job = useJob(appointmentId);
  const booked = useStoreQuery(['bookedAfter', reportId], (store) => store.bookedAfter(reportId), ['appointment']);
  const moveOn = useMoveOn();
  const repeatedOnSite = job?.tests.some(({ test }) => test.previousAttempt?.reportId === reportId);
  if (booked === undefined || job === undefined || repeatedOnSite) return null;

  async function book(): Promise<void> {
    await sync.fetchJob(appointmentId);
    moveOn(() => router.push({ pathname: '/appointment/edit', params: { after: testId } }));
  }

  return booked ? (
    <Notice icon="calendar" title="Next attempt" message={formatDayAndTime(booked.startsAt)}>
      <Button label="Open its appointment" onPress={() => router.push(`/appointment/${booked.id}`)} />
    </Notice>
  ) : (
    <Notice tone="warn" title="This test did not pass">
      <Button label="Book the next attempt" onPress={book} />
    </Notice>
  );
}
