import { formatTime, type RunProgress } from '@airtest/domain';
import type { ReactElement } from 'react';
import { Column, Progress, Text } from '../../ui';

function enoughWhen({ need, minutes }: RunProgress): string {
  if (!need) return `Running for ${minutes} min`;
  if (need.minutesLeft === 0) return `Has enough since ${formatTime(need.at)}`;
  return `Enough at ${formatTime(need.at)}, in ${need.minutesLeft} min`;
}

/** How near a running pump is to having enough air. */
export function RunMeter({ progress, lead }: { progress: RunProgress; lead?: string }): ReactElement {
  const { litres, need } = progress;
  const ready = need?.minutesLeft === 0;
  return (
    <Column gap={6}>
      {need && <Progress label="Air sampled" value={ready ? 1 : Number(litres) / Number(need.litres)} />}
      <Text variant={ready ? 'label' : 'caption'} color={ready ? 'accent' : 'muted'} tabular>
        {[lead, enoughWhen(progress)].filter(Boolean).join(' · ')}
      </Text>
    </Column>
  );
}
