import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type ViewProps } from 'react-native';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { RADIUS, SIZE, useColors, type ColorName } from './theme';
import { Touchable } from './touchable';
import { useAction } from './use-action';

const VARIANTS = {
  primary: { ink: 'onAccent', ground: 'accent' },
  secondary: { ink: 'accent', ground: 'accentSoft' },
  plain: { ink: 'accent', ground: undefined },
  destructive: { ink: 'fail', ground: 'failSoft' },
} as const;

export interface ButtonProps {
  label: string;
  /** While a returned promise runs, the button is busy and ignores taps. A rejection is shown. */
  onPress: () => unknown;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  /** 56 high. A primary button is, unless this is false. */
  large?: boolean;
  busy?: boolean;
  disabled?: boolean;
  /** The accessible name, where the label alone is ambiguous. */
  name?: string;
  style?: ViewProps['style'];
}

export function Button(props: ButtonProps): ReactElement {
  const { label, variant = 'secondary', icon, large = variant === 'primary', disabled, name, style } = props;
  const colors = useColors();
  const action = useAction(props.onPress);
  const busy = action.busy || props.busy;
  const { ink, ground } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={name ?? label}
      aria-busy={busy}
      disabled={disabled}
      feedback={ground ? 'dim' : 'fill'}
      onPress={busy ? undefined : action.run}
      style={[styles.button, large && styles.large, ground ? { backgroundColor: colors[ground] } : styles.plain, style]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[ink]} />
      ) : (
        icon && <Icon name={icon} color={ink} size={20} />
      )}
      <Text variant="headline" color={ink} align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps extends Pick<ButtonProps, 'label' | 'onPress' | 'disabled' | 'style'> {
  icon: IconName;
  variant?: keyof typeof VARIANTS;
  color?: ColorName;
  /** For a tool that stays on. */
  selected?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  color,
  selected,
  disabled,
  style,
}: IconButtonProps): ReactElement {
  const colors = useColors();
  const { run, busy } = useAction(onPress);
  const { ink, ground } = VARIANTS[selected ? 'primary' : variant];
  return (
    <Touchable
      aria-label={label}
      {...(selected !== undefined && { 'aria-pressed': selected })}
      disabled={disabled}
      feedback={ground ? 'dim' : 'fill'}
      onPress={run}
      style={[styles.square, ground && { backgroundColor: colors[ground] }, style]}
    >
      {busy ? <ActivityIndicator aria-hidden color={colors[ink]} /> : <Icon name={icon} color={color ?? ink} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    minHeight: SIZE.target,
    minWidth: SIZE.target,
    maxWidth: '100%',
    paddingHorizontal: 16,
    paddingVertical: 8,
    borderRadius: RADIUS.control,
  },
  large: { minHeight: SIZE.main, paddingHorizontal: 24 },
  plain: { paddingHorizontal: 12 },
  label: { flexShrink: 1, minWidth: 0 },
  square: {
    width: SIZE.target,
    height: SIZE.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
  },
});
