import { useState, type ReactElement, type ReactNode } from 'react';
import { Pressable, type PressableProps, type ViewProps } from 'react-native';
import { makeStyles } from './theme';
import { useAction } from './use-action';

interface TouchableProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  onPress?: () => unknown;
  style?: ViewProps['style'];
  /** `fill` shades a bare row or icon under the finger; `dim` fades something that has a ground of its own. */
  feedback?: 'fill' | 'dim';
  'aria-pressed'?: boolean;
  children?: ReactNode;
}

/** The base of everything that can be pressed: hover, pressed and focus states, and one run at a time. */
export function Touchable({
  onPress,
  style,
  feedback = 'fill',
  role = 'button',
  disabled,
  ...rest
}: TouchableProps): ReactElement {
  const styles = useStyles();
  const [hovered, setHovered] = useState(false);
  const { run } = useAction(onPress);

  // Browsers give the space bar to real buttons alone, and Enter to links only when they have an address.
  const onKeyDown = (event: { nativeEvent: { key: string }; preventDefault(): void }): void => {
    if (disabled || role === 'button' || event.nativeEvent.key !== (role === 'link' ? 'Enter' : ' ')) return;
    event.preventDefault();
    run();
  };

  return (
    <Pressable
      role={role}
      disabled={disabled}
      // iOS and Android know nothing of `aria-pressed`, and browsers nothing of this.
      accessibilityState={{ selected: rest['aria-pressed'] }}
      onPress={() => run()}
      onKeyDown={onKeyDown}
      onHoverIn={() => setHovered(true)}
      onHoverOut={() => setHovered(false)}
      {...rest}
      style={({ pressed }) => [
        styles[`${feedback}Focused`],
        style,
        hovered && !disabled && styles[`${feedback}Hovered`],
        pressed && styles[`${feedback}Pressed`],
        disabled && styles.disabled,
      ]}
    />
  );
}

const useStyles = makeStyles((colors) => ({
  fillFocused: { outlineColor: colors.accent, outlineOffset: -2 },
  // Outside, since its own ground or border may be the ring's colour.
  dimFocused: { outlineColor: colors.accent, outlineOffset: 2 },
  fillHovered: { backgroundColor: `${colors.muted}14` },
  fillPressed: { backgroundColor: `${colors.muted}33` },
  dimHovered: { opacity: 0.92 },
  dimPressed: { opacity: 0.65 },
  disabled: { opacity: 0.45 },
}));
