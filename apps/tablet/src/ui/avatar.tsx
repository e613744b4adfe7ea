import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from './text';
import { makeStyles, RADIUS } from './theme';

/** A person's initials, beside their name. */
export function Avatar({ name }: { name: string }): ReactElement {
  const initials = name.split(/\s+/).flatMap((word) => /\p{L}/u.exec(word) ?? []);
  return (
    <View aria-hidden style={useStyles().avatar}>
      <Text variant="label" color="muted" allowFontScaling={false}>
        {[initials[0], initials.slice(1).at(-1)].join('').toUpperCase()}
      </Text>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  avatar: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    backgroundColor: colors.fill,
  },
}));
