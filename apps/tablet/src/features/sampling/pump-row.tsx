import {
  driftPercent,
  formatTime,
  joined,
  runOf,
  runProgress,
  typedTime,
  volumeL,
  type Pump,
  type WithId,
} from '@airtest/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, Chip, Row } from '../../ui';
import { useHub } from '../hub/hub-context';
import { useMinute } from '../hub/use-minute';
import { RunMeter } from './run-meter';

/** `09:00 to 10:00 · 8 to 7.9 l/min · 477 l`. */
export function runSummary(pump: Pump): string {
  const { startAt, endAt, flowStartLpm, flowEndLpm } = pump;
  const run = runOf(pump);
  return [
    endAt ? `${typedTime(startAt)} to ${typedTime(endAt)}` : `From ${typedTime(startAt)}`,
    `${flowEndLpm && flowEndLpm !== flowStartLpm ? `${flowStartLpm} to ${flowEndLpm}` : flowStartLpm} l/min`,
    ...(run ? [`${volumeL(run)} l`] : []),
  ].join(' · ');
}

function Running({ pump }: { pump: WithId<Pump> }): ReactElement {
  const progress = runProgress(useHub().content, pump, useMinute());
  const { litres, need } = progress;
  const enough = need ? ` · Enough ${need.minutesLeft > 0 ? 'at' : 'since'} ${formatTime(need.at)}` : '';
  return <RunMeter progress={progress} words={`${litres} litres so far${enough}`} />;
}

interface PumpRowProps {
  pump: WithId<Pump>;
  onEdit(): void;
  onStop(): void;
}

export function PumpRow({ pump, onEdit, onStop }: PumpRowProps): ReactElement {
  const { content, readOnly } = useHub();
  const wearer = content.wearers.find(({ id }) => id === pump.wearerId);
  const run = runOf(pump);
  const drift = run && driftPercent(run);
  const running = !pump.endAt && !readOnly;
  const warning = drift ? `Drift ${drift}%` : pump.endAt && !run ? 'No end flow' : undefined;
  return (
    <Row
      title={joined([pump.equipmentRef, wearer?.name, pump.location])}
      subtitle={runSummary(pump)}
      onPress={readOnly ? undefined : onEdit}
      actions={running && <Button label="Stop" name={`Stop ${pump.equipmentRef}`} icon="stop" large onPress={onStop} />}
    >
      {(running || warning) && (
        <View style={styles.more}>
          {warning ? <Chip label={warning} tone="warn" icon="warning" /> : <Running pump={pump} />}
        </View>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ more: { marginTop: 8 } });
