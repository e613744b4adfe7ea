import BottomSheet, { type BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import { createContext, use, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { FLOATING_SHADOW, Icon, makeStyles, RADIUS, SIZE, Text, Touchable, useLayout } from '../../ui';

const FIGURES_PX = { phone: 112, wide: 124 };
/** Quick, because the sheet also moves whenever the keyboard opens or the tablet is turned. */
const SLIDE = { duration: 120 };
const WORKING_PX = 132;

export interface LiveSheetProps {
  /** Always in sight. */
  figures: ReactNode;
  /** In sight once the sheet is pulled up. */
  working: ReactNode;
  /** The form that the sheet lies over. */
  children: ReactNode;
}

/** The sheet draws its handle again whenever that is a new component, so the handle's state comes by context. */
const HandleContext = createContext({ open: false, toggle: (): void => undefined });

function Handle(): ReactElement {
  const styles = useStyles();
  const { open, toggle } = use(HandleContext);
  return (
    <Touchable aria-expanded={open} onPress={toggle} style={styles.handle}>
      <Text variant="label" color="muted" style={styles.fill}>
        Live result
      </Text>
      <Text variant="label" color="accent">
        Working
      </Text>
      <Icon name={open ? 'down' : 'up'} color="accent" size={18} />
    </Touchable>
  );
}

function Background({ style }: BottomSheetBackgroundProps): ReactElement {
  return <View style={[style, useStyles().background]} />;
}

/** A form with its figures in a sheet at the foot, changing as it is typed. */
export default function LiveSheet({ figures, working, children }: LiveSheetProps): ReactElement {
  const styles = useStyles();
  const { phone, gutter } = useLayout();
  const sheet = useRef<BottomSheet>(null);
  const [open, setOpen] = useState(false);
  const restPx = FIGURES_PX[phone ? 'phone' : 'wide'];
  return (
    <GestureHandlerRootView style={[styles.fill, styles.clip, { marginHorizontal: -gutter }]}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        style={{ marginBottom: restPx - RADIUS.group }}
        contentContainerStyle={[styles.form, { paddingHorizontal: gutter }]}
      >
        {children}
      </ScrollView>
      <HandleContext value={{ open, toggle: () => sheet.current?.snapToIndex(open ? 0 : 1) }}>
        <BottomSheet
          ref={sheet}
          snapPoints={[restPx, restPx + WORKING_PX]}
          enableDynamicSizing={false}
          animateOnMount={false}
          animationConfigs={SLIDE}
          accessible={false}
          accessibilityRole="summary"
          accessibilityLabel="Live result"
          handleComponent={Handle}
          backgroundComponent={Background}
          containerStyle={!phone ? { marginHorizontal: gutter } : undefined}
          onAnimate={(_from, to) => setOpen(to > 0)}
        >
          <View style={styles.content}>
            <View style={{ minHeight: restPx - SIZE.target }}>{figures}</View>
            {working}
          </View>
        </BottomSheet>
      </HandleContext>
    </GestureHandlerRootView>
  );
}

const useStyles = makeStyles((colors) => ({
  fill: { flex: 1 },
  clip: { overflow: 'hidden' },
  form: { paddingBottom: 40 },
  background: {
    borderTopLeftRadius: RADIUS.group,
    borderTopRightRadius: RADIUS.group,
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.line,
    boxShadow: FLOATING_SHADOW,
  },
  handle: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    height: SIZE.target,
    paddingHorizontal: 16,
    borderRadius: RADIUS.group,
  },
  content: { paddingHorizontal: 16 },
}));
