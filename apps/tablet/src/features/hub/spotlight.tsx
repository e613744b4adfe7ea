import { use, useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { View, type ViewInstance } from 'react-native';
import { focusWithin, isByTouch } from '../../platform/focus';
import { makeStyles, RADIUS, RevealContext } from '../../ui';

/** Rings its children and brings the scroll and a keyboard to them each time `wanted` becomes another object. */
export function Spotlight({ wanted, children }: { wanted?: object; children: ReactNode }): ReactElement {
  const styles = useStyles();
  const reveal = use(RevealContext);
  const box = useRef<ViewInstance>(null);
  useEffect(() => {
    if (!wanted || !box.current) return;
    if (!isByTouch()) focusWithin(box);
    reveal(box.current);
  }, [wanted, reveal]);
  return (
    <View ref={box} style={wanted && styles.ring}>
      {children}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  ring: {
    borderRadius: RADIUS.control / 2,
    outlineColor: colors.accent,
    outlineStyle: 'solid',
    outlineWidth: 2,
    outlineOffset: 6,
  },
}));
