import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from './icon';
import { Inline } from './layout';
import { Text } from './text';
import { RADIUS, TONES, useColors, type Tone } from './theme';

const ICON_OF: Record<Tone, IconName> = {
  neutral: 'info',
  accent: 'info',
  pass: 'pass',
  warn: 'warning',
  fail: 'error',
};

interface NoticeProps {
  tone?: Tone;
  icon?: IconName;
  title?: string;
  message?: string;
  /** Buttons, under the message. */
  children?: ReactNode;
}

export function Notice({ tone = 'accent', icon, title, message, children }: NoticeProps): ReactElement {
  const colors = useColors();
  const { ink, soft } = TONES[tone];
  return (
    <View role={tone === 'fail' ? 'alert' : 'status'} style={[styles.notice, { backgroundColor: colors[soft] }]}>
      <Icon name={icon ?? ICON_OF[tone]} color={ink} />
      <View style={styles.words}>
        {title ? (
          <Text variant="headline" color={tone === 'neutral' ? 'text' : ink}>
            {title}
          </Text>
        ) : null}
        {message ? <Text style={styles.message}>{message}</Text> : null}
        {children && (
          <Inline wrap style={styles.buttons}>
            {children}
          </Inline>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: 12, padding: 16, borderRadius: RADIUS.group },
  words: { flex: 1, gap: 4 },
  message: { lineHeight: 22 },
  buttons: { marginTop: 4 },
});
