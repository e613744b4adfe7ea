import type { CountKey } from '@airtest/domain';
import { memo, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { KeyListener } from '../../platform/keys';
import { Icon, makeStyles, RADIUS, Text, useColors, useLayout, type ColorName, type IconName } from '../../ui';

interface KeyLook {
  name: string;
  /** The first is the one that is printed on the key. The others are what number pads and foot pedals send. */
  keys: string[];
  face: string | { icon: IconName };
  ink: ColorName;
  ground: ColorName;
}

const KEYS: Record<CountKey, KeyLook> = {
  fibre: { name: 'Fibre', keys: ['F', '1', '+', 'ArrowUp'], face: '+1', ink: 'accent', ground: 'accentSoft' },
  half: { name: 'Half fibre', keys: ['H', '5', '.', 'ArrowDown'], face: '+½', ink: 'accent', ground: 'accentSoft' },
  nextField: {
    name: 'Next field',
    keys: ['Space', 'N', '0', 'Enter', 'ArrowRight', 'PageDown'],
    face: { icon: 'next' },
    ink: 'onAccent',
    ground: 'accent',
  },
  rejectField: { name: 'Reject field', keys: ['R', '-'], face: { icon: 'cancelled' }, ink: 'text', ground: 'surface' },
  undo: {
    name: 'Undo',
    keys: ['U', 'Backspace', 'ArrowLeft', 'PageUp'],
    face: { icon: 'undo' },
    ink: 'text',
    ground: 'surface',
  },
};
const BY_KEYBOARD = new Map(
  Object.entries(KEYS).flatMap(([count, { keys }]) => keys.map((key) => [key.toLowerCase(), count as CountKey])),
);

interface KeyProps {
  count: CountKey;
  onKey(key: CountKey): void;
}

/** A bare `Pressable`, because a key must take every tap, however fast they come. */
function Key({ count, onKey }: KeyProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const { phone, short } = useLayout();
  const { name, keys, face, ink, ground } = KEYS[count];
  const main = count === 'fibre' || count === 'nextField';
  return (
    <Pressable
      role="button"
      onPress={() => onKey(count)}
      style={({ pressed }) => [styles.key, { backgroundColor: colors[ground] }, pressed && styles.pressed]}
    >
      {typeof face === 'string' ? (
        <Text aria-hidden variant="figure" color={ink} style={main && styles.face}>
          {face}
        </Text>
      ) : (
        <Icon name={face.icon} color={ink} size={main ? 64 : 32} />
      )}
      <Text variant={main ? 'title' : phone || short ? 'label' : 'headline'} color={ink} align="center">
        {name}
      </Text>
      {!phone && !short && (
        <Text aria-hidden variant="caption" color={ink} style={styles.shortcut}>
          {keys[0]}
        </Text>
      )}
    </Pressable>
  );
}

interface CounterKeysProps {
  /** False while a question lies over the counter and needs the keyboard. */
  listening: boolean;
  onKey(key: CountKey): void;
}

/** The two keys that are pressed most fill the lower corners, where a thumb finds them without looking. */
export const CounterKeys = memo(function CounterKeys({ listening, onKey }: CounterKeysProps): ReactElement {
  const styles = useStyles();
  function heard(key: string): boolean {
    const count = BY_KEYBOARD.get(key === ' ' ? 'space' : key.toLowerCase());
    if (count) onKey(count);
    return count !== undefined;
  }
  return (
    <View style={styles.pad}>
      {listening && <KeyListener onKey={heard} />}
      <View style={[styles.row, styles.lesser]}>
        <View style={styles.row}>
          <Key count="half" onKey={onKey} />
        </View>
        <View style={styles.row}>
          <Key count="rejectField" onKey={onKey} />
          <Key count="undo" onKey={onKey} />
        </View>
      </View>
      <View style={[styles.row, styles.main]}>
        <Key count="fibre" onKey={onKey} />
        <Key count="nextField" onKey={onKey} />
      </View>
    </View>
  );
});

const useStyles = makeStyles((colors) => ({
  pad: { flex: 1, gap: 12 },
  row: { flex: 1, flexDirection: 'row', gap: 12 },
  lesser: { minHeight: 64 },
  main: { flex: 2.2 },
  key: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    borderRadius: RADIUS.group + 6,
    outlineColor: colors.accent,
    outlineOffset: 2,
    paddingHorizontal: 6,
    overflow: 'hidden',
    userSelect: 'none',
  },
  pressed: { opacity: 0.65 },
  face: { fontSize: 56, lineHeight: 64 },
  shortcut: { position: 'absolute', top: 12, right: 16 },
}));
