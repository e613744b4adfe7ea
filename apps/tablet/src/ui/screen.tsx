import { router } from 'expo-router';
import { createContext, use, useRef, useState, type ComponentRef, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, RefreshControl, ScrollView, View, type ViewInstance } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useScreenFocus, useScrollerStop } from '../platform/focus';
import { usePageTitle } from '../platform/page-title';
import { IconButton } from './button';
import { Inline } from './layout';
import { RevealContext, useRevealIn } from './reveal';
import { Text } from './text';
import { makeStyles, SIZE, useColors, useLayout } from './theme';
import { useAction } from './use-action';

export interface ScreenProps {
  /** Left out when the screen is a pane under someone else's title. */
  title?: string;
  subtitle?: string;
  /** Where Back leads when there is no history, as after a reload; or what it does instead. */
  back?: string | (() => unknown);
  actions?: ReactNode;
  /** Stays under the title while the content scrolls: filters, a search box. */
  toolbar?: ReactNode;
  /** Stays at the foot, above the keyboard: the main action. */
  footer?: ReactNode;
  width?: 'form' | 'wide' | 'full';
  /** False when the content scrolls or fills the screen by itself. */
  scroll?: boolean;
  onRefresh?: () => Promise<unknown>;
  children?: ReactNode;
}

/** The edge that the navigation bar takes, inset and all. Sheets cover the bar, so they still need every inset. */
export const BarEdge = createContext<'bottom' | 'left' | undefined>(undefined);

export function goBack(fallback: string): void {
  if (router.canGoBack()) router.back();
  else router.replace(fallback);
}

export function Screen(props: ScreenProps): ReactElement {
  const { title, toolbar, footer, width = 'form', scroll = true, onRefresh, children } = props;
  const styles = useStyles();
  const colors = useColors();
  const barEdge = use(BarEdge);
  const insets = { ...useSafeAreaInsets(), ...(barEdge && { [barEdge]: 0 }) };
  const { gutter, phone, short } = useLayout();
  const [scrolled, setScrolled] = useState(false);
  const refresh = useAction(onRefresh);
  const page = useRef<ViewInstance>(null);
  const scroller = useRef<ComponentRef<typeof ScrollView>>(null);
  const reveal = useRevealIn(scroller, scroll);
  const content = <RevealContext value={reveal}>{children}</RevealContext>;
  useScreenFocus(page);
  useScrollerStop(scroller, scroll);
  const column = [
    styles.column,
    { paddingHorizontal: gutter },
    width !== 'full' && { maxWidth: SIZE[width] + 2 * gutter },
  ];
  const foot = footer ? 0 : insets.bottom;

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <View
        ref={page}
        style={[
          styles.fill,
          { paddingTop: title ? insets.top : 0, paddingLeft: insets.left, paddingRight: insets.right },
        ]}
      >
        {(title || toolbar) && (
          <View style={[column, styles.header, { paddingTop: phone ? 8 : 20 }, short && styles.lowHeader]}>
            {title && <TitleBar {...props} />}
            {toolbar}
          </View>
        )}
        {scroll && <View style={[styles.hairline, scrolled && styles.scrolled]} />}
        {scroll ? (
          <ScrollView
            ref={scroller}
            style={styles.scroller}
            scrollEventThrottle={100}
            onScroll={({ nativeEvent }) => setScrolled(nativeEvent.contentOffset.y > 0)}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[column, styles.content, { paddingBottom: 32 + foot }]}
            refreshControl={
              onRefresh && <RefreshControl refreshing={refresh.busy} onRefresh={refresh.run} tintColor={colors.muted} />
            }
          >
            {content}
          </ScrollView>
        ) : (
          <View style={[column, styles.fill, styles.content, { paddingBottom: foot }]}>{content}</View>
        )}
        {footer && (
          <View style={[styles.footerBar, { paddingBottom: insets.bottom }]}>
            <View style={[column, styles.footer, (!phone || short) && styles.footerWide, short && styles.lowFooter]}>
              {footer}
            </View>
          </View>
        )}
      </View>
    </KeyboardAvoidingView>
  );
}

function TitleBar({ title, subtitle, back, actions }: ScreenProps): ReactElement {
  const styles = useStyles();
  const { phone, short } = useLayout();
  usePageTitle(title);
  const caption = subtitle && (
    <Text variant={phone || short ? 'caption' : 'body'} color="muted" numberOfLines={short ? 1 : 2}>
      {subtitle}
    </Text>
  );
  // Beside a phone's large title, the actions leave no room for it.
  const captionBelow = phone && !short && !back;
  return (
    <View>
      <Inline gap={4} style={styles.titleBar}>
        {back && (
          <IconButton
            icon="back"
            label="Back"
            style={styles.back}
            onPress={typeof back === 'string' ? () => goBack(back) : back}
          />
        )}
        <View style={captionBelow ? styles.wholeTitle : styles.title}>
          <Text variant={short || (phone && back) ? 'title' : 'largeTitle'} heading={1} numberOfLines={2}>
            {title}
          </Text>
          {!captionBelow && caption}
        </View>
        {actions && (
          <Inline gap={phone ? 4 : 8} style={captionBelow && styles.yielding}>
            {actions}
          </Inline>
        )}
      </Inline>
      {captionBelow && caption}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.ground },
  fill: { flex: 1, minHeight: 0 },
  scroller: { outlineColor: colors.accent, outlineOffset: -2 },
  hairline: { height: 1 },
  scrolled: { backgroundColor: colors.line },
  column: { width: '100%', alignSelf: 'center' },
  header: { gap: 12, paddingBottom: 8 },
  lowHeader: { gap: 4, paddingTop: 4, paddingBottom: 4 },
  titleBar: { minHeight: SIZE.target },
  back: { marginLeft: -12 },
  wholeTitle: { flexGrow: 1, maxWidth: '100%' },
  yielding: { flexShrink: 1 },
  title: { flex: 1, minWidth: 0, paddingRight: 8 },
  content: { gap: 24, paddingTop: 12 },
  footerBar: { backgroundColor: colors.surface, borderTopWidth: 1, borderTopColor: colors.line },
  footer: { gap: 8, paddingVertical: 12 },
  lowFooter: { paddingVertical: 4 },
  footerWide: { flexDirection: 'row', justifyContent: 'flex-end', alignItems: 'center', gap: 12 },
}));
