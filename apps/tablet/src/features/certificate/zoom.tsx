import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { FLOATING_SHADOW, IconButton, makeStyles, RADIUS } from '../../ui';

const ZOOMS = [1, 1.5, 2, 3];

/** Floats in the corner of a page. At a `zoom` of 1 the page fits the width. */
export function ZoomButtons({ zoom, onChange }: { zoom: number; onChange(zoom: number): void }): ReactElement {
  const step = ZOOMS.indexOf(zoom);
  const [out, closer] = [ZOOMS[step - 1], ZOOMS[step + 1]];
  return (
    <View style={useStyles().buttons}>
      <IconButton icon={ZoomOut} label="Zoom out" disabled={!out} onPress={() => out && onChange(out)} />
      <IconButton icon={ZoomIn} label="Zoom in" disabled={!closer} onPress={() => closer && onChange(closer)} />
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  buttons: {
    position: 'absolute',
    right: 20,
    bottom: 16,
    flexDirection: 'row',
    borderRadius: RADIUS.control,
    backgroundColor: colors.surface,
    boxShadow: FLOATING_SHADOW,
  },
}));
