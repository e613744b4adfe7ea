import type { RunProgress } from '@airtest/domain';
import type { ReactElement } from 'react';
import { Column, Progress, Text } from '../../ui';

/** How near a running pump is to having enough air. */
export function RunMeter({ progress, words }: { progress: RunProgress; words: string }): ReactElement {
  const { litres, need } = progress;
  const ready = need?.minutesLeft === 0;
  return (
    <Column gap={6}>
      {need && <Progress label="Air sampled" value={ready ? 1 : Number(litres) / Number(need.litres)} />}
      <Text variant={ready ? 'label' : 'caption'} color={ready ? 'accent' : 'muted'} tabular>
        {words}
      </Text>
    </Column>
  );
}
