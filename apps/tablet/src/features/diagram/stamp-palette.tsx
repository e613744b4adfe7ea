import { PLAN_COLOURS, PLAN_STAMPS, STAMP_NAMES, stampSymbol, type PlanStamp } from '@airtest/domain';
import BottomSheet, { BottomSheetView } from '@gorhom/bottom-sheet';
import { useRef, type ReactElement } from 'react';
import { StyleSheet, View, type ViewInstance } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useEntryFocus, useReturnFocus } from '../../platform/focus';
import { FLOATING_SHADOW, IconButton, Inline, makeStyles, RADIUS, Text, Touchable } from '../../ui';
import { DrawingView } from '../drawing/marks';

interface StampPaletteProps {
  onPick(stamp: PlanStamp): void;
  onClose(): void;
}

/** Rises from the foot of its parent, and leaves the plan in sight. */
export function StampPalette({ onPick, onClose }: StampPaletteProps): ReactElement {
  const styles = useStyles();
  return (
    <GestureHandlerRootView style={styles.over}>
      <View style={StyleSheet.absoluteFill} onStartShouldSetResponder={() => true} onResponderRelease={onClose} />
      <BottomSheet
        enablePanDownToClose
        accessible={false}
        accessibilityRole="none"
        handleComponent={null}
        backgroundComponent={null}
        onClose={onClose}
      >
        <BottomSheetView role="group" aria-label="Stamps" style={styles.sheet}>
          <Inline style={styles.header}>
            <Text variant="headline" heading={2}>
              Stamps
            </Text>
            <IconButton icon="close" label="Close" color="muted" onPress={onClose} />
          </Inline>
          <Stamps onPick={onPick} onClose={onClose} />
        </BottomSheetView>
      </BottomSheet>
    </GestureHandlerRootView>
  );
}

function Stamps({ onPick, onClose }: StampPaletteProps): ReactElement {
  const styles = useStyles();
  const stamps = useRef<ViewInstance>(null);
  useEntryFocus(stamps, { orButton: true });
  useReturnFocus();
  return (
    <View ref={stamps} style={styles.stamps} onKeyUp={({ nativeEvent }) => nativeEvent.key === 'Escape' && onClose()}>
      {PLAN_STAMPS.map((stamp) => (
        <Touchable key={stamp} onPress={() => onPick(stamp)} style={styles.stamp}>
          <View aria-hidden style={styles.symbol}>
            <DrawingView drawing={stampSymbol(stamp)} />
          </View>
          <Text variant="label" align="center">
            {STAMP_NAMES[stamp]}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  over: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
  sheet: {
    padding: 8,
    paddingTop: 4,
    borderTopLeftRadius: RADIUS.group,
    borderTopRightRadius: RADIUS.group,
    backgroundColor: colors.surface,
    boxShadow: FLOATING_SHADOW,
  },
  header: { justifyContent: 'space-between', paddingLeft: 8 },
  stamps: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  stamp: {
    flexGrow: 1,
    flexBasis: 104,
    alignItems: 'center',
    gap: 4,
    paddingVertical: 8,
    borderRadius: RADIUS.control,
  },
  symbol: { width: 92, height: 56, padding: 6, borderRadius: RADIUS.control, backgroundColor: PLAN_COLOURS.paper },
}));
