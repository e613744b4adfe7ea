import type { FormTemplate, Placement, Point } from '@airtest/domain';
import {
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
  type ComponentRef,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import { Pressable, ScrollView, StyleSheet, View, type ViewInstance } from 'react-native';
import { useWorkspace } from '../../../data';
import { ErrorState, makeStyles, RADIUS } from '../../../ui';
import { PdfPage, ZoomButtons } from '../../certificate';
import { within } from './use-drag';

const PAD_PX = 12;

export interface Paper {
  /** From the window's pixels to the page's points, if it is on the part of the page that is in sight. */
  pointAt(at: Point): Promise<Point | undefined>;
}

interface FormPageProps {
  ref: Ref<Paper>;
  form: FormTemplate;
  page: number;
  /** Stays in the middle when the zoom changes. */
  chosen?: Placement;
  /** A tap on bare paper, in the page's points. */
  onTap(at: Point): void;
  children(scale: number): ReactNode;
}

/** One page of the blank form, with the boxes over it. */
export function FormPage({ ref, form: { file, pages }, page, chosen, onTap, children }: FormPageProps): ReactElement {
  const styles = useStyles();
  const { files } = useWorkspace();
  const [blank, setBlank] = useState<{ bytes?: Uint8Array; error?: unknown }>({});
  const [room, setRoom] = useState({ width: 0, height: 0 });
  const [zoom, setZoom] = useState(1);
  const desk = useRef<ViewInstance>(null);
  const sheet = useRef<ViewInstance>(null);
  const across = useRef<ComponentRef<typeof ScrollView>>(null);
  const down = useRef<ComponentRef<typeof ScrollView>>(null);
  const scrolled = useRef({ x: 0, y: 0 });
  const middle = useRef<Point>(undefined);
  const size = pages[page]!;
  const scale = (Math.max(0, room.width - 2 * PAD_PX) * zoom) / size.w;

  useEffect(() => {
    files.read(file).then(
      (bytes) => setBlank({ bytes }),
      (error: unknown) => setBlank({ error }),
    );
  }, [files, file]);

  async function pointAt(at: Point): Promise<Point | undefined> {
    const [onDesk, onSheet] = await Promise.all([within(desk.current, at), within(sheet.current, at)]);
    return onDesk.inside && onSheet.inside ? { x: onSheet.x / scale, y: onSheet.y / scale } : undefined;
  }
  useImperativeHandle(ref, () => ({ pointAt }));

  function zoomTo(next: number): void {
    const { x, y } = scrolled.current;
    middle.current =
      chosen?.page === page
        ? { x: chosen.x + chosen.w / 2, y: chosen.y + chosen.h / 2 }
        : { x: (x + room.width / 2 - PAD_PX) / scale, y: (y + room.height / 2 - PAD_PX) / scale };
    setZoom(next);
  }

  function showMiddle(): void {
    if (!middle.current) return;
    across.current?.scrollTo({ x: PAD_PX + middle.current.x * scale - room.width / 2, animated: false });
    down.current?.scrollTo({ y: PAD_PX + middle.current.y * scale - room.height / 2, animated: false });
    middle.current = undefined;
  }

  if (blank.error) return <ErrorState title="The blank form could not be opened" error={blank.error} />;
  return (
    <View ref={desk} style={styles.desk} onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout)}>
      <ScrollView
        ref={across}
        horizontal
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => (scrolled.current.x = nativeEvent.contentOffset.x)}
      >
        <ScrollView
          ref={down}
          tabIndex={0}
          showsVerticalScrollIndicator={false}
          scrollEventThrottle={16}
          onScroll={({ nativeEvent }) => (scrolled.current.y = nativeEvent.contentOffset.y)}
          style={styles.scroller}
          contentContainerStyle={styles.margin}
        >
          <View
            ref={sheet}
            role="group"
            aria-label={`Page ${page + 1} of the form`}
            onLayout={showMiddle}
            style={[styles.sheet, { width: size.w * scale, height: size.h * scale }]}
          >
            {blank.bytes && <PdfPage bytes={blank.bytes} page={page} />}
            <Pressable
              aria-hidden
              tabIndex={-1}
              style={StyleSheet.absoluteFill}
              onPress={({ nativeEvent }) =>
                void pointAt({ x: nativeEvent.pageX, y: nativeEvent.pageY }).then((at) => at && onTap(at))
              }
            />
            {scale > 0 && children(scale)}
          </View>
        </ScrollView>
      </ScrollView>
      <ZoomButtons zoom={zoom} onChange={zoomTo} />
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  desk: { flex: 1, minHeight: 0, overflow: 'hidden', borderRadius: RADIUS.group, backgroundColor: colors.line },
  scroller: { outlineColor: colors.accent, outlineOffset: -2 },
  // The foot of the page can be scrolled clear of the zoom buttons.
  margin: { padding: PAD_PX, paddingBottom: 76 },
  sheet: { overflow: 'hidden', backgroundColor: '#FFFFFF' },
}));
