import { counted, formatTime, runProgress, type Pump, type TestContent, type WithId } from '@airtest/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Column, Icon, IconButton, makeStyles, RADIUS, SIZE, Text, Touchable } from '../../ui';
import { useMinute } from '../hub/use-minute';
import { useVisit, type Visit } from '../visit/use-visit';

export interface RunningPump {
  content: TestContent;
  pump: WithId<Pump>;
}

export const runningPumps = ({ standing }: Visit): RunningPump[] =>
  standing
    .filter(({ reports }) => reports.length === 0)
    .flatMap(({ content }) => content.pumps.filter(({ endAt }) => !endAt).map((pump) => ({ content, pump })));

/** The way to the pump board, for as long as any of the visit's pumps is running. */
export function RunningPumps({
  appointmentId,
  compact,
}: {
  appointmentId: string;
  compact?: boolean;
}): ReactElement | null {
  const styles = useStyles();
  const visit = useVisit(appointmentId);
  const now = useMinute();
  const running = visit ? runningPumps(visit) : [];
  if (running.length === 0) return null;

  const open = (): void => router.push(`/pumps/${appointmentId}`);
  const title = `${counted(running.length, 'pump')} running`;
  if (compact) return <IconButton icon="pump" label={title} variant="secondary" onPress={open} />;

  const needs = running.flatMap(({ content, pump }) => runProgress(content, pump, now).need ?? []);
  const ready = needs.filter(({ minutesLeft }) => minutesLeft === 0).length;
  const [soonest] = needs.map(({ at }) => at).sort();
  return (
    <Touchable feedback="dim" onPress={open} style={styles.link}>
      <Icon name="pump" color="accent" />
      <Column gap={0} grow>
        <Text variant="headline" color="accent">
          {title}
        </Text>
        {soonest && (
          <Text variant="caption" color="accent">
            {ready > 0 ? `${ready} can be stopped` : `Enough at ${formatTime(soonest)}`}
          </Text>
        )}
      </Column>
    </Touchable>
  );
}

const useStyles = makeStyles((colors) => ({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: SIZE.main,
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderRadius: RADIUS.control,
    backgroundColor: colors.accentSoft,
  },
}));
