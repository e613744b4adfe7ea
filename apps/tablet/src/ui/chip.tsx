import { OUTCOME_NAMES, type Outcome } from '@airtest/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { RADIUS, SIZE, TONES, useColors, type Tone } from './theme';
import { Touchable } from './touchable';

export interface ChipProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  /** Makes it a full-size target: a filter or a suggestion. */
  onPress?: () => unknown;
  selected?: boolean;
  tabIndex?: ViewProps['tabIndex'];
}

export function Chip({ label, tone = 'neutral', icon, onPress, selected, tabIndex }: ChipProps): ReactElement {
  const colors = useColors();
  const ink = selected ? 'onAccent' : onPress && tone === 'neutral' ? 'text' : TONES[tone].ink;
  const ground = { backgroundColor: colors[selected ? 'accent' : TONES[tone].soft] };
  const content = (
    <>
      {icon && <Icon name={icon} color={ink} size={16} />}
      <Text variant="label" color={ink} style={styles.label}>
        {label}
      </Text>
    </>
  );
  return onPress ? (
    <Touchable
      aria-pressed={selected}
      tabIndex={tabIndex}
      feedback="dim"
      onPress={onPress}
      style={[styles.chip, styles.target, ground]}
    >
      {content}
    </Touchable>
  ) : (
    // The outer row keeps the chip at its own width in a column, without losing its centring in a row.
    <View style={styles.hug}>
      <View style={[styles.chip, ground]}>{content}</View>
    </View>
  );
}

type Look = { tone: Tone; icon: IconName };

export const OUTCOME_LOOKS: Record<Outcome, Look> = {
  pass: { tone: 'pass', icon: 'pass' },
  fail: { tone: 'fail', icon: 'fail' },
  inconclusive: { tone: 'warn', icon: 'warning' },
  'n/a': { tone: 'neutral', icon: 'info' },
};

export function OutcomeChip({ outcome, label }: { outcome: Outcome; label?: string }): ReactElement {
  return <Chip label={label ?? OUTCOME_NAMES[outcome]} {...OUTCOME_LOOKS[outcome]} />;
}

/** Green is kept for a pass, so a completed visit, which may have failed, is not green. */
const STATUSES = {
  scheduled: { label: 'Scheduled', tone: 'neutral', icon: 'clock' },
  inProgress: { label: 'In progress', tone: 'accent', icon: 'current' },
  completed: { label: 'Completed', tone: 'neutral', icon: 'check' },
  cancelled: { label: 'Cancelled', tone: 'neutral', icon: 'cancelled' },
  draft: { label: 'Draft', tone: 'accent', icon: 'edit' },
  readyToReport: { label: 'Ready to report', tone: 'accent', icon: 'document' },
  finalised: { label: 'Finalised', tone: 'neutral', icon: 'lock' },
} satisfies Record<string, Look & { label: string }>;

/** The status of an appointment or of a test. */
export function StatusChip({ status }: { status: keyof typeof STATUSES }): ReactElement {
  return <Chip {...STATUSES[status]} />;
}

const styles = StyleSheet.create({
  hug: { flexDirection: 'row', maxWidth: '100%' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: 5,
    paddingHorizontal: 10,
    paddingVertical: 4,
    borderRadius: RADIUS.round,
  },
  target: { minHeight: SIZE.target, maxWidth: '100%', paddingHorizontal: 16, outlineOffset: 2 },
  label: { flexShrink: 1, minWidth: 0 },
});
