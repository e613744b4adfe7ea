import { PURPOSE_NAMES, UNSAMPLED_NAMES, type Average, type Wearer, type WearerResult } from '@airtest/domain';
import type { ReactElement } from 'react';
import { Columns, Figure, Group, OutcomeChip } from '../../ui';

function AverageFigure({ label, average }: { label: string; average?: Average }): ReactElement {
  if (!average) return <Figure small label={label} value="–" />;
  const { lower, upper, limit } = average;
  const value = lower === upper ? lower : `${lower} to ${upper}`;
  return <Figure small label={label} value={value} unit="f/ml" note={`Limit ${limit} f/ml`} />;
}

export function WearerResults({ wearer, result }: { wearer: Wearer; result: WearerResult }): ReactElement {
  return (
    <Group
      padded
      title={wearer.name}
      action={<OutcomeChip outcome={result.outcome} />}
      note={`Purpose: ${PURPOSE_NAMES[wearer.purpose]}. Unsampled time: ${UNSAMPLED_NAMES[wearer.unsampled].toLowerCase()}.`}
    >
      <Columns min={190}>
        <AverageFigure label="4-hour average" average={result.fourHour} />
        <AverageFigure label="10-minute average" average={result.tenMinute} />
        <Figure
          small
          label="Air sampled"
          value={result.volumeL}
          unit="litres"
          note={`${result.sampledMinutes} minutes`}
        />
      </Columns>
    </Group>
  );
}
