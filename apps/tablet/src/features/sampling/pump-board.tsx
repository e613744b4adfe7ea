import { formatTime, runProgress, TEST_TYPE_NAMES, type RunProgress } from '@airtest/domain';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, Column, Columns, Empty, Figure, goBack, Group, Screen, Text, useLayout } from '../../ui';
import { NotHeld } from '../hub/not-held';
import { useMinute } from '../hub/use-minute';
import { useVisit } from '../visit/use-visit';
import { RunMeter } from './run-meter';
import { runningPumps, type RunningPump } from './running-pumps';
import { StopSheet } from './stop-sheet';

const CARD_PX = 340;
/** Sorts after any instant. */
const NEVER = '9';

/** Every running pump of a visit, whichever test it belongs to, with the first to have enough at the top. */
export function PumpBoard(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { width } = useLayout();
  const visit = useVisit(id);
  const now = useMinute();
  const [stoppingId, setStoppingId] = useState<string>();
  if (!visit) return <NotHeld loading={visit === undefined} />;

  const running = runningPumps(visit)
    .map((each) => ({ ...each, progress: runProgress(each.content, each.pump, now) }))
    .sort((a, b) => (a.progress.need?.at ?? NEVER).localeCompare(b.progress.need?.at ?? NEVER));
  const stopping = running.find(({ pump }) => pump.id === stoppingId);
  const across = Math.min(running.length > 4 ? 3 : 2, Math.max(1, Math.floor(width / CARD_PX)));
  const back = `/appointment/${id}`;

  return (
    <Screen
      title="Pump board"
      subtitle={visit.job.appointment.siteName}
      back={back}
      width="wide"
      actions={
        <Text variant="title" color="muted" tabular>
          {formatTime(now)}
        </Text>
      }
    >
      {running.length === 0 ? (
        <Empty icon="pump" title="No pump is running" message="Each pump that you start on this visit shows here.">
          <Button label="Done" variant="primary" onPress={() => goBack(back)} />
        </Empty>
      ) : (
        <View style={styles.grid}>
          {running.map((each) => (
            <View key={each.pump.id} style={[styles.cell, { width: `${100 / across}%` }]}>
              <PumpCard {...each} onStop={() => setStoppingId(each.pump.id)} />
            </View>
          ))}
        </View>
      )}
      {stopping && <StopSheet {...stopping} onClose={() => setStoppingId(undefined)} />}
    </Screen>
  );
}

function standing({ need, minutes }: RunProgress): string {
  if (!need) return `Running for ${minutes} min`;
  return need.minutesLeft === 0
    ? `It has its ${need.litres} litres`
    : `Needs ${need.litres} litres: ${need.minutesLeft} min to go`;
}

function PumpCard({
  content,
  pump,
  progress,
  onStop,
}: RunningPump & { progress: RunProgress; onStop(): void }): ReactElement {
  const { litres, need } = progress;
  const ready = need?.minutesLeft === 0;
  const wearer = content.wearers.find(({ id }) => id === pump.wearerId);
  return (
    <View role="group" aria-label={`Pump ${pump.equipmentRef}`}>
      <Group padded>
        <Column gap={2}>
          <Text variant="title" numberOfLines={1}>{`${pump.equipmentRef} · ${wearer?.name ?? pump.location}`}</Text>
          <Text variant="caption" color="muted" numberOfLines={1}>
            {`${TEST_TYPE_NAMES[content.test.testType]} · from ${formatTime(pump.startAt)} · ${pump.flowStartLpm} l/min`}
          </Text>
        </Column>
        <Columns min={120}>
          <Figure label="So far" value={litres} unit="litres" />
          {need && <Figure label="Enough at" value={formatTime(need.at)} color={ready ? 'accent' : undefined} />}
        </Columns>
        <RunMeter progress={progress} words={standing(progress)} />
        <Button
          label="Stop"
          name={`Stop ${pump.equipmentRef}`}
          icon="stop"
          large
          variant={ready ? 'primary' : 'secondary'}
          onPress={onStop}
        />
      </Group>
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -8 },
  cell: { padding: 8 },
});
