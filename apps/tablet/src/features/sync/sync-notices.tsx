import { counted, DAY_MIN, formatDay, MINUTE_MS } from '@airtest/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useWorkspace } from '../../data';
import { Button, Notice } from '../../ui';
import { useReview } from './use-review';
import { useSyncStatus } from './use-sync-status';

function span(ms: number): string {
  const minutes = Math.round(Math.abs(ms) / MINUTE_MS);
  if (minutes < 120) return counted(minutes, 'minute');
  return minutes < 2 * DAY_MIN
    ? counted(Math.round(minutes / 60), 'hour')
    : counted(Math.round(minutes / DAY_MIN), 'day');
}

export function ClockNotice(): ReactElement | null {
  const { clockAheadMs } = useSyncStatus();
  if (clockAheadMs === undefined) return null;
  return (
    <Notice
      tone="warn"
      icon="clock"
      title={`This device’s clock is ${span(clockAheadMs)} ${clockAheadMs > 0 ? 'fast' : 'slow'}`}
      message="Pump times and signatures are taken from it. Set the date and time to automatic in the device’s settings."
    />
  );
}

/** What sync has to tell this user without being asked. Usually nothing. */
export function SyncNotices(): ReactElement {
  const { sync } = useWorkspace();
  const { lostJobs } = useSyncStatus();
  const review = useReview().data;
  const raised = review ? review.flags.length + review.held.length : 0;

  return (
    <>
      <ClockNotice />
      {lostJobs.length > 0 && (
        <Notice
          tone="warn"
          icon="people"
          title={`The office has given ${lostJobs.length === 1 ? 'a job' : `${lostJobs.length} jobs`} to a colleague`}
          message={`${lostJobs.map(({ siteName, startsAt }) => `${siteName}, ${formatDay(startsAt)}`).join('; ')}. Anything that you recorded is kept and passed on.`}
        >
          <Button label="Dismiss" onPress={() => sync.dismissLostJobs()} />
        </Notice>
      )}
      {raised > 0 && (
        <Notice tone="warn" title={`${counted(raised, 'matter')} for an admin to review`}>
          <Button label="Review" onPress={() => router.push('/settings/sync')} />
        </Notice>
      )}
    </>
  );
}
