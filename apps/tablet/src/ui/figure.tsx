import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from './text';
import { makeStyles, RADIUS, type ColorName } from './theme';

interface FigureProps {
  label: string;
  value: string;
  unit?: string;
  note?: string;
  color?: ColorName;
  small?: boolean;
}

export function Figure({ label, value, unit, note, color, small }: FigureProps): ReactElement {
  return (
    <View role="group" aria-label={label}>
      <Text variant="caption" color="muted">
        {label}
      </Text>
      <Text variant={small ? 'title' : 'figure'} color={color} tabular>
        {value}
        {unit ? (
          <Text variant={small ? 'caption' : 'body'} color="muted" style={{ letterSpacing: 0 }}>{` ${unit}`}</Text>
        ) : null}
      </Text>
      {note ? (
        <Text variant="caption" color="muted">
          {note}
        </Text>
      ) : null}
    </View>
  );
}

interface ProgressProps {
  label: string;
  /** From 0 to 1. */
  value: number;
}

export function Progress({ label, value }: ProgressProps): ReactElement {
  const styles = useStyles();
  const percent = Math.round(Math.min(1, Math.max(0, value || 0)) * 100);
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.bar, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  track: { height: 8, borderRadius: RADIUS.round, backgroundColor: colors.fill, overflow: 'hidden' },
  bar: { height: 8, borderRadius: RADIUS.round, backgroundColor: colors.accent },
}));
