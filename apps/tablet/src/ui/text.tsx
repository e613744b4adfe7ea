import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { TYPE, useColors, type ColorName } from './theme';

interface TextProps extends NativeTextProps {
  variant?: keyof typeof TYPE;
  color?: ColorName;
  align?: 'center' | 'right';
  /** Digits of one width, for times and columns of numbers. */
  tabular?: boolean;
  /** The level at which a screen reader lists it as a heading. */
  heading?: 1 | 2 | 3;
}

export function Text({
  variant = 'body',
  color = 'text',
  align,
  tabular,
  heading,
  style,
  ...rest
}: TextProps): ReactElement {
  const colors = useColors();
  return (
    <NativeText
      {...(heading && { role: 'heading', 'aria-level': heading })}
      {...rest}
      style={[styles[variant], { color: colors[color] }, align && styles[align], tabular && styles.tabular, style]}
    />
  );
}

const styles = StyleSheet.create({
  ...TYPE,
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
  tabular: { fontVariant: ['tabular-nums'] },
});
