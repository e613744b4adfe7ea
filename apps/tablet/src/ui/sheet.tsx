import { usePreventRemove } from 'expo-router';
import { useRef, type ComponentRef, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View, type ViewInstance } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useEntryFocus, useReturnFocus, useScrollerStop } from '../platform/focus';
import { Button, IconButton } from './button';
import { Layer } from './layer';
import { Columns, Inline } from './layout';
import { RevealContext, useRevealIn } from './reveal';
import { Text } from './text';
import { FLOATING_SHADOW, makeStyles, RADIUS, useLayout } from './theme';
import { Toaster } from './toaster';
import { useClosing } from './use-closing';

const WIDTHS = { narrow: 420, regular: 560, wide: 880 };

export interface SheetProps {
  title: string;
  subtitle?: string;
  onClose(): void;
  /** Something typed is unsaved, so closing asks first. */
  dirty?: boolean;
  footer?: ReactNode;
  width?: keyof typeof WIDTHS;
  /** False when the content handles its own drags. */
  scroll?: boolean;
  children?: ReactNode;
}

/** A modal task: at the foot of a phone, centred on anything wider. It is open for as long as it is rendered. */
export function Sheet({
  title,
  subtitle,
  onClose,
  dirty,
  footer,
  width = 'regular',
  scroll = true,
  children,
}: SheetProps): ReactElement {
  const styles = useStyles();
  const { phone, short, gutter } = useLayout();
  const insets = useSafeAreaInsets();
  const { asking, close, keep, discard } = useClosing(dirty, onClose);
  // A browser's Back and reload go past a modal, to the screen beneath it.
  usePreventRemove(dirty === true, close);
  const marginPx = short ? 8 : 24;
  const margins = {
    paddingBottom: insets.bottom + marginPx,
    paddingHorizontal: Math.max(insets.left, insets.right) + marginPx,
  };

  return (
    <Layer transparent label={title} onClose={close}>
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <View
          style={[
            styles.stage,
            phone ? styles.atFoot : [styles.centred, margins],
            { paddingTop: insets.top + marginPx },
          ]}
        >
          <View style={StyleSheet.absoluteFill} onStartShouldSetResponder={() => true} onResponderRelease={close} />
          <View
            style={[
              styles.sheet,
              phone ? [styles.footSheet, { paddingBottom: insets.bottom }] : { maxWidth: WIDTHS[width] },
            ]}
          >
            <Inline style={[styles.header, short && styles.lowHeader, { paddingLeft: gutter }]}>
              <View style={styles.title}>
                <Text variant="title" heading={2}>
                  {title}
                </Text>
                {subtitle ? (
                  <Text variant="caption" color="muted">
                    {subtitle}
                  </Text>
                ) : null}
              </View>
              <IconButton icon="close" label="Close" color="muted" onPress={close} />
            </Inline>
            <Body scroll={scroll}>{children}</Body>
            {(asking || footer) && (
              <View style={[styles.footer, short && styles.low, { paddingHorizontal: gutter }]}>
                {asking ? <DiscardQuestion onKeep={keep} onDiscard={discard} /> : footer}
              </View>
            )}
          </View>
        </View>
        <Toaster atTop />
      </KeyboardAvoidingView>
    </Layer>
  );
}

function Body({ scroll, children }: Pick<SheetProps, 'scroll' | 'children'>): ReactElement {
  const styles = useStyles();
  const { short, gutter } = useLayout();
  const body = useRef<ComponentRef<typeof ScrollView> & ViewInstance>(null);
  useEntryFocus(body);
  useScrollerStop(body, scroll);
  const content = [styles.content, { paddingHorizontal: gutter }];
  const reveal = useRevealIn(body, scroll);
  return (
    <RevealContext value={reveal}>
      {scroll ? (
        <ScrollView ref={body} style={styles.body} keyboardShouldPersistTaps="handled" contentContainerStyle={content}>
          {children}
        </ScrollView>
      ) : (
        <View ref={body} style={[styles.body, content, short && styles.low]}>
          {children}
        </View>
      )}
    </RevealContext>
  );
}

interface DiscardProps {
  onKeep(): void;
  onDiscard(): void;
}

/** Asks before a whole screen with unsaved changes is left. */
export function LeaveSheet({ onKeep, onDiscard }: DiscardProps): ReactElement {
  return (
    <Sheet title="Leave this screen?" width="narrow" onClose={onKeep}>
      <DiscardQuestion onKeep={onKeep} onDiscard={onDiscard} />
    </Sheet>
  );
}

function DiscardQuestion({ onKeep, onDiscard }: DiscardProps): ReactElement {
  const safeAnswer = useRef<ViewInstance>(null);
  useEntryFocus(safeAnswer, { orButton: true });
  useReturnFocus();
  return (
    <>
      <Text variant="headline" role="alert">
        Your changes have not been saved.
      </Text>
      <Columns min={140} gap={8}>
        <Button label="Discard" variant="destructive" large onPress={onDiscard} />
        <View ref={safeAnswer}>
          <Button label="Keep editing" variant="primary" onPress={onKeep} />
        </View>
      </Columns>
    </>
  );
}

const useStyles = makeStyles((colors) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  stage: { flex: 1, alignItems: 'center' },
  atFoot: { justifyContent: 'flex-end' },
  centred: { justifyContent: 'center' },
  sheet: {
    width: '100%',
    flexShrink: 1,
    borderRadius: RADIUS.group + 4,
    backgroundColor: colors.surface,
    boxShadow: FLOATING_SHADOW,
  },
  footSheet: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
  header: { paddingTop: 12, paddingRight: 8, paddingBottom: 4 },
  lowHeader: { paddingTop: 4, paddingBottom: 0 },
  low: { paddingTop: 8, paddingBottom: 8 },
  title: { flex: 1 },
  body: { flexGrow: 0, flexShrink: 1, outlineColor: colors.accent, outlineOffset: -4 },
  content: { gap: 16, paddingTop: 8, paddingBottom: 20 },
  footer: { gap: 8, paddingVertical: 16, borderTopWidth: 1, borderTopColor: colors.line },
}));
