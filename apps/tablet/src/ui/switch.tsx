import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from './text';
import { makeStyles, RADIUS, SIZE } from './theme';
import { Touchable } from './touchable';

interface SwitchProps {
  label: string;
  hint?: string;
  error?: string;
  value: boolean | undefined;
  onChange(value: boolean): unknown;
  disabled?: boolean;
}

/** The whole line is the target, since a bare switch is too small for a glove. */
export function Switch({ label, hint, error, value = false, onChange, disabled }: SwitchProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={disabled}
      feedback="dim"
      onPress={() => onChange(!value)}
      style={styles.line}
    >
      <View style={styles.words}>
        <Text>{label}</Text>
        {error || hint ? (
          <Text variant="caption" color={error ? 'fail' : 'muted'}>
            {error ?? hint}
          </Text>
        ) : null}
      </View>
      <View style={[styles.track, value && styles.trackOn]}>
        <View style={[styles.thumb, value && styles.thumbOn]} />
      </View>
    </Touchable>
  );
}

const useStyles = makeStyles((colors) => ({
  line: { flexDirection: 'row', alignItems: 'center', gap: 16, minHeight: SIZE.target },
  words: { flex: 1 },
  track: { width: 52, height: 32, padding: 4, borderRadius: RADIUS.round, backgroundColor: colors.line },
  trackOn: { backgroundColor: colors.accent, alignItems: 'flex-end' },
  thumb: { width: 24, height: 24, borderRadius: RADIUS.round, backgroundColor: colors.muted },
  thumbOn: { backgroundColor: colors.onAccent },
}));
