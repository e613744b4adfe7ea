import { OUTCOME_NAMES, type Outcome } from '@airtest/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, OUTCOME_LOOKS, RADIUS, Text, TONES, useColors } from '../../ui';

export function OutcomeBanner({ outcome, note }: { outcome: Outcome; note: string }): ReactElement {
  const colors = useColors();
  const { icon, tone } = OUTCOME_LOOKS[outcome];
  const { ink, soft } = TONES[tone];
  return (
    <View role="group" aria-label="Outcome" style={[styles.banner, { backgroundColor: colors[soft] }]}>
      <Icon name={icon} color={ink} size={44} />
      <View style={styles.words}>
        <Text variant="figure" color={tone === 'neutral' ? 'text' : ink}>
          {OUTCOME_NAMES[outcome]}
        </Text>
        <Text variant="caption">{note}</Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', alignItems: 'center', gap: 16, padding: 20, borderRadius: RADIUS.group },
  words: { flex: 1 },
});
