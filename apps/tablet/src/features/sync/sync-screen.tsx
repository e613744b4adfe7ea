import { unsentCount } from '@airtest/sync';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useWorkspace } from '../../data';
import { updates } from '../../platform/updates';
import { Button, Column, Group, Icon, Inline, Screen, Text, TONES } from '../../ui';
import { Activity } from './activity';
import { Conflicts } from './conflicts';
import { Flags } from './flags';
import { Held } from './held-work';
import { Refused } from './refused';
import { Rescue } from './rescue';
import { summarise } from './summary';
import { ClockNotice } from './sync-notices';
import { useReview } from './use-review';
import { useSyncReport, useSyncStatus } from './use-sync-status';

function StatusGroup(): ReactElement {
  const { sync, actor } = useWorkspace();
  const status = useSyncStatus();
  const { headline, outstanding, lastSync, icon, tone } = summarise(status, actor.now());
  const { problem } = status;
  const safety = unsentCount(status) > 0 ? 'Unsent work is saved on this device.' : 'All your work is on the server.';

  return (
    <Group padded>
      <Inline gap={16} wrap>
        <Icon name={icon} color={TONES[tone].ink} size={32} />
        <Column gap={2} grow style={{ minWidth: 200 }}>
          <Text variant="title" role="status">
            {[...new Set([headline, ...outstanding])].join(', ')}
          </Text>
          <Text color="muted">
            {lastSync}. {safety}
          </Text>
          {problem && <Text>{problem.message}</Text>}
        </Column>
        {problem?.kind === 'signIn' ? (
          <Button label="Sign in" variant="primary" onPress={() => router.push('/sign-in')} />
        ) : problem?.kind === 'upgrade' ? (
          <Button label="Restart the app" variant="primary" onPress={() => updates.restart()} />
        ) : (
          <Button label="Sync now" icon="sync" variant="primary" onPress={() => sync.syncNow()} />
        )}
      </Inline>
    </Group>
  );
}

export function SyncScreen(): ReactElement {
  const { sync } = useWorkspace();
  const status = useSyncStatus();
  const review = useReview();
  const report = useSyncReport();

  return (
    <Screen title="Sync log" back="/settings" onRefresh={() => sync.syncNow()}>
      {status.known && <StatusGroup />}
      <ClockNotice />
      {report && <Refused rejected={report.rejected} failedFiles={report.failedFiles} />}
      {review.data && <Flags flags={review.data.flags} onChange={review.refetch} />}
      {review.data && <Held review={review.data} onChange={review.refetch} />}
      {report && <Conflicts conflicts={report.conflicts} />}
      <Rescue />
      {report && <Activity log={report.log} />}
    </Screen>
  );
}
